import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui/Notice";
import type { GoalInput } from "@/constants/goals";
import { useWording } from "@/hooks/useWording";
import { goalName, type Named, ruleText } from "@/services/goals/wording";

/** A goal in words, before it is saved. */
export function GoalPreview({ tracker, goal }: { tracker: Named; goal: GoalInput }) {
  const { t } = useTranslation("goals");
  const word = useWording();
  return (
    <Notice
      icon="bullseye-arrow"
      title={word([t("goal"), goalName(tracker, goal)])}
      message={word(ruleText(tracker.fields, goal))}
    />
  );
}
