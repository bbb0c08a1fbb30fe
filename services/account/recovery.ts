import { randomBytes } from "@noble/hashes/utils.js";
import { accountSetting, storedSeed, updateAccount } from "@/services/account/store";
import type { Context } from "@/services/context";
import { RECOVERY_WORDS, typedWords, wordsOfSeed } from "@/services/crypto/recoveryWords";
import { SyncError } from "@/services/sync/errors";

const WORDS_ASKED = 3;

/** Null once they have been confirmed, and on any device but the one that made the account. */
export async function recoveryWords(ctx: Context): Promise<string[] | null> {
  const account = await ctx.db.read(accountSetting.get);
  const seed = account?.hasUnconfirmedWords && (await storedSeed(ctx, account.userId).get());
  return seed ? wordsOfSeed(seed) : null;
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
  await ctx.db.write((tx) => updateAccount(tx, { hasUnconfirmedWords: false }));
}
