// Changes to all of a tracker's rows at once.
import { redirectRestore } from "@/db/backup/pendingRestore";
import type { Session, Transaction } from "@/db/database";
import { putRows, selectRows } from "@/db/rows";
import { entries, type TrackerRow, trackers } from "@/db/schema/records";
import { inTracker, KINDS, type RecordRow, TABLES, tableOf } from "@/db/sync/queue";
import type { RecordKind } from "@/protocol/records";

export const CHILD_KINDS = ["field", "entry", "photoMeta", "timer"] as const;
type ChildKind = (typeof CHILD_KINDS)[number];

const IN_LIST = "id in (select value from json_each(?))";
export const UNSENT = { dirty: true, relayNonce: null, keyGeneration: null };

function touchAll(tx: Transaction, trackerId: string) {
  for (const table of ["trackers", "links", "replacedVersions", ...CHILD_KINDS.map(tableOf)]) {
    tx.touch(table, trackerId);
  }
}

export async function removeTrackerRows(tx: Transaction, trackerId: string): Promise<void> {
  await tx.query("delete from trackers where id = ?", [trackerId]);
  touchAll(tx, trackerId);
}

/** Takes a tracker off the screens and out of sync, while its rows are still being removed. */
export async function hideTracker(tx: Transaction, trackerId: string): Promise<void> {
  await tx.query("update trackers set version = 0 where id = ?", [trackerId]);
  for (const table of ["links", "timers"]) {
    await tx.query(`delete from ${table} where trackerId = ?`, [trackerId]);
  }
  touchAll(tx, trackerId);
}

/** Queues the rows that it moves. `ids` limits it to some of them. */
async function moveRows(
  tx: Transaction,
  kind: ChildKind,
  old: TrackerRow,
  id: string,
  ids?: string[],
) {
  // A null author is the owner, whichever account the tracker is in.
  const ownerless = (column: string) => `, ${column} = nullif(${column}, (select owner from move))`;
  const also = {
    field: "",
    entry: ownerless("loggedBy"),
    timer: ownerless("startedBy"),
    photoMeta: ", uploadState = 'local', blobUrl = null",
  };
  await tx.query(
    `with move(owner) as (select ?) update ${tableOf(kind)}
     set trackerId = ?, dirty = 1, relayNonce = null, keyGeneration = null ${also[kind]}
     where trackerId = ? ${ids ? `and ${IN_LIST}` : ""}`,
    [old.ownerUserId, id, old.id, ...(ids ? [JSON.stringify(ids)] : [])],
  );
}

/** Moves all that belongs to a tracker, but for its own row. No record may be in both. */
export async function moveChildRows(tx: Transaction, old: TrackerRow, id: string): Promise<void> {
  for (const kind of CHILD_KINDS) await moveRows(tx, kind, old, id);
  const from = "where trackerId = ?";
  await tx.query(
    `update replacedVersions set trackerId = ?, recordId = iif(kind = 'tracker', ?, recordId) ${from}`,
    [id, id, old.id],
  );
  await tx.query(`update pendingImports set trackerId = ? ${from}`, [id, old.id]);
  await redirectRestore(tx, old.id, id);
  await tx.query(`update notices set trackerId = ? ${from} and work is not null`, [id, old.id]);
  touchAll(tx, old.id);
  touchAll(tx, id);
}

/**
 * Makes a tracker that no relay has seen out of one of the user's own, and moves every row to it.
 * Versions stay, so that the same move on two devices merges.
 */
export async function moveTrackerRows(tx: Transaction, old: TrackerRow, id: string): Promise<void> {
  const own = { keyId: null, ownerUserId: null, shared: false, deleted: false, trashedAt: null };
  await putRows(tx, trackers, [{ ...old, ...UNSENT, ...own, id }]);
  await moveChildRows(tx, old, id);
}

/** Of the records that both trackers have, moves the next few over, and returns the rows they displace. */
export async function takeOverCommonRows(
  tx: Transaction,
  kind: ChildKind,
  old: TrackerRow,
  id: string,
): Promise<RecordRow[]> {
  const table = tableOf(kind);
  const displaced = await selectRows(
    tx,
    TABLES[kind],
    `where trackerId = ? and id in (
       select ours.id from ${table} ours cross join ${table} theirs
       where ours.trackerId = ? and theirs.id = ours.id and theirs.trackerId = ? limit 5000)`,
    [id, old.id, id],
  );
  const ids = displaced.map((row) => row.id);
  await tx.query(`delete from ${table} where trackerId = ? and ${IN_LIST}`, [
    id,
    JSON.stringify(ids),
  ]);
  await moveRows(tx, kind, old, id, ids);
  return displaced;
}

/** Where two trackers have the same photo and only one has its file, the other gets it too. */
export async function sharePhotoFiles(tx: Transaction, oneId: string, otherId: string) {
  await tx.query(
    `update photos set localPath = twin.localPath, uploadState = 'local' from photos twin
     where photos.trackerId in (?, ?) and twin.trackerId in (?, ?) and twin.id = photos.id
       and photos.localPath is null and twin.localPath is not null`,
    [oneId, otherId, oneId, otherId],
  );
}

/** For an unsynced tracker. A move keeps the time of creation and the ids of the fields. */
export async function findSyncedCopy({ query }: Session, trackerId: string, userId: string | null) {
  const [row] = await query(
    `select copy.id from trackers own, trackers copy join links on links.trackerId = copy.id
     where own.id = ? and own.deleted = 0 and own.id not in (select trackerId from links)
       and links.userId = ? and copy.role = 'owner' and copy.deleted = 0
       and copy.createdAt = own.createdAt and exists (
         select 1 from fields a cross join fields b
         where a.trackerId = own.id and b.trackerId = copy.id and b.id = a.id)`,
    [trackerId, userId],
  );
  return row && String(row[0]);
}

export async function moveNotices(tx: Transaction, oldId: string, id: string): Promise<void> {
  await tx.query("update notices set trackerId = ? where trackerId = ?", [id, oldId]);
  tx.touch("notices");
}

/**
 * Forgets which rows the relay has. Pulling a row restores its nonce, so an unqueued row that still
 * has none after a full pull is missing on the relay.
 */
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

/**
 * Deletes the rows that the relay lacks without queueing that, since the other devices do not have
 * them. Entries go to Recently deleted.
 */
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
