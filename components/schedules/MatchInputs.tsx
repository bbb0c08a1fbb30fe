import { useTranslation } from "react-i18next";
import { optionChips } from "@/components/schedules/optionChips";
import { SubjectInput } from "@/components/schedules/SubjectInput";
import { ChipGrid, MultiChipGrid } from "@/components/ui/ChipGrid";
import { ErrorText } from "@/components/ui/Labelled";
import { TextField } from "@/components/ui/TextField";
import type { Field } from "@/constants/model";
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
        <MultiChipGrid
          label={t("editor.kinds")}
          hint={form.kinds.length === 0 ? t("editor.kindsHint") : undefined}
          options={optionChips(kindField, form.kinds)}
          value={form.kinds}
          onChange={(kinds) => change({ kinds })}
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
      {subject && <SubjectInput tracker={tracker} field={subject} {...state} />}
      {matchError && <ErrorText>{t("paused")}</ErrorText>}
      {presets.map((field) => (
        <PresetInput key={field.id} field={field} explain={isOpenEnded} {...state} />
      ))}
    </>
  );
}

function PresetInput(props: ScheduleFormState & { field: Field; explain: boolean }) {
  const { field, explain, form, change, errorAt } = props;
  const { t } = useTranslation("schedules");
  const value = String(form.inputs[field.id] ?? "");
  const set = (input: string | null) => change({ inputs: { ...form.inputs, [field.id]: input } });
  const labelled = {
    label: field.label,
    hint: explain ? t("editor.preset") : undefined,
    error: errorAt(field.id),
  };
  if (field.type === "select") {
    const options = optionChips(field);
    return (
      <ChipGrid
        {...labelled}
        options={options}
        value={value}
        onChange={set}
        onClear={() => set(null)}
      />
    );
  }
  return (
    <TextField
      {...labelled}
      inputMode="decimal"
      suffix={field.unit}
      value={value}
      onChangeText={set}
    />
  );
}
