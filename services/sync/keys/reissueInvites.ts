// An open invite holds the tracker's key, so it must be issued again when the key changes.
import type { SyncedTracker } from "@/db/sync/syncedTrackers";
import { inviteTerms, isIssuedFor } from "@/protocol/admissions";
import { openOwnerCopy, sealKeyParcel } from "@/services/crypto/inviteParcels";
import type { Connection } from "@/services/sync/engine/connection";
import { chainOf } from "@/services/sync/keys/trust";

/**
 * The open invites under the next key. The relay cannot bring back one that has ended: only the
 * owner's signature for the present generation counts.
 */
export async function reissueInvites(
  conn: Connection,
  { trackerId, trust }: SyncedTracker,
  next: { key: Uint8Array; keyId: string; generation: number },
  cancelledKey?: string,
) {
  const { ctx, master, relay } = conn;
  const ended = [...trust.spentInviteKeys, cancelledKey];
  const head = chainOf(trust).at(-1);
  const reissued = [];
  for (const { code, invite } of (await relay.listInvites({ trackerId })).invites) {
    await conn.pace();
    const terms = inviteTerms.verify(invite, trust.ownerKey);
    if (terms?.trackerId !== trackerId || !head || !isIssuedFor(terms, head)) continue;
    const parcelKey = terms.ownerCopy && openOwnerCopy(master, terms.ownerCopy);
    const isOpen = !ended.includes(terms.inviteKey) && Date.parse(terms.expiresAt) > ctx.now();
    if (!parcelKey || !isOpen) continue;
    const { firstGeneration = terms.generation } = terms;
    const renewed = { ...terms, firstGeneration, generation: next.generation, keyId: next.keyId };
    reissued.push({
      code,
      invite: inviteTerms.sign(renewed, master.signingSecret),
      keyParcel: sealKeyParcel(parcelKey, next.key),
    });
  }
  return reissued;
}
