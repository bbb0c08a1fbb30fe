import { useState } from "react";
import { useTranslation } from "react-i18next";
import { UnlockWithWords } from "@/components/backup/UnlockWithWords";
import { DeleteAllDialog } from "@/components/settings/DeleteAllDialog";
import { FullPage } from "@/components/shell/FullPage";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { restartApp } from "@/services/device/storage";
import type { ShellFailure } from "@/stores/shell";

type Cause = ShellFailure | "crash";

/** `retry` is left out where trying again cannot help; `erase` is offered where nothing else can. */
const CAUSES: Record<Cause, { icon: string; retry?: true; erase?: true }> = {
  otherTab: { icon: "tab" },
  plainHttp: { icon: "lock-open-alert-outline" },
  noStorage: { icon: "database-off-outline", retry: true },
  noCipher: { icon: "shield-off-outline" },
  keyUnreadable: { icon: "key-alert-outline", retry: true },
  keyMissing: { icon: "key-remove", retry: true, erase: true },
  wordsNeeded: { icon: "key-outline", erase: true },
  damaged: { icon: "database-alert-outline", retry: true, erase: true },
  full: { icon: "harddisk-remove", retry: true },
  newerVersion: { icon: "update", retry: true },
  failed: { icon: "database-alert-outline", retry: true },
  eraseFailed: { icon: "delete-alert-outline", erase: true },
  crash: { icon: "alert-circle-outline", retry: true },
};

interface Props {
  cause: Cause;
  /** A way to try again without restarting the app. */
  onRetry?: () => void;
}

/** Says why the screens cannot be shown, and offers what can help. */
export function FailureScreen({ cause, onRetry }: Props) {
  const { t } = useTranslation(["shell", "common", "settings"]);
  const [isErasing, setErasing] = useState(false);
  const { icon, retry, erase } = CAUSES[cause];
  return (
    <FullPage>
      <EmptyState
        icon={icon}
        title={t(`failure.${cause}.title`)}
        message={t(`failure.${cause}.message`)}
        action={retry && { label: t("common:retry"), onPress: onRetry ?? restartApp }}
      />
      {cause === "wordsNeeded" && <UnlockWithWords />}
      {onRetry && <Button mode="text" label={t("restart")} onPress={restartApp} />}
      {erase && (
        <Button
          mode="text"
          destructive
          label={t("settings:deleteAll.title")}
          onPress={() => setErasing(true)}
        />
      )}
      {isErasing && <DeleteAllDialog onDismiss={() => setErasing(false)} />}
    </FullPage>
  );
}
