export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** No place is further than this from UTC. */
const MAX_OFFSET = 14 * HOUR;

/** A calendar day, counted from 1970-01-01. It belongs to no time zone. */
export type Day = number;

/** An instant with the UTC offset, in minutes, of the place where it happened. */
export interface Moment {
  occurredAt: number;
  utcOffset: number;
}

/** The device's offset in minutes east of UTC. */
export const offsetAt = (instant: number): number =>
  0 - Math.round(new Date(instant).getTimezoneOffset());

export const momentAt = (instant: number): Moment => ({
  occurredAt: instant,
  utcOffset: offsetAt(instant),
});

export const isSameMinute = (a: number, b: number): boolean =>
  Math.floor(a / MINUTE) === Math.floor(b / MINUTE);

/**
 * The local date and time at that moment (its "wall clock"), encoded as milliseconds. Read it with
 * the UTC getters.
 */
export const wallClock = ({ occurredAt, utcOffset }: Moment): number =>
  occurredAt + utcOffset * MINUTE;

/** From 0 to 23. */
export const clockHour = (moment: Moment): number =>
  Math.floor(wallClock(moment) / HOUR) - 24 * dayOf(moment);

export const dayOf = (moment: Moment, dayStartHour = 0): Day =>
  Math.floor((wallClock(moment) - dayStartHour * HOUR) / DAY);

/** As `2024-10-26`. */
export const dayToIso = (day: Day): string => new Date(day * DAY).toISOString().slice(0, 10);

export const isoToDay = (iso: string): Day => Date.parse(`${iso}T00:00:00Z`) / DAY;

/** The instant at which the device's local time is `wall`. */
export function instantOfWallClock(wall: number): number {
  const clock = new Date(wall);
  const local = new Date(clock.getUTCFullYear(), clock.getUTCMonth(), clock.getUTCDate());
  return local.setHours(
    clock.getUTCHours(),
    clock.getUTCMinutes(),
    clock.getUTCSeconds(),
    clock.getUTCMilliseconds(),
  );
}

/** The instant at which a day starts where the device is. */
export const startOfDay = (day: Day, dayStartHour = 0): number =>
  instantOfWallClock(day * DAY + dayStartHour * HOUR);

const isInDeviceZone = (moment: Moment) => moment.utcOffset === offsetAt(moment.occurredAt);

/** The moment at another instant, in the time zone where `moment` was logged. */
export const sameZoneAt = (moment: Moment, instant: number): Moment =>
  isInDeviceZone(moment) ? momentAt(instant) : { occurredAt: instant, utcOffset: moment.utcOffset };

/**
 * Sets a moment's clock to `wall`. One logged in the device's zone follows its clock changes;
 * one logged elsewhere keeps that place's offset.
 */
export function withWallClock(moment: Moment, wall: number): Moment {
  if (wall === wallClock(moment)) return moment;
  if (isInDeviceZone(moment)) return momentAt(instantOfWallClock(wall));
  return { occurredAt: wall - moment.utcOffset * MINUTE, utcOffset: moment.utcOffset };
}

/** Both ends are included; a missing end is open. */
export interface DayRange {
  from?: Day;
  to?: Day;
}

/** The wall-clock bounds of a range, and instants wide enough to hold them in any zone. */
export function boundsOf({ from, to }: DayRange, dayStartHour: number) {
  const shift = dayStartHour * HOUR;
  const wallFrom = from === undefined ? Number.MIN_SAFE_INTEGER / 2 : from * DAY + shift;
  const wallBefore = to === undefined ? Number.MAX_SAFE_INTEGER / 2 : (to + 1) * DAY + shift;
  return { wallFrom, wallBefore, earliest: wallFrom - MAX_OFFSET, latest: wallBefore + MAX_OFFSET };
}
