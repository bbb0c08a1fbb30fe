import { deleteDatabaseAsync } from "expo-sqlite";
import { openExpoDriver } from "@/db/drivers/expo";
import type { Facilities } from "@/services/context";
import { eraseFiles, files } from "@/services/device/files";
import { eraseSecrets, moveKeysOutOfIndexedDb, secrets } from "@/services/device/secrets.web";
import { StartupFailure } from "@/services/startupFailure";
import { MINUTE } from "@/utils/time";

const DATABASE = "tracker.db";
const LOCK = "database";
/** A page that is reloading lets go of the lock a moment after its successor starts. */
const LOCK_WAIT_MS = 1500;

let hasLock = false;

/** SQLite's files open in one tab at a time. The lock is held for as long as the page lives. */
const takeLock = () =>
  new Promise<void>((taken, refused) => {
    navigator.locks
      .request(LOCK, { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, () => {
        hasLock = true;
        taken();
        return new Promise(() => {});
      })
      .catch(() => refused(new StartupFailure("otherTab")));
  });

export const whenStorageIsFree = (): Promise<void> => navigator.locks.request(LOCK, () => {});

/** expo-sqlite waits for ever on a worker that failed to load. */
const workerTimeout = () =>
  new Promise<never>((_, failed) => setTimeout(failed, MINUTE, new StartupFailure("failed")));

const eraseStores = () => Promise.all([eraseSecrets(), eraseFiles()]);

/** Close the database first. It goes first, so that the next load finishes a broken-off erase. */
export async function eraseStorage(): Promise<void> {
  for (const suffix of ["", "-wal", "-journal"]) await deleteDatabaseAsync(DATABASE + suffix);
  await eraseStores();
}

export async function openStorage(): Promise<Facilities> {
  if (!window.isSecureContext) throw new StartupFailure("plainHttp");
  try {
    await navigator.storage.getDirectory();
  } catch {
    throw new StartupFailure("noStorage");
  }
  // A launch that fails before the screens mount is tried again when they do.
  if (!hasLock) await takeLock();
  const driver = await Promise.race([openExpoDriver(DATABASE), workerTimeout()]);
  // This is what lets a browser use the write-ahead log, with one flush to a commit.
  await driver.exec("pragma locking_mode = exclusive");
  // A browser is slow per write more than per byte. The cache and the log are sized to match.
  await driver.exec(
    "pragma page_size = 32768; pragma cache_size = 512; pragma wal_autocheckpoint = 256",
  );
  const tables = await driver.query("select 1 from sqlite_master limit 1", []);
  if (tables.length === 0) await eraseStores();
  else await moveKeysOutOfIndexedDb();
  return { driver, secrets, files };
}

/** A browser that has refused to keep the data for good may clear it when it is short of space. */
export const mayBeCleared = async (): Promise<boolean> => !(await navigator.storage.persisted());

export const restartApp = async (): Promise<void> => location.replace("/");
