import { and, eq, getTableColumns, gt, sql } from "drizzle-orm";
import type { Entry } from "@/constants/model";
import type { Session, Transaction } from "@/db/database";
import { selectRows } from "@/db/rows";
import { entries, photos } from "@/db/schema/records";
import { type OfferedEntry, offeredEntries } from "@/db/schema/sync";
import { UNSENT_EDITS, UNSHARED } from "@/db/sync/unshared";

/** Entries in one transaction. A save waits for at most one. */
export const OFFER_SLICE = 250;

export async function insertOffered(tx: Transaction, noticeId: string, offered: OfferedEntry[]) {
  await tx.query(
    `insert into offeredEntries (noticeId, photos, entry, isUnsent)
     select ?, value -> 'photos', value -> 'entry', value ->> 'isUnsent' from json_each(?)`,
    [noticeId, JSON.stringify(offered)],
  );
}

const rowid = sql<number>`rowid`;

/** The next slice after a rowid. */
export const listOffered = ({ orm }: Session, noticeId: string, after = 0) =>
  orm
    .select({ ...getTableColumns(offeredEntries), rowid })
    .from(offeredEntries)
    .where(and(eq(offeredEntries.noticeId, noticeId), gt(rowid, after)))
    .orderBy(rowid)
    .limit(OFFER_SLICE);

/** Oldest first. */
export async function listUnsentOffered({ orm }: Session, noticeId: string): Promise<Entry[]> {
  const rows = await orm
    .select({ entry: offeredEntries.entry })
    .from(offeredEntries)
    .where(and(eq(offeredEntries.noticeId, noticeId), eq(offeredEntries.isUnsent, true)));
  return rows.map(({ entry }) => entry).sort((a, b) => a.occurredAt - b.occurredAt);
}

export async function countOffered({ query }: Session, noticeId: string) {
  const [row] = await query(
    "select count(*), total(isUnsent) from offeredEntries where noticeId = ?",
    [noticeId],
  );
  return { offeredCount: Number(row?.[0]), unsentCount: Number(row?.[1]) };
}

const changeOffered = (statement: string) => (tx: Transaction, rows: { rowid: number }[]) =>
  tx.query(`${statement} where rowid in (select value from json_each(?))`, [
    JSON.stringify(rows.map((row) => row.rowid)),
  ]);

export const removeOffered = changeOffered("delete from offeredEntries");
export const markOfferedUnsent = changeOffered("update offeredEntries set isUnsent = 1");

const SCOPES = { queued: "dirty = 1", unsentEdits: UNSENT_EDITS, unshared: UNSHARED };

/** Which of a tracker's rows are offered back to the user. */
export type OfferScope = keyof typeof SCOPES;

const WITH_FILE = "where trackerId = ? and localPath is not null";

export const listPhotosWithFiles = (session: Session, trackerId: string) =>
  selectRows(session, photos, WITH_FILE, [trackerId]);

/** The next slice of entries with no photos, from a time on. With no scope, any entry counts. */
export const listEntriesWithoutPhotos = (
  session: Session,
  trackerId: string,
  scope: OfferScope | null,
  from: number,
) =>
  selectRows(
    session,
    entries,
    `indexed by entries_by_time
     where trackerId = ? and deleted = 0 and occurredAt >= ? ${scope ? `and ${SCOPES[scope]}` : ""}
       and photoIds = '[]' and not exists (select 1 from photos where entryId = entries.id)
     order by occurredAt limit ${OFFER_SLICE}`,
    [trackerId, from],
  );

/** The entries within the scope, and all that `loggedBy` logged. Oldest first. */
export const listEntriesToOffer = (
  session: Session,
  trackerId: string,
  scope: OfferScope,
  loggedBy: string | null,
) =>
  selectRows(
    session,
    entries,
    `where trackerId = ? and deleted = 0 and ((${SCOPES[scope]}) or loggedBy = ?) order by occurredAt`,
    [trackerId, loggedBy],
  );

/** The photos within the scope, all whose file has not been uploaded, and all that `deviceId` added. */
export const listPhotosToOffer = (
  session: Session,
  trackerId: string,
  scope: OfferScope,
  deviceId: string | null,
) =>
  selectRows(
    session,
    photos,
    `${WITH_FILE} and deleted = 0 and (uploadState != 'uploaded' or (${SCOPES[scope]}) or authorDeviceId = ?)`,
    [trackerId, deviceId],
  );

export async function hasUnsentWork(session: Session, trackerId: string): Promise<boolean> {
  const queued = await session.query(
    "select 1 from entries where trackerId = ? and dirty = 1 and +deleted = 0 limit 1",
    [trackerId],
  );
  return (
    queued.length > 0 || (await listPhotosToOffer(session, trackerId, "queued", null)).length > 0
  );
}
