// Converts between a row and the content of its record. It loads no cipher, since start-up needs it.

import type { RecordMeta } from "@/db/schema/records";
import type { RecordRow } from "@/db/sync/queue";
import type { RecordKind, SyncRecord } from "@/protocol/records";
import { joinNewerContent, splitNewerContent } from "@/services/sync/records/newerContent";
import {
  type Content,
  isContent,
  isLineage,
  isShallow,
  isVersion,
  SHAPES,
} from "@/services/sync/records/shapes";

/** A record that opened: a whole row, less the columns that only this device has. */
export type Pulled = RecordMeta & Content & { id: string; trackerId: string };

const STAMPS = ["version", "authorDeviceId", "lineage"];

const isUsual = (value: unknown, usual: unknown) =>
  value === usual || (Array.isArray(usual) && Array.isArray(value) && value.length === 0);

/** A row's properties as they are sealed: without usual values, and with all that `extra` holds. */
export function sealedContentOf(kind: RecordKind, row: RecordRow): Content {
  const { checks, usual } = SHAPES[kind];
  const content: Content = {};
  for (const name in checks) {
    const value = (row as Content)[name];
    if (!isUsual(value, usual[name])) content[name] = value;
  }
  return row.extra ? joinNewerContent(kind, content, row.extra) : content;
}

type Header = Pick<SyncRecord, "kind" | "recordId" | "trackerId" | "updatedAt" | "deleted"> & {
  nonce: string | null;
  keyGeneration: number | null;
};

/** The row for a record's decrypted content. Null if that is not what its kind should be. */
export function readRow(record: Header, plain: unknown): Pulled | null {
  if (!isContent(plain)) return null;
  const { version, authorDeviceId, lineage = null } = plain;
  const updatedAt = Date.parse(record.updatedAt);
  if (!isVersion(version) || typeof authorDeviceId !== "string") return null;
  if (!isLineage(lineage) || Number.isNaN(updatedAt)) return null;
  // Only a signed statement deletes a tracker.
  const isTracker = record.kind === "tracker";
  if (isTracker && (record.deleted || version === 0 || record.recordId !== record.trackerId)) {
    return null;
  }

  const { checks, usual, blank, isCoherent } = SHAPES[record.kind];
  const row: Pulled = {
    id: record.recordId,
    trackerId: record.trackerId,
    version: version as number,
    updatedAt,
    authorDeviceId,
    deleted: record.deleted,
    dirty: false,
    syncedVersion: version as number,
    relayNonce: record.nonce,
    keyGeneration: record.keyGeneration,
    lineage: lineage as Pulled["lineage"],
    extra: null,
    staysJson: false,
  };
  if (record.deleted) {
    const { editedBy } = plain;
    if (editedBy && isShallow(editedBy)) row.extra = { editedBy };
    return Object.assign(row, usual, blank);
  }
  const { known, extra } = splitNewerContent(record.kind, plain);
  row.extra = extra;
  for (const name in checks) {
    const value = known[name] ?? usual[name];
    if (!checks[name]?.(value)) return null;
    row[name] = value;
  }
  for (const name in plain) {
    if (Object.hasOwn(checks, name) || STAMPS.includes(name)) continue;
    row.extra = { ...row.extra, [name]: plain[name] };
  }
  // An entry with no `extra` needs no check of its depth, since its shape allows no deep nesting.
  if ((row.extra || record.kind !== "entry") && !isShallow(plain)) return null;
  return !isCoherent || isCoherent(row) ? row : null;
}
