import { useTranslation } from "react-i18next";
import { RestoreRow } from "@/components/backup/BackupRows";
import { JobProgress } from "@/components/backup/JobProgress";
import { MadeBackupStep } from "@/components/backup/MadeBackupStep";
import { ProtectionRows, showWords } from "@/components/backup/ProtectionRows";
import { Button } from "@/components/ui/Button";
import { LeadCard, RowGroup } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { useAppContext } from "@/hooks/useAppContext";
import { useBackupKey } from "@/hooks/useBackupKey";
import { useJobOutcome } from "@/hooks/useBackupOutcome";
import { useMayBeCleared, useProtection } from "@/hooks/useBackupStatus";
import { useFormat } from "@/hooks/useFormat";
import { useAttempt } from "@/hooks/useProblemText";
import { closeBackup, makeBackup, useBackup } from "@/stores/backup";
import { dayOf, momentAt } from "@/utils/time";

export function BackupScreen() {
  const ctx = useAppContext();
  const { t } = useTranslation("backup");
  const { date } = useFormat();
  const attempt = useAttempt();
  const state = useBackup();
  const key = useBackupKey();
  const protection = useProtection();
  const mayBeCleared = useMayBeCleared();
  useJobOutcome(useBackup, closeBackup, "backup");

  if (state.step === "running") return <JobProgress job="backup" running={state} />;
  if (state.step !== "idle") return <MadeBackupStep made={state} />;
  if (key === undefined || !protection) return <Screen title={t("title")} backTo="/settings" />;

  const { lastBackup, syncedAt } = protection;
  const { problem } = state;
  const footer = key?.isConfirmed ? (
    <Button grow icon="export-variant" label={t("backUpNow")} onPress={() => makeBackup(ctx)} />
  ) : (
    <Button
      grow
      icon="key-outline"
      label={t("key.setUp")}
      onPress={() => attempt(showWords(ctx, { areNew: !key }))}
    />
  );
  return (
    <Screen title={t("title")} backTo="/settings" footer={footer}>
      {problem && problem !== "cancelled" && (
        <Notice kind="error" title={t("notMade")} message={t(`problems.${problem}`)} />
      )}
      <LeadCard
        label={t("last")}
        value={lastBackup ? date(dayOf(momentAt(lastBackup.madeAt))) : t("never")}
        detail={t("about")}
      />
      {lastBackup && key && lastBackup.userId !== key.userId && (
        <Notice kind="warning" icon="key-outline" message={t("whichWords.changed")} />
      )}
      {mayBeCleared && <Notice kind="warning" message={t("mayBeCleared")} />}
      <ProtectionRows recoveryKey={key} syncedAt={syncedAt} />
      <RowGroup>
        <RestoreRow />
      </RowGroup>
    </Screen>
  );
}
