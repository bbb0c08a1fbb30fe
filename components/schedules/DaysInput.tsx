import { useTranslation } from "react-i18next";
import { ChipGrid, MultiChipGrid } from "@/components/ui/ChipGrid";
import { TextField } from "@/components/ui/TextField";
import { useFormat } from "@/hooks/useFormat";
import type { ScheduleFormState } from "@/hooks/useScheduleForm";
import { SOME_SUNDAY } from "@/services/schedules/occurrences";
import { DAY_CHOICES } from "@/services/schedules/ruleForm";

/** The days that have the set times. */
export function DaysInput({ form, change, errorAt, typed }: ScheduleFormState) {
  const { t } = useTranslation("schedules");
  const format = useFormat();
  const week = Array.from({ length: 7 }, (_, index) => (format.firstWeekday + index) % 7);
  return (
    <>
      <ChipGrid
        label={t("editor.days")}
        options={DAY_CHOICES.map((value) => ({ value, label: t(`editor.dayChoice.${value}`) }))}
        value={form.days}
        onChange={(days) => change({ days })}
      />
      {form.days === "weekdays" && (
        <MultiChipGrid
          label={t("editor.weekdays")}
          columns={4}
          options={week.map((value) => ({ value, label: format.weekday(SOME_SUNDAY + value) }))}
          value={form.weekdays}
          onChange={(weekdays) => change({ weekdays })}
          error={errorAt("weekdays")}
        />
      )}
      {form.days === "nth" && (
        <TextField label={t("editor.nth")} inputMode="numeric" {...typed("nth")} />
      )}
      {form.days === "cycle" && (
        <>
          <TextField label={t("editor.on")} inputMode="numeric" {...typed("on")} />
          <TextField label={t("editor.off")} inputMode="numeric" {...typed("off")} />
        </>
      )}
    </>
  );
}
