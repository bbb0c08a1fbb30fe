import type { Transaction } from "@/db/database";
import { findSyncedTracker, listSyncedTrackers } from "@/db/sync/syncedTrackers";
import type { RelayClient } from "@/protocol/client";
import {
  type Account,
  accountSetting,
  endSession,
  loadToken,
  storedDeviceKey,
  storedSeed,
} from "@/services/accountStore";
import type { Context } from "@/services/context";
import { boxKeyPair, type MasterKeys, masterKeysOf } from "@/services/crypto/masterKeys";
import { type DeviceKeys, type RelayOptions, sessionClient } from "@/services/relay/session";
import type { Progress } from "@/services/sync/engine/state";
import type { Pace } from "@/utils/pace";

/** Marks sync's own commits, so that they do not wake the loop. */
export const SYNC_WRITE = "sync";

/** The keys and the relay client of a signed-in device. */
export interface Connection {
  ctx: Context;
  relayOptions: RelayOptions;
  account: Account;
  master: MasterKeys;
  device: DeviceKeys;
  relay: RelayClient;
  pace: Pace;
  report(progress: Partial<Progress>): void;
  /** Holds the state that modules declare with `connectionState`. Nothing else reads it. */
  states: Map<symbol, unknown>;
}

/**
 * Declares in-memory state that lasts as long as a connection. The module that declares it keeps the
 * returned accessor to itself, and so is its only owner. Losing such state only repeats some work.
 */
export function connectionState<T>(create: () => T): (conn: Connection) => T {
  const key = Symbol();
  return ({ states }) => {
    if (!states.has(key)) states.set(key, create());
    return states.get(key) as T;
  };
}

/** Null unless the device is signed in. */
export async function openConnection(
  ctx: Context,
  relayOptions: RelayOptions,
  hooks: Pick<Connection, "pace" | "report">,
): Promise<Connection | null> {
  const account = await ctx.db.read(accountSetting.get);
  if (!account || account.signedOut) return null;
  const seed = await storedSeed(ctx, account.userId).get();
  const deviceKey = await storedDeviceKey(ctx).get();
  const token = await loadToken(ctx, account);
  if (!seed || !deviceKey || !token) {
    // A backup of the phone leaves out the device's key and its token.
    await endSession(ctx, seed ? "tokenLost" : "unlinked");
    return null;
  }
  const master = masterKeysOf(seed);
  await hooks.pace();
  const device = { deviceId: ctx.identity.deviceId, box: boxKeyPair(deviceKey) };
  const relay = sessionClient(ctx, relayOptions, account, { master, device }, token);
  return { ...hooks, ctx, relayOptions, account, master, device, relay, states: new Map() };
}

export const commit = <T>({ ctx }: Connection, work: (tx: Transaction) => Promise<T>): Promise<T> =>
  ctx.db.write((tx) => {
    tx.touch(SYNC_WRITE);
    return work(tx);
  });

export const readSyncedTrackers = ({ ctx, master }: Connection) =>
  ctx.db.read((session) => listSyncedTrackers(session, master.userId));

/** Undefined if the tracker has never synced, or syncs under another account. */
export async function readSyncedTracker({ ctx, master }: Connection, trackerId: string) {
  const synced = await ctx.db.read((session) => findSyncedTracker(session, trackerId));
  return synced?.userId === master.userId ? synced : undefined;
}
