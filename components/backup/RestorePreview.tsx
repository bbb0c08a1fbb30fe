import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Contents } from "@/components/backup/Contents";
import { Button } from "@/components/ui/Button";
import { LeadCard } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useAppContext } from "@/hooks/useAppContext";
import { useBackupKey } from "@/hooks/useBackupKey";
import { useFormat } from "@/hooks/useFormat";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { totalOf } from "@/services/backup/format";
import { planRestore } from "@/services/backup/plan";
import { closeRestore, type OpenedBackup, restore } from "@/stores/backup";
import { isSignedIn, useSync } from "@/stores/sync";
import { momentAt } from "@/utils/time";

/** What the file holds, and what a restore would do with each tracker. */
export function RestorePreview({ backup }: { backup: OpenedBackup }) {
  const ctx = useAppContext();
  const { t } = useTranslation("backup");
  const { dateTime } = useFormat();
  const key = useBackupKey();
  const isSyncing = useSync(isSignedIn);
  const { trackers, createdAt, wasSynced } = backup.manifest;
  const plans = useLiveQuery((session) => planRestore(session, trackers), {}, createdAt);

  function noteFor(trackerId: string) {
    const plan = plans?.find(({ tracker }) => tracker.id === trackerId);
    if (!plan) return;
    return t(`plan.${plan.action === "copy" && plan.tracker.isOwn ? "add" : plan.action}`);
  }

  return (
    <Screen
      title={t("restore.title")}
      subtitle={backup.file.name}
      onBack={closeRestore}
      footer={<Button grow label={t("restore.action")} onPress={() => restore(ctx, backup)} />}
    >
      <LeadCard
        label={t("restore.holds")}
        value={t("contents.entries", { count: totalOf(trackers, "entries") })}
        detail={t("restore.madeAt", { date: dateTime(momentAt(createdAt)) })}
      />
      {wasSynced && !isSyncing && (
        <Notice
          kind="warning"
          message={t("restore.signInFirst")}
          action={{ label: t("restore.signIn"), onPress: () => router.navigate("/account") }}
        />
      )}
      <Contents trackers={trackers} noteFor={noteFor} />
      <Text variant="small" tone="muted">
        {t("restore.rule")}
        {!wasSynced &&
          key !== undefined &&
          !key?.isConfirmed &&
          !key?.hasAccount &&
          ` ${t("restore.takesWords")}`}
      </Text>
    </Screen>
  );
}
