// The queue is the `dirty` mark on each row, written in the row's own transaction.
import { getTableName } from "drizzle-orm";
import type { Session, Transaction } from "@/db/database";
import { LIMIT } from "@/db/driver";
import { type RecordTable, type RowOf, selectRows } from "@/db/rows";
import { entries, fields, photos, timers, trackers } from "@/db/schema/records";
import type { RecordKind } from "@/protocol/records";

export type RecordRow = RowOf<RecordTable>;

/** In the order of sending, so that a record comes after those that it depends on. */
export const TABLES: Record<RecordKind, RecordTable> = {
  tracker: trackers,
  field: fields,
  entry: entries,
  photoMeta: photos,
  timer: timers,
};

// Not the protocol's own list, whose module would bring the signing code to the start-up path.
export const KINDS = Object.keys(TABLES) as RecordKind[];

export const tableOf = (kind: RecordKind): string => getTableName(TABLES[kind]);

/** Matches the rows of one tracker, whose id is the parameter. */
export const inTracker = (kind: RecordKind): string =>
  kind === "tracker" ? "id = ?" : "trackerId = ?";

/** Those of a tracker's records that this device has, deleted or not. */
export const findRecords = (session: Session, trackerId: string, kind: RecordKind, ids: string[]) =>
  selectRows(
    session,
    TABLES[kind],
    `where id in (select value from json_each(?)) and ${inTracker(kind)}`,
    [JSON.stringify(ids), trackerId],
  );

/** By kind, the condition for a queued row to be sent now. */
const NOT_HELD: Partial<Record<RecordKind, string>> = {
  // A deletion travels as a signed statement, and version 0 is a placeholder.
  tracker: "deleted = 0 and version > 0",
  entry: "(importId is null or importId not in (select id from pendingImports))",
  // The tombstone deletes the blob, so it waits until its entry has won any conflict, and until
  // the earlier versions that list the photo have its file.
  photoMeta: `(deleted = 0 or not exists (
    select 1 from heldPhotos h where h.photoId = photos.id and h.localPath is null
  ) and not exists (
    select 1 from entries e where e.id = photos.entryId and e.trackerId = photos.trackerId
      and (e.dirty = 1 or (e.deleted = 0 and instr(e.photoIds, photos.id)))))`,
};

/** Which of a tracker's rows to send. */
export type Selection = "queued" | "deletions" | { sealedBefore: number };

function whereOf(kind: RecordKind, selection: Selection): string {
  const table = tableOf(kind);
  const marks =
    typeof selection === "object"
      ? `dirty = 0 and keyGeneration < ${selection.sealedBefore}`
      : `dirty = 1 ${selection === "deletions" ? "and deleted = 1" : ""}`;
  return `where ${inTracker(kind)} and ${marks} and ${NOT_HELD[kind] ?? "true"} and not exists (
    select 1 from setAside s
    where s.trackerId = ${table}.${kind === "tracker" ? "id" : "trackerId"} and s.kind = '${kind}'
      and s.recordId = ${table}.id and s.updatedAt = ${table}.updatedAt)`;
}

/** The next rows after a rowid, and the rowid to go on from if there may be more. */
export async function readQueue(
  session: Session,
  { trackerId, kind, selection }: { trackerId: string; kind: RecordKind; selection: Selection },
  after: number,
  limit: number,
): Promise<{ rows: RecordRow[]; next: number | null }> {
  const clause = `${whereOf(kind, selection)} and rowid > ? order by rowid ${LIMIT}`;
  const rows = await selectRows(session, TABLES[kind], clause, [trackerId, after, limit]);
  const last = rows[limit - 1];
  if (!last) return { rows, next: null };
  const [found] = await session.query(
    `select rowid from ${tableOf(kind)} where id = ? and ${inTracker(kind)}`,
    [last.id, trackerId],
  );
  return { rows, next: Number(found?.[0]) };
}

/** How many rows of each kind are selected, in the order of sending. */
export async function countQueue(session: Session, trackerId: string, selection: Selection) {
  const counts = KINDS.map(
    (kind) => `(select count(*) from ${tableOf(kind)} ${whereOf(kind, selection)})`,
  );
  const [row] = await session.query(
    `select ${counts}`,
    KINDS.map(() => trackerId),
  );
  return KINDS.map((kind, index) => ({ kind, count: Number(row?.[index]) })).filter(
    ({ count }) => count > 0,
  );
}

/** A row as it was sent: id, updatedAt, version, the nonce that it replaced, and its own. */
export type Receipt = [string, number, number, string | null, string];

/** A row that has changed since it was sent keeps its mark. */
export async function acknowledge(
  tx: Transaction,
  { trackerId, kind, generation }: { trackerId: string; kind: RecordKind; generation: number },
  receipts: Receipt[],
): Promise<void> {
  const table = tableOf(kind);
  // The unary plus keeps SQLite from scanning the tracker's rows once for each receipt.
  await tx.query(
    `update ${table} set
       dirty = dirty and updatedAt != sent.value ->> 1,
       syncedVersion = max(syncedVersion, sent.value ->> 2),
       relayNonce = sent.value ->> 4,
       keyGeneration = ?
     from json_each(?) sent
     where ${table}.id = sent.value ->> 0 and +${table}.${inTracker(kind)}
       and relayNonce is sent.value ->> 3`,
    [generation, JSON.stringify(receipts), trackerId],
  );
}

/** Queues this device's copy of a record, if it has one, to replace a relay's copy that does not open. */
export async function queueToOverwrite(
  tx: Transaction,
  record: { trackerId: string; kind: RecordKind; recordId: string; nonce: string },
): Promise<void> {
  await tx.query(
    `update ${tableOf(record.kind)} set dirty = 1, relayNonce = ? where id = ? and ${inTracker(record.kind)}`,
    [record.nonce, record.recordId, record.trackerId],
  );
}
