// Recently deleted. A deleted entry keeps its content and its photos' files until it is erased.
import { LIMITS } from "@/constants/limits";
import type { Session, Transaction } from "@/db/database";
import { listPhotoRows } from "@/db/entries";
import { findRow, reviseRow, stamp } from "@/db/records";
import { putRows } from "@/db/rows";
import { type EntryRow, entries, type PhotoRow, photos } from "@/db/schema/records";
import { dropVersionsBefore, dropVersionsOf } from "@/db/sync/replaced";
import { findTrackerRow } from "@/db/trackers";
import {
  type Deletions,
  emptyLog,
  listDeletions,
  listTrashedBefore,
  listTrashedEntries,
  listTrashedTrackers,
} from "@/db/trash";
import type { Context } from "@/services/context";
import { refusal } from "@/services/errors";
import { emptyTracker } from "@/services/logging/trackerTrash";
import { SHAPES } from "@/services/sync/format";
import { canLog, trackerToLogIn } from "@/services/trackers/access";
import { keepEarlierVersion } from "@/services/versions/keep";
import { restoreEntryContent } from "@/services/versions/restoreEntry";
import { nextTurn } from "@/utils/nextTurn";
import { DAY } from "@/utils/time";

export { eraseTracker, restoreTracker } from "@/services/logging/trackerTrash";

/** A transaction blocks logging, so a long restore is split into many. */
const RESTORES_PER_WRITE = 50;

export const trashExpiry = (trashedAt: number): number => trashedAt + LIMITS.trashDays * DAY;

/** The last deleted first, and at most `limit` entries. */
export const listTrash = async (session: Session, limit?: number) => ({
  trackers: await listTrashedTrackers(session),
  entries: await listTrashedEntries(session, limit),
});

/** Deletes the photos that the entry lists. Their files stay, for a restore. */
async function deletePhotosOf(tx: Transaction, { trackerId, id, photoIds }: EntryRow) {
  const listed = (await listPhotoRows(tx, trackerId, id)).filter(
    (photo) => !photo.deleted && photoIds.includes(photo.id),
  );
  const deleted = (photo: PhotoRow) => ({ ...photo, ...stamp(tx, photo), deleted: true });
  await putRows(tx, photos, listed.map(deleted));
}

/** Moves an entry to Recently deleted. */
export const deleteEntry = (ctx: Context, trackerId: string, id: string): Promise<void> =>
  ctx.db.write(async (tx) => {
    await trackerToLogIn(tx, trackerId);
    const row = await findRow(tx, entries, trackerId, id);
    if (!row || row.deleted) return;
    await keepEarlierVersion(tx, row);
    await deletePhotosOf(tx, row);
    await reviseRow(tx, entries, row, { deleted: true, trashedAt: tx.now });
  });

export const restoreEntry = (ctx: Context, trackerId: string, id: string): Promise<void> =>
  ctx.db.write(async (tx) => {
    const row = await findRow(tx, entries, trackerId, id);
    if (!row?.trashedAt) throw refusal("entryGone");
    await restoreEntryContent(tx, trackerId, id, row);
  });

/** Restores all that one device has deleted from a tracker, and returns how many entries that was. */
export async function restoreDeletions(ctx: Context, by: Deletions): Promise<number> {
  for (let restored = 0; ; ) {
    const count = await ctx.db.write(async (tx) => {
      const rows = await listDeletions(tx, by, RESTORES_PER_WRITE);
      for (const row of rows) await restoreEntryContent(tx, row.trackerId, row.id, row);
      return rows.length;
    });
    if (count === 0) return restored;
    restored += count;
    await new Promise<void>(nextTurn);
  }
}

/** Leaves only the tombstone that sync needs. The photo sweep then removes the files. */
async function emptyEntry(tx: Transaction, row: EntryRow) {
  const tracker = await findTrackerRow(tx, row.trackerId);
  // Whoever deleted the entry on another device may have left its photos behind.
  if (tracker && canLog(tracker)) await deletePhotosOf(tx, row);
  const deleted = (await listPhotoRows(tx, row.trackerId, row.id)).filter((one) => one.deleted);
  await putRows(
    tx,
    photos,
    deleted.map((photo) => ({ ...photo, localPath: null })),
  );
  await dropVersionsOf(tx, row.trackerId, row.id);
  const { usual, blank, own } = SHAPES.entry;
  const editedBy = row.extra?.editedBy;
  await putRows(tx, entries, [
    { ...row, ...usual, ...blank, ...own, extra: editedBy ? { editedBy } : null },
  ]);
}

export async function eraseEntry(ctx: Context, trackerId: string, id: string): Promise<void> {
  await ctx.db.write(async (tx) => {
    const row = await findRow(tx, entries, trackerId, id);
    if (row?.trashedAt) await emptyEntry(tx, row);
  });
  await ctx.db.read(emptyLog);
}

/** Erases what has been deleted or replaced for longer than it is kept. */
export const eraseExpiredTrash = (ctx: Context): Promise<void> =>
  ctx.db.write(async (tx) => {
    const cutoff = tx.now - LIMITS.trashDays * DAY;
    const expired = await listTrashedBefore(tx, cutoff);
    for (const row of expired.entries) await emptyEntry(tx, row);
    for (const { id } of expired.trackers) await emptyTracker(tx, id);
    await dropVersionsBefore(tx, cutoff);
  });
