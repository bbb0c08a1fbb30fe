// The owner's statements, and the grants and admissions that go to the relay with them.

import { toBase64 } from "@exodus/bytes/base64.js";
import { type SyncedTracker, updateSyncState } from "@/db/sync/syncedTrackers";
import type { Member } from "@/db/sync/trackerState";
import type { Grant } from "@/protocol/access";
import { deviceCertificate } from "@/protocol/account";
import { isRefusal } from "@/protocol/errors";
import type { CallOutput } from "@/protocol/routes";
import { hashStatement, hashTrackerKey } from "@/protocol/signing";
import { trackerStatement } from "@/protocol/statements";
import { newKey } from "@/services/crypto/cipher";
import { labelKeyOf, sealGrant, sealLabel, sealPreviousKey } from "@/services/crypto/trackerKeys";
import {
  type Connection,
  commit,
  connectionState,
  readSyncedTracker,
} from "@/services/sync/engine/connection";
import { SyncError } from "@/services/sync/engine/errors";
import { requestPull } from "@/services/sync/engine/pullRequest";
import { applyAccess } from "@/services/sync/keys/access";
import { newestKey } from "@/services/sync/keys/keyring";
import { isOwnedHere } from "@/services/sync/keys/membership";
import { abandonTakenId } from "@/services/sync/recovery/takenId";
import { createQueue } from "@/utils/queue";

type Listed = Omit<Member, "admission" | "hasLeft">;
type Devices = CallOutput<"getTracker">["devices"];

const signingQueueOf = connectionState(createQueue);

/** Runs work that may sign a statement, one at a time, so that no generation is signed twice. */
export const withSigningLock = <T>(conn: Connection, work: () => Promise<T>): Promise<T> =>
  signingQueueOf(conn)(work);

/** The next generation. Its key is used only once the relay has committed the statement. */
export async function signStatement(
  conn: Connection,
  trackerId: string,
  members: Listed[],
  { after, deleted = false }: { after?: SyncedTracker; deleted?: boolean } = {},
) {
  const key = newKey();
  const keyId = conn.ctx.newId();
  const previous = after?.trust.statements.at(-1);
  const previousKey = after && !deleted && (await newestKey(conn, after))?.key;
  const generation = Math.max(after?.trust.generation ?? 0, after?.trust.rivalGeneration ?? 0) + 1;
  const statement = trackerStatement.sign(
    {
      trackerId,
      generation,
      keyId,
      keyHash: hashTrackerKey(key),
      previousHash: previous ? hashStatement(previous) : null,
      sealedPreviousKey: previousKey
        ? sealPreviousKey(key, previousKey, { trackerId, keyId })
        : null,
      members: members.map((member) => ({
        ...member,
        sealedLabel: sealLabel(
          labelKeyOf(key, member.signingKey),
          after?.labels[member.userId] ?? "",
        ),
      })),
      deleted,
    },
    conn.master.signingSecret,
  );
  return { key, keyId, generation, statement };
}

/** To each member's master key, to this device, and to the devices that a member has certified. */
export async function grantsFor(
  conn: Connection,
  key: Uint8Array,
  members: Pick<Member, "userId" | "signingKey" | "boxKey">[],
  devices: Devices = [],
): Promise<Grant[]> {
  const grants = new Map<string, Grant>();
  async function grant(userId: string, deviceId: string | null, publicKey: string) {
    await conn.pace();
    const sealedKey = sealGrant(key, publicKey);
    grants.set(`${userId}/${deviceId}`, { userId, deviceId, sealedKey });
  }
  for (const { userId, signingKey, boxKey } of members) {
    await grant(userId, null, boxKey);
    for (const { certificate } of devices.filter((device) => device.userId === userId)) {
      await conn.pace();
      const device = deviceCertificate.verify(certificate, signingKey);
      if (device && device.deviceId !== conn.device.deviceId) {
        await grant(userId, device.deviceId, device.publicKey);
      }
    }
  }
  await grant(conn.master.userId, conn.device.deviceId, toBase64(conn.device.box.publicKey));
  return [...grants.values()];
}

