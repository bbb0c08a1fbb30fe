import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SECRET_INPUT } from "@/components/account/secretInput";
import { TextField } from "@/components/ui/TextField";
import type { TypedWords } from "@/hooks/useBackupWords";
import { typedWords } from "@/services/crypto/recoveryWords";

export function WordsField({ words }: { words: TypedWords }) {
  const { t } = useTranslation("account");
  return (
    <TextField
      multiline
      {...SECRET_INPUT}
      label={t("link.words")}
      hint={t("link.wordsHint", { typed: typedWords(words.text).length })}
      error={words.error}
      value={words.text}
      onChangeText={words.setText}
      style={styles.field}
    />
  );
}

const styles = StyleSheet.create({ field: { minHeight: 180 } });
