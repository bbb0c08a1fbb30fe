import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Row } from "@/components/ui/Row";
import { useMayBeCleared, useProtection } from "@/hooks/useBackupStatus";
import { useFormat } from "@/hooks/useFormat";
import { dayOf, momentAt } from "@/utils/time";

/** Says how the data is protected, and since when. */
export function BackupRow() {
  const { t } = useTranslation("backup");
  const { date } = useFormat();
  const protection = useProtection();
  const mayBeCleared = useMayBeCleared();
  const on = (instant: number) => ({ date: date(dayOf(momentAt(instant))) });
  const ways = [
    protection?.lastBackup && t("status.file", on(protection.lastBackup.madeAt)),
    protection?.syncedAt && t("status.synced", on(protection.syncedAt)),
  ].filter(Boolean);
  const lines = [
    ...(ways.length > 0 ? ways : [t("status.none")]),
    mayBeCleared && t("status.mayBeCleared"),
  ];
  return (
    <Row
      icon="shield-refresh-outline"
      label={t("title")}
      detail={protection && lines.filter(Boolean).join("\n")}
      onPress={() => router.navigate("/backup")}
    />
  );
}

export function RestoreRow() {
  const { t } = useTranslation("backup");
  return (
    <Row
      icon="backup-restore"
      label={t("restore.title")}
      onPress={() => router.navigate("/backup/restore")}
    />
  );
}
