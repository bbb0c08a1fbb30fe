import { useTranslation } from "react-i18next";
import type { KnownGoal } from "@/constants/goals";
import type { TrackerWithFields } from "@/constants/model";
import { useWording } from "@/hooks/useWording";
import { type GoalProgress, isSafelyMet } from "@/services/goals/progress";
import { inputOf } from "@/services/goals/rules";
import { goalName, progressText, ruleText, streakLength } from "@/services/goals/wording";
import { kindFieldOf } from "@/services/trackers/fields";
import { lookOf } from "@/services/trackers/looks";

/** A goal's words, colour and ring. `progress` is undefined while it loads. */
export function useGoalLook(
  tracker: TrackerWithFields,
  goal: KnownGoal,
  progress: GoalProgress | undefined,
) {
  const { t } = useTranslation("goals");
  const word = useWording();
  const kindField = kindFieldOf(tracker.fields);
  const look = kindField && goal.kind !== null ? lookOf(kindField, goal.kind) : undefined;
  const { current, streak } = progress ?? {};
  const rule = word(ruleText(tracker.fields, inputOf(goal)));
  const standing = current
    ? word(progressText(tracker.fields, goal, current))
    : streak && t("since", { count: streak.length });
  const length = current && streak?.length ? word(streakLength(goal.per, streak)) : null;
  return {
    name: goalName(tracker, goal),
    color: look?.color,
    rule,
    standing: standing ?? rule,
    /** "30 days". Null with no streak, which is never pointed out. */
    streakLength: length,
    ring: {
      icon: look?.icon ?? tracker.icon,
      fraction: current?.total ? current.total / current.target : 0,
      isReached: !!current && isSafelyMet(goal, current),
    },
  };
}
