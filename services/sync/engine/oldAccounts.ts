// Deleting the accounts whose keys were replaced.
import { deletionProof } from "@/protocol/account";
import type { RelayClient } from "@/protocol/client";
import { isRefusal } from "@/protocol/errors";
import { hashToken, type Signed } from "@/protocol/signing";
import { type RetiringAccount, retiringSetting, storedSeed } from "@/services/accountStore";
import type { Context } from "@/services/context";
import { newKey } from "@/services/crypto/cipher";
import { boxKeyPair, type MasterKeys, masterKeysOf } from "@/services/crypto/masterKeys";
import { type RelayOptions, register, requestToken } from "@/services/relay/session";

/** `token` is the one that `relay` holds. */
export async function deleteAccount(
  relay: RelayClient,
  token: string,
  master: MasterKeys,
  departures: Signed[],
): Promise<void> {
  const session = { tokenHash: hashToken(token), origin: relay.origin };
  const proof = deletionProof.sign(session, master.signingSecret);
  await relay.deleteAccount({ proof, departures });
}

async function retire(ctx: Context, relayOptions: RelayOptions, account: RetiringAccount) {
  const stored = storedSeed(ctx, account.userId);
  const seed = account.userId !== ctx.identity.userId && (await stored.get());
  if (!seed) return;
  // It signs in afresh and with another key, since a thief may have signed this device out.
  const device = { deviceId: ctx.identity.deviceId, box: boxKeyPair(newKey()) };
  const master = masterKeysOf(seed);
  const attempt = await requestToken(relayOptions, account);
  try {
    const relay = await register(relayOptions, attempt, { master, device }, { intent: "join" });
    await deleteAccount(relay, attempt.token, master, account.departures);
  } catch (error) {
    if (!isRefusal(error, "unknown_account", "account_deleted")) throw error;
  }
  await stored.delete();
}

/** The latest goes first. Resolves only once all are deleted. */
export async function retireOldAccounts(ctx: Context, relayOptions: RelayOptions): Promise<void> {
  for (const account of ((await ctx.db.read(retiringSetting.get)) ?? []).reverse()) {
    await retire(ctx, relayOptions, account);
    await ctx.db.write(async (tx) => {
      const all = (await retiringSetting.get(tx)) ?? [];
      await retiringSetting.set(
        tx,
        all.filter(({ userId }) => userId !== account.userId),
      );
    });
  }
}
