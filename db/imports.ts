import { eq } from "drizzle-orm";
import type { Session, Transaction } from "@/db/database";
import { selectRows } from "@/db/rows";
import { pendingImports } from "@/db/schema/local";
import { entries } from "@/db/schema/records";

export type PendingImport = typeof pendingImports.$inferSelect;

const REMOVED_AT_ONCE = 1000;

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
