import { promisify } from "node:util";
import { constants, gzip } from "node:zlib";

/**
 * The Node version; see the `.native.ts` and `.web.ts` files for the app. It uses one chunk, since
 * each further one would wait for this thread. Ciphertext barely compresses, so the fastest level
 * is enough.
 */
export const toGzipBody: ((text: string) => Promise<ArrayBuffer>) | null = async (text) => {
  const options = { level: constants.Z_BEST_SPEED, chunkSize: text.length };
  return new Uint8Array(await promisify(gzip)(text, options)).buffer;
};
