// The one place that turns a rule into dates. It reads no database and no clock.
import type { Values } from "@/constants/model";
import type { DateRule, EveryRule, SetTimesRule } from "@/constants/schedule";
import { fullRule, type Timing, type Version, versionsOf } from "@/services/schedules/rules";
import { monthsAfter } from "@/utils/months";
import {
  DAY,
  type Day,
  dayOf,
  HOUR,
  instantOfWallClock,
  MINUTE,
  type Moment,
  momentAt,
  startOfDay,
  wallClock,
} from "@/utils/time";

/** One time that a schedule calls for. */
export interface Occurrence {
  at: number;
  /** The local time (see `wallClock`). It stays as set even if daylight saving skips that hour. */
  wall: number;
  day: Day;
  /** Due on a day and at no time. `at` is then the start of that day. */
  isAllDay: boolean;
  isSetTime: boolean;
  /**
   * False for a time from before the schedule was created. Such a time is never asked for, though a
   * back-dated entry can still count for it.
   */
  isAsked: boolean;
  values: Values;
}

/** What a rule that counts from the last entry needs to know. */
export interface Progress {
  last?: Moment;
  /** How many were done since the rule's start. */
  done?: number;
}

/** How long before a set time an entry counts for it, at most. */
export const MOST_EARLY = 3 * HOUR;

export const dayAt = (instant: number): Day => dayOf(momentAt(instant));
const wallAt = (instant: number) => wallClock(momentAt(instant));
/** Day 0 was a Thursday. */
export const SOME_SUNDAY = 3;
const modulo = (value: number, size: number) => ((value % size) + size) % size;

/** The first day from `from` on that has the rule's times, ignoring its end. */
function firstDayWithTimes({ days, startDay }: SetTimesRule, from: Day): Day {
  const day = Math.max(from, startDay ?? from);
  if (days.kind === "all") return day;
  if (days.kind === "weekdays") {
    return day + Math.min(...days.weekdays.map((one) => modulo(one + SOME_SUNDAY - day, 7)));
  }
  const [on, length] = days.kind === "nth" ? [1, days.every] : [days.on, days.on + days.off];
  const position = modulo(day - (startDay ?? 0), length);
  return position < on ? day : day + length - position;
}

const wallsOn = ({ times }: SetTimesRule, day: Day) =>
  [...new Set(times)].sort((a, b) => a - b).map((minutes) => day * DAY + minutes * MINUTE);

/** The set time of the minute in which something was set still counts. */
const isAfterSetting = (wall: number, setAt: number) => wall > wallAt(setAt) - MINUTE;

/** The local time after which a rule has no more occurrences. */
function lastWallOf(rule: SetTimesRule, startSetAt: number): number {
  const byDate = ((rule.endDay ?? Number.POSITIVE_INFINITY) + 1) * DAY - 1;
  if (rule.count === null) return byDate;
  const setDay = dayAt(startSetAt);
  const startDay = rule.startDay ?? setDay;
  let left = rule.count;
  for (let day = firstDayWithTimes(rule, startDay); ; day = firstDayWithTimes(rule, day + 1)) {
    const counted = wallsOn(rule, day).filter(
      (wall) => startDay !== setDay || isAfterSetting(wall, startSetAt),
    );
    const last = counted[left - 1];
    if (last !== undefined) return Math.min(last, byDate);
    left -= counted.length;
  }
}

/** On the day of an edit, the times that have passed stay and none is asked for a second time. */
function acrossEdit(before: Occurrence[], after: Occurrence[], editedAt: number): Occurrence[] {
  const passed = before.filter(({ wall }) => wall <= wallAt(editedAt));
  if (before.length === after.length) {
    return after.map((moved, index) => {
      const old = passed[index];
      if (!old) return { ...moved, isAsked: true };
      return old.isAsked || !moved.isAsked ? old : moved;
    });
  }
  const lastAsked = passed.findLast(({ isAsked }) => isAsked)?.wall ?? Number.NEGATIVE_INFINITY;
  const coming = after.filter(({ wall, isAsked }) => isAsked && wall - lastAsked >= MOST_EARLY);
  return [...passed, ...coming];
}

