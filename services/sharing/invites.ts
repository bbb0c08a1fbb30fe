import { reviseRow } from "@/db/records";
import { trackers } from "@/db/schema/records";
import { findTracker } from "@/db/trackers";
import { inviteTerms } from "@/protocol/admissions";
import { isRefusal } from "@/protocol/errors";
import { LIFETIMES } from "@/protocol/limits";
import type { InviteRole } from "@/protocol/values";
import type { ShownCode } from "@/services/account/devices";
import {
  codeKeys,
  codeSecret,
  formatCode,
  formatQr,
  inviteKeyPair,
  invitePeriodAt,
  newCode,
} from "@/services/crypto/codes";
import { labelKeyOf } from "@/services/crypto/trackerKeys";
import { readLabel, sealKeyParcel, sealPreview } from "@/services/sharing/parcels";
import { type Connection, commit, readLink } from "@/services/sync/connection";
import type { SyncEngine } from "@/services/sync/engine";
import { SyncError } from "@/services/sync/errors";
import { writingKey } from "@/services/sync/keyring";
import { publishOnce } from "@/services/sync/pass";
import { settleMembers } from "@/services/sync/rotation";
import { refreshAccess } from "@/services/sync/statements";

interface OpenInvite {
  /** Stands for the code, which neither the relay nor this device keeps. */
  id: string;
  role: InviteRole;
  expiresAt: number;
}

const nameOwner = (conn: Connection, trackerId: string, ownerLabel: string) =>
  commit(conn, async (tx) => {
    const tracker = await findTracker(tx, trackerId);
    if (!tracker) throw new SyncError("trackerGone");
    if (tracker.role !== "owner") throw new SyncError("ownerOnly");
    if ((tracker.ownerUserId ?? tx.identity.userId) !== tx.identity.userId)
      throw new SyncError("notSynced");
    if (tracker.ownerLabel !== ownerLabel) await reviseRow(tx, trackers, tracker, { ownerLabel });
    return tracker;
  });

/** `ownerLabel` is what the members will call the owner; the tracker remembers the last one. */
export async function createInvite(
  sync: SyncEngine,
  trackerId: string,
  { role, ownerLabel: typedLabel }: { role: InviteRole; ownerLabel: string },
): Promise<ShownCode & OpenInvite> {
  const ownerLabel = readLabel(typedLabel);
  return sync.withRelay(async (conn) => {
    const { ctx, master, relay, account } = conn;
    const { name: trackerName, icon, color } = await nameOwner(conn, trackerId, ownerLabel);
    await publishOnce(conn, trackerId);
    const code = newCode("invite");
    const secret = await codeSecret("invite", code, invitePeriodAt(ctx.now()));
    const { lookup, parcelKey } = codeKeys(secret);
    const { inviteKey } = inviteKeyPair(secret);
    const expiresAt = ctx.now() + LIFETIMES.invite;

    async function leaveOnRelay() {
      const link = await settleMembers(conn, trackerId);
      const current = link && (await writingKey(conn, link));
      if (!current) throw new SyncError("membersChanging");
      const { key, generation } = current;
      const terms = {
        trackerId,
        generation,
        role,
        inviteKey,
        expiresAt: new Date(expiresAt).toISOString(),
      };
      const shown = {
        trackerId,
        trackerName,
        icon,
        color,
        role,
        ownerLabel,
        owner: master.identity,
      };
      await relay.createInvite({
        trackerId,
        code: lookup,
        invite: inviteTerms.sign(terms, master.signingSecret),
        preview: sealPreview(parcelKey, { ...shown, labelKey: labelKeyOf(key, inviteKey) }),
        keyParcel: sealKeyParcel(parcelKey, key),
      });
    }
    await leaveOnRelay().catch(async (error: unknown) => {
      if (!isRefusal(error, "conflict")) throw error;
      // Another of the owner's devices has changed the key.
      await refreshAccess(conn, trackerId);
      await leaveOnRelay();
    });
    const qr = formatQr({ kind: "invite", relayUrl: account.relayUrl, code });
    return { id: lookup, role, code: formatCode(code), qr, expiresAt };
  });
}

/** Asks the relay. Ask again when the members change: a join spends an invite, a revoke cancels all. */
export const listInvites = (sync: SyncEngine, trackerId: string): Promise<OpenInvite[]> =>
  sync.ask(async (conn) => {
    if (!(await readLink(conn, trackerId))) return [];
    const { invites } = await conn.relay.listInvites({ trackerId });
    return invites.map(({ code, role, expiresAt }) => ({
      id: code,
      role,
      expiresAt: Date.parse(expiresAt),
    }));
  });

export const cancelInvite = (sync: SyncEngine, trackerId: string, id: string): Promise<void> =>
  sync.ask(async ({ relay }) => void (await relay.cancelInvite({ trackerId, code: id })));
