// libsodium's crypto_box_seal, assembled from noble's parts.
import { hsalsa, xsalsa20poly1305 } from "@noble/ciphers/salsa.js";
import { u8, u32 } from "@noble/ciphers/utils.js";
import { x25519 } from "@noble/curves/ed25519.js";
import { blake2b } from "@noble/hashes/blake2.js";
import { concatBytes, utf8ToBytes } from "@noble/hashes/utils.js";
import { KEY_BYTES, NONCE_BYTES } from "@/services/crypto/cipher";

export interface KeyPair {
  secretKey: Uint8Array;
  publicKey: Uint8Array;
}

function boxCipher(shared: Uint8Array, ephemeralKey: Uint8Array, recipientKey: Uint8Array) {
  const key = new Uint32Array(8);
  hsalsa(u32(utf8ToBytes("expand 32-byte k")), u32(shared), new Uint32Array(4), key);
  const nonce = blake2b(concatBytes(ephemeralKey, recipientKey), { dkLen: NONCE_BYTES });
  return xsalsa20poly1305(u8(key), nonce);
}

export function sealBox(message: Uint8Array, recipientKey: Uint8Array): Uint8Array {
  const { secretKey, publicKey } = x25519.keygen();
  const shared = x25519.getSharedSecret(secretKey, recipientKey);
  return concatBytes(publicKey, boxCipher(shared, publicKey, recipientKey).encrypt(message));
}

/** Throws if it was sealed to someone else or changed. It does not tell who sealed it. */
export function openBox(box: Uint8Array, { secretKey, publicKey }: KeyPair): Uint8Array {
  const ephemeralKey = box.subarray(0, KEY_BYTES);
  const shared = x25519.getSharedSecret(secretKey, ephemeralKey);
  return boxCipher(shared, ephemeralKey, publicKey).decrypt(box.subarray(KEY_BYTES));
}
