import { NO_COURSE, type Rule, type Schedule } from "@/constants/schedule";
import type { Session } from "@/db/database";
import type { StoredTracker } from "@/db/trackers";
import { findLogged, type Logged } from "@/services/schedules/history";
import { intervalLookBack, intervalOutcomes } from "@/services/schedules/interval";
import { hasCourse, ruleInForce } from "@/services/schedules/rules";
import { SET_TIMES_LOOK_BACK, settleSlots, slotOutcomes } from "@/services/schedules/setTimes";
import { countDone } from "@/services/schedules/standing";
import type { DatedOutcome, Outcome } from "@/services/schedules/status";
import { DAY } from "@/utils/time";

export const ADHERENCE_DAYS = 7;

/**
 * Each dose that a medicine's schedules called for lately, oldest first. Null if none is regular.
 * `doses` are its entries within the look-back of set times, newest first.
 */
export async function adherenceOf(
  session: Session,
  tracker: StoredTracker,
  schedules: readonly Schedule<Rule>[],
  doses: readonly Logged[],
): Promise<Outcome[] | null> {
  const { now } = session;
  const from = now - ADHERENCE_DAYS * DAY;
  const regular = schedules.filter((one) => hasCourse(ruleInForce(tracker.fields, one)));
  if (regular.length === 0) return null;
  const readFrom = now - SET_TIMES_LOOK_BACK;
  const slots = settleSlots(regular, doses, readFrom, now);
  const bySlot = slotOutcomes(slots, now).filter(({ at }) => at > from);
  // Each entry counts once, whichever schedules it meets.
  const counted = new Set(slots.flatMap(({ entries }) => entries.map((one) => one.occurredAt)));

  const outcomes: DatedOutcome[] = [];
  for (const schedule of regular) {
    const rule = ruleInForce(tracker.fields, schedule);
    const course = hasCourse(rule) ? rule : NO_COURSE;
    const done = await countDone(session, tracker, schedule, course);
    const isComplete = done >= (course.count ?? Number.POSITIVE_INFINITY);
    const finishedAt = isComplete ? (doses[0]?.occurredAt ?? from) : now;
    outcomes.push(
      ...bySlot
        .filter(({ scheduleId }) => scheduleId === schedule.id)
        .filter(({ at, outcome }) => outcome !== "missed" || at <= finishedAt),
    );

    // A long interval counts from a dose before those that were read.
    const span = rule.type === "every" && { from: now - intervalLookBack(rule), to: readFrom - 1 };
    const older = span ? await findLogged(session, tracker, schedule.match, span, 1) : [];
    const own = intervalOutcomes(schedule, [...doses, ...older], { from, now, done });
    const fresh = own.filter(({ at, outcome }) => outcome === "missed" || !counted.has(at));
    for (const { at } of fresh) counted.add(at);
    outcomes.push(...fresh);
  }
  return outcomes.sort((a, b) => a.at - b.at).map(({ outcome }) => outcome);
}
