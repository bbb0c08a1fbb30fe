import type { Transaction } from "@/db/database";
import { defineSetting } from "@/db/settings";
import { moveTrackers } from "@/services/account/move";
import { retiringSetting } from "@/services/account/retire";
import {
  type DeviceKeys,
  type Dialer,
  type Registration,
  register,
  type SignInAttempt,
} from "@/services/account/session";
import {
  accountSetting,
  lastSyncSetting,
  saveToken,
  storedDeviceKey,
  storedSeed,
} from "@/services/account/store";
import { type Context, identitySetting } from "@/services/context";
import { newKey } from "@/services/crypto/cipher";
import { boxKeyPair, type MasterKeys, masterKeysOf } from "@/services/crypto/masterKeys";
import { forgetKey } from "@/services/sync/keyring";

/** The user id of a seed that is stored and whose account may or may not have been made. */
const unbornSetting = defineSetting<string>("unbornAccount");

/** Stored before the account is made, and used again if that is cut off. */
export async function keysForNewAccount(ctx: Context): Promise<MasterKeys> {
  const unborn = await ctx.db.read(unbornSetting.get);
  const stored = unborn && (await storedSeed(ctx, unborn).get());
  const master = masterKeysOf(stored || newKey());
  await storedSeed(ctx, master.userId).set(master.seed);
  await ctx.db.write((tx) => unbornSetting.set(tx, master.userId));
  return master;
}

async function deviceKeys(ctx: Context, hadAccount: boolean): Promise<DeviceKeys> {
  let secret: Uint8Array | null = await storedDeviceKey(ctx).get();
  if (!secret) {
    if (hadAccount) {
      // This is a phone restored from the backup of another, which may still be in use.
      const identity = { ...ctx.identity, deviceId: ctx.newId() };
      await ctx.db.write((tx) => identitySetting.set(tx, identity));
      Object.assign(ctx.identity, identity);
    }
    secret = newKey();
    await storedDeviceKey(ctx).set(secret);
  }
  return { deviceId: ctx.identity.deviceId, box: boxKeyPair(secret) };
}

interface Entrance {
  attempt: SignInAttempt;
  master: MasterKeys;
  registration: Registration;
  bringTrackers: boolean;
  /** Runs in the transaction that changes the account, before the trackers move. */
  beforeMove?(tx: Transaction): Promise<void>;
}

/** Registers this device with an account and makes that the device's own. The loop must be paused. */
export async function enterAccount(
  ctx: Context,
  dialer: Dialer,
  entrance: Entrance,
): Promise<void> {
  const { attempt, master, bringTrackers } = entrance;
  const { relayUrl, contact } = attempt;
  const { userId } = master;
  const previous = await ctx.db.read(accountSetting.get);
  const device = await deviceKeys(ctx, !!previous);
  await register(dialer, attempt, { master, device }, entrance.registration);
  await storedSeed(ctx, userId).set(master.seed);
  await saveToken(ctx, { userId, relayUrl }, attempt.token);

  const left = previous && previous.userId !== userId ? previous.userId : null;
  const { endedLinks, isRetiring } = await ctx.db.write(async (tx) => {
    await entrance.beforeMove?.(tx);
    const isNew = (await unbornSetting.get(tx)) === userId;
    if (isNew) await unbornSetting.clear(tx);
    if (left) await lastSyncSetting.clear(tx);
    const hasUnconfirmedWords = isNew || (!left && !!previous?.hasUnconfirmedWords);
    await accountSetting.set(tx, {
      userId,
      relayUrl,
      contact,
      signedOut: null,
      hasUnconfirmedWords,
    });
    await identitySetting.set(tx, { ...tx.identity, userId });
    return {
      endedLinks: left
        ? await moveTrackers(tx, { from: left, to: master, bringsOwn: bringTrackers })
        : [],
      isRetiring: (await retiringSetting.get(tx))?.some((old) => old.userId === left),
    };
  });
  ctx.identity.userId = userId;
  for (const link of endedLinks) await forgetKey(ctx, link);
  if (left && !isRetiring) await storedSeed(ctx, left).delete();
}
