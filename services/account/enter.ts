import type { Transaction } from "@/db/database";
import { defineSetting } from "@/db/settings";
import { moveTrackers } from "@/services/account/move";
import { handOverRecoveryKey, seedMadeWithoutAccount } from "@/services/account/recovery";
import {
  accountSetting,
  knownDevicesSetting,
  lastSyncSetting,
  retiringSetting,
  saveToken,
  storedDeviceKey,
  storedSeed,
} from "@/services/accountStore";
import { type Context, identitySetting } from "@/services/context";
import { newKey } from "@/services/crypto/cipher";
import { boxKeyPair, type MasterKeys, masterKeysOf } from "@/services/crypto/masterKeys";
import {
  type DeviceKeys,
  type Registration,
  type RelayOptions,
  register,
  type SignInAttempt,
  withChosenName,
} from "@/services/relay/session";
import { finishOffers } from "@/services/sync";
import { forgetKey } from "@/services/sync/actionSteps";

/** The user id of a seed that is stored and whose account may or may not have been made. */
const pendingAccountSetting = defineSetting<string>("unbornAccount");

/** Stored before the account is made, and used again if that is cut off. */
export async function keysForNewAccount(ctx: Context): Promise<MasterKeys> {
  const pending = await ctx.db.read(pendingAccountSetting.get);
  const stored = pending && (await storedSeed(ctx, pending).get());
  const master = masterKeysOf((await seedMadeWithoutAccount(ctx)) || stored || newKey());
  await storedSeed(ctx, master.userId).set(master.seed);
  await ctx.db.write((tx) => pendingAccountSetting.set(tx, master.userId));
  return master;
}

/** A device that is linked anew gets a new key, to which no earlier sign-out order applies. */
async function deviceKeys(
  ctx: Context,
  hadAccount: boolean,
  isReturn = false,
): Promise<DeviceKeys> {
  const stored = await storedDeviceKey(ctx).get();
  if (!stored && hadAccount) {
    // This is a phone restored from the backup of another, which may still be in use.
    const identity = { ...ctx.identity, deviceId: ctx.newId() };
    await ctx.db.write((tx) => identitySetting.set(tx, identity));
    Object.assign(ctx.identity, identity);
  }
  const secret = (isReturn && stored) || newKey();
  // So that a try which is cut off does not look like another restore.
  if (!stored) await storedDeviceKey(ctx).set(secret);
  return { deviceId: ctx.identity.deviceId, box: boxKeyPair(secret) };
}

interface EnterOptions {
  attempt: SignInAttempt;
  master: MasterKeys;
  registration: Registration;
  bringTrackers: boolean;
  /** It signs back in with the keys that it holds, and with no code or words. */
  isReturn?: boolean;
  /** Runs in the transaction that changes the account, before the trackers move. */
  beforeMove?(tx: Transaction): Promise<void>;
}

/** Registers this device with an account and makes that the device's own. The loop must be paused. */
export async function enterAccount(
  ctx: Context,
  relayOptions: RelayOptions,
  options: EnterOptions,
): Promise<void> {
  const { attempt, master, bringTrackers } = options;
  const { relayUrl, contact } = attempt;
  const { userId } = master;
  const previous = await ctx.db.read(accountSetting.get);
  const device = await deviceKeys(ctx, !!previous, options.isReturn);
  await register(
    await withChosenName(ctx, relayOptions),
    attempt,
    { master, device },
    options.registration,
  );
  await storedSeed(ctx, userId).set(master.seed);
  await saveToken(ctx, { userId, relayUrl }, attempt.token);
  await storedDeviceKey(ctx).set(device.box.secretKey);

  const left = previous && previous.userId !== userId ? previous.userId : null;
  const { endedTrackers, unusedSeeds } = await ctx.db.write(async (tx) => {
    await options.beforeMove?.(tx);
    const pending = await pendingAccountSetting.get(tx);
    await pendingAccountSetting.clear(tx);
    const earlyWords = await handOverRecoveryKey(tx);
    if (left) {
      await lastSyncSetting.clear(tx);
      await knownDevicesSetting.clear(tx);
    }
    const hasUnconfirmedWords =
      earlyWords?.userId === userId
        ? earlyWords.confirmedAt === null
        : pending === userId || (!left && !!previous?.hasUnconfirmedWords);
    await accountSetting.set(tx, {
      userId,
      relayUrl,
      contact,
      signedOut: null,
      hasUnconfirmedWords,
    });
    await identitySetting.set(tx, { ...tx.identity, userId });
    const retiring = (await retiringSetting.get(tx)) ?? [];
    const needed = [userId, ...retiring.map((account) => account.userId)];
    return {
      endedTrackers: left
        ? await moveTrackers(tx, { from: left, to: master, bringsOwn: bringTrackers })
        : [],
      unusedSeeds: [left, pending, earlyWords?.userId].flatMap((id) =>
        id && !needed.includes(id) ? id : [],
      ),
    };
  });
  ctx.identity.userId = userId;
  for (const link of endedTrackers) await forgetKey(ctx, link);
  for (const id of unusedSeeds) await storedSeed(ctx, id).delete();
  await finishOffers(ctx);
}
