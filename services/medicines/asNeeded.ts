import type { AsNeededRule } from "@/constants/schedule";
import type { AsNeededStatus } from "@/services/schedules/status";
import { DAY, HOUR, MINUTE, type Moment } from "@/utils/time";

/** Limits compare times rounded to the minute, as the screens show them. */
export const minuteOf = ({ occurredAt }: Pick<Moment, "occurredAt">): number =>
  Math.floor(occurredAt / MINUTE) * MINUTE;

export const leastGapOf = ({ minHours }: AsNeededRule): number =>
  Math.round((minHours ?? 0) * (HOUR / MINUTE)) * MINUTE;

/** `taken` is newest first, and holds no skipped dose. */
export function asNeededStatus(
  rule: AsNeededRule,
  taken: readonly Moment[],
  now: number,
): Omit<AsNeededStatus, "state"> {
  const { maxPerDay } = rule;
  const [last] = taken;
  const inDay = taken.filter((dose) => minuteOf(dose) + DAY > now);
  const mustExpire = maxPerDay === null ? undefined : inDay[maxPerDay - 1];
  const allowedAt = Math.max(
    last && rule.minHours !== null ? minuteOf(last) + leastGapOf(rule) : now,
    mustExpire ? minuteOf(mustExpire) + DAY : now,
  );
  return { notBefore: allowedAt > now ? allowedAt : null, count: inDay.length, maxPerDay };
}
