// Rows that a viewer's device holds and the relay does not.
import type { Session, Transaction } from "@/db/database";

const LOGGED_TABLES = ["entries", "photos", "timers"];

/**
 * Rows that the relay lacks. A tombstone that it never had does not count, since nothing shows it.
 */
export const UNSHARED =
  "(dirty = 1 or (relayNonce is null and (deleted = 0 or keyGeneration is not null)))";

const NEVER_SYNCED = "syncedVersion = 0 and relayNonce is null";
/** Edits of this device's that the relay has never acknowledged. */
export const UNSENT_EDITS = `dirty = 1 and (version > syncedVersion or (${NEVER_SYNCED}))`;

export async function hasUnsharedRows({ query }: Session, trackerId: string): Promise<boolean> {
  for (const table of LOGGED_TABLES) {
    const sql = `select 1 from ${table} where trackerId = ? and ${UNSHARED} limit 1`;
    if ((await query(sql, [trackerId])).length > 0) return true;
  }
  return false;
}

/** Runs a statement on each of a tracker's logged tables or, given ids, on just those entries. */
async function changeRows(
  tx: Transaction,
  trackerId: string,
  entryIds: string[] | undefined,
  statementOn: (table: string) => string,
) {
  if (entryIds) {
    const among = "and +trackerId = ? and id in (select value from json_each(?))";
    await tx.query(`${statementOn("entries")} ${among}`, [trackerId, JSON.stringify(entryIds)]);
    return;
  }
  for (const table of LOGGED_TABLES) {
    await tx.query(`${statementOn(table)} and trackerId = ?`, [trackerId]);
    tx.touch(table, trackerId);
  }
}

export const dropEntries = (tx: Transaction, trackerId: string, entryIds: string[]) =>
  changeRows(tx, trackerId, entryIds, (table) => `delete from ${table} where true`);

export const dropUnsharedRows = (tx: Transaction, trackerId: string) =>
  changeRows(tx, trackerId, undefined, (table) => `delete from ${table} where ${UNSHARED}`);

/**
 * Deletes unsent new records, and takes unsent edits out of the queue. The relay's copy replaces
 * such an edit when it next arrives.
 */
export async function withdrawEdits(tx: Transaction, trackerId: string, entryIds?: string[]) {
  for (const statementOn of [
    (table: string) => `delete from ${table} where dirty = 1 and ${NEVER_SYNCED}`,
    (table: string) => `update ${table} set dirty = 0, relayNonce = null where ${UNSENT_EDITS}`,
  ]) {
    await changeRows(tx, trackerId, entryIds, statementOn);
  }
}
