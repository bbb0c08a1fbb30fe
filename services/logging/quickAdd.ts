import type { Field, Values } from "@/constants/model";
import { isNamingField } from "@/services/logging/suggestions";
import {
  isEmptyValue,
  isRequired,
  kindFieldOf,
  liveFields,
  ratingSteps,
  shownFields,
} from "@/services/trackers/fields";

/** One button: the values that it fills in. */
export interface QuickAdd {
  id: string;
  values: Values;
  /** The field and value that name it; none for a saved button or a tracker's one plain button. */
  choice: { field: Field; value: string | number } | null;
}

/** The same for the same values, in whatever order they were filled in. */
export const buttonId = (values: Values): string =>
  JSON.stringify(
    Object.keys(values)
      .sort()
      .map((id) => [id, Array.isArray(values[id]) ? [...values[id]].sort() : values[id]]),
  );

const missingFields = (fields: readonly Field[], values: Values) =>
  shownFields(fields, values).filter(
    (field) => isEmptyValue(values[field.id]) && isRequired(fields, field, values),
  );

const choicesOf = (field: Field): (string | number)[] => {
  if (field.type === "select") return field.options;
  return field.type === "rating" ? ratingSteps(field) : [];
};

const buttonsFor = (field: Field, base: Values = {}): QuickAdd[] =>
  choicesOf(field).map((value) => {
    const values = { ...base, [field.id]: value };
    return { id: buttonId(values), values, choice: { field, value } };
  });

/** The buttons that the fields give, in the tracker's own order. A kind that needs only one more choice gets a button for each. */
export function quickAddsOf(fields: readonly Field[]): QuickAdd[] {
  const kindField = kindFieldOf(fields);
  const roots = liveFields(fields).filter((field) => !field.showWhen);
  if (!kindField) {
    const rating = roots.find((field) => field.type === "rating");
    return rating ? buttonsFor(rating) : [{ id: buttonId({}), values: {}, choice: null }];
  }
  const kinds = buttonsFor(kindField).flatMap((kind) => {
    const [needed, ...others] = missingFields(fields, kind.values);
    const isOwn = needed?.showWhen?.options.length === 1 && others.length === 0;
    const choices = isOwn ? buttonsFor(needed, kind.values) : [];
    return choices.length > 0 ? choices : [kind];
  });
  const otherSelects = roots.filter((field) => field.type === "select" && field !== kindField);
  return [...kinds, ...otherSelects.flatMap((field) => buttonsFor(field))];
}

/** What a tap does with these values. */
export function planOf(fields: readonly Field[], values: Values): "save" | "timer" | "editor" {
  const shown = shownFields(fields, values);
  const empty = shown.filter((field) => isEmptyValue(values[field.id]));
  const durations = shown.filter((field) => field.type === "duration");
  const isTimed = durations.some((field) => field.showWhen || field.required || field === shown[0]);
  const missing = missingFields(fields, values);
  if (missing.some(isNamingField)) return "editor";
  if (isTimed && durations.every((field) => empty.includes(field))) return "timer";
  if (missing.length > 0) return "editor";
  // An entry with no content, such as Growth with no measurement, needs the editor too.
  const tied = shown.filter((field) => field.showWhen);
  const telling = tied.length > 0 ? tied : shown;
  return telling.length > 0 && telling.every((field) => empty.includes(field)) ? "editor" : "save";
}
