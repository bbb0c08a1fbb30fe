import { Redirect } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { CodeField } from "@/components/account/CodeField";
import { SECRET_INPUT } from "@/components/account/secretInput";
import { WhichWordsNotice } from "@/components/backup/WhichWordsNotice";
import { Button } from "@/components/ui/Button";
import { ChipGrid } from "@/components/ui/ChipGrid";
import { Screen } from "@/components/ui/Screen";
import { TextField } from "@/components/ui/TextField";
import { useDeviceLink } from "@/hooks/useDeviceLink";
import { typedWords } from "@/services/crypto/recoveryWords";
import type { SignInAttempt } from "@/services/relay/session";
import { useSignInAttempt } from "@/stores/signIn";

export function DeviceLinkScreen() {
  const [attempt] = useState(() => useSignInAttempt.getState().attempt);
  return attempt ? <LinkForm attempt={attempt} /> : <Redirect href="/account" />;
}

function LinkForm({ attempt }: { attempt: SignInAttempt }) {
  const { t } = useTranslation("account");
  const { task, withCode, withWords, withQr } = useDeviceLink(attempt);
  const [way, setWay] = useState<"code" | "words">("code");
  const [code, setCode] = useState("");
  const [words, setWords] = useState("");
  const submit = () => (way === "code" ? withCode(code) : withWords(words));
  const clearing =
    <Value,>(set: (value: Value) => void) =>
    (value: Value) => {
      task.clear();
      set(value);
    };

  return (
    <Screen
      title={t("link.title")}
      subtitle={attempt.contact}
      backTo="/account"
      footer={<Button grow label={t("link.action")} busy={task.isBusy} onPress={submit} />}
    >
      <ChipGrid
        label={t("link.with")}
        columns={2}
        options={[
          { value: "code", label: t("link.code") },
          { value: "words", label: t("recovery.short") },
        ]}
        value={way}
        onChange={clearing<typeof way>(setWay)}
      />
      {way === "code" ? (
        <CodeField
          label={t("link.code")}
          placeholder="XXXX-XXXX-XXXX-XXXX-XXXX"
          hint={t("link.codeHint")}
          error={task.error}
          value={code}
          onChangeText={clearing<string>(setCode)}
          onSubmitEditing={submit}
          onScan={withQr}
        />
      ) : (
        <TextField
          multiline
          {...SECRET_INPUT}
          label={t("link.words")}
          hint={t("link.wordsHint", { typed: typedWords(words).length })}
          error={task.error}
          value={words}
          onChangeText={clearing<string>(setWords)}
          style={styles.words}
        />
      )}
      <WhichWordsNotice change="join" />
    </Screen>
  );
}

const styles = StyleSheet.create({ words: { minHeight: 180 } });
