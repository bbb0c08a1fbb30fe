import { GOAL_LIMITS, type KnownGoal } from "@/constants/goals";
import type { TrackerWithFields } from "@/constants/model";
import type { Session } from "@/db/database";
import { daysPer, type GoalPeriod, readPeriods } from "@/services/goals/periods";
import {
  daysSinceLast,
  type GoalProgress,
  isSafelyMet,
  type Streak,
  streakOf,
} from "@/services/goals/progress";

const YEAR_DAYS = 365;

export interface GoalHistory extends GoalProgress {
  best: Streak;
  /** The periods of the past year that have an outcome, newest first. */
  year: GoalPeriod[];
  /** How many of those were met. */
  met: number;
}

function longestRun(periods: GoalPeriod[]): number {
  let [best, run] = [0, 0];
  for (const { isMet } of periods) {
    run = isMet ? run + 1 : 0;
    best = Math.max(best, run);
  }
  return best;
}

/** The most days from one entry to the next. */
function longestGap(periods: GoalPeriod[]): number {
  const days = periods.filter(({ total }) => total > 0).map(({ from }) => from);
  return Math.max(0, ...days.slice(1).map((day, index) => (days[index] ?? day) - day));
}

/** What Insights shows of a goal. It begins with the first entry, or else on the day it was set. */
export async function loadGoalHistory(
  session: Session,
  tracker: TrackerWithFields,
  goal: KnownGoal,
): Promise<GoalHistory> {
  const { current, past } = await readPeriods(session, tracker, goal);
  const firstEntry = past.filter(({ total }) => total > 0).at(-1)?.from ?? current.from;
  const begins = Math.min(firstEntry, goal.targets[0].from);
  const settled = [...(isSafelyMet(goal, current) ? [current] : []), ...past].filter(
    ({ to }) => to >= begins,
  );
  const year = settled.filter(({ from }) => from > current.from + daysPer(goal) - 1 - YEAR_DAYS);
  const met = year.filter(({ isMet }) => isMet).length;

  if (goal.type === "daysSince") {
    const streak = await daysSinceLast(session, tracker, goal);
    const length = Math.max(streak.length, longestGap([current, ...past]));
    return { current: null, streak, best: { length, isAtLimit: false }, year, met };
  }
  const limit = GOAL_LIMITS.periods[goal.per];
  const length = Math.min(limit, longestRun(settled));
  const best = { length, isAtLimit: length === limit };
  return { current, streak: streakOf(goal, current, past), best, year, met };
}
