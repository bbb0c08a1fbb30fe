import type { Session, Transaction } from "@/db/database";
import { selectRows } from "@/db/rows";
import { entries, trackers } from "@/db/schema/records";

const TRASHED = "where trashedAt is not null order by trashedAt desc";

/** The last deleted first. */
export const listTrashedTrackers = (session: Session) => selectRows(session, trackers, TRASHED);

/** The last deleted first. Those of a deleted tracker wait until it is back. */
export const listTrashedEntries = (session: Session, limit = -1) =>
  selectRows(
    session,
    entries,
    `where trashedAt is not null and +trackerId in (select id from trackers where deleted = 0)
     order by trashedAt desc limit ?`,
    [limit],
  );

export const listTrashedBefore = async (session: Session, instant: number) => ({
  trackers: await selectRows(session, trackers, "where trashedAt <= ?", [instant]),
  entries: await selectRows(session, entries, "where trashedAt <= ?", [instant]),
});

/** The entries of one tracker that one device has deleted. */
export interface Deletions {
  trackerId: string;
  authorDeviceId: string;
}

/** For each other device that has deleted several entries of a tracker: how many, and one of them. */
export async function countDeletedElsewhere({ query }: Session, deviceId: string) {
  const rows = await query(
    `select trackerId, authorDeviceId, count(*), max(id) from entries
     where trashedAt is not null and authorDeviceId != ?
     group by +trackerId, authorDeviceId having count(*) > 1`,
    [deviceId],
  );
  return rows.map(([trackerId, authorDeviceId, count, entryId]) => ({
    trackerId: String(trackerId),
    authorDeviceId: String(authorDeviceId),
    count: Number(count),
    entryId: String(entryId),
  }));
}

export const listDeletions = (session: Session, by: Deletions, limit: number) =>
  selectRows(
    session,
    entries,
    "where trashedAt is not null and +trackerId = ? and authorDeviceId = ? limit ?",
    [by.trackerId, by.authorDeviceId, limit],
  );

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
