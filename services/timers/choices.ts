import type { Field, Values } from "@/constants/model";
import { durationFields, liveFields, optionLabel } from "@/services/trackers/fields";

interface TimerChoice {
  label: string;
  values: Values;
  /** Left out where the kind decides. */
  fieldId?: string;
}

/** Values that make a field show: the first option of each select that it depends on. */
function valuesShowing(fields: readonly Field[], field: Field): Values {
  const values: Values = {};
  let tie = field.showWhen;
  while (tie?.options[0] !== undefined && !(tie.fieldId in values)) {
    const { fieldId } = tie;
    values[fieldId] = tie.options[0];
    tie = fields.find(({ id }) => id === fieldId)?.showWhen ?? null;
  }
  return values;
}

/** What can be timed: each duration that always shows, and each kind that brings its own. */
export function timerChoices(fields: readonly Field[]): TimerChoice[] {
  const always = durationFields(fields, {});
  const kinds = liveFields(fields)
    .filter(({ type }) => type === "select")
    .flatMap((select) =>
      select.options
        .filter((option) =>
          liveFields(fields).some(
            ({ type, showWhen }) =>
              type === "duration" &&
              showWhen?.fieldId === select.id &&
              showWhen.options.includes(option),
          ),
        )
        .map((option) => ({
          label: optionLabel(select, option),
          values: { ...valuesShowing(fields, select), [select.id]: option },
        })),
    );
  return [...always.map(({ id, label }) => ({ label, values: {}, fieldId: id })), ...kinds];
}
