// A viewer cannot send anything. For their copy to match the others', the rows that only they hold
// are taken out of the tracker and offered back to them.

import type { Session } from "@/db/database";
import {
  findSyncedTracker,
  listSyncedTrackers,
  type SyncedTracker,
} from "@/db/sync/syncedTrackers";
import { hasUnsharedRows } from "@/db/sync/unshared";
import { findTracker } from "@/db/trackers";
import { accountSetting } from "@/services/accountStore";
import { type Connection, commit, readSyncedTrackers } from "@/services/sync/engine/connection";
import type { SyncEngine } from "@/services/sync/engine/engine";
import { differsFromOthers } from "@/services/sync/keys/membership";
import { finishOffers } from "@/services/sync/recovery/offerWork";
import { resendMissingAndGoLive } from "@/services/sync/recovery/refetch";
import { startTakingOut } from "@/services/sync/recovery/takeOut";

/** Runs after a pull, since an editor or the owner may have sent the missing versions back. */
export async function reviewUnshared(conn: Connection): Promise<void> {
  for (const { trackerId } of (await readSyncedTrackers(conn)).filter(differsFromOthers)) {
    await commit(conn, async (tx) => {
      if (!(await hasUnsharedRows(tx, trackerId))) await resendMissingAndGoLive(tx, trackerId);
    });
  }
}

/** The trackers to ask the user about. */
export async function listTrackersThatDiffer(
  session: Session,
): Promise<{ id: string; name: string }[]> {
  const account = await accountSetting.get(session);
  const syncedTrackers: SyncedTracker[] =
    account && !account.signedOut ? await listSyncedTrackers(session, account.userId) : [];
  const differing = [];
  for (const { trackerId: id } of syncedTrackers.filter(differsFromOthers)) {
    const tracker = await findTracker(session, id);
    if (tracker) differing.push({ id, name: tracker.name });
  }
  return differing;
}

/**
 * Offers back the versions that the relay once had and now lacks, and takes its copies instead.
 * Only the user may ask for this, since a restored relay looks just like one that lies.
 */
export const matchOthers = (sync: SyncEngine, trackerId: string): Promise<void> =>
  sync.changeSession(async (conn) => {
    await commit(conn, async (tx) => {
      const synced = await findSyncedTracker(tx, trackerId);
      if (synced && differsFromOthers(synced)) await startTakingOut(tx, trackerId, "matchedOthers");
    });
    await finishOffers(conn.ctx);
  });
