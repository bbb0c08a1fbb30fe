import type { ErrorBoundaryProps } from "expo-router";
import { useTranslation } from "react-i18next";
import { LockGate } from "@/components/lock/LockGate";
import { FullPage } from "@/components/shell/FullPage";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { UiProvider } from "@/components/ui/UiProvider";
import { StorageError } from "@/db/storageError";
import { restartApp } from "@/services/device/storage";

function Explanation({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation(["shell", "common"]);
  // Only a database fault is named: another error's text could quote what the user logged.
  const cause = error instanceof StorageError ? (`failure.${error.fault}` as const) : "crash";
  return (
    <FullPage>
      <EmptyState
        icon="alert-circle-outline"
        title={t(`${cause}.title`)}
        message={t(`${cause}.message`)}
        action={{ label: t("common:retry"), onPress: retry }}
      />
      <Button mode="text" label={t("crash.restart")} onPress={restartApp} />
    </FullPage>
  );
}

/** Stands in for the whole shell when a screen throws, so it brings its own lock and theme. */
export function CrashScreen(props: ErrorBoundaryProps) {
  return (
    <LockGate>
      <UiProvider>
        <Explanation {...props} />
      </UiProvider>
    </LockGate>
  );
}
