// The pauses in a timed entry.
import type { Pause } from "@/constants/model";
import { sum } from "@/utils/numbers";

/** A timer rounds each of its durations, so less than this between them and the end is no pause. */
const ROUNDING_SECONDS = 2;

export const pausedSeconds = (pauses: readonly Pause[]): number =>
  sum(pauses.map(({ from, to }) => to - from));

/**
 * The pauses of an entry that lasts `length` seconds, of which `timed` are in its durations. If the
 * `stored` ones do not make up the difference, as after an import, it is one pause in the middle.
 */
export function pausesOf(length: number, timed: number, stored?: Pause[] | null): Pause[] {
  const paused = length - timed;
  if (paused < ROUNDING_SECONDS) return [];
  if (stored && Math.abs(pausedSeconds(stored) - paused) < ROUNDING_SECONDS) return stored;
  return [{ from: timed / 2, to: timed / 2 + paused }];
}

export const shiftPauses = (pauses: readonly Pause[], seconds: number): Pause[] =>
  pauses.map(({ from, to }) => ({ from: from + seconds, to: to + seconds }));

/** The parts that fall within the first `length` seconds. */
export const pausesWithin = (pauses: readonly Pause[], length: number): Pause[] =>
  pauses
    .map(({ from, to }) => ({ from: Math.max(0, from), to: Math.min(length, to) }))
    .filter(({ from, to }) => to > from);

/** The elapsed time, pauses included, in which a timer started at 0 counts `timed` seconds. */
export function lengthAfter(pauses: readonly Pause[], timed: number): number {
  let length = timed;
  for (const { from, to } of pausesWithin(pauses, Infinity)) {
    if (from < length) length += to - from;
  }
  return length;
}

/** Like `lengthAfter`, counting backwards from 0. */
export const lengthBefore = (pauses: readonly Pause[], timed: number): number =>
  lengthAfter(pauses.map(({ from, to }) => ({ from: -to, to: -from })).reverse(), timed);
