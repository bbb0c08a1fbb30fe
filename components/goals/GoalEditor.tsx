import { Redirect } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { DurationInput } from "@/components/entry/DurationInput";
import { GoalPreview } from "@/components/goals/GoalPreview";
import { GoalRuleInputs } from "@/components/goals/GoalRuleInputs";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { TextField } from "@/components/ui/TextField";
import type { KnownGoal } from "@/constants/goals";
import type { TrackerWithFields } from "@/constants/model";
import { useGoalForm } from "@/hooks/useGoalForm";
import { goalsHref } from "@/hooks/useGoals";
import { canCount, inputOf, knownGoals, summedFields } from "@/services/goals/rules";
import { canManage } from "@/services/trackers/access";

export function GoalEditor({ tracker, goalId }: { tracker: TrackerWithFields; goalId?: string }) {
  // Read once, so that neither a save nor a sync changes the form under the user.
  const [saved] = useState(() => knownGoals(tracker).find(({ id }) => id === goalId));
  if (!canManage(tracker) || (goalId && !saved)) return <Redirect href={goalsHref(tracker.id)} />;
  return <Form tracker={tracker} saved={saved} />;
}

function Form({ tracker, saved }: { tracker: TrackerWithFields; saved?: KnownGoal }) {
  const { t } = useTranslation(["goals", "common"]);
  const { form, change, amountError, draft, save, remove } = useGoalForm(tracker, saved);
  const isPaused = !!saved && !canCount(tracker, saved);
  const hasTarget = form.type !== "daysSince" && !isPaused;
  const [field] = summedFields(tracker.fields, form);
  const target = {
    label: t(form.type === "atMost" ? "editor.limit" : "editor.target"),
    hint: saved && t(`editor.fromNow.${form.per}`),
    error: amountError,
  };
  const deletion = saved && { label: t("editor.delete"), onPress: () => remove(saved.id) };
  return (
    <Screen
      cancel
      title={t(saved ? "edit" : "new")}
      subtitle={tracker.name}
      backTo={goalsHref(tracker.id)}
      actions={deletion && hasTarget ? [{ icon: "delete-outline", ...deletion }] : []}
      footer={
        deletion && !hasTarget ? (
          <Button grow destructive mode="tonal" {...deletion} />
        ) : (
          <Button grow label={t("common:save")} onPress={save} />
        )
      }
    >
      {saved ? (
        <GoalPreview tracker={tracker} goal={draft ?? inputOf(saved)} />
      ) : (
        <GoalRuleInputs tracker={tracker} form={form} change={change} />
      )}
      {isPaused && <Notice icon="pause-circle-outline" message={t("paused")} />}
      {hasTarget && field?.type === "duration" && (
        <DurationInput
          {...target}
          parts={Array.isArray(form.amount) ? form.amount : []}
          onChange={(amount) => change({ amount })}
        />
      )}
      {hasTarget && field?.type !== "duration" && (
        <TextField
          {...target}
          suffix={field?.unit}
          inputMode={field ? "decimal" : "numeric"}
          selectTextOnFocus
          value={String(form.amount ?? "")}
          onChangeText={(amount) => change({ amount })}
        />
      )}
      {!saved && draft && <GoalPreview tracker={tracker} goal={draft} />}
    </Screen>
  );
}
