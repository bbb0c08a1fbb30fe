import { dequal } from "dequal";
import type { Schedule } from "@/constants/schedule";
import type { Transaction } from "@/db/database";
import { reviseRow, stamp } from "@/db/records";
import { putRows } from "@/db/rows";
import { trackers } from "@/db/schema/records";
import { findTrackerRow, nextSortIndex } from "@/db/trackers";
import type { Context } from "@/services/context";
import { refuseIfAny } from "@/services/errors";
import { trackerToManage } from "@/services/trackers/access";
import {
  draftOf,
  draftProblems,
  type FieldDraft,
  type TrackerDraft,
} from "@/services/trackers/draft";
import { isUnitCorrected, moveNumbers } from "@/services/trackers/meaning";
import { rebaseDraft } from "@/services/trackers/rebase";
import { moveReferences } from "@/services/trackers/references";
import { type Move, saveFields } from "@/services/trackers/saveFields";

const looksOf = (tracker: Omit<TrackerDraft, "fields">) => ({
  name: tracker.name.trim(),
  icon: tracker.icon,
  color: tracker.color,
  dayStartHour: tracker.dayStartHour,
  homeFigure: tracker.homeFigure ?? null,
});

/** What every tracker that is made on this device starts with. */
export const newTrackerColumns = async (tx: Transaction) => ({
  createdAt: tx.now,
  sortIndex: await nextSortIndex(tx),
  ownerLabel: null,
  keyId: null,
  ownerUserId: null,
  role: "owner" as const,
  shared: false,
  kindFieldId: null,
  hasPackedRecords: false,
  trashedAt: null,
  ...stamp(tx),
});

/** Returns the new tracker's id. */
export async function insertTracker(
  tx: Transaction,
  draft: TrackerDraft,
  schedules: Schedule[] = [],
): Promise<string> {
  refuseIfAny(draftProblems(draft));
  const id = tx.newId();
  await putRows(tx, trackers, [
    {
      id,
      ...looksOf(draft),
      templateKey: draft.templateKey,
      schedules,
      goals: null,
      details: draft.details ?? null,
      ...(await newTrackerColumns(tx)),
    },
  ]);
  await saveFields(tx, id, [], draft.fields);
  return id;
}

export const createTracker = (ctx: Context, draft: TrackerDraft): Promise<string> =>
  ctx.db.write((tx) => insertTracker(tx, draft));

/** What a save in the Builder did, for Undo. */
interface TrackerEdit {
  before: TrackerDraft;
  after: TrackerDraft;
  moves: Move[];
}

async function writeTracker(
  tx: Transaction,
  id: string,
  edited: TrackerDraft,
  opened?: TrackerDraft,
): Promise<TrackerEdit> {
  const stored = await trackerToManage(tx, id);
  const draft = opened ? rebaseDraft(opened, edited, stored) : edited;
  refuseIfAny(draftProblems(draft));
  const { fields, ...row } = stored;
  if (!dequal(looksOf(row), looksOf(draft))) {
    await reviseRow(tx, trackers, row, looksOf(draft));
  }
  const moves = await saveFields(tx, id, fields, draft.fields);
  // Undo corrects the same units back.
  const isCorrected = (field: FieldDraft) =>
    draft.fields.some((after) => after.id === field.id && isUnitCorrected(field, after));
  const undoing = fields.map((field) => ({ ...field, correctsUnit: isCorrected(field) }));
  const before = { ...draftOf(stored), fields: undoing };
  return { before, after: draftOf(await trackerToManage(tx, id)), moves };
}

/**
 * A field left out of the draft is archived if it has values, and removed if not. Given the draft
 * as it was `opened`, only what differs from that is saved, and what synced in since is kept.
 */
export const updateTracker = (
  ctx: Context,
  id: string,
  edited: TrackerDraft,
  opened?: TrackerDraft,
): Promise<TrackerEdit> => ctx.db.write((tx) => writeTracker(tx, id, edited, opened));

export const undoTrackerEdit = (ctx: Context, id: string, edit: TrackerEdit): Promise<void> =>
  ctx.db.write(async (tx) => {
    for (const { from, to } of edit.moves) {
      await moveNumbers(tx, id, to, from);
      await moveReferences(tx, id, to, from);
    }
    await writeTracker(tx, id, edit.before, edit.after);
  });

/** Moves it to Recently deleted. */
export const deleteTracker = (ctx: Context, id: string): Promise<void> =>
  ctx.db.write(async (tx) => {
    await reviseRow(tx, trackers, await trackerToManage(tx, id), {
      deleted: true,
      trashedAt: tx.now,
    });
  });

/** The order belongs to the device, so it is not queued. */
export const reorderTrackers = (ctx: Context, ids: string[]): Promise<void> =>
  ctx.db.write(async (tx) => {
    for (const [sortIndex, id] of ids.entries()) {
      const row = await findTrackerRow(tx, id);
      if (row) await putRows(tx, trackers, [{ ...row, sortIndex }]);
    }
  });
