import { create } from "zustand";
import { type Context, openContext } from "@/services/context";
import { fillDemo } from "@/services/device/demo";
import {
  eraseStorage,
  openStorage,
  restartApp,
  whenStorageIsFree,
} from "@/services/device/storage";
import { type StartupCause, startupCauseOf } from "@/services/startupFailure";
import { loadLock } from "@/stores/lock";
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
    await Promise.all([keepPreferences(ctx), loadLock(ctx), fillDemo(ctx)]);
    return ctx;
  } catch (error) {
    await storage.driver.close().catch(() => {});
    throw error;
  }
}

/** Opens the stored data, once: Android can mount the app again while its code keeps running. */
export async function launch(): Promise<void> {
  if (useShell.getState().phase !== "closed") return;
  enter({ phase: "opening" });
  try {
    enter({ phase: "ready", ctx: await open() });
  } catch (error) {
    const cause = startupCauseOf(error);
    enter({ phase: "failed", cause });
    if (cause !== "otherTab") return;
    await whenStorageIsFree();
    enter({ phase: "closed" });
    await launch();
  }
}

/** Takes the screens down, erases everything, and restarts so that nothing stays in memory. */
export async function eraseAndRestart(): Promise<void> {
  const before = useShell.getState();
  const stoppingSync = useSync.getState().running?.stop();
  enter({ phase: "erasing" });
  try {
    await stoppingSync;
    if (before.phase === "ready") await before.ctx.db.close();
    await eraseStorage();
    await restartApp();
  } catch {
    enter({ phase: "failed", cause: "eraseFailed" });
  }
}
