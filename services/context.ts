import { Database, type Environment } from "@/db/database";
import type { SqlDriver } from "@/db/driver";
import { DATABASE_FORMAT, migrate } from "@/db/migrate";
import { defineSetting } from "@/db/settings";
import { moveExtraToColumns } from "@/services/sync/format";
import { newUuid } from "@/utils/ids";

/** The device's keychain. Names match `[\w.-]+` and values stay under 2 KB. */
export interface SecretStore {
  get(name: string): Promise<string | null>;
  /** `thisDeviceOnly` keeps an item out of backups. */
  set(name: string, value: string, options?: { thisDeviceOnly?: boolean }): Promise<void>;
  delete(name: string): Promise<void>;
}

/** The app's private files, by flat name. It stores bytes as given: encrypt first. */
export interface FileStore {
  read(name: string): Promise<Uint8Array | null>;
  write(name: string, bytes: Uint8Array): Promise<void>;
  delete(name: string): Promise<void>;
  list(): Promise<string[]>;
}

/** One device, as the rules see it. */
export interface Context extends Environment {
  db: Database;
  secrets: SecretStore;
  files: FileStore;
}

export interface Facilities extends Pick<Context, "secrets" | "files"> {
  driver: SqlDriver;
  now?: Environment["now"];
  newId?: Environment["newId"];
}

/** Whoever changes this also updates `ctx.identity`, in place, once the change is committed. */
export const identitySetting = defineSetting<Environment["identity"]>("identity");

/** The database format for which `moveExtraToColumns` has last run to its end. */
const upgradedFormatSetting = defineSetting<number>("upgradedFormat");

async function finishUpgrade(db: Database) {
  if ((await db.read(upgradedFormatSetting.get)) === DATABASE_FORMAT) return;
  await moveExtraToColumns(db);
  await db.write((tx) => upgradedFormatSetting.set(tx, DATABASE_FORMAT));
}

export async function openContext({
  driver,
  secrets,
  files,
  now = () => Date.now(),
  newId = () => newUuid(now()),
}: Facilities): Promise<Context> {
  await migrate(driver);
  const environment: Environment = { now, newId, identity: { deviceId: newId(), userId: null } };
  const db = new Database(driver, environment);
  const stored = await db.read(identitySetting.get);
  if (stored) {
    Object.assign(environment.identity, stored);
    await finishUpgrade(db);
  } else {
    await db.write(async (tx) => {
      await identitySetting.set(tx, environment.identity);
      await upgradedFormatSetting.set(tx, DATABASE_FORMAT);
    });
  }
  return { ...environment, db, secrets, files };
}
