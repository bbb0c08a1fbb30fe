import { findRow } from "@/db/records";
import { type PhotoRow, photos } from "@/db/schema/records";
import {
  listPhotosToFetch,
  listPhotosToSend,
  listUploadedPhotos,
  notePhoto,
} from "@/db/sync/photos";
import {
  holdPhotoFile,
  listAwaitedPhotos,
  listHeldFiles,
  stopAwaitingPhoto,
} from "@/db/sync/replaced";
import { findSyncedTracker, type SyncedTracker, updateSyncState } from "@/db/sync/syncedTrackers";
import { dropUnreadBefore } from "@/db/sync/unread";
import { isRefusal } from "@/protocol/errors";
import { openBlob, sealBlob } from "@/services/crypto/records";
import { readPhoto, writePhoto } from "@/services/photos/photoFiles";
import {
  type Connection,
  commit,
  connectionState,
  readSyncedTracker,
} from "@/services/sync/engine/connection";
import { keyringOf, writingKey } from "@/services/sync/keys/keyring";
import { isViewing, roleIn } from "@/services/sync/keys/membership";
import { countRefetches } from "@/services/sync/recovery/refetch";

/** After this many uploads their records go, which tells other devices, and other trackers get a turn. */
const UPLOADS_PER_TURN = 25;
const MISSES_BEFORE_LIST = 2;

const stateOf = connectionState(() => ({
  /** By tracker, the photos that the relay did not have when last asked, or that did not decrypt. */
  absentPhotos: new Map<string, Set<string>>(),
  unreadablePhotos: new Set<string>(),
  photoFetches: new Map<string, Promise<string | null>>(),
}));

/** Lets the next run ask for absent photos again: one tracker's, or all. */
export function retryAbsentPhotos(conn: Connection, trackerId?: string): void {
  if (trackerId) stateOf(conn).absentPhotos.delete(trackerId);
  else stateOf(conn).absentPhotos.clear();
}

/** The downloads that gave no photo. `absent` includes the unreadable ones. */
export function countFailedDownloads(conn: Connection) {
  const { absentPhotos, unreadablePhotos } = stateOf(conn);
  const absent = [...absentPhotos.values()].reduce((sum, { size }) => sum + size, 0);
  return { absent, unreadable: unreadablePhotos.size };
}

const blobUrlOf = (trackerId: string, photoId: string) =>
  `/blobs/${photoId}?trackerId=${trackerId}`;

const readPhotoRow = ({ ctx }: Connection, trackerId: string, photoId: string) =>
  ctx.db.read((session) => findRow(session, photos, trackerId, photoId));

async function readLocal(conn: Connection, trackerId: string, photoId: string) {
  const localPath = (await readPhotoRow(conn, trackerId, photoId))?.localPath;
  return localPath ? readPhoto(conn.ctx, localPath) : null;
}

/** Null if the relay does not have it. */
const getBlob = ({ relay }: Connection, trackerId: string, photoId: string) =>
  relay.getBlob({ trackerId, photoId }).catch((error: unknown) => {
    if (isRefusal(error, "not_found", "gone", "unknown_tracker")) return null;
    throw error;
  });

type Blob = Awaited<ReturnType<typeof getBlob>>;

/** Null if there is no blob, or it does not open. */
async function decrypt(conn: Connection, trackerId: string, photoId: string, blob: Blob) {
  const synced = await readSyncedTracker(conn, trackerId);
  const key = blob && synced && (await keyringOf(conn, synced)).get(blob.generation);
  if (!key) return null;
  const plain = await openBlob(
    key,
    { trackerId, photoId, generation: blob.generation },
    blob.bytes,
  );
  stateOf(conn).unreadablePhotos[plain ? "delete" : "add"](`${trackerId}/${photoId}`);
  return plain;
}

/** False if it cannot go now: the members or the key are changing, or the photo was deleted. */
async function upload(conn: Connection, trackerId: string, photoId: string, plain: Uint8Array) {
  const synced = await readSyncedTracker(conn, trackerId);
  const key = synced && (await writingKey(conn, synced));
  if (!key) return false;
  const header = { trackerId, photoId, generation: key.generation };
  try {
    await conn.relay.putBlob({ ...header, bytes: await sealBlob(key.key, header, plain) });
    return true;
  } catch (error) {
    if (isRefusal(error, "conflict", "gone", "wrong_role", "too_large")) return false;
    throw error;
  }
}

