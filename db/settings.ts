import { eq } from "drizzle-orm";
import type { Session, Transaction } from "@/db/database";
import { settings } from "@/db/schema/local";

/**
 * Typed access to one of this device's settings. A change is reported to live queries under the
 * name `table`.
 */
export function defineSetting<T>(key: string) {
  const table = `settings:${key}`;
  return {
    table,
    async get({ query, watch }: Session): Promise<T | undefined> {
      watch(table);
      // Plain SQL: Drizzle takes far longer to build this query than SQLite to run it.
      const [row] = await query("select value from settings where key = ?", [key]);
      return row && JSON.parse(String(row[0]));
    },
    async set(tx: Transaction, value: NonNullable<T>): Promise<void> {
      await tx.orm
        .insert(settings)
        .values({ key, value })
        .onConflictDoUpdate({ target: settings.key, set: { value } });
      tx.touch(table);
    },
    async clear(tx: Transaction): Promise<void> {
      await tx.orm.delete(settings).where(eq(settings.key, key));
      tx.touch(table);
    },
  };
}

/** Makes these settings name a tracker by its new id. */
export async function moveSettings(tx: Transaction, keys: string[], oldId: string, id: string) {
  for (const key of keys) {
    await tx.query("update settings set value = replace(value, ?, ?) where key = ?", [
      oldId,
      id,
      key,
    ]);
    tx.touch(defineSetting(key).table);
  }
}
