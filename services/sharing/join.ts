import { findSyncedTracker } from "@/db/sync/syncedTrackers";
import { findTrackerRow } from "@/db/trackers";
import { signAcceptance } from "@/protocol/admissions";
import type { InviteRole } from "@/protocol/values";
import { codeKeys, inviteKeyPair } from "@/services/crypto/codes";
import { openPreview, type Preview } from "@/services/crypto/inviteParcels";
import { sealLabel } from "@/services/crypto/trackerKeys";
import { findInvite } from "@/services/sharing/findInvite";
import { parseLabel } from "@/services/sharing/typedLabel";
import type { SyncEngine } from "@/services/sync";
import { finishOffers, SyncError } from "@/services/sync";
import type { Connection } from "@/services/sync/actionSteps";
import { startJoin, syncMembers } from "@/services/sync/actionSteps";

export interface InvitePreview {
  trackerId: string;
  trackerName: string;
  icon: string;
  color: string;
  ownerLabel: string;
  role: InviteRole;
  expiresAt: number;
  /** Only for `joinTracker`. */
  sealed: { secret: Uint8Array; preview: Preview };
}

/** A tracker's owner is pinned for good, so an invite to its id from anyone else is refused. */
async function refuseIfHeld({ ctx, master }: Connection, { trackerId, owner }: Preview) {
  if (owner.signingKey === master.identity.signingKey) throw new SyncError("alreadyMember");
  // The tracker's removal from this device may still be under way.
  await finishOffers(ctx);
  const [row, synced] = await ctx.db.read(async (session) => [
    await findTrackerRow(session, trackerId),
    await findSyncedTracker(session, trackerId),
  ]);
  const isSame = synced?.userId === master.userId && synced.trust.ownerKey === owner.signingKey;
  if (row && !isSame) throw new SyncError("trackerHeld");
}

/** Gives no access and does not spend the code. */
export async function previewInvite(sync: SyncEngine, typedCode: string): Promise<InvitePreview> {
  return sync.ask(async (conn) => {
    const { secret, parcelKey, answer } = await findInvite(conn.relay, typedCode, conn.ctx.now());
    const preview = openPreview(parcelKey, answer.preview);
    if (!preview) throw new SyncError("inviteInvalid");
    await refuseIfHeld(conn, preview);
    const { owner: _owner, labelKey: _labelKey, ...shown } = preview;
    return { ...shown, expiresAt: Date.parse(answer.expiresAt), sealed: { secret, preview } };
  });
}

/**
 * Resolves once the key is here; the tracker shows when sync has brought its records. If it fails
 * with `offline`, it finishes by itself later.
 */
export async function joinTracker(sync: SyncEngine, { sealed }: InvitePreview, ownLabel: string) {
  const label = parseLabel(ownLabel);
  const { trackerId, owner, labelKey } = sealed.preview;
  await sync.withRelay(async (conn) => {
    const { ctx, master } = conn;
    await refuseIfHeld(conn, sealed.preview);
    const { lookup, parcelKey } = codeKeys(sealed.secret);
    const { inviteSecret, inviteKey } = inviteKeyPair(sealed.secret);
    await conn.pace();
    const acceptance = signAcceptance(
      {
        trackerId,
        inviteKey,
        member: master.identity,
        owner,
        sealedLabel: sealLabel(labelKey, label),
        addedAt: new Date(ctx.now()).toISOString(),
      },
      { master: master.signingSecret, invite: inviteSecret },
    );
    const joining = {
      lookup,
      userId: master.userId,
      trackerId,
      ownerKey: owner.signingKey,
      acceptance,
    };
    await startJoin(conn, joining, parcelKey);
    // The grants for the user's other devices are marked as due, so sync makes up for a failure.
    await syncMembers(conn, trackerId).catch(() => {});
  });
}
