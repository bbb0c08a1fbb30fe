import { useTranslation } from "react-i18next";
import { DayInput } from "@/components/schedules/DayInput";
import { RowGroup } from "@/components/ui/Card";
import { ChipGrid } from "@/components/ui/ChipGrid";
import { ExpandingRow } from "@/components/ui/Row";
import { TextField } from "@/components/ui/TextField";
import type { ScheduleFormState } from "@/hooks/useScheduleForm";
import { END_CHOICES, needsStart } from "@/services/schedules/ruleForm";

/** When a schedule starts and ends. */
export function CourseInputs({ form, change, errorAt, typed }: ScheduleFormState) {
  const { t } = useTranslation("schedules");
  const hasError = ["startDay", "endDay", "count"].some(errorAt);
  return (
    <RowGroup>
      <ExpandingRow
        icon="calendar-range"
        label={t("editor.course")}
        initiallyOpen={form.startDay !== null || form.ends !== "never"}
        forceOpen={hasError || needsStart(form)}
      >
        <DayInput
          label={t("editor.startDay")}
          hint={t(needsStart(form) ? "editor.startCounts" : "editor.startHint")}
          day={form.startDay}
          onChange={(startDay) => change({ startDay })}
          error={errorAt("startDay")}
        />
        <ChipGrid
          label={t("editor.ends")}
          options={END_CHOICES.map((value) => ({ value, label: t(`editor.endChoice.${value}`) }))}
          value={form.ends}
          onChange={(ends) => change({ ends })}
        />
        {form.ends === "date" && (
          <DayInput
            label={t("editor.endDay")}
            day={form.endDay}
            onChange={(endDay) => change({ endDay })}
            error={errorAt("endDay")}
          />
        )}
        {form.ends === "count" && (
          <TextField label={t("editor.count")} inputMode="numeric" {...typed("count")} />
        )}
      </ExpandingRow>
    </RowGroup>
  );
}
