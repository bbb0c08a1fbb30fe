import type { SyncedTracker } from "@/db/sync/syncedTrackers";
import type { TrackerSyncState } from "@/db/sync/trackerState";
import { secretKey } from "@/services/accountStore";
import type { Context } from "@/services/context";
import { type Keyring, unwindKeys } from "@/services/crypto/trackerKeys";
import type { Connection } from "@/services/sync/engine/connection";
import { connectionState } from "@/services/sync/engine/connection";
import { chainOf, hasUnresolvedFork } from "@/services/sync/keys/trust";
import type { SealingKey } from "@/services/sync/records/sealing";

/** Only the newest key is stored, since it opens all that came before. */
export const storedTrackerKey = (ctx: Context, trackerId: string, keyId: string) =>
  secretKey(ctx, `trackerKey.${trackerId}.${keyId}`);

const cacheOf = connectionState(() => new Map<string, Keyring>());

export async function keyringOf(conn: Connection, synced: SyncedTracker): Promise<Keyring> {
  if (!synced.key) return new Map();
  const name = `${synced.trackerId}/${synced.key.keyId}`;
  const known = cacheOf(conn).get(name);
  if (known) return known;
  const key = await storedTrackerKey(conn.ctx, synced.trackerId, synced.key.keyId).get();
  if (!key) return new Map();
  const keyring = unwindKeys(chainOf(synced.trust), key);
  cacheOf(conn).set(name, keyring);
  return keyring;
}

export async function newestKey(
  conn: Connection,
  synced: SyncedTracker,
): Promise<SealingKey | null> {
  const { generation } = synced.trust;
  const key = (await keyringOf(conn, synced)).get(generation);
  return key ? { trackerId: synced.trackerId, generation, key } : null;
}

/**
 * A pending change of members must be committed before any record is sent, or the person who is
 * being removed could read that record.
 */
const isHeld = ({ trust, changes }: TrackerSyncState) =>
  trust.isEnded || changes.length > 0 || hasUnresolvedFork(trust);

/** The key to write under, or null while nothing may be sent. */
export const writingKey = async (
  conn: Connection,
  synced: SyncedTracker,
): Promise<SealingKey | null> => (isHeld(synced) ? null : newestKey(conn, synced));

export async function forgetKey(ctx: Context, { trackerId, key }: SyncedTracker): Promise<void> {
  if (key) await storedTrackerKey(ctx, trackerId, key.keyId).delete();
}
