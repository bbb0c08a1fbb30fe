import type { Month } from "date-fns";
import { de } from "date-fns/locale/de";
import { enUS } from "date-fns/locale/en-US";
import { es } from "date-fns/locale/es";
import { keyword, plain } from "@/services/csv/cells/words";
import { twoDigits } from "@/utils/numbers";
import {
  DAY,
  type Day,
  HOUR,
  instantOfWallClock,
  MINUTE,
  type Moment,
  momentAt,
  SECOND,
  wallClock,
} from "@/utils/time";

export const DATE_ORDERS = ["day-first", "month-first", "year-first"] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

interface Clock {
  /** Since midnight. */
  ms: number;
  /** Minutes east of UTC, or `utc` for an instant that says nothing of where it happened. */
  zone?: number | "utc";
}

interface Stamp {
  day: Day;
  clock?: Clock;
}

const MONTHS = new Map<string, number>([["sept", 9]]);
for (const { localize } of [enUS, es, de]) {
  for (let month = 0; month < 12; month++) {
    for (const width of ["wide", "abbreviated"] as const) {
      MONTHS.set(keyword(localize.month(month as Month, { width })), month + 1);
    }
  }
}
MONTHS.set("mrz", 3);

const CLOCK =
  /^(\d{1,2})(?:[:.h]?(\d\d)(?:[:.]?(\d\d)(?:[.,](\d+))?)?)? ?(?:([ap])\.? ?m?\.?|uhr|h)? ?(z|utc|gmt)?(?: ?([+-])(\d{1,2})(?::?(\d\d))?)?$/;
const WEEKDAY = /^[a-z]{2,}\.?,? /;
const THEN_CLOCK = "(?:(?:t|[ ,_·-]+(?:at |um |a las? )?)(.+))?$";
const NUMERIC = new RegExp(`^(\\d{1,4})([-/.]) ?(\\d{1,2})\\2 ?(\\d{4}|\\d{1,2})${THEN_CLOCK}`);
const COMPACT = new RegExp(`^((?:19|20)\\d\\d)(\\d\\d)(\\d\\d)${THEN_CLOCK}`);
const DAY_NUMBER = "(\\d{1,2})(?:st|nd|rd|th)?";
const GAP = "[ .,/-]+(?:de |of )?";
const YEAR = "(\\d{4}|\\d\\d(?!:))";
const DAY_THEN_NAME = new RegExp(`^${DAY_NUMBER}${GAP}([a-z]+)${GAP}${YEAR}${THEN_CLOCK}`);
const NAME_THEN_DAY = new RegExp(`^([a-z]+)${GAP}${DAY_NUMBER}${GAP}${YEAR}${THEN_CLOCK}`);

/** Day 0 of a spreadsheet's serial numbers, 1899-12-30. */
const SERIAL_EPOCH = -25569;

const tidy = (cell: string) =>
  /^[\d:.+/-]+([T ][\d:.+Z-]+)?$/.test(cell)
    ? cell.toLowerCase()
    : plain(cell).replace(/\s+/g, " ");

function clockOf(text: string): Clock | null {
  const match = CLOCK.exec(text);
  if (!match) return null;
  const [, hour, minute, second = 0, fraction = 0, half, utc, sign, zoneHour, zoneMinute = 0] =
    match;
  if (minute === undefined && !/^\d+ ?[apuh]/.test(text)) return null;
  const hours = half ? (Number(hour) % 12) + (half === "p" ? 12 : 0) : Number(hour);
  if (half === "a" && Number(hour) > 12) return null;
  if (Number(hour) > 24 || Number(minute) > 59 || Number(second) > 59) return null;
  const ms =
    hours * HOUR +
    Number(minute ?? 0) * MINUTE +
    Math.round(Number(`${second}.${fraction}`) * SECOND);
  if (ms > DAY) return null;
  if (!sign) return { ms, zone: utc ? "utc" : undefined };
  const offset = Number(zoneHour) * 60 + Number(zoneMinute);
  if (offset > 14 * 60 || Number(zoneMinute) > 59) return null;
  return { ms, zone: sign === "-" ? 0 - offset : offset };
}

const clockOfFraction = (digits: string): Clock => ({
  ms: Math.round((Number(`0.${digits}`) * DAY) / SECOND) * SECOND,
});

/** `14:58`, `6:50 pm`, `18.30 Uhr`, or a spreadsheet's fraction of a day. */
export function readClock(cell: string): Clock | null {
  const fraction = /^0[.,](\d+)$/.exec(cell)?.[1];
  return fraction ? clockOfFraction(fraction) : clockOf(tidy(cell));
}

type Part = string | number | undefined;

