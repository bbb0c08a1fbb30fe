// Undoes the last finished import. Its entries may have synced, so they leave tombstones.
import type { Transaction } from "@/db/database";
import {
  type FinishedImport,
  importTag,
  lastImport,
  listEntriesById,
  listImportedSlice,
} from "@/db/imports";
import { stamp } from "@/db/records";
import { putRows } from "@/db/rows";
import { entries } from "@/db/schema/records";
import { findTrackerRow } from "@/db/trackers";
import type { Context } from "@/services/context";
import { removeCreatedParts } from "@/services/csv/pending";
import { deleteEntry } from "@/services/logging/trash";
import { SHAPES } from "@/services/sync/format";
import { canManage, trackerToLogIn } from "@/services/trackers/access";
import { writeDetails } from "@/services/trackers/saveDetails";
import { createPace } from "@/utils/pace";

/** A transaction blocks logging, so each is kept short. */
const ERASED_AT_ONCE = 250;

/** Erases those that are as the import left them, and returns the ids of the edited ones. */
async function eraseUnedited(tx: Transaction, trackerId: string, ids: string[]) {
  await trackerToLogIn(tx, trackerId);
  const rows = await listEntriesById(tx, trackerId, ids);
  const { usual, blank, own } = SHAPES.entry;
  const erased = rows
    .filter(({ importId }) => importId !== null)
    .map((row) => ({
      ...row,
      ...stamp(tx, row),
      ...usual,
      ...blank,
      ...own,
      deleted: true,
      extra: null,
    }));
  await putRows({ ...tx, touch() {} }, entries, erased);
  const erasedIds = new Set(erased.map(({ id }) => id));
  return rows.map(({ id }) => id).filter((id) => !erasedIds.has(id));
}

async function removeAddedDetails(
  tx: Transaction,
  { trackerId, addedDetails = [] }: FinishedImport,
) {
  const row = await findTrackerRow(tx, trackerId);
  if (!row?.details || row.deleted || !canManage(row) || addedDetails.length === 0) return;
  await writeDetails(tx, trackerId, Object.fromEntries(addedDetails.map((key) => [key, null])));
}

/** Entries that were edited since go to Recently deleted. If it is cut short, it can be run again. */
export async function undoLastImport(ctx: Context): Promise<void> {
  const finished = await ctx.db.read(lastImport.get);
  if (!finished) return;
  const { trackerId } = finished;
  const pace = createPace();
  for (let next: number | null = 0; next !== null; await pace()) {
    const after: number = next;
    const slice = await ctx.db.read((session) => listImportedSlice(session, trackerId, after));
    const ids = slice.imported.filter(({ tag }) => tag === importTag(finished)).map(({ id }) => id);
    for (; ids.length > 0; await pace()) {
      const batch = ids.splice(0, ERASED_AT_ONCE);
      const edited = await ctx.db.write((tx) => eraseUnedited(tx, trackerId, batch));
      for (const id of edited) await deleteEntry(ctx, trackerId, id);
    }
    next = slice.next;
  }
  await removeCreatedParts(ctx, finished);
  await ctx.db.write(async (tx) => {
    await removeAddedDetails(tx, finished);
    await lastImport.clear(tx);
  });
}
