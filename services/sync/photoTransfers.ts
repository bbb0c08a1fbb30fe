import { findRow } from "@/db/records";
import { photos } from "@/db/schema/records";
import { findLink, type Link, updateLink } from "@/db/sync/links";
import {
  listPhotosToFetch,
  listPhotosToSend,
  listUploadedPhotos,
  notePhoto,
} from "@/db/sync/photos";
import { holdPhotoFile } from "@/db/sync/replaced";
import { isRefusal } from "@/protocol/errors";
import { openBlob, sealBlob } from "@/services/crypto/records";
import { readPhoto, writePhoto } from "@/services/photos/photoFiles";
import { type Connection, commit, readLink } from "@/services/sync/connection";
import { keyringOf, writingKey } from "@/services/sync/keyring";
import { isViewing, roleIn } from "@/services/sync/membership";

const blobUrlOf = (trackerId: string, photoId: string) =>
  `/blobs/${photoId}?trackerId=${trackerId}`;

const readPhotoRow = ({ ctx }: Connection, trackerId: string, photoId: string) =>
  ctx.db.read((session) => findRow(session, photos, trackerId, photoId));

async function readLocal(conn: Connection, trackerId: string, photoId: string) {
  const localPath = (await readPhotoRow(conn, trackerId, photoId))?.localPath;
  return localPath ? readPhoto(conn.ctx, localPath) : null;
}

/** Null if the relay does not have it, or it does not open. */
async function download(conn: Connection, trackerId: string, photoId: string) {
  const blob = await conn.relay.getBlob({ trackerId, photoId }).catch((error: unknown) => {
    if (isRefusal(error, "not_found", "gone", "unknown_tracker")) return null;
    throw error;
  });
  const link = await readLink(conn, trackerId);
  const key = blob && link && (await keyringOf(conn, link)).get(blob.generation);
  if (!key) return null;
  const plain = await openBlob(
    key,
    { trackerId, photoId, generation: blob.generation },
    blob.bytes,
  );
  conn.memory.unreadablePhotos[plain ? "delete" : "add"](`${trackerId}/${photoId}`);
  return plain;
}

/** False if it cannot go now: the members or the key are changing, or the photo was deleted. */
async function upload(conn: Connection, trackerId: string, photoId: string, plain: Uint8Array) {
  const link = await readLink(conn, trackerId);
  const key = link && (await writingKey(conn, link));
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

async function fetchInto(conn: Connection, trackerId: string, photoId: string) {
  const row = await readPhotoRow(conn, trackerId, photoId);
  if (!row || row.deleted || row.localPath) return row?.localPath ?? null;
  const plain = await download(conn, trackerId, photoId);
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
  const { photoFetches } = conn.memory;
  const name = `${trackerId}/${photoId}`;
  const fetching =
    photoFetches.get(name) ??
    fetchInto(conn, trackerId, photoId).finally(() => photoFetches.delete(name));
  photoFetches.set(name, fetching);
  return fetching;
}

/** Returns whether it stopped at the limit. */
export async function fetchPhotosOf(
  conn: Connection,
  trackerId: string,
  limit = Infinity,
  onEach?: () => void,
) {
  const { absentPhotos, photoFetches } = conn.memory;
  const absent = absentPhotos.get(trackerId) ?? new Set();
  absentPhotos.set(trackerId, absent);
  const wanted = await conn.ctx.db.read((session) => listPhotosToFetch(session, trackerId));
  let fetched = 0;
  for (const photoId of wanted.filter((id) => !absent.has(id))) {
    // A photo that is on screen has the line to itself.
    await Promise.allSettled(photoFetches.values());
    if (await fetchPhoto(conn, trackerId, photoId)) fetched++;
    else absent.add(photoId);
    onEach?.();
    if (fetched === limit) return true;
  }
  return false;
}

/** Returns whether any went up. */
export async function sendPhotosOf(conn: Connection, link: Link, onEach?: () => void) {
  const { trackerId } = link;
  if (isViewing(link) || !(await writingKey(conn, link))) return false;
  let hasSent = false;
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
      // Its record goes again, so that a restore which loses the blob also loses a known write.
      const blobUrl = blobUrlOf(trackerId, photoId);
      await note(
        isSent ? { uploadState: "uploaded", blobUrl, dirty: 1 } : { uploadState: "failed" },
      );
    }
    hasSent ||= isSent;
    onEach?.();
  }
  return hasSent;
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
 * For the owner, re-encrypts the photos that are under an old key. Queues those that the relay has
 * lost, and returns whether there were any.
 */
export async function reviewBlobs(conn: Connection, link: Link) {
  const { trackerId, trust } = link;
  if (!(await writingKey(conn, link))) return false;
  const role = roleIn(trust, conn.master.userId);
  const uploaded = await conn.ctx.db.read((session) => listUploadedPhotos(session, trackerId));
  const { refetches } = conn.memory;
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
      const plain =
        (await readLocal(conn, trackerId, photoId)) ?? (await download(conn, trackerId, photoId));
      if (plain && !(await upload(conn, trackerId, photoId, plain))) isComplete = false;
    }
  } finally {
    conn.report({ reencryption: null });
  }
  await commit(conn, async (tx) => {
    const now = await findLink(tx, trackerId);
    const isSameGround =
      now?.trust.generation === trust.generation && conn.memory.refetches === refetches;
    if (isComplete && isSameGround) await updateLink(tx, trackerId, { mustReviewBlobs: false });
  });
  return lost.length > 0;
}
