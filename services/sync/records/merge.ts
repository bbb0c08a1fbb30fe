import { dequal } from "dequal";
import { credibleTime } from "@/db/records";
import type { RecordMeta } from "@/db/schema/records";
import type { RecordKind } from "@/protocol/records";
import type { Pulled } from "@/services/sync/records/envelope";
import { contentOf, SHAPES } from "@/services/sync/records/shapes";

/** A row of any kind, as it is stored. */
export type Stored = Pulled;

interface Merged {
  row: Stored;
  /** The edit that lost a conflict, if this device is the one to keep it. */
  replaced?: Stored;
}

const byText = (a: string, b: string) => Number(a > b) - Number(a < b);

/**
 * Positive if `a` wins: the higher version, then the later time, then the larger device id.
 * Version 0 is a stopped timer that nobody has edited, and of those the earlier end stands.
 */
function compare(a: Stored, b: Stored, now: number): number {
  const earlierEnd = a.version === 0 ? Number(b.endedAt) - Number(a.endedAt) : 0;
  return (
    a.version - b.version ||
    earlierEnd ||
    credibleTime(a.updatedAt, now) - credibleTime(b.updatedAt, now) ||
    byText(a.authorDeviceId, b.authorDeviceId)
  );
}

/** Whether the winner's author had seen the loser when they edited, so that nothing conflicts. */
export function buildsOn(winner: RecordMeta, { authorDeviceId, updatedAt }: RecordMeta): boolean {
  const seen =
    winner.authorDeviceId === authorDeviceId ? winner.updatedAt : winner.lineage?.[authorDeviceId];
  return seen !== undefined && seen >= updatedAt;
}

const KEPT_KINDS: RecordKind[] = ["tracker", "field", "entry"];

/** A field that only moved in the list counts as the same. */
export const isSameContent = (kind: RecordKind, a: object, b: object): boolean =>
  dequal({ ...contentOf(kind, a), sortIndex: 0 }, { ...contentOf(kind, b), sortIndex: 0 });

const isLostEdit = (kind: RecordKind, winner: Stored, loser: Stored, mayBeSeen: boolean) =>
  KEPT_KINDS.includes(kind) &&
  !loser.deleted &&
  loser.version > 0 &&
  !(mayBeSeen && buildsOn(winner, loser)) &&
  (winner.deleted || !isSameContent(kind, winner, loser));

/** A tombstone's row that still holds what was deleted. */
export const withContentOf = (kind: RecordKind, local: Stored, tombstone: Stored): Stored => ({
  ...tombstone,
  ...contentOf(kind, local),
  extra: local.extra || tombstone.extra ? { ...local.extra, ...tombstone.extra } : null,
});

/** The relay's copy, with the columns that only this device has carried over. */
function adopt(kind: RecordKind, local: Stored, remote: Pulled): Stored {
  const row = { ...local, ...remote };
  if (kind === "tracker") return { ...row, deleted: local.deleted };
  // Recently deleted keeps an entry's content, and a photo stays findable until its file goes.
  const keepsContent = remote.deleted && (kind === "photoMeta" || !!local.trashedAt);
  if (keepsContent) return withContentOf(kind, local, row);
  // A photo cannot move to another entry, or a member could remove it from someone else's.
  if (kind === "photoMeta") return { ...row, entryId: local.entryId || remote.entryId };
  return kind === "entry" ? { ...row, trashedAt: null, importId: null } : row;
}

/**
 * Whether the local row is an unsent edit that was offered back when its author became a viewer.
 * The relay's copy replaces it, unless that copy is older than the last one synced.
 */
const isWithdrawnFor = (local: Stored, remote: Pulled) =>
  !local.dirty && local.version > local.syncedVersion && remote.version >= local.syncedVersion;

/**
 * A device that held both copies of a tracker can have edited each, so its later edit need not build
 * on its earlier one. Even a synced edit may have reached the old copy after the new one was made.
 */
function mayBeSeparateEdit(loser: Stored, inOldCopy: Stored, inNewCopy: Stored, deviceId: string) {
  if (loser.authorDeviceId !== deviceId) return false;
  if (loser.version > inOldCopy.syncedVersion) return true;
  const isKnownToNewCopy = loser.version === 1 || inNewCopy.lineage?.[deviceId] === loser.updatedAt;
  return loser === inOldCopy && !isKnownToNewCopy;
}

interface MergeOptions {
  deviceId: string;
  /** False for a role that cannot push this kind. */
  mayWrite: boolean;
  now: number;
  /** The two rows come from two copies of one tracker, both on this device. */
  joinsCopies?: boolean;
}

/** The one rule for every record from the relay. */
export function merge(
  kind: RecordKind,
  local: Stored | undefined,
  remote: Pulled,
  { deviceId, mayWrite, now, joinsCopies }: MergeOptions,
): Merged {
  if (!local) return { row: Object.assign(remote, SHAPES[kind].own) };
  if (isWithdrawnFor(local, remote)) return { row: adopt(kind, local, remote) };
  const order = compare(local, remote, now);
  const mayBeSeen =
    !joinsCopies || !mayBeSeparateEdit(order > 0 ? remote : local, local, remote, deviceId);
  // A photo's record is queued again after its upload, which tells other devices to fetch the file.
  // A late pull of the copy that this device already knows must not clear that mark.
  const isKnownCopy = order === 0 && !!local.relayNonce && local.relayNonce === remote.relayNonce;
  if (kind === "photoMeta" && isKnownCopy && local.dirty && !local.deleted) return { row: local };
  if (order <= 0) {
    // A losing edit is kept on its author's device, and on any device that holds it while the relay
    // does not, since the winner's device may never have seen it.
    const isOffRelay = local.dirty || (mayWrite && local.relayNonce === null);
    const isAuthor = local.authorDeviceId === deviceId && (mayWrite || local.relayNonce === null);
    const isLost =
      order < 0 && (isAuthor || isOffRelay) && isLostEdit(kind, remote, local, mayBeSeen);
    return { row: adopt(kind, local, remote), replaced: isLost ? local : undefined };
  }
  return {
    row: {
      ...local,
      dirty: local.dirty || mayWrite,
      syncedVersion: Math.max(local.syncedVersion, remote.version),
      // A null nonce marks it to be sent once the role allows. It is compared with the relay's copy
      // again then.
      relayNonce: mayWrite ? remote.relayNonce : null,
      keyGeneration: remote.keyGeneration,
    },
    replaced: mayWrite && isLostEdit(kind, local, remote, mayBeSeen) ? remote : undefined,
  };
}
