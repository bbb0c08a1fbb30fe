import type { SqlDriver } from "@/db/driver";
import { asStorageError, StorageError } from "@/db/storageError";
import migrations from "@/drizzle/migrations.json";

/** The number of migrations in this release. */
export const DATABASE_FORMAT = migrations.length;

/** Sets the connection up and applies what is missing, each migration whole or not at all. */
export async function migrate(driver: SqlDriver): Promise<void> {
  try {
    const applied = Number((await driver.query("pragma user_version", []))[0]?.[0]);
    if (applied > migrations.length) {
      throw new StorageError("newerVersion", `format ${applied} is newer than this app`);
    }
    await driver.exec(
      "pragma journal_mode = wal; pragma synchronous = full; pragma secure_delete = on",
    );
    for (const [index, statements] of migrations.entries()) {
      if (index < applied) continue;
      await driver.exec(
        `begin; ${statements.join("\n")} pragma user_version = ${index + 1}; commit;`,
      );
    }
    await driver.exec("pragma foreign_keys = on");
    // A statement that writes many rows keeps a journal of its own, which needs no file.
    await driver.exec("pragma temp_store = memory");
  } catch (error) {
    await driver.exec("rollback").catch(() => {});
    throw asStorageError(error);
  }
}
