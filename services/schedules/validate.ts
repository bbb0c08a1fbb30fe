import { LIMITS } from "@/constants/limits";
import type { Field } from "@/constants/model";
import {
  type Course,
  type DayPattern,
  INTERVAL_RANGES,
  type Rule,
  SCHEDULE_LIMITS,
  type ServiceRule,
} from "@/constants/schedule";
import type { Problem } from "@/services/errors";
import { entryProblems } from "@/services/logging/validate";
import { liveField, valuesToLog } from "@/services/schedules/match";
import { fullRule } from "@/services/schedules/rules";
import type { ScheduleInput } from "@/services/schedules/save";
import { type Day, dayOf, isoToDay, momentAt } from "@/utils/time";

const EARLIEST_DAY = isoToDay("1900-01-01");
const LATEST_DAY = isoToDay("2999-12-31");
const MOST_EARLY_DAYS = 180;

function rangeProblems(path: string, value: number | null, min: number, max: number): Problem[] {
  if (value === null || (value >= min && value <= max)) return [];
  if (Number.isNaN(value)) return [{ path, code: "notANumber" }];
  if (value > LIMITS.numberMagnitude) return [{ path, code: "numberTooLarge" }];
  if (max === LIMITS.numberMagnitude) return [{ path, code: "belowMin", params: { min } }];
  return [{ path, code: "outOfRange", params: { min, max } }];
}

function wholeProblems(path: string, value: number | null, min: number, max: number): Problem[] {
  const problems = rangeProblems(path, value, min, max);
  return problems.length === 0 && (value ?? 0) % 1 !== 0 ? [{ path, code: "notWhole" }] : problems;
}

function aboveZeroProblems(path: string, value: number | null): Problem[] {
  if (value === 0) return [{ path, code: "notAboveZero" }];
  return rangeProblems(path, value, 0, LIMITS.numberMagnitude);
}

function dayProblems(path: string, day: Day | null): Problem[] {
  if (day === null || (day >= EARLIEST_DAY && day <= LATEST_DAY)) return [];
  return [{ path, code: Number.isNaN(day) ? "required" : "badDate" }];
}

function courseProblems({ startDay, endDay, count }: Course): Problem[] {
  const problems = [
    ...dayProblems("startDay", startDay),
    ...dayProblems("endDay", endDay),
    ...wholeProblems("count", count, 1, SCHEDULE_LIMITS.count),
  ];
  if (startDay !== null && endDay !== null && endDay < startDay) {
    problems.push({ path: "endDay", code: "endBeforeStart" });
  }
  return problems;
}

function patternProblems(days: DayPattern): Problem[] {
  const dayCount = (path: string, value: number) =>
    wholeProblems(path, value, 1, SCHEDULE_LIMITS.days);
  if (days.kind === "nth") return dayCount("nth", days.every);
  if (days.kind === "cycle") return [...dayCount("on", days.on), ...dayCount("off", days.off)];
  const isEmpty = days.kind === "weekdays" && days.weekdays.length === 0;
  return isEmpty ? [{ path: "weekdays", code: "required" }] : [];
}

function timesProblems(times: readonly number[]): Problem[] {
  if (new Set(times).size < times.length) return [{ path: "times", code: "duplicateTime" }];
  return rangeProblems("times", times.length, 1, SCHEDULE_LIMITS.timesPerDay);
}

function serviceProblems(fields: readonly Field[], rule: ServiceRule, now: number): Problem[] {
  const { months, distance, lastDay, lastReading } = rule;
  const problems = [
    ...wholeProblems("months", months, 1, SCHEDULE_LIMITS.months),
    ...aboveZeroProblems("distance", distance),
    ...rangeProblems("lastReading", lastReading, 0, LIMITS.numberMagnitude),
  ];
  const report = (path: string, code: Problem["code"]) => problems.push({ path, code });
  if (months === null && distance === null) report("months", "required");
  if (distance !== null && liveField(fields, rule.meterFieldId)?.type !== "number") {
    report("distance", "invalid");
  }
  if (lastDay !== null && !(lastDay <= dayOf(momentAt(now)))) report("lastDay", "notYet");
  if (lastDay !== null && lastDay < EARLIEST_DAY) report("lastDay", "badDate");
  return problems;
}

export function ruleProblems(fields: readonly Field[], stored: Rule, now: number): Problem[] {
  const rule = fullRule(stored);
  switch (rule.type) {
    case "service":
      return serviceProblems(fields, rule, now);
    case "every": {
      const check = rule.unit === "hours" ? rangeProblems : wholeProblems;
      return [
        ...check("amount", rule.amount, ...INTERVAL_RANGES[rule.unit]),
        ...courseProblems(rule),
      ];
    }
    case "setTimes":
      return [...timesProblems(rule.times), ...patternProblems(rule.days), ...courseProblems(rule)];
    case "asNeeded":
      return [
        ...rangeProblems("minHours", rule.minHours, ...INTERVAL_RANGES.hours),
        ...wholeProblems("maxPerDay", rule.maxPerDay, 1, SCHEDULE_LIMITS.dosesPerDay),
      ];
    case "date":
      return [
        ...dayProblems("day", rule.day),
        ...wholeProblems("earlyDays", rule.earlyDays, 0, MOST_EARLY_DAYS),
      ];
  }
}

function supplyProblems(supply: ScheduleInput["supply"]): Problem[] {
  if (!supply) return [];
  return [
    ...rangeProblems("supply", supply.amount, 0, LIMITS.numberMagnitude),
    ...aboveZeroProblems("perDose", supply.perDose),
    ...rangeProblems("refillAt", supply.refillAt, 0, LIMITS.numberMagnitude),
  ];
}

/** The rules of a schedule, for the editor and the write alike. Paths are field ids or rule properties. */
export function scheduleProblems(
  fields: readonly Field[],
  schedule: ScheduleInput,
  now: number,
): Problem[] {
  const problems = [
    ...ruleProblems(fields, schedule.rule, now),
    ...supplyProblems(schedule.supply),
  ];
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
