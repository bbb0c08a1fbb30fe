// An import is many short transactions that count as one. Its id is all that undoing it needs:
// a tracker that it created has that id, and the options that it added start with it.
// This file runs at start-up, so it imports none of the parsing libraries.
import { LIMITS } from "@/constants/limits";
import type { Field } from "@/constants/model";
import type { Transaction } from "@/db/database";
import { hasEntries } from "@/db/entries";
import {
  addPendingImport,
  clearPendingImport,
  type FinishedImport,
  hasValueContaining,
  lastImport,
  listPendingImports,
  type PendingImport,
  removeImportedSlice,
} from "@/db/imports";
import { reviseRow } from "@/db/records";
import { fields, trackers } from "@/db/schema/records";
import { findTrackerRow, listFields } from "@/db/trackers";
import type { Context } from "@/services/context";
import { eraseTracker } from "@/services/logging/trash";
import { canManage, trackerToLogIn, trackerToManage } from "@/services/trackers/access";
import type { TrackerDraft } from "@/services/trackers/draft";
import { writeDetails } from "@/services/trackers/saveDetails";
import { insertTracker } from "@/services/trackers/trackers";
import { createPace } from "@/utils/pace";

/** The stored value of the `index`th option that an import adds to a field. */
export const addedOptionValue = (importId: string, index: number) => `${importId}.${index}`;

const addedOptions = ({ id }: PendingImport, field: Field) =>
  Object.keys(field.optionLabels).filter((value) => value.startsWith(`${id}.`));

/** `target` is a tracker's id, or the draft of a new one. */
export const beginImport = (ctx: Context, target: string | TrackerDraft): Promise<PendingImport> =>
  ctx.db.write(async (tx) => {
    const isNew = typeof target !== "string";
    const trackerId = isNew
      ? await insertTracker(tx, target)
      : (await trackerToLogIn(tx, target)).id;
    const pending = { id: isNew ? trackerId : tx.newId(), trackerId };
    await addPendingImport(tx, pending);
    return pending;
  });

/** Gives added options their labels. Until the import ends they are not on offer to anyone. */
export async function storeAddedOptions(tx: Transaction, pending: PendingImport, grown: Field[]) {
  if (grown.length === 0) return;
  for (const row of (await trackerToManage(tx, pending.trackerId)).fields) {
    const labels = grown.find(({ id }) => id === row.id)?.optionLabels;
    if (labels)
      await reviseRow(tx, fields, row, { optionLabels: { ...row.optionLabels, ...labels } });
  }
}

/**
 * Options beyond a field's limit are treated like removed ones: they show in history, and cannot be
 * chosen.
 */
export const finishImport = (
  ctx: Context,
  pending: FinishedImport,
  details: Record<string, string | number> = {},
): Promise<void> =>
  ctx.db.write(async (tx) => {
    const tracker = await trackerToLogIn(tx, pending.trackerId);
    for (const row of tracker.fields) {
      const added = addedOptions(pending, row);
      const options = [...row.options, ...added].slice(0, LIMITS.optionsPerField);
      if (added.length > 0) await reviseRow(tx, fields, row, { options });
    }
    // A detail that the user has set is kept.
    const missing = Object.entries(details).filter(
      ([key]) => canManage(tracker) && tracker.details?.[key] === undefined,
    );
    if (missing.length > 0) await writeDetails(tx, tracker.id, Object.fromEntries(missing));
    await clearPendingImport(tx, pending);
    await lastImport.set(tx, { ...pending, addedDetails: missing.map(([key]) => key) });
  });

async function removeAddedOptions(tx: Transaction, pending: PendingImport) {
  for (const row of await listFields(tx, pending.trackerId)) {
    const added = addedOptions(pending, row);
    // An entry that the user logged or edited may use one, and then needs its label.
    if (added.length === 0 || (await hasValueContaining(tx, row.trackerId, pending.id))) continue;
    const kept = Object.entries(row.optionLabels).filter(([value]) => !added.includes(value));
    const options = row.options.filter((value) => !added.includes(value));
    await reviseRow(tx, fields, row, { options, optionLabels: Object.fromEntries(kept) });
  }
}

/** Leaves a tombstone, since sync may have sent it. It stays if it has other entries or members. */
async function deleteCreatedTracker(tx: Transaction, { id, trackerId }: PendingImport) {
  const row = await findTrackerRow(tx, trackerId);
  if (!row || id !== trackerId || row.shared || (await hasEntries(tx, trackerId))) return false;
  await reviseRow(tx, trackers, row, { deleted: true });
  return true;
}

/** Safe to run again if it is cut short itself. */
export async function rollBackImport(ctx: Context, pending: PendingImport): Promise<void> {
  const pace = createPace();
  for (let next: number | null = 0; next !== null; await pace()) {
    const after: number = next;
    next = await ctx.db.write((tx) => removeImportedSlice(tx, pending, after));
  }
  await removeCreatedParts(ctx, pending);
}

/** Once its entries are gone, removes the tracker or the options that an import created. */
export async function removeCreatedParts(ctx: Context, pending: PendingImport): Promise<void> {
  const isDeleted = await ctx.db.write((tx) => deleteCreatedTracker(tx, pending));
  if (isDeleted) await eraseTracker(ctx, pending.trackerId);
  await ctx.db.write(async (tx) => {
    await removeAddedOptions(tx, pending);
    await clearPendingImport(tx, pending);
  });
}

/** For start-up: takes back any import that was cut short when the app last closed. */
export async function undoUnfinishedImports(ctx: Context): Promise<void> {
  for (const pending of await ctx.db.read(listPendingImports)) await rollBackImport(ctx, pending);
}
