import { xchacha20poly1305 } from "@noble/ciphers/chacha.js";
import { randomBytes, utf8ToBytes } from "@noble/hashes/utils.js";
import { createPace } from "@/utils/pace";

const CHUNK_BYTES = 64 * 1024;
const TAG_BYTES = 16;
const PREFIX_BYTES = 20;

/** The nonce is the file's random prefix and the chunk's index, so chunks cannot change places. */
function chunkCipher(
  key: Uint8Array,
  prefix: Uint8Array,
  binding: string,
  index: number,
  isLast: boolean,
) {
  const nonce = new Uint8Array(PREFIX_BYTES + 4);
  nonce.set(prefix);
  new DataView(nonce.buffer).setUint32(PREFIX_BYTES, index);
  return xchacha20poly1305(key, nonce, utf8ToBytes(`chunk/v1|${binding}|${index}|${isLast}`));
}

/**
 * Encrypts a file in chunks, yielding between them. `binding` says what the file is, starting
 * with a versioned purpose label; it opens under no other.
 */
export async function sealChunks(key: Uint8Array, plain: Uint8Array, binding: string) {
  const count = Math.max(1, Math.ceil(plain.length / CHUNK_BYTES));
  const prefix = randomBytes(PREFIX_BYTES);
  const sealed = new Uint8Array(PREFIX_BYTES + plain.length + count * TAG_BYTES);
  sealed.set(prefix);
  const pace = createPace();
  for (let index = 0; index < count; index++) {
    const chunk = plain.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES);
    const cipher = chunkCipher(key, prefix, binding, index, index === count - 1);
    sealed.set(cipher.encrypt(chunk), PREFIX_BYTES + index * (CHUNK_BYTES + TAG_BYTES));
    await pace();
  }
  return sealed;
}

/** Null if the key or binding is another, or the file was changed or cut short. */
export async function openChunks(key: Uint8Array, sealed: Uint8Array, binding: string) {
  const prefix = sealed.subarray(0, PREFIX_BYTES);
  const body = sealed.subarray(PREFIX_BYTES);
  const stride = CHUNK_BYTES + TAG_BYTES;
  const count = Math.ceil(body.length / stride);
  if (body.length < Math.max(1, count) * TAG_BYTES) return null;
  const plain = new Uint8Array(body.length - count * TAG_BYTES);
  const pace = createPace();
  for (let index = 0; index < count; index++) {
    const cipher = chunkCipher(key, prefix, binding, index, index === count - 1);
    const chunk = body.subarray(index * stride, (index + 1) * stride);
    try {
      plain.set(cipher.decrypt(chunk), index * CHUNK_BYTES);
    } catch {
      return null;
    }
    await pace();
  }
  return plain;
}