function* atSetTimes(schedule: Timing, fromDay: Day, toDay: Day): Generator<Occurrence> {
  const versions = versionsOf(schedule).map((version, index, all) => {
    const { rule, since, until } = version;
    const last =
      rule.type === "setTimes"
        ? lastWallOf(rule, schedule.startSetAt ?? since)
        : Number.NEGATIVE_INFINITY;
    // An edit on the first release keeps no version, which leaves a gap after the one before.
    const isBeforeGap = until !== null && until !== all[index + 1]?.since;
    const lastWall = isBeforeGap ? Math.min(last, wallAt(until)) : last;
    return { ...version, sinceDay: dayAt(since), lastWall };
  });

  function timesOn(day: Day, version: Version & { lastWall: number }): Occurrence[] {
    const { rule, values, since, lastWall } = version;
    if (rule.type !== "setTimes" || firstDayWithTimes(rule, day) !== day) return [];
    return wallsOn(rule, day)
      .filter((wall) => wall <= lastWall)
      .map((wall) => {
        const isAsked = isAfterSetting(wall, since);
        return {
          at: instantOfWallClock(wall),
          wall,
          day,
          isAllDay: false,
          isSetTime: true,
          isAsked,
          values,
        };
      });
  }

  const current = versions.at(-1);
  for (let day = fromDay; current && day <= toDay; day++) {
    if (day > current.sinceDay) {
      if (current.rule.type !== "setTimes") return;
      day = firstDayWithTimes(current.rule, day);
      if (day * DAY > current.lastWall) return;
    }
    let found: Occurrence[] = [];
    for (const [index, version] of versions.entries()) {
      if (index === 0 || version.sinceDay < day) found = timesOn(day, version);
      else if (version.sinceDay === day) {
        found = acrossEdit(found, timesOn(day, version), version.since);
      }
    }
    yield* found.sort((a, b) => a.at - b.at || a.wall - b.wall);
  }
}

type When = Pick<Occurrence, "at" | "wall" | "day" | "isAllDay">;

const onDay = (day: Day): When => ({ at: startOfDay(day), wall: day * DAY, day, isAllDay: true });
const atInstant = (at: number): When => ({ at, wall: wallAt(at), day: dayAt(at), isAllDay: false });

/** Some intervals after a moment. Hours are elapsed time, and longer units are calendar days. */
export function intervalsAfter({ amount, unit }: EveryRule, moment: Moment, steps = 1): When {
  if (unit === "hours") return atInstant(moment.occurredAt + Math.round(amount * HOUR) * steps);
  const day = dayOf(moment);
  if (unit === "months") return onDay(monthsAfter(day, amount * steps));
  return onDay(day + amount * steps * (unit === "weeks" ? 7 : 1));
}

function* afterTheLast(rule: EveryRule, { last, done = 0 }: Progress): Generator<When> {
  const start = rule.startDay === null ? undefined : onDay(rule.startDay);
  const isFromLast = last && (!start || intervalsAfter(rule, last).at > start.at);
  const origin = isFromLast ? last : start && momentAt(start.at);
  const left = (rule.count ?? Number.POSITIVE_INFINITY) - done;
  for (let index = 0; origin && index < left; index++) {
    const steps = isFromLast ? index + 1 : index;
    const next = start && steps === 0 ? start : intervalsAfter(rule, origin, steps);
    if (next.day > (rule.endDay ?? next.day)) return;
    yield next;
  }
}

function* onDates({ day, yearly }: DateRule, since: number): Generator<When> {
  if (!yearly) return yield onDay(day);
  const setDay = dayAt(since);
  for (let years = Math.max(0, Math.floor((setDay - day) / 366)); ; years++) {
    const date = monthsAfter(day, 12 * years);
    if (date >= setDay) yield onDay(date);
  }
}

function datesOf(schedule: Timing, progress: Progress): Iterable<When> {
  const rule = fullRule(schedule.rule);
  if (rule.type === "every") return afterTheLast(rule, progress);
  if (rule.type === "date") return onDates(rule, schedule.since);
  if (rule.type !== "service" || rule.months === null) return [];
  const { months } = rule;
  const lastDay = progress.last ? dayOf(progress.last) : rule.lastDay;
  return lastDay === null ? [] : [onDay(monthsAfter(lastDay, months))];
}

/**
 * A schedule's occurrences from one instant to another, both included, in order and as they are
 * asked for. Set times follow the version of the schedule that held on their day. A rule that
 * counts from the last entry goes on as if each were done on time.
 */
export function* occurrences(
  schedule: Timing,
  from: number,
  to = Number.POSITIVE_INFINITY,
  progress: Progress = {},
): Generator<Occurrence> {
  // With no beginning, set times start on the day that they were set.
  const fromDay = Number.isFinite(from) ? dayAt(from) - 1 : dayAt(schedule.since);
  for (const occurrence of atSetTimes(schedule, fromDay, to / DAY + 1)) {
    if (occurrence.at >= from && occurrence.at <= to) yield occurrence;
  }
  for (const when of datesOf(schedule, progress)) {
    if (when.at > to) return;
    if (when.at >= from)
      yield { ...when, isSetTime: false, isAsked: true, values: schedule.values };
  }
}

/** The first few that pass a test. */
export function firstOf<T>(items: Iterable<T>, most: number, test = (_: T) => true): T[] {
  const found: T[] = [];
  if (most <= 0) return found;
  for (const item of items) if (test(item) && found.push(item) >= most) break;
  return found;
}

/** The occurrences of the current rule alone, from its first on. */
export const currentOccurrences = (schedule: Timing, progress: Progress) =>
  occurrences({ ...schedule, earlier: [] }, Number.NEGATIVE_INFINITY, undefined, progress);
