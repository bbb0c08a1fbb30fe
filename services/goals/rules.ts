import {
  type Goal,
  type GoalInput,
  type GoalRule,
  isKnownGoal,
  type KnownGoal,
} from "@/constants/goals";
import type { Field, TrackerWithFields } from "@/constants/model";
import { spanAround } from "@/services/insights/periods";
import { addsUp } from "@/services/insights/scope";
import { isKnown } from "@/services/schedules/match";
import { isForDoses } from "@/services/schedules/rules";
import { kindFieldOf, kindsOf, liveFields } from "@/services/trackers/fields";
import type { Day } from "@/utils/time";

type Counted = Pick<TrackerWithFields, "fields" | "schedules">;

/** Whether a field is asked for under a kind. Under null, which is every entry, all are. */
export const belongsTo = (fields: readonly Field[], field: Field, kind: string | null): boolean =>
  kind === null || (kindsOf(fields, field)?.includes(kind) ?? true);

/**
 * Whether a dose of a medicine can be among a kind's entries. These take no goal of any type: a
 * streak would reward a dose, and "1 of at most 4" would offer three more.
 */
export function includesDoses({ fields, schedules }: Counted, kind: string | null): boolean {
  const kindFieldId = kindFieldOf(fields)?.id;
  const hasMedicineField = fields.some(
    (field) => field.key === "medicine" && belongsTo(fields, field, kind),
  );
  return (
    hasMedicineField ||
    schedules.filter(isKnown).some((schedule) => {
      if (!isForDoses(fields, schedule) && !schedule.supply) return false;
      return schedule.match.every(({ fieldId, anyOf }) => {
        const field = fields.find(({ id }) => id === fieldId);
        if (kind === null || !field) return true;
        return fieldId === kindFieldId ? anyOf.includes(kind) : belongsTo(fields, field, kind);
      });
    })
  );
}

/** The live fields that a goal adds up. */
export const summedFields = (fields: readonly Field[], { fieldIds }: Pick<GoalRule, "fieldIds">) =>
  liveFields(fields).filter((field) => fieldIds.includes(field.id) && addsUp(field));

/** False while the tracker lacks the goal's kind or fields, or if it would count doses. */
export function canCount(tracker: Counted, rule: GoalRule): boolean {
  const { kind, fieldIds } = rule;
  return (
    (kind === null || !!kindFieldOf(tracker.fields)?.options.includes(kind)) &&
    (fieldIds.length === 0 || summedFields(tracker.fields, rule).length > 0) &&
    !includesDoses(tracker, kind)
  );
}

export const knownGoals = ({ goals }: { goals: Goal[] | null }): KnownGoal[] =>
  (goals ?? []).filter(isKnownGoal);

/** The goals that can be shown. The others are paused. */
export const currentGoals = (tracker: TrackerWithFields): KnownGoal[] =>
  knownGoals(tracker).filter((goal) => canCount(tracker, goal));

/** The day or week that holds a day. */
export const periodOf = ({ per, weekStart }: KnownGoal, day: Day) =>
  spanAround(day, per, weekStart);

/** The target in force in the period that holds a day. */
export function targetOn(goal: KnownGoal, day: Day): number {
  const { to } = periodOf(goal, day);
  const [first, ...later] = goal.targets;
  return later.reduce((amount, next) => (next.from <= to ? next.amount : amount), first.amount);
}

/** A goal with its latest target. */
export function inputOf({ type, per, kind, fieldIds, targets }: KnownGoal): GoalInput {
  return { type, per, kind, fieldIds, amount: (targets.at(-1) ?? targets[0]).amount };
}

export function newGoal(
  { amount, ...rule }: GoalInput,
  { id, today, weekStart = 1 }: { id: string; today: Day; weekStart?: number },
): KnownGoal {
  return { id, ...rule, weekStart, targets: [{ from: today, amount }] };
}

/** For a corrected unit, which moves a field's numbers to a new field. */
export const retargetGoals = (
  goals: Goal[] | null,
  fromFieldId: string,
  toFieldId: string,
  convert: (amount: number) => number,
): Goal[] | null =>
  goals?.map((goal) =>
    isKnownGoal(goal) && goal.fieldIds.includes(fromFieldId)
      ? {
          ...goal,
          fieldIds: goal.fieldIds.map((id) => (id === fromFieldId ? toFieldId : id)),
          targets: goal.targets.map((target) => ({ ...target, amount: convert(target.amount) })),
        }
      : goal,
  ) ?? null;
