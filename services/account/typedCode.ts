import { type CodeKind, codeKeys, codeSecret, readCode } from "@/services/crypto/codes";
import { typingError } from "@/services/sync";

/** Refuses a code of the wrong form before any request is made. */
export async function typedCodeKeys(kind: CodeKind, typed: string) {
  const reading = readCode(kind, typed);
  if ("fault" in reading) throw typingError(reading);
  const secret = await codeSecret(kind, reading.code);
  return { secret, ...codeKeys(secret) };
}
