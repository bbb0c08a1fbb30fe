import { useTranslation } from "react-i18next";
import { FieldInput } from "@/components/entry/FieldInput";
import { CriteriaInput } from "@/components/schedules/CriteriaInput";
import { ChipGrid } from "@/components/ui/ChipGrid";
import { ErrorText } from "@/components/ui/Labelled";
import type { StoredTracker } from "@/db/trackers";
import type { ScheduleFormState } from "@/hooks/useScheduleForm";
import { choicesFor } from "@/services/schedules/form";
import type { Purpose } from "@/services/schedules/purposes";
import { kindFieldOf } from "@/services/trackers/fields";

interface Props extends ScheduleFormState {
  tracker: StoredTracker;
  purpose: Purpose;
}

/** Which entries count, and what the schedule's button logs. */
export function MatchInputs({ tracker, purpose, ...state }: Props) {
  const { t } = useTranslation("schedules");
  const { form, change, errorAt } = state;
  const kindField = kindFieldOf(tracker.fields);
  const { subjects, presets } = choicesFor(tracker.fields, form);
  const subject = subjects.find(({ id }) => id === form.subject?.fieldId);
  const isOpenEnded = purpose.kinds === null;
  const matchError = errorAt("match");
  return (
    <>
      {isOpenEnded && kindField && (
        <FieldInput
          field={{ ...kindField, type: "multiselect", label: t("editor.kinds") }}
          value={form.kinds}
          onChange={(kinds) => change({ kinds: kinds as string[] })}
        />
      )}
      {isOpenEnded && subjects.length > 0 && (
        <ChipGrid
          label={t("editor.narrow")}
          options={subjects.map(({ id, label }) => ({ value: id, label }))}
          value={subject?.id}
          onChange={(fieldId) => change({ subject: { fieldId, anyOf: [] } })}
          onClear={() => change({ subject: null })}
        />
      )}
      {subject && !purpose.option && <CriteriaInput tracker={tracker} field={subject} {...state} />}
      {matchError && <ErrorText>{t("paused")}</ErrorText>}
      {presets.map((field) => (
        <FieldInput
          key={field.id}
          field={
            isOpenEnded ? { ...field, label: t("editor.preset", { label: field.label }) } : field
          }
          value={form.inputs[field.id]}
          onChange={(input) => change({ inputs: { ...form.inputs, [field.id]: input } })}
          error={errorAt(field.id)}
        />
      ))}
    </>
  );
}
