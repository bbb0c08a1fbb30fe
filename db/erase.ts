import type { Session, Transaction } from "@/db/database";

const TRACKER_CONTENT = [
  "entries",
  "photos",
  "timers",
  "fields",
  "replacedVersions",
  "unreadRecords",
  "setAside",
  "notices",
];

/** Removes all of a tracker but its own row and its link to the relay. */
export async function eraseTrackerContent(tx: Transaction, trackerId: string): Promise<void> {
  for (const table of TRACKER_CONTENT) {
    await tx.query(`delete from ${table} where trackerId = ?`, [trackerId]);
    tx.touch(table, trackerId);
  }
}

/** Until it is emptied, SQLite's log holds old versions of rows, erased ones included. */
export async function emptyLog({ query }: Session): Promise<void> {
  await query("pragma wal_checkpoint(truncate)", []);
}
