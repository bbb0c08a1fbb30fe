import { LIMITS } from "@/constants/limits";
import type { Pause, Timer, TimerSegment } from "@/constants/model";
import { sum } from "@/utils/numbers";
import { HOUR, SECOND } from "@/utils/time";

type Timed = Pick<Timer, "segments">;

export const isPaused = ({ segments }: Timed): boolean => segments.at(-1)?.to !== null;

/** Seconds on the clock, for one field or for all. A clock set back never makes it negative. */
export function elapsedSeconds({ segments }: Timed, now: number, fieldId?: string): number {
  const spans = segments
    .filter((segment) => fieldId === undefined || segment.fieldId === fieldId)
    .map(({ from, to }) => Math.max(0, (to ?? now) - from));
  return sum(spans) / SECOND;
}

/** Probably forgotten, so Stop asks first. */
export const isLongRunning = (timer: Timer, now: number): boolean =>
  now - timer.startedAt > LIMITS.longTimerHours * HOUR;

export const closeSegments = ({ segments }: Timed, now: number): TimerSegment[] =>
  segments.map((segment) => ({ ...segment, to: segment.to ?? Math.max(now, segment.from) }));

/**
 * An earlier start lengthens the first stretch, and a later one cuts off what came before it. A
 * stretch that is cut off stays, with no length, so that moving the start back restores it.
 */
export function segmentsFrom({ segments }: Timed, startedAt: number): TimerSegment[] {
  const first = segments.findIndex(({ to }) => to === null || to > startedAt);
  return segments.map(({ originalFrom, ...segment }, index) => {
    const ranFrom = originalFrom ?? segment.from;
    const from = index <= first ? startedAt : ranFrom;
    return from === ranFrom ? { ...segment, from } : { ...segment, from, originalFrom: ranFrom };
  });
}

/** Less those that a later start cut off. */
export const countedSegments = ({ segments }: Timed): TimerSegment[] =>
  segments.filter(
    ({ from, to, originalFrom }) => originalFrom === undefined || to === null || to > from,
  );

/** The gaps between the stretches, counted from the timer's start. */
export function pausesIn(timer: Timed & Pick<Timer, "startedAt">): Pause[] {
  const counted = countedSegments(timer);
  const since = (instant: number) => (instant - timer.startedAt) / SECOND;
  return counted.flatMap(({ to }, index) => {
    const resumed = counted[index + 1]?.from;
    return to !== null && resumed && resumed > to ? [{ from: since(to), to: since(resumed) }] : [];
  });
}
