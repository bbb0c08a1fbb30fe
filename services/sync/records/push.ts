import { notePhoto } from "@/db/sync/photos";
import {
  acknowledge,
  countQueue,
  queueToOverwrite,
  type Receipt,
  type Selection,
} from "@/db/sync/queue";
import { putAside } from "@/db/sync/setAside";
import { findSyncedTracker, moveCursor, type SyncedTracker } from "@/db/sync/syncedTrackers";
import { dropUnread } from "@/db/sync/unread";
import { isRefusal, RelayError } from "@/protocol/errors";
import type { PushedRecord, PushResult, RecordKind } from "@/protocol/records";
import type { CallInput } from "@/protocol/routes";
import { type Connection, commit, readSyncedTracker } from "@/services/sync/engine/connection";
import type { Fraction } from "@/services/sync/engine/state";
import { keyringOf, writingKey } from "@/services/sync/keys/keyring";
import { batchesOf, type Sealed } from "@/services/sync/records/batches";
import { RECORDS_PER_STEP, receive, willNeverOpen } from "@/services/sync/records/receive";
import { countRemovals } from "@/services/sync/recovery/lostTrackers";

/** So that a long upload lets pulls and other trackers have their turn. */
const BATCHES_PER_TURN = 25;
/** An upload of more shows its progress. */
const SHORT_UPLOAD = 250;
const TOO_LARGE = 413;

export interface PushOutcome {
  /** Records that the relay took, or that need no more sending. */
  settled: number;
  /** Records that must go again. */
  refused: number;
  /** The relay's key is not the one that this device wrote under. */
  isKeyStale: boolean;
  isCutShort: boolean;
}

const isForGood = (reason: string) => reason === "role" || reason === "too_large";

/** A batch that is refused whole is halved, until the record at fault stands alone. */
export async function deliver(
  conn: Connection,
  records: CallInput<"push">["records"],
  after: string | null,
): Promise<PushResult> {
  try {
    return await conn.relay.push({ records, after });
  } catch (error) {
    const refuseAll = (reason: "role" | "too_large") => ({
      written: after,
      refused: records.map(({ recordId, kind }) => ({ recordId, kind, reason, current: null })),
    });
    if (isRefusal(error, "wrong_role")) return refuseAll("role");
    const isTooLarge = error instanceof RelayError && error.status === TOO_LARGE;
    if (!isTooLarge && !isRefusal(error, "bad_request")) throw error;
    if (records.length === 1) return refuseAll("too_large");
    const half = Math.ceil(records.length / 2);
    const first = await deliver(conn, records.slice(0, half), after);
    const second = await deliver(conn, records.slice(half), first.written ?? after);
    return {
      written: second.written ?? first.written,
      refused: [...first.refused, ...second.refused],
    };
  }
}

async function mergeConflicts(conn: Connection, synced: SyncedTracker, { refused }: PushResult) {
  const theirs = refused.flatMap(({ current }) =>
    current?.trackerId === synced.trackerId ? current : [],
  );
  if (theirs.length === 0) return;
  const keyring = await keyringOf(conn, synced);
  for (const record of await receive(conn, synced, theirs)) {
    if (willNeverOpen(keyring, record)) await commit(conn, (tx) => queueToOverwrite(tx, record));
  }
}

async function storeResult(
  conn: Connection,
  synced: SyncedTracker,
  batch: Sealed[],
  result: PushResult,
) {
  const { trackerId } = synced;
  const reasons = new Map(result.refused.map((one) => [one.kind + one.recordId, one.reason]));
  const receipts = new Map<RecordKind, Receipt[]>();
  const refusedForGood: PushedRecord[] = [];
  for (const { record, row } of batch) {
    const { kind, recordId, replaces = null, nonce } = record;
    const reason = reasons.size > 0 && reasons.get(kind + recordId);
    const receipt: Receipt = [recordId, row.updatedAt, row.version, replaces, nonce];
    if (reason && isForGood(reason)) refusedForGood.push(record);
    else if (!reason && !receipts.get(kind)?.push(receipt)) receipts.set(kind, [receipt]);
  }
  await commit(conn, async (tx) => {
    const current = await findSyncedTracker(tx, trackerId);
    if (!current) return;
    if (result.written) await moveCursor(tx, trackerId, { written: result.written });
    for (const [kind, ofKind] of receipts) {
      await acknowledge(tx, { trackerId, kind, generation: synced.trust.generation }, ofKind);
      await dropUnread(
        tx,
        trackerId,
        kind,
        ofKind.map(([id]) => id),
      );
    }
    for (const { recordId } of result.refused.filter(({ reason }) => reason === "no_blob"))
      await notePhoto(tx, trackerId, recordId, { uploadState: "local" });
    // If the roles have changed since it was sent, it gets another try.
    for (const record of current.revision === synced.revision ? refusedForGood : [])
      await putAside(tx, record);
  });
  await mergeConflicts(conn, synced, result);
}

/**
 * Sends the selected rows of one tracker, once each. While a batch is on its way, the one before
 * is acknowledged and the next is sealed. Null if nothing may be sent now.
 */
export async function push(
  conn: Connection,
  synced: SyncedTracker,
  selection: Selection,
  onProgress: (progress: Fraction) => void,
): Promise<PushOutcome | null> {
  const key = await writingKey(conn, synced);
  if (!key) return null;
  const counts = await conn.ctx.db.read((session) =>
    countQueue(session, synced.trackerId, selection),
  );
  const total = counts.reduce((sum, { count }) => sum + count, 0);
  const nextBatch = batchesOf(
    conn,
    key,
    counts.map(({ kind }) => kind),
    selection,
  );
  const outcome: PushOutcome = { settled: 0, refused: 0, isKeyStale: false, isCutShort: false };

  // A short queue, such as an entry that was just saved, is sent without yielding to the screens.
  const pace = () => total > RECORDS_PER_STEP && conn.pace();
  let { written } = synced;
  const removals = countRemovals(conn);
  let storePreviousResult: (() => Promise<void>) | undefined;
  let batch = await nextBatch();
  for (let turn = 1; batch.length > 0; turn++) {
    await pace();
    // Checked after sealing: a revoke that was asked for meanwhile goes before any of these rows.
    const current = await readSyncedTracker(conn, synced.trackerId);
    outcome.isCutShort =
      !current || (await writingKey(conn, current))?.generation !== key.generation;
    if (outcome.isCutShort) break;
    if (total > SHORT_UPLOAD) onProgress({ done: outcome.settled, total });
    const sent = batch;
    const answer = deliver(
      conn,
      sent.map(({ record }) => record),
      written,
    );
    // It is awaited below, unless the work in between fails.
    answer.catch(() => {});
    await pace();
    await storePreviousResult?.().then(conn.pace);
    outcome.isCutShort = turn === BATCHES_PER_TURN;
    batch = outcome.isCutShort ? [] : await nextBatch();
    const result = await answer;
    written = result.written ?? written;
    // If a tracker was removed meanwhile and has come back, it lacks the records that `written`
    // covers, so the result must not be stored.
    storePreviousResult = async () => {
      if (countRemovals(conn) === removals) await storeResult(conn, synced, sent, result);
    };

    const again = result.refused.filter(({ reason }) => !isForGood(reason));
    outcome.refused += again.length;
    outcome.settled += sent.length - again.length;
    outcome.isKeyStale = again.some(({ reason }) => reason === "generation");
    if (outcome.isKeyStale) break;
  }
  await storePreviousResult?.();
  return outcome;
}
