import { fromBase64, toBase64 } from "@exodus/bytes/base64.js";
import { hashTrackerKey } from "@/protocol/signing";
import type { Statement } from "@/protocol/statements";
import {
  bindingOf,
  deriveKey,
  newKey,
  openKey,
  openName,
  sealKey,
  sealValue,
} from "@/services/crypto/cipher";
import { type KeyPair, openBox, sealBox } from "@/services/crypto/sealedBox";

/** A tracker's keys, by generation. */
export type Keyring = Map<number, Uint8Array>;

export const isKeyOf = (statement: Statement, key: Uint8Array | null): key is Uint8Array =>
  key !== null && hashTrackerKey(key) === statement.keyHash;

const previousKeyBinding = ({ trackerId, keyId }: Pick<Statement, "trackerId" | "keyId">) =>
  bindingOf("previous-key", trackerId, keyId);

export const sealPreviousKey = (
  key: Uint8Array,
  previousKey: Uint8Array,
  statement: Pick<Statement, "trackerId" | "keyId">,
) => sealKey(key, previousKey, previousKeyBinding(statement));

/**
 * Starts with one statement's key, and decrypts each earlier generation's key from the one after
 * it.
 */
export function unwindKeys(chain: readonly Statement[], newest: Uint8Array): Keyring {
  const keyring: Keyring = new Map();
  let key: Uint8Array | null = newest;
  for (const statement of [...chain].reverse()) {
    if (!isKeyOf(statement, key)) continue;
    keyring.set(statement.generation, key);
    const sealed = statement.sealedPreviousKey;
    key = sealed ? openKey(key, sealed, previousKeyBinding(statement)) : null;
  }
  return keyring;
}

/**
 * If the public key is invalid, the grant is random bytes. Throwing would let its holder block a
 * revoke.
 */
export function sealGrant(key: Uint8Array, recipientKey: string): string {
  try {
    return toBase64(sealBox(key, fromBase64(recipientKey)));
  } catch {
    return toBase64(newKey());
  }
}

/** Anyone can seal a grant, so check what comes out with `isKeyOf`. */
export function openGrant(sealedKey: string, recipient: KeyPair): Uint8Array | null {
  try {
    return openBox(fromBase64(sealedKey), recipient);
  } catch {
    return null;
  }
}

/**
 * Seals the label of one member, named by `holder`: their invite key or their signing key. An
 * invitee is given theirs before the tracker key, which does not follow from it.
 */
export const labelKeyOf = (trackerKey: Uint8Array, holder: string): Uint8Array =>
  deriveKey(trackerKey, "label-key", holder);

export const MAX_LABEL_LENGTH = 40;

/** Another member chose it, and a longer one would not fit into the owner's next statement. */
const cutToLength = (label: string) => [...label].slice(0, MAX_LABEL_LENGTH).join("");

export const sealLabel = (labelKey: Uint8Array, label: string): string =>
  sealValue(labelKey, cutToLength(label), bindingOf("label"));

export const openLabel = (labelKey: Uint8Array, sealed: string): string =>
  cutToLength(openName(labelKey, sealed, bindingOf("label")));
