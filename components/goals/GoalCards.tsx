import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GoalRing } from "@/components/goals/GoalRing";
import { useGoalLook } from "@/components/goals/useGoalLook";
import { YearGrid } from "@/components/goals/YearGrid";
import { IconButton } from "@/components/ui/Button";
import { Card, Divider, FigureRow } from "@/components/ui/Card";
import { Heading, Text } from "@/components/ui/Text";
import { TrackerTint } from "@/components/ui/TrackerTint";
import { SPACE } from "@/components/ui/theme";
import type { KnownGoal } from "@/constants/goals";
import type { TrackerWithFields } from "@/constants/model";
import { useFormat } from "@/hooks/useFormat";
import { openGoalEditor, useGoalQuery } from "@/hooks/useGoals";
import { useWording } from "@/hooks/useWording";
import { loadGoalHistory } from "@/services/goals/history";
import { currentGoals } from "@/services/goals/rules";
import { streakLength } from "@/services/goals/wording";
import { canManage } from "@/services/trackers/access";

function GoalCard({ tracker, goal }: { tracker: TrackerWithFields; goal: KnownGoal }) {
  const { t } = useTranslation("goals");
  const word = useWording();
  const format = useFormat();
  const [history, today] = useGoalQuery(tracker, goal, loadGoalHistory);
  const look = useGoalLook(tracker, goal, history);
  if (!history) return null;
  const { current, best, year, met } = history;
  const metOf = t(`metOf.${goal.per}`, { met, count: year.length });
  return (
    <TrackerTint color={look.color}>
      <Card>
        <View style={styles.heading}>
          <GoalRing {...look.ring} />
          <View style={styles.titles}>
            <Heading>{look.name}</Heading>
            <Text variant="small" tone="muted">
              {look.rule}
            </Text>
          </View>
          {canManage(tracker) && (
            <IconButton
              icon="pencil-outline"
              label={t("editNamed", { name: word([look.name, look.rule]) })}
              onPress={() => openGoalEditor(tracker.id, goal.id)}
              style={styles.edit}
            />
          )}
        </View>
        <Text variant="title">{look.standing}</Text>
        <Divider />
        {look.streakLength && <FigureRow label={t("streak")} value={look.streakLength} />}
        {best.length > 0 && (
          <FigureRow label={t("best")} value={word(streakLength(goal.per, best))} />
        )}
        {met > 0 && (
          <FigureRow
            label={t(`grid.met.${goal.type}`)}
            value={format.percent(met / year.length)}
            detail={metOf}
          />
        )}
        <YearGrid
          goal={goal}
          periods={goal.type === "atLeast" && current ? [current, ...year] : year}
          today={today}
          summary={metOf}
        />
      </Card>
    </TrackerTint>
  );
}

/** Each goal with its best streak, its rate and its year. */
export const GoalCards = ({ tracker }: { tracker: TrackerWithFields }) =>
  currentGoals(tracker).map((goal) => <GoalCard key={goal.id} tracker={tracker} goal={goal} />);

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
  titles: { flex: 1 },
  edit: { margin: -SPACE.sm },
});
