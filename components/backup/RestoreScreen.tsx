import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { JobProgress } from "@/components/backup/JobProgress";
import { RestorePreview } from "@/components/backup/RestorePreview";
import { WordsField } from "@/components/backup/WordsField";
import { Button } from "@/components/ui/Button";
import { Card, FigureRow } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useAppContext } from "@/hooks/useAppContext";
import { useJobOutcome } from "@/hooks/useBackupOutcome";
import { useTypedWords } from "@/hooks/useBackupWords";
import type { RestoreResult } from "@/services/backup/restore";
import type { PickedFile } from "@/services/device/backupFile";
import { chooseBackup, closeRestore, openBackup, useRestore } from "@/stores/backup";

export function RestoreScreen() {
  const ctx = useAppContext();
  const { t } = useTranslation("backup");
  const state = useRestore();
  useJobOutcome(useRestore, closeRestore, "restore");

  if (state.step === "words") return <WordsStep file={state.file} />;
  if (state.step === "preview") return <RestorePreview backup={state} />;
  if (state.step === "running") return <JobProgress job="restore" running={state} />;
  if (state.step === "done") return <ResultStep result={state} />;
  const { problem } = state;
  return (
    <Screen
      title={t("restore.title")}
      footer={
        <Button
          grow
          icon="file-outline"
          label={t("restore.choose")}
          onPress={() => chooseBackup(ctx)}
        />
      }
    >
      {problem && (
        <Notice
          kind={problem === "cancelled" ? "info" : "error"}
          title={t(problem === "interrupted" ? "restore.title" : "restore.nothingChanged")}
          message={t(`problems.${problem}`)}
        />
      )}
      <EmptyState
        icon="backup-restore"
        title={t("restore.introTitle")}
        message={t("restore.intro")}
      />
    </Screen>
  );
}

function WordsStep({ file }: { file: PickedFile }) {
  const { t } = useTranslation("backup");
  const words = useTypedWords((seed) => openBackup(file, seed), t("problems.wrongWords"));
  return (
    <Screen
      title={t("restore.title")}
      subtitle={file.name}
      onBack={closeRestore}
      footer={<Button grow label={t("restore.open")} busy={words.isBusy} onPress={words.submit} />}
    >
      <Text>{t("restore.words")}</Text>
      <WordsField words={words} />
    </Screen>
  );
}

const COUNTED = ["tracker", "entry", "photoMeta"] as const;

function ResultStep({ result: { restored, unreadable } }: { result: RestoreResult }) {
  const { t } = useTranslation("backup");
  const hasChanged = Object.values(restored).some((count) => count > 0);
  return (
    <Screen
      title={t("restore.title")}
      footer={<Button grow label={t("done")} onPress={() => router.dismissTo("/")} />}
    >
      <EmptyState
        icon="check"
        title={t(hasChanged ? "result.title" : "result.sameTitle")}
        message={hasChanged ? undefined : t("result.same")}
      />
      {unreadable > 0 && (
        <Notice kind="warning" message={t("result.unreadable", { count: unreadable })} />
      )}
      {hasChanged && (
        <Card title={t("result.changed")}>
          {COUNTED.map((kind) => (
            <FigureRow
              key={kind}
              label={t(`result.${kind}`)}
              value={t("result.number", { value: restored[kind] })}
            />
          ))}
        </Card>
      )}
    </Screen>
  );
}
