import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { RowGroup } from "@/components/ui/Card";
import { Dialog } from "@/components/ui/Dialog";
import { Notice } from "@/components/ui/Notice";
import { Row } from "@/components/ui/Row";
import { TextField } from "@/components/ui/TextField";
import { useAppContext } from "@/hooks/useAppContext";
import { useSyncTask } from "@/hooks/useSyncTask";
import { deleteSyncedData, replaceKeys } from "@/services/account/deletion";
import { signOut } from "@/services/account/signIn";
import type { Account } from "@/services/account/store";
import { showSnackbar } from "@/stores/snackbar";
import { engineOf } from "@/stores/syncEngine";

type Step = "signOut" | "replace" | "erase";

export const showRecoveryKey = () => router.navigate("/account/recovery");

export function AccountRows({ account }: { account: Account }) {
  const { t } = useTranslation("account");
  const [asked, setAsked] = useState<Step>();
  const opens = (step: Step) => ({
    label: t(`${step}.action`),
    trailing: null,
    onPress: () => setAsked(step),
  });
  return (
    <>
      <RowGroup title={t("groups.account")}>
        <Row icon="account-outline" label={account.contact} detail={account.relayUrl} />
        <Row
          icon="key-outline"
          label={t("recovery.title")}
          detail={t(account.hasUnconfirmedWords ? "recovery.unconfirmed" : "recovery.confirmed")}
          onPress={showRecoveryKey}
        />
        <Row icon="logout" {...opens("signOut")} />
      </RowGroup>
      <RowGroup title={t("groups.safety")}>
        <Row icon="key-change" detail={t("replace.detail")} {...opens("replace")} />
        <Row
          destructive
          icon="cloud-remove-outline"
          detail={t("erase.detail")}
          {...opens("erase")}
        />
      </RowGroup>
      {asked && <StepDialog step={asked} onClose={() => setAsked(undefined)} />}
    </>
  );
}

/** Stays open until the step is done, to show that it is running or why it failed. */
function StepDialog({ step, onClose }: { step: Step; onClose: () => void }) {
  const ctx = useAppContext();
  const { t } = useTranslation(["account", "common"]);
  const task = useSyncTask();
  const [signUpCode, setSignUpCode] = useState("");
  const isCodeRefused = task.code === "signUpCodeNeeded";

  async function take() {
    const engine = engineOf(ctx);
    if (step === "replace") await replaceKeys(engine, signUpCode);
    else await (step === "erase" ? deleteSyncedData : signOut)(engine);
    onClose();
    showSnackbar(t(`${step}.done`));
    if (step === "replace") showRecoveryKey();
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
      {(isCodeRefused || signUpCode !== "") && (
        <TextField
          label={t("signIn.signUpCode")}
          error={isCodeRefused ? task.error : undefined}
          autoCapitalize="none"
          autoCorrect={false}
          value={signUpCode}
          onChangeText={setSignUpCode}
        />
      )}
      {task.error && !isCodeRefused ? <Notice kind="error" message={task.error} /> : null}
    </Dialog>
  );
}