function stampOf(year: Part, month: Part, day: Part, rest: string | undefined): Stamp | null {
  const digits = String(year).length;
  if ((digits !== 2 && digits !== 4) || String(day).length > 2) return null;
  const century = digits === 4 ? 0 : Number(year) < 69 ? 2000 : 1900;
  const date = new Date(Date.UTC(century + Number(year), Number(month) - 1, Number(day)));
  if (date.getUTCMonth() !== Number(month) - 1 || date.getUTCDate() !== Number(day)) return null;
  if (century + Number(year) < 1000) return null;
  const clock = rest === undefined ? undefined : clockOf(rest);
  return clock === null ? null : { day: date.getTime() / DAY, clock };
}

function writtenDate(text: string, order: DateOrder): Stamp | null {
  const numeric = NUMERIC.exec(text);
  if (numeric) {
    const [, first = "", mark, second, third, rest] = numeric;
    if (first.length === 4) return stampOf(first, second, third, rest);
    if (order === "day-first") return stampOf(third, second, first, rest);
    if (order === "month-first") return stampOf(third, first, second, rest);
    return mark === "-" ? stampOf(first, second, third, rest) : null;
  }
  const [, day, name = "", year, rest] = DAY_THEN_NAME.exec(text) ?? [];
  if (day) return stampOf(year, MONTHS.get(name), day, rest);
  const named = NAME_THEN_DAY.exec(text);
  return named && stampOf(named[3], MONTHS.get(named[1] ?? ""), named[2], named[4]);
}

/** A date as people write it, with its time if it has one. */
export function readWrittenDate(cell: string, order: DateOrder): Stamp | null {
  const text = tidy(cell);
  const afterWeekday = text.replace(WEEKDAY, "");
  // Before a whole date, `mar` is Spanish for Tuesday and not a month.
  if (afterWeekday === text || NUMERIC.test(afterWeekday)) return writtenDate(afterWeekday, order);
  return writtenDate(text, order) ?? writtenDate(afterWeekday, order);
}

/** A date that could pass for a number: `20240131`, a spreadsheet's serial, or Unix time. */
export function readNumberDate(cell: string): Stamp | null {
  const compact = COMPACT.exec(cell.toLowerCase());
  if (compact) return stampOf(compact[1], compact[2], compact[3], compact[4]);
  const [, whole, fraction] = /^([2-6]\d{4}|1\d{9}|1\d{12})(?:[.,](\d+))?$/.exec(cell) ?? [];
  if (!whole) return null;
  if (whole.length === 5) {
    const clock = Number(fraction) > 0 ? clockOfFraction(String(fraction)) : undefined;
    return { day: Number(whole) + SERIAL_EPOCH, clock };
  }
  const ms = Math.round(Number(`${whole}.${fraction ?? 0}`) * (whole.length === 10 ? SECOND : 1));
  return { day: Math.floor(ms / DAY), clock: { ms: ms % DAY, zone: "utc" } };
}

export const readDate = (cell: string, order: DateOrder): Stamp | null =>
  readWrittenDate(cell, order) ?? readNumberDate(cell);

export const isWrittenDate = (cell: string): boolean =>
  DATE_ORDERS.some((order) => readWrittenDate(cell, order));

/** A time with no offset is the device's local time. */
export function momentOf(day: Day, { ms, zone }: Clock): Moment {
  const wall = day * DAY + ms;
  if (typeof zone === "number") return { occurredAt: wall - zone * MINUTE, utcOffset: zone };
  return momentAt(zone === "utc" ? wall : instantOfWallClock(wall));
}

/** As `2024-10-26T22:00:00+02:00`: the local time and offset of the place where it was logged. */
export function momentToIso(moment: Moment): string {
  const clock = new Date(wallClock(moment)).toISOString().replace(/(\.000)?Z$/, "");
  const minutes = Math.abs(moment.utcOffset);
  const sign = moment.utcOffset < 0 ? "-" : "+";
  return `${clock}${sign}${twoDigits(minutes / 60)}:${twoDigits(minutes % 60)}`;
}

/** The seconds between two dates or clock times, under the order of day and month that gives the least. */
export function secondsBetween(start: string, end: string): number | undefined {
  const spans = DATE_ORDERS.flatMap((order) => {
    const [from, to] = [start, end].map(
      (cell) => readDate(cell, order) ?? { day: undefined, clock: readClock(cell) },
    );
    if (!from?.clock || !to?.clock) return [];
    if (from.day === undefined || to.day === undefined)
      return (to.clock.ms - from.clock.ms + DAY) % DAY;
    return momentOf(to.day, to.clock).occurredAt - momentOf(from.day, from.clock).occurredAt;
  }).filter((span) => span >= 0);
  return spans.length > 0 ? Math.round(Math.min(...spans) / SECOND) : undefined;
}
