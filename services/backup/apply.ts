// Merges a restore's staged rows into the device's own, a slice at a time.

import { type Destinations, pendingRestore } from "@/db/backup/pendingRestore";
import {
  findLocalRows,
  freeSpareRoom,
  insertStaged,
  listNextSlices,
  listStagedWithLocalVersion,
  removeSlice,
  type StagedSlice,
} from "@/db/backup/staging";
import type { Transaction } from "@/db/database";
import { DATABASE_FORMAT } from "@/db/migrate";
import { putRows } from "@/db/rows";
import type { EntryRow, TrackerRow } from "@/db/schema/records";
import { KINDS, type RecordRow, TABLES } from "@/db/sync/queue";
import { keepReplaced } from "@/db/sync/replaced";
import { findTrackerRow } from "@/db/trackers";
import type { RecordKind } from "@/protocol/records";
import { isErased } from "@/services/backup/plan";
import { contentOf, merge, type Pulled, type Stored } from "@/services/sync/format";
import { canLog } from "@/services/trackers/access";
import { kindOf } from "@/services/trackers/fields";
import { refreshKindIndex } from "@/services/trackers/kindIndex";

/** How many records of each kind a restore added or changed. */
export type Restored = Record<RecordKind, number>;

/** Sync's conflict rule. Null if the device's version is the same or wins. */
export function mergeBackedUp(kind: RecordKind, local: Stored, backedUp: Pulled, now: number) {
  const { id, trackerId, version, updatedAt, authorDeviceId, lineage, extra } = backedUp;
  const incoming: Pulled = {
    ...contentOf(kind, backedUp),
    ...{ id, trackerId, version, updatedAt, authorDeviceId, lineage, extra },
    deleted: false,
    dirty: true,
    // What the relay holds has not changed.
    syncedVersion: Math.max(local.syncedVersion, backedUp.syncedVersion),
    relayNonce: local.relayNonce,
    keyGeneration: local.keyGeneration,
  };
  // As an unsent edit, the device's version is kept for the user if it loses a conflict.
  const merger = { deviceId: local.authorDeviceId, mayWrite: true, now };
  const merged = merge(kind, { ...local, dirty: true }, incoming, merger);
  const isSame = (name: keyof Stored) => merged.row[name] === local[name];
  return ["version", "updatedAt", "authorDeviceId"].every(isSame) ? null : merged;
}

interface Target {
  trackerId: string;
  kindFieldId: string | null;
}

async function mergeWithLocalRow(
  tx: Transaction,
  kind: RecordKind,
  target: Target,
  local: Stored,
  staged: Pulled,
) {
  const merged = mergeBackedUp(kind, local, staged, tx.now);
  if (merged?.replaced) {
    const { id: recordId, updatedAt: editedAt, authorDeviceId } = local;
    const content = contentOf(kind, local);
    await keepReplaced(
      tx,
      { trackerId: target.trackerId, kind, recordId, content, editedAt, authorDeviceId },
      (local.photoIds as string[] | undefined) ?? [],
    );
  }
  const row = merged?.row ?? local;
  if (staged.localPath && !row.localPath && !row.deleted) {
    return { ...row, localPath: staged.localPath, uploadState: "local" };
  }
  if (merged && kind === "entry") {
    row.kind = kindOf(target.kindFieldId, row.values as EntryRow["values"]);
  }
  return merged?.row;
}

/** Compares again, since the user or sync may have written since the rows were staged. */
async function mergeWithLocalRows(tx: Transaction, slice: StagedSlice, target: Target) {
  const { kind } = slice;
  const staged: RecordRow[] = await listStagedWithLocalVersion(tx, slice, target.trackerId);
  const ids = staged.map(({ id }) => id);
  const locals = await findLocalRows(tx, kind, target.trackerId, ids);
  const rows: unknown[] = [];
  for (const stagedRow of staged) {
    const local = locals.get(stagedRow.id) as Stored;
    const row = await mergeWithLocalRow(tx, kind, target, local, stagedRow as Pulled);
    if (row) rows.push(row);
  }
  await putRows(tx, TABLES[kind], rows as RecordRow[]);
  return rows.length;
}

/** Since the restore began, the tracker may have been erased, or the user made its viewer. */
const takesRows = (row: TrackerRow | undefined) => !!row && !isErased(row) && canLog(row);

/** Takes the next rows of a kind out of staging. None are `taken` once all have been. */
export async function applyNextStaged(
  tx: Transaction,
  kind: RecordKind,
  destinations: Destinations,
) {
  const counts = { taken: 0, changed: 0 };
  for (const slice of await listNextSlices(tx, kind)) {
    const trackerId = destinations[slice.stagedTrackerId] ?? slice.stagedTrackerId;
    const tracker = await findTrackerRow(tx, trackerId);
    if (kind === "tracker" || takesRows(tracker)) {
      const target = { trackerId, kindFieldId: tracker?.kindFieldId ?? null };
      counts.changed += await mergeWithLocalRows(tx, slice, target);
      counts.changed += await insertStaged(tx, slice, target);
    }
    counts.taken += await removeSlice(tx, slice);
  }
  return counts;
}

/** Applies all but the entries, of which it takes one slice. `finishRestore` must follow. */
export async function beginApplying(tx: Transaction, trackerIds: string[]): Promise<Restored> {
  const destinations = Object.fromEntries(trackerIds.map((id) => [id, id]));
  await pendingRestore.set(tx, { format: DATABASE_FORMAT, destinations });
  const restored = Object.fromEntries(KINDS.map((kind) => [kind, 0])) as Restored;
  for (const kind of KINDS) {
    for (;;) {
      const { taken, changed } = await applyNextStaged(tx, kind, destinations);
      restored[kind] += changed;
      if (taken === 0 || kind === "entry") break;
    }
    if (kind === "field") for (const id of trackerIds) await refreshKindIndex(tx, id);
  }
  await freeSpareRoom(tx);
  return restored;
}
