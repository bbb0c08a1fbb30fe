import type { Field, Values } from "@/constants/model";
import {
  type Course,
  type FullRule,
  isKnownRule,
  NO_COURSE,
  type Rule,
  type Schedule,
} from "@/constants/schedule";
import { medicineOf } from "@/services/medicines/fields";
import type { Day } from "@/utils/time";

/** Converts a rule that is stored in a short form to the full form. */
export function fullRule(rule: Rule): FullRule {
  if (rule.type === "interval") {
    return { type: "every", amount: rule.hours, unit: "hours", ...NO_COURSE };
  }
  if (rule.type !== "daily") return rule;
  return { type: "setTimes", times: rule.times, days: { kind: "all" }, ...NO_COURSE };
}

/** The short form where there is one, since devices on the first release show only those. */
export function shortRule(rule: FullRule): Rule {
  if (!hasCourse(rule) || (rule.startDay ?? rule.endDay ?? rule.count) !== null) return rule;
  if (rule.type === "setTimes") {
    return rule.days.kind === "all" ? { type: "daily", times: rule.times } : rule;
  }
  return rule.unit === "hours" ? { type: "interval", hours: rule.amount, regular: true } : rule;
}

export const hasCourse = (rule: FullRule) => rule.type === "every" || rule.type === "setTimes";

export const isInCourse = ({ startDay, endDay }: Course, day: Day): boolean =>
  day >= (startDay ?? day) && day <= (endDay ?? day);

/** An hours-apart medicine whose owner has not said whether it is regular or as needed. */
export const isUndecided = (fields: readonly Field[], schedule: Schedule<Rule>): boolean =>
  schedule.rule.type === "interval" &&
  schedule.rule.regular !== true &&
  medicineOf(fields, schedule) !== undefined;

/** The rule to act on. An undecided medicine is taken to be as needed, which asks for no dose. */
export function ruleInForce(fields: readonly Field[], schedule: Schedule<Rule>): FullRule {
  const { rule } = schedule;
  return rule.type === "interval" && isUndecided(fields, schedule)
    ? { type: "asNeeded", minHours: rule.hours, maxPerDay: null }
    : fullRule(rule);
}

/** Whether its entries are doses: those of a medicine, or of anything with as-needed limits. */
export const isForDoses = (fields: readonly Field[], schedule: Schedule<Rule>): boolean =>
  schedule.rule.type === "asNeeded" || medicineOf(fields, schedule) !== undefined;

export interface Version {
  rule: FullRule;
  values: Values;
  since: number;
  /** Null for the current one. */
  until: number | null;
}

export type Timing = Pick<Schedule<Rule>, "rule" | "values" | "since" | "startSetAt" | "earlier">;

/** Oldest first, and the current one last. */
export const versionsOf = ({ earlier = [], rule, values, since }: Timing): Version[] => [
  ...earlier.flatMap((one) => (isKnownRule(one.rule) ? { ...one, rule: fullRule(one.rule) } : [])),
  { rule: fullRule(rule), values, since, until: null },
];
