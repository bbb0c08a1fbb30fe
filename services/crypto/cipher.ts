import { fromBase64, toBase64 } from "@exodus/bytes/base64.js";
import { utf8fromString } from "@exodus/bytes/utf8.js";
import { xchacha20poly1305 } from "@noble/ciphers/chacha.js";
import { hkdf } from "@noble/hashes/hkdf.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { concatBytes, randomBytes } from "@noble/hashes/utils.js";
import * as v from "valibot";
import { purposeLabel } from "@/protocol/signing";
import { Bytes32Schema } from "@/protocol/values";
import { paddedJson, parseJson } from "@/services/crypto/padding";
import { createScratch, MOST_BYTES_PER_CHARACTER } from "@/services/crypto/scratch";

export const KEY_BYTES = 32;
export const NONCE_BYTES = 24;
const VALUE_BLOCK_BYTES = 64;

export const newKey = (): Uint8Array => randomBytes(KEY_BYTES);

/**
 * Associated data that states what the bytes are for and what they belong to, so that they cannot
 * be reused for anything else.
 */
export const bindingOf = (purpose: string, ...parts: (string | number | boolean)[]): string =>
  purposeLabel(purpose) + parts.join("|");

export const deriveKey = (secret: Uint8Array, purpose: string, ...parts: string[]): Uint8Array =>
  hkdf(sha256, secret, undefined, utf8fromString(bindingOf(purpose, ...parts)), KEY_BYTES);

const [bindingScratch, resultScratch] = [createScratch(), createScratch()];
const encoder = new TextEncoder();

function cipherOf(key: Uint8Array, nonce: Uint8Array, binding: string) {
  const bytes = bindingScratch(binding.length * MOST_BYTES_PER_CHARACTER);
  const { written } = encoder.encodeInto(binding, bytes);
  return xchacha20poly1305(key, nonce, bytes.subarray(0, written));
}

/** The next call overwrites the result. */
export function encrypt(key: Uint8Array, nonce: Uint8Array, plain: Uint8Array, binding: string) {
  const length = plain.length + xchacha20poly1305.tagLength;
  return cipherOf(key, nonce, binding).encrypt(plain, resultScratch(length).subarray(0, length));
}

/**
 * Throws unless this key sealed exactly these bytes under this binding. The next call overwrites
 * the result.
 */
export function decrypt(key: Uint8Array, nonce: Uint8Array, sealed: Uint8Array, binding: string) {
  const length = sealed.length - xchacha20poly1305.tagLength;
  return cipherOf(key, nonce, binding).decrypt(sealed, resultScratch(length).subarray(0, length));
}

/** A small value as one base64 string that starts with its nonce. */
export function sealValue(key: Uint8Array, value: unknown, binding: string): string {
  const nonce = randomBytes(NONCE_BYTES);
  const plain = paddedJson(value, VALUE_BLOCK_BYTES);
  return toBase64(concatBytes(nonce, encrypt(key, nonce, plain, binding)));
}

/** Undefined if it does not open. */
export function openValue(key: Uint8Array, sealed: string, binding: string): unknown {
  try {
    const bytes = fromBase64(sealed);
    const nonce = bytes.subarray(0, NONCE_BYTES);
    return parseJson(decrypt(key, nonce, bytes.subarray(NONCE_BYTES), binding));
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
