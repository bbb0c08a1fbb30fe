import type { Field, FieldValue, Values } from "@/constants/model";
import { type Criterion, isKnownRule, type Rule, type Schedule } from "@/constants/schedule";
import { hasOptions, liveFields, optionLabel, shownFields } from "@/services/trackers/fields";
import { foldText } from "@/utils/text";

export const isKnown = (schedule: Schedule): schedule is Schedule<Rule> =>
  isKnownRule(schedule.rule);

export const liveField = (fields: readonly Field[], id: string | null): Field | undefined =>
  liveFields(fields).find((field) => field.id === id);

function meets(fields: readonly Field[], { fieldId, anyOf }: Criterion, values: Values): boolean {
  const held = [values[fieldId]].flat().filter((value) => typeof value === "string");
  if (liveField(fields, fieldId)?.type !== "text") return held.some((one) => anyOf.includes(one));
  return held.some((text) => anyOf.some((wanted) => foldText(wanted) === foldText(text)));
}

export const matches = (fields: readonly Field[], match: readonly Criterion[], values: Values) =>
  match.every((criterion) => meets(fields, criterion, values));

const matchKey = ({ match }: Pick<Schedule, "match">) =>
  JSON.stringify(match.map(({ fieldId, anyOf }) => [fieldId, anyOf.map(foldText).sort()]));

export const isSameMatch = (a: Pick<Schedule, "match">, b: Pick<Schedule, "match">): boolean =>
  matchKey(a) === matchKey(b);

const isOnOffer = (field: Field, value: FieldValue) =>
  !hasOptions(field) || [value].flat().every((one) => field.options.includes(String(one)));

/** Leaves out fields that were archived or do not apply, and options that were removed. */
export function loggableValues(fields: readonly Field[], values: Values): Values {
  const kept: Values = {};
  for (const field of shownFields(fields, values)) {
    const value = values[field.id];
    if (value !== undefined && isOnOffer(field, value)) kept[field.id] = value;
  }
  return kept;
}

/**
 * What a schedule's button logs. Where it matches several options, it repeats the one in `last`.
 * Null once the tracker no longer offers what it matches.
 */
export function valuesToLog(
  fields: readonly Field[],
  schedule: Pick<Schedule, "match" | "values">,
  last: Values = {},
): Values | null {
  const wanted = { ...schedule.values };
  for (const { fieldId, anyOf } of schedule.match) {
    const field = liveField(fields, fieldId);
    const offered = anyOf.filter((value) => field && isOnOffer(field, value));
    const chosen = offered.find((value) => [last[fieldId]].flat().includes(value)) ?? offered[0];
    if (chosen === undefined) return null;
    wanted[fieldId] = field?.type === "multiselect" ? [chosen] : chosen;
  }
  const values = loggableValues(fields, wanted);
  return matches(fields, schedule.match, values) ? values : null;
}

/**
 * The schedule's label, or else the values of its most specific criterion, or else the tracker's
 * name.
 */
export function scheduleName(
  tracker: { name: string; fields: readonly Field[] },
  { label, match }: Pick<Schedule, "label" | "match">,
): string {
  const narrowest = match.at(-1);
  const field = tracker.fields.find(({ id }) => id === narrowest?.fieldId);
  const words = narrowest?.anyOf.map((value) => (field ? optionLabel(field, value) : value));
  return label || words?.join(" / ") || tracker.name;
}
