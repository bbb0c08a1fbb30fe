// A backup or a restore goes on while the user is on other screens, so its state lives here.
import { create } from "zustand";
import { asStorageError } from "@/db/storageError";
import { i18n } from "@/locales/index";
import { readRecoveryKey } from "@/services/account/recoveryKey";
import { checkHeader } from "@/services/backup/encryption";
import { BackupError, type BackupProblem, type Manifest } from "@/services/backup/format";
import { noteBackupSaved } from "@/services/backup/protection";
import { readManifest } from "@/services/backup/read";
import { type RestoreResult, restoreBackup } from "@/services/backup/restore";
import { writeBackup } from "@/services/backup/write";
import type { Context } from "@/services/context";
import { type MadeFile, makeFile, type PickedFile, pickFile } from "@/services/device/backupFile";
import { confirm } from "@/stores/dialogs";
import { keepPreferences } from "@/stores/savedPreferences";

export interface Running {
  step: "running";
  fraction: number;
  /** Null once it is too late to cancel. */
  controller: AbortController | null;
}

interface Idle {
  step: "idle";
  problem?: BackupProblem | "storageFull" | "failed";
}

export interface MadeBackup {
  file: MadeFile;
  name: string;
  manifest: Manifest;
  userId: string;
  missingPhotos: number;
}

export interface OpenedBackup {
  file: PickedFile;
  seed: Uint8Array;
  manifest: Manifest;
}

type Backup = Idle | Running | ({ step: "made" | "unsaved" | "saved" } & MadeBackup);

type Restore =
  | Idle
  | { step: "words"; file: PickedFile }
  | ({ step: "preview" } & OpenedBackup)
  | Running
  | ({ step: "done" } & RestoreResult);

export const useBackup = create<Backup>(() => ({ step: "idle" }));
export const useRestore = create<Restore>(() => ({ step: "idle" }));

const setBackup = (state: Backup) => useBackup.setState(state, true);
const setRestore = (state: Restore) => useRestore.setState(state, true);

function failure(error: unknown): Idle {
  if (error instanceof BackupError) return { step: "idle", problem: error.code };
  return {
    step: "idle",
    problem: asStorageError(error).fault === "full" ? "storageFull" : "failed",
  };
}

function startRunning(set: (state: Running) => void) {
  const controller = new AbortController();
  let state: Running = { step: "running", fraction: 0, controller };
  function update(changes: Partial<Running>) {
    state = { ...state, ...changes };
    set(state);
  }
  set(state);
  return {
    signal: controller.signal,
    onProgress: (fraction: number) => update({ fraction }),
    onCommit: () => update({ controller: null }),
  };
}

export async function makeBackup(ctx: Context): Promise<void> {
  if (useBackup.getState().step === "running") return;
  const options = startRunning(setBackup);
  try {
    setBackup({ step: "made", ...(await writeBackup(ctx, makeFile, options)) });
  } catch (error) {
    setBackup(failure(error));
  }
}

const askIfSaved = () =>
  confirm({
    title: i18n.t("backup:saved.question"),
    message: i18n.t("backup:saved.why"),
    confirmLabel: i18n.t("backup:saved.yes"),
    cancelLabel: i18n.t("backup:saved.no"),
  });

/** A backup counts as made only once the user has saved or shared the file. */
export async function saveBackup(ctx: Context, made: MadeBackup): Promise<void> {
  setBackup({ ...made, step: "unsaved" });
  try {
    if (!(await made.file.handOver()) && !(await askIfSaved())) return;
    await noteBackupSaved(ctx, made.manifest.createdAt, made.userId);
    setBackup({ ...made, step: "saved" });
  } catch (error) {
    setBackup(failure(error));
  }
}

/** Forgets a finished backup. One that runs, or waits to be handed over, stays. */
export function closeBackup(): void {
  const { step } = useBackup.getState();
  if (step !== "running" && step !== "made") setBackup({ step: "idle" });
}

/** Forgets the chosen file and its words. A restore that runs goes on. */
export function closeRestore(): void {
  const state = useRestore.getState();
  if ("file" in state) state.file.release();
  if (state.step !== "running") setRestore({ step: "idle" });
}

/** False if the file was encrypted with other words. */
export async function openBackup(file: PickedFile, seed: Uint8Array): Promise<boolean> {
  try {
    setRestore({ step: "preview", file, seed, manifest: await readManifest(file, seed) });
  } catch (error) {
    if (failure(error).problem === "wrongWords") return false;
    file.release();
    setRestore(failure(error));
  }
  return true;
}

/** Tries the device's own words before it asks for any. */
export async function chooseBackup(ctx: Context): Promise<void> {
  let file: PickedFile | null = null;
  try {
    file = await pickFile();
    if (!file) return;
    closeRestore();
    await checkHeader(file);
    const key = await readRecoveryKey(ctx);
    if (!key || !(await openBackup(file, key.seed))) setRestore({ step: "words", file });
  } catch (error) {
    file?.release();
    setRestore(failure(error));
  }
}

export async function restore(ctx: Context, { file, seed }: OpenedBackup): Promise<void> {
  if (useRestore.getState().step === "running") return;
  const options = startRunning(setRestore);
  try {
    setRestore({ step: "done", ...(await restoreBackup(ctx, file, seed, options)) });
  } catch (error) {
    setRestore(failure(error));
  }
  file.release();
  await keepPreferences(ctx);
}
