import { bytesToHex, randomBytes } from "@noble/hashes/utils.js";
import { reloadAppAsync } from "expo";
import { File } from "expo-file-system";
import { openExpoDriver } from "@/db/drivers/expo";
import type { Facilities } from "@/services/context";
import {
  databaseFolder,
  deleteIfPresent,
  detectFullDisk,
  eraseFiles,
  files,
} from "@/services/device/files";
import { eraseSecrets, secrets } from "@/services/device/secrets";
import { DATABASE_KEY, readWrappedKeys } from "@/services/device/wrappedKeys";
import { PHOTO_KEY } from "@/services/photos/photoFiles";
import { StartupFailure } from "@/services/startupFailure";

const DATABASE = "tracker.db";

const databaseFile = () => new File(databaseFolder(), DATABASE);

/** Close the database first. It goes first, so that the next launch finishes a broken-off erase. */
export async function eraseStorage(): Promise<void> {
  deleteIfPresent(databaseFile());
  deleteIfPresent(databaseFolder());
  await eraseSecrets();
  await eraseFiles();
}

async function storedDatabaseKey(): Promise<string> {
  const [key, photoKey] = await Promise.all([
    secrets.get(DATABASE_KEY),
    secrets.get(PHOTO_KEY),
  ]).catch(() => {
    throw new StartupFailure("keyUnreadable");
  });
  if (key !== null && photoKey !== null) return key;
  // Wrapped keys include the photo key, which is otherwise made with the first photo.
  if (await readWrappedKeys()) throw new StartupFailure("wordsNeeded");
  if (key === null) throw new StartupFailure("keyMissing");
  return key;
}

async function databaseKey(): Promise<string> {
  if (databaseFile().exists) return storedDatabaseKey();
  // No database means a fresh install, whatever an earlier one left in the iOS keychain.
  await eraseStorage();
  const key = bytesToHex(randomBytes(32));
  // Not `thisDeviceOnly`: an iOS backup holds the database, so it must hold the key too.
  await secrets.set(DATABASE_KEY, key);
  return key;
}

export async function openStorage(): Promise<Facilities> {
  const key = await databaseKey();
  const driver = await openExpoDriver(DATABASE);
  try {
    await driver.exec(`pragma key = "x'${key}'"`);
    // Plain SQLite accepts a key too, and ignores it.
    const cipher = await driver.query("pragma cipher_version", []);
    if (cipher.length === 0) throw new StartupFailure("noCipher");
    // A wrong key shows only at the first read.
    await driver.query("select count(*) from sqlite_master", []);
  } catch (error) {
    await driver.close();
    throw error instanceof StartupFailure ? error : detectFullDisk(error);
  }
  return { driver, secrets, files };
}

/** Resolves when another copy of the app has let go of the data. A phone runs only one. */
export const whenStorageIsFree = (): Promise<void> => Promise.resolve();

/** A phone never clears an app's documents. */
export const mayBeCleared = async (): Promise<boolean> => false;

export const restartApp = (): Promise<void> => reloadAppAsync();
