import { LIMITS } from "@/constants/limits";
import type { Timer, TimerSegment } from "@/constants/model";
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

/** An earlier start lengthens the first stretch; a later one cuts off what came before it. */
export function segmentsFrom({ segments }: Timed, startedAt: number): TimerSegment[] {
  return segments
    .filter(({ to }) => to === null || to > startedAt)
    .map((segment, index) => (index === 0 ? { ...segment, from: startedAt } : segment));
}
