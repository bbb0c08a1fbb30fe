import { dequal } from "dequal";
import {
  GOAL_LIMITS,
  type Goal,
  type GoalInput,
  type GoalRule,
  type KnownGoal,
} from "@/constants/goals";
import type { Transaction } from "@/db/database";
import { reviseRow } from "@/db/records";
import { trackers } from "@/db/schema/records";
import type { StoredTracker } from "@/db/trackers";
import type { Context } from "@/services/context";
import { type Problem, type ProblemCode, refusal, refuseIfAny } from "@/services/errors";
import {
  canCount,
  includesDoses,
  inputOf,
  knownGoals,
  newGoal,
  periodOf,
} from "@/services/goals/rules";
import { todayOf } from "@/services/insights/periods";
import { trackerToManage } from "@/services/trackers/access";

function amountProblem({ type, fieldIds, amount }: GoalInput): ProblemCode | null {
  if (!Number.isFinite(amount)) return "notANumber";
  if (amount > GOAL_LIMITS.amount) return "numberTooLarge";
  if (type === "atLeast" && amount <= 0) return "notAboveZero";
  if (amount < 0) return "belowMin";
  return fieldIds.length === 0 && !Number.isInteger(amount) ? "notWhole" : null;
}

export function amountProblems(input: GoalInput): Problem[] {
  const code = amountProblem(input);
  return code ? [{ path: "amount", code, params: { min: 0 } }] : [];
}

const ruleOf = ({ type, per, kind, fieldIds }: GoalRule) => [type, per, kind, fieldIds];

async function reviseGoals(
  tx: Transaction,
  trackerId: string,
  revise: (goals: Goal[], tracker: StoredTracker) => Goal[],
): Promise<void> {
  const tracker = await trackerToManage(tx, trackerId);
  const { fields: _fields, ...row } = tracker;
  const goals = revise(row.goals ?? [], tracker);
  if (!dequal(goals, row.goals ?? [])) await reviseRow(tx, trackers, row, { goals });
}

export const addGoal = (tx: Transaction, trackerId: string, input: GoalInput, weekStart?: number) =>
  reviseGoals(tx, trackerId, (goals, tracker) => {
    if (includesDoses(tracker, input.kind)) throw refusal("goalForDoses");
    if (!canCount(tracker, input)) throw refusal("invalid");
    refuseIfAny(amountProblems(input));
    if (knownGoals(tracker).some((goal) => dequal(ruleOf(goal), ruleOf(input)))) {
      throw refusal("duplicateGoal");
    }
    if (goals.length >= GOAL_LIMITS.perTracker) {
      throw refusal("tooManyGoals", { max: GOAL_LIMITS.perTracker });
    }
    const today = todayOf(tracker, tx.now);
    return [...goals, newGoal(input, { id: tx.newId(), today, weekStart })];
  });

export const createGoal = (ctx: Context, trackerId: string, input: GoalInput, weekStart?: number) =>
  ctx.db.write((tx) => addGoal(tx, trackerId, input, weekStart));

/** The new target holds from the current day or week. Those that are over keep theirs. */
export const changeTarget = (ctx: Context, trackerId: string, goalId: string, amount: number) =>
  ctx.db.write((tx) =>
    reviseGoals(tx, trackerId, (goals, tracker) => {
      const goal = knownGoals(tracker).find(({ id }) => id === goalId);
      if (!goal) throw refusal("goalGone");
      refuseIfAny(amountProblems({ ...goal, amount }));
      if (amount === inputOf(goal).amount) return goals;
      const today = todayOf(tracker, tx.now);
      const past = goal.targets.filter(({ from }) => from < periodOf(goal, today).from);
      const targets = [...past, { from: today, amount }].slice(-GOAL_LIMITS.targets);
      return goals.map((one) => (one === goal ? ({ ...goal, targets } as KnownGoal) : one));
    }),
  );

export const deleteGoal = (ctx: Context, trackerId: string, goalId: string) =>
  ctx.db.write((tx) =>
    reviseGoals(tx, trackerId, (goals) => goals.filter(({ id }) => id !== goalId)),
  );
