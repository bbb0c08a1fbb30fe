import { useTranslation } from "react-i18next";
import { WordsField } from "@/components/backup/WordsField";
import { Button } from "@/components/ui/Button";
import { useTypedWords } from "@/hooks/useBackupWords";
import { unwrapKeys } from "@/services/device/wrappedKeys";
import { launch } from "@/stores/shell";

async function unlock(seed: Uint8Array) {
  const isRight = await unwrapKeys(seed);
  if (isRight) await launch();
  return isRight;
}

/** Opens the data on a phone whose secure store has lost its keys. */
export function UnlockWithWords() {
  const { t } = useTranslation("backup");
  const words = useTypedWords(unlock, t("unlock.wrongWords"));
  return (
    <>
      <WordsField words={words} />
      <Button label={t("unlock.action")} busy={words.isBusy} onPress={words.submit} />
    </>
  );
}
