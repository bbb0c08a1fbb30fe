import type { RecordMeta } from "@/db/schema/records";
import type { RecordKind } from "@/protocol/records";
import type { Pulled } from "@/services/sync/envelope";
import { contentOf, SHAPES } from "@/services/sync/shapes";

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
function compare(a: Stored, b: Stored): number {
  const earlierEnd = a.version === 0 ? Number(b.endedAt) - Number(a.endedAt) : 0;
  return (
    a.version - b.version ||
    earlierEnd ||
    a.updatedAt - b.updatedAt ||
    byText(a.authorDeviceId, b.authorDeviceId)
  );
}

/** Whether the winner's author had the loser before them, so that nothing conflicts. */
function buildsOn(winner: RecordMeta, { authorDeviceId, updatedAt }: RecordMeta): boolean {
  const seen =
    winner.authorDeviceId === authorDeviceId ? winner.updatedAt : winner.lineage?.[authorDeviceId];
  return seen !== undefined && seen >= updatedAt;
}

const KEPT_KINDS: RecordKind[] = ["tracker", "field", "entry"];

// A field that only moved is not worth a word to the user.
const gistOf = (kind: RecordKind, row: Stored) =>
  JSON.stringify({ ...contentOf(kind, row), sortIndex: 0 });

const isLostEdit = (kind: RecordKind, winner: Stored, loser: Stored) =>
  KEPT_KINDS.includes(kind) &&
  !loser.deleted &&
  loser.version > 0 &&
  !buildsOn(winner, loser) &&
  (winner.deleted || gistOf(kind, winner) !== gistOf(kind, loser));

/** The relay's copy, with what is this device's own carried over. */
function adopt(kind: RecordKind, local: Stored, remote: Pulled): Stored {
  const row = { ...local, ...remote };
  if (kind === "tracker") return { ...row, deleted: local.deleted };
  // Recently deleted keeps an entry's content, and a photo stays findable until its file goes.
  const keepsContent = remote.deleted && (kind === "photoMeta" || !!local.trashedAt);
  if (keepsContent) return { ...row, ...contentOf(kind, local) };
  return kind === "entry" ? { ...row, trashedAt: null, importId: null } : row;
}

/** An edit that was offered back when its author became a viewer. It undoes nothing that was synced. */
const givesWay = (local: Stored, remote: Pulled) =>
  !local.dirty && local.version > local.syncedVersion && remote.version >= local.syncedVersion;

interface Merger {
  deviceId: string;
  /** False for a role that cannot push this kind. */
  mayWrite: boolean;
}

/** The one rule for every record from the relay. */
export function merge(
  kind: RecordKind,
  local: Stored | undefined,
  remote: Pulled,
  { deviceId, mayWrite }: Merger,
): Merged {
  if (!local) return { row: Object.assign(remote, SHAPES[kind].own) };
  if (givesWay(local, remote)) return { row: adopt(kind, local, remote) };
  const order = compare(local, remote);
  if (order <= 0) {
    // A clean row that the relay holds was weighed by whoever replaced it there.
    const isOurs = mayWrite || local.authorDeviceId === deviceId;
    const isUnweighed = local.dirty || (isOurs && local.relayNonce === null);
    const isLost = order < 0 && isUnweighed && isLostEdit(kind, remote, local);
    return { row: adopt(kind, local, remote), replaced: isLost ? local : undefined };
  }
  return {
    row: {
      ...local,
      dirty: local.dirty || mayWrite,
      syncedVersion: Math.max(local.syncedVersion, remote.version),
      // Without a nonce it is sent once the role allows, and meets the relay's copy again then.
      relayNonce: mayWrite ? remote.relayNonce : null,
      keyGeneration: remote.keyGeneration,
    },
    replaced: mayWrite && isLostEdit(kind, local, remote) ? remote : undefined,
  };
}
