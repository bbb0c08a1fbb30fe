// What a device remembers of its account: secrets in the secure store, the rest in a setting.
import { fromBase64, toBase64 } from "@exodus/bytes/base64.js";
import type { Transaction } from "@/db/database";
import { defineSetting } from "@/db/settings";
import type { Context } from "@/services/context";

export interface Account {
  userId: string;
  relayUrl: string;
  contact: string;
  /**
   * Null while signed in. The data and the keys stay in every case. `relayForgot`: a relay that
   * needs a sign-up code has lost the account.
   */
  signedOut: null | "here" | "elsewhere" | "accountDeleted" | "relayForgot";
  /** The recovery words can be shown, and the user should be reminded of them. */
  hasUnconfirmedWords: boolean;
}

/** Unset until the first sign-in. */
export const accountSetting = defineSetting<Account>("account");
export const lastSyncSetting = defineSetting<number>("lastSyncAt");

export async function updateAccount(tx: Transaction, changes: Partial<Account>): Promise<void> {
  const account = await accountSetting.get(tx);
  if (account) await accountSetting.set(tx, { ...account, ...changes });
}

/** A key in the secure store. */
export const secretKey = ({ secrets }: Context, name: string, thisDeviceOnly = false) => ({
  async get() {
    const stored = await secrets.get(name);
    return stored === null ? null : fromBase64(stored);
  },
  set: (key: Uint8Array) => secrets.set(name, toBase64(key), { thisDeviceOnly }),
  delete: () => secrets.delete(name),
});

export const storedSeed = (ctx: Context, userId: string) => secretKey(ctx, `seed.${userId}`);
export const storedDeviceKey = (ctx: Context) => secretKey(ctx, "deviceKey", true);

const TOKEN = "token";
type Issuer = Pick<Account, "userId" | "relayUrl">;

/** Stored with its account and relay, so that no crash can send it to another. */
export const saveToken = ({ secrets }: Context, { userId, relayUrl }: Issuer, token: string) =>
  secrets.set(TOKEN, JSON.stringify({ userId, relayUrl, token }), { thisDeviceOnly: true });

export async function loadToken({ secrets }: Context, account: Issuer): Promise<string | null> {
  const stored: (Issuer & { token: string }) | null = JSON.parse(
    (await secrets.get(TOKEN)) ?? "null",
  );
  const isItsOwn = stored?.userId === account.userId && stored.relayUrl === account.relayUrl;
  return isItsOwn ? stored.token : null;
}

export async function endSession(ctx: Context, signedOut: NonNullable<Account["signedOut"]>) {
  await ctx.db.write((tx) => updateAccount(tx, { signedOut }));
  await ctx.secrets.delete(TOKEN);
}
