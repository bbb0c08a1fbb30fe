// Apart from the model, so that a start does not wait for these to be built.
import * as v from "valibot";
import {
  INTERVAL_RANGES,
  INTERVAL_UNITS,
  isKnownRule,
  type Rule,
  SCHEDULE_LIMITS,
  type Schedule,
} from "@/constants/schedule";

const within = (min: number, max: number) => v.pipe(v.number(), v.minValue(min), v.maxValue(max));
const whole = (min: number, max: number) => v.pipe(within(min, max), v.integer());
const finite = v.pipe(v.number(), v.finite());
const aboveZero = v.pipe(finite, v.gtValue(0));
const instant = within(0, 1e14);
const day = whole(-1e6, 1e6);
const dayCount = whole(1, SCHEDULE_LIMITS.days);
const hours = within(...INTERVAL_RANGES.hours);
const times = v.pipe(
  v.array(whole(0, 24 * 60 - 1)),
  v.minLength(1),
  v.maxLength(SCHEDULE_LIMITS.timesPerDay),
);
const course = {
  startDay: v.nullable(day),
  endDay: v.nullable(day),
  count: v.nullable(whole(1, SCHEDULE_LIMITS.count)),
};

const dayPattern = v.variant("kind", [
  v.looseObject({ kind: v.literal("all") }),
  v.looseObject({
    kind: v.literal("weekdays"),
    weekdays: v.pipe(v.array(whole(0, 6)), v.minLength(1), v.maxLength(7)),
  }),
  v.looseObject({ kind: v.literal("nth"), every: dayCount }),
  v.looseObject({ kind: v.literal("cycle"), on: dayCount, off: dayCount }),
]);

const RULE_SCHEMAS: Record<Rule["type"], v.GenericSchema> = {
  interval: v.looseObject({ hours }),
  daily: v.looseObject({ times }),
  every: v.union(
    INTERVAL_UNITS.map((unit) =>
      v.looseObject({
        unit: v.literal(unit),
        amount: unit === "hours" ? hours : whole(...INTERVAL_RANGES[unit]),
        ...course,
      }),
    ),
  ),
  setTimes: v.looseObject({ times, days: dayPattern, ...course }),
  asNeeded: v.looseObject({
    minHours: v.nullable(hours),
    maxPerDay: v.nullable(whole(1, SCHEDULE_LIMITS.dosesPerDay)),
  }),
  date: v.looseObject({ day, yearly: v.boolean(), earlyDays: whole(0, SCHEDULE_LIMITS.days) }),
  service: v.looseObject({
    months: v.nullable(whole(1, SCHEDULE_LIMITS.months)),
    distance: v.nullable(aboveZero),
    meterFieldId: v.nullable(v.string()),
    lastDay: v.nullable(day),
    lastReading: v.nullable(finite),
  }),
};

const ruleSchema = v.pipe(
  v.looseObject({ type: v.string() }),
  v.check((rule) => !isKnownRule(rule) || v.is(RULE_SCHEMAS[rule.type], rule)),
);

// Criteria are turned into SQL. These limits are above what the editor can make, and below SQLite's
// own.
const criterionSchema = v.looseObject({
  fieldId: v.string(),
  anyOf: v.pipe(v.array(v.pipe(v.string(), v.maxLength(8000))), v.maxLength(80)),
});

const values = v.record(
  v.string(),
  v.union([finite, v.string(), v.array(v.string()), v.boolean()]),
);

/** Checks a schedule from another device, and keeps whatever a later release added to it. */
export const scheduleSchema: v.GenericSchema<unknown, Schedule> = v.looseObject({
  id: v.string(),
  label: v.string(),
  match: v.pipe(v.array(criterionSchema), v.maxLength(10)),
  values,
  rule: ruleSchema,
  since: instant,
  startSetAt: v.optional(instant),
  earlier: v.optional(
    v.pipe(
      v.array(v.looseObject({ rule: ruleSchema, values, since: instant, until: instant })),
      v.maxLength(SCHEDULE_LIMITS.earlierVersions),
    ),
  ),
  supply: v.nullish(
    v.looseObject({
      amount: finite,
      perDose: aboveZero,
      refillAt: v.nullable(finite),
      countedAt: instant,
    }),
  ),
});
