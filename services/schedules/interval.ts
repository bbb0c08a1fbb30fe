import type { EveryRule } from "@/constants/schedule";
import type { Logged } from "@/services/schedules/history";
import {
  currentOccurrences,
  dayAt,
  firstOf,
  intervalsAfter,
  occurrences,
  type Progress,
} from "@/services/schedules/occurrences";
import { isInCourse, type Timing, type Version, versionsOf } from "@/services/schedules/rules";
import {
  type DatedOutcome,
  type DayStatus,
  hasLapsed,
  stateOnDay,
  stateWhenLate,
  type TimedStatus,
} from "@/services/schedules/status";
import { DAY, HOUR, momentAt } from "@/utils/time";

/** Past this lateness the exact figure no longer matters, so no search need go further back. */
const LONGEST_LATENESS = 60 * DAY;
const SOON_SHARE = 1 / 10;
const UNIT_LENGTHS = { hours: HOUR, days: DAY, weeks: 7 * DAY, months: 31 * DAY };

/** A month is taken at its longest. */
export const periodOf = ({ amount, unit }: EveryRule): number => amount * UNIT_LENGTHS[unit];

export const intervalLookBack = (rule: EveryRule): number => periodOf(rule) + LONGEST_LATENESS;

/** How long before it is due its button shows. A dose that is due on a day waits for that day. */
export const earlyMargin = (rule: EveryRule, isDose: boolean): number =>
  isDose && rule.unit !== "hours" ? 0 : periodOf(rule) * SOON_SHARE;

interface Standing extends Progress {
  last: Logged | undefined;
  isDose: boolean;
  /** Doses that were missed before this do not count towards a lapse. */
  stillOnAt: number;
}

export function intervalStatus(
  schedule: Timing,
  rule: EveryRule,
  standing: Standing,
  now: number,
): TimedStatus | DayStatus {
  const { last, isDose, done = 0, stillOnAt } = standing;
  const today = dayAt(now);
  if (today > (rule.endDay ?? today) || done >= (rule.count ?? Number.POSITIVE_INFINITY)) {
    return { state: "ended", dueAt: null };
  }
  const [next] = firstOf(currentOccurrences(schedule, standing), 1);
  if (!next) {
    if (last || rule.startDay !== null) return { state: "ended", dueAt: null };
    const isOld = !isDose && schedule.since < now - intervalLookBack(rule);
    return { state: isOld ? "overdue" : "unstarted", dueAt: null };
  }
  if (rule.unit === "hours") {
    // The interval starts with the course's first entry, so a dose from an earlier illness is
    // ignored.
    const isStale = isDose && next.at + periodOf(rule) < schedule.since;
    if (next.isAllDay ? next.at <= now : isStale) return { state: "unstarted", dueAt: null };
    if (next.isAllDay) return { state: "upcoming", dueDay: next.day };
  }
  if (isDose) {
    const from = Math.max(next.at, schedule.since, stillOnAt);
    const passed = firstOf(occurrences({ ...schedule, earlier: [] }, from, now, standing), 3);
    // Of the times that have passed, only the latest is asked for.
    const missedAt = passed.slice(0, -1).map(({ at }) => at);
    if (hasLapsed(missedAt, now)) return { state: "lapsed", dueAt: null };
  }
  const margin = earlyMargin(rule, isDose);
  if (next.isAllDay) return { state: stateOnDay(next.day - today, margin / DAY), dueDay: next.day };
  if (last?.isRunning) return { state: "upcoming", dueAt: next.at };
  if (now >= next.at) return { state: stateWhenLate(now - next.at), dueAt: next.at };
  return { state: next.at - now <= margin ? "soon" : "upcoming", dueAt: next.at };
}

/** The doses that one version called for after `last`, and that were a whole interval late by `to`. */
function missedUnder(version: Version, progress: Progress, from: number, to: number) {
  const { rule, since, until, values } = version;
  if (rule.type !== "every" || !progress.last) return [];
  if (intervalsAfter(rule, progress.last, 2).at < since && rule.unit === "hours") return [];
  const calledFor = occurrences(
    { rule, values, since },
    Math.max(from, since),
    Math.min(to, until ?? to),
    progress,
  );
  return [...calledFor]
    .filter(({ at }) => intervalsAfter(rule, momentAt(at)).at <= to)
    .map(({ at }): DatedOutcome => ({ at, outcome: "missed" }));
}

/**
 * The outcomes after `from`, oldest first. Nothing is missed before the first dose, and each
 * stretch is judged by the version of the schedule that held then. `done` is as of now.
 */
export function intervalOutcomes(
  schedule: Timing,
  newestFirst: readonly Logged[],
  { from, now, done = 0 }: { from: number; now: number; done?: number },
): DatedOutcome[] {
  const versions = versionsOf(schedule);
  const ruleAt = (at: number) =>
    (versions.findLast(({ since }) => since <= at) ?? versions[0])?.rule;
  const outcomes: DatedOutcome[] = [];
  let doneAfter = 0;
  let following: Logged | undefined;
  for (const dose of newestFirst) {
    const { occurredAt: at, skipped } = dose;
    const progress = { last: dose, done: Math.max(0, done - doneAfter) };
    const to = following?.occurredAt ?? now;
    outcomes.push(...versions.flatMap((version) => missedUnder(version, progress, from, to)));

    const rule = ruleAt(at);
    if (rule?.type === "every" && isInCourse(rule, dayAt(at))) {
      // A skip that is soon followed by the dose was a change of mind about that one dose.
      const isReplaced = skipped && following && to - at < periodOf(rule) / 2;
      if (at > from && !isReplaced) outcomes.push({ at, outcome: skipped ? "skipped" : "taken" });
    }
    if (!skipped) doneAfter++;
    following = dose;
  }
  return outcomes.sort((a, b) => a.at - b.at);
}
