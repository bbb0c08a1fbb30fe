import type { Transaction } from "@/db/database";
import { putRows, selectRows } from "@/db/rows";
import type { EntryRow, TrackerRow } from "@/db/schema/records";
import { generationOf, type Link, updateLink } from "@/db/sync/links";
import { inTracker, type RecordRow, TABLES } from "@/db/sync/queue";
import { keepReplaced } from "@/db/sync/replaced";
import { dropUnread, keepUnread, listUnread } from "@/db/sync/strays";
import { findTrackerRow, listFields } from "@/db/trackers";
import { mayWrite, RECORD_KINDS, type RecordKind, type SyncRecord } from "@/protocol/records";
import { type Connection, commit } from "@/services/sync/connection";
import { openRow, type Pulled } from "@/services/sync/envelope";
import { keyringOf } from "@/services/sync/keyring";
import { merge, type Stored } from "@/services/sync/merge";
import { contentOf } from "@/services/sync/shapes";
import { kindOf } from "@/services/trackers/fields";
import { refreshKindIndex } from "@/services/trackers/kindIndex";

/** Records between two chances to yield. */
export const RECORDS_PER_STEP = 5;
/** Logging may wait behind a commit, so one holds only what this device opens in a few slices. */
const YIELDS_PER_COMMIT = 6;

interface Slice {
  opened: Map<RecordKind, Pulled[]>;
  unread: SyncRecord[];
}

export async function mergeKind(
  tx: Transaction,
  tracker: TrackerRow,
  kind: RecordKind,
  pulled: Pulled[],
) {
  const ids = pulled.map(({ id }) => id);
  const stored = await selectRows(
    tx,
    TABLES[kind],
    `where id in (select value from json_each(?)) and ${inTracker(kind)}`,
    [JSON.stringify(ids), tracker.id],
  );
  const rows = new Map(stored.map((row) => [row.id, row as Stored]));
  const merger = { deviceId: tx.identity.deviceId, mayWrite: mayWrite(tracker.role, kind) };
  for (const remote of pulled) {
    const { row, replaced } = merge(kind, rows.get(remote.id), remote, merger);
    if (kind === "entry") row.kind = kindOf(tracker.kindFieldId, row.values as EntryRow["values"]);
    rows.set(row.id, row);
    if (!replaced) continue;
    const { id: recordId, updatedAt: editedAt, authorDeviceId } = replaced;
    const content = contentOf(kind, replaced);
    await keepReplaced(
      tx,
      { trackerId: tracker.id, kind, recordId, content, editedAt, authorDeviceId },
      (replaced.photoIds as string[] | undefined) ?? [],
    );
  }
  await putRows(tx, TABLES[kind], [...rows.values()] as RecordRow[]);
  await dropUnread(tx, tracker.id, kind, ids);
  const isUnshared = (row: Stored) => row.relayNonce === null;
  if (tracker.role === "viewer" && [...rows.values()].some(isUnshared)) {
    await updateLink(tx, tracker.id, { hasUnshared: true });
  }
}

async function store(tx: Transaction, trackerId: string, { opened, unread }: Slice) {
  let tracker = await findTrackerRow(tx, trackerId);
  const isErased = tracker?.deleted && tracker.trashedAt === null;
  if (!tracker || isErased) return;
  for (const record of unread) await keepUnread(tx, record);
  for (const kind of RECORD_KINDS) {
    const pulled = opened.get(kind);
    if (!pulled) continue;
    await mergeKind(tx, tracker, kind, pulled);
    if (kind === "field") {
      await refreshKindIndex(tx, trackerId);
      tracker = (await findTrackerRow(tx, trackerId)) ?? tracker;
    }
  }
  // Read afresh, since a revoke may have come between the request and its answer.
  const generation = tracker.role === "owner" ? await generationOf(tx, trackerId) : 0;
  const isStale = (row: Pulled | SyncRecord) => Number(row.keyGeneration) < generation;
  if ([unread, ...opened.values()].some((pulled) => pulled.some(isStale))) {
    await updateLink(tx, trackerId, { mustReseal: true });
  }
}

async function fieldTypesFor({ ctx }: Connection, { trackerId }: Link, records: SyncRecord[]) {
  const hasFields = records.some(({ kind }) => kind === "field");
  const fields = hasFields ? await ctx.db.read((session) => listFields(session, trackerId)) : [];
  return new Map<string, unknown>(fields.map(({ id, type }) => [id, type]));
}

/** A field's id keeps its first type, or the values stored under it would read as something else. */
function isRetyped(types: Map<string, unknown>, { id, type, deleted }: Pulled) {
  if (deleted) return false;
  if (!types.has(id)) types.set(id, type);
  return types.get(id) !== type;
}

/**
 * Opens and merges one tracker's records, and returns those that did not open. Merging twice
 * changes nothing, so they are committed in slices, and `note` goes with each.
 */
export async function receive(
  conn: Connection,
  link: Link,
  records: SyncRecord[],
  note?: (tx: Transaction, isLast: boolean) => Promise<void>,
): Promise<SyncRecord[]> {
  const keyring = await keyringOf(conn, link);
  const types = await fieldTypesFor(conn, link, records);
  const allUnread: SyncRecord[] = [];
  let next = 0;
  do {
    const slice: Slice = { opened: new Map(), unread: [] };
    let yields = 0;
    for (const record of records.slice(next)) {
      const row = openRow(keyring, record);
      if (!row || (record.kind === "field" && isRetyped(types, row))) slice.unread.push(record);
      else if (!slice.opened.get(record.kind)?.push(row)) slice.opened.set(record.kind, [row]);
      const pause = ++next % RECORDS_PER_STEP === 0 && conn.pace();
      if (!pause) continue;
      await pause;
      if (++yields === YIELDS_PER_COMMIT) break;
    }
    const isLast = next === records.length;
    await commit(conn, async (tx) => {
      await store(tx, link.trackerId, slice);
      await note?.(tx, isLast);
    });
    allUnread.push(...slice.unread);
    if (next > RECORDS_PER_STEP) await conn.pace();
  } while (next < records.length);
  return allUnread;
}

/** For when a key has arrived, or a newer release may know more. */
export async function retryUnread(conn: Connection, link: Link): Promise<void> {
  for (let last: SyncRecord | undefined; ; ) {
    const after = last;
    const records = await conn.ctx.db.read((session) => listUnread(session, link.trackerId, after));
    if (records.length === 0) return;
    await receive(conn, link, records);
    last = records.at(-1);
  }
}
