// Reads a zip from its start, by the sizes in each file's header. fflate's streaming reader looks
// for the next header's signature instead, and finds one by chance in about one photo in 5,000.
import { concatBytes } from "@noble/hashes/utils.js";
import { Inflate, strFromU8 } from "fflate";
import { BACKUP_LIMITS, BackupError } from "@/services/backup/format";

const FILE_SIGNATURE = 0x04034b50;
const HEADER_BYTES = 30;
const HAS_DESCRIPTOR = 8;
const DESCRIPTOR_BYTES = 16;
const STORED = 0;
/** Inflates to 4 MB at most, so a limit is never passed by much. */
const INFLATE_STEP = 4096;

export interface ZipPart {
  name: string;
  bytes: Uint8Array;
}

function byteReader(chunks: AsyncIterator<Uint8Array>) {
  let chunk: Uint8Array = new Uint8Array();
  return async (length: number) => {
    const bytes = new Uint8Array(length);
    for (let filled = 0; filled < length; ) {
      if (chunk.length === 0) {
        const next = await chunks.next();
        if (next.done) throw new BackupError("damaged");
        chunk = next.value;
      }
      const piece = chunk.subarray(0, length - filled);
      bytes.set(piece, filled);
      filled += piece.length;
      chunk = chunk.subarray(piece.length);
    }
    return bytes;
  };
}

/** Counts what comes out, since a header can lie about its size. */
function inflate(packed: Uint8Array, maxBytes: number): Uint8Array {
  const pieces: Uint8Array[] = [];
  let size = 0;
  const inflater = new Inflate((piece) => {
    pieces.push(piece);
    size += piece.length;
  });
  for (let at = 0; at < packed.length; at += INFLATE_STEP) {
    try {
      inflater.push(packed.subarray(at, at + INFLATE_STEP), at + INFLATE_STEP >= packed.length);
    } catch {
      throw new BackupError("damaged");
    }
    if (size > maxBytes) throw new BackupError("tooLarge");
  }
  return concatBytes(...pieces);
}

/** Yields the files up to the first that `isPastEnd`, then reads the remaining bytes unparsed. */
export async function* readZip(
  chunks: AsyncGenerator<Uint8Array>,
  isPastEnd: (name: string) => boolean,
  limits = BACKUP_LIMITS,
): AsyncGenerator<ZipPart> {
  const take = byteReader(chunks);
  let inflated = 0;
  try {
    for (;;) {
      const header = new DataView((await take(HEADER_BYTES)).buffer);
      if (header.getUint32(0, true) !== FILE_SIGNATURE) break;
      const name = strFromU8(await take(header.getUint16(26, true)));
      if (isPastEnd(name)) break;
      await take(header.getUint16(28, true));
      const size = header.getUint32(18, true);
      if (size > limits.partBytes) throw new BackupError("tooLarge");
      let bytes: Uint8Array = await take(size);
      if (header.getUint16(6, true) & HAS_DESCRIPTOR) {
        const descriptor = new DataView((await take(DESCRIPTOR_BYTES)).buffer);
        if (descriptor.getUint32(8, true) !== size) throw new BackupError("damaged");
      }
      if (header.getUint16(8, true) !== STORED) {
        bytes = inflate(bytes, Math.min(limits.partBytes, limits.inflatedBytes - inflated));
        inflated += bytes.length;
      }
      yield { name, bytes };
    }
    // Read to the end, since decryption detects a truncated file only there.
    while (!(await chunks.next()).done);
  } finally {
    await chunks.return(undefined);
  }
}
