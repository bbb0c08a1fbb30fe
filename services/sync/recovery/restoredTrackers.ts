// A tracker whose deletion has reached the relay can come back only under a new id. Each of the
// owner's devices derives the same one, so that their copies merge into one tracker.
import type { Session, Transaction } from "@/db/database";
import type { TrackerRow } from "@/db/schema/records";
import { addNotice, dropNotice, listNotices } from "@/db/sync/notices";
import { findSyncedTracker, type SyncedTracker } from "@/db/sync/syncedTrackers";
import { findTrackerRow } from "@/db/trackers";
import { listTrashedTrackers } from "@/db/trash";
import { movedTrackerId } from "@/services/crypto/masterKeys";
import { type Connection, commit } from "@/services/sync/engine/connection";
import { keepMemberNames } from "@/services/sync/recovery/formerMembers";
import { moveTracker } from "@/services/sync/recovery/moveTracker";

/** The next id in the tracker's series that this device does not know to be deleted as well. */
async function restoredIdOf(session: Session, seed: Uint8Array, oldId: string): Promise<string> {
  const id = movedTrackerId(seed, oldId);
  return (await findTrackerRow(session, id))?.deleted ? restoredIdOf(session, seed, id) : id;
}

/** The names of those who lost the tracker by its deletion, and not before. */
function membersAtDeletion({ trust, labels, changes }: SyncedTracker): string[] {
  const userIds = trust.isEnded
    ? Object.keys(trust.removedIn).filter((id) => trust.removedIn[id] === trust.generation)
    : trust.members
        .filter(({ role, hasLeft }) => role !== "owner" && !hasLeft)
        .map((one) => one.userId);
  const isRevoked = (id: string) => changes.some(({ userId, role }) => userId === id && !role);
  return userIds.filter((id) => !isRevoked(id)).map((id) => labels[id] ?? "");
}

async function moveOutOfTrash(tx: Transaction, row: TrackerRow, id: string) {
  await moveTracker(tx, row, id);
  for (const notice of await listNotices(tx)) {
    if (notice.trackerId === row.id) await dropNotice(tx, notice.id);
  }
}

/** Returns the new id. With no seed, the account is gone from this device and any id will do. */
export async function restoreUnderNewId(
  tx: Transaction,
  row: TrackerRow,
  synced: SyncedTracker,
  seed: Uint8Array | null,
): Promise<string> {
  const id = seed ? await restoredIdOf(tx, seed, row.id) : tx.newId();
  await moveOutOfTrash(tx, row, id);
  await keepMemberNames(tx, id, synced);
  const people = membersAtDeletion(synced);
  if (people.length > 0) await addNotice(tx, "inviteAgain", { id, name: row.name }, { people });
  return id;
}

async function listRestoredElsewhere(session: Session, seed: Uint8Array) {
  const found: { row: TrackerRow; id: string }[] = [];
  for (const row of await listTrashedTrackers(session)) {
    if (!(await findSyncedTracker(session, row.id))?.trust.isEnded) continue;
    const id = await restoredIdOf(session, seed, row.id);
    // Version 0 is a placeholder, whose record has yet to arrive.
    if ((await findTrackerRow(session, id))?.version) found.push({ row, id });
  }
  return found;
}

/**
 * When another device has restored a tracker, merges this device's deleted copy into it, unsent
 * entries included. Returns whether there was any.
 */
export async function joinRestoredTrackers(conn: Connection): Promise<boolean> {
  const { seed } = conn.master;
  const found = await conn.ctx.db.read((session) => listRestoredElsewhere(session, seed));
  if (found.length === 0) return false;
  await commit(conn, async (tx) => {
    for (const { row, id } of await listRestoredElsewhere(tx, seed))
      await moveOutOfTrash(tx, row, id);
  });
  return true;
}
