import { create } from "zustand";
import { watchRecoveryKey } from "@/services/account/recoveryKey";
import { noticeRestoredPhone } from "@/services/backup/restoredPhone";
import { type Context, openContext } from "@/services/context";
import {
  eraseStorage,
  openStorage,
  restartApp,
  whenStorageIsFree,
} from "@/services/device/storage";
import { wrapKeys } from "@/services/device/wrappedKeys";
import { type StartupCause, startupCauseOf } from "@/services/startupFailure";
import { loadLock } from "@/stores/lock";
import { stopReminders } from "@/stores/reminders";
import { keepPreferences } from "@/stores/savedPreferences";
import { useSync } from "@/stores/sync";

export type ShellFailure = StartupCause | "eraseFailed";

type Shell =
  | { phase: "closed" | "opening" | "erasing" }
  | { phase: "ready"; ctx: Context }
  | { phase: "failed"; cause: ShellFailure };

export const useShell = create<Shell>(() => ({ phase: "closed" }));

const enter = (shell: Shell) => useShell.setState(shell, true);

async function open(): Promise<Context> {
  const storage = await openStorage();
  try {
    const ctx = await openContext(storage);
    await Promise.all([keepPreferences(ctx), loadLock(ctx), noticeRestoredPhone(ctx)]);
    watchRecoveryKey(ctx, (key) => key && wrapKeys(ctx, key));
    return ctx;
  } catch (error) {
    await storage.driver.close().catch(() => {});
    throw error;
  }
}

/** Opens the stored data unless it is open: Android can mount the app again while its code runs. */
export async function launch(): Promise<void> {
  const { phase } = useShell.getState();
  if (phase !== "closed" && phase !== "failed") return;
  enter({ phase: "opening" });
  try {
    enter({ phase: "ready", ctx: await open() });
  } catch (error) {
    const cause = startupCauseOf(error);
    enter({ phase: "failed", cause });
    if (cause !== "otherTab") return;
    await whenStorageIsFree();
    await launch();
  }
}

/**
 * For work that runs with no screen. Null if the data cannot be opened, as on an iPhone that has
 * not been unlocked yet. The screens try again when they come to the front.
 */
export async function openedContext(): Promise<Context | null> {
  void launch();
  if (useShell.getState().phase === "opening") {
    await new Promise<void>((changed) => {
      const stop = useShell.subscribe(() => {
        stop();
        changed();
      });
    });
  }
  const shell = useShell.getState();
  return shell.phase === "ready" ? shell.ctx : null;
}

/** Takes the screens down, erases everything, and restarts so that nothing stays in memory. */
export async function eraseAndRestart(): Promise<void> {
  const before = useShell.getState();
  const stoppingSync = useSync.getState().running?.stop();
  enter({ phase: "erasing" });
  try {
    await stoppingSync;
    // The data goes even if a reminder cannot be removed.
    await stopReminders().finally(async () => {
      if (before.phase === "ready") await before.ctx.db.close();
      await eraseStorage();
    });
    await restartApp();
  } catch {
    enter({ phase: "failed", cause: "eraseFailed" });
  }
}
