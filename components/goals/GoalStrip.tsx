import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { GoalLine } from "@/components/goals/GoalLine";
import { Touchable } from "@/components/ui/Touchable";
import { RADIUS, SPACE, useAppTheme } from "@/components/ui/theme";
import type { TrackerWithFields } from "@/constants/model";
import { goalsHref } from "@/hooks/useGoals";
import { currentGoals } from "@/services/goals/rules";

/** A tracker's goals in one row, which scrolls sideways. Each opens the Goals screen. */
export function GoalStrip({ tracker }: { tracker: TrackerWithFields }) {
  const { t } = useTranslation("goals");
  const { colors } = useAppTheme();
  const goals = currentGoals(tracker);
  if (goals.length === 0) return null;
  const outline = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t("title")}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.row}
    >
      {goals.map((goal) => (
        <Touchable
          key={goal.id}
          onPress={() => router.navigate(goalsHref(tracker.id))}
          style={[styles.goal, outline]}
        >
          <GoalLine tracker={tracker} goal={goal} />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  row: { flexGrow: 1, gap: SPACE.sm },
  goal: {
    flexGrow: 1,
    paddingVertical: 6,
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
});
