import { useTranslation } from "react-i18next";
import { DayInput } from "@/components/schedules/DayInput";
import { RowGroup } from "@/components/ui/Card";
import { ChipGrid } from "@/components/ui/ChipGrid";
import { ExpandingRow } from "@/components/ui/Row";
import { TextField } from "@/components/ui/TextField";
import type { Field } from "@/constants/model";
import type { ScheduleFormState } from "@/hooks/useScheduleForm";
import { choicesFor, meterOf } from "@/services/schedules/form";

export function ServiceInputs(props: ScheduleFormState & { fields: readonly Field[] }) {
  const { fields, form, change, errorAt, typed } = props;
  const { t } = useTranslation("schedules");
  const { meters } = choicesFor(fields, form);
  const meter = meterOf(fields, form);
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
          <DayInput
            label={t("editor.lastDay")}
            day={form.lastDay}
            onChange={(lastDay) => change({ lastDay })}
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