/** A photo that was restored elsewhere may have its only file here, in an earlier version. */
const reuseHeldFile = (conn: Connection, { trackerId, entryId, id }: PhotoRow) =>
  commit(conn, async (tx) => {
    const held = await listHeldFiles(tx, trackerId, entryId);
    const localPath = held.find(({ photoId }) => photoId === id)?.localPath ?? null;
    if (localPath) await notePhoto(tx, trackerId, id, { localPath, uploadState: "local" });
    return localPath;
  });

/** A deleted photo is fetched for the earlier versions that list it. */
async function fetchInto(conn: Connection, trackerId: string, photoId: string) {
  const row = await readPhotoRow(conn, trackerId, photoId);
  if (!row || (row.localPath && !row.deleted)) return row?.localPath ?? null;
  const blob = await getBlob(conn, trackerId, photoId);
  if (!blob && !row.deleted) return reuseHeldFile(conn, row);
  const plain = await decrypt(conn, trackerId, photoId, blob);
  if (!plain && row.deleted) await commit(conn, (tx) => stopAwaitingPhoto(tx, trackerId, photoId));
  if (!plain) return null;
  const localPath = await writePhoto(conn.ctx, plain);
  const blobUrl = blobUrlOf(trackerId, photoId);
  await commit(conn, async (tx) => {
    await notePhoto(tx, trackerId, photoId, { localPath, blobUrl, uploadState: "uploaded" });
    await holdPhotoFile(tx, { ...row, localPath });
  });
  return localPath;
}

/** Returns the photo's `localPath`, or null if it cannot be had yet. */
export function fetchPhoto(conn: Connection, trackerId: string, photoId: string) {
  const { photoFetches } = stateOf(conn);
  const name = `${trackerId}/${photoId}`;
  const fetching =
    photoFetches.get(name) ??
    fetchInto(conn, trackerId, photoId).finally(() => photoFetches.delete(name));
  photoFetches.set(name, fetching);
  return fetching;
}

/** Returns whether there may be more to fetch or to send. */
export async function fetchPhotosOf(
  conn: Connection,
  trackerId: string,
  limit = Infinity,
  onEach?: () => void,
) {
  const { absentPhotos, photoFetches } = stateOf(conn);
  const absent = absentPhotos.get(trackerId) ?? new Set();
  absentPhotos.set(trackerId, absent);
  const [deleted, live] = await conn.ctx.db.read(async (session) => [
    await listAwaitedPhotos(session, trackerId),
    await listPhotosToFetch(session, trackerId),
  ]);
  // The deleted ones come first, since the relay keeps them only for a while.
  const wanted = [...deleted, ...live.filter((id) => !absent.has(id))];
  const isDeleted = new Set(deleted);
  let [fetched, missed] = [0, 0];
  let onRelay: Map<string, number> | undefined;
  for (const photoId of wanted) {
    // While another device uploads an album most of it is missing, and one list says which.
    if (missed === MISSES_BEFORE_LIST) onRelay ??= await listBlobs(conn, trackerId);
    if (onRelay && !onRelay.has(photoId) && !isDeleted.has(photoId)) {
      absent.add(photoId);
      continue;
    }
    // A photo that is on screen downloads alone.
    await Promise.allSettled(photoFetches.values());
    if (await fetchPhoto(conn, trackerId, photoId)) fetched++;
    else if (!isDeleted.has(photoId)) {
      absent.add(photoId);
      missed++;
    }
    onEach?.();
    if (fetched === limit) return true;
  }
  // Sending may be due: a deleted photo's tombstone waits for its download, and a reused file must
  // be uploaded.
  return fetched > 0 || wanted.some((id) => isDeleted.has(id));
}

/**
 * Queues the photo's record again, unless the user has become a viewer meanwhile. If a restore loses
 * the blob, the relay refuses that write or loses it too, and this device notices either.
 */
