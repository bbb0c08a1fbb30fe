import { LIMITS } from "@/constants/limits";
import type { Session, Transaction } from "@/db/database";
import { listPhotoRows } from "@/db/entries";
import { findRow, reviseRow, stamp } from "@/db/records";
import { putRows, selectRows } from "@/db/rows";
import { type EntryRow, entries, photos, trackers } from "@/db/schema/records";
import { findLink } from "@/db/sync/links";
import { moveTrackerRows } from "@/db/sync/wholeTrackers";
import { findTrackerRow } from "@/db/trackers";
import type { Context } from "@/services/context";
import { refusal } from "@/services/errors";
import { savePhotos } from "@/services/logging/entries";
import { trackerToLogIn } from "@/services/trackers/access";
import { kindOf } from "@/services/trackers/fields";
import { DAY } from "@/utils/time";

const TRASHED = "where trashedAt is not null order by trashedAt desc";

export const trashExpiry = (trashedAt: number): number => trashedAt + LIMITS.trashDays * DAY;

export const listTrash = async (session: Session) => ({
  trackers: await selectRows(session, trackers, TRASHED),
  entries: await selectRows(session, entries, TRASHED),
});

async function trashEntry(tx: Transaction, trackerId: string, id: string) {
  await trackerToLogIn(tx, trackerId);
  const row = await findRow(tx, entries, trackerId, id);
  if (!row || row.deleted) return;
  // The files stay, for a restore.
  const attached = (await listPhotoRows(tx, trackerId, id)).filter(
    (photo) => !photo.deleted && row.photoIds.includes(photo.id),
  );
  await putRows(
    tx,
    photos,
    attached.map((photo) => ({ ...photo, ...stamp(tx, photo), deleted: true })),
  );
  return reviseRow(tx, entries, row, { deleted: true, trashedAt: tx.now });
}

/** Leaves only the tombstone that sync needs. The photo sweep then removes the files. */
async function emptyEntry(tx: Transaction, row: EntryRow) {
  const attached = await listPhotoRows(tx, row.trackerId, row.id);
  await putRows(
    tx,
    photos,
    attached.map((photo) => ({ ...photo, localPath: null })),
  );
  await putRows(tx, entries, [
    { ...row, values: {}, note: "", photoIds: [], kind: null, trashedAt: null },
  ]);
}

/** Leaves only the tombstone, which sync needs if the relay has not heard of the deletion. */
async function emptyTracker(tx: Transaction, id: string) {
  const row = await findTrackerRow(tx, id);
  if (!row?.deleted) return;
  for (const table of ["entries", "photos", "timers", "fields", "replacedVersions"]) {
    await tx.query(`delete from ${table} where trackerId = ?`, [id]);
    tx.touch(table, id);
  }
  await putRows(tx, trackers, [{ ...row, name: "", schedules: [], trashedAt: null }]);
}

/** Moves an entry to Recently deleted. */
export const deleteEntry = (ctx: Context, trackerId: string, id: string): Promise<void> =>
  ctx.db.write(async (tx) => void (await trashEntry(tx, trackerId, id)));

/** Takes back an entry that was just logged, without keeping it. */
export const undoEntry = (ctx: Context, trackerId: string, id: string): Promise<void> =>
  ctx.db.write(async (tx) => {
    const row = await trashEntry(tx, trackerId, id);
    if (row) await emptyEntry(tx, row);
  });

export const restoreEntry = (ctx: Context, trackerId: string, id: string): Promise<void> =>
  ctx.db.write(async (tx) => {
    const tracker = await trackerToLogIn(tx, trackerId);
    const row = await findRow(tx, entries, trackerId, id);
    if (!row?.trashedAt) throw refusal("entryGone");
    // New ids, since the relay drops a blob with its photo.
    const kept = (await listPhotoRows(tx, trackerId, id)).filter(
      (photo) => photo.localPath && row.photoIds.includes(photo.id),
    );
    kept.sort((a, b) => row.photoIds.indexOf(a.id) - row.photoIds.indexOf(b.id));
    const copies = kept.map((photo) => ({ ...photo, id: tx.newId() }));
    await putRows(
      tx,
      photos,
      kept.map((photo) => ({ ...photo, localPath: null })),
    );
    const restored = await reviseRow(tx, entries, row, {
      deleted: false,
      trashedAt: null,
      kind: kindOf(tracker.kindFieldId, row.values),
      photoIds: copies.map((photo) => photo.id),
    });
    await savePhotos(tx, restored, copies);
  });

/** Returns its id, which is a new one if the relay has heard of the deletion: that is final. */
export const restoreTracker = (ctx: Context, id: string): Promise<string> =>
  ctx.db.write(async (tx) => {
    const row = await findTrackerRow(tx, id);
    if (!row?.trashedAt) throw refusal("trackerGone");
    const link = await findLink(tx, id);
    if (!link?.trust.isEnded && !link?.isDeletionSent) {
      await reviseRow(tx, trackers, row, { deleted: false, trashedAt: null });
      return id;
    }
    const newId = tx.newId();
    await moveTrackerRows(tx, row, newId);
    return newId;
  });

export const eraseEntry = (ctx: Context, trackerId: string, id: string): Promise<void> =>
  ctx.db.write(async (tx) => {
    const row = await findRow(tx, entries, trackerId, id);
    if (row?.trashedAt) await emptyEntry(tx, row);
  });

export const eraseTracker = (ctx: Context, id: string): Promise<void> =>
  ctx.db.write((tx) => emptyTracker(tx, id));

export const eraseExpiredTrash = (ctx: Context): Promise<void> =>
  ctx.db.write(async (tx) => {
    const cutoff = [tx.now - LIMITS.trashDays * DAY];
    for (const row of await selectRows(tx, entries, "where trashedAt <= ?", cutoff)) {
      await emptyEntry(tx, row);
    }
    for (const row of await selectRows(tx, trackers, "where trashedAt <= ?", cutoff)) {
      await emptyTracker(tx, row.id);
    }
  });
