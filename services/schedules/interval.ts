import type { IntervalRule } from "@/constants/schedule";
import type { Occurrence } from "@/services/schedules/history";
import { type Outcome, stateWhenLate, type TimedStatus } from "@/services/schedules/status";
import { DAY, HOUR } from "@/utils/time";

/** Past this lateness the exact figure no longer matters, so no search need go further back. */
const LONGEST_LATENESS = 60 * DAY;
const SOON_SHARE = 1 / 10;

export const intervalLookBack = ({ hours }: IntervalRule): number =>
  hours * HOUR + LONGEST_LATENESS;

/** `last` is the latest occurrence within the look-back. */
export function intervalStatus(
  rule: IntervalRule,
  since: number,
  last: Occurrence | undefined,
  now: number,
): TimedStatus {
  if (!last) {
    return { state: since < now - intervalLookBack(rule) ? "overdue" : "unstarted", dueAt: null };
  }
  const period = Math.round(rule.hours * HOUR);
  const dueAt = last.occurredAt + period;
  if (last.isRunning) return { state: "upcoming", dueAt };
  if (now >= dueAt) return { state: stateWhenLate(now - dueAt), dueAt };
  return { state: dueAt - now <= period * SOON_SHARE ? "soon" : "upcoming", dueAt };
}

/** Oldest first. A dose counts as missed once a whole further interval has passed without it. */
export function intervalOutcomes(
  { hours }: IntervalRule,
  from: number,
  newestFirst: readonly Occurrence[],
  now: number,
): Outcome[] {
  let previous = from;
  const missedBefore = (instant: number): Outcome[] =>
    Array(Math.max(0, Math.floor((instant - previous) / (hours * HOUR)) - 1)).fill("missed");
  const outcomes: Outcome[] = [];
  for (const { occurredAt, skipped } of [...newestFirst].reverse()) {
    if (occurredAt < from) continue;
    outcomes.push(...missedBefore(occurredAt), skipped ? "skipped" : "taken");
    previous = occurredAt;
  }
  return [...outcomes, ...missedBefore(now)];
}
