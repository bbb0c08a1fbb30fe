// What a device remembers of its account: secrets in the secure store, the rest in a setting.
import { fromBase64, toBase64 } from "@exodus/bytes/base64.js";
import type { Transaction } from "@/db/database";
import { defineSetting } from "@/db/settings";
import type { Signed } from "@/protocol/signing";
import type { Context } from "@/services/context";

export type SessionEnd =
  | "here"
  /** Another device signed this one out, and it has dropped the account's keys. */
  | "unlinked"
  /** The relay ended the session with no signed order, so the keys stay. */
  | "elsewhere"
  | "accountDeleted"
  /** A relay that needs a sign-up code has lost the account. */
  | "relayForgot"
  /** The token is gone, as on a phone restored from a backup. */
  | "tokenLost";

export interface Account {
  userId: string;
  relayUrl: string;
  contact: string;
  /** Null while signed in. The trackers stay on the device in every case. */
  signedOut: null | SessionEnd;
  /** The user knows that sync is off, so Home need not say it. */
  isEndSeen?: boolean;
  /** The recovery words can be shown, and the user should be reminded of them. */
  hasUnconfirmedWords: boolean;
}

/** Unset until the first sign-in. */
export const accountSetting = defineSetting<Account>("account");
export const lastSyncSetting = defineSetting<number>("lastSyncAt");

/** What the user has named this device. Unset, it goes by its model. */
export const deviceNameSetting = defineSetting<string>("deviceName");

export interface RetiringAccount extends Pick<Account, "userId" | "relayUrl" | "contact"> {
  departures: Signed[];
}

/** Accounts whose keys were replaced, and still work because the relay has yet to delete them. */
export const retiringSetting = defineSetting<RetiringAccount[]>("retiringAccounts");

export interface KnownDevice {
  publicKey: string;
  name: string;
  /** The user has yet to acknowledge it. */
  isNew: boolean;
}

/** Every device that this one has seen in the account's list. */
export const knownDevicesSetting = defineSetting<KnownDevice[]>("knownDevices");

export const acknowledgeDevice = (ctx: Context, publicKey: string): Promise<void> =>
  ctx.db.write(async (tx) => {
    const known = await knownDevicesSetting.get(tx);
    const next = known?.map((one) => ({ ...one, isNew: one.isNew && one.publicKey !== publicKey }));
    if (next) await knownDevicesSetting.set(tx, next);
  });

/** Whether signing in again needs neither a link code nor the recovery words. */
export const canSignBackIn = ({ signedOut }: Account): boolean =>
  signedOut !== "accountDeleted" && signedOut !== "unlinked";

export async function updateAccount(tx: Transaction, changes: Partial<Account>): Promise<void> {
  const account = await accountSetting.get(tx);
  if (account) await accountSetting.set(tx, { ...account, ...changes });
}

/** A key in the secure store. */
export const secretKey = (
  { secrets }: Pick<Context, "secrets">,
  name: string,
  thisDeviceOnly = false,
) => ({
  async get() {
    const stored = await secrets.get(name);
    return stored === null ? null : fromBase64(stored);
  },
  set: (key: Uint8Array) => secrets.set(name, toBase64(key), { thisDeviceOnly }),
  delete: () => secrets.delete(name),
});

export const storedSeed = (ctx: Pick<Context, "secrets">, userId: string) =>
  secretKey(ctx, `seed.${userId}`);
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

export async function endSession(ctx: Context, signedOut: SessionEnd, { isEndSeen = false } = {}) {
  await ctx.db.write((tx) => updateAccount(tx, { signedOut, isEndSeen }));
  await ctx.secrets.delete(TOKEN);
}
