import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import { SECRET_INPUT } from "@/components/account/secretInput";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { useAppContext } from "@/hooks/useAppContext";
import { useSyncTask } from "@/hooks/useSyncTask";
import { confirmRecoveryWords, positionsToConfirm } from "@/services/account/recovery";
import { showSnackbar } from "@/stores/snackbar";

/** Asks for a few of the recovery words, to prove that they were written down. */
export function WordCheck({ onBack, onDone }: Record<"onBack" | "onDone", () => void>) {
  const ctx = useAppContext();
  const { t } = useTranslation("account");
  const task = useSyncTask();
  const [answers, setAnswers] = useState<Record<number, string>>(() =>
    Object.fromEntries(positionsToConfirm().map((position) => [position, ""])),
  );
  const inputs = useRef<(TextInput | null)[]>([]);
  const asked = Object.entries(answers);
  const wrongPosition = task.params?.position;

  const submit = () =>
    task.run(async () => {
      await confirmRecoveryWords(ctx, answers);
      showSnackbar(t("recovery.done"));
      onDone();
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
      {asked.map(([position, typed], index) => (
        <TextField
          key={position}
          ref={(input) => {
            inputs.current[index] = input;
          }}
          {...SECRET_INPUT}
          autoFocus={index === 0}
          returnKeyType={index < asked.length - 1 ? "next" : "done"}
          blurOnSubmit={false}
          label={t("recovery.word", { position })}
          error={wrongPosition === Number(position) ? task.error : undefined}
          value={typed}
          onChangeText={(text) => {
            task.clear();
            setAnswers({ ...answers, [position]: text });
          }}
          onSubmitEditing={() => {
            const next = inputs.current[index + 1];
            if (next) next.focus();
            else void submit();
          }}
        />
      ))}
      {task.error && !wrongPosition ? <Notice kind="error" message={task.error} /> : null}
    </Screen>
  );
}
