import { findTrackerRow } from "@/db/trackers";
import { bringTracker } from "@/services/account/move";
import { type Connection, commit, readLink } from "@/services/sync/connection";
import { forgetKey } from "@/services/sync/keyring";
import { giveUpTracker } from "@/services/sync/offers";

/**
 * Someone else has published the tracker's id, as a former member can after a restore. The owner's
 * copy moves to an id that only their devices can work out, and a member's copy is given up.
 */
export async function abandonTakenId(conn: Connection, trackerId: string): Promise<void> {
  const link = await readLink(conn, trackerId);
  const isGone = await commit(conn, async (tx) => {
    const row = await findTrackerRow(tx, trackerId);
    if (row?.role !== "owner") await giveUpTracker(tx, trackerId, "lostAccess");
    else if (!row.deleted) await bringTracker(tx, row, conn.master);
    return !(await findTrackerRow(tx, trackerId));
  });
  if (!isGone) return;
  conn.memory.awaitingOwner.delete(trackerId);
  conn.memory.mustPull = true;
  if (link) await forgetKey(conn.ctx, link);
}
