import { useTranslation } from "react-i18next";
import { ServiceInputs } from "@/components/schedules/ServiceInputs";
import { TimesInput } from "@/components/schedules/TimesInput";
import { ChipGrid } from "@/components/ui/ChipGrid";
import { TextField } from "@/components/ui/TextField";
import type { Field } from "@/constants/model";
import type { ScheduleFormState } from "@/hooks/useScheduleForm";
import type { Purpose } from "@/services/schedules/purposes";

interface Props extends ScheduleFormState {
  fields: readonly Field[];
  purpose: Purpose;
}

/** How often it is due. */
export function RuleInputs({ fields, purpose, ...state }: Props) {
  const { t } = useTranslation(["schedules", "common"]);
  const { form, change, errorAt } = state;
  const isFeed = purpose.key === "feed";
  return (
    <>
      {purpose.ruleTypes.length > 1 && (
        <ChipGrid
          label={t("editor.repeats")}
          options={purpose.ruleTypes.map((value) => ({ value, label: t(`editor.type.${value}`) }))}
          value={form.type}
          onChange={(type) => change({ type })}
        />
      )}
      {form.type === "interval" && (
        <TextField
          label={t(isFeed ? "editor.feedHours" : "editor.hours")}
          hint={isFeed ? t("purpose.feed.about") : undefined}
          autoFocus={isFeed && form.hours === ""}
          inputMode="decimal"
          suffix={t("common:duration.hours")}
          value={form.hours}
          onChangeText={(hours) => change({ hours })}
          error={errorAt("hours")}
        />
      )}
      {form.type === "daily" && <TimesInput {...state} />}
      {form.type === "service" && <ServiceInputs fields={fields} {...state} />}
    </>
  );
}
