import type { Transaction } from "@/db/database";
import { putRows } from "@/db/rows";
import { type TrackerRow, trackers } from "@/db/schema/records";
import { moveSettings } from "@/db/settings";
import {
  CHILD_KINDS,
  findSyncedCopy,
  moveChildRows,
  moveNotices,
  moveTrackerRows,
  removeTrackerRows,
  sharePhotoFiles,
  takeOverCommonRows,
  UNSENT,
} from "@/db/sync/wholeTrackers";
import { findTrackerRow } from "@/db/trackers";
import { SETTINGS_IN_BACKUP } from "@/services/backup/settings";
import type { Pulled } from "@/services/sync/records/envelope";
import { mergeKind } from "@/services/sync/records/mergeRecords";
import { blankContent, contentOf } from "@/services/sync/records/shapes";
import { refreshKindIndex } from "@/services/trackers/kindIndex";

async function mergeInto(tx: Transaction, old: TrackerRow, target: TrackerRow) {
  const { id } = target;
  const { version, updatedAt, authorDeviceId, lineage, extra } = old;
  const content = { ...contentOf("tracker", old), version, updatedAt, authorDeviceId };
  await putRows(tx, trackers, [{ ...target, ...content, lineage, extra, ...UNSENT }]);
  await mergeKind(tx, target, "tracker", [{ ...target, trackerId: id }], { joinsCopies: true });
  await sharePhotoFiles(tx, old.id, id);
  for (const kind of CHILD_KINDS) {
    for (;;) {
      const displaced = await takeOverCommonRows(tx, kind, old, id);
      if (displaced.length === 0) break;
      await mergeKind(tx, target, kind, displaced as Pulled[], { joinsCopies: true });
    }
  }
  await moveChildRows(tx, old, id);
  await refreshKindIndex(tx, id);
}

/**
 * Moves one of the user's own trackers to another id, and erases the content of its old row. If this
 * device has a tracker of that id already, the two merge by the rule for records from the relay.
 */
export async function moveTracker(tx: Transaction, old: TrackerRow, id: string): Promise<void> {
  const target = await findTrackerRow(tx, id);
  if (target) await mergeInto(tx, old, target);
  else await moveTrackerRows(tx, old, id);
  // These are the user's choices, such as reminders and saved buttons.
  await moveSettings(tx, Object.keys(SETTINGS_IN_BACKUP), old.id, id);
  await putRows(tx, trackers, [
    { ...old, ...blankContent("tracker"), extra: null, deleted: true, trashedAt: null },
  ]);
}

/**
 * A tracker that is not on the relay yet may be one that the account has under another id: moved by
 * an earlier release, say, or deleted and restored meanwhile. Returns whether it merged into that.
 */
export async function mergeIntoSyncedCopy(tx: Transaction, trackerId: string): Promise<boolean> {
  const row = await findTrackerRow(tx, trackerId);
  const id = row && (await findSyncedCopy(tx, trackerId, tx.identity.userId));
  if (!id) return false;
  await moveTracker(tx, row, id);
  await removeTrackerRows(tx, trackerId);
  await moveNotices(tx, trackerId, id);
  return true;
}
