// A slot is one set time on one day. An entry settles a slot when it counts as that dose, taken or
// skipped. They are matched by local time, so that daylight saving and travel change nothing.
import type { Rule, Schedule } from "@/constants/schedule";
import type { Logged } from "@/services/schedules/history";
import {
  firstOf,
  MOST_EARLY,
  type Occurrence,
  occurrences,
} from "@/services/schedules/occurrences";
import { type DatedOutcome, stateWhenLate, type TimedStatus } from "@/services/schedules/status";
import { DAY, HOUR, startOfDay, wallClock } from "@/utils/time";

/** Enough history to see two missed doses of a weekly medicine. */
export const SET_TIMES_LOOK_BACK = 16 * DAY;
const MOST_LATE = 7 * DAY;

interface Slot extends Occurrence {
  scheduleId: string;
  /** The entries that settle it, oldest first. */
  entries: Logged[];
}

const isOpen = ({ entries }: Slot) => entries.length === 0;
const dateOf = (wall: number) => Math.floor(wall / DAY);
const slotAfter = (slots: readonly Slot[], wall: number) => slots.find((one) => one.wall > wall);
const holdsValues = (entry: Logged, { values }: Slot) =>
  Object.entries(values).every(([id, value]) => entry.values[id] === value);

/**
 * How early a slot's button shows: in the last quarter of the gap before it, and three hours at
 * most.
 */
function earlyWindow(slots: readonly Slot[], slot: Occurrence): number {
  const previous = slots.findLast(({ wall }) => wall < slot.wall);
  return previous ? Math.min(MOST_EARLY, (slot.wall - previous.wall) / 4) : MOST_EARLY;
}

/** Of several schedules' slots at one time, the one that an entry fits best. */
function bestAt(slots: readonly Slot[], wall: number | undefined, entry: Logged) {
  const rank = (slot: Slot) => 2 * Number(holdsValues(entry, slot)) + Number(isOpen(slot));
  return slots.filter((slot) => slot.wall === wall).sort((a, b) => rank(b) - rank(a))[0];
}

/**
 * The slot whose button logged the entry, unless the entry's time has since been moved far from it.
 */
function namedSlot(slots: readonly Slot[], entry: Logged): Slot | undefined {
  const { plannedFor } = entry;
  if (typeof plannedFor !== "number") return undefined;
  const wall = wallClock(entry);
  const closes = slotAfter(slots, plannedFor)?.wall ?? plannedFor + MOST_LATE;
  // The hour allows for a clock change.
  if (wall < plannedFor - MOST_EARLY - HOUR || wall > closes + HOUR) return undefined;
  // The nearest of that day, since an edit may have moved a time that was taken early.
  const distance = (slot: Slot) => Math.abs(slot.wall - plannedFor);
  const [nearest] = slots
    .filter(({ day }) => day === dateOf(plannedFor))
    .sort((a, b) => distance(a) - distance(b));
  return bestAt(slots, nearest?.wall, entry);
}

/** The slot that an entry logged by hand is most likely for. */
function likelySlot(slots: readonly Slot[], entry: Logged): Slot | undefined {
  const wall = wallClock(entry);
  const before = slots.findLast((slot) => slot.wall <= wall && wall - slot.wall < MOST_LATE);
  const previous = bestAt(slots, before?.wall, entry);
  const next = bestAt(slots, slotAfter(slots, wall)?.wall, entry);
  if (!next) return previous;
  const isJustBefore = next.wall - wall <= earlyWindow(slots, next);
  const isOnNextDate = next.day === dateOf(wall);
  if (!previous) return isJustBefore || isOnNextDate ? next : undefined;

  const isWaiting = isOpen(previous) && (previous.isAsked || !next.isAsked);
  const [fitsPrevious, fitsNext] = [holdsValues(entry, previous), holdsValues(entry, next)];
  if (isWaiting && fitsPrevious && !fitsNext) return previous;
  if (isWaiting && entry.skipped && isOpen(next)) return previous;
  if (isJustBefore || (isOnNextDate && fitsNext && !fitsPrevious)) return next;
  if (previous.entries.some((other) => entry.occurredAt - other.occurredAt < HOUR)) return previous;
  if (isWaiting && previous.day === dateOf(wall)) return previous;
  // Further ahead, an entry is early on the slot's own date, or on the day off before it.
  const isDayOffBefore = next.day === dateOf(wall) + 1 && previous.day < dateOf(wall);
  const isNearer = next.wall - wall < wall - previous.wall;
  return isNearer && (isOnNextDate || isDayOffBefore) ? next : previous;
}

