import { hasUnsentWork } from "@/db/sync/offers";
import { RelayUnreachable } from "@/protocol/errors";
import type { SyncEngine } from "@/services/sync";
import { finishOffers, SyncError } from "@/services/sync";
import {
  commit,
  flushTracker,
  forgetKey,
  readSyncedTracker,
  rememberDeparture,
  removeSharedTracker,
  sendDeparture,
  signDeparture,
} from "@/services/sync/actionSteps";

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
    await flushTracker(conn, trackerId).catch((error: unknown) => {
      if (error instanceof RelayUnreachable) throw error;
    });
    const synced = await readSyncedTracker(conn, trackerId);
    if (!synced) return true;
    const departure = signDeparture(conn.master, synced);
    if (!departure) throw new SyncError("ownerCannotLeave");
    if (onlyIfSent && (await conn.ctx.db.read((session) => hasUnsentWork(session, trackerId))))
      return false;
    await sendDeparture(conn, trackerId, departure);
    await commit(conn, async (tx) => {
      await rememberDeparture(tx, conn.master, synced);
      await removeSharedTracker(tx, trackerId, "left");
    });
    await forgetKey(conn.ctx, synced);
    await finishOffers(conn.ctx);
    return true;
  });
