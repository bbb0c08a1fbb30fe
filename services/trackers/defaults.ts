import type { Field, FieldValue, Values } from "@/constants/model";
import type { Problem } from "@/services/errors";
import { entryProblems, fitsField } from "@/services/logging/validate";
import { hasOptions, isEmptyValue, shownFields } from "@/services/trackers/fields";

/** One default would serve every medicine, and so put one medicine's dose beside another's name. */
const DOSE_KEYS: (string | null)[] = ["medicine", "dose", "doseUnit"];

/** Durations and dates differ each time, so they take no default. Nor do the dose fields. */
export const takesDefault = ({ type, key }: Pick<Field, "type" | "key">): boolean =>
  type !== "duration" && type !== "datetime" && !DOSE_KEYS.includes(key);

/** What a new entry's field starts with, unless its options or bounds have since ruled that out. */
export function defaultOf(field: Field): FieldValue | undefined {
  const value = field.defaultValue;
  if (value === null || isEmptyValue(value) || !takesDefault(field)) return undefined;
  const isOffered = [value].flat().every((option) => field.options.includes(String(option)));
  return fitsField(field, value) && (isOffered || !hasOptions(field)) ? value : undefined;
}

/** A new entry's values, with a default for each empty field that shows. */
export function withDefaults(fields: readonly Field[], values: Values): Values {
  const added = shownFields(fields, values).flatMap((field) => {
    const value = values[field.id] === undefined ? defaultOf(field) : undefined;
    return value === undefined ? [] : [[field.id, value] as const];
  });
  // A select's default can bring more fields into view.
  return added.length === 0
    ? values
    : withDefaults(fields, { ...values, ...Object.fromEntries(added) });
}

/** What is wrong with one value outside any entry, such as a default or a detail. */
export function valueProblems(field: Field, value: FieldValue, path: string): Problem[] {
  const alone = { ...field, required: false, showWhen: null, archived: false };
  const entry = { values: { [field.id]: value }, occurredAt: 0, note: "" };
  return entryProblems([alone], entry, 0).map((problem) => ({ ...problem, path }));
}
