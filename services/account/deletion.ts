// The two actions that delete the account from the relay.

import { isRefusal, RelayUnreachable } from "@/protocol/errors";
import { enterAccount, keysForNewAccount } from "@/services/account/enter";
import { endSession, loadToken, retiringSetting } from "@/services/accountStore";
import { requestToken } from "@/services/relay/session";
import type { SyncEngine, SyncOnce } from "@/services/sync";
import { SyncError } from "@/services/sync";
import {
  type Connection,
  deleteAccount,
  endsSession,
  hasUnreceivedData,
  readSyncedTrackers,
  retireOldAccounts,
  signDeparture,
} from "@/services/sync/actionSteps";

interface DownloadOptions {
  /** The user accepts losing whatever is only on the relay. */
  skipsDownload?: boolean;
  /** Cancels the download, and with it the action. Later it has no effect. */
  signal?: AbortSignal;
  /** From here on it cannot be cancelled. */
  onDownloaded?: () => void;
}

/** Trying again later may well work, so the user is not offered to go on regardless. */
const isTemporary = (error: unknown) =>
  error instanceof RelayUnreachable || isRefusal(error, "busy", "rate_limited");

/** Rejects unless this device holds all that the relay is about to erase. */
async function downloadEverything(conn: Connection, syncOnce: SyncOnce, signal?: AbortSignal) {
  try {
    await syncOnce(signal);
    // For what others wrote while the first run was fetching photos.
    await syncOnce(signal);
  } catch (error) {
    if (signal?.aborted || isTemporary(error) || endsSession(error)) throw error;
    throw new SyncError("notAllReceived");
  }
  if (await hasUnreceivedData(conn)) throw new SyncError("notAllReceived");
}

const afterDownload = <T>(
  sync: SyncEngine,
  { skipsDownload, signal, onDownloaded }: DownloadOptions,
  work: (conn: Connection) => Promise<T>,
): Promise<T> =>
  sync.changeSession(async (conn, syncOnce) => {
    if (!skipsDownload) await downloadEverything(conn, syncOnce, signal);
    if (signal?.aborted) throw new SyncError("cancelled");
    onDownloaded?.();
    return work(conn);
  });

const departuresOf = async (conn: Connection) =>
  (await readSyncedTrackers(conn)).flatMap((synced) => signDeparture(conn.master, synced) ?? []);

/**
 * Erases the account and the user's own trackers from the relay, and resolves only once the relay
 * has acknowledged that. Every device keeps its data and turns sync Off.
 */
export async function deleteSyncedData(sync: SyncEngine, options: DownloadOptions = {}) {
  await afterDownload(sync, options, async (conn) => {
    const { ctx, relay, master, account } = conn;
    // The proof names the token, so one that the relay has forgotten must be renewed first.
    await relay.listDevices({});
    const token = await loadToken(ctx, account);
    if (!token) throw new SyncError("signedOut");
    await deleteAccount(relay, token, master, await departuresOf(conn));
    await endSession(ctx, "accountDeleted", { isEndSeen: true });
  }).catch(async (error: unknown) => {
    // An earlier try got through, and only its answer was lost.
    if (!isRefusal(error, "account_deleted")) throw error;
    await endSession(sync.ctx, "accountDeleted", { isEndSeen: true });
  });
}

/**
 * For a stolen phone. Brings the user's trackers to a new account, which has new recovery words,
 * and deletes the old one. If only that last step fails, sync keeps trying it.
 */
export const replaceKeys = (
  sync: SyncEngine,
  options: DownloadOptions & { signUpCode?: string } = {},
): Promise<{ isOldAccountDeleted: boolean }> =>
  afterDownload(sync, options, async (conn) => {
    const { ctx, relayOptions } = conn;
    const { userId, relayUrl, contact } = conn.account;
    const retiring = { userId, relayUrl, contact, departures: await departuresOf(conn) };
    await enterAccount(ctx, relayOptions, {
      attempt: await requestToken(relayOptions, conn.account),
      master: await keysForNewAccount(ctx),
      registration: { intent: "create", signUpCode: options.signUpCode?.trim() || undefined },
      bringTrackers: true,
      async beforeMove(tx) {
        await retiringSetting.set(tx, [...((await retiringSetting.get(tx)) ?? []), retiring]);
      },
    }).catch((error: unknown) => {
      // It is the new account that was refused, and the present session goes on.
      throw isRefusal(error, "signup_closed") ? new SyncError("signUpCodeNeeded") : error;
    });
    return retireOldAccounts(ctx, relayOptions).then(
      () => ({ isOldAccountDeleted: true }),
      () => ({ isOldAccountDeleted: false }),
    );
  });
