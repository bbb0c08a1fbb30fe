// The time between sleeps: awake windows by day, and wakings by night.

import type { Field } from "@/constants/model";
import type { Logged } from "@/db/insights";
import { byTime, type Datum, groupBy, storedNumber } from "@/services/insights/series";
import { isNapHour, NAP_HOURS, sleepEnd } from "@/services/templates/baby/sleep";
import {
  clockHour,
  DAY,
  type Day,
  dayOf,
  HOUR,
  MINUTE,
  type Moment,
  SECOND,
  sameZoneAt,
  wallClock,
} from "@/utils/time";

/** A longer time between two sleeps means that a sleep was not logged. */
const LONGEST_AWAKE = 8 * HOUR;
/** Before this hour, waking from an evening sleep is the end of a late nap. */
const NIGHT_WAKING_FROM = 21;

/** Sleeps that overlap or touch, as one. */
export interface Stretch {
  start: Moment;
  end: Moment;
  /** Less the time that its timer was paused. */
  seconds: number;
  /** False for a sleep with no length: it is known to have begun, and not when it ended. */
  hasEnd: boolean;
}

/** Sleeps must be added oldest first. */
export function addToStretches(stretches: Stretch[], sleep: Logged, duration: Field): void {
  const { occurredAt, utcOffset } = sleep;
  const end = Math.max(occurredAt, sleepEnd(sleep, duration) ?? occurredAt);
  const length = end - occurredAt;
  const asleep = storedNumber(sleep, duration) ?? length / SECOND;
  const last = stretches.at(-1);
  if (!last?.hasEnd || occurredAt >= last.end.occurredAt + MINUTE) {
    const start = { occurredAt, utcOffset };
    stretches.push({ start, end: sameZoneAt(sleep, end), seconds: asleep, hasEnd: length > 0 });
  } else if (length > 0 && end > last.end.occurredAt) {
    last.seconds += (asleep * (end - Math.max(occurredAt, last.end.occurredAt))) / length;
    last.end = sameZoneAt(sleep, end);
  }
}

export function stretchesOf(sleeps: readonly Logged[], duration: Field): Stretch[] {
  const stretches: Stretch[] = [];
  for (const sleep of byTime(sleeps)) addToStretches(stretches, sleep, duration);
  return stretches;
}

export interface Waking {
  woke: Moment;
  seconds: number;
  isAtNight: boolean;
}

/** The morning on which a night ends: the evening's sleeps belong to the next date. */
const morningOf = (moment: Moment): Day =>
  Math.floor((wallClock(moment) + (24 - NAP_HOURS.before) * HOUR) / DAY);

const isNap = ({ start }: Stretch) => isNapHour(clockHour(start));

/** Each time awake between two sleeps, oldest first. */
export function wakingsOf(stretches: readonly Stretch[]): Waking[] {
  const wakings: Waking[] = [];
  stretches.forEach((before, index) => {
    const after = stretches[index + 1];
    if (!after || !before.hasEnd) return;
    const awake = after.start.occurredAt - before.end.occurredAt;
    if (awake > LONGEST_AWAKE) return;
    const hour = clockHour(before.end);
    const isAtNight = !isNap(after) && (hour >= NIGHT_WAKING_FROM || hour < NAP_HOURS.from);
    wakings.push({ woke: before.end, seconds: awake / SECOND, isAtNight });
  });
  return wakings;
}

/** One value for each awake window, and one of each of the others for each night that is over. */
export function sleepPattern(stretches: readonly Stretch[], now: Moment) {
  const wakings = wakingsOf(stretches);
  const atNight = groupBy(
    wakings.filter(({ isAtNight }) => isAtNight),
    ({ woke }) => morningOf(woke),
  );
  const nightSleeps = stretches.filter((stretch) => stretch.hasEnd && !isNap(stretch));
  const nights = [...groupBy(nightSleeps, ({ start }) => morningOf(start))].filter(
    ([morning]) => wallClock(now) >= morning * DAY + NAP_HOURS.from * HOUR,
  );
  return {
    awakeWindows: wakings
      .filter(({ isAtNight }) => !isAtNight)
      .map(({ woke, seconds }): Datum => ({ day: dayOf(woke), value: seconds })),
    longestStretch: nights.map(
      ([day, parts]): Datum => ({ day, value: Math.max(...parts.map(({ seconds }) => seconds)) }),
    ),
    nightWakings: nights.map(([day]): Datum => ({ day, value: atNight.get(day)?.length ?? 0 })),
  };
}
