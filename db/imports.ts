import { eq } from "drizzle-orm";
import type { Session, Transaction } from "@/db/database";
import { selectRows } from "@/db/rows";
import { pendingImports } from "@/db/schema/local";
import { entries } from "@/db/schema/records";
import { defineSetting } from "@/db/settings";

export type PendingImport = typeof pendingImports.$inferSelect;

export interface FinishedImport extends PendingImport {
  imported: number;
  /** The keys of the tracker's details that it set. */
  addedDetails?: string[];
}

/** The import that can be undone. */
export const lastImport = defineSetting<FinishedImport>("lastImport");

const REMOVED_AT_ONCE = 1000;
const SCANNED_AT_ONCE = 2000;

/** The random end of an import's id, which is enough to tell a tracker's imports apart. */
export const importTag = ({ id }: PendingImport): string => id.slice(-8);

/**
 * What an imported entry carries. `importId` is this device's own, and an edit clears it.
 * `importedFrom` is in the sealed record, so it survives edits and reaches other devices.
 */
export const importMark = (pending: PendingImport, rowHash: number) => ({
  importId: pending.id,
  extra: { importedFrom: [importTag(pending), rowHash] },
});

/** A tracker's imported entries among the next rows of the table. `next` is null at its end. */
export async function listImportedSlice(session: Session, trackerId: string, afterRowid: number) {
  const end = afterRowid + SCANNED_AT_ONCE;
  const rows = await session.query(
    `select id, json_extract(extra, '$.importedFrom[0]') as tag, json_extract(extra, '$.importedFrom[1]')
     from entries not indexed
     where rowid > ? and rowid <= ? and trackerId = ? and deleted = 0 and tag is not null`,
    [afterRowid, end, trackerId],
  );
  const more = await session.query("select 1 from entries where rowid > ? limit 1", [end]);
  return {
    imported: rows.map(([id, tag, hash]) => ({ id: String(id), tag, hash: Number(hash) })),
    next: more.length > 0 ? end : null,
  };
}

export const listEntriesById = (session: Session, trackerId: string, ids: string[]) =>
  selectRows(
    session,
    entries,
    "where id in (select value from json_each(?)) and +trackerId = ? and +deleted = 0",
    [JSON.stringify(ids), trackerId],
  );

export const listPendingImports = ({ orm }: Session) => orm.select().from(pendingImports);

export async function addPendingImport(tx: Transaction, pending: PendingImport): Promise<void> {
  await tx.orm.insert(pendingImports).values(pending);
}

/** From here on, sync sends whatever entries the import has. */
export async function clearPendingImport(tx: Transaction, { id, trackerId }: PendingImport) {
  await tx.orm.delete(pendingImports).where(eq(pendingImports.id, id));
  tx.touch("entries", trackerId);
}

/** Removes a slice of an import's entries. Returns where to go on from, or null at the end. */
export async function removeImportedSlice(
  tx: Transaction,
  { id, trackerId }: PendingImport,
  afterRowid: number,
): Promise<number | null> {
  const removed = await tx.query(
    `delete from entries where rowid in
       (select rowid from entries where rowid > ? and importId = ? order by rowid limit ?)
     returning rowid`,
    [afterRowid, id, REMOVED_AT_ONCE],
  );
  tx.touch("entries", trackerId);
  if (removed.length < REMOVED_AT_ONCE) return null;
  return Math.max(...removed.map(([rowid]) => Number(rowid)));
}

export async function hasValueContaining(session: Session, trackerId: string, text: string) {
  const found = await session.query(
    `select 1 from entries where trackerId = ? and instr("values", ?) limit 1`,
    [trackerId, text],
  );
  return found.length > 0;
}

export const listEntriesAt = (session: Session, trackerId: string, instants: number[]) =>
  selectRows(
    session,
    entries,
    "where trackerId = ? and deleted = 0 and occurredAt in (select value from json_each(?))",
    [trackerId, JSON.stringify(instants)],
  );
