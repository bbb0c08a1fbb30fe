import { LIMITS } from "@/constants/limits";
import type { Field } from "@/constants/model";
import { type Rule, SCHEDULE_LIMITS, type Schedule, type ServiceRule } from "@/constants/schedule";
import type { Problem } from "@/services/errors";
import { entryProblems } from "@/services/logging/validate";
import { liveField, valuesToLog } from "@/services/schedules/match";
import { dayOf, isoToDay, momentAt } from "@/utils/time";

const EARLIEST_DAY = isoToDay("1900-01-01");

function rangeProblems(path: string, value: number | null, min: number, max: number): Problem[] {
  if (value === null || (value >= min && value <= max)) return [];
  if (Number.isNaN(value)) return [{ path, code: "notANumber" }];
  if (value > LIMITS.numberMagnitude) return [{ path, code: "numberTooLarge" }];
  if (max === LIMITS.numberMagnitude) return [{ path, code: "belowMin", params: { min } }];
  return [{ path, code: "outOfRange", params: { min, max } }];
}

function serviceProblems(fields: readonly Field[], rule: ServiceRule, now: number): Problem[] {
  const { months, distance, lastDay, lastReading } = rule;
  const problems = [
    ...rangeProblems("months", months, 1, SCHEDULE_LIMITS.months),
    ...rangeProblems("distance", distance, 0, LIMITS.numberMagnitude),
    ...rangeProblems("lastReading", lastReading, 0, LIMITS.numberMagnitude),
  ];
  const report = (path: string, code: Problem["code"]) => problems.push({ path, code });
  if (months === null && distance === null) report("months", "required");
  if (months !== null && months % 1 > 0) report("months", "notWhole");
  if (distance === 0) report("distance", "notAboveZero");
  if (distance !== null && liveField(fields, rule.meterFieldId)?.type !== "number") {
    report("distance", "invalid");
  }
  if (lastDay !== null && !(lastDay <= dayOf(momentAt(now)))) report("lastDay", "notYet");
  if (lastDay !== null && lastDay < EARLIEST_DAY) report("lastDay", "badDate");
  return problems;
}

function ruleProblems(fields: readonly Field[], rule: Rule, now: number): Problem[] {
  if (rule.type === "service") return serviceProblems(fields, rule, now);
  if (rule.type === "interval") {
    return rangeProblems("hours", rule.hours, SCHEDULE_LIMITS.minHours, SCHEDULE_LIMITS.maxHours);
  }
  if (new Set(rule.times).size < rule.times.length)
    return [{ path: "times", code: "duplicateTime" }];
  return rangeProblems("times", rule.times.length, 1, SCHEDULE_LIMITS.timesPerDay);
}

/** The rules of a schedule, for the editor and the write alike. Paths are field ids or rule properties. */
export function scheduleProblems(
  fields: readonly Field[],
  schedule: Pick<Schedule<Rule>, "label" | "match" | "values" | "rule">,
  now: number,
): Problem[] {
  const problems = ruleProblems(fields, schedule.rule, now);
  if (schedule.label.trim().length > SCHEDULE_LIMITS.label) {
    problems.push({ path: "label", code: "tooLong", params: { max: SCHEDULE_LIMITS.label } });
  }
  const unset = schedule.match.filter(({ anyOf }) => !anyOf.some((value) => value.trim()));
  problems.push(...unset.map(({ fieldId }): Problem => ({ path: fieldId, code: "required" })));
  if (unset.length > 0) return problems;

  const values = valuesToLog(fields, schedule);
  if (!values) return [...problems, { path: "match", code: "invalid" }];
  // What the schedule leaves empty is asked for when it is logged.
  const ofValues = entryProblems(fields, { occurredAt: now, values, note: "" }, now);
  return [...problems, ...ofValues.filter(({ code }) => code !== "required")];
}
