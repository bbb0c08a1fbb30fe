import { useTranslation } from "react-i18next";
import { RowGroup } from "@/components/ui/Card";
import { ChipGrid } from "@/components/ui/ChipGrid";
import { DateTimeField } from "@/components/ui/DateTimeField";
import { ExpandingRow } from "@/components/ui/Row";
import { TextField } from "@/components/ui/TextField";
import type { Field } from "@/constants/model";
import type { ScheduleFormState } from "@/hooks/useScheduleForm";
import { choicesFor, meterOf } from "@/services/schedules/form";
import { DAY } from "@/utils/time";

export function ServiceInputs(props: ScheduleFormState & { fields: readonly Field[] }) {
  const { fields, form, change, errorAt } = props;
  const { t } = useTranslation("schedules");
  const { meters } = choicesFor(fields, form);
  const meter = meterOf(fields, form);
  const typed = (name: "months" | "distance" | "lastReading") => ({
    value: form[name],
    onChangeText: (text: string) => change({ [name]: text }),
    error: errorAt(name),
  });
  return (
    <>
      <TextField label={t("editor.months")} inputMode="numeric" {...typed("months")} />
      {meter && (
        <TextField
          label={t("editor.distance")}
          hint={t("editor.whicheverFirst")}
          inputMode="decimal"
          suffix={meter.unit}
          {...typed("distance")}
        />
      )}
      {meters.length > 1 && (
        <ChipGrid
          label={t("editor.meter")}
          options={meters.map(({ id, label }) => ({ value: id, label }))}
          value={meter?.id}
          onChange={(meterFieldId) => change({ meterFieldId })}
        />
      )}
      <RowGroup>
        <ExpandingRow
          icon="history"
          label={t("editor.lastDone")}
          detail={t("editor.lastDoneHint")}
          initiallyOpen={form.lastDay !== null || form.lastReading !== ""}
          forceOpen={Boolean(errorAt("lastDay") ?? errorAt("lastReading"))}
        >
          <DateTimeField
            mode="date"
            label={t("editor.lastDay")}
            wall={form.lastDay === null ? null : form.lastDay * DAY}
            onChange={(wall) => change({ lastDay: Math.floor(wall / DAY) })}
            onClear={() => change({ lastDay: null })}
            error={errorAt("lastDay")}
          />
          {meter && (
            <TextField
              label={t("editor.lastReading", { meter: meter.label })}
              inputMode="decimal"
              suffix={meter.unit}
              {...typed("lastReading")}
            />
          )}
        </ExpandingRow>
      </RowGroup>
    </>
  );
}
