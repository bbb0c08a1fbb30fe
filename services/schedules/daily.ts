// A slot is one set time on one day. Slots and doses are compared on the wall clock, so that a
// clock change or a journey moves neither.
import type { Rule, Schedule } from "@/constants/schedule";
import type { Occurrence } from "@/services/schedules/history";
import { type Outcome, stateWhenLate, type TimedStatus } from "@/services/schedules/status";
import { DAY, HOUR, instantOfWallClock, MINUTE, momentAt, wallClock } from "@/utils/time";

/** Enough history to know how the slots on either side of an instant stand. */
export const DAILY_LOOK_BACK = 3 * DAY;

const MOST_EARLY = 3 * HOUR;

interface SetTime {
  minutes: number;
  since: number;
}

/**
 * The times of all daily schedules for one thing, such as a larger morning dose and a smaller
 * evening one. They are judged together, so that one's dose never settles another's.
 */
export const setTimesOf = (schedules: readonly Schedule<Rule>[]): SetTime[] =>
  schedules.flatMap(({ rule, since }) =>
    rule.type === "daily" ? rule.times.map((minutes) => ({ minutes, since })) : [],
  );

const wallAt = (instant: number) => wallClock(momentAt(instant));
const dateOf = (wall: number) => Math.floor(wall / DAY);
const minutesOf = (slot: number) => (slot - dateOf(slot) * DAY) / MINUTE;

/** The last slot at or before `wall`, and the first after it. */
function slotsAround(set: readonly SetTime[], wall: number) {
  const slots = [-1, 0, 1].flatMap((shift) =>
    set.map(({ minutes }) => (dateOf(wall) + shift) * DAY + minutes * MINUTE),
  );
  return {
    previous: Math.max(...slots.filter((slot) => slot <= wall)),
    next: Math.min(...slots.filter((slot) => slot > wall)),
  };
}

/** The last quarter of the wait, and three hours at most. */
const isJustBefore = (previous: number, next: number, wall: number) =>
  next - wall <= Math.min(MOST_EARLY, (next - previous) / 4);

function settle(set: readonly SetTime[], newestFirst: readonly Occurrence[]) {
  const settled = new Map<number, Outcome>();
  // The slot of the minute in which the schedule was set still counts.
  const exists = (slot: number) =>
    set.some(({ minutes, since }) => minutes === minutesOf(slot) && slot > wallAt(since) - MINUTE);
  const isOpen = (slot: number) => exists(slot) && !settled.has(slot);

  function slotOf(dose: Occurrence): number {
    const wall = wallClock(dose);
    const { previous, next } = slotsAround(set, wall);
    if (dose.skipped && isOpen(previous) && !settled.has(next)) return previous;
    if (isJustBefore(previous, next, wall)) return next;
    // Further ahead, a dose is early only on the slot's own date and when no slot of that date waits.
    const isLate = isOpen(previous) && dateOf(previous) === dateOf(wall);
    const isNearerNext = next - wall < wall - previous && dateOf(next) === dateOf(wall);
    return isNearerNext && !isLate ? next : previous;
  }

  for (const dose of [...newestFirst].reverse()) {
    const slot = slotOf(dose);
    if (settled.get(slot) !== "taken") settled.set(slot, dose.skipped ? "skipped" : "taken");
  }
  return { settled, isOpen };
}

/**
 * How the `own` times among the set stand. A missed dose stays overdue until the next of the set
 * is due or is taken, and then lapses.
 */
export function dailyStatus(
  set: readonly SetTime[],
  own: readonly number[],
  newestFirst: readonly Occurrence[],
  now: number,
): TimedStatus {
  const { settled, isOpen } = settle(set, newestFirst);
  const wall = wallAt(now);
  const { previous, next } = slotsAround(set, wall);
  const isOwn = (slot: number) => own.includes(minutesOf(slot));
  const isLate = isOpen(previous) && !settled.has(next);
  if (isLate && isOwn(previous)) {
    const dueAt = instantOfWallClock(previous);
    return { state: stateWhenLate(now - dueAt), dueAt };
  }
  const ownSet = set.filter(({ minutes }) => own.includes(minutes));
  const slot = slotsAround(ownSet, settled.has(next) ? next : wall).next;
  const isSoon = !isLate && slot === next && isJustBefore(previous, next, wall);
  return { state: isSoon ? "soon" : "upcoming", dueAt: instantOfWallClock(slot) };
}

/** One for each slot after `from` that is settled or has lapsed, oldest first. */
export function dailyOutcomes(
  set: readonly SetTime[],
  from: number,
  newestFirst: readonly Occurrence[],
  now: number,
): Outcome[] {
  const { settled, isOpen } = settle(set, newestFirst);
  const { previous, next } = slotsAround(set, wallAt(now));
  const waiting = settled.has(next) ? next : previous;
  const after = (wall: number) => slotsAround(set, wall).next;
  const outcomes: Outcome[] = [];
  for (let slot = after(wallAt(from)); slot <= next; slot = after(slot)) {
    const outcome = isOpen(slot) && slot < waiting ? "missed" : settled.get(slot);
    if (outcome) outcomes.push(outcome);
  }
  return outcomes;
}
