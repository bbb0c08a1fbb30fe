import { Redirect } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { MatchInputs } from "@/components/schedules/MatchInputs";
import { NextTimes } from "@/components/schedules/NextTimes";
import { RegularOrAsNeeded } from "@/components/schedules/RegularOrAsNeeded";
import { RuleInputs } from "@/components/schedules/RuleInputs";
import { SupplyInputs } from "@/components/schedules/SupplyInputs";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { TextField } from "@/components/ui/TextField";
import type { StoredTracker } from "@/db/trackers";
import { schedulesHref } from "@/hooks/navigation";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { type ScheduleEditing, useScheduleForm } from "@/hooks/useScheduleForm";
import { supplyLeft } from "@/services/medicines/supply";
import { isKnown } from "@/services/schedules/match";
import { purposeOf, purposesOf } from "@/services/schedules/purposes";
import { canManage } from "@/services/trackers/access";

/** `open` is the id of a schedule to edit, or the key of a purpose to start one from. */
export function ScheduleEditor({ tracker, open }: { tracker: StoredTracker; open?: string }) {
  // Read once, so that neither a save nor a sync changes the form under the user.
  const [{ saved, purpose }] = useState(() => {
    const saved = tracker.schedules.filter(isKnown).find(({ id }) => id === open);
    const blank = purposesOf(tracker).find(({ key }) => key === open);
    return { saved, purpose: saved ? purposeOf(tracker, saved) : blank };
  });
  const left = useLiveQuery(
    async (session) => (saved ? supplyLeft(session, tracker, saved) : null),
    { ignoresCommits: true },
  );
  if (!purpose || !canManage(tracker)) return <Redirect href={schedulesHref(tracker.id)} />;
  if (saved?.supply && left === undefined) return null;
  return <Form tracker={tracker} purpose={purpose} saved={saved} left={left} />;
}

function Form(editing: ScheduleEditing) {
  const { tracker, purpose, saved } = editing;
  const { t } = useTranslation(["schedules", "common"]);
  const { state, save, remove, draft } = useScheduleForm(editing);
  const isMedicine = purpose.key === "medicine";
  const hasSupply = isMedicine || state.form.type === "asNeeded" || !!saved?.supply;
  return (
    <Screen
      cancel
      title={t(`purpose.${purpose.key}.name`)}
      subtitle={tracker.name}
      backTo={schedulesHref(tracker.id)}
      actions={saved && [{ icon: "delete-outline", label: t("editor.delete"), onPress: remove }]}
      footer={<Button grow label={t("common:save")} onPress={save} />}
    >
      {isMedicine && <RegularOrAsNeeded {...state} />}
      {(!isMedicine || state.form.type !== null) && (
        <MatchInputs tracker={tracker} purpose={purpose} {...state} />
      )}
      <RuleInputs fields={tracker.fields} purpose={purpose} {...state} />
      {draft && <NextTimes tracker={tracker} draft={draft} />}
      {draft && hasSupply && <SupplyInputs {...state} />}
      {purpose.key === "other" && (
        <TextField
          label={t("editor.label")}
          value={state.form.label}
          onChangeText={(label) => state.change({ label })}
          error={state.errorAt("label")}
        />
      )}
      {isMedicine && <Notice message={t("editor.noAdvice")} />}
    </Screen>
  );
}
