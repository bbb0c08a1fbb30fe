import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { RecoveryWords } from "@/components/account/RecoveryWords";
import { SECRET_INPUT } from "@/components/account/secretInput";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { goBack } from "@/hooks/goBack";
import { useAppContext } from "@/hooks/useAppContext";
import { useSyncTask } from "@/hooks/useSyncTask";
import {
  confirmRecoveryWords,
  positionsToConfirm,
  recoveryWords,
} from "@/services/account/recovery";
import { showSnackbar } from "@/stores/snackbar";

const leave = () => goBack("/account");

export function RecoveryScreen() {
  const ctx = useAppContext();
  const { t } = useTranslation("account");
  const [words, setWords] = useState<string[] | null>();
  const [isChecking, setChecking] = useState(false);
  useEffect(() => void recoveryWords(ctx).then(setWords), [ctx]);

  if (words === undefined) return null;
  if (isChecking) return <WordCheck onBack={() => setChecking(false)} />;
  const footer = words && (
    <>
      <Button mode="text" label={t("recovery.later")} onPress={leave} />
      <Button grow label={t("recovery.written")} onPress={() => setChecking(true)} />
    </>
  );
  return (
    <Screen title={t("recovery.title")} backTo="/account" footer={footer}>
      {words ? (
        <>
          <Text>{t("recovery.intro")}</Text>
          <RecoveryWords words={words} />
          <Notice icon="eye-off-outline" message={t("recovery.warning")} />
        </>
      ) : (
        <EmptyState
          icon="key-outline"
          title={t("recovery.goneTitle")}
          message={t("recovery.gone")}
        />
      )}
    </Screen>
  );
}

function WordCheck({ onBack }: { onBack: () => void }) {
  const ctx = useAppContext();
  const { t } = useTranslation("account");
  const task = useSyncTask();
  const [answers, setAnswers] = useState<Record<number, string>>(() =>
    Object.fromEntries(positionsToConfirm().map((position) => [position, ""])),
  );
  const wrongPosition = task.params?.position;

  const submit = () =>
    task.run(async () => {
      await confirmRecoveryWords(ctx, answers);
      showSnackbar(t("recovery.done"));
      leave();
    });

  return (
    <Screen
      title={t("recovery.title")}
      onBack={onBack}
      footer={
        <>
          <Button mode="text" label={t("recovery.showAgain")} onPress={onBack} />
          <Button grow label={t("recovery.confirm")} busy={task.isBusy} onPress={submit} />
        </>
      }
    >
      <Text>{t("recovery.check")}</Text>
      {Object.entries(answers).map(([position, typed]) => (
        <TextField
          key={position}
          {...SECRET_INPUT}
          label={t("recovery.word", { position })}
          error={wrongPosition === Number(position) ? task.error : undefined}
          value={typed}
          onChangeText={(text) => setAnswers({ ...answers, [position]: text })}
          onSubmitEditing={submit}
        />
      ))}
      {task.error && !wrongPosition ? <Notice kind="error" message={task.error} /> : null}
    </Screen>
  );
}
