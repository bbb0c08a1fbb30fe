import { fromBase64, toBase64 } from "@exodus/bytes/base64.js";
import { utf8fromString, utf8toString } from "@exodus/bytes/utf8.js";
import { xchacha20poly1305 } from "@noble/ciphers/chacha.js";
import { hkdf } from "@noble/hashes/hkdf.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { concatBytes, randomBytes } from "@noble/hashes/utils.js";
import * as v from "valibot";
import { purposeLabel } from "@/protocol/signing";
import { Bytes32Schema } from "@/protocol/values";

export const KEY_BYTES = 32;
export const NONCE_BYTES = 24;
const PADDING_BYTES = 64;
const SPACE = 0x20;
const MOST_BYTES_PER_CHARACTER = 3;

export const newKey = (): Uint8Array => randomBytes(KEY_BYTES);

/**
 * Associated data that states what the bytes are for and what they belong to, so that they cannot
 * be reused for anything else.
 */
export const bindingOf = (purpose: string, ...parts: (string | number | boolean)[]): string =>
  purposeLabel(purpose) + parts.join("|");

export const deriveKey = (secret: Uint8Array, purpose: string, ...parts: string[]): Uint8Array =>
  hkdf(sha256, secret, undefined, utf8fromString(bindingOf(purpose, ...parts)), KEY_BYTES);

/** A buffer that the next call overwrites: a fresh one for each record costs as much as the cipher. */
function createScratch() {
  let bytes = new Uint8Array();
  return (leastLength: number) => {
    if (bytes.length < leastLength) bytes = new Uint8Array(leastLength);
    return bytes;
  };
}

const [bindingScratch, plainScratch] = [createScratch(), createScratch()];
const encoder = new TextEncoder();

function cipherOf(key: Uint8Array, nonce: Uint8Array, binding: string) {
  const bytes = bindingScratch(binding.length * MOST_BYTES_PER_CHARACTER);
  const { written } = encoder.encodeInto(binding, bytes);
  return xchacha20poly1305(key, nonce, bytes.subarray(0, written));
}

/** JSON, padded with spaces so that its size says little. */
export function encryptJson(key: Uint8Array, nonce: Uint8Array, value: unknown, binding: string) {
  const text = JSON.stringify(value);
  const bytes = plainScratch(text.length * MOST_BYTES_PER_CHARACTER + PADDING_BYTES);
  const { written } = encoder.encodeInto(text, bytes);
  const padded = bytes.subarray(0, Math.ceil(written / PADDING_BYTES) * PADDING_BYTES);
  return cipherOf(key, nonce, binding).encrypt(padded.fill(SPACE, written));
}

/** Throws unless this key sealed exactly these bytes under this binding. */
export function decryptJson(
  key: Uint8Array,
  nonce: Uint8Array,
  ciphertext: Uint8Array,
  binding: string,
): unknown {
  const length = ciphertext.length - xchacha20poly1305.tagLength;
  const plain = plainScratch(length).subarray(0, length);
  return JSON.parse(utf8toString(cipherOf(key, nonce, binding).decrypt(ciphertext, plain)));
}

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

export const sealKey = (key: Uint8Array, inner: Uint8Array, binding: string): string =>
  sealValue(key, toBase64(inner), binding);

export function openKey(key: Uint8Array, sealed: string, binding: string): Uint8Array | null {
  const inner = openValue(key, sealed, binding);
  return v.is(Bytes32Schema, inner) ? fromBase64(inner) : null;
}

/** A name that someone typed. Empty if it does not open. */
export function openName(key: Uint8Array, sealed: string, binding: string): string {
  const name = openValue(key, sealed, binding);
  return typeof name === "string" ? name : "";
}
