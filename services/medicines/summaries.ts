import type { Field, Values } from "@/constants/model";
import type { Rule, Schedule } from "@/constants/schedule";
import type { Session } from "@/db/database";
import { latestOfEach } from "@/db/schedules";
import type { StoredTracker } from "@/db/trackers";
import { adherenceOf } from "@/services/medicines/adherence";
import { asNeededStatus } from "@/services/medicines/asNeeded";
import { type Dose, doseOf, totalsByUnit } from "@/services/medicines/dose";
import { medicineFields, medicineMatch, medicineOf } from "@/services/medicines/fields";
import { findLogged, type Logged, upToNow } from "@/services/schedules/history";
import { isKnown, loggableValues } from "@/services/schedules/match";
import { isUndecided, ruleInForce } from "@/services/schedules/rules";
import { SET_TIMES_LOOK_BACK } from "@/services/schedules/setTimes";
import type { Outcome } from "@/services/schedules/status";
import { foldText } from "@/utils/text";
import { DAY, type Moment } from "@/utils/time";

/** A medicine that has no schedule drops off the list this long after its last dose. */
const LISTED_FOR = 366 * DAY;

export interface MedicineSummary {
  /** As it was last typed. */
  name: string;
  /** `again` is what "take again" logs. */
  last: (Moment & { dose: Dose | null; again: Values; loggedBy: string | null }) | null;
  past24Hours: { count: number; totals: Dose[]; withoutAmount: number };
  /** Each dose that its schedules called for lately. Null if none of them is regular. */
  outcomes: Outcome[] | null;
  /** When its as-needed limits next allow a dose. Null if they do now. */
  notBefore: number | null;
  /** False while a limit holds, and where a schedule's own row says when a dose is due. */
  offersRepeat: boolean;
}

function limitsOf(fields: readonly Field[], own: Schedule<Rule>[], taken: Moment[], now: number) {
  const rules = own.map((schedule) => ruleInForce(fields, schedule));
  const asNeeded = rules.filter((rule) => rule.type === "asNeeded");
  const waits = asNeeded.flatMap((rule) => asNeededStatus(rule, taken, now).notBefore ?? []);
  const notBefore = waits.length > 0 ? Math.max(...waits) : null;
  const isFree = own.length === 0 || asNeeded.length > 0;
  const isAsked = own.some((schedule) => isUndecided(fields, schedule));
  return { notBefore, offersRepeat: isFree && !isAsked && notBefore === null };
}

function past24Hours(fields: readonly Field[], doses: readonly Logged[], now: number) {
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
  const everyDose = medicineMatch(fields) ?? [];
  const recent = await findLogged(
    session,
    tracker,
    everyDose,
    upToNow(now - SET_TIMES_LOOK_BACK, now),
  );
  const listed = {
    fieldIds: [medicine.name.id],
    span: upToNow(now - LISTED_FOR, now),
    withoutSkipped: true,
  };
  const latest = [];
  for (const kind of tie?.fieldId === tracker.kindFieldId ? tie.options : [undefined]) {
    latest.push(...(await latestOfEach(session, tracker, { ...listed, kind })));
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
    const taken = doses.filter(({ skipped }) => !skipped);
    summaries.set(folded, {
      name,
      last: entry && {
        occurredAt: entry.occurredAt,
        utcOffset: entry.utcOffset,
        loggedBy: entry.loggedBy,
        dose: doseOf(fields, entry.values),
        again: repeatOf(entry.values),
      },
      past24Hours: past24Hours(fields, doses, now),
      outcomes: await adherenceOf(session, tracker, own, doses),
      ...limitsOf(fields, own, taken.length === 0 && entry ? [entry] : taken, now),
    });
  }
  return [...summaries.values()];
}
