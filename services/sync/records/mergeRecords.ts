// Stores the outcome of `merge` for a batch of records, and keeps whatever they replace.
import type { Transaction } from "@/db/database";
import { putRows } from "@/db/rows";
import type { EntryRow, TrackerRow } from "@/db/schema/records";
import { findRecords, type RecordRow, TABLES } from "@/db/sync/queue";
import { closeConflict, dropVersionsOf, listReplacedRows } from "@/db/sync/replaced";
import { notePackedRecords, updateSyncState } from "@/db/sync/syncedTrackers";
import { dropUnread } from "@/db/sync/unread";
import { mayWrite, type RecordKind } from "@/protocol/records";
import type { Pulled } from "@/services/sync/records/envelope";
import { isSameContent, merge, type Stored, withContentOf } from "@/services/sync/records/merge";
import { offerLostCorrection } from "@/services/sync/records/timerCorrections";
import { kindOf } from "@/services/trackers/fields";
import { keepVersion } from "@/services/versions/keep";

/**
 * Keeps the version of an entry that another device has replaced. A deleted entry goes to Recently
 * deleted for the owner and for whoever logged it; other members keep nothing of it.
 */
async function keepEntry(tx: Transaction, tracker: TrackerRow, before: Stored, after: Stored) {
  if (before.deleted || (!after.deleted && isSameContent("entry", before, after))) return after;
  const isOwn = tracker.role === "owner" || before.loggedBy === tx.identity.userId;
  if (tracker.role === "viewer" || (after.deleted && !isOwn)) {
    if (after.deleted) await dropVersionsOf(tx, tracker.id, before.id);
    return after;
  }
  await keepVersion(tx, { trackerId: tracker.id, kind: "entry", isConflict: false }, before);
  return after.deleted ? { ...withContentOf("entry", before, after), trashedAt: tx.now } : after;
}

/** Notes the work that is due when another device deletes a photo or brings it back. */
function trackPhotoDeletion({ role }: TrackerRow, before: Stored, after: Stored): Stored {
  if (role === "viewer" || before.deleted === after.deleted) return after;
  // The relay may have dropped its blob, and the other device may never have had the file.
  if (!after.deleted) return after.localPath ? { ...after, uploadState: "local" } : after;
  // `settleRemovedPhotos` brings it back if its entry still lists it, but skips a clean row with no file.
  return role === "owner" && !after.localPath ? { ...after, dirty: true } : after;
}

/** Both sides are told of a conflict. Once one of them restores the loser, nothing is left to ask. */
async function closeRestoredConflicts(
  tx: Transaction,
  trackerId: string,
  kind: RecordKind,
  rows: Map<string, Stored>,
) {
  for (const conflict of await listReplacedRows(tx, trackerId)) {
    const row = conflict.kind === kind && rows.get(conflict.recordId);
    if (!row || row.deleted || row.dirty) continue;
    if (isSameContent(kind, row, conflict.content)) {
      await closeConflict(tx, conflict);
    }
  }
}

export async function mergeKind(
  tx: Transaction,
  tracker: TrackerRow,
  kind: RecordKind,
  pulled: Pulled[],
  { joinsCopies = false } = {},
) {
  const trackerId = tracker.id;
  const ids = pulled.map(({ id }) => id);
  const stored = await findRecords(tx, trackerId, kind, ids);
  const rows = new Map(stored.map((row) => [row.id, row as Stored]));
  const { deviceId } = tx.identity;
  const mergeOptions = {
    deviceId,
    mayWrite: mayWrite(tracker.role, kind),
    now: tx.now,
    joinsCopies,
  };
  for (const remote of pulled) {
    const local = rows.get(remote.id);
    let { row, replaced } = merge(kind, local, remote, mergeOptions);
    if (replaced) await keepVersion(tx, { trackerId, kind, isConflict: true }, replaced);
    if (local && kind === "entry") row = await keepEntry(tx, tracker, local, row);
    if (local && kind === "photoMeta") row = trackPhotoDeletion(tracker, local, row);
    if (local && kind === "timer") await offerLostCorrection(tx, local, remote);
    if (kind === "entry") row.kind = kindOf(tracker.kindFieldId, row.values as EntryRow["values"]);
    row.staysJson = local?.staysJson || remote.staysJson;
    rows.set(row.id, row);
  }
  await putRows(tx, TABLES[kind], [...rows.values()] as RecordRow[]);
  await dropUnread(tx, trackerId, kind, ids);
  if (!tracker.hasPackedRecords && pulled.some(({ staysJson }) => staysJson === false)) {
    await notePackedRecords(tx, trackerId);
  }
  if (stored.length > 0) await closeRestoredConflicts(tx, trackerId, kind, rows);
  const isUnshared = (row: Stored) => row.relayNonce === null;
  if (tracker.role === "viewer" && [...rows.values()].some(isUnshared)) {
    await updateSyncState(tx, trackerId, { hasUnshared: true });
  }
}
