// A frozen copy of how the first release checks, shows and saves a schedule. Never update it.
import * as v from "valibot";

const SCHEDULE_LIMITS = {
  perTracker: 50,
  label: 40,
  minHours: 0.25,
  maxHours: 366 * 24,
  timesPerDay: 24,
  months: 240,
} as const;
const RULE_TYPES = ["interval", "daily", "service"];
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
export const scheduleSchema = v.looseObject({
  id: v.string(),
  label: v.string(),
  match: v.pipe(v.array(criterionSchema), v.maxLength(10)),
  values: v.record(v.string(), v.union([finite, v.string(), v.array(v.string()), v.boolean()])),
  rule: ruleSchema,
  since: within(0, 1e14),
});

/** It works out what is due, and opens its editor, for these alone. */
export const isShown = (schedule) => RULE_TYPES.some((type) => type === schedule.rule.type);

/** What its editor's Save makes of a stored schedule. */
export function afterEdit(before, input, now) {
  const rule =
    before.rule.type === input.rule.type ? { ...before.rule, ...input.rule } : input.rule;
  const saved = { ...before, ...input, label: input.label.trim(), rule, since: now };
  const timing = (schedule) => JSON.stringify([schedule.rule, schedule.match]);
  if (timing(saved) === timing(before)) saved.since = before.since;
  return saved;
}
