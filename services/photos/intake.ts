import { LIMITS } from "@/constants/limits";
import { asStorageError } from "@/db/storageError";
import type { Context } from "@/services/context";
import type { PhotoDraft } from "@/services/logging/entries";
import { writePhoto } from "@/services/photos/photoFiles";
import type { Jpeg } from "@/services/photos/size";

export type IntakeFailure = "notPicture" | "tooLarge" | "tooMany" | "storageFull" | "notSaved";

/** The device's means of reading a picked picture, and of deleting the picker's plain copy. */
interface PictureSource {
  toJpeg(uri: string): Promise<Jpeg>;
  discard(uri: string): void;
}

async function keepPicture(ctx: Context, jpeg: Jpeg | null): Promise<PhotoDraft | IntakeFailure> {
  if (!jpeg) return "notPicture";
  const { bytes, width, height } = jpeg;
  if (bytes.length > LIMITS.photoBytes) return "tooLarge";
  try {
    return { id: ctx.newId(), localPath: await writePhoto(ctx, bytes), width, height };
  } catch (error) {
    return asStorageError(error).fault === "full" ? "storageFull" : "notSaved";
  }
}

/** Stores as many picked pictures as there is `room` for. One that fails costs none of the others. */
export async function storePictures(
  ctx: Context,
  uris: string[],
  room: number,
  source: PictureSource,
) {
  const photos: PhotoDraft[] = [];
  let trouble: IntakeFailure | null = null;
  for (const uri of uris) {
    const kept =
      photos.length < room
        ? await keepPicture(ctx, await source.toJpeg(uri).catch(() => null))
        : "tooMany";
    if (typeof kept === "string") trouble ??= kept;
    else photos.push(kept);
    source.discard(uri);
  }
  return { photos, trouble };
}
