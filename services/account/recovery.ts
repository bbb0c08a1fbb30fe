import { randomBytes } from "@noble/hashes/utils.js";
import type { Transaction } from "@/db/database";
import { keyWithoutAccountSetting, readRecoveryKey } from "@/services/account/recoveryKey";
import { storedSeed, updateAccount } from "@/services/accountStore";
import type { Context } from "@/services/context";
import { newKey } from "@/services/crypto/cipher";
import { masterKeysOf } from "@/services/crypto/masterKeys";
import { RECOVERY_WORDS, typedWords, wordsOfSeed } from "@/services/crypto/recoveryWords";
import { SyncError } from "@/services/sync";

const WORDS_ASKED = 3;

/**
 * Gives a device new words or, with `typedSeed`, words that the user has just typed in full. An
 * account's words stay: they change only with its keys.
 */
export async function setRecoveryKey(ctx: Context, typedSeed?: Uint8Array): Promise<void> {
  const previous = await readRecoveryKey(ctx);
  if (previous?.hasAccount) return;
  const { userId, seed } = masterKeysOf(typedSeed ?? newKey());
  await storedSeed(ctx, userId).set(seed);
  await ctx.db.write((tx) =>
    keyWithoutAccountSetting.set(tx, { userId, confirmedAt: typedSeed ? tx.now : null }),
  );
  if (previous && previous.userId !== userId) await storedSeed(ctx, previous.userId).delete();
}

/** For a new account to take, so that nobody keeps two sets of words. */
export async function seedMadeWithoutAccount(ctx: Context): Promise<Uint8Array | null> {
  const key = await readRecoveryKey(ctx);
  return key && !key.hasAccount ? key.seed : null;
}

/** For the transaction that enters an account, whose words the device uses from then on. */
export async function handOverRecoveryKey(tx: Transaction) {
  const key = await keyWithoutAccountSetting.get(tx);
  if (key) await keyWithoutAccountSetting.clear(tx);
  return key;
}

/** Null once they have been confirmed, and on any device but the one that made them. */
export async function recoveryWords(ctx: Context): Promise<string[] | null> {
  const key = await readRecoveryKey(ctx);
  return key && !key.isConfirmed ? wordsOfSeed(key.seed) : null;
}

/** One from each third of the list, counting from 1. */
export function positionsToConfirm(): number[] {
  const span = RECOVERY_WORDS / WORDS_ASKED;
  return Array.from(randomBytes(WORDS_ASKED), (byte, part) => part * span + (byte % span) + 1);
}

/** `answers` holds what the user typed, by position. After this the words are never shown again. */
export async function confirmRecoveryWords(ctx: Context, answers: Record<number, string>) {
  const words = await recoveryWords(ctx);
  if (!words) return;
  const given = Object.entries(answers);
  if (given.length < WORDS_ASKED) throw new SyncError("wordCount", { count: given.length });
  for (const [key, typed] of given) {
    const position = Number(key);
    if (typedWords(typed).join(" ") !== words[position - 1])
      throw new SyncError("wrongWord", { position });
  }
  await ctx.db.write(async (tx) => {
    const own = await keyWithoutAccountSetting.get(tx);
    if (own) await keyWithoutAccountSetting.set(tx, { ...own, confirmedAt: tx.now });
    else await updateAccount(tx, { hasUnconfirmedWords: false });
  });
}
