// Which 24 words this device uses. This file runs at start-up, so it imports no word list.
import type { Session } from "@/db/database";
import { defineSetting } from "@/db/settings";
import { accountSetting, storedSeed } from "@/services/accountStore";
import type { Context } from "@/services/context";
import { createQueue } from "@/utils/queue";

/** Words that no account uses yet. The next account that is created here takes them. */
export const keyWithoutAccountSetting = defineSetting<{
  userId: string;
  confirmedAt: number | null;
}>("recoveryKey");

const KEY_TABLES = [keyWithoutAccountSetting.table, accountSetting.table];

export interface RecoveryKey {
  /** Derived from the seed, which is stored under it. */
  userId: string;
  seed: Uint8Array;
  /** False until the user has shown that they wrote the words down. */
  isConfirmed: boolean;
  hasAccount: boolean;
}

async function describeKey(session: Session): Promise<Omit<RecoveryKey, "seed"> | undefined> {
  const own = await keyWithoutAccountSetting.get(session);
  if (own) return { userId: own.userId, isConfirmed: own.confirmedAt !== null, hasAccount: false };
  const account = await accountSetting.get(session);
  if (!account) return;
  return { userId: account.userId, isConfirmed: !account.hasUnconfirmedWords, hasAccount: true };
}

/** Null if the device holds no words. */
export async function readRecoveryKey(ctx: Context): Promise<RecoveryKey | null> {
  const key = await ctx.db.read(describeKey);
  const seed = key && (await storedSeed(ctx, key.userId).get());
  return seed ? { ...key, seed } : null;
}

/** Calls `onKey` at once and after each change, one call at a time. Returns how to stop. */
export function watchRecoveryKey(ctx: Context, onKey: (key: RecoveryKey | null) => unknown) {
  const inTurn = createQueue();
  // After a failure, the next change or launch tries again.
  const report = () => void inTurn(async () => onKey(await readRecoveryKey(ctx))).catch(() => {});
  report();
  return ctx.db.subscribe((changes) => {
    if (changes.some(({ table }) => KEY_TABLES.includes(table))) report();
  });
}
