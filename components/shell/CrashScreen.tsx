import type { ErrorBoundaryProps } from "expo-router";
import { LockGate } from "@/components/lock/LockGate";
import { FailureScreen } from "@/components/shell/FailureScreen";
import { UiProvider } from "@/components/ui/UiProvider";
import { StorageError } from "@/db/storageError";
import { useShell } from "@/stores/shell";
import { trackersStore } from "@/stores/trackers";

/** Replaces the whole shell when a screen throws, so it provides its own lock and theme. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const shell = useShell();
  // Only a database fault is named: another error's text could quote what the user logged.
  const cause = error instanceof StorageError ? error.fault : "crash";

  function showAgain() {
    // The cached list of trackers survives a remount, so a failed read of it must be reset too.
    if (shell.phase === "ready") void trackersStore(shell.ctx.db).getState().refresh();
    void retry();
  }

  return (
    <LockGate>
      <UiProvider>
        <FailureScreen cause={shell.phase === "failed" ? shell.cause : cause} onRetry={showAgain} />
      </UiProvider>
    </LockGate>
  );
}
