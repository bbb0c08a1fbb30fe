import type { GoalInput, GoalRule } from "@/constants/goals";
import type { Field, TrackerWithFields } from "@/constants/model";
import type { Problem } from "@/services/errors";
import { belongsTo, includesDoses, summedFields } from "@/services/goals/rules";
import { amountProblems } from "@/services/goals/save";
import { addsUp } from "@/services/insights/scope";
import { fromInput, type InputValue, toInput } from "@/services/logging/inputs";
import { kindFieldOf, liveFields } from "@/services/trackers/fields";
import { type DecimalMark, parseNumber } from "@/utils/numbers";

export interface GoalForm extends GoalRule {
  /** As typed: text, or hours, minutes and seconds. */
  amount: InputValue;
}

/** The kinds that can have a goal. Null stands for every entry. */
export const goalKinds = (tracker: TrackerWithFields): (string | null)[] =>
  [null, ...(kindFieldOf(tracker.fields)?.options ?? [])].filter(
    (kind) => !includesDoses(tracker, kind),
  );

/** What can be added up under a kind: each number field, and all of its durations together. */
export function summableFields(fields: readonly Field[], kind: string | null): Field[][] {
  const own = liveFields(fields).filter((field) => addsUp(field) && belongsTo(fields, field, kind));
  const durations = own.filter(({ type }) => type === "duration");
  const numbers = own.filter(({ type }) => type === "number").map((field) => [field]);
  return durations.length > 0 ? [...numbers, durations] : numbers;
}

/** A count of one, which is right for most habits. */
export const COUNT_ONE = { fieldIds: [], amount: "1" } satisfies Partial<GoalForm>;

export const blankForm = (tracker: TrackerWithFields): GoalForm => ({
  type: "atLeast",
  per: "day",
  kind: goalKinds(tracker)[0] ?? null,
  ...COUNT_ONE,
});

export function formOf(fields: readonly Field[], input: GoalInput, mark: DecimalMark): GoalForm {
  const [field] = summedFields(fields, input);
  return { ...input, amount: field ? toInput(field, input.amount, mark) : String(input.amount) };
}

function readAmount(fields: readonly Field[], form: GoalForm, mark: DecimalMark) {
  const [field] = summedFields(fields, form);
  if (field) return fromInput(field, form.amount, mark);
  const typed = String(form.amount ?? "").trim();
  return { value: typed === "" ? undefined : (parseNumber(typed, mark) ?? Number.NaN) };
}

export function readForm(
  fields: readonly Field[],
  form: GoalForm,
  mark: DecimalMark,
): { input?: GoalInput; problems: Problem[] } {
  if (form.type === "daysSince") {
    return { input: { ...form, per: "day", fieldIds: [], amount: 0 }, problems: [] };
  }
  const { value, problem = "required" } = readAmount(fields, form, mark);
  if (typeof value !== "number") return { problems: [{ path: "amount", code: problem }] };
  const input = { ...form, amount: value };
  const problems = amountProblems(input);
  return problems.length > 0 ? { problems } : { input, problems };
}
