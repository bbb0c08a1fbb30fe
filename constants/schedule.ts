import type { Values } from "@/constants/model";

export const SCHEDULE_LIMITS = {
  perTracker: 50,
  label: 40,
  minHours: 0.25,
  maxHours: 366 * 24,
  timesPerDay: 24,
  days: 366,
  months: 240,
  count: 1000,
  dosesPerDay: 96,
  earlierVersions: 30,
} as const;

export const INTERVAL_UNITS = ["hours", "days", "weeks", "months"] as const;
export type IntervalUnit = (typeof INTERVAL_UNITS)[number];

export const INTERVAL_RANGES: Record<IntervalUnit, [min: number, max: number]> = {
  hours: [SCHEDULE_LIMITS.minHours, SCHEDULE_LIMITS.maxHours],
  days: [1, 10 * SCHEDULE_LIMITS.days],
  weeks: [1, 520],
  months: [1, SCHEDULE_LIMITS.months],
};

/** When a rule applies. Days are counted from 1970-01-01, and both are included. */
export interface Course {
  startDay: number | null;
  endDay: number | null;
  /** It ends after this many times, counted from `startDay`. */
  count: number | null;
}

export const NO_COURSE: Course = { startDay: null, endDay: null, count: null };

/** Some time after the last matching entry began. */
export interface EveryRule extends Course {
  type: "every";
  amount: number;
  unit: IntervalUnit;
}

/** `nth` and `cycle` count from the rule's `startDay`. Weekday 0 is Sunday. */
export type DayPattern =
  | { kind: "all" }
  | { kind: "weekdays"; weekdays: number[] }
  | { kind: "nth"; every: number }
  | { kind: "cycle"; on: number; off: number };

export interface SetTimesRule extends Course {
  type: "setTimes";
  /** Minutes after midnight on the wall clock. */
  times: number[];
  days: DayPattern;
}

/**
 * A medicine that is taken as needed. It is never due, and has only the limits that the user typed.
 */
export interface AsNeededRule {
  type: "asNeeded";
  minHours: number | null;
  maxPerDay: number | null;
}

export interface DateRule {
  type: "date";
  day: number;
  yearly: boolean;
  /**
   * How many days before the date it starts to show as due. From then on, an entry marks it as
   * done.
   */
  earlyDays: number;
}

/** After some months or some distance, whichever comes first. */
export interface ServiceRule {
  type: "service";
  months: number | null;
  /** In the base unit of the number field that holds the readings, such as an odometer. */
  distance: number | null;
  meterFieldId: string | null;
  /** For work done before it was logged here. The day is counted from 1970-01-01. */
  lastDay: number | null;
  lastReading: number | null;
}

export type FullRule = EveryRule | SetTimesRule | AsNeededRule | DateRule | ServiceRule;

/** The short form of an `EveryRule` in hours with no course. */
interface IntervalRule {
  type: "interval";
  hours: number;
  /** Without it, a medicine's owner has not said whether it is regular or as needed. */
  regular?: boolean;
}

/** The short form of a `SetTimesRule` on all days with no course. */
interface DailyRule {
  type: "daily";
  times: number[];
}

/**
 * A rule as it is stored. An older release ignores unknown properties, but hides a rule of an
 * unknown type. So a change that makes a rule due less often needs a new type, or older releases
 * would ask for too many doses.
 */
export type Rule = FullRule | IntervalRule | DailyRule;

/** Holds when a select, multiselect or text field has one of these values. */
export interface Criterion {
  fieldId: string;
  anyOf: string[];
}

/**
 * The schedule as it was before an edit. It still decides what was due on the days before that
 * edit.
 */
export interface EarlierVersion {
  rule: Rule | { type: string };
  values: Values;
  since: number;
  until: number;
}

/** How much of a medicine was in hand when it was last counted. */
export interface Supply {
  amount: number;
  /** How much of the supply one scheduled dose uses. */
  perDose: number;
  /** A refill is asked for once this much or less is left. */
  refillAt: number | null;
  countedAt: number;
}

/** Says when something is next due. Part of the tracker's record. */
export interface Schedule<AnyRule = Rule | { type: string }> {
  id: string;
  /** Empty to be named after what it matches. */
  label: string;
  /** An entry counts when all of these hold. */
  match: Criterion[];
  /** What else its button logs, such as the dose. */
  values: Values;
  /** A type from a later release is kept and not shown. */
  rule: AnyRule;
  /** When the rule was set. Nothing is asked for before then. */
  since: number;
  /**
   * When the course's start was set. Times that had already passed that day do not count towards
   * its number of doses.
   */
  startSetAt?: number;
  /** Oldest first. */
  earlier?: EarlierVersion[];
  supply?: Supply | null;
}

const RULE_TYPES: Record<Rule["type"], true> = {
  interval: true,
  daily: true,
  every: true,
  setTimes: true,
  asNeeded: true,
  date: true,
  service: true,
};

export const isKnownRule = (rule: { type: string }): rule is Rule =>
  Object.hasOwn(RULE_TYPES, rule.type);
