import { GOAL_LIMITS, type KnownGoal } from "@/constants/goals";
import type { TrackerWithFields } from "@/constants/model";
import type { Session } from "@/db/database";
import { totalsByDay } from "@/db/goals";
import { periodOf, targetOn } from "@/services/goals/rules";
import type { Span } from "@/services/insights/model";
import { todayOf } from "@/services/insights/periods";
import type { Day } from "@/utils/time";

/** One day or week of a goal. */
export interface GoalPeriod extends Span {
  total: number;
  target: number;
  /** For the period that is not over: so far. */
  isMet: boolean;
}

/** Days read by one query. Pages grow, since most streaks are short. */
const PAGE_DAYS = { first: 14, largest: 112 };

/** Eight glasses of 8 fl oz must make 64, though each is stored in millilitres. */
const ROUNDING = 1e-9;

export const daysPer = ({ per }: Pick<KnownGoal, "per">): number => (per === "week" ? 7 : 1);

function judge(goal: KnownGoal, from: Day, totals: Map<Day, number>): GoalPeriod {
  const to = from + daysPer(goal) - 1;
  let total = 0;
  for (let day = from; day <= to; day++) total += totals.get(day) ?? 0;
  const target = targetOn(goal, from);
  const isMet =
    goal.type === "atLeast" ? total >= target * (1 - ROUNDING) : total <= target * (1 + ROUNDING);
  return { from, to, total, target, isMet };
}

/**
 * The current period and those before it, newest first, until `isEnough` or the limit. An upper
 * limit starts when it was set, since an empty day before then only means that nobody was logging.
 */
export async function readPeriods(
  session: Session,
  tracker: TrackerWithFields,
  goal: KnownGoal,
  isEnough: (past: GoalPeriod) => boolean = () => false,
): Promise<{ current: GoalPeriod; past: GoalPeriod[] }> {
  const today = todayOf(tracker, session.now);
  const step = daysPer(goal);
  const start = periodOf(goal, today).from;
  const limit = start - GOAL_LIMITS.periods[goal.per] * step;
  const set = Math.min(start, periodOf(goal, goal.targets[0].from).from);
  const oldest = goal.type === "atMost" ? Math.max(limit, set) : limit;

  let pageDays = PAGE_DAYS.first;
  let pageFrom = Math.max(oldest, start - pageDays);
  let totals = await totalsByDay(session, tracker, goal, { from: pageFrom, to: today });
  const current = judge(goal, start, totals);
  const past: GoalPeriod[] = [];
  for (let from = start - step; from >= oldest; from -= step) {
    if (from < pageFrom) {
      await session.giveWay();
      pageDays = Math.min(2 * pageDays, PAGE_DAYS.largest);
      const to = pageFrom - 1;
      pageFrom = Math.max(oldest, pageFrom - pageDays);
      totals = await totalsByDay(session, tracker, goal, { from: pageFrom, to });
    }
    const period = judge(goal, from, totals);
    past.push(period);
    if (isEnough(period)) break;
  }
  return { current, past };
}
