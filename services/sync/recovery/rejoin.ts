// Updates the notices about losing a tracker once the user has joined it again.
import { dequal } from "dequal";
import type { Transaction } from "@/db/database";
import { findRow } from "@/db/records";
import { entries, photos } from "@/db/schema/records";
import type { NoticeKind, OfferedEntry } from "@/db/schema/sync";
import {
  addNotice,
  dropNotice,
  listNotices,
  type Notice,
  unsentEntriesOf,
} from "@/db/sync/notices";
import { listOffered } from "@/db/sync/offers";
import { notePhoto } from "@/db/sync/photos";
import { findSyncedTracker, updateSyncState } from "@/db/sync/syncedTrackers";
import { findTrackerRow } from "@/db/trackers";
import { type Connection, commit, readSyncedTracker } from "@/services/sync/engine/connection";
import { isRefetching } from "@/services/sync/keys/membership";
import { plainEntry } from "@/services/sync/recovery/offers";

const LOSSES: NoticeKind[] = ["lostAccess", "left", "leftBehind"];

/** If the tracker has the entry as it was offered, hands it the photos' files and returns true. */
async function returnToTracker(tx: Transaction, { entry, photos: files }: OfferedEntry) {
  const { trackerId, photoIds } = entry;
  const row = await findRow(tx, entries, trackerId, entry.id);
  if (!row || row.deleted || !dequal(plainEntry(row), entry)) return false;
  for (const [index, file] of files.entries()) {
    // The first release noted no ids, and kept the files in the entry's order.
    const id = file.id ?? (files.length === photoIds.length ? photoIds[index] : undefined);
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

async function replaceNotice(tx: Transaction, { id, trackerId }: Notice) {
  const row = await findTrackerRow(tx, trackerId);
  if (!row || !(await findSyncedTracker(tx, trackerId))) return;
  const tracker = (await unsentEntriesOf(tx, id))?.tracker;
  const offered = [];
  for (const one of await listOffered(tx, id)) {
    if (!(await returnToTracker(tx, one))) offered.push({ ...one, isUnsent: true });
  }
  await dropNotice(tx, id);
  if (tracker && offered.length > 0) {
    await addNotice(tx, "rejoined", tracker, { offer: { tracker, offered } });
  }
}

/** For when a pull has reached the end. Only what the tracker does not have stays on offer. */
export async function updateRejoinedNotices(conn: Connection): Promise<void> {
  for (const notice of await conn.ctx.db.read(listNotices)) {
    if (!LOSSES.includes(notice.kind)) continue;
    const synced = await readSyncedTracker(conn, notice.trackerId);
    if (synced?.pulled && !isRefetching(synced))
      await commit(conn, (tx) => replaceNotice(tx, notice));
  }
}
