import { useTranslation } from "react-i18next";
import { CourseInputs } from "@/components/schedules/CourseInputs";
import { DayInput } from "@/components/schedules/DayInput";
import { DaysInput } from "@/components/schedules/DaysInput";
import { ServiceInputs } from "@/components/schedules/ServiceInputs";
import { TimesInput } from "@/components/schedules/TimesInput";
import { ChipGrid } from "@/components/ui/ChipGrid";
import { TextField } from "@/components/ui/TextField";
import type { Field } from "@/constants/model";
import { INTERVAL_UNITS } from "@/constants/schedule";
import type { ScheduleFormState } from "@/hooks/useScheduleForm";
import { meterOf } from "@/services/schedules/form";
import type { Purpose } from "@/services/schedules/purposes";

interface Props extends ScheduleFormState {
  fields: readonly Field[];
  purpose: Purpose;
}

/** When it is due. */
export function RuleInputs({ fields, purpose, ...state }: Props) {
  const { t } = useTranslation("schedules");
  const { form, change, errorAt } = state;
  const { type } = form;
  const isMedicine = purpose.key === "medicine";
  // A medicine's first question has settled whether it is as needed.
  const types = purpose.ruleTypes.filter((one) =>
    one === "service"
      ? form.months !== "" || meterOf(fields, form)
      : !(isMedicine && one === "asNeeded"),
  );
  const isSettled = isMedicine && (type === null || type === "asNeeded");
  return (
    <>
      {types.length > 1 && !isSettled && (
        <ChipGrid
          label={t("editor.repeats")}
          options={types.map((value) => ({ value, label: t(`editor.type.${value}`) }))}
          value={type}
          onChange={(type) => change({ type })}
          error={errorAt("type")}
        />
      )}
      {type === "every" && <IntervalInputs isFeed={purpose.key === "feed"} {...state} />}
      {type === "setTimes" && <TimesInput {...state} />}
      {type === "setTimes" && <DaysInput {...state} />}
      {(type === "every" || type === "setTimes") && <CourseInputs {...state} />}
      {type === "asNeeded" && <LimitInputs {...state} />}
      {type === "date" && <DateInputs {...state} />}
      {type === "service" && <ServiceInputs fields={fields} {...state} />}
    </>
  );
}

function IntervalInputs({ isFeed, form, change, typed }: ScheduleFormState & { isFeed: boolean }) {
  const { t } = useTranslation("schedules");
  const isInHours = form.unit === "hours";
  const isPlainFeed = isFeed && isInHours;
  return (
    <>
      <TextField
        label={isPlainFeed ? t("editor.feedHours") : t("editor.every")}
        hint={isFeed ? t("purpose.feed.about") : t("editor.everyHint")}
        autoFocus={isFeed && form.amount === ""}
        inputMode={isInHours ? "decimal" : "numeric"}
        suffix={t(`editor.units.${form.unit}`)}
        {...typed("amount")}
      />
      {!isPlainFeed && (
        <ChipGrid
          hideLabel
          label={t("editor.unit")}
          options={INTERVAL_UNITS.map((value) => ({ value, label: t(`editor.units.${value}`) }))}
          value={form.unit}
          onChange={(unit) => change({ unit })}
        />
      )}
    </>
  );
}

function LimitInputs({ typed }: ScheduleFormState) {
  const { t } = useTranslation("schedules");
  return (
    <>
      <TextField
        label={t("editor.minHours")}
        inputMode="decimal"
        suffix={t("editor.units.hours")}
        {...typed("minHours")}
      />
      <TextField
        label={t("editor.maxPerDay")}
        hint={t("editor.limitsHint")}
        inputMode="numeric"
        {...typed("maxPerDay")}
      />
    </>
  );
}

function DateInputs({ form, change, errorAt, typed }: ScheduleFormState) {
  const { t } = useTranslation("schedules");
  return (
    <>
      <DayInput
        label={t("editor.dueOn")}
        day={form.day}
        onChange={(day) => change({ day })}
        error={errorAt("day")}
      />
      <ChipGrid
        hideLabel
        label={t("editor.howOften")}
        options={(["yearly", "once"] as const).map((value) => ({
          value,
          label: t(`editor.${value}`),
        }))}
        value={form.yearly ? "yearly" : "once"}
        onChange={(value) => change({ yearly: value === "yearly" })}
      />
      <TextField
        label={t("editor.earlyDays")}
        hint={t("editor.earlyDaysHint")}
        inputMode="numeric"
        {...typed("earlyDays")}
      />
    </>
  );
}
