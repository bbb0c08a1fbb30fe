import type { TrackerWithFields } from "@/constants/model";
import type { Session } from "@/db/database";
import { totalsByDay } from "@/db/goals";
import { loadProgress } from "@/services/goals/progress";
import { currentGoals, includesDoses, newGoal } from "@/services/goals/rules";
import { streakLength } from "@/services/goals/wording";
import type { Figure } from "@/services/insights/model";
import { todayOf } from "@/services/insights/periods";
import { amountOf, COUNT, figure, present, say, sayCount } from "@/services/insights/phrases";
import { sum } from "@/utils/numbers";

const RECENT_DAYS = 30;
const EVERY_ENTRY = { kind: null, fieldIds: [] };

/** A tracker with goals has streaks of its own, and doses have none. */
async function daysInARow(session: Session, tracker: TrackerWithFields): Promise<Figure | null> {
  if (currentGoals(tracker).length > 0 || includesDoses(tracker, null)) return null;
  const daily = newGoal(
    { type: "atLeast", per: "day", amount: 1, ...EVERY_ENTRY },
    { id: "", today: todayOf(tracker, session.now) },
  );
  const { streak } = await loadProgress(session, tracker, daily);
  if (streak.length < 2) return null;
  return { id: "daysInARow", label: say("goals:inARow"), value: streakLength("day", streak) };
}

/** How often any tracker is used, most telling first. None of them is a zero. */
export async function activityFigures(session: Session, tracker: TrackerWithFields) {
  const to = todayOf(tracker, session.now);
  const counts = await totalsByDay(session, tracker, EVERY_ENTRY, {
    from: to - RECENT_DAYS + 1,
    to,
  });
  const [today = 0, recent] = [counts.get(to), sum([...counts.values()])];
  return present<Figure>([
    counts.has(to - 1) && (await daysInARow(session, tracker)),
    today > 0 && figure("entriesToday", amountOf(COUNT, today)),
    recent > today && {
      id: "recentEntries",
      label: sayCount("goals:pastDays", RECENT_DAYS),
      value: sayCount("entries", recent),
    },
  ]);
}
