import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui/Notice";
import { useBackupKey } from "@/hooks/useBackupKey";

/** Before the device's words change, says which words will open which backups. */
export function WhichWordsNotice({ change }: { change: "replace" | "join" }) {
  const { t } = useTranslation("backup");
  const key = useBackupKey();
  return key ? <Notice icon="key-outline" message={t(`whichWords.${change}`)} /> : null;
}
