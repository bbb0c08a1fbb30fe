import type { Role } from "@/constants/model";
import type { Session, Transaction } from "@/db/database";
import { findSyncedTracker, type SyncedTracker, updateSyncState } from "@/db/sync/syncedTrackers";
import type { MemberChange } from "@/db/sync/trackerState";
import { findTrackerRow } from "@/db/trackers";
import type { InviteRole } from "@/protocol/values";
import type { Context } from "@/services/context";
import { readLabels } from "@/services/sharing/labels";
import { SyncError, unseenMembers } from "@/services/sync";
import { effectiveChanges } from "@/services/sync/actionSteps";

export interface MemberView {
  userId: string;
  /** Empty for an owner who has never invited anyone. */
  label: string;
  role: Role;
  addedAt: number;
  isMe: boolean;
  /** A change that the relay has yet to commit. */
  pending: "revoke" | InviteRole | null;
  /** They joined after that change was asked for, and it waits for `confirmMembers`. */
  isUnseen: boolean;
}

export interface Sharing {
  /** The owner first. Empty until the tracker has synced. */
  members: MemberView[];
  /** Old records or photos are still to be moved to the new key. */
  isReencrypting: boolean;
}

export async function readSharing(session: Session, trackerId: string): Promise<Sharing> {
  const synced = await findSyncedTracker(session, trackerId);
  if (!synced) return { members: [], isReencrypting: false };
  const labelOf = await readLabels(session, trackerId);
  const unseen = unseenMembers(synced);
  const members = synced.trust.members
    .filter(({ hasLeft }) => !hasLeft)
    .map((member): MemberView => {
      const { userId, role } = member;
      const change = synced.changes.find((one) => one.userId === userId);
      return {
        userId,
        label: labelOf(userId).label,
        role,
        addedAt: Date.parse(member.addedAt),
        isMe: userId === synced.userId,
        pending: change ? (change.role ?? "revoke") : null,
        isUnseen: unseen.includes(member),
      };
    });
  const isOwner = members.some(({ isMe, role }) => isMe && role === "owner");
  const isRekeyed = isOwner && synced.trust.statements.length > 1;
  return { members, isReencrypting: isRekeyed && (synced.mustReseal || synced.mustReviewBlobs) };
}

async function syncedTrackerToManage(tx: Transaction, trackerId: string): Promise<SyncedTracker> {
  const synced = await findSyncedTracker(tx, trackerId);
  if (synced?.userId !== tx.identity.userId) throw new SyncError("notSynced");
  if ((await findTrackerRow(tx, trackerId))?.role !== "owner") throw new SyncError("ownerOnly");
  return synced;
}

/** Stores the changes, and the members whom the owner saw when making them. Sync does the rest. */
const reviseChanges = (
  ctx: Context,
  trackerId: string,
  revise: (changes: MemberChange[]) => MemberChange[],
) =>
  ctx.db.write(async (tx) => {
    const { trust, changes, confirmedMembers } = await syncedTrackerToManage(tx, trackerId);
    const others = trust.members.filter(({ role }) => role !== "owner");
    const shown = trust.members.filter(({ hasLeft }) => !hasLeft).map(({ userId }) => userId);
    await updateSyncState(tx, trackerId, {
      changes: revise(changes).filter(
        (change) => changes.includes(change) || effectiveChanges([change], others).length > 0,
      ),
      confirmedMembers: [...new Set([...(changes.length > 0 ? confirmedMembers : []), ...shown])],
    });
  });

const without = (changes: MemberChange[], userId: string) =>
  changes.filter((change) => change.userId !== userId);

/** Works offline too: it is then pending, and goes before any record. */
export const revokeMember = (ctx: Context, trackerId: string, userId: string): Promise<void> =>
  reviseChanges(ctx, trackerId, (changes) => [...without(changes, userId), { userId, role: null }]);

/** Like a revoke, it changes the key and cancels open invites. */
export const changeRole = (ctx: Context, trackerId: string, userId: string, role: InviteRole) =>
  reviseChanges(ctx, trackerId, (changes) => [...without(changes, userId), { userId, role }]);

export const cancelMemberChange = (ctx: Context, trackerId: string, userId: string) =>
  reviseChanges(ctx, trackerId, (changes) => without(changes, userId));

/** The owner has seen who joined meanwhile, and the pending changes may go ahead. */
export const confirmMembers = (ctx: Context, trackerId: string) =>
  reviseChanges(ctx, trackerId, (changes) => changes);
