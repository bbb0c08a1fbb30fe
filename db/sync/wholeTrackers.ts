// Changes to all of a tracker's rows at once.
import type { Session, Transaction } from "@/db/database";
import { putRows, selectRows } from "@/db/rows";
import { entries, type TrackerRow, trackers } from "@/db/schema/records";
import { inTracker, KINDS, tableOf } from "@/db/sync/queue";
import type { RecordKind } from "@/protocol/records";

const CHILD_TABLES = ["fields", "entries", "photos", "timers"];
const UNSENT = { dirty: true, relayNonce: null, keyGeneration: null };

function touchAll(tx: Transaction, trackerId: string) {
  for (const table of ["trackers", "links", "replacedVersions", ...CHILD_TABLES]) {
    tx.touch(table, trackerId);
  }
}

export async function removeTrackerRows(tx: Transaction, trackerId: string): Promise<void> {
  await tx.query("delete from trackers where id = ?", [trackerId]);
  touchAll(tx, trackerId);
}

/**
 * Makes a tracker that no relay has seen out of one of the user's own, and moves every row to it.
 * Versions stay, so that the same move on two devices merges. The old row is left empty.
 */
export async function moveTrackerRows(tx: Transaction, old: TrackerRow, id: string): Promise<void> {
  const own = { keyId: null, ownerUserId: null, shared: false, deleted: false, trashedAt: null };
  await putRows(tx, trackers, [{ ...old, ...UNSENT, ...own, id }]);
  const moved = "set trackerId = ?, dirty = 1, relayNonce = null, keyGeneration = null";
  const from = "where trackerId = ?";
  const ownerless = (column: string) => `${column} = nullif(${column}, ?)`;
  await tx.query(`update fields ${moved} ${from}`, [id, old.id]);
  for (const statement of [
    `update entries ${moved}, ${ownerless("loggedBy")} ${from}`,
    `update timers ${moved}, ${ownerless("startedBy")} ${from}`,
  ]) {
    await tx.query(statement, [id, old.ownerUserId, old.id]);
  }
  await tx.query(`update photos ${moved}, uploadState = 'local', blobUrl = null ${from}`, [
    id,
    old.id,
  ]);
  await tx.query(
    `update replacedVersions set trackerId = ?, recordId = iif(kind = 'tracker', ?, recordId) ${from}`,
    [id, id, old.id],
  );
  await tx.query(`update pendingImports set trackerId = ? ${from}`, [id, old.id]);
  await putRows(tx, trackers, [
    { ...old, name: "", schedules: [], deleted: true, trashedAt: null },
  ]);
  touchAll(tx, old.id);
  touchAll(tx, id);
}

/** From here on, a clean row without a nonce is one that the relay has not shown again. */
export async function forgetRelayCopies(tx: Transaction, trackerId: string): Promise<void> {
  for (const kind of KINDS) {
    await tx.query(
      `update ${tableOf(kind)} set relayNonce = null, keyGeneration = null where ${inTracker(kind)}`,
      [trackerId],
    );
  }
  await tx.query("delete from unreadRecords where trackerId = ?", [trackerId]);
}

const MISSING = "dirty = 0 and relayNonce is null";

export async function countMissingEntries({ query }: Session, trackerId: string) {
  const [row] = await query(
    `select count(*) from entries where trackerId = ? and deleted = 0 and ${MISSING}`,
    [trackerId],
  );
  return Number(row?.[0]);
}

export const latestMissingEntries = (session: Session, trackerId: string) =>
  selectRows(
    session,
    entries,
    `where trackerId = ? and deleted = 0 and ${MISSING} order by occurredAt desc limit 3`,
    [trackerId],
  );

export async function queueMissing(tx: Transaction, trackerId: string, kinds: RecordKind[]) {
  for (const kind of kinds) {
    await tx.query(
      `update ${tableOf(kind)} set dirty = 1 where ${inTracker(kind)} and ${MISSING}`,
      [trackerId],
    );
  }
}

/** Tells nobody: to everyone else they are gone already. Entries go to Recently deleted. */
export async function trashMissing(tx: Transaction, trackerId: string): Promise<void> {
  const where = `where trackerId = ? and deleted = 0 and ${MISSING}`;
  await tx.query(`update entries set deleted = 1, trashedAt = ? ${where}`, [tx.now, trackerId]);
  await tx.query(`update photos set deleted = 1 ${where}`, [trackerId]);
  await tx.query(`update timers set deleted = 1 ${where}`, [trackerId]);
  touchAll(tx, trackerId);
}

/** Drops tombstones from before an instant, but none that a relay has yet to hear of. */
export async function dropTombstones(tx: Transaction, before: number): Promise<void> {
  const old = "deleted = 1 and updatedAt < ?";
  const unlinked = "not in (select trackerId from links)";
  const settled = `${old} and (dirty = 0 or trackerId ${unlinked})`;
  // A timer whose entry exists counts as stopped, and would run again without it.
  await tx.query(
    `delete from timers where (${settled}) or (deleted = 0 and exists (
       select 1 from entries where id = timers.id and trackerId = timers.trackerId and ${settled}))`,
    [before, before],
  );
  await tx.query(`delete from entries where ${settled} and trashedAt is null`, [before]);
  await tx.query(`delete from photos where ${settled} and localPath is null`, [before]);
  await tx.query(`delete from fields where ${settled}`, [before]);
  await tx.query(`delete from trackers where ${old} and trashedAt is null and id ${unlinked}`, [
    before,
  ]);
}
