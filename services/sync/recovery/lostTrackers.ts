// What happens when the relay says that the user has no access to a tracker.
import {
  type Connection,
  commit,
  connectionState,
  readSyncedTracker,
} from "@/services/sync/engine/connection";
import { updateAwaitingOwner } from "@/services/sync/keys/awaitingOwner";
import { forgetKey } from "@/services/sync/keys/keyring";
import { isOwnedHere } from "@/services/sync/keys/membership";
import { forgetUnverifiedCursor } from "@/services/sync/records/unverifiedCursors";
import { finishOffers } from "@/services/sync/recovery/offerWork";
import { removeSharedTracker } from "@/services/sync/recovery/takeOut";

const stateOf = connectionState(() => ({ denied: new Set<string>(), removals: 0 }));

/** The user's own trackers that the relay refuses. They stay on the device and are not pulled. */
export const deniedTrackers = (conn: Connection): ReadonlySet<string> => stateOf(conn).denied;

export const retryDeniedTrackers = (conn: Connection): void => stateOf(conn).denied.clear();

/** Rises whenever a tracker is removed, so that work under way can tell that it is out of date. */
export const countRemovals = (conn: Connection): number => stateOf(conn).removals;

/** Removes other people's trackers, never the user's own. Returns whether anything changed. */
export async function loseTrackers(conn: Connection, trackerIds: string[]): Promise<boolean> {
  const state = stateOf(conn);
  let hasChanged = false;
  for (const trackerId of trackerIds) {
    const synced = await readSyncedTracker(conn, trackerId);
    const wasUnverified = forgetUnverifiedCursor(conn, trackerId);
    if (!synced) hasChanged ||= wasUnverified;
    else if (isOwnedHere(conn, synced)) {
      hasChanged ||= !state.denied.has(trackerId);
      state.denied.add(trackerId);
    } else {
      await commit(conn, (tx) => removeSharedTracker(tx, trackerId, "lostAccess"));
      state.removals++;
      updateAwaitingOwner(conn, trackerId);
      await forgetKey(conn.ctx, synced);
      await finishOffers(conn.ctx);
      hasChanged = true;
    }
  }
  return hasChanged;
}
