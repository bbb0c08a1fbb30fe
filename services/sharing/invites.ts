import { reviseRow } from "@/db/records";
import { trackers } from "@/db/schema/records";
import type { SyncedTracker } from "@/db/sync/syncedTrackers";
import { findTracker } from "@/db/trackers";
import { inviteTerms, readAdmission } from "@/protocol/admissions";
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
import { sealKeyParcel, sealOwnerCopy, sealPreview } from "@/services/crypto/inviteParcels";
import { labelKeyOf } from "@/services/crypto/trackerKeys";
import { parseLabel } from "@/services/sharing/typedLabel";
import type { SyncEngine } from "@/services/sync";
import { SyncError } from "@/services/sync";
import {
  type Connection,
  changeKey,
  commit,
  newestKey,
  publishOnce,
  readSyncedTracker,
  refreshAccess,
  syncMembers,
  withSigningLock,
  writingKey,
} from "@/services/sync/actionSteps";

export interface OpenInvite {
  /** Stands for the code, which neither the relay nor this device keeps. */
  id: string;
  /** Tells who has used it. */
  inviteKey: string;
  role: InviteRole;
  expiresAt: number;
}

const saveOwnerLabel = (conn: Connection, trackerId: string, ownerLabel: string) =>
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
  const ownerLabel = parseLabel(typedLabel);
  return sync.withRelay(async (conn) => {
    const { ctx, master, relay, account } = conn;
    const { name: trackerName, icon, color } = await saveOwnerLabel(conn, trackerId, ownerLabel);
    await publishOnce(conn, trackerId);
    const code = newCode("invite");
    const secret = await codeSecret("invite", code, invitePeriodAt(ctx.now()));
    const { lookup, parcelKey } = codeKeys(secret);
    const { inviteKey } = inviteKeyPair(secret);
    const expiresAt = ctx.now() + LIFETIMES.invite;

    async function uploadInvite() {
      const synced = await syncMembers(conn, trackerId);
      const current = synced && (await writingKey(conn, synced));
      if (!current) throw new SyncError("membersChanging");
      const { key, generation } = current;
      const terms = {
        trackerId,
        generation,
        role,
        inviteKey,
        ownerCopy: sealOwnerCopy(master, parcelKey),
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
    await uploadInvite().catch(async (error: unknown) => {
      if (!isRefusal(error, "conflict")) throw error;
      // Another of the owner's devices has changed the key.
      await refreshAccess(conn, trackerId);
      await uploadInvite();
    });
    const qr = formatQr({ kind: "invite", relayUrl: account.relayUrl, code });
    return { id: lookup, inviteKey, role, code: formatCode(code), qr, expiresAt };
  });
}

/** Asks the relay. Ask again when the members change: a join spends an invite, a revoke cancels all. */
export const listInvites = (sync: SyncEngine, trackerId: string): Promise<OpenInvite[]> =>
  sync.ask(async (conn) => {
    if (!(await readSyncedTracker(conn, trackerId))) return [];
    const { invites } = await conn.relay.listInvites({ trackerId });
    return invites.flatMap(({ code: id, invite, role, expiresAt }) => {
      const inviteKey = inviteTerms.read(invite)?.inviteKey;
      return inviteKey ? { id, inviteKey, role, expiresAt: Date.parse(expiresAt) } : [];
    });
  });

/** The member whom this invite let in. */
const joinedBy = ({ trust }: SyncedTracker, inviteKey: string) =>
  trust.members.find(
    ({ admission }) => admission && readAdmission(admission)?.inviteKey === inviteKey,
  );

async function cancelOnce(conn: Connection, trackerId: string, inviteKey: string) {
  const current = await refreshAccess(conn, trackerId);
  const synced = await readSyncedTracker(conn, trackerId);
  if (!synced || synced.trust.isEnded) throw new SyncError("trackerGone");
  const member = joinedBy(synced, inviteKey);
  if (member) return { usedBy: synced.labels[member.userId] ?? "" };
  if (synced.mustPublish || !(await newestKey(conn, synced)))
    throw new SyncError("membersChanging");
  await changeKey(conn, synced, current, inviteKey);
  const after = await readSyncedTracker(conn, trackerId);
  if (after?.key?.keyId === synced.key?.keyId) throw new SyncError("relayFailed");
  return null;
}

/**
 * Changes the tracker's key, since the relay may have kept the one that the code opens. Resolves to
 * null once that is done, or names the member who has used the invite.
 */
export const cancelInvite = (
  sync: SyncEngine,
  trackerId: string,
  { inviteKey }: Pick<OpenInvite, "inviteKey">,
): Promise<{ usedBy: string } | null> =>
  sync.withRelay(async (conn) => {
    await syncMembers(conn, trackerId);
    return withSigningLock(conn, () =>
      cancelOnce(conn, trackerId, inviteKey).catch((error: unknown) => {
        // Someone has joined, perhaps by this invite, or another of the owner's devices was first.
        if (!isRefusal(error, "conflict")) throw error;
        return cancelOnce(conn, trackerId, inviteKey);
      }),
    );
  });
