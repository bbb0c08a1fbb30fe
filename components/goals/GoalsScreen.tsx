import { useTranslation } from "react-i18next";
import { GoalCards } from "@/components/goals/GoalCards";
import { Button } from "@/components/ui/Button";
import { RowGroup } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { Notice } from "@/components/ui/Notice";
import { Row } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import type { TrackerWithFields } from "@/constants/model";
import { openGoalEditor } from "@/hooks/useGoals";
import { goalKinds } from "@/services/goals/form";
import { canCount, knownGoals } from "@/services/goals/rules";
import { goalName } from "@/services/goals/wording";
import { canManage } from "@/services/trackers/access";

export function GoalsScreen({ tracker }: { tracker: TrackerWithFields }) {
  const { t } = useTranslation("goals");
  const isOwner = canManage(tracker);
  const canHaveGoals = goalKinds(tracker).length > 0;
  const goals = knownGoals(tracker);
  const paused = goals.filter((goal) => !canCount(tracker, goal));
  const add = () => openGoalEditor(tracker.id);
  return (
    <Screen
      title={t("title")}
      subtitle={tracker.name}
      backTo={`/tracker/${tracker.id}`}
      footer={isOwner && canHaveGoals && <Button grow icon="plus" label={t("add")} onPress={add} />}
    >
      {goals.length === 0 && (
        <EmptyState
          icon="bullseye-arrow"
          title={t("empty.title")}
          message={t(canHaveGoals ? "empty.message" : "noDoses")}
        />
      )}
      <GoalCards tracker={tracker} />
      {paused.length > 0 && (
        <RowGroup>
          {paused.map((goal) => (
            <Row
              key={goal.id}
              icon="pause-circle-outline"
              label={goalName(tracker, goal)}
              detail={t("paused")}
              onPress={isOwner ? () => openGoalEditor(tracker.id, goal.id) : undefined}
            />
          ))}
        </RowGroup>
      )}
      {goals.length < (tracker.goals?.length ?? 0) && <Notice message={t("needsUpdate")} />}
      {!isOwner && <Notice icon="lock-outline" message={t("ownerOnly")} />}
    </Screen>
  );
}
