import type { Field, Values } from "@/constants/model";
import type { Criterion, Rule, Schedule } from "@/constants/schedule";
import type { Problem } from "@/services/errors";
import { fromInput, type InputValue, toInput } from "@/services/logging/inputs";
import { liveField } from "@/services/schedules/match";
import type { Purpose } from "@/services/schedules/purposes";
import type { ScheduleInput } from "@/services/schedules/save";
import { scheduleProblems } from "@/services/schedules/validate";
import { hasOptions, kindFieldOf, shownFields } from "@/services/trackers/fields";
import { dimensionOf, toBase } from "@/services/trackers/units";
import { type DecimalMark, numberToTyped, parseNumber } from "@/utils/numbers";
import type { Day } from "@/utils/time";

/** What the editor holds: numbers as typed, and every rule's settings while the user compares them. */
export interface ScheduleForm {
  id: string;
  label: string;
  kinds: string[];
  subject: Criterion | null;
  /** By field id: what the button logs. */
  inputs: Record<string, InputValue>;
  type: Rule["type"];
  hours: string;
  times: number[];
  months: string;
  distance: string;
  meterFieldId: string | null;
  lastDay: Day | null;
  lastReading: string;
}

const FIRST_TIME = 8 * 60;

const MINUTES_A_DAY = 24 * 60;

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

/** The fields that apply under every chosen kind. */
function fieldsUnder(fields: readonly Field[], kinds: readonly string[]): Field[] {
  const kindField = kindFieldOf(fields);
  const underEach = kinds.map((kind) => shownFields(fields, { [kindField?.id ?? ""]: kind }));
  const [first = shownFields(fields, {}), ...others] = underEach;
  return first.filter((field) => field !== kindField && others.every((set) => set.includes(field)));
}

/** What the editor can offer, given what is chosen so far. */
export function choicesFor(fields: readonly Field[], form: ScheduleForm) {
  const available = fieldsUnder(fields, form.kinds);
  const isReading = (field: Field) => field.type === "number" && field.aggregate === "reading";
  const subjects = available.filter((field) => hasOptions(field) || field.type === "text");
  return {
    subjects,
    meters: available.filter((field) => isReading(field) && dimensionOf(field.unit) === "distance"),
    /** Amounts and choices that can be the same each time, as a measurement cannot. */
    presets: available.filter(
      (field) =>
        form.type !== "service" &&
        field.id !== form.subject?.fieldId &&
        (field.type === "select" || (field.type === "number" && !isReading(field))),
    ),
  };
}

export function blankForm(id: string, label: string, { kinds, subject, ruleTypes }: Purpose) {
  const form: ScheduleForm = {
    id,
    label,
    kinds: kinds?.anyOf ?? [],
    subject: subject && { fieldId: subject.id, anyOf: [] },
    inputs: {},
    type: ruleTypes[0],
    hours: "",
    times: [FIRST_TIME],
    months: "",
    distance: "",
    meterFieldId: null,
    lastDay: null,
    lastReading: "",
  };
  return form;
}

export function formOf(
  fields: readonly Field[],
  { id, label, match, values, rule }: Schedule<Rule>,
  purpose: Purpose,
  mark: DecimalMark,
): ScheduleForm {
  const kinds = match.find(({ fieldId }) => fieldId === kindFieldOf(fields)?.id);
  const subject = match.findLast((one) => one !== kinds && liveField(fields, one.fieldId));
  const inputs = fields.map((field) => [field.id, toInput(field, values[field.id], mark)]);
  const form = {
    ...blankForm(id, label, purpose),
    kinds: kinds?.anyOf ?? [],
    subject: subject ?? null,
    inputs: Object.fromEntries(inputs),
    type: rule.type,
  };
  if (rule.type === "interval") return { ...form, hours: numberToTyped(rule.hours, mark) };
  if (rule.type === "daily") return { ...form, times: rule.times };
  const meter = liveField(fields, rule.meterFieldId);
  const typed = (base: number | null) =>
    meter && base !== null ? String(toInput(meter, base, mark)) : "";
  return {
    ...form,
    months: String(rule.months ?? ""),
    distance: typed(rule.distance),
    meterFieldId: rule.meterFieldId,
    lastDay: rule.lastDay,
    lastReading: typed(rule.lastReading),
  };
}

export function meterOf(fields: readonly Field[], form: ScheduleForm): Field | undefined {
  const { meters } = choicesFor(fields, form);
  return meters.find(({ id }) => id === form.meterFieldId) ?? meters[0];
}

function ruleOf(fields: readonly Field[], form: ScheduleForm, mark: DecimalMark): Rule {
  // What is no number becomes NaN, for the rules to report.
  const number = (text: string, unit: string | null = null) =>
    text.trim() === "" ? null : toBase(parseNumber(text, mark) ?? Number.NaN, unit);
  const { type } = form;
  if (type === "interval") return { type, hours: number(form.hours) ?? Number.NaN };
  if (type === "daily") return { type, times: [...form.times].sort((a, b) => a - b) };
  const meter = meterOf(fields, form);
  return {
    type,
    months: number(form.months),
    distance: meter ? number(form.distance, meter.unit) : null,
    meterFieldId: meter?.id ?? null,
    lastDay: form.lastDay,
    lastReading: meter ? number(form.lastReading, meter.unit) : null,
  };
}

/** The schedule that a form describes, and what stands in the way of saving it. */
export function readForm(
  fields: readonly Field[],
  form: ScheduleForm,
  mark: DecimalMark,
  now: number,
): { schedule: ScheduleInput; problems: Problem[] } {
  const { id, label, kinds, subject } = form;
  const { subjects, presets } = choicesFor(fields, form);
  const kindField = kindFieldOf(fields);
  const match: Criterion[] = [];
  if (kindField && kinds.length > 0) match.push({ fieldId: kindField.id, anyOf: kinds });
  if (subject && subjects.some((field) => field.id === subject.fieldId)) {
    match.push({ ...subject, anyOf: subject.anyOf.map((value) => value.trim()) });
  }

  const problems: Problem[] = [];
  const values: Values = {};
  for (const field of presets) {
    const { value, problem } = fromInput(field, form.inputs[field.id], mark);
    if (problem) problems.push({ path: field.id, code: problem });
    if (value !== undefined) values[field.id] = value;
  }
  const schedule = { id, label, match, values, rule: ruleOf(fields, form, mark) };
  return { schedule, problems: [...problems, ...scheduleProblems(fields, schedule, now)] };
}
