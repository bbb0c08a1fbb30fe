import { useTranslation } from "react-i18next";
import { Points } from "@/components/account/Points";
import { WhichWordsNotice } from "@/components/backup/WhichWordsNotice";
import { Progress } from "@/components/sync/Progress";
import { Button } from "@/components/ui/Button";
import { Dialog } from "@/components/ui/Dialog";
import { Notice } from "@/components/ui/Notice";
import { TextField } from "@/components/ui/TextField";
import { type Step, useAccountStep } from "@/hooks/useAccountStep";
import { useSync } from "@/stores/sync";

const EFFECTS = [
  { on: "devices", icon: "devices" },
  { on: "members", icon: "account-multiple-outline" },
  { on: "joined", icon: "account-arrow-left-outline" },
] as const;

interface Props {
  step: Step;
  onDone: () => void;
  onClose: () => void;
}

function Downloading() {
  const { t } = useTranslation("account");
  const download = useSync(({ state }) => state.download);
  const count = useSync(({ state }) => state.photosToFetch);
  const photos = count > 0 ? ` ${t("status.photosToFetch", { count })}` : "";
  return (
    <>
      <Notice icon="cloud-download-outline" message={t("downloadFirst.message") + photos} />
      {download && <Progress label={t("status.download")} {...download} />}
    </>
  );
}

/** Stays open until the step is done, to show that it is running or why it failed. */
export function StepDialog({ step, onDone, onClose }: Props) {
  const { t } = useTranslation(["account", "common"]);
  const flow = useAccountStep(step, onDone);
  const { task, take, signUpCode, isDownloading, wouldLoseData } = flow;
  const isCodeRefused = task.code === "signUpCodeNeeded";
  const canClose = !task.isBusy || isDownloading;
  const action = t(step === "erase" ? "common:delete" : `${step}.action`);

  return (
    <Dialog
      title={t(`${step}.title`)}
      message={t(`${step}.message`)}
      onDismiss={() => canClose && onClose()}
      actions={
        <>
          <Button mode="text" label={t("common:cancel")} disabled={!canClose} onPress={onClose} />
          <Button
            destructive={step !== "signOut"}
            label={wouldLoseData ? t("downloadFirst.anyway") : action}
            busy={task.isBusy}
            onPress={take}
          />
        </>
      }
    >
      {isDownloading && <Downloading />}
      {task.error && !isCodeRefused ? <Notice kind="error" message={task.error} /> : null}
      {(isCodeRefused || signUpCode !== "") && (
        <TextField
          label={t("signIn.signUpCode")}
          hint={t("signIn.signUpCodeHint")}
          error={isCodeRefused ? task.error : undefined}
          autoCapitalize="none"
          autoCorrect={false}
          value={signUpCode}
          onChangeText={flow.setSignUpCode}
          onSubmitEditing={take}
        />
      )}
      {step !== "signOut" && (
        <Points points={EFFECTS.map(({ on, icon }) => ({ icon, text: t(`${step}.${on}`) }))} />
      )}
      {step === "replace" && <WhichWordsNotice change="replace" />}
    </Dialog>
  );
}
