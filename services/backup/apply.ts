// The last step of a restore, which is one transaction.
import { findLocalRows, insertStaged, listStagedWithLocalVersion } from "@/db/backup/staging";
import type { Transaction } from "@/db/database";
import { putRows } from "@/db/rows";
import type { EntryRow } from "@/db/schema/records";
import { KINDS, type RecordRow, TABLES } from "@/db/sync/queue";
import { keepReplaced } from "@/db/sync/replaced";
import { findTrackerRow } from "@/db/trackers";
import type { RecordKind } from "@/protocol/records";
import { contentOf, merge, type Pulled, type Stored } from "@/services/sync/format";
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
async function mergeWithLocalRows(
  tx: Transaction,
  kind: RecordKind,
  target: Target,
): Promise<number> {
  let changed = 0;
  for (let afterId: string | undefined = ""; afterId !== undefined; ) {
    const staged: RecordRow[] = await listStagedWithLocalVersion(
      tx,
      kind,
      target.trackerId,
      afterId,
    );
    const ids = staged.map(({ id }) => id);
    const locals = await findLocalRows(tx, kind, target.trackerId, ids);
    const rows: unknown[] = [];
    for (const stagedRow of staged) {
      const row = await mergeWithLocalRow(
        tx,
        kind,
        target,
        locals.get(stagedRow.id) as Stored,
        stagedRow as Pulled,
      );
      if (row) rows.push(row);
    }
    await putRows(tx, TABLES[kind], rows as RecordRow[]);
    changed += rows.length;
    afterId = ids.at(-1);
  }
  return changed;
}

export async function applyStaged(tx: Transaction, trackerIds: string[]): Promise<Restored> {
  const restored = Object.fromEntries(KINDS.map((kind) => [kind, 0])) as Restored;
  for (const trackerId of trackerIds) {
    const target: Target = { trackerId, kindFieldId: null };
    for (const kind of KINDS) {
      restored[kind] += await mergeWithLocalRows(tx, kind, target);
      restored[kind] += await insertStaged(tx, kind, target);
      if (kind !== "field") continue;
      await refreshKindIndex(tx, trackerId);
      target.kindFieldId = (await findTrackerRow(tx, trackerId))?.kindFieldId ?? null;
    }
  }
  return restored;
}
