import { concatBytes } from "@noble/hashes/utils.js";
import { Gzip } from "fflate";

const SLICE_BYTES = 16 * 1024;
const TURN_MS = 20;

/** Compresses in slices, since a phone has no JIT and the screen shares this thread. */
export async function gzip(bytes: Uint8Array): Promise<Uint8Array> {
  const parts: Uint8Array[] = [];
  const stream = new Gzip({ level: 1, mtime: 0 }, (part) => parts.push(part));
  let turnStart = performance.now();
  for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
    stream.push(bytes.subarray(start, start + SLICE_BYTES), start + SLICE_BYTES >= bytes.length);
    if (performance.now() - turnStart < TURN_MS) continue;
    await new Promise((go) => setTimeout(go));
    turnStart = performance.now();
  }
  return concatBytes(...parts);
}
