import type { Grant, MemberInfo } from "@/protocol/access";
import { RECORD_KINDS, type SyncRecord } from "@/protocol/records";
import type { Signed } from "@/protocol/signing";
import type { InviteRole } from "@/protocol/values";

/** All that a relay keeps. Times are milliseconds by the relay's clock. */
export interface Rows {
  accounts: { userId: string; signingKey: string; contact: string; createdAt: number };
  /** A token that no device has claimed yet. */
  signIns: { tokenHash: string; contact: string; expiresAt: number };
  devices: {
    tokenHash: string;
    userId: string;
    deviceId: string;
    certificate: Signed;
    sealedName: string;
    addedAt: number;
    lastSyncAt: number | null;
  };
  /** Tells a device why its token ended, which it must not take for a restore. Names nobody. */
  endedTokens: { tokenHash: string; reason: "signed_out" | "account_deleted" };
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
  records: SyncRecord & { key: string; seq: number; size: number; expiresAt: number | null };
  blobs: {
    trackerId: string;
    photoId: string;
    generation: number;
    size: number;
    bytes: Uint8Array;
  };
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
};

/**
 * A record's tracker, id and kind as one value, in hex. Given three columns, PostgreSQL looks up a
 * batch by reading the whole tracker whenever its statistics are behind, as in a first sync.
 */
export const recordKey = (record: Pick<SyncRecord, "trackerId" | "recordId" | "kind">) =>
  `${record.trackerId}${record.recordId}0${RECORD_KINDS.indexOf(record.kind)}`.replaceAll("-", "");
