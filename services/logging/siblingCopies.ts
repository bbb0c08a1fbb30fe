// Copies an entry to sibling trackers: other trackers of the same template, as for twins.
import type { Field, TrackerWithFields, Values } from "@/constants/model";
import { hasReading } from "@/services/logging/usual";
import { entryProblems } from "@/services/logging/validate";
import { medicineIn } from "@/services/medicines/conflicts";
import { templateOf } from "@/services/templates/registry";
import { canLog } from "@/services/trackers/access";
import { liveFields } from "@/services/trackers/fields";
import { dimensionOf } from "@/services/trackers/units";

export interface SiblingCopy {
  tracker: TrackerWithFields;
  /** By that tracker's field ids. */
  values: Values;
}

// A field that the user added has no key, and its options' values differ from tracker to tracker.
const meansTheSame = (a: Field, b: Field) =>
  (a.key ? a.key === b.key : !b.key && a.label === b.label) &&
  a.type === b.type &&
  (dimensionOf(a.unit) ?? a.unit) === (dimensionOf(b.unit) ?? b.unit) &&
  (a.type !== "rating" || (a.min === b.min && a.max === b.max));

function valuesFor(from: TrackerWithFields, to: TrackerWithFields, values: Values): Values | null {
  const mapped: Values = {};
  for (const [id, value] of Object.entries(values)) {
    const own = from.fields.find((field) => field.id === id);
    const other = own && liveFields(to.fields).find((field) => meansTheSame(own, field));
    if (!other) return null;
    mapped[other.id] = value;
  }
  const entry = { values: mapped, occurredAt: 0, note: "" };
  return entryProblems(to.fields, entry, 0).length === 0 && !medicineIn(to, mapped) ? mapped : null;
}

/** The other trackers of its template in which the user may log. */
export const siblingsOf = (tracker: TrackerWithFields, all: readonly TrackerWithFields[]) =>
  all.filter(
    (other) =>
      other.id !== tracker.id &&
      canLog(other) &&
      templateOf(other) !== undefined &&
      templateOf(other) === templateOf(tracker),
  );

/** Those that can hold the whole entry. A dose or a measurement is one person's, and is never copied. */
export function siblingCopiesFor(
  tracker: TrackerWithFields,
  all: readonly TrackerWithFields[],
  values: Values,
): SiblingCopy[] {
  const siblings = siblingsOf(tracker, all);
  if (siblings.length === 0 || medicineIn(tracker, values) || hasReading(tracker.fields, values))
    return [];
  return siblings.flatMap((other) => {
    const mapped = valuesFor(tracker, other, values);
    return mapped ? [{ tracker: other, values: mapped }] : [];
  });
}
