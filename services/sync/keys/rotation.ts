import { type SyncedTracker, updateSyncState } from "@/db/sync/syncedTrackers";
import type { Member, TrackerSyncState } from "@/db/sync/trackerState";
import { findTrackerRow } from "@/db/trackers";
import { isRefusal } from "@/protocol/errors";
import { type Connection, commit, readSyncedTracker } from "@/services/sync/engine/connection";
import { SyncError } from "@/services/sync/engine/errors";
import { applyAccess } from "@/services/sync/keys/access";
import { isDeletionHeld } from "@/services/sync/keys/heldDeletions";
import { newestKey } from "@/services/sync/keys/keyring";
import { isOwnedHere, unseenMembers } from "@/services/sync/keys/membership";
import { reissueInvites } from "@/services/sync/keys/reissueInvites";
import {
  grantsFor,
  publishAgain,
  putGrants,
  refreshAccess,
  signStatement,
  withSigningLock,
} from "@/services/sync/keys/statements";
import { hasUnresolvedFork } from "@/services/sync/keys/trust";
import { fetchPhotosOf } from "@/services/sync/photos/transfers";

const TRIES = 5;

/** Who the next statement lists. Only signatures add a member, never the relay's own list. */
function nextMembers({ trust, changes }: TrackerSyncState): Member[] {
  const latestFirst = [...trust.rivalChanges, ...changes].reverse();
  return trust.members.flatMap((member) => {
    const own = latestFirst.filter(({ userId }) => userId === member.userId);
    if (member.hasLeft || own.some(({ role }) => role === null)) return [];
    return { ...member, role: own[0]?.role ?? member.role };
  });
}

const isRotationDue = (synced: TrackerSyncState) =>
  !synced.trust.isEnded &&
  unseenMembers(synced).length === 0 &&
  (synced.changes.length > 0 ||
    hasUnresolvedFork(synced.trust) ||
    synced.trust.members.some(({ hasLeft }) => hasLeft));

/**
 * Starts the next generation. A revoke, a change of role or a fork cancels open invites. Otherwise
 * they are issued again under the new key.
 */
export async function changeKey(
  conn: Connection,
  synced: SyncedTracker,
  { devices, revision }: Awaited<ReturnType<typeof refreshAccess>>,
  cancelledInviteKey?: string,
): Promise<void> {
  const { trackerId, trust } = synced;
  const changes = unseenMembers(synced).length > 0 ? [] : synced.changes;
  const members = nextMembers({ ...synced, changes });
  const { statement, ...next } = await signStatement(conn, trackerId, members, { after: synced });
  const grants = await grantsFor(conn, next.key, members, devices);
  const keepsInvites = changes.length === 0 && !hasUnresolvedFork(trust);
  const invites = keepsInvites ? await reissueInvites(conn, synced, next, cancelledInviteKey) : [];
  const access = await conn.relay.revoke({ trackerId, revision, statement, grants, invites });
  await applyAccess(conn, access, next);
}

/** Does nothing unless it is still due by the relay's newest list of members. */
async function rotate(conn: Connection, trackerId: string): Promise<void> {
  const current = await refreshAccess(conn, trackerId);
  const synced = await readSyncedTracker(conn, trackerId);
  if (synced && isRotationDue(synced) && (await newestKey(conn, synced)))
    await changeKey(conn, synced, current);
}

const isDeletedHere = async ({ ctx }: Connection, trackerId: string) =>
  !!(await ctx.db.read((session) => findTrackerRow(session, trackerId)))?.deleted;

async function endTracker(conn: Connection, trackerId: string): Promise<void> {
  // The relay is about to erase them, and Recently deleted should hold the whole tracker.
  await fetchPhotosOf(conn, trackerId);
  await refreshAccess(conn, trackerId);
  const synced = await readSyncedTracker(conn, trackerId);
  if (!synced || synced.trust.isEnded) return;
  const isStillDeleted = await commit(conn, async (tx) => {
    const deleted = !!(await findTrackerRow(tx, trackerId))?.deleted;
    if (deleted) await updateSyncState(tx, trackerId, { isDeletionSent: true });
    return deleted;
  });
  if (!isStillDeleted) return;
  const owner = synced.trust.members.filter(({ role }) => role === "owner");
  const { statement } = await signStatement(conn, trackerId, owner, {
    after: synced,
    deleted: true,
  });
  await applyAccess(conn, await conn.relay.deleteTracker({ trackerId, statement }));
}

/** Whether `syncMembers` may have work, apart from a deletion, which shows on the tracker's row. */
export const hasMemberWork = (synced: SyncedTracker): boolean =>
  synced.mustPublish || synced.mustGrant || isRotationDue(synced);

async function dueStep(conn: Connection, synced: SyncedTracker, hasPublished: boolean) {
  const { trackerId } = synced;
  if (synced.mustPublish && !hasPublished) return () => publishAgain(conn, synced);
  // Without a revision the relay does not know the tracker, or has yet to describe it.
  if (synced.trust.isEnded || synced.revision === null) return null;
  if (isOwnedHere(conn, synced)) {
    const isDeleted = await isDeletedHere(conn, trackerId);
    if (isDeleted && !isDeletionHeld(conn.ctx, trackerId)) return () => endTracker(conn, trackerId);
    if (isRotationDue(synced)) return () => rotate(conn, trackerId);
  }
  return synced.mustGrant ? () => putGrants(conn, synced) : null;
}

/**
 * Brings the relay's statements and grants up to date, and returns the tracker's state after that.
 */
export const syncMembers = (
  conn: Connection,
  trackerId: string,
): Promise<SyncedTracker | undefined> =>
  withSigningLock(conn, async () => {
    let hasPublished = false;
    for (let tries = 0; tries < TRIES; tries++) {
      const synced = await readSyncedTracker(conn, trackerId);
      const step = synced && (await dueStep(conn, synced, hasPublished));
      if (!step) return synced;
      hasPublished ||= synced.mustPublish;
      await step().catch((error: unknown) => {
        // Someone joined, or another of the owner's devices was first: look again.
        if (!isRefusal(error, "conflict")) throw error;
      });
    }
    throw new SyncError("relayFailed");
  });
