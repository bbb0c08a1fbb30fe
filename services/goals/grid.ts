import type { KnownGoal } from "@/constants/goals";
import { daysPer, type GoalPeriod } from "@/services/goals/periods";
import { spanAround } from "@/services/insights/periods";
import { monthStart } from "@/utils/months";
import type { Day } from "@/utils/time";

/** Two of these hold any 365 days. */
export const HALF_WEEKS = 27;
const HALF_DAYS = 7 * HALF_WEEKS;
/** A month that starts in the last columns has no room for its name. */
const NAME_COLUMNS = 3;

export const MARKS = ["other", "partly", "met"] as const;
export type Mark = (typeof MARKS)[number];

function markOf(goal: KnownGoal, period: GoalPeriod | undefined): Mark {
  if (period?.isMet) return "met";
  return goal.type === "atLeast" && period?.total ? "partly" : "other";
}

function halfFrom(goal: KnownGoal, periods: Map<Day, GoalPeriod>, from: Day, today: Day) {
  const cells: Record<Mark, [column: number, row: number][]> = { met: [], partly: [], other: [] };
  const months: { day: Day; column: number }[] = [];
  for (let day = from; day < from + HALF_DAYS && day <= today; day++) {
    const [column, row] = [Math.floor((day - from) / 7), (day - from) % 7];
    if (day === monthStart(day) && column <= HALF_WEEKS - NAME_COLUMNS) {
      months.push({ day, column });
    }
    if (row % daysPer(goal) === 0) cells[markOf(goal, periods.get(day))].push([column, row]);
  }
  return { from, months, cells };
}

/** The year grid's halves, the older first. That one is left out until the goal reaches into it. */
export function gridHalves(goal: KnownGoal, periods: GoalPeriod[], today: Day) {
  const byDay = new Map(periods.map((period) => [period.from, period]));
  const recent = spanAround(today, "week", goal.weekStart).to + 1 - HALF_DAYS;
  const hasOlder = periods.some(({ from }) => from < recent);
  const starts = hasOlder ? [recent - HALF_DAYS, recent] : [recent];
  return starts.map((from) => halfFrom(goal, byDay, from, today));
}
