import type { Transaction } from "@/db/database";
import type { TrackerRow } from "@/db/schema/records";
import { queueToOverwrite } from "@/db/sync/queue";
import { generationOf, type SyncedTracker, updateSyncState } from "@/db/sync/syncedTrackers";
import { keepUnread, listUnread } from "@/db/sync/unread";
import { findTrackerRow, listFields } from "@/db/trackers";
import {
  type AnyRecord,
  hasKnownKind,
  mayWrite,
  RECORD_KINDS,
  type RecordKind,
  type SyncRecord,
} from "@/protocol/records";
import type { Keyring } from "@/services/crypto/trackerKeys";
import { type Connection, commit } from "@/services/sync/engine/connection";
import { keyringOf } from "@/services/sync/keys/keyring";
import type { Pulled } from "@/services/sync/records/envelope";
import { mergeKind } from "@/services/sync/records/mergeRecords";
import { sealedTypeOf } from "@/services/sync/records/newerContent";
import { openRow } from "@/services/sync/records/sealing";
import { refreshKindIndex } from "@/services/trackers/kindIndex";

/** Records between two chances to yield. */
export const RECORDS_PER_STEP = 5;
/** A save waits for any commit under way, so each commit holds only a few slices of work. */
const YIELDS_PER_COMMIT = 6;

interface Slice {
  opened: Map<RecordKind, Pulled[]>;
  /** By kind and id. The owner can get several versions of a record, and only the last counts here. */
  unread: Map<string, AnyRecord>;
}

/** For a record that did not open: no key that is still to come will open it. */
export const willNeverOpen = (keyring: Keyring, { keyGeneration }: AnyRecord): boolean =>
  keyring.has(keyGeneration) || (keyring.size > 0 && keyGeneration < Math.min(...keyring.keys()));

/**
 * An editor can write anything over a record. If it will never open,
 * this device's own copy goes back up. Trackers and fields come only from the owner, perhaps
 * in a newer release's format, so they are left alone.
 */
async function repair(tx: Transaction, { role }: TrackerRow, record: AnyRecord) {
  if (role === "viewer" || !hasKnownKind(record) || !mayWrite("editor", record.kind)) return;
  await queueToOverwrite(tx, record);
  if (record.kind === "photoMeta")
    await updateSyncState(tx, record.trackerId, { mustReviewBlobs: true });
}

async function store(tx: Transaction, trackerId: string, keyring: Keyring, slice: Slice) {
  let tracker = await findTrackerRow(tx, trackerId);
  const isErased = tracker?.deleted && tracker.trashedAt === null;
  if (!tracker || isErased) return;
  const { opened } = slice;
  const unread = [...slice.unread.values()];
  for (const kind of RECORD_KINDS) {
    const pulled = opened.get(kind);
    if (!pulled) continue;
    await mergeKind(tx, tracker, kind, pulled);
    if (kind === "field") {
      await refreshKindIndex(tx, trackerId);
      tracker = (await findTrackerRow(tx, trackerId)) ?? tracker;
    }
  }
  for (const record of unread) {
    await keepUnread(tx, record);
    if (willNeverOpen(keyring, record)) await repair(tx, tracker, record);
  }
  // Read afresh, since a revoke may have come between the request and its answer.
  const generation = tracker.role === "owner" ? await generationOf(tx, trackerId) : 0;
  const isStale = (row: Pulled | AnyRecord) => Number(row.keyGeneration) < generation;
  if ([unread, ...opened.values()].some((pulled) => pulled.some(isStale))) {
    await updateSyncState(tx, trackerId, { mustReseal: true });
  }
}

async function fieldTypesFor(
  { ctx }: Connection,
  { trackerId }: SyncedTracker,
  records: AnyRecord[],
) {
  const hasFields = records.some(({ kind }) => kind === "field");
  const fields = hasFields ? await ctx.db.read((session) => listFields(session, trackerId)) : [];
  return new Map<string, unknown>(fields.map((field) => [field.id, sealedTypeOf(field)]));
}

/** A field's id keeps its first type, or the values stored under it would read as something else. */
function isRetyped(types: Map<string, unknown>, field: Pulled) {
  if (field.deleted) return false;
  if (!types.has(field.id)) types.set(field.id, sealedTypeOf(field));
  return types.get(field.id) !== sealedTypeOf(field);
}

/**
 * Opens and merges one tracker's records, and returns those that did not open. Merging twice is
 * harmless, so they are committed in slices. `note` runs inside each commit.
 */
export async function receive(
  conn: Connection,
  synced: SyncedTracker,
  pulled: AnyRecord[],
  note?: (tx: Transaction, isLast: boolean) => Promise<void>,
): Promise<SyncRecord[]> {
  // Timers go last, so that a stopped one finds the entry that it became.
  const isTimer = ({ kind }: AnyRecord) => kind === "timer";
  const records = [...pulled.filter((record) => !isTimer(record)), ...pulled.filter(isTimer)];
  const keyring = await keyringOf(conn, synced);
  const types = await fieldTypesFor(conn, synced, records);
  const allUnread: SyncRecord[] = [];
  let next = 0;
  do {
    const slice: Slice = { opened: new Map(), unread: new Map() };
    let yields = 0;
    for (const record of records.slice(next)) {
      const name = record.kind + record.recordId;
      // A kind from a newer release waits, unread, until this device is updated.
      const row = hasKnownKind(record) && openRow(keyring, record);
      if (!row || (record.kind === "field" && isRetyped(types, row)))
        slice.unread.set(name, record);
      else {
        if (slice.unread.size > 0) slice.unread.delete(name);
        if (!slice.opened.get(record.kind)?.push(row)) slice.opened.set(record.kind, [row]);
      }
      const pause = ++next % RECORDS_PER_STEP === 0 && conn.pace();
      if (!pause) continue;
      await pause;
      if (++yields === YIELDS_PER_COMMIT) break;
    }
    const isLast = next === records.length;
    await commit(conn, async (tx) => {
      await store(tx, synced.trackerId, keyring, slice);
      await note?.(tx, isLast);
    });
    allUnread.push(...[...slice.unread.values()].filter(hasKnownKind));
    if (next > RECORDS_PER_STEP) await conn.pace();
  } while (next < records.length);
  return allUnread;
}

/** For when a key has arrived, or a newer release may know more. */
export async function retryUnread(conn: Connection, synced: SyncedTracker): Promise<void> {
  for (let last: AnyRecord | undefined; ; ) {
    const after = last;
    const records = await conn.ctx.db.read((session) =>
      listUnread(session, synced.trackerId, after),
    );
    if (records.length === 0) return;
    await receive(conn, synced, records);
    last = records.at(-1);
  }
}
