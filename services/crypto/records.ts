import { fromBase64, toBase64 } from "@exodus/bytes/base64.js";
import { randomBytes } from "@noble/hashes/utils.js";
import type { AnyRecord } from "@/protocol/records";
import { openChunks, sealChunks } from "@/services/crypto/chunks";
import { bindingOf, decrypt, encrypt, NONCE_BYTES } from "@/services/crypto/cipher";
import {
  fromPlaintext,
  type Plaintext,
  type RecordFormat,
  toPlaintext,
} from "@/services/crypto/recordPlaintext";

type RecordHeader = Omit<AnyRecord, "nonce" | "ciphertext">;

const NONCE_CHARACTERS = (NONCE_BYTES / 3) * 4;
const NONCES_PER_DRAW = 128;
let unusedNonces: Uint8Array = new Uint8Array();

/** Drawn in bulk, since asking the system for randomness costs as much as sealing a record. */
function freshNonce(): Uint8Array {
  if (unusedNonces.length === 0) unusedNonces = randomBytes(NONCE_BYTES * NONCES_PER_DRAW);
  const nonce = unusedNonces.subarray(0, NONCE_BYTES);
  unusedNonces = unusedNonces.subarray(NONCE_BYTES);
  return nonce;
}

const recordBinding = (header: RecordHeader) =>
  bindingOf(
    "record",
    header.trackerId,
    header.kind,
    header.recordId,
    header.keyGeneration,
    header.updatedAt,
    header.deleted,
  );

export function sealRecord(
  key: Uint8Array,
  header: RecordHeader,
  content: Record<string, unknown>,
  format: RecordFormat = "json",
) {
  const nonce = freshNonce();
  const ciphertext = encrypt(key, nonce, toPlaintext(content, format), recordBinding(header));
  return { nonce: toBase64(nonce), ciphertext: toBase64(ciphertext) };
}

/** Undefined if anything in the record differs from what was sealed. */
export function openRecord(key: Uint8Array, record: AnyRecord): Plaintext | undefined {
  if (record.nonce.length !== NONCE_CHARACTERS) return undefined;
  try {
    // One buffer for both, since making one takes longer than filling it.
    const bytes = fromBase64(record.nonce + record.ciphertext);
    const [nonce, ciphertext] = [bytes.subarray(0, NONCE_BYTES), bytes.subarray(NONCE_BYTES)];
    return fromPlaintext(decrypt(key, nonce, ciphertext, recordBinding(record)));
  } catch {
    return undefined;
  }
}

interface BlobHeader {
  trackerId: string;
  photoId: string;
  generation: number;
}

const blobBinding = ({ trackerId, photoId, generation }: BlobHeader) =>
  bindingOf("photo", trackerId, photoId, generation);

export const sealBlob = (key: Uint8Array, header: BlobHeader, plain: Uint8Array) =>
  sealChunks(key, plain, blobBinding(header));

export const openBlob = (key: Uint8Array, header: BlobHeader, sealed: Uint8Array) =>
  openChunks(key, sealed, blobBinding(header));
