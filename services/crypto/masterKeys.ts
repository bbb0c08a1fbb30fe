import { toBase64 } from "@exodus/bytes/base64.js";
import { ed25519, x25519 } from "@noble/curves/ed25519.js";
import { bytesToHex } from "@noble/hashes/utils.js";
import type { Identity } from "@/protocol/account";
import { userIdOf } from "@/protocol/signing";
import { deriveKey } from "@/services/crypto/cipher";
import type { KeyPair } from "@/services/crypto/sealedBox";

/** The keys that are derived from a person's seed. */
export interface MasterKeys {
  seed: Uint8Array;
  userId: string;
  identity: Identity;
  signingSecret: Uint8Array;
  box: KeyPair;
}

export const boxKeyPair = (secretKey: Uint8Array): KeyPair => ({
  secretKey,
  publicKey: x25519.getPublicKey(secretKey),
});

export function masterKeysOf(seed: Uint8Array): MasterKeys {
  const signingSecret = deriveKey(seed, "master-signing");
  const box = boxKeyPair(deriveKey(seed, "master-box"));
  const signingKey = toBase64(ed25519.getPublicKey(signingSecret));
  const identity = { signingKey, boxKey: toBase64(box.publicKey) };
  return { seed, userId: userIdOf(signingKey), identity, signingSecret, box };
}

/** The same on each of the account's devices, so that a tracker brought along twice is one. */
export const movedTrackerId = (seed: Uint8Array, oldId: string): string =>
  bytesToHex(deriveKey(seed, "moved-tracker", oldId)).replace(
    /^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/,
    "$1-$2-8$3-8$4-$5",
  );
