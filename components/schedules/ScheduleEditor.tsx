import { Redirect } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { MatchInputs } from "@/components/schedules/MatchInputs";
import { RuleInputs } from "@/components/schedules/RuleInputs";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { TextField } from "@/components/ui/TextField";
import type { Rule, Schedule } from "@/constants/schedule";
import type { StoredTracker } from "@/db/trackers";
import { goBack } from "@/hooks/goBack";
import { useAppContext } from "@/hooks/useAppContext";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useFormat } from "@/hooks/useFormat";
import { useAttempt } from "@/hooks/useProblemText";
import { useScheduleForm } from "@/hooks/useScheduleForm";
import { blankForm, formOf } from "@/services/schedules/form";
import { isKnown } from "@/services/schedules/match";
import { type Purpose, purposeOf, purposesOf } from "@/services/schedules/purposes";
import { deleteSchedule, saveSchedule } from "@/services/schedules/save";
import { canManage } from "@/services/trackers/access";
import { confirm } from "@/stores/dialogs";
import { showSnackbar } from "@/stores/snackbar";

const listOf = ({ id }: StoredTracker) => `/tracker/${id}/schedules` as const;

/** `open` is the id of a schedule to edit, or the key of a purpose to start one from. */
export function ScheduleEditor({ tracker, open }: { tracker: StoredTracker; open?: string }) {
  // Read once, so that neither a save nor a sync changes the form under the user.
  const [{ saved, purpose }] = useState(() => {
    const saved = tracker.schedules.filter(isKnown).find(({ id }) => id === open);
    const blank = purposesOf(tracker.fields).find(({ key }) => key === open);
    return { saved, purpose: saved ? purposeOf(tracker.fields, saved) : blank };
  });
  if (!purpose || !canManage(tracker)) return <Redirect href={listOf(tracker)} />;
  return <Form tracker={tracker} purpose={purpose} saved={saved} />;
}

interface FormProps {
  tracker: StoredTracker;
  purpose: Purpose;
  saved?: Schedule<Rule>;
}

function Form({ tracker, purpose, saved }: FormProps) {
  const { t } = useTranslation(["schedules", "common"]);
  const ctx = useAppContext();
  const attempt = useAttempt();
  const { decimalMark } = useFormat();
  const { state, isDirty, submit } = useScheduleForm(tracker, () =>
    saved
      ? formOf(tracker.fields, saved, purpose, decimalMark)
      : blankForm(ctx.newId(), purpose.key === "feed" ? t("feedLabel") : "", purpose),
  );
  const release = useDiscardGuard(isDirty);
  const [isBusy, setIsBusy] = useState(false);

  async function finishWith(write: Promise<void>, message: string) {
    setIsBusy(true);
    if (!(await attempt(write.then(() => true)))) return setIsBusy(false);
    release();
    showSnackbar(message);
    goBack(listOf(tracker));
  }

  async function save() {
    const schedule = submit();
    if (schedule) await finishWith(saveSchedule(ctx, tracker.id, schedule), t("editor.saved"));
    else showSnackbar(t("editor.notSaved"));
  }

  async function remove() {
    const isSure = await confirm({
      title: t("editor.deleteTitle"),
      message: t("editor.deleteMessage"),
      confirmLabel: t("common:delete"),
      destructive: true,
    });
    if (!isSure) return;
    await finishWith(deleteSchedule(ctx, tracker.id, state.form.id), t("editor.deleted"));
  }

  return (
    <Screen
      cancel
      title={t(`purpose.${purpose.key}.name`)}
      subtitle={tracker.name}
      backTo={listOf(tracker)}
      actions={saved && [{ icon: "delete-outline", label: t("editor.delete"), onPress: remove }]}
      footer={<Button grow label={t("common:save")} busy={isBusy} onPress={save} />}
    >
      <MatchInputs tracker={tracker} purpose={purpose} {...state} />
      <RuleInputs fields={tracker.fields} purpose={purpose} {...state} />
      {purpose.key === "other" && (
        <TextField
          label={t("editor.label")}
          value={state.form.label}
          onChangeText={(label) => state.change({ label })}
          error={state.errorAt("label")}
        />
      )}
      <Notice
        icon="bell-off-outline"
        message={t(purpose.key === "medicine" ? "editor.noAdvice" : "nothingRings")}
      />
    </Screen>
  );
}
