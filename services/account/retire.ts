import { defineSetting } from "@/db/settings";
import { deletionProof } from "@/protocol/account";
import { isRefusal } from "@/protocol/errors";
import { hashToken, type Signed } from "@/protocol/signing";
import { register, requestToken } from "@/services/account/session";
import { type Account, storedSeed } from "@/services/account/store";
import { type MasterKeys, masterKeysOf } from "@/services/crypto/masterKeys";
import type { Connection } from "@/services/sync/connection";

export interface Retiring extends Pick<Account, "userId" | "relayUrl" | "contact"> {
  departures: Signed[];
}

/** Accounts whose keys were replaced, and which the relay has yet to delete. */
export const retiringSetting = defineSetting<Retiring[]>("retiringAccounts");

/** With a token of its own, since a thief may have signed this device out. */
export async function deleteOnRelay(conn: Connection, master: MasterKeys, account: Retiring) {
  const attempt = await requestToken(conn.dialer, account);
  try {
    const keys = { master, device: conn.device };
    const relay = await register(conn.dialer, attempt, keys, { intent: "join" });
    const session = { tokenHash: hashToken(attempt.token), origin: relay.origin };
    const proof = deletionProof.sign(session, master.signingSecret);
    await relay.deleteAccount({ proof, departures: account.departures });
  } catch (error) {
    if (!isRefusal(error, "unknown_account", "account_deleted")) throw error;
  }
}

export async function retireOldAccounts(conn: Connection): Promise<void> {
  const { ctx } = conn;
  for (const account of (await ctx.db.read(retiringSetting.get)) ?? []) {
    const stored = storedSeed(ctx, account.userId);
    const seed = account.userId !== conn.master.userId && (await stored.get());
    if (seed) {
      await deleteOnRelay(conn, masterKeysOf(seed), account);
      await stored.delete();
    }
    await ctx.db.write(async (tx) => {
      const left = ((await retiringSetting.get(tx)) ?? []).filter(
        ({ userId }) => userId !== account.userId,
      );
      await retiringSetting.set(tx, left);
    });
  }
}
