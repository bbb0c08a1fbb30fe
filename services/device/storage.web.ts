import { deleteDatabaseAsync } from "expo-sqlite";
import { openExpoDriver } from "@/db/drivers/expo";
import type { Facilities } from "@/services/context";
import { storageName } from "@/services/device/demo";
import { eraseFiles, files } from "@/services/device/files";
import { eraseSecrets, secrets } from "@/services/device/secrets";
import { StartupFailure } from "@/services/startupFailure";

const DATABASE = `${storageName}.db`;
const LOCK = "database";
/** A page that is reloading lets go of the lock a moment after its successor starts. */
const LOCK_WAIT_MS = 1500;

/** SQLite's files open in one tab at a time. The lock is held for as long as the page lives. */
const takeLock = () =>
  new Promise<void>((taken, refused) => {
    navigator.locks
      .request(LOCK, { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, () => {
        taken();
        return new Promise(() => {});
      })
      .catch(() => refused(new StartupFailure("otherTab")));
  });

export const whenStorageIsFree = (): Promise<void> => navigator.locks.request(LOCK, () => {});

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
  await takeLock();
  const driver = await openExpoDriver(DATABASE);
  // No other tab can write, so SQLite may keep its cache and journal between transactions.
  await driver.exec("pragma locking_mode = exclusive");
  const tables = await driver.query("select 1 from sqlite_master limit 1", []);
  if (tables.length === 0) await eraseStores();
  return { driver, secrets, files };
}

export const restartApp = async (): Promise<void> => location.replace("/");
