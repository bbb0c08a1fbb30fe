import { RelayUnreachable } from "@/protocol/errors";
import { rememberDeparture, sendDeparture, signDeparture } from "@/services/sharing/departures";
import { type Connection, commit, readLink } from "@/services/sync/connection";
import type { SyncEngine } from "@/services/sync/engine";
import { SyncError } from "@/services/sync/errors";
import { forgetKey } from "@/services/sync/keyring";
import { giveUpTracker, hasUnsentWork } from "@/services/sync/offers";
import { sendTracker } from "@/services/sync/pass";
import { sendPhotosOf } from "@/services/sync/photoTransfers";

/** A photo goes after its record, and its record again after the photo. */
async function sendEverything(conn: Connection, trackerId: string) {
  conn.memory.mustPull = false;
  for (let hasMore = true; hasMore; ) {
    const link = await readLink(conn, trackerId);
    hasMore = !!link && ((await sendTracker(conn, trackerId)) || (await sendPhotosOf(conn, link)));
  }
}

/**
 * Needs the relay. It sends what is queued first, and what the user logged is offered back in a
 * notice. With `onlyIfSent`, the user stays if anything could not be sent, and it resolves to false.
 */
export const leaveTracker = (
  sync: SyncEngine,
  trackerId: string,
  { onlyIfSent = false } = {},
): Promise<boolean> =>
  sync.changeSession(async (conn) => {
    await sendEverything(conn, trackerId).catch((error: unknown) => {
      if (error instanceof RelayUnreachable) throw error;
    });
    const link = await readLink(conn, trackerId);
    if (!link) return true;
    const departure = signDeparture(conn.master, link);
    if (!departure) throw new SyncError("ownerCannotLeave");
    if (onlyIfSent && (await conn.ctx.db.read((session) => hasUnsentWork(session, trackerId))))
      return false;
    await sendDeparture(conn, trackerId, departure);
    await commit(conn, async (tx) => {
      await rememberDeparture(tx, conn.master, link);
      await giveUpTracker(tx, trackerId, "left");
    });
    await forgetKey(conn.ctx, link);
    return true;
  });
