import { GOAL_LIMITS, type KnownGoal } from "@/constants/goals";
import type { TrackerWithFields } from "@/constants/model";
import type { Session } from "@/db/database";
import { listLogged } from "@/db/insights";
import { type GoalPeriod, readPeriods } from "@/services/goals/periods";
import { todayOf } from "@/services/insights/periods";

export interface Streak {
  /** Days or weeks. */
  length: number;
  /** It reaches back as far as is read, and may be longer. */
  isAtLimit: boolean;
}

export interface GoalProgress {
  /** Null for days since the last entry, which has no target. */
  current: GoalPeriod | null;
  streak: Streak;
}

/**
 * The current day or week adds to a streak once it can no longer fail, and it never ends a streak.
 */
export const isSafelyMet = (goal: KnownGoal, current: GoalPeriod): boolean =>
  goal.type === "atLeast" && current.isMet;

export function streakOf(goal: KnownGoal, current: GoalPeriod, past: GoalPeriod[]): Streak {
  const firstUnmet = past.findIndex(({ isMet }) => !isMet);
  const length = (firstUnmet < 0 ? past.length : firstUnmet) + Number(isSafelyMet(goal, current));
  const limit = GOAL_LIMITS.periods[goal.per];
  return { length: Math.min(length, limit), isAtLimit: length >= limit };
}

/** With no entry yet, it counts from the day that the goal was set. */
export async function daysSinceLast(
  session: Session,
  tracker: TrackerWithFields,
  goal: KnownGoal,
): Promise<Streak> {
  const today = todayOf(tracker, session.now);
  const query = { kind: goal.kind ?? undefined, days: { to: today }, limit: 1 };
  const [last] = await listLogged(session, tracker, query);
  return { length: Math.max(0, today - (last?.day ?? goal.targets[0].from)), isAtLimit: false };
}

/** Reads back only as far as the streak goes. */
export async function loadProgress(
  session: Session,
  tracker: TrackerWithFields,
  goal: KnownGoal,
): Promise<GoalProgress> {
  if (goal.type === "daysSince") {
    return { current: null, streak: await daysSinceLast(session, tracker, goal) };
  }
  const { current, past } = await readPeriods(session, tracker, goal, ({ isMet }) => !isMet);
  return { current, streak: streakOf(goal, current, past) };
}
