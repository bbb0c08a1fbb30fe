import type { Field, FieldValue, Values } from "@/constants/model";
import { isEmptyValue, shownFields } from "@/services/trackers/fields";
import { foldText } from "@/utils/text";

/** How many of a kind's newest entries the editor draws on. */
export const SUGGESTION_ENTRIES = 100;
const MAX_TEXTS = 6;

export interface Suggestion {
  value: FieldValue;
  /** The rest of the entry that it came from. */
  source: Values;
}

/** A meter that several kinds read, such as an odometer: its last value may be any kind's. */
export const isSharedMeter = ({ type, aggregate, showWhen }: Field): boolean =>
  type === "number" && aggregate === "reading" && Number(showWhen?.options.length) > 1;

/**
 * The keys of the text fields that name what an entry's numbers are about, such as the medicine or
 * the exercise.
 */
const NAMING_FIELD_KEYS = ["medicine", "exercise", "symptom"];

export const isNamingField = ({ key }: Field): boolean =>
  key !== null && NAMING_FIELD_KEYS.includes(key);

/** The entries that a field draws on. One medicine's dose is never offered for another. */
export function sourcesFor(
  fields: readonly Field[],
  field: Field,
  recent: Values[],
  current: Values,
): Values[] {
  const subject = shownFields(fields, current).find(isNamingField);
  if (!subject || field.type !== "number") return recent;
  const nameIn = (values: Values) => foldText(String(values[subject.id] ?? ""));
  return recent.filter((values) => nameIn(values) === nameIn(current));
}

/** The last value of a number, or the earlier values of a text that fit what is typed so far. */
export function suggestionsFor(field: Field, recent: Values[], typed = ""): Suggestion[] {
  const seen = new Set([foldText(typed)]);
  const found: Suggestion[] = [];
  for (const source of recent) {
    const value = source[field.id];
    if (field.type === "number" && typeof value === "number") return [{ value, source }];
    if (field.type !== "text" || typeof value !== "string") continue;
    const folded = foldText(value);
    if (!seen.has(folded) && folded.includes(foldText(typed))) found.push({ value, source });
    seen.add(folded);
  }
  return found.slice(0, MAX_TEXTS);
}

/**
 * The values that choosing a suggestion fills in. For a kind's main value, that includes the empty
 * fields that were logged with it, such as a bottle's milk type or a medicine's dose.
 */
export function valuesFromSuggestion(
  fields: readonly Field[],
  field: Field,
  { value, source }: Suggestion,
  current: Values,
): Values {
  const filled: Values = { [field.id]: value };
  if (!field.required) return filled;
  for (const other of shownFields(fields, current)) {
    const companion = source[other.id];
    const follows = other.type === "select" || (other.type === "number" && field.type === "text");
    if (follows && other.showWhen && companion !== undefined && isEmptyValue(current[other.id])) {
      filled[other.id] ??= companion;
    }
  }
  return filled;
}
