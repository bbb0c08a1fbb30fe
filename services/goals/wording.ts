import type { GoalInput, GoalRule } from "@/constants/goals";
import type { Field } from "@/constants/model";
import type { GoalPeriod } from "@/services/goals/periods";
import type { Streak } from "@/services/goals/progress";
import { summedFields } from "@/services/goals/rules";
import type { Phrase } from "@/services/insights/model";
import { amountOf, COUNT, measureOf, say, sayCount } from "@/services/insights/phrases";
import { kindFieldOf, optionLabel } from "@/services/trackers/fields";
import { fromBase } from "@/services/trackers/units";

export interface Named {
  name: string;
  fields: readonly Field[];
}

/** Its kind, or else the tracker. A number field is named where there is a choice of them. */
export function goalName({ name, fields }: Named, rule: GoalRule): string {
  const kindField = kindFieldOf(fields);
  const subject = kindField && rule.kind !== null ? optionLabel(kindField, rule.kind) : name;
  const [field] = summedFields(fields, rule);
  const isClear = field?.type !== "number" || field.unit !== null || field.label === subject;
  return isClear ? subject : `${subject} · ${field.label}`;
}

function amountText(fields: readonly Field[], rule: GoalRule, amount: number): Phrase {
  const field = fields.find(({ id }) => rule.fieldIds.includes(id));
  if (!field) return amountOf(COUNT, amount);
  return amountOf(measureOf(field), fromBase(amount, field.unit));
}

/** "At least 2,000 ml a day" */
export function ruleText(fields: readonly Field[], input: GoalInput): Phrase {
  const { type, per, fieldIds, amount } = input;
  if (type === "daysSince") return say("goals:rule.daysSince");
  const target =
    fieldIds.length === 0 ? sayCount("goals:times", amount) : amountText(fields, input, amount);
  return say(`goals:rule.${type}.${per}`, { target });
}

/** "750 ml of 2,000 ml today" */
export const progressText = (
  fields: readonly Field[],
  rule: GoalRule,
  { total, target }: GoalPeriod,
): Phrase =>
  say(`goals:progress.${rule.type === "atMost" ? "atMost" : "atLeast"}.${rule.per}`, {
    total: amountText(fields, rule, total),
    target: amountText(fields, rule, target),
  });

/** "30 days" */
export function streakLength(per: GoalRule["per"], { length, isAtLimit }: Streak): Phrase {
  const text = sayCount(`goals:length.${per}`, length);
  return isAtLimit ? say("goals:orMore", { length: text }) : text;
}
