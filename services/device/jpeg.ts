import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { deleteIfPresent } from "@/services/device/files";
import { JPEG_QUALITY, type Jpeg, keptSize } from "@/services/photos/size";

export const discardPicked = (uri: string): void => deleteIfPresent(new File(uri));

/**
 * Re-encodes a picture, upright and downscaled, which drops its location and other metadata.
 */
export async function toJpeg(uri: string, sizeOf = keptSize): Promise<Jpeg> {
  const context = ImageManipulator.manipulate(uri);
  const held: { release(): void }[] = [context];
  try {
    // The picker's own measurements may be zero, or from before the picture was turned upright.
    const upright = await context.renderAsync();
    held.push(upright);
    const scaled = await context.resize(sizeOf(upright)).renderAsync();
    held.push(scaled);
    const saved = await scaled.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    const copy = new File(saved.uri);
    const bytes = await copy.bytes().finally(() => copy.delete());
    return { bytes, width: saved.width, height: saved.height };
  } finally {
    for (const image of held) image.release();
  }
}
