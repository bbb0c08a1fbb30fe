// Without a JIT a photo takes about half a second to decrypt, so each has a small sealed copy. Every
// device makes its own: they are neither synced nor backed up.
import { toBase64 } from "@exodus/bytes/base64.js";
import { photoFilesInUse } from "@/db/photoFiles";
import type { Context } from "@/services/context";
import { readPhoto, writeThumbnail } from "@/services/photos/photoFiles";
import { type Jpeg, type Size, thumbnailSize } from "@/services/photos/size";
import { thumbnailNameOf } from "@/services/photos/thumbnailNames";
import { createQueue } from "@/utils/queue";

/** The device's means of re-encoding a picture at another size. */
type ToJpeg = (uri: string, sizeOf: (size: Size) => Size) => Promise<Jpeg>;

/** Between two photos the work rests this many times as long as one took, to leave room for taps. */
const REST_FACTOR = 3;
/** A run of commits, such as a download of many photos, leads to one search. */
export const SEARCH_DELAY_MS = 2000;

export const jpegUri = (bytes: Uint8Array): string => `data:image/jpeg;base64,${toBase64(bytes)}`;

/** Makes and keeps the thumbnail if there is none yet. Null if the photo is gone or damaged. */
export async function readThumbnail(
  ctx: Context,
  localPath: string,
  toJpeg: ToJpeg,
): Promise<Uint8Array | null> {
  const kept = await readPhoto(ctx, thumbnailNameOf(localPath));
  if (kept) return kept;
  const photo = await readPhoto(ctx, localPath);
  if (!photo) return null;
  try {
    const { bytes } = await toJpeg(jpegUri(photo), thumbnailSize);
    await writeThumbnail(ctx, localPath, bytes);
    return bytes;
  } catch {
    // On a full disk the photo still shows.
    return photo;
  }
}

/** The newest first, since file names begin with their day. */
export async function makeMissingThumbnails(ctx: Context, toJpeg: ToJpeg): Promise<void> {
  const names = new Set(await ctx.files.list());
  if (names.size === 0) return;
  const isPhoto = await ctx.db.read(photoFilesInUse);
  const lacking = [...names].filter((name) => isPhoto(name) && !names.has(thumbnailNameOf(name)));
  for (const name of lacking.sort().reverse()) {
    const started = performance.now();
    await readThumbnail(ctx, name, toJpeg);
    await new Promise((wake) => setTimeout(wake, (performance.now() - started) * REST_FACTOR));
  }
}

/**
 * Gives thumbnails to the photos that an earlier release stored, and to those that sync or a restore
 * brings. Returns how to stop.
 */
export function keepThumbnails(ctx: Context, toJpeg: ToJpeg): () => void {
  const inTurn = createQueue();
  let nextSearch: ReturnType<typeof setTimeout> | undefined;
  // If it fails, a thumbnail is made when it is first shown.
  const search = () => inTurn(() => makeMissingThumbnails(ctx, toJpeg)).catch(() => {});
  function searchSoon() {
    clearTimeout(nextSearch);
    nextSearch = setTimeout(search, SEARCH_DELAY_MS);
  }
  searchSoon();
  const unsubscribe = ctx.db.subscribe((changes) => {
    if (changes.some(({ table }) => table === "photos")) searchSoon();
  });
  return () => {
    unsubscribe();
    clearTimeout(nextSearch);
  };
}
