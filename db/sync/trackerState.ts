import type { Identity } from "@/protocol/account";
import type { Admission } from "@/protocol/admissions";
import type { Signed } from "@/protocol/signing";
import type { InviteRole, Role } from "@/protocol/values";

/** Someone whom the newest statement lists, or whom a checked admission has added since. */
export interface Member extends Identity {
  userId: string;
  role: Role;
  /** With `userId`, it tells this membership from an earlier or a later one. */
  addedAt: string;
  admission: Admission | null;
  /** They signed that they left, and the owner has yet to change the key. */
  hasLeft: boolean;
}

export interface MemberChange {
  userId: string;
  /** Null revokes. */
  role: InviteRole | null;
}

/** What signatures have proved about a tracker. Nothing here is taken on trust from the relay. */
export interface Trust {
  /** The owner's master signing key, pinned for good. */
  ownerKey: string;
  /** Oldest first, and never empty. */
  statements: Signed[];
  /** Of the newest statement. */
  generation: number;
  isEnded: boolean;
  members: Member[];
  /** This generation's invite keys that have admitted someone. */
  spentInviteKeys: string[];
  /** By user id, the generation that left them out. */
  removedIn: Record<string, number>;
  /** The newest generation of a branch that the relay has lost or hides; 0 if there is none. */
  rivalGeneration: number;
  /** The revokes and demotions of that branch which this one lacks. */
  rivalChanges: MemberChange[];
}

/**
 * `refetching`: the relay lost this device's position, so everything is pulled and compared.
 * `refetchingOld`: the same after so long that deletions may have been forgotten.
 * `asking`: after that, the user decides about the records that the relay did not have.
 */
type Phase = "live" | "refetching" | "refetchingOld" | "asking";

export interface TrackerSyncState {
  trust: Trust;
  /** By user id, former members too. */
  labels: Record<string, string>;
  /** The newest key that this device holds. */
  key: { keyId: string; generation: number } | null;
  phase: Phase;
  /** The owner's changes that the relay has yet to commit. */
  changes: MemberChange[];
  /** The members whom the owner saw when asking for them. Each starts with a user id. */
  confirmedMembers: string[];
  /** The statement that deletes the tracker has been sent, whether or not an answer came. */
  isDeletionSent: boolean;
  /** As a viewer, this device holds versions that the relay lacks. */
  hasUnshared?: boolean;
  // Work that is due. Each mark outlives a restart.
  mustPublish: boolean;
  mustGrant: boolean;
  mustReseal: boolean;
  mustReviewBlobs: boolean;
}
