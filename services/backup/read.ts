// From a backup file to checked values. Nothing here writes.
import { strFromU8 } from "fflate";
import * as v from "valibot";
import type { RecordKind } from "@/protocol/records";
import { UuidSchema } from "@/protocol/values";
import { type ByteSource, decrypt } from "@/services/backup/encryption";
import {
  BackupError,
  CSV_FOLDER,
  FORMAT,
  MANIFEST_PATH,
  type Manifest,
  ManifestSchema,
} from "@/services/backup/format";
import { readZip, type ZipPart } from "@/services/backup/zipReader";
import { isContent, isVersion, type Pulled, readRow } from "@/services/sync/format";

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(strFromU8(bytes));
  } catch {
    throw new BackupError("damaged");
  }
}

function manifestOf(part: ZipPart | undefined): Manifest {
  if (part?.name !== MANIFEST_PATH) throw new BackupError("notBackup");
  const json = parseJson(part.bytes);
  if (isContent(json) && Number(json.format) > FORMAT) throw new BackupError("newerVersion");
  const read = v.safeParse(ManifestSchema, json);
  if (!read.success) throw new BackupError("damaged");
  const ids = new Set(read.output.trackers.map(({ id }) => id));
  if (ids.size < read.output.trackers.length) throw new BackupError("damaged");
  return read.output;
}

/** Gives `work` the manifest and the files that follow it, up to the CSVs. */
export async function readBackup<T>(
  source: ByteSource,
  seed: Uint8Array,
  work: (manifest: Manifest, parts: AsyncIterable<ZipPart>) => Promise<T>,
): Promise<T> {
  const parts = readZip(decrypt(seed, source), (name) => name.startsWith(CSV_FOLDER));
  try {
    return await work(manifestOf((await parts.next()).value), parts);
  } finally {
    await parts.return(undefined);
  }
}

/** Reads only the start of the file. */
export const readManifest = (source: ByteSource, seed: Uint8Array): Promise<Manifest> =>
  readBackup(source, seed, async (manifest) => manifest);

function rowOf(kind: RecordKind, record: unknown): Pulled | null {
  if (!isContent(record)) return null;
  const { id, trackerId = id, updatedAt, syncedVersion, ...plain } = record;
  if (!v.is(UuidSchema, id) || !v.is(UuidSchema, trackerId)) return null;
  const time = new Date(Number(updatedAt));
  if (Number.isNaN(time.getTime()) || !isVersion(syncedVersion)) return null;
  const header = {
    kind,
    recordId: id,
    trackerId,
    deleted: false,
    nonce: null,
    keyGeneration: null,
  };
  const row = readRow({ ...header, updatedAt: time.toISOString() }, plain);
  return row && Object.assign(row, { syncedVersion, dirty: true });
}

/**
 * The rows of one file of records, checked as sync checks what it pulls, and queued for sending.
 * One that fails the checks is counted and left out, so that it does not cost the user the rest.
 */
export function readRecords(kind: RecordKind, bytes: Uint8Array) {
  const records = parseJson(bytes);
  if (!Array.isArray(records)) throw new BackupError("damaged");
  const rows = records.flatMap((record) => rowOf(kind, record) ?? []);
  return { rows, unreadable: records.length - rows.length };
}
