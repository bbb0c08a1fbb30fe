import { LIMITS } from "@/constants/limits";

export interface Size {
  width: number;
  height: number;
}

export interface Jpeg extends Size {
  bytes: Uint8Array;
}

/** The size at which a picture is kept. A small one is never enlarged. */
export function keptSize({ width, height }: Size): Size {
  const scale = Math.min(1, LIMITS.photoLongEdge / Math.max(width, height));
  const scaled = (edge: number) => Math.max(1, Math.round(edge * scale));
  return { width: scaled(width), height: scaled(height) };
}

export const JPEG_QUALITY = 0.8;
