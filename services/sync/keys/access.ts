import { dequal } from "dequal";
import type { Transaction } from "@/db/database";
import { putRows } from "@/db/rows";
import { type TrackerRow, trackers } from "@/db/schema/records";
import { addNotice } from "@/db/sync/notices";
import { retrySetAside } from "@/db/sync/setAside";
import {
  findSyncedTracker,
  formerGenerations,
  formerKey,
  insertSyncedTracker,
  moveCursor,
  type SyncedTracker,
  updateSyncState,
} from "@/db/sync/syncedTrackers";
import type { TrackerSyncState, Trust } from "@/db/sync/trackerState";
import { findTrackerRow, nextSortIndex } from "@/db/trackers";
import type { TrackerAccess } from "@/protocol/access";
import { type Admitted, readAdmission, verifyAdmission } from "@/protocol/admissions";
import { userIdOf } from "@/protocol/signing";
import type { Statement } from "@/protocol/statements";
import {
  isKeyOf,
  labelKeyOf,
  openGrant,
  openLabel,
  unwindKeys,
} from "@/services/crypto/trackerKeys";
import {
  type Connection,
  commit,
  connectionState,
  readSyncedTracker,
} from "@/services/sync/engine/connection";
import { forgetKey, keyringOf, storedTrackerKey } from "@/services/sync/keys/keyring";
import { effectiveChanges, roleIn } from "@/services/sync/keys/membership";
import { chainOf, type VerifiedAccess, verifyAccess } from "@/services/sync/keys/trust";
import { retryUnread } from "@/services/sync/records/receive";
import { blankContent, SHAPES } from "@/services/sync/records/shapes";
import { forgetUnverifiedCursor } from "@/services/sync/records/unverifiedCursors";
import { finishOffers } from "@/services/sync/recovery/offerWork";
import { resendMissingAndGoLive } from "@/services/sync/recovery/refetch";
import { startTakingOut } from "@/services/sync/recovery/takeOut";
import { createQueue } from "@/utils/queue";

/** What the caller knows without the relay, because it made the key or opened an invite. */
interface KnownLocally {
  key?: Uint8Array | null;
  ownerKey?: string;
}

const INITIAL_STATE = {
  phase: "live",
  changes: [],
  confirmedMembers: [],
  isDeletionSent: false,
  mustPublish: false,
  mustGrant: false,
  mustReseal: false,
  mustReviewBlobs: false,
} satisfies Partial<TrackerSyncState>;

/**
 * The owner's key as the user's own admission names it. With no admission, the user is the owner.
 */
function ownerKeyOf({ master }: Connection, { trackerId, members }: TrackerAccess): string {
  const admission = members.find(({ userId }) => userId === master.userId)?.admission;
  const admitted = admission && verifyAdmission(admission, trackerId);
  return (admitted?.userId === master.userId ? admitted.owner : master.identity).signingKey;
}

async function keyFromGrants(conn: Connection, { grants }: TrackerAccess, head: Statement) {
  for (const [deviceId, recipient] of [
    [conn.device.deviceId, conn.device.box],
    [null, conn.master.box],
  ] as const) {
    const grant = grants.find((one) => one.deviceId === deviceId);
    const key = grant ? openGrant(grant.sealedKey, recipient) : null;
    if (isKeyOf(head, key)) return key;
    await conn.pace();
  }
  return null;
}

function labelsOf(chain: Statement[], { trust, admitted }: VerifiedAccess, key: Uint8Array) {
  const keyring = unwindKeys(chain, key);
  const labels: Record<string, string> = {};
  const open = (userId: string, generation: number, holder: string, sealed: string) => {
    const trackerKey = keyring.get(generation);
    const label = trackerKey && openLabel(labelKeyOf(trackerKey, holder), sealed);
    if (label) labels[userId] = label;
  };
  const present = trust.members.flatMap(
    ({ admission }) => (admission && readAdmission(admission)) ?? [],
  );
  const openAdmitted = (one: Admitted) =>
    open(one.userId, one.firstGeneration ?? one.generation, one.inviteKey, one.sealedLabel);
  admitted.forEach(openAdmitted);
  for (const { signingKey, sealedLabel } of chain.at(-1)?.members ?? []) {
    open(userIdOf(signingKey), trust.generation, signingKey, sealedLabel);
  }
  present.forEach(openAdmitted);
  return labels;
}

/** Hidden until its record arrives. */
const placeholder = async (tx: Transaction, id: string) =>
  ({
    ...blankContent("tracker"),
    ...SHAPES.tracker.own,
    id,
    role: "viewer",
    sortIndex: await nextSortIndex(tx),
    version: 0,
    updatedAt: 0,
    authorDeviceId: "",
    deleted: false,
    dirty: false,
    syncedVersion: 0,
    relayNonce: null,
    keyGeneration: null,
    lineage: null,
    extra: null,
  }) as TrackerRow;

async function updateTrackerRow(tx: Transaction, id: string, trust: Trust, keyId: string | null) {
  const row = (await findTrackerRow(tx, id)) ?? (await placeholder(tx, id));
  const role = roleIn(trust, tx.identity.userId) ?? row.role;
  const next: TrackerRow = {
    ...row,
    role,
    keyId,
    ownerUserId: userIdOf(trust.ownerKey),
    shared: trust.members.filter(({ hasLeft }) => !hasLeft).length > 1,
  };
  // On the owner's devices, a deleted tracker goes to Recently deleted. A member's copy is removed
  // later, when the relay answers 403.
  if (trust.isEnded && role === "owner" && !row.deleted) {
    const isKnown = row.version > 0;
    Object.assign(next, { deleted: true, trashedAt: isKnown ? tx.now : null });
    if (isKnown) await addNotice(tx, "deletedElsewhere", row);
  }
  await putRows(tx, trackers, [next]);
  if (role === "viewer" && row.role === "editor") await startTakingOut(tx, id, "madeViewer");
  // A former viewer can send the rows that the relay lacks, which they could not before.
  if (role !== row.role && (await findSyncedTracker(tx, id))?.phase === "live")
    await resendMissingAndGoLive(tx, id);
}