export async function refreshAccess(conn: Connection, trackerId: string) {
  const { devices, ...access } = await conn.relay.getTracker({ trackerId });
  if (!(await applyAccess(conn, access))) throw new SyncError("relayFailed");
  return { devices, revision: access.revision };
}

/** Gives a tracker that was made on this device its first key. */
async function publishNew(conn: Connection, trackerId: string): Promise<void> {
  const { ctx, master, relay } = conn;
  const addedAt = new Date(ctx.now()).toISOString();
  const owner = { ...master.identity, userId: master.userId, role: "owner", addedAt } as const;
  const { key, statement } = await signStatement(conn, trackerId, [owner]);
  const grants = await grantsFor(conn, key, [owner]);
  try {
    const access = await relay.publishTracker({
      trackerId,
      statements: [statement],
      admissions: [],
      grants,
    });
    if (!(await applyAccess(conn, access, { key }))) throw new SyncError("relayFailed");
  } catch (error) {
    if (isRefusal(error, "conflict")) {
      // An earlier try got through, or another device brought the same tracker along.
      await refreshAccess(conn, trackerId);
      requestPull(conn);
    } else if (isRefusal(error, "tracker_taken")) {
      await abandonTakenId(conn, trackerId);
    } else throw error;
  }
}

/**
 * A restored relay may have lost the others' grants too. The owner returns everyone's, and a member
 * the owner's, since no device of the owner's may have heard that this key was committed.
 */
async function grantsToRestore(conn: Connection, synced: SyncedTracker): Promise<Grant[]> {
  const newest = synced.trust.isEnded ? null : await newestKey(conn, synced);
  const members = synced.trust.members.filter(
    ({ userId, role, hasLeft }) =>
      !hasLeft && (isOwnedHere(conn, synced) || userId === conn.master.userId || role === "owner"),
  );
  return newest ? grantsFor(conn, newest.key, members) : [];
}

/** Returns the statements and admissions that the relay has lost. */
export async function publishAgain(conn: Connection, synced: SyncedTracker): Promise<void> {
  const { trackerId, trust } = synced;
  const admissions = trust.members.flatMap(({ admission, hasLeft }) =>
    hasLeft ? [] : (admission ?? []),
  );
  const grants = await grantsToRestore(conn, synced);
  const access = await conn.relay
    .publishTracker({ trackerId, statements: trust.statements, admissions, grants })
    .catch(async (error: unknown) => {
      if (isRefusal(error, "conflict")) return conn.relay.getTracker({ trackerId });
      throw error;
    })
    .catch(async (error: unknown) => {
      if (isRefusal(error, "tracker_taken")) await abandonTakenId(conn, trackerId);
      // Only the owner can bring a tracker back; the pull goes on asking.
      else if (!isRefusal(error, "unknown_tracker") || isOwnedHere(conn, synced)) throw error;
      return null;
    });
  if (access) await applyAccess(conn, access);
  await commit(conn, (tx) => updateSyncState(tx, trackerId, { mustPublish: false }));
  if (access && access.revision !== synced.revision) requestPull(conn);
}

export async function putGrants(conn: Connection, synced: SyncedTracker): Promise<void> {
  const { trackerId, trust } = synced;
  const grants = await grantsToRestore(conn, synced);
  await conn.relay
    .putGrants({ trackerId, generation: trust.generation, grants })
    .catch((error: unknown) => {
      if (!isRefusal(error, "conflict")) throw error;
    });
  await commit(conn, (tx) => updateSyncState(tx, trackerId, { mustGrant: false }));
}

/** Publishes a tracker unless the relay has it already. */
export const publishOnce = (conn: Connection, trackerId: string): Promise<void> =>
  withSigningLock(conn, async () => {
    if (!(await readSyncedTracker(conn, trackerId))) await publishNew(conn, trackerId);
  });