const noteUploaded = (conn: Connection, trackerId: string, photoId: string) =>
  commit(conn, async (tx) => {
    const synced = await findSyncedTracker(tx, trackerId);
    await notePhoto(tx, trackerId, photoId, {
      uploadState: "uploaded",
      blobUrl: blobUrlOf(trackerId, photoId),
      ...(synced && !isViewing(synced) && { dirty: 1 }),
    });
  });

/** Returns whether any went up. */
export async function sendPhotosOf(conn: Connection, synced: SyncedTracker, onEach?: () => void) {
  const { trackerId } = synced;
  if (isViewing(synced) || !(await writingKey(conn, synced))) return false;
  let sent = 0;
  for (const photoId of await conn.ctx.db.read((session) => listPhotosToSend(session, trackerId))) {
    const note = (state: Parameters<typeof notePhoto>[3]) =>
      commit(conn, (tx) => notePhoto(tx, trackerId, photoId, state));
    const plain = await readLocal(conn, trackerId, photoId);
    if (!plain) {
      await note({ localPath: null });
      continue;
    }
    await note({ uploadState: "uploading" });
    let isSent = false;
    try {
      isSent = await upload(conn, trackerId, photoId, plain);
    } finally {
      await (isSent ? noteUploaded(conn, trackerId, photoId) : note({ uploadState: "failed" }));
    }
    onEach?.();
    if (isSent && ++sent === UPLOADS_PER_TURN) break;
  }
  return sent > 0;
}

async function listBlobs({ relay }: Connection, trackerId: string) {
  const generations = new Map<string, number>();
  for (let after: string | undefined; ; ) {
    const { blobs, more } = await relay.listBlobs({ trackerId, after });
    for (const { photoId, generation } of blobs) generations.set(photoId, generation);
    after = blobs.at(-1)?.photoId;
    if (!more || !after) return generations;
  }
}

/**
 * Asks the relay to erase what is left under older keys. All that the owner can decrypt has been
 * re-encrypted, so nobody can use the rest.
 */
async function freeSpace(
  conn: Connection,
  { trackerId, trust: { generation }, pulled }: SyncedTracker,
) {
  if (!pulled) return;
  await conn.relay.freeSpace({ trackerId, generation, pulled, anyKind: true });
  await commit(conn, (tx) => dropUnreadBefore(tx, trackerId, generation));
}

/**
 * For the owner, re-encrypts the photos that are under an old key. Queues those that the relay has
 * lost, and returns whether there were any.
 */
export async function reviewBlobs(conn: Connection, synced: SyncedTracker) {
  const { trackerId, trust } = synced;
  if (!(await writingKey(conn, synced))) return false;
  const role = roleIn(trust, conn.master.userId);
  const uploaded = await conn.ctx.db.read((session) => listUploadedPhotos(session, trackerId));
  const refetches = countRefetches(conn);
  const blobs = await listBlobs(conn, trackerId);
  const lost = role === "viewer" ? [] : uploaded.filter((photoId) => !blobs.has(photoId));
  await commit(conn, async (tx) => {
    for (const photoId of lost) await notePhoto(tx, trackerId, photoId, { uploadState: "local" });
  });

  const stale = [...blobs].filter(
    ([, generation]) => role === "owner" && generation < trust.generation,
  );
  let isComplete = true;
  try {
    for (const [done, [photoId]] of stale.entries()) {
      conn.report({ reencryption: { trackerId, of: "photos", done, total: stale.length } });
      // The relay takes no blob without its photo, and erases this one below.
      const row = await readPhotoRow(conn, trackerId, photoId);
      if (!row || (row.deleted && !row.dirty)) continue;
      const plain =
        (await readLocal(conn, trackerId, photoId)) ??
        (await decrypt(conn, trackerId, photoId, await getBlob(conn, trackerId, photoId)));
      if (plain && !(await upload(conn, trackerId, photoId, plain))) isComplete = false;
    }
  } finally {
    conn.report({ reencryption: null });
  }
  if (isComplete && role === "owner" && trust.generation > 1) await freeSpace(conn, synced);
  await commit(conn, async (tx) => {
    const now = await findSyncedTracker(tx, trackerId);
    const isStillCurrent =
      now?.trust.generation === trust.generation && countRefetches(conn) === refetches;
    if (isComplete && isStillCurrent)
      await updateSyncState(tx, trackerId, { mustReviewBlobs: false });
  });
  return lost.length > 0;
}
