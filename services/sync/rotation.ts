import type { LinkState, Member } from "@/db/sync/linkState";
import { type Link, updateLink } from "@/db/sync/links";
import { findTrackerRow } from "@/db/trackers";
import { isRefusal } from "@/protocol/errors";
import { isUndoOffered } from "@/services/logging/trackerTrash";
import { reissueInvites } from "@/services/sharing/reissue";
import { takeAccess } from "@/services/sync/access";
import { type Connection, commit, readLink } from "@/services/sync/connection";
import { SyncError } from "@/services/sync/errors";
import { newestKey } from "@/services/sync/keyring";
import { unseenMembers } from "@/services/sync/membership";
import { fetchPhotosOf } from "@/services/sync/photoTransfers";
import {
  grantsFor,
  isOwnedHere,
  publishAgain,
  putGrants,
  refreshAccess,
  signStatement,
} from "@/services/sync/statements";
import { isContested } from "@/services/sync/trust";

const TRIES = 5;

/** Who the next statement lists. Never anyone whom the relay merely reports. */
function nextMembers({ trust, changes }: LinkState): Member[] {
  const latestFirst = [...trust.rivalChanges, ...changes].reverse();
  return trust.members.flatMap((member) => {
    const own = latestFirst.filter(({ userId }) => userId === member.userId);
    if (member.hasLeft || own.some(({ role }) => role === null)) return [];
    return { ...member, role: own[0]?.role ?? member.role };
  });
}

const isRotationDue = (link: LinkState) =>
  !link.trust.isEnded &&
  unseenMembers(link).length === 0 &&
  (link.changes.length > 0 ||
    isContested(link.trust) ||
    link.trust.members.some(({ hasLeft }) => hasLeft));

/** Open invites end with a revoke, a change of role or a fork, and outlive any other new key. */
export async function changeKey(
  conn: Connection,
  link: Link,
  { devices, revision }: Awaited<ReturnType<typeof refreshAccess>>,
  cancelledInviteKey?: string,
): Promise<void> {
  const { trackerId, trust } = link;
  const changes = unseenMembers(link).length > 0 ? [] : link.changes;
  const members = nextMembers({ ...link, changes });
  const { statement, ...next } = await signStatement(conn, trackerId, members, { after: link });
  const grants = await grantsFor(conn, next.key, members, devices);
  const keepsInvites = changes.length === 0 && !isContested(trust);
  const invites = keepsInvites ? await reissueInvites(conn, link, next, cancelledInviteKey) : [];
  const access = await conn.relay.revoke({ trackerId, revision, statement, grants, invites });
  await takeAccess(conn, access, next);
}

/** Does nothing unless it is still due by the relay's newest list of members. */
async function rotate(conn: Connection, trackerId: string): Promise<void> {
  const current = await refreshAccess(conn, trackerId);
  const link = await readLink(conn, trackerId);
  if (link && isRotationDue(link) && (await newestKey(conn, link)))
    await changeKey(conn, link, current);
}

const isDeletedHere = async ({ ctx }: Connection, trackerId: string) =>
  !!(await ctx.db.read((session) => findTrackerRow(session, trackerId)))?.deleted;

async function endTracker(conn: Connection, trackerId: string): Promise<void> {
  // The relay is about to erase them, and Recently deleted should hold the whole tracker.
  await fetchPhotosOf(conn, trackerId);
  await refreshAccess(conn, trackerId);
  const link = await readLink(conn, trackerId);
  if (!link || link.trust.isEnded) return;
  const isStillDeleted = await commit(conn, async (tx) => {
    const deleted = !!(await findTrackerRow(tx, trackerId))?.deleted;
    if (deleted) await updateLink(tx, trackerId, { isDeletionSent: true });
    return deleted;
  });
  if (!isStillDeleted) return;
  const owner = link.trust.members.filter(({ role }) => role === "owner");
  const { statement } = await signStatement(conn, trackerId, owner, { after: link, deleted: true });
  await takeAccess(conn, await conn.relay.deleteTracker({ trackerId, statement }));
}

async function dueStep(conn: Connection, link: Link, hasPublished: boolean) {
  const { trackerId } = link;
  if (link.mustPublish && !hasPublished) return () => publishAgain(conn, link);
  // Without a revision the relay does not know the tracker, or has yet to describe it.
  if (link.trust.isEnded || link.revision === null) return null;
  if (isOwnedHere(conn, link)) {
    const isDeleted = await isDeletedHere(conn, trackerId);
    if (isDeleted && !isUndoOffered(conn.ctx, trackerId)) return () => endTracker(conn, trackerId);
    if (isRotationDue(link)) return () => rotate(conn, trackerId);
  }
  return link.mustGrant ? () => putGrants(conn, link) : null;
}

/** Brings the relay's statements and grants up to date, and returns the link as it is then. */
export const settleMembers = (conn: Connection, trackerId: string): Promise<Link | undefined> =>
  conn.memory.signing(async () => {
    let hasPublished = false;
    for (let tries = 0; tries < TRIES; tries++) {
      const link = await readLink(conn, trackerId);
      const step = link && (await dueStep(conn, link, hasPublished));
      if (!step) return link;
      hasPublished ||= link.mustPublish;
      await step().catch((error: unknown) => {
        // Someone joined, or another of the owner's devices was first: look again.
        if (!isRefusal(error, "conflict")) throw error;
      });
    }
    throw new SyncError("relayFailed");
  });
