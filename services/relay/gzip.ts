import { promisify } from "node:util";
import { constants, gzip } from "node:zlib";

/**
 * For Node; phones and browsers have their own twins. One chunk, since each further one would wait
 * for this thread. Ciphertext does not shrink, so the fastest level gets all that there is.
 */
export const toGzipBody: ((text: string) => Promise<ArrayBuffer>) | null = async (text) => {
  const options = { level: constants.Z_BEST_SPEED, chunkSize: text.length };
  return new Uint8Array(await promisify(gzip)(text, options)).buffer;
};
