import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Points } from "@/components/account/Points";
import { Button } from "@/components/ui/Button";
import { Dialog } from "@/components/ui/Dialog";
import { Notice } from "@/components/ui/Notice";
import { TextField } from "@/components/ui/TextField";
import { useAppContext } from "@/hooks/useAppContext";
import { useSyncTask } from "@/hooks/useSyncTask";
import { deleteSyncedData, replaceKeys } from "@/services/account/deletion";
import { signOut } from "@/services/account/signIn";
import { showSnackbar } from "@/stores/snackbar";
import { engineOf } from "@/stores/syncEngine";

export type Step = "signOut" | "replace" | "erase";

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

/** Stays open until the step is done, to show that it is running or why it failed. */
export function StepDialog({ step, onDone, onClose }: Props) {
  const ctx = useAppContext();
  const { t } = useTranslation(["account", "common"]);
  const task = useSyncTask();
  const [signUpCode, setSignUpCode] = useState("");
  const isCodeRefused = task.code === "signUpCodeNeeded";

  async function take() {
    const engine = engineOf(ctx);
    if (step === "replace") await replaceKeys(engine, signUpCode);
    else await (step === "erase" ? deleteSyncedData : signOut)(engine);
    showSnackbar(t(`${step}.done`));
    onDone();
  }

  return (
    <Dialog
      title={t(`${step}.title`)}
      message={t(`${step}.message`)}
      onDismiss={() => task.isBusy || onClose()}
      actions={
        <>
          <Button mode="text" label={t("common:cancel")} disabled={task.isBusy} onPress={onClose} />
          <Button
            destructive={step !== "signOut"}
            label={t(step === "erase" ? "common:delete" : `${step}.action`)}
            busy={task.isBusy}
            onPress={() => task.run(take)}
          />
        </>
      }
    >
      {step !== "signOut" && (
        <Points points={EFFECTS.map(({ on, icon }) => ({ icon, text: t(`${step}.${on}`) }))} />
      )}
      {(isCodeRefused || signUpCode !== "") && (
        <TextField
          label={t("signIn.signUpCode")}
          hint={t("signIn.signUpCodeHint")}
          error={isCodeRefused ? task.error : undefined}
          autoCapitalize="none"
          autoCorrect={false}
          value={signUpCode}
          onChangeText={setSignUpCode}
          onSubmitEditing={() => task.run(take)}
        />
      )}
      {task.error && !isCodeRefused ? <Notice kind="error" message={task.error} /> : null}
    </Dialog>
  );
}
