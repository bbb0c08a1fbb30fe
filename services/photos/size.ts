import { LIMITS } from "@/constants/limits";

export interface Size {
  width: number;
  height: number;
}

export interface Jpeg extends Size {
  bytes: Uint8Array;
}

/** A small picture is never enlarged. */
function shrunk({ width, height }: Size, scale: number): Size {
  const scaled = (edge: number) => Math.max(1, Math.round(edge * Math.min(1, scale)));
  return { width: scaled(width), height: scaled(height) };
}

/** The size at which a picture is kept. */
export const keptSize = (size: Size): Size =>
  shrunk(size, LIMITS.photoLongEdge / Math.max(size.width, size.height));

/** In points. Four fit across a small phone. */
export const THUMBNAIL_SIZE = 76;
const THUMBNAIL_PIXELS = 3 * THUMBNAIL_SIZE;

/** It fills its square on the densest screens, unless it is a panorama. */
export function thumbnailSize(size: Size): Size {
  const [short, long] = [Math.min(size.width, size.height), Math.max(size.width, size.height)];
  return shrunk(size, THUMBNAIL_PIXELS / Math.max(short, long / 3));
}

export const JPEG_QUALITY = 0.8;
