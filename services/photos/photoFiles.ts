import { bytesToHex, hexToBytes, randomBytes } from "@noble/hashes/utils.js";
import type { Context } from "@/services/context";
import { openChunks, sealChunks } from "@/services/crypto/chunks";
import { protectNewFile } from "@/services/photos/sweep";
import { thumbnailNameOf } from "@/services/photos/thumbnailNames";
import { createQueue } from "@/utils/queue";

export const PHOTO_KEY = "photos.key";
const inTurn = createQueue();

const bindingOf = (localPath: string) => `photo-file/v1|${localPath}`;

/** Calls are queued, so that two photos saved at once cannot each create a key. */
export const ensurePhotoKey = (ctx: Context) =>
  inTurn(async () => {
    const stored = await ctx.secrets.get(PHOTO_KEY);
    if (stored) return hexToBytes(stored);
    const key = randomBytes(32);
    await ctx.secrets.set(PHOTO_KEY, bytesToHex(key));
    return key;
  });

/** Encrypts a photo into a new file and returns its `localPath`. */
export async function writePhoto(ctx: Context, plain: Uint8Array): Promise<string> {
  const localPath = ctx.newId();
  const sealed = await sealChunks(await ensurePhotoKey(ctx), plain, bindingOf(localPath));
  protectNewFile(ctx, localPath);
  await ctx.files.write(localPath, sealed);
  return localPath;
}

/** Encrypts a photo's thumbnail into the file that `readPhoto` opens by `thumbnailNameOf`. */
export async function writeThumbnail(ctx: Context, localPath: string, plain: Uint8Array) {
  const key = await ctx.secrets.get(PHOTO_KEY);
  if (!key) return;
  const name = thumbnailNameOf(localPath);
  await ctx.files.write(name, await sealChunks(hexToBytes(key), plain, bindingOf(name)));
  // The photo may have been erased while its thumbnail was made.
  if (!(await ctx.files.read(localPath))) await ctx.files.delete(name);
}

/** Null if the file is gone or damaged. */
export async function readPhoto(ctx: Context, localPath: string): Promise<Uint8Array | null> {
  const [key, sealed] = await Promise.all([ctx.secrets.get(PHOTO_KEY), ctx.files.read(localPath)]);
  return key && sealed ? openChunks(hexToBytes(key), sealed, bindingOf(localPath)) : null;
}
