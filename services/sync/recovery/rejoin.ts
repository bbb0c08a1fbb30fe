// Updates the notices about losing a tracker once the user has joined it again.
import { dequal } from "dequal";
import type { Transaction } from "@/db/database";
import { findRow } from "@/db/records";
import { entries, photos } from "@/db/schema/records";
import type { NoticeKind, OfferedEntry } from "@/db/schema/sync";
import { listNotices, type Notice, startWork, updateNotice } from "@/db/sync/notices";
import { listOffered, markOfferedUnsent, OFFER_SLICE, removeOffered } from "@/db/sync/offers";
import { notePhoto } from "@/db/sync/photos";
import { updateSyncState } from "@/db/sync/syncedTrackers";
import { type Connection, commit, readSyncedTracker } from "@/services/sync/engine/connection";
import { isRefetching } from "@/services/sync/keys/membership";
import { plainEntry, showOffer } from "@/services/sync/recovery/offers";

const LOSSES: NoticeKind[] = ["lostAccess", "left", "leftBehind"];

/** If the tracker has the entry as it was offered, hands it the photos' files and returns true. */
async function returnToTracker(tx: Transaction, { entry, photos: files }: OfferedEntry) {
  const { trackerId, photoIds } = entry;
  const row = await findRow(tx, entries, trackerId, entry.id);
  if (!row || row.deleted || !dequal(plainEntry(row), entry)) return false;
  for (const file of files) {
    // The first release noted no ids, so only a single photo's is certain.
    const id = file.id ?? (files.length === 1 && photoIds.length === 1 ? photoIds[0] : undefined);
    const photo = id && photoIds.includes(id) && (await findRow(tx, photos, trackerId, id));
    if (!photo || photo.deleted) return false;
    if (photo.localPath) continue;
    await notePhoto(tx, trackerId, photo.id, {
      localPath: file.localPath,
      uploadState: "uploaded",
    });
    // The review uploads it if the relay lacks it.
    await updateSyncState(tx, trackerId, { mustReviewBlobs: true });
  }
  return true;
}

/** Only what the tracker does not have stays on offer. */
export async function returnSlice(tx: Transaction, { id }: Notice, after: number): Promise<void> {
  const offered = await listOffered(tx, id, after);
  const returned = [];
  for (const one of offered) if (await returnToTracker(tx, one)) returned.push(one);
  await removeOffered(tx, returned);
  await markOfferedUnsent(tx, offered);
  const last = offered[OFFER_SLICE - 1];
  if (last) await updateNotice(tx, id, { work: { type: "return", after: last.rowid } });
  else await showOffer(tx, id, "rejoined");
}

/** For when a pull has reached the end. Returns whether it left work for `finishOffers`. */
export async function startReturns(conn: Connection): Promise<boolean> {
  let hasStarted = false;
  for (const { id, kind, trackerId } of await conn.ctx.db.read(listNotices)) {
    if (!LOSSES.includes(kind)) continue;
    const synced = await readSyncedTracker(conn, trackerId);
    if (!synced?.pulled || isRefetching(synced)) continue;
    await commit(conn, (tx) => startWork(tx, id, { type: "return", after: 0 }));
    hasStarted = true;
  }
  return hasStarted;
}
