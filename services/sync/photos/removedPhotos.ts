import type { Session } from "@/db/database";
import { findRow, reviseRow } from "@/db/records";
import { putRows } from "@/db/rows";
import { entries, type PhotoRow, photos } from "@/db/schema/records";
import { listRemovedPhotos } from "@/db/sync/photos";
import { type Connection, commit } from "@/services/sync/engine/connection";

async function sortRemoved(session: Session, trackerId: string) {
  const wanted: PhotoRow[] = [];
  const unwanted: PhotoRow[] = [];
  for (const photo of await listRemovedPhotos(session, trackerId)) {
    const entry = await findRow(session, entries, trackerId, photo.entryId);
    if (entry?.dirty || entry?.trashedAt) continue;
    if (entry && !entry.deleted && entry.photoIds.includes(photo.id)) wanted.push(photo);
    else if (photo.localPath) unwanted.push(photo);
  }
  return { wanted, unwanted };
}

/**
 * A photo follows its entry. When the edit that removed it has lost to one that keeps it, it comes
 * back; otherwise its file can go. Returns whether any came back.
 */
export async function reconcileRemovedPhotos(
  conn: Connection,
  trackerId: string,
  mayWrite: boolean,
) {
  const found = await conn.ctx.db.read((session) => sortRemoved(session, trackerId));
  if (found.unwanted.length === 0 && !(mayWrite && found.wanted.length > 0)) return false;
  return commit(conn, async (tx) => {
    const { wanted, unwanted } = await sortRemoved(tx, trackerId);
    await putRows(
      tx,
      photos,
      unwanted.map((photo) => ({ ...photo, localPath: null })),
    );
    for (const photo of mayWrite ? wanted : []) {
      const uploadState = photo.localPath ? "local" : "uploaded";
      await reviseRow(tx, photos, photo, { deleted: false, uploadState });
    }
    return mayWrite && wanted.length > 0;
  });
}
