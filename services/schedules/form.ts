import type { Field, Values } from "@/constants/model";
import type { Criterion, Rule, Schedule } from "@/constants/schedule";
import type { Problem } from "@/services/errors";
import { fromInput, type InputValue, toInput } from "@/services/logging/inputs";
import { liveField } from "@/services/schedules/match";
import { dayAt } from "@/services/schedules/occurrences";
import type { Purpose } from "@/services/schedules/purposes";
import {
  blankRuleForm,
  type RuleForm,
  readNumber,
  ruleInputs,
  ruleOf,
  typedNumber,
} from "@/services/schedules/ruleForm";
import { fullRule, isUndecided, ruleInForce, shortRule } from "@/services/schedules/rules";
import type { ScheduleInput } from "@/services/schedules/save";
import { scheduleProblems } from "@/services/schedules/validate";
import { hasOptions, kindFieldOf, shownFields } from "@/services/trackers/fields";
import { dimensionOf } from "@/services/trackers/units";
import type { DecimalMark } from "@/utils/numbers";

/** What the schedule editor holds. */
export interface ScheduleForm extends RuleForm {
  id: string;
  label: string;
  kinds: string[];
  subject: Criterion | null;
  /** By field id: what the button logs. */
  inputs: Record<string, InputValue>;
  /** The amount in hand. Empty to keep no supply. */
  supply: string;
  perDose: string;
  refillAt: string;
}

const RENEWAL = { yearly: true, earlyDays: "30" };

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
        form.type !== "date" &&
        field.id !== form.subject?.fieldId &&
        (field.type === "select" || (field.type === "number" && !isReading(field))),
    ),
  };
}

export function blankForm(id: string, label: string, purpose: Purpose): ScheduleForm {
  const { key, kinds, subject, option, ruleTypes } = purpose;
  return {
    ...blankRuleForm(),
    ...(ruleTypes[0] === "date" && RENEWAL),
    id,
    label,
    kinds: kinds?.anyOf ?? [],
    subject: subject && { fieldId: subject.id, anyOf: option ? [option] : [] },
    inputs: {},
    // Neither answer is safe to assume for a medicine.
    type: key === "medicine" ? null : ruleTypes[0],
    supply: "",
    perDose: "1",
    refillAt: "",
  };
}

/** `left` is what remains of its supply now. */
export function formOf(
  fields: readonly Field[],
  schedule: Schedule<Rule>,
  purpose: Purpose,
  mark: DecimalMark,
  left: number | null = null,
): ScheduleForm {
  const { id, label, match, values, supply } = schedule;
  const rule = fullRule(schedule.rule);
  const kinds = match.find(({ fieldId }) => fieldId === kindFieldOf(fields)?.id);
  const subject = match.findLast((one) => one !== kinds && liveField(fields, one.fieldId));
  const inputs = fields.map((field) => [field.id, toInput(field, values[field.id], mark)]);
  const meter = rule.type === "service" ? liveField(fields, rule.meterFieldId) : undefined;
  return {
    ...blankForm(id, label, purpose),
    kinds: kinds?.anyOf ?? [],
    subject: subject ?? null,
    inputs: Object.fromEntries(inputs),
    type: isUndecided(fields, schedule) ? null : rule.type,
    // An undecided medicine's hours prefill both the regular and the as-needed form.
    ...ruleInputs(ruleInForce(fields, schedule), meter, mark),
    ...ruleInputs(rule, meter, mark),
    supply: typedNumber(left, mark),
    perDose: typedNumber(supply?.perDose ?? 1, mark),
    refillAt: typedNumber(supply?.refillAt ?? null, mark),
  };
}

function supplyOf(form: ScheduleForm, mark: DecimalMark): ScheduleInput["supply"] {
  const [amount, refillAt] = [readNumber(form.supply, mark), readNumber(form.refillAt, mark)];
  if (amount === null && refillAt === null) return null;
  return { amount: amount ?? Number.NaN, perDose: readNumber(form.perDose, mark) ?? 1, refillAt };
}

export function meterOf(fields: readonly Field[], form: ScheduleForm): Field | undefined {
  const { meters } = choicesFor(fields, form);
  return meters.find(({ id }) => id === form.meterFieldId) ?? meters[0];
}

/** The schedule that a form describes, and what stands in the way of saving it. Null with no rule chosen. */
export function readForm(
  fields: readonly Field[],
  form: ScheduleForm,
  mark: DecimalMark,
  now: number,
): { schedule: ScheduleInput | null; problems: Problem[] } {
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
  const rule = ruleOf(form, { meter: meterOf(fields, form), mark, today: dayAt(now) });
  if (!rule) return { schedule: null, problems: [{ path: "type", code: "required" }, ...problems] };
  const schedule = {
    id,
    label,
    match,
    values,
    rule: shortRule(rule),
    supply: supplyOf(form, mark),
  };
  return { schedule, problems: [...problems, ...scheduleProblems(fields, schedule, now)] };
}
