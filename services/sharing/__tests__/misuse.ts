// What a member can do with their own keys and the relay's API, outside the app's screens.
import { toBase64 } from "@exodus/bytes/base64.js";
import { xchacha20poly1305 } from "@noble/ciphers/chacha.js";
import { concatBytes, randomBytes, utf8ToBytes } from "@noble/hashes/utils.js";
import { departureNotice, signAcceptance } from "@/protocol/admissions";
import { bindingOf } from "@/services/crypto/cipher";
import { inviteKeyPair } from "@/services/crypto/codes";
import { openPreview } from "@/services/crypto/inviteParcels";
import { sealLabel } from "@/services/crypto/trackerKeys";
import { findInvite } from "@/services/sharing/findInvite";
import { grantsFor, signStatement } from "@/services/sync/keys/statements";

export function sealUnpadded(labelKey, label) {
  const nonce = randomBytes(24);
  const cipher = xchacha20poly1305(labelKey, nonce, utf8ToBytes(bindingOf("label")));
  return toBase64(concatBytes(nonce, cipher.encrypt(utf8ToBytes(JSON.stringify(label)))));
}

/** Redeems a code by hand, and keeps what it takes to sign further admissions with it. */
export const redeem = ({ engine }, code, label = "Eve", seal = sealLabel) =>
  engine.ask(async ({ ctx, master, relay }) => {
    const { secret, lookup, parcelKey, answer } = await findInvite(relay, code, ctx.now());
    const { trackerId, owner, labelKey } = openPreview(parcelKey, answer.preview);
    const { inviteKey, inviteSecret } = inviteKeyPair(secret);
    const claim = { trackerId, inviteKey, owner, member: master.identity };
    const acceptAt = (time) =>
      signAcceptance(
        { ...claim, sealedLabel: seal(labelKey, label), addedAt: new Date(time).toISOString() },
        { master: master.signingSecret, invite: inviteSecret },
      );
    const { tracker } = await relay.acceptInvite({ code: lookup, ...acceptAt(ctx.now()) });
    const { invite } = tracker.members.find(({ userId }) => userId === master.userId).admission;
    const { statements } = tracker;
    const departure = departureNotice.sign({ trackerId, inviteKey }, master.signingSecret);
    return {
      leave: () => relay.leave({ trackerId, departure }),
      readmitAt: (time) =>
        relay.publishTracker({
          trackerId,
          statements,
          admissions: [{ ...acceptAt(time), invite }],
          grants: [],
        }),
    };
  });

/** Publishes a tracker of the device's own under this id. */
export const takeTrackerId = ({ engine }, trackerId) =>
  engine.ask(async (conn) => {
    const { identity, userId } = conn.master;
    const owner = [{ ...identity, userId, role: "owner", addedAt: "2025-01-01T00:00:00Z" }];
    const { key, statement } = await signStatement(conn, trackerId, owner);
    const grants = await grantsFor(conn, key, owner);
    await conn.relay.publishTracker({ trackerId, statements: [statement], admissions: [], grants });
  });
