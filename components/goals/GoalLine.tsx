import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GoalRing } from "@/components/goals/GoalRing";
import { useGoalLook } from "@/components/goals/useGoalLook";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { TrackerTint } from "@/components/ui/TrackerTint";
import { SPACE } from "@/components/ui/theme";
import type { KnownGoal } from "@/constants/goals";
import type { TrackerWithFields } from "@/constants/model";
import { useGoalQuery } from "@/hooks/useGoals";
import { loadProgress } from "@/services/goals/progress";

/** A goal's progress and streak, on two lines from the start, so that nothing below it moves. */
export function GoalLine({ tracker, goal }: { tracker: TrackerWithFields; goal: KnownGoal }) {
  const { t } = useTranslation("goals");
  const [progress] = useGoalQuery(tracker, goal, loadProgress);
  const { name, color, rule, standing, streakLength, ring } = useGoalLook(tracker, goal, progress);
  const streak = streakLength && t("streakOf", { length: streakLength });
  const about = [name !== tracker.name && name, streak].filter(Boolean).join(" · ");
  return (
    <TrackerTint color={color}>
      <View accessible style={styles.line}>
        <GoalRing {...ring} />
        <View style={styles.text}>
          <Text variant="strong" style={styles.digits}>
            {standing}
          </Text>
          <View style={styles.about}>
            <Text variant="small" tone="muted" style={styles.text}>
              {about || (goal.type === "daysSince" ? name : rule)}
            </Text>
            {streak && <Icon name="fire" size={16} tone="accent" />}
          </View>
        </View>
      </View>
    </TrackerTint>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
  text: { flexShrink: 1 },
  about: { flexDirection: "row", alignItems: "center", gap: 2 },
  digits: { fontVariant: ["tabular-nums"] },
});
