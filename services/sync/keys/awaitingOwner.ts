// Other people's trackers that cannot sync until their owner's device has. The status says so.

import type { SyncedTracker } from "@/db/sync/syncedTrackers";
import { type Connection, connectionState } from "@/services/sync/engine/connection";
import { isOwnedHere, isRefetching } from "@/services/sync/keys/membership";
import { hasUnresolvedFork } from "@/services/sync/keys/trust";

const waitingOf = connectionState(() => new Set<string>());

/**
 * Only the owner's device can resolve a fork, grant a missing key or publish a tracker that the
 * relay has lost.
 */
function awaitsOwner(conn: Connection, synced: SyncedTracker) {
  const { trust, key, revision } = synced;
  const isLost = revision === null && isRefetching(synced);
  const isStuck = hasUnresolvedFork(trust) || key?.generation !== trust.generation || isLost;
  return isStuck && !trust.isEnded && !isOwnedHere(conn, synced);
}

/** `synced` is undefined for a tracker that has left this device. */
export function updateAwaitingOwner(
  conn: Connection,
  trackerId: string,
  synced?: SyncedTracker,
): void {
  waitingOf(conn)[synced && awaitsOwner(conn, synced) ? "add" : "delete"](trackerId);
}

export const isAnyAwaitingOwner = (conn: Connection): boolean => waitingOf(conn).size > 0;
