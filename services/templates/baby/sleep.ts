import { LIMITS } from "@/constants/limits";
import type { Field } from "@/constants/model";
import type { Logged } from "@/db/insights";
import { byTime, storedNumber } from "@/services/insights/series";
import { clockHour, DAY, type Day, HOUR, SECOND, withWallClock } from "@/utils/time";

export const NAP_HOURS = { from: 6, before: 18 };

export const isNapHour = (hour: number): boolean =>
  hour >= NAP_HOURS.from && hour < NAP_HOURS.before;

/** The part of one sleep that falls on one day. */
export interface SleepPiece {
  day: Day;
  isNap: boolean;
  seconds: number;
  sleep: Logged;
  /** Instants. */
  start: number;
  until: number;
}

/** Null for a sleep that was saved with no length. */
export function sleepEnd(sleep: Logged, duration: Field): number | null {
  const seconds = storedNumber(sleep, duration);
  const end =
    seconds === null
      ? sleep.endedAt
      : Math.max(sleep.endedAt ?? -Infinity, sleep.occurredAt + seconds * SECOND);
  // Caps a sleep's length, since a synced entry may exceed the form's limit and is split into a
  // piece for each day.
  return end && Math.min(end, sleep.occurredAt + LIMITS.durationSeconds * SECOND);
}

/**
 * Takes sleeps oldest first, and cuts them at each day's start. Time that two sleeps share counts
 * once, since two carers may both log one nap. A pause is spread evenly over its sleep.
 */
export function sleepSplitter(
  duration: Field,
  dayStartHour: number,
  take: (piece: SleepPiece) => void,
) {
  let coveredUntil = -Infinity;
  return (sleep: Logged): void => {
    const end = sleepEnd(sleep, duration);
    if (end === null || end <= sleep.occurredAt) return;
    const length = end - sleep.occurredAt;
    const asleep = storedNumber(sleep, duration) ?? length / SECOND;
    const isNap = isNapHour(clockHour(sleep));

    let start = Math.max(sleep.occurredAt, coveredUntil);
    for (let day = sleep.day; start < end; day++) {
      const dayEnd = (day + 1) * DAY + dayStartHour * HOUR;
      const until = Math.min(end, withWallClock(sleep, dayEnd).occurredAt);
      if (until <= start) continue;
      take({ day, isNap, seconds: (asleep * (until - start)) / length, sleep, start, until });
      start = until;
    }
    coveredUntil = Math.max(coveredUntil, end);
  };
}

export function splitSleeps(sleeps: readonly Logged[], duration: Field, dayStartHour: number) {
  const pieces: SleepPiece[] = [];
  byTime(sleeps).forEach(sleepSplitter(duration, dayStartHour, (piece) => pieces.push(piece)));
  return pieces;
}

export const sleepData = (pieces: readonly SleepPiece[]) =>
  pieces.map(({ day, seconds }) => ({ day, value: seconds }));
