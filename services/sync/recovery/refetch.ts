// A record that is missing on the relay is never deleted here. When the relay has lost this
// device's position, everything is pulled again, and the rows that did not come are sent back.

import type { Entry } from "@/constants/model";
import type { Session, Transaction } from "@/db/database";
import { listUnconfirmedUploads } from "@/db/sync/photos";
import {
  findSyncedTracker,
  listSyncedTrackers,
  moveCursor,
  type SyncedTracker,
  updateSyncState,
} from "@/db/sync/syncedTrackers";
import { hasUnsharedRows } from "@/db/sync/unshared";
import {
  countMissingEntries,
  forgetRelayCopies,
  latestMissingEntries,
  queueMissing,
  trashMissing,
} from "@/db/sync/wholeTrackers";
import { findTracker, findTrackerRow } from "@/db/trackers";
import { LIFETIMES } from "@/protocol/limits";
import { mayWrite, type PullPage, RECORD_KINDS, type RecordKind } from "@/protocol/records";
import { accountSetting, lastSyncSetting } from "@/services/accountStore";
import type { Context } from "@/services/context";
import {
  type Connection,
  commit,
  connectionState,
  readSyncedTracker,
} from "@/services/sync/engine/connection";
import { asksAboutOldEntries, isRefetching } from "@/services/sync/keys/membership";
import { forgetUnverifiedCursor } from "@/services/sync/records/unverifiedCursors";

const stateOf = connectionState(() => ({ started: 0 }));

/** Rises whenever the relay has lost this device's position, and with it perhaps photos. */
export const countRefetches = (conn: Connection): number => stateOf(conn).started;

export async function startRefetch(tx: Transaction, synced: SyncedTracker, hasExpired: boolean) {
  const away = tx.now - ((await lastSyncSetting.get(tx)) ?? tx.now);
  const wasOld = synced.phase === "refetchingOld" || synced.phase === "asking";
  const isOld = hasExpired || wasOld || away > LIFETIMES.tombstone;
  await forgetRelayCopies(tx, synced.trackerId);
  await moveCursor(tx, synced.trackerId, { pulled: null, written: null });
  await updateSyncState(tx, synced.trackerId, { phase: isOld ? "refetchingOld" : "refetching" });
}

export async function startRefetches(conn: Connection, { resets, unknown }: PullPage) {
  stateOf(conn).started += resets.length + unknown.length;
  for (const { trackerId, reason } of resets) {
    const synced = await readSyncedTracker(conn, trackerId);
    if (synced) await commit(conn, (tx) => startRefetch(tx, synced, reason === "expired"));
  }
  for (const trackerId of unknown) {
    forgetUnverifiedCursor(conn, trackerId);
    const synced = await readSyncedTracker(conn, trackerId);
    if (!synced) continue;
    await commit(conn, async (tx) => {
      if (synced.pulled || synced.written || !isRefetching(synced))
        await startRefetch(tx, synced, false);
      await moveCursor(tx, trackerId, { revision: null });
      await updateSyncState(tx, trackerId, { mustPublish: true });
    });
  }
}

/**
 * A restore between a blob's upload and its record's would go unnoticed, so these trackers' blobs
 * are checked against the relay's list.
 */
export async function recheckUnconfirmedUploads(conn: Connection): Promise<void> {
  for (const trackerId of await conn.ctx.db.read(listUnconfirmedUploads)) {
    await commit(conn, (tx) => updateSyncState(tx, trackerId, { mustReviewBlobs: true }));
  }
}

async function sendBack(tx: Transaction, trackerId: string, kinds: readonly RecordKind[]) {
  const role = (await findTrackerRow(tx, trackerId))?.role ?? "viewer";
  await queueMissing(
    tx,
    trackerId,
    kinds.filter((kind) => mayWrite(role, kind)),
  );
  const hasUnshared = role === "viewer" && (await hasUnsharedRows(tx, trackerId));
  await updateSyncState(tx, trackerId, { hasUnshared });
}

/** Queues whatever the relay lacks and the user's role may send. */
export async function resendMissingAndGoLive(tx: Transaction, trackerId: string) {
  await sendBack(tx, trackerId, RECORD_KINDS);
  await updateSyncState(tx, trackerId, { phase: "live", mustReviewBlobs: true });
}

/** For when a pull has reached the end. Returns whether any refetch ended. */
export async function finishRefetches(
  conn: Connection,
  syncedTrackers: SyncedTracker[],
  unknown: string[],
) {
  const ended = syncedTrackers.filter(
    (synced) => isRefetching(synced) && !unknown.includes(synced.trackerId),
  );
  for (const { trackerId, phase } of ended) {
    await commit(conn, async (tx) => {
      const mustAsk = phase === "refetchingOld" && (await countMissingEntries(tx, trackerId)) > 0;
      if (!mustAsk) return resendMissingAndGoLive(tx, trackerId);
      await sendBack(tx, trackerId, ["tracker", "field"]);
      await updateSyncState(tx, trackerId, { phase: "asking" });
    });
  }
  return ended.length > 0;
}

/** Entries that this device has and the relay does not, after more than 90 days away. */
interface OldEntriesQuestion {
  trackerId: string;
  trackerName: string;
  count: number;
  /** A few of them, to show. */
  latest: Entry[];
}

export async function listOldEntriesQuestions(session: Session): Promise<OldEntriesQuestion[]> {
  const account = await accountSetting.get(session);
  const questions: OldEntriesQuestion[] = [];
  const syncedTrackers = account ? await listSyncedTrackers(session, account.userId) : [];
  for (const { trackerId } of syncedTrackers.filter(asksAboutOldEntries)) {
    const tracker = await findTracker(session, trackerId);
    if (!tracker) continue;
    const count = await countMissingEntries(session, trackerId);
    const latest = await latestMissingEntries(session, trackerId);
    questions.push({ trackerId, trackerName: tracker.name, count, latest });
  }
  return questions;
}

/** `keep` sends them back to everyone; `remove` moves them to this device's Recently deleted. */
export const answerOldEntries = (ctx: Context, trackerId: string, answer: "keep" | "remove") =>
  ctx.db.write(async (tx) => {
    if ((await findSyncedTracker(tx, trackerId))?.phase !== "asking") return;
    if (answer === "keep") return resendMissingAndGoLive(tx, trackerId);
    await trashMissing(tx, trackerId);
    await updateSyncState(tx, trackerId, { phase: "live", mustReviewBlobs: true });
  });
