// Works out a schedule's current status: reads the entries that it depends on, and passes them to
// the function for its type of rule.
import type {
  AsNeededRule,
  Course,
  EveryRule,
  Rule,
  Schedule,
  SetTimesRule,
} from "@/constants/schedule";
import type { Session } from "@/db/database";
import type { StoredTracker } from "@/db/trackers";
import { asNeededStatus, leastGapOf } from "@/services/medicines/asNeeded";
import { readAnswers, stillOnKey } from "@/services/schedules/answers";
import { dateStatus, settledFrom } from "@/services/schedules/dates";
import {
  countLoggedValues,
  findLogged,
  type Logged,
  latestFinder,
  upToNow,
} from "@/services/schedules/history";
import { intervalLookBack, intervalStatus, periodOf } from "@/services/schedules/interval";
import { isKnown, isSameMatch } from "@/services/schedules/match";
import {
  currentOccurrences,
  firstOf,
  type Occurrence,
  occurrences,
} from "@/services/schedules/occurrences";
import { isForDoses, isUndecided, ruleInForce } from "@/services/schedules/rules";
import { serviceStatus } from "@/services/schedules/service";
import {
  comingSlots,
  SET_TIMES_LOOK_BACK,
  setTimesStatus,
  settleSlots,
  slotOutcomes,
} from "@/services/schedules/setTimes";
import { hasLapsed, type Status } from "@/services/schedules/status";
import { sum } from "@/utils/numbers";
import { DAY, momentAt, startOfDay } from "@/utils/time";

export interface Standing {
  status: Status;
  /** The latest time that it was done or skipped, if that was recent enough to matter. */
  last: Logged | undefined;
  /** The scheduled time that its button logs a dose for, as a local time (see `wallClock`). */
  plannedFor?: number;
  /** The occurrences that are still open, from the one that the status names. */
  planned(most: number): Occurrence[];
}

const YEAR = 366 * DAY;
/**
 * How far back to search: work that was already this overdue when its schedule was created is not
 * found.
 */
const OLDEST_LATENESS = 2 * YEAR;
/** Stands in for the period of a service that goes by distance alone. */
const DISTANCE_PERIOD = 5 * YEAR;
const SHORT_LOOK_BACK = 3 * DAY;

const nothingPlanned = () => [];

/** How many times it was done since its start, if it ends by a count. */
export async function countDone(
  session: Session,
  tracker: StoredTracker,
  { match, since }: Schedule,
  { count, startDay }: Course,
): Promise<number> {
  if (count === null) return 0;
  const span = upToNow(startDay === null ? since : startOfDay(startDay), session.now);
  return sum((await countLoggedValues(session, tracker, match, span)).map((tally) => tally.count));
}

