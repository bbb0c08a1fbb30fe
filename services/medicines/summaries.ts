import type { Field, Values } from "@/constants/model";
import type { Rule, Schedule } from "@/constants/schedule";
import type { Session } from "@/db/database";
import { latestByText } from "@/db/schedules";
import type { StoredTracker } from "@/db/trackers";
import { type Dose, doseOf, totalsByUnit } from "@/services/medicines/dose";
import { medicineFields, medicineOf } from "@/services/medicines/fields";
import { DAILY_LOOK_BACK, dailyOutcomes, setTimesOf } from "@/services/schedules/daily";
import { findOccurrences, type Occurrence, upToNow } from "@/services/schedules/history";
import { intervalOutcomes } from "@/services/schedules/interval";
import { isKnown, loggableValues } from "@/services/schedules/match";
import type { Outcome } from "@/services/schedules/status";
import { foldText } from "@/utils/text";
import { DAY, type Moment } from "@/utils/time";

export const ADHERENCE_DAYS = 7;
/** A medicine that has no schedule drops off the list this long after its last dose. */
const LISTED_FOR = 366 * DAY;

export interface MedicineSummary {
  /** As it was last typed. */
  name: string;
  /** `again` is what "take again" logs. */
  last: (Moment & { dose: Dose | null; again: Values }) | null;
  past24Hours: { count: number; totals: Dose[]; withoutAmount: number };
  /** Each dose that its schedules called for lately. Null if it has no schedule. */
  outcomes: Outcome[] | null;
}

function outcomesOf(schedules: Schedule<Rule>[], doses: readonly Occurrence[], now: number) {
  const from = now - ADHERENCE_DAYS * DAY;
  const set = setTimesOf(schedules);
  if (set.length > 0) return dailyOutcomes(set, from, doses, now);
  const [first] = schedules;
  if (first?.rule.type !== "interval") return null;
  return intervalOutcomes(first.rule, Math.max(from, first.since), doses, now);
}

function past24Hours(fields: readonly Field[], doses: readonly Occurrence[], now: number) {
  const taken = doses.filter(({ occurredAt, skipped }) => !skipped && occurredAt > now - DAY);
  const amounts = taken.flatMap(({ values }) => doseOf(fields, values) ?? []);
  const withoutAmount = taken.length - amounts.length;
  return { count: taken.length, totals: totalsByUnit(amounts), withoutAmount };
}

/** Each medicine that was taken in the past year or has a schedule, the last taken first. */
export async function medicineSummaries(
  session: Session,
  tracker: StoredTracker,
): Promise<MedicineSummary[]> {
  const { fields } = tracker;
  const { now } = session;
  const medicine = medicineFields(fields);
  if (!medicine) return [];
  const nameIn = (values: Values) => String(values[medicine.name.id] ?? "");

  const tie = medicine.name.showWhen;
  const byKind = tie?.fieldId === tracker.kindFieldId ? [{ ...tie, anyOf: tie.options }] : [];
  const recentSpan = upToNow(now - ADHERENCE_DAYS * DAY - DAILY_LOOK_BACK, now);
  const recent = await findOccurrences(session, tracker, byKind, recentSpan);
  const latest = [];
  for (const kind of byKind[0]?.anyOf ?? [undefined]) {
    const span = upToNow(now - LISTED_FOR, now);
    latest.push(...(await latestByText(session, tracker, medicine.name.id, kind, span)));
  }
  latest.sort((a, b) => b.occurredAt - a.occurredAt);

  const schedules = tracker.schedules.filter(isKnown);
  const scheduledName = (schedule: Schedule) => medicineOf(fields, schedule) ?? "";
  const named = [
    ...latest.map((entry) => ({ name: nameIn(entry.values), entry })),
    ...schedules.map((schedule) => ({ name: scheduledName(schedule), entry: null })),
  ];
  const toRepeat = [tie?.fieldId, medicine.name.id, medicine.dose?.id, medicine.unit?.id];
  const repeatOf = (values: Values) =>
    loggableValues(
      fields,
      Object.fromEntries(Object.entries(values).filter(([id]) => toRepeat.includes(id))),
    );

  const summaries = new Map<string, MedicineSummary>();
  for (const { name, entry } of named) {
    const folded = foldText(name);
    if (!folded || summaries.has(folded)) continue;
    const doses = recent.filter(({ values }) => foldText(nameIn(values)) === folded);
    const own = schedules.filter((schedule) => foldText(scheduledName(schedule)) === folded);
    summaries.set(folded, {
      name,
      last: entry && {
        occurredAt: entry.occurredAt,
        utcOffset: entry.utcOffset,
        dose: doseOf(fields, entry.values),
        again: repeatOf(entry.values),
      },
      past24Hours: past24Hours(fields, doses, now),
      outcomes: outcomesOf(own, doses, now),
    });
  }
  return [...summaries.values()];
}
