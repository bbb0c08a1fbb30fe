import * as v from "valibot";
import type { Values } from "@/constants/model";

export const SCHEDULE_LIMITS = {
  perTracker: 50,
  label: 40,
  minHours: 0.25,
  maxHours: 366 * 24,
  timesPerDay: 24,
  months: 240,
} as const;

/** Some hours after the last matching entry began. */
export interface IntervalRule {
  type: "interval";
  hours: number;
}

interface DailyRule {
  type: "daily";
  /** Minutes after midnight on the wall clock. */
  times: number[];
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

export type Rule = IntervalRule | DailyRule | ServiceRule;
export const RULE_TYPES: readonly Rule["type"][] = ["interval", "daily", "service"];

/** Holds when a select, multiselect or text field has one of these values. */
export interface Criterion {
  fieldId: string;
  anyOf: string[];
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
  /** When the rule was set. Nothing was missed before then. */
  since: number;
}

const within = (min: number, max: number) => v.pipe(v.number(), v.minValue(min), v.maxValue(max));
const whole = (min: number, max: number) => v.pipe(within(min, max), v.integer());
const finite = v.pipe(v.number(), v.finite());

const ruleSchema = v.union([
  v.looseObject({
    type: v.literal("interval"),
    hours: within(SCHEDULE_LIMITS.minHours, SCHEDULE_LIMITS.maxHours),
  }),
  v.looseObject({
    type: v.literal("daily"),
    times: v.pipe(
      v.array(whole(0, 24 * 60 - 1)),
      v.minLength(1),
      v.maxLength(SCHEDULE_LIMITS.timesPerDay),
    ),
  }),
  v.looseObject({
    type: v.literal("service"),
    months: v.nullable(whole(1, SCHEDULE_LIMITS.months)),
    distance: v.nullable(v.pipe(finite, v.gtValue(0))),
    meterFieldId: v.nullable(v.string()),
    lastDay: v.nullable(whole(-1e6, 1e6)),
    lastReading: v.nullable(finite),
  }),
  v.looseObject({ type: v.pipe(v.string(), v.notValues([...RULE_TYPES])) }),
]);

// Criteria become a query. The bounds are above what the editor makes, and below SQLite's own.
const criterionSchema = v.looseObject({
  fieldId: v.string(),
  anyOf: v.pipe(v.array(v.pipe(v.string(), v.maxLength(8000))), v.maxLength(80)),
});

/** Checks a schedule from another device, and keeps whatever a later release added to it. */
export const scheduleSchema: v.GenericSchema<unknown, Schedule> = v.looseObject({
  id: v.string(),
  label: v.string(),
  match: v.pipe(v.array(criterionSchema), v.maxLength(10)),
  values: v.record(v.string(), v.union([finite, v.string(), v.array(v.string()), v.boolean()])),
  rule: ruleSchema,
  since: within(0, 1e14),
});
