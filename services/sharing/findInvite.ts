import type { RelayClient } from "@/protocol/client";
import { isRefusal } from "@/protocol/errors";
import { codeKeys, codeSecret, invitePeriodAt, readCode } from "@/services/crypto/codes";
import { SyncError, typingError } from "@/services/sync";

/** A code does not say which period salted it, so each that can still be open is tried. */
export async function findInvite(relay: RelayClient, typedCode: string, now: number) {
  const reading = readCode("invite", typedCode);
  if ("fault" in reading) throw typingError(reading);
  const current = invitePeriodAt(now);
  // The next period is for an owner whose clock is ahead, and none for the first release's invites.
  for (const period of [current, current - 1, current + 1, undefined]) {
    const secret = await codeSecret("invite", reading.code, period);
    const keys = codeKeys(secret);
    try {
      return { secret, ...keys, answer: await relay.previewInvite({ code: keys.lookup }) };
    } catch (error) {
      if (!isRefusal(error, "gone")) throw error;
    }
  }
  throw new SyncError("inviteInvalid");
}
