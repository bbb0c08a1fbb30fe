import { JPEG_QUALITY, type Jpeg, keptSize } from "@/services/photos/size";

export const discardPicked = (uri: string): void => URL.revokeObjectURL(uri);

/** expo-image-manipulator resizes in script here, which freezes the page for seconds. */
export async function toJpeg(uri: string, sizeOf = keptSize): Promise<Jpeg> {
  const image = await createImageBitmap(await (await fetch(uri)).blob());
  const { width, height } = sizeOf(image);
  const canvas = new OffscreenCanvas(width, height);
  const pen = canvas.getContext("2d");
  if (!pen) throw new Error("No canvas");
  // JPEG has no transparency, and would show it as black.
  pen.fillStyle = "white";
  pen.fillRect(0, 0, width, height);
  pen.imageSmoothingQuality = "high";
  pen.drawImage(image, 0, 0, width, height);
  image.close();
  const jpeg = await canvas.convertToBlob({ type: "image/jpeg", quality: JPEG_QUALITY });
  return { bytes: new Uint8Array(await jpeg.arrayBuffer()), width, height };
}
