// Between a rule and the inputs that set it.
import type { Field } from "@/constants/model";
import type { Course, DayPattern, FullRule, IntervalUnit } from "@/constants/schedule";
import { toInput } from "@/services/logging/inputs";
import { toBase } from "@/services/trackers/units";
import { type DecimalMark, numberToTyped, parseNumber } from "@/utils/numbers";
import type { Day } from "@/utils/time";

export const DAY_CHOICES = ["all", "weekdays", "otherDay", "nth", "cycle"] as const;
export const END_CHOICES = ["never", "date", "count"] as const;

/** Numbers as typed, and every rule's settings, so that none is lost while the user compares them. */
export interface RuleForm {
  /** Null until a medicine's "Regularly or as needed?" is answered. */
  type: FullRule["type"] | null;
  amount: string;
  unit: IntervalUnit;
  times: number[];
  days: (typeof DAY_CHOICES)[number];
  weekdays: number[];
  nth: string;
  on: string;
  off: string;
  startDay: Day | null;
  ends: (typeof END_CHOICES)[number];
  endDay: Day | null;
  count: string;
  minHours: string;
  maxPerDay: string;
  day: Day | null;
  yearly: boolean;
  earlyDays: string;
  months: string;
  distance: string;
  meterFieldId: string | null;
  lastDay: Day | null;
  lastReading: string;
}

const FIRST_TIME = 8 * 60;
const MINUTES_A_DAY = 24 * 60;

export const blankRuleForm = (): RuleForm => ({
  type: null,
  amount: "",
  unit: "hours",
  times: [FIRST_TIME],
  days: "all",
  weekdays: [],
  nth: "",
  on: "",
  off: "",
  startDay: null,
  ends: "never",
  endDay: null,
  count: "",
  minHours: "",
  maxPerDay: "",
  day: null,
  yearly: false,
  earlyDays: "0",
  months: "",
  distance: "",
  meterFieldId: null,
  lastDay: null,
  lastReading: "",
});

/** The new time starts in the middle of the longest gap, which no other time has. */
export function withAnotherTime(times: readonly number[]): number[] {
  const sorted = [...times].sort((a, b) => a - b);
  const gaps = sorted.map((from, index) => {
    const to = sorted[index + 1] ?? Number(sorted[0]) + MINUTES_A_DAY;
    return { from, length: to - from };
  });
  const [longest] = gaps.sort((a, b) => b.length - a.length);
  const time = longest ? longest.from + Math.round(longest.length / 2) : FIRST_TIME;
  return [...times, time % MINUTES_A_DAY];
}

export const typedNumber = (value: number | null, mark: DecimalMark): string =>
  value === null ? "" : numberToTyped(value, mark);

/** Null if it is empty. What is no number becomes NaN, for the rules to report. */
export const readNumber = (text: string, mark: DecimalMark): number | null =>
  text.trim() === "" ? null : (parseNumber(text, mark) ?? Number.NaN);

function courseInputs({ startDay, endDay, count }: Course): Partial<RuleForm> {
  const ends = endDay === null ? (count === null ? "never" : "count") : "date";
  return { startDay, ends, endDay, count: String(count ?? "") };
}

function patternInputs(days: DayPattern): Partial<RuleForm> {
  if (days.kind === "weekdays") return { days: days.kind, weekdays: days.weekdays };
  if (days.kind === "cycle") return { days: days.kind, on: `${days.on}`, off: `${days.off}` };
  if (days.kind === "all") return { days: days.kind };
  return { days: days.every === 2 ? "otherDay" : "nth", nth: `${days.every}` };
}

/** The inputs that hold a rule, apart from its type. */
export function ruleInputs(
  rule: FullRule,
  meter: Field | undefined,
  mark: DecimalMark,
): Partial<RuleForm> {
  const typed = (value: number | null) => typedNumber(value, mark);
  switch (rule.type) {
    case "every":
      return { amount: typed(rule.amount), unit: rule.unit, ...courseInputs(rule) };
    case "setTimes":
      return { times: rule.times, ...patternInputs(rule.days), ...courseInputs(rule) };
    case "asNeeded":
      return { minHours: typed(rule.minHours), maxPerDay: typed(rule.maxPerDay) };
    case "date":
      return { day: rule.day, yearly: rule.yearly, earlyDays: typed(rule.earlyDays) };
    case "service": {
      const reading = (base: number | null) =>
        meter && base !== null ? String(toInput(meter, base, mark)) : "";
      const { months, distance, meterFieldId, lastDay, lastReading } = rule;
      return {
        months: typed(months),
        distance: reading(distance),
        meterFieldId,
        lastDay,
        lastReading: reading(lastReading),
      };
    }
  }
}

/** Whether the rule counts from its start, which is then today unless another day is chosen. */
export const needsStart = ({ type, days, ends }: RuleForm): boolean =>
  ends === "count" || (type === "setTimes" && days !== "all" && days !== "weekdays");

interface Reading {
  meter: Field | undefined;
  mark: DecimalMark;
  today: Day;
}

export function ruleOf(form: RuleForm, { meter, mark, today }: Reading): FullRule | null {
  const optional = (text: string) => readNumber(text, mark);
  const needed = (text: string) => optional(text) ?? Number.NaN;
  const course = {
    startDay: form.startDay ?? (needsStart(form) ? today : null),
    endDay: form.ends === "date" ? (form.endDay ?? Number.NaN) : null,
    count: form.ends === "count" ? needed(form.count) : null,
  };
  const patterns: Record<RuleForm["days"], DayPattern> = {
    all: { kind: "all" },
    weekdays: { kind: "weekdays", weekdays: [...form.weekdays].sort() },
    otherDay: { kind: "nth", every: 2 },
    nth: { kind: "nth", every: needed(form.nth) },
    cycle: { kind: "cycle", on: needed(form.on), off: needed(form.off) },
  };
  const reading = (text: string) => {
    const typed = optional(text);
    return meter && typed !== null ? toBase(typed, meter.unit) : null;
  };
  const { type } = form;
  switch (type) {
    case null:
      return null;
    case "every":
      return { type, amount: needed(form.amount), unit: form.unit, ...course };
    case "setTimes": {
      const times = [...form.times].sort((a, b) => a - b);
      return { type, times, days: patterns[form.days], ...course };
    }
    case "asNeeded":
      return { type, minHours: optional(form.minHours), maxPerDay: optional(form.maxPerDay) };
    case "date": {
      const earlyDays = optional(form.earlyDays) ?? 0;
      return { type, day: form.day ?? Number.NaN, yearly: form.yearly, earlyDays };
    }
    case "service":
      return {
        type,
        months: optional(form.months),
        distance: reading(form.distance),
        meterFieldId: meter?.id ?? null,
        lastDay: form.lastDay,
        lastReading: reading(form.lastReading),
      };
  }
}
