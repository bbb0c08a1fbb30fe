// Converts between a row and the sealed record that the relay holds.
import type { RecordRow } from "@/db/sync/queue";
import type { PushedRecord, RecordKind, SyncRecord } from "@/protocol/records";
import { openRecord, sealRecord } from "@/services/crypto/records";
import type { Keyring } from "@/services/crypto/trackerKeys";
import { type Pulled, readRow, sealedContentOf } from "@/services/sync/records/envelope";
import type { Content } from "@/services/sync/records/shapes";

export interface SealingKey {
  trackerId: string;
  generation: number;
  key: Uint8Array;
}

export function sealRow(
  { trackerId, generation, key }: SealingKey,
  kind: RecordKind,
  row: RecordRow,
): PushedRecord {
  const plain: Content = row.deleted
    ? { editedBy: row.extra?.editedBy }
    : sealedContentOf(kind, row);
  plain.version = row.version;
  plain.authorDeviceId = row.authorDeviceId;
  if (row.lineage) plain.lineage = row.lineage;
  const record: PushedRecord = {
    recordId: row.id,
    trackerId,
    kind,
    keyGeneration: generation,
    updatedAt: new Date(row.updatedAt).toISOString(),
    deleted: row.deleted,
    replaces: row.relayNonce,
    nonce: "",
    ciphertext: "",
  };
  const format = "staysJson" in row && !row.staysJson ? "packed" : "json";
  return Object.assign(record, sealRecord(key, record, plain, format));
}

/** Null if it does not decrypt, or is not what its kind should be. */
export function openRow(keyring: Keyring, record: SyncRecord): Pulled | null {
  const key = keyring.get(record.keyGeneration);
  const plain = key && openRecord(key, record);
  if (!plain) return null;
  const row = readRow(record, plain.content);
  if (row) row.staysJson = plain.format === "json";
  return row;
}