/** Returns a function that tells how a schedule stands, or null if it has nothing to go by. */
export async function standingReader(session: Session, tracker: StoredTracker) {
  const { now } = session;
  const { fields } = tracker;
  const findLatest = latestFinder(session, tracker);
  const answers = await readAnswers(session);
  const stillOnAt = ({ id }: Schedule) => answers[stillOnKey(id)] ?? 0;
  const recent = ({ match }: Schedule, lookBack: number, limit?: number) =>
    findLogged(session, tracker, match, upToNow(now - lookBack, now), limit);

  async function ofInterval(schedule: Schedule<Rule>, rule: EveryRule): Promise<Standing> {
    const last =
      rule.unit === "hours"
        ? (await recent(schedule, intervalLookBack(rule), 1))[0]
        : await findLatest(schedule.match, schedule.since - periodOf(rule) - OLDEST_LATENESS);
    const progress = { last, done: await countDone(session, tracker, schedule, rule) };
    const isDose = isForDoses(fields, schedule);
    const standing = { ...progress, isDose, stillOnAt: stillOnAt(schedule) };
    const status = intervalStatus(schedule, rule, standing, now);
    if (status.state === "ended") return { last, status, planned: nothingPlanned };
    // The occurrences after the next one count from the earliest time at which that one can be
    // done.
    const next = firstOf(currentOccurrences(schedule, progress), 1);
    const then = { last: momentAt(Math.max(now, next[0]?.at ?? now)), done: progress.done + 1 };
    return {
      last,
      status,
      planned: (most) => [
        ...next,
        ...firstOf(currentOccurrences(schedule, then), most - next.length),
      ],
    };
  }

  async function ofSetTimes(schedule: Schedule<Rule>, rule: SetTimesRule): Promise<Standing> {
    const isDose = isForDoses(fields, schedule);
    const lookBack = isDose ? SET_TIMES_LOOK_BACK : SHORT_LOOK_BACK;
    const entries = await recent(schedule, lookBack);
    const [last] = entries;
    const done = await countDone(session, tracker, schedule, rule);
    const left = (rule.count ?? Number.POSITIVE_INFINITY) - done;
    if (left <= 0)
      return { last, status: { state: "ended", dueAt: null }, planned: nothingPlanned };

    const alike = tracker.schedules.filter(isKnown).filter((one) => isSameMatch(one, schedule));
    const slots = settleSlots(alike, entries, now - lookBack, now);
    const { status, slot } = setTimesStatus(schedule, slots, now);
    const quietSince = Math.max(last?.occurredAt ?? 0, schedule.since, stillOnAt(schedule));
    const missedAt = slotOutcomes(slots, now)
      .filter(({ outcome, scheduleId }) => outcome === "missed" && scheduleId === schedule.id)
      .flatMap(({ at }) => (at >= quietSince ? at : []));
    const isLapsed = isDose && slot && hasLapsed(missedAt, now);
    const waiting = slot && slot.at <= now ? [slot] : [];
    return {
      last,
      status: isLapsed ? { state: "lapsed", dueAt: null } : status,
      plannedFor: slot?.wall,
      planned: (most) =>
        [...waiting, ...comingSlots(schedule, slots, now, most)].slice(0, Math.min(most, left)),
    };
  }

  async function ofAsNeeded(schedule: Schedule<Rule>, rule: AsNeededRule): Promise<Standing> {
    const lookBack = Math.max(leastGapOf(rule), SET_TIMES_LOOK_BACK);
    const taken = (await recent(schedule, lookBack)).filter(({ skipped }) => !skipped);
    const state = isUndecided(fields, schedule) ? "undecided" : "asNeeded";
    const status = { state, ...asNeededStatus(rule, taken, now) } as const;
    return { last: taken[0], status, planned: nothingPlanned };
  }

  return async function standingOf(schedule: Schedule<Rule>): Promise<Standing | null> {
    const rule = ruleInForce(fields, schedule);
    if (rule.type === "every") return ofInterval(schedule, rule);
    if (rule.type === "setTimes") return ofSetTimes(schedule, rule);
    if (rule.type === "asNeeded") return ofAsNeeded(schedule, rule);

    const [first] = firstOf(currentOccurrences(schedule, {}), 1);
    const period = rule.type === "service" && rule.months ? (rule.months * YEAR) / 12 : null;
    const from =
      rule.type === "date"
        ? startOfDay(settledFrom(schedule, rule, first?.day ?? rule.day) - 1)
        : schedule.since - (period ?? DISTANCE_PERIOD) - OLDEST_LATENESS;
    const last = await findLatest(schedule.match, from);
    const status =
      rule.type === "date"
        ? dateStatus(schedule, rule, last, now)
        : await serviceStatus(session, tracker, schedule, rule, last);
    if (!status) return null;
    const { dueDay } = status;
    if (dueDay === null) return { last, status, planned: nothingPlanned };
    // A service counts from its last entry only if its status did too, and not from the rule's
    // "last done".
    const [byEntry] = firstOf(currentOccurrences(schedule, { last }), 1);
    const progress = byEntry?.day === dueDay ? { last } : {};
    const current = { ...schedule, earlier: [] };
    return {
      last,
      status,
      planned: (most) =>
        firstOf(occurrences(current, startOfDay(dueDay), undefined, progress), most),
    };
  };
}
