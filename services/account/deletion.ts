import { isRefusal } from "@/protocol/errors";
import { enterAccount, keysForNewAccount } from "@/services/account/enter";
import { deleteOnRelay, type Retiring, retiringSetting } from "@/services/account/retire";
import { requestToken } from "@/services/account/session";
import { endSession, updateAccount } from "@/services/account/store";
import { signDeparture } from "@/services/sharing/departures";
import { type Connection, readLinks } from "@/services/sync/connection";
import type { SyncEngine } from "@/services/sync/engine";
import { SyncError } from "@/services/sync/errors";

async function retiringOf(conn: Connection): Promise<Retiring> {
  const { userId, relayUrl, contact } = conn.account;
  const departures = (await readLinks(conn)).flatMap(
    (link) => signDeparture(conn.master, link) ?? [],
  );
  return { userId, relayUrl, contact, departures };
}

/**
 * Erases the account and the user's own trackers from the relay, and resolves only once the relay
 * has acknowledged that. Every device keeps its data and turns sync Off.
 */
export const deleteSyncedData = (sync: SyncEngine): Promise<void> =>
  sync.changeSession(async (conn) => {
    await deleteOnRelay(conn, conn.master, await retiringOf(conn));
    await endSession(sync.ctx, "accountDeleted");
    await sync.ctx.db.write((tx) => updateAccount(tx, { hasUnconfirmedWords: false }));
  });

/**
 * For a stolen phone. Fetches everything, then brings the user's trackers to a new account, which
 * has new recovery words. Sync deletes the old one as soon as they are sent, and notices name the
 * people to invite again.
 */
export const replaceKeys = (sync: SyncEngine, signUpCode?: string): Promise<void> =>
  sync.changeSession(async (conn, pass) => {
    const { ctx, dialer } = conn;
    conn.memory.absentPhotos.clear();
    await pass();
    const retiring = await retiringOf(conn);
    await enterAccount(ctx, dialer, {
      attempt: await requestToken(dialer, conn.account),
      master: await keysForNewAccount(ctx),
      registration: { intent: "create", signUpCode: signUpCode?.trim() || undefined },
      bringTrackers: true,
      async beforeMove(tx) {
        await retiringSetting.set(tx, [...((await retiringSetting.get(tx)) ?? []), retiring]);
      },
    }).catch((error: unknown) => {
      // It is the new account that was refused, and the present session goes on.
      throw isRefusal(error, "signup_closed") ? new SyncError("signUpCodeNeeded") : error;
    });
  });
