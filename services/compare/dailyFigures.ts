// Any tracker's entries as figures with one value a day, which can be set against each other.
import type { Field, TrackerWithFields } from "@/constants/model";
import type { Logged } from "@/db/insights";
import type { Measure, Phrase } from "@/services/insights/model";
import { COUNT, measureOf, say } from "@/services/insights/phrases";
import {
  addsUp,
  entriesOf,
  type FieldInKind,
  fieldsInKinds,
  isReading,
  kindLabel,
} from "@/services/insights/scope";
import {
  countsOf,
  type Datum,
  dataOf,
  groupBy,
  meanOf,
  ofKind,
  totalOf,
} from "@/services/insights/series";
import { isNamingField } from "@/services/logging/suggestions";
import { medicineFields } from "@/services/medicines/fields";
import { templateOf } from "@/services/templates/registry";
import { hasOptions, kindFieldOf, optionLabel } from "@/services/trackers/fields";
import { foldText } from "@/utils/text";
import { type Day, dayOf } from "@/utils/time";

export interface DailyFigure {
  id: string;
  trackerId: string;
  label: Phrase;
  /** The field that an option or a text belongs to. */
  fieldLabel?: string;
  /**
   * An event either happened on a day or did not, and its values are counts. An amount is unknown
   * on days with no entry.
   */
  type: "event" | "amount";
  measure: Measure;
  byDay: Map<Day, number>;
  /** The entries that it comes from: see `sourceOf`. */
  source: string;
  /** Null when it only counts those entries. */
  field: Field | null;
  /** What to call it as a factor, or null if it makes no sense as one. */
  factorName: string | null;
  isMedicine?: boolean;
}

/** Names a tracker's entries of one kind, or all of them. */
export const sourceOf = (trackerId: string, kind: string | null) => `${trackerId}/${kind ?? ""}`;

/** Of one field's options or texts, the most often logged. */
const MOST_CHOICES = 30;

function perDay(data: readonly Datum[], fold: typeof totalOf): Map<Day, number> {
  const days = [...groupBy(data, ({ day }) => day)];
  return new Map(days.map(([day, parts]) => [day, Number(fold(parts))]));
}

const eventOf = (entries: readonly Logged[]) =>
  ({ type: "event", measure: COUNT, byDay: perDay(countsOf(entries), totalOf) }) as const;

function choicesIn(entries: readonly Logged[], field: Field) {
  const chosen = entries.flatMap((entry) =>
    [entry.values[field.id] ?? []].flat().map((value) => ({ entry, text: String(value) })),
  );
  return [...groupBy(chosen, ({ text }) => (hasOptions(field) ? text : foldText(text)))]
    .filter(([key]) => key !== "")
    .sort(([, a], [, b]) => b.length - a.length)
    .slice(0, MOST_CHOICES)
    .map(([key, group]) => ({
      key,
      name: optionLabel(field, group.at(-1)?.text.trim() ?? key),
      entries: group.map(({ entry }) => entry),
    }));
}

/** A timed entry counts on the day of its middle, so that a night belongs to the day of waking. */
function onMiddleDay(tracker: TrackerWithFields, entry: Logged, today: Day): Logged {
  const end = entry.endedAt;
  if (end === null) return entry;
  const day = dayOf({ ...entry, occurredAt: (entry.occurredAt + end) / 2 }, tracker.dayStartHour);
  return { ...entry, day: Math.max(entry.day, Math.min(day, today)) };
}

function fieldFigures(
  tracker: TrackerWithFields,
  subject: FieldInKind,
  entries: Logged[],
): DailyFigure[] {
  const { field, kind, label } = subject;
  const id = `${tracker.id}/${subject.id}`;
  const base = { id, trackerId: tracker.id, source: sourceOf(tracker.id, kind), field, label };
  if (field.type === "boolean") {
    const ticked = entries.filter(({ values }) => values[field.id] === true);
    return [{ ...base, ...eventOf(ticked), factorName: label }];
  }
  if (field.type === "text" || hasOptions(field)) {
    const isMedicine = field === medicineFields(tracker.fields)?.name;
    return choicesIn(entries, field).map(({ key, name, entries: chosen }) => ({
      ...base,
      ...eventOf(chosen),
      id: `${id}/${key}`,
      label: name,
      fieldLabel: label,
      factorName: name,
      isMedicine,
    }));
  }
  if (!addsUp(field) && !isReading(field)) return [];
  const byDay = perDay(dataOf(entries, field), addsUp(field) ? totalOf : meanOf);
  const isPlainDuration = field.key === "duration" && kind !== null;
  const name = isPlainDuration ? kindLabel(tracker, kind) : label;
  // A reading such as a weight moves too slowly for its low days to stand for anything.
  const factorName = addsUp(field) || field.type === "rating" ? name : null;
  return [{ ...base, type: "amount", measure: measureOf(field), byDay, factorName }];
}

/** The entries of each kind, or of a tracker that has no kinds. */
function kindFigures(tracker: TrackerWithFields, entries: Logged[], subjects: FieldInKind[]) {
  const medicine = medicineFields(tracker.fields)?.name;
  return (kindFieldOf(tracker.fields)?.options ?? [null]).flatMap((kind): DailyFigure[] => {
    const fields = subjects.filter((subject) => subject.kind === kind).map(({ field }) => field);
    if (medicine && fields.includes(medicine)) return [];
    const own = kind === null ? entries : ofKind(entries, kind);
    const label = kind === null ? tracker.name : kindLabel(tracker, kind);
    const source = sourceOf(tracker.id, kind);
    const counted = { ...eventOf(own), trackerId: tracker.id, source, field: null };
    // That a weight or a mood was logged at all is no useful figure. A kind such as Symptom is
    // compared by each name instead.
    const saysNothing = fields.some(
      (field) => field.required && (isReading(field) || field.type === "text"),
    );
    if (saysNothing) return [];
    const event: DailyFigure = { ...counted, id: source, label, factorName: label };
    if (own.length < 2 * counted.byDay.size) return [event];
    const timesADay = say("compare:timesADay", { name: label });
    return [
      event,
      { ...counted, id: `${source}/count`, label: timesADay, type: "amount", factorName: null },
    ];
  });
}

/** Those that have a value, in the order of the tracker's fields. `entries` are oldest first. */
export function dailyFiguresOf(
  tracker: TrackerWithFields,
  logged: Logged[],
  today: Day,
): DailyFigure[] {
  const entries = logged.map((entry) => onMiddleDay(tracker, entry, today));
  const leftOut = templateOf(tracker)?.notCompared ?? [];
  const subjects = fieldsInKinds(tracker);
  // A dose, a load or a severity means nothing across medicines, exercises or symptoms.
  const namedKinds = subjects.filter(({ field }) => isNamingField(field)).map(({ kind }) => kind);
  const { dose, unit } = medicineFields(tracker.fields) ?? {};
  const isCompared = ({ field, kind }: FieldInKind) =>
    (isNamingField(field) || kind === null || !namedKinds.includes(kind)) &&
    ![dose, unit].includes(field) &&
    !leftOut.includes(field.key ?? "");
  const byField = subjects
    .filter(isCompared)
    .flatMap((subject) => fieldFigures(tracker, subject, entriesOf(entries, subject)));
  return [...byField, ...kindFigures(tracker, entries, subjects)].filter(
    ({ byDay }) => byDay.size > 0,
  );
}