async function verifyAndStore(conn: Connection, access: TrackerAccess, knownLocally: KnownLocally) {
  const { ctx, master, device, pace } = conn;
  const { trackerId, revision } = access;
  // The user may be joining a tracker whose removal is still under way.
  await finishOffers(ctx);
  const [row, synced] = await ctx.db.read(async (session) => [
    await findTrackerRow(session, trackerId),
    await findSyncedTracker(session, trackerId),
  ]);
  if (synced && synced.userId !== master.userId) return false;
  const ownerKey = synced?.trust.ownerKey ?? knownLocally.ownerKey ?? ownerKeyOf(conn, access);
  const isOwner = ownerKey === master.identity.signingKey;
  if (row && !synced && !isOwner) return false;

  const verified = await verifyAccess(access, { known: synced?.trust, ownerKey, isOwner, pace });
  const chain = verified ? chainOf(verified.trust) : [];
  const head = chain.at(-1);
  if (!verified || !head) {
    await commit(conn, (tx) => moveCursor(tx, trackerId, { revision }));
    return false;
  }
  const { trust } = verified;
  const held =
    synced?.key?.keyId === head.keyId && (await keyringOf(conn, synced)).get(head.generation);
  const offered = knownLocally.key ?? null;
  const key = held || (isKeyOf(head, offered) ? offered : await keyFromGrants(conn, access, head));
  const isMember = roleIn(trust, master.userId) !== undefined;
  if (!synced && !(isMember && (key || trust.isEnded))) return false;

  if (!synced) {
    // A relay could remove the tracker with a false 403 and then offer an older generation, whose
    // key a revoked member holds. Treating that as a fork keeps this device from writing under it.
    const seen = (await ctx.db.read(formerGenerations.get))?.[formerKey(trackerId, ownerKey)] ?? 0;
    if (trust.generation < seen) trust.rivalGeneration = seen - 1;
  }

  const isNewKey = !!key && !held;
  if (isNewKey) await storedTrackerKey(ctx, trackerId, head.keyId).set(key);
  const isGranted = (id: string | null) => access.grants.some(({ deviceId }) => deviceId === id);
  // A restore can lose a newcomer's key, and another member can then return their admission.
  const owesGrant =
    isOwner &&
    trust.members.some(
      ({ userId, hasLeft }) =>
        !hasLeft && access.members.some((one) => one.userId === userId && one.lacksGrant),
    );
  const lacksGrant = !isGranted(null) || !isGranted(device.deviceId);
  const state = {
    trust,
    key: key ? { keyId: head.keyId, generation: head.generation } : (synced?.key ?? null),
    labels: { ...synced?.labels, ...(key && labelsOf(chain, verified, key)) },
    mustGrant: !!key && !trust.isEnded && (lacksGrant || owesGrant),
    ...(verified.isRelayBehind && { mustPublish: true }),
    ...(isOwner && isNewKey && chain.length > 1 && { mustReseal: true, mustReviewBlobs: true }),
  };
  await commit(conn, async (tx) => {
    const current = await findSyncedTracker(tx, trackerId);
    // It was removed while the signatures were being checked.
    if (synced && !current) return;
    await updateTrackerRow(tx, trackerId, trust, state.key?.keyId ?? null);
    const stored = await findTrackerRow(tx, trackerId);
    // A tracker that was erased for good keeps no names.
    if (trust.isEnded && stored?.deleted && stored.trashedAt === null) state.labels = {};
    if (current) {
      // Only a statement completes a change: a member with two codes can switch roles and back.
      const isSameStatement = dequal(current.trust.statements.at(-1), trust.statements.at(-1));
      const changes = isSameStatement
        ? current.changes
        : effectiveChanges(current.changes, trust.members);
      await updateSyncState(tx, trackerId, { ...state, changes });
    } else await insertSyncedTracker(tx, trackerId, master.userId, { ...INITIAL_STATE, ...state });
    // The relay may have refused records for a role that has changed since, so they get another
    // try.
    if (current?.revision !== revision) await retrySetAside(tx, trackerId);
    await moveCursor(tx, trackerId, { revision });
  });
  await finishOffers(ctx);
  if (!synced) forgetUnverifiedCursor(conn, trackerId);
  if (isNewKey && synced) await afterNewKey(conn, synced, head.keyId);
  return true;
}

async function afterNewKey(conn: Connection, before: SyncedTracker, keyId: string) {
  if (before.key?.keyId !== keyId) await forgetKey(conn.ctx, before);
  const synced = await readSyncedTracker(conn, before.trackerId);
  if (synced) await retryUnread(conn, synced);
}

/** Changes to what a device trusts are made one at a time. */
const accessQueueOf = connectionState(createQueue);

/**
 * The only way that a key, a member or a deletion gets onto this device. False if nothing proves
 * what the relay says, or there is no key for it yet.
 */
export const applyAccess = (
  conn: Connection,
  access: TrackerAccess,
  knownLocally: KnownLocally = {},
) => accessQueueOf(conn)(() => verifyAndStore(conn, access, knownLocally));
