// Trackers in Recently deleted.
import type { Transaction } from "@/db/database";
import { reviseRow } from "@/db/records";
import { putRows } from "@/db/rows";
import { trackers } from "@/db/schema/records";
import { findSyncedTracker, updateSyncState } from "@/db/sync/syncedTrackers";
import { findTrackerRow } from "@/db/trackers";
import { emptyLog, eraseTrackerContent } from "@/db/trash";
import { storedSeed } from "@/services/accountStore";
import type { Context } from "@/services/context";
import { refusal } from "@/services/errors";
import { forgetButtons } from "@/services/logging/buttonLayout";
import { clearDraft, interruptedEditor, unsavedEntries } from "@/services/logging/drafts";
import { holdDeletion, restoreUnderNewId } from "@/services/sync";
import { SHAPES } from "@/services/sync/format";
import { deleteTracker } from "@/services/trackers/trackers";

/** Deletes it on this device. The deletion is sent once the returned function has been called. */
export async function deleteTrackerWithUndo(ctx: Context, id: string) {
  const release = holdDeletion(ctx, id);
  await deleteTracker(ctx, id).catch((error: unknown) => {
    release();
    throw error;
  });
  return () =>
    ctx.db.write(async (tx) => {
      release();
      tx.touch("trackers", id);
    });
}

/**
 * Returns its id. That is a new id if the deletion has reached the relay, where it cannot be
 * undone.
 */
export async function restoreTracker(ctx: Context, id: string): Promise<string> {
  const userId = (await ctx.db.read((session) => findSyncedTracker(session, id)))?.userId;
  const seed = userId ? await storedSeed(ctx, userId).get() : null;
  return ctx.db.write(async (tx) => {
    const row = await findTrackerRow(tx, id);
    if (!row?.trashedAt) throw refusal("trackerGone");
    const link = await findSyncedTracker(tx, id);
    if (link?.trust.isEnded || link?.isDeletionSent) return restoreUnderNewId(tx, row, link, seed);
    await reviseRow(tx, trackers, row, { deleted: false, trashedAt: null });
    return id;
  });
}

/** Leaves only the tombstone, which sync needs if the relay has not heard of the deletion. */
export async function emptyTracker(tx: Transaction, id: string) {
  const row = await findTrackerRow(tx, id);
  if (!row?.deleted) return;
  await eraseTrackerContent(tx, id);
  await forgetButtons(tx, id);
  for (const draft of [
    await interruptedEditor.get(tx),
    ...((await unsavedEntries.get(tx)) ?? []),
  ]) {
    if (draft?.trackerId === id) await clearDraft(tx, draft.opened.id);
  }
  if (await findSyncedTracker(tx, id)) await updateSyncState(tx, id, { labels: {} });
  const { usual, blank } = SHAPES.tracker;
  await putRows(tx, trackers, [{ ...row, ...usual, ...blank, extra: null, trashedAt: null }]);
}

export async function eraseTracker(ctx: Context, id: string): Promise<void> {
  await ctx.db.write((tx) => emptyTracker(tx, id));
  await ctx.db.read(emptyLog);
}
