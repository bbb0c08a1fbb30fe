import type { Transaction } from "@/db/database";
import { findLink, listLinks } from "@/db/sync/links";
import type { RelayClient } from "@/protocol/client";
import type { TrackerCursor } from "@/protocol/records";
import { type DeviceKeys, type Dialer, sessionClient } from "@/services/account/session";
import {
  type Account,
  accountSetting,
  endSession,
  loadToken,
  storedDeviceKey,
  storedSeed,
} from "@/services/account/store";
import type { Context } from "@/services/context";
import { boxKeyPair, type MasterKeys, masterKeysOf } from "@/services/crypto/masterKeys";
import type { Keyring } from "@/services/crypto/trackerKeys";
import type { Progress } from "@/services/sync/state";
import type { Pace } from "@/utils/pace";
import { createQueue } from "@/utils/queue";

/** Marks sync's own commits, which need not wake it. */
export const SYNC_WRITE = "sync";

/** What a signed-in device works from. */
export interface Connection {
  ctx: Context;
  dialer: Dialer;
  account: Account;
  master: MasterKeys;
  device: DeviceKeys;
  relay: RelayClient;
  pace: Pace;
  report(progress: Partial<Progress>): void;
  memory: ReturnType<typeof emptyMemory>;
}

/** What may be forgotten at any time, at no cost but work done again. */
const emptyMemory = () => ({
  /** Changes of a tracker's trust, and new statements, each go one at a time. */
  trusting: createQueue(),
  signing: createQueue(),
  keyrings: new Map<string, Keyring>(),
  /** Positions in trackers that the relay offers and nothing proves, so that they come only once. */
  unproven: new Map<string, TrackerCursor>(),
  /** The user's own trackers that the relay says they have lost. */
  denied: new Set<string>(),
  /** Others' trackers that cannot sync until their owner's device has. */
  awaitingOwner: new Set<string>(),
  /** By tracker, photos that the relay did not have when last asked, and those that did not open. */
  absentPhotos: new Map<string, Set<string>>(),
  unreadablePhotos: new Set<string>(),
  photoFetches: new Map<string, Promise<string | null>>(),
  /** By upload, the records that its earlier turns have sent. */
  sentSoFar: new Map<string, number>(),
  /** How often the relay has lost this device's place, and with it perhaps blobs. */
  refetches: 0,
  /** How many trackers a 403 has taken off this device. */
  losses: 0,
  /** By tracker and job, how many runs in a row have ended by asking for a pull. */
  pullsInARow: new Map<string, number>(),
  isPrepared: false,
  /** The next pull should not wait, and nothing should be pushed before it. */
  mustPull: true,
  overQuota: { records: false, photos: false },
});

/** Null unless the device is signed in. */
export async function openConnection(
  ctx: Context,
  dialer: Dialer,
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
  const relay = sessionClient(ctx, dialer, account, { master, device }, token);
  return { ...hooks, ctx, dialer, account, master, device, relay, memory: emptyMemory() };
}

export const commit = <T>({ ctx }: Connection, work: (tx: Transaction) => Promise<T>): Promise<T> =>
  ctx.db.write((tx) => {
    tx.touch(SYNC_WRITE);
    return work(tx);
  });

export const readLinks = ({ ctx, master }: Connection) =>
  ctx.db.read((session) => listLinks(session, master.userId));

/** Undefined too for a tracker that syncs under another account. */
export async function readLink({ ctx, master }: Connection, trackerId: string) {
  const link = await ctx.db.read((session) => findLink(session, trackerId));
  return link?.userId === master.userId ? link : undefined;
}
