import { fromBase64, toBase64 } from "@exodus/bytes/base64.js";
import { utf8fromString, utf8toString } from "@exodus/bytes/utf8.js";
import { xchacha20poly1305 } from "@noble/ciphers/chacha.js";
import { hkdf } from "@noble/hashes/hkdf.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { concatBytes, randomBytes } from "@noble/hashes/utils.js";

export const KEY_BYTES = 32;
export const NONCE_BYTES = 24;
const PADDING_BYTES = 64;
const SPACE = 0x20;

export const newKey = (): Uint8Array => randomBytes(KEY_BYTES);

/** `purpose` is a versioned label, so that no two uses of one secret give the same key. */
export const deriveKey = (secret: Uint8Array, purpose: string): Uint8Array =>
  hkdf(sha256, secret, undefined, utf8fromString(purpose), KEY_BYTES);

/** JSON, padded with spaces so that its size says little. `binding` starts with a purpose label. */
export function encryptJson(key: Uint8Array, nonce: Uint8Array, value: unknown, binding: string) {
  const text = utf8fromString(JSON.stringify(value));
  const padded = new Uint8Array(Math.ceil(text.length / PADDING_BYTES) * PADDING_BYTES);
  padded.fill(SPACE, text.length).set(text);
  return xchacha20poly1305(key, nonce, utf8fromString(binding)).encrypt(padded);
}

/** Throws unless this key sealed exactly these bytes under this binding. */
export const decryptJson = (
  key: Uint8Array,
  nonce: Uint8Array,
  ciphertext: Uint8Array,
  binding: string,
): unknown =>
  JSON.parse(
    utf8toString(xchacha20poly1305(key, nonce, utf8fromString(binding)).decrypt(ciphertext)),
  );

/** A small value as one base64 string that starts with its nonce. */
export function sealValue(key: Uint8Array, value: unknown, binding: string): string {
  const nonce = randomBytes(NONCE_BYTES);
  return toBase64(concatBytes(nonce, encryptJson(key, nonce, value, binding)));
}

/** Undefined if it does not open. */
export function openValue(key: Uint8Array, sealed: string, binding: string): unknown {
  try {
    const bytes = fromBase64(sealed);
    return decryptJson(key, bytes.subarray(0, NONCE_BYTES), bytes.subarray(NONCE_BYTES), binding);
  } catch {
    return undefined;
  }
}
