import type { SyncedTracker } from "@/db/sync/syncedTrackers";
import type { Member, MemberChange, TrackerSyncState, Trust } from "@/db/sync/trackerState";
import type { Connection } from "@/services/sync/engine/connection";

export const roleIn = ({ members }: Trust, userId: string | null): Member["role"] | undefined =>
  members.find((member) => member.userId === userId)?.role;

export const isViewing = ({ trust, userId }: SyncedTracker): boolean =>
  roleIn(trust, userId) === "viewer";

export const isRefetching = ({ phase }: SyncedTracker): boolean =>
  phase === "refetching" || phase === "refetchingOld";

/** The user is asked about entries that others may have deleted during a long absence. */
export const asksAboutOldEntries = (synced: SyncedTracker): boolean =>
  synced.phase === "asking" && !isViewing(synced);

/** The user is asked about versions that a viewer cannot send back. */
export const differsFromOthers = (synced: SyncedTracker): boolean =>
  !!synced.hasUnshared && isViewing(synced) && !isRefetching(synced);

/** The changes that have not taken effect yet. */
export const effectiveChanges = (changes: MemberChange[], members: Member[]): MemberChange[] =>
  changes.filter((change) =>
    members.some(({ userId, role }) => userId === change.userId && role !== change.role),
  );

/**
 * People who joined after the owner asked for a change. It waits until the owner has seen them.
 * Only the person counts, since a member can sign a later admission for themselves at will.
 */
export const unseenMembers = ({ trust, changes, confirmedMembers }: TrackerSyncState): Member[] =>
  changes.length === 0
    ? []
    : trust.members.filter(
        ({ userId, hasLeft }) =>
          !hasLeft && !confirmedMembers.some((shown) => shown.startsWith(userId)),
      );

export const isOwnedHere = ({ master }: Connection, { trust }: SyncedTracker): boolean =>
  trust.ownerKey === master.identity.signingKey;
