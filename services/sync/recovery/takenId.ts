import { findTrackerRow } from "@/db/trackers";
import { type Connection, commit, readSyncedTracker } from "@/services/sync/engine/connection";
import { requestPull } from "@/services/sync/engine/pullRequest";
import { updateAwaitingOwner } from "@/services/sync/keys/awaitingOwner";
import { forgetKey } from "@/services/sync/keys/keyring";
import { bringTracker } from "@/services/sync/recovery/bringTracker";
import { finishOffers } from "@/services/sync/recovery/offerWork";
import { removeSharedTracker } from "@/services/sync/recovery/takeOut";

/**
 * Someone else has published the tracker's id, as a former member can after a restore. The owner's
 * copy moves to an id that only their devices can work out, and a member's copy is given up.
 */
export async function abandonTakenId(conn: Connection, trackerId: string): Promise<void> {
  const synced = await readSyncedTracker(conn, trackerId);
  const isGone = await commit(conn, async (tx) => {
    const row = await findTrackerRow(tx, trackerId);
    if (row?.role !== "owner") await removeSharedTracker(tx, trackerId, "lostAccess");
    else if (!row.deleted) await bringTracker(tx, row, conn.master);
    return row?.role !== "owner" || !row.deleted;
  });
  if (!isGone) return;
  updateAwaitingOwner(conn, trackerId);
  requestPull(conn);
  if (synced) await forgetKey(conn.ctx, synced);
  await finishOffers(conn.ctx);
}
