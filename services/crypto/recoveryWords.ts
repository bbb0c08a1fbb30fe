import { entropyToMnemonic, mnemonicToEntropy, validateMnemonic } from "@scure/bip39";
import { wordlist } from "@scure/bip39/wordlists/english.js";

export const RECOVERY_WORDS = 24;
// No two words of the list share their first four letters.
const UNIQUE_PREFIX_LENGTH = 4;

type WordsReading =
  | { seed: Uint8Array }
  /** `position` counts from 1. */
  | { fault: "unknownWord"; position: number; word: string; suggestion: string | null }
  | { fault: "wordCount"; count: number }
  /** Every word exists, but one is the wrong word or they are out of order. */
  | { fault: "wordsMismatch" };

export const wordsOfSeed = (seed: Uint8Array): string[] =>
  entropyToMnemonic(seed, wordlist).split(" ");

/** Case, numbering and punctuation do not matter, as people paste from their notes. */
export const typedWords = (text: string): string[] => text.toLowerCase().match(/\p{L}+/gu) ?? [];

export function readRecoveryWords(text: string): WordsReading {
  const words = typedWords(text);
  for (const [index, word] of words.slice(0, RECOVERY_WORDS).entries()) {
    if (wordlist.includes(word)) continue;
    const start = word.slice(0, UNIQUE_PREFIX_LENGTH);
    const suggestion = wordlist.find((known) => known.startsWith(start)) ?? null;
    return { fault: "unknownWord", position: index + 1, word, suggestion };
  }
  if (words.length !== RECOVERY_WORDS) return { fault: "wordCount", count: words.length };
  const phrase = words.join(" ");
  if (!validateMnemonic(phrase, wordlist)) return { fault: "wordsMismatch" };
  return { seed: mnemonicToEntropy(phrase, wordlist) };
}
