import type { Grant, MemberInfo } from "@/protocol/access";
import { type AnyRecord, isKnownKind, RECORD_KINDS } from "@/protocol/records";
import type { Signed } from "@/protocol/signing";
import type { InviteRole } from "@/protocol/values";

/** All that a relay keeps. Times are milliseconds by the relay's clock. */
export interface Rows {
  /** A guest signed up with an invite, and their own invites open no accounts. */
  accounts: { userId: string; signingKey: string; isGuest: boolean; createdAt: number };
  /** A token that no device has claimed yet. */
  signIns: { tokenHash: string; expiresAt: number };
  devices: {
    tokenHash: string;
    userId: string;
    deviceId: string;
    certificate: Signed;
    sealedName: string;
    addedAt: number;
    lastSyncAt: number | null;
  };
  /** Tells a device why its token ended, which it must not take for a restore. */
  endedTokens: {
    tokenHash: string;
    reason: "signed_out" | "account_deleted";
    /** Set together, and cleared when the account is deleted. */
    userId: string | null;
    signOutOrder: Signed | null;
  };
  links: {
    code: string;
    userId: string;
    parcel: string;
    fetchedBy: string | null;
    expiresAt: number;
  };
  trackers: {
    trackerId: string;
    ownerId: string;
    ownerKey: string;
    generation: number;
    deleted: boolean;
    revision: string;
    /** The number of the last write, and its random tag. */
    head: number;
    tag: string;
    /** The highest number among the tombstones that were cleaned up. */
    purged: number;
    size: number;
  };
  statements: { trackerId: string; generation: number; statement: Signed };
  members: MemberInfo & { trackerId: string; grants: Grant[]; keyParcel: string | null };
  invites: {
    code: string;
    trackerId: string;
    role: InviteRole;
    invite: Signed;
    preview: string;
    keyParcel: string;
    usedForSignUp: boolean;
    expiresAt: number;
  };
  /** A tracker's earlier heads, each kept as long as the tombstones written after it. */
  pastHeads: { trackerId: string; seq: number; tag: string; expiresAt: number };
  /** `writerId` is the member who wrote it last, or null for the owner; so too for a blob. */
  records: AnyRecord & {
    key: string;
    seq: number;
    size: number;
    expiresAt: number | null;
    writerId: string | null;
  };
  blobs: {
    trackerId: string;
    photoId: string;
    generation: number;
    size: number;
    bytes: Uint8Array;
    writerId: string | null;
  };
  /** The blobs of deleted photos, and when each is to be erased. */
  deletedBlobs: { trackerId: string; photoId: string; expiresAt: number };
  /** The bytes that a member has written in someone else's tracker. */
  shares: { trackerId: string; userId: string; ownerId: string; size: number };
  /** Deleted trackers whose records and blobs are still being removed. */
  erasures: { trackerId: string };
}

export type TableName = keyof Rows;
export type Column<Table extends TableName> = keyof Rows[Table] & string;

export const PRIMARY_KEYS: { [Table in TableName]: [Column<Table>, ...Column<Table>[]] } = {
  accounts: ["userId"],
  signIns: ["tokenHash"],
  devices: ["tokenHash"],
  endedTokens: ["tokenHash"],
  links: ["code"],
  trackers: ["trackerId"],
  statements: ["trackerId", "generation"],
  members: ["trackerId", "userId"],
  invites: ["code"],
  pastHeads: ["trackerId", "seq"],
  records: ["key"],
  blobs: ["trackerId", "photoId"],
  deletedBlobs: ["trackerId", "photoId"],
  shares: ["trackerId", "userId"],
  erasures: ["trackerId"],
};

/** A known kind is one small byte, and any other is its letters, so no two are alike. */
const kindInHex = (kind: string) =>
  isKnownKind(kind)
    ? RECORD_KINDS.indexOf(kind).toString(16).padStart(2, "0")
    : [...kind].map((letter) => letter.charCodeAt(0).toString(16)).join("");

/**
 * A record's tracker, id and kind as one value, in hex. Given three columns, PostgreSQL looks up a
 * batch by reading the whole tracker whenever its statistics are behind, as in a first sync.
 */
export const recordKey = (record: Pick<AnyRecord, "trackerId" | "recordId" | "kind">) =>
  `${record.trackerId}${record.recordId}${kindInHex(record.kind)}`.replaceAll("-", "");

export const photoMetaKey = (trackerId: string, photoId: string) =>
  recordKey({ trackerId, recordId: photoId, kind: "photoMeta" });