/**
 * The slots of all schedules for one thing, such as a larger morning dose and a smaller evening
 * one, with the entries that settle them. They are judged together, so that an entry settles one.
 */
export function settleSlots(
  schedules: readonly Schedule<Rule>[],
  entries: readonly Logged[],
  from: number,
  to: number,
): Slot[] {
  const slots = schedules
    .flatMap((schedule) =>
      [...occurrences(schedule, from, to + 2 * DAY)]
        .filter(({ isSetTime }) => isSetTime)
        .map((one): Slot => ({ ...one, scheduleId: schedule.id, entries: [] })),
    )
    .sort((a, b) => a.wall - b.wall);
  for (const entry of [...entries].sort((a, b) => a.occurredAt - b.occurredAt)) {
    (namedSlot(slots, entry) ?? likelySlot(slots, entry))?.entries.push(entry);
  }
  return slots;
}

/** Whether a slot that has passed is no longer asked for. */
function isClosed(slots: readonly Slot[], slot: Slot, now: number): boolean {
  if (!slot.isAsked) return true;
  const next = slotAfter(slots, slot.wall);
  if (next && (next.at <= now || !isOpen(next))) return true;
  const own = slots.find((one) => one.scheduleId === slot.scheduleId && one.wall > slot.wall);
  // The row shows the next time instead, so that it never asks for two doses close together.
  if (own && own.day <= slot.day + 1) return own.at - now <= earlyWindow(slots, own);
  // Nothing is due on a day that has no set times, or after the course's end.
  return now >= Math.max(startOfDay(slot.day + 1), slot.at + MOST_EARLY);
}

/** One schedule's open slots after `now`, however far ahead. */
export function comingSlots(
  schedule: Schedule<Rule>,
  slots: readonly Slot[],
  now: number,
  most: number,
): Occurrence[] {
  const settled = slots.filter((slot) => slot.scheduleId === schedule.id && !isOpen(slot));
  return firstOf(
    occurrences(schedule, now + 1),
    most,
    ({ wall, isAsked }) => isAsked && settled.every((slot) => slot.wall !== wall),
  );
}

/** How one schedule stands, and the slot that its button names. */
export function setTimesStatus(
  schedule: Schedule<Rule>,
  slots: readonly Slot[],
  now: number,
): { status: TimedStatus; slot?: Occurrence } {
  const passed = slots.findLast(({ scheduleId, at }) => scheduleId === schedule.id && at <= now);
  if (passed && isOpen(passed) && !isClosed(slots, passed, now)) {
    return { status: { state: stateWhenLate(now - passed.at), dueAt: passed.at }, slot: passed };
  }
  const [slot] = comingSlots(schedule, slots, now, 1);
  if (!slot) return { status: { state: "ended", dueAt: null } };
  const isSoon = slot.at - now <= earlyWindow(slots, slot);
  return { status: { state: isSoon ? "soon" : "upcoming", dueAt: slot.at }, slot };
}

/**
 * One for each slot that is settled or missed, oldest first. A slot from before the schedule was
 * set is missed only if an earlier one was settled.
 */
export function slotOutcomes(slots: readonly Slot[], now: number) {
  const firstSettled = slots.findIndex((slot) => !isOpen(slot));
  return slots.flatMap((slot, index): (DatedOutcome & { scheduleId: string })[] => {
    const { at, scheduleId, entries } = slot;
    if (!isOpen(slot)) {
      const outcome = entries.every(({ skipped }) => skipped) ? "skipped" : "taken";
      return [{ at, scheduleId, outcome }];
    }
    const counts = slot.isAsked || (firstSettled >= 0 && index > firstSettled);
    const isMissed = counts && at <= now && isClosed(slots, slot, now);
    return isMissed ? [{ at, scheduleId, outcome: "missed" }] : [];
  });
}
