import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Contents } from "@/components/backup/Contents";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { useAppContext } from "@/hooks/useAppContext";
import { closeBackup, type MadeBackup, saveBackup } from "@/stores/backup";

export function MadeBackupStep({ made }: { made: MadeBackup & { step: string } }) {
  const ctx = useAppContext();
  const { t } = useTranslation("backup");
  const { step, name, manifest, missingPhotos } = made;
  const isSaved = step === "saved";
  useEffect(() => {
    if (made.step === "made") void saveBackup(ctx, made);
  }, [ctx, made]);

  return (
    <Screen
      title={t("title")}
      onBack={closeBackup}
      footer={
        <>
          {isSaved && (
            <Button mode="text" label={t("saved.again")} onPress={() => saveBackup(ctx, made)} />
          )}
          <Button
            grow
            label={t(isSaved ? "done" : "saved.save")}
            onPress={isSaved ? closeBackup : () => saveBackup(ctx, made)}
          />
        </>
      }
    >
      <EmptyState
        icon={isSaved ? "check" : "file-lock-outline"}
        title={t(isSaved ? "saved.title" : "saved.notYet")}
        message={t("saved.message", { name })}
      />
      {missingPhotos > 0 && (
        <Notice kind="warning" message={t("saved.missingPhotos", { count: missingPhotos })} />
      )}
      <Contents trackers={manifest.trackers} />
    </Screen>
  );
}
