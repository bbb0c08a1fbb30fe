// The last day's readings, such as temperatures, together with its doses.
import type { Field, TrackerWithFields } from "@/constants/model";
import { isKnownRule } from "@/constants/schedule";
import type { Session } from "@/db/database";
import { type Logged, listLogged } from "@/db/insights";
import type { Amount } from "@/services/insights/model";
import { amountOf, measureOf } from "@/services/insights/phrases";
import { LOOK_BACK } from "@/services/insights/recent";
import { dataOf, groupBy } from "@/services/insights/series";
import { medicineFields, medicineOf } from "@/services/medicines/fields";
import { templateOf } from "@/services/templates/registry";
import { fieldByKey } from "@/services/trackers/fields";
import { foldText } from "@/utils/text";
import { DAY } from "@/utils/time";

export const TIMELINE_SPAN = DAY;

export interface DoseTimeline {
  now: number;
  readingField: Field;
  /** These three are newest first. */
  readings: { entry: Logged; amount: Amount }[];
  doses: { entry: Logged; name: string }[];
  /** The last dose of each medicine that is not a once-a-day routine. */
  lastDoses: DoseTimeline["doses"];
}

/** The medicines that are given at one set time a day, such as a vitamin. */
const routineMedicines = ({ fields, schedules }: TrackerWithFields): string[] =>
  schedules
    .filter(({ rule }) => isKnownRule(rule) && "times" in rule && rule.times.length === 1)
    .map((schedule) => foldText(medicineOf(fields, schedule) ?? ""));

/** Null unless the last 24 hours hold a reading, or a dose that is not routine. */
export async function loadDoseTimeline(
  session: Session,
  tracker: TrackerWithFields,
): Promise<DoseTimeline | null> {
  const key = templateOf(tracker)?.timelineReading;
  const readingField = key === undefined ? undefined : fieldByKey(tracker.fields, key);
  if (!readingField) return null;
  const { now } = session;
  async function recentWith(field: Field | undefined) {
    if (!field) return [];
    const [kind, another] = field.showWhen?.options ?? [];
    const query = { since: now - TIMELINE_SPAN, until: now, limit: LOOK_BACK };
    const entries = await listLogged(session, tracker, {
      ...query,
      kind: another ? undefined : kind,
    });
    return entries.filter(({ values }) => field.id in values);
  }

  const readings = (await recentWith(readingField)).flatMap((entry) =>
    dataOf([entry], readingField).map(({ value }) => ({
      entry,
      amount: amountOf(measureOf(readingField), value),
    })),
  );
  const nameField = medicineFields(tracker.fields)?.name;
  const doses = (await recentWith(nameField)).map((entry) => ({
    entry,
    name: String(nameField && entry.values[nameField.id]),
  }));
  const routine = routineMedicines(tracker);
  const lastDoses = [...groupBy(doses, ({ name }) => foldText(name))].flatMap(([name, [last]]) =>
    last && !routine.includes(name) ? last : [],
  );
  if (readings.length === 0 && lastDoses.length === 0) return null;
  return { now, readingField, readings, doses, lastDoses };
}
