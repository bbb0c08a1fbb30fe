// What this device does when the relay says that its session is over.
import { toBase64 } from "@exodus/bytes/base64.js";
import { listSyncedTrackers } from "@/db/sync/syncedTrackers";
import { signOutOrder } from "@/protocol/account";
import { isRefusal, type RelayError } from "@/protocol/errors";
import type { Signed } from "@/protocol/signing";
import { accountSetting, endSession, storedDeviceKey, storedSeed } from "@/services/accountStore";
import type { Context } from "@/services/context";
import { boxKeyPair, masterKeysOf } from "@/services/crypto/masterKeys";
import { forgetKey } from "@/services/sync/keys/keyring";

export const endsSession = (error: unknown): error is RelayError =>
  isRefusal(error, "signed_out", "account_deleted", "signup_closed");

/** Only the master key can order this, and only for the key that this device has now. */
async function dropKeysIfOrdered(ctx: Context, order: Signed): Promise<boolean> {
  const account = await ctx.db.read(accountSetting.get);
  const seed = account && (await storedSeed(ctx, account.userId).get());
  const deviceKey = await storedDeviceKey(ctx).get();
  if (!seed || !deviceKey) return false;
  const ordered = signOutOrder.verify(order, masterKeysOf(seed).identity.signingKey);
  if (ordered?.publicKey !== toBase64(boxKeyPair(deviceKey).publicKey)) return false;

  // The seed goes last: until then, a device that is killed half-way can check the order again.
  for (const synced of await ctx.db.read((session) =>
    listSyncedTrackers(session, account.userId),
  )) {
    await forgetKey(ctx, synced);
  }
  await storedSeed(ctx, account.userId).delete();
  return true;
}

export async function endSessionFor(ctx: Context, { code, order }: RelayError): Promise<void> {
  if (code === "account_deleted") return endSession(ctx, "accountDeleted");
  if (code === "signup_closed") return endSession(ctx, "relayForgot");
  const hasDroppedKeys = order && (await dropKeysIfOrdered(ctx, order));
  await endSession(ctx, hasDroppedKeys ? "unlinked" : "elsewhere");
}
