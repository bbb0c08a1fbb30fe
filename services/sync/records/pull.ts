import type { SyncedTracker } from "@/db/sync/syncedTrackers";
import { moveCursor } from "@/db/sync/syncedTrackers";
import { isRefusal } from "@/protocol/errors";
import { RELAY_LIMITS } from "@/protocol/limits";
import type { PullPage, TrackerCursor } from "@/protocol/records";
import {
  type Connection,
  readSyncedTracker,
  readSyncedTrackers,
} from "@/services/sync/engine/connection";
import type { TrackerRetries } from "@/services/sync/engine/retries";
import { applyAccess } from "@/services/sync/keys/access";
import { leaveAgain } from "@/services/sync/keys/departures";
import { isViewing } from "@/services/sync/keys/membership";
import { retryAbsentPhotos } from "@/services/sync/photos/transfers";
import { receive } from "@/services/sync/records/receive";
import {
  forgetUnverifiedCursor,
  rememberUnverifiedCursor,
  unverifiedCursors,
} from "@/services/sync/records/unverifiedCursors";
import { deniedTrackers, loseTrackers } from "@/services/sync/recovery/lostTrackers";
import { finishOffers } from "@/services/sync/recovery/offerWork";
import {
  finishRefetches,
  recheckUnconfirmedUploads,
  startRefetches,
} from "@/services/sync/recovery/refetch";
import { startReturns } from "@/services/sync/recovery/rejoin";
import { reviewUnshared } from "@/services/sync/recovery/viewers";

export interface PullOptions {
  /** Lets the relay hold the first request until something changes. */
  wait: boolean;
  signal: AbortSignal;
  retries: TrackerRetries;
  /**
   * Trackers that could not be stored and wait for their retry, with how far the relay has sent
   * them. Asking from there keeps them from filling every page.
   */
  skipped: Map<string, TrackerCursor | null>;
}

/** The device's position in each tracker, as it will be once `moved` is stored. */
function cursorOf(
  conn: Connection,
  { skipped }: PullOptions,
  syncedTrackers: SyncedTracker[],
  moved: PullPage["cursor"] = [],
) {
  const cursors = new Map<string, TrackerCursor | null>(unverifiedCursors(conn));
  for (const { trackerId, revision, pulled, written } of syncedTrackers) {
    if (deniedTrackers(conn).has(trackerId)) continue;
    const next = moved.find((one) => one.trackerId === trackerId);
    cursors.set(trackerId, { trackerId, revision, written, pulled: next ? next.pulled : pulled });
  }
  return [...new Map([...cursors, ...skipped]).values()].filter((cursor) => cursor !== null);
}

/** Does one tracker's part of a page. If that fails, the tracker is skipped until its retry. */
async function forTracker(
  { retries, skipped }: PullOptions,
  page: PullPage | null,
  trackerId: string,
  work: () => Promise<unknown>,
) {
  if (!skipped.has(trackerId)) {
    if (await retries.attempt(trackerId, () => work().then(() => true))) return;
  }
  const move = page?.cursor.find((one) => one.trackerId === trackerId);
  skipped.set(trackerId, move ? { ...move, written: null } : null);
}

/** False if the refusal names no tracker that was asked for. */
async function applyLostAccess(conn: Connection, options: PullOptions, trackerIds: string[]) {
  const { skipped } = options;
  let isNews = false;
  for (const trackerId of trackerIds) {
    const before = skipped.get(trackerId);
    await forTracker(options, null, trackerId, async () => {
      if (await loseTrackers(conn, [trackerId])) isNews = true;
    });
    isNews ||= skipped.get(trackerId) !== before;
  }
  return isNews;
}

/** Takes in what a page says of members, keys and lost positions. */
async function applyTrackerChanges(conn: Connection, options: PullOptions, page: PullPage) {
  for (const access of page.trackers) {
    await forTracker(options, page, access.trackerId, async () => {
      const isNew = !(await readSyncedTracker(conn, access.trackerId));
      const departure = isNew && (await leaveAgain(conn, access));
      if (!departure) await applyAccess(conn, access);
      if (departure !== "left") return;
      // With a position in it, this device would not be told if another restore undid this too.
      page.cursor = page.cursor.filter(({ trackerId }) => trackerId !== access.trackerId);
      forgetUnverifiedCursor(conn, access.trackerId);
    });
  }
  for (const reset of page.resets) {
    await forTracker(options, page, reset.trackerId, () =>
      startRefetches(conn, { ...page, resets: [reset], unknown: [] }),
    );
  }
  for (const trackerId of page.unknown) {
    await forTracker(options, page, trackerId, () =>
      startRefetches(conn, { ...page, resets: [], unknown: [trackerId] }),
    );
  }
}

/**
 * Picks the page's positions that continue the stored ones. A tracker whose earlier pages were not
 * stored has no such position, and must be asked for again.
 */
function classifyCursors(
  conn: Connection,
  { skipped }: PullOptions,
  {
    page,
    since,
    syncedTrackers,
  }: { page: PullPage; since: TrackerCursor[]; syncedTrackers: SyncedTracker[] },
) {
  const moves: PullPage["cursor"] = [];
  let mustAskAgain = false;
  for (const move of page.cursor) {
    const { trackerId } = move;
    const synced = syncedTrackers.find((one) => one.trackerId === trackerId);
    const from = since.find((one) => one.trackerId === trackerId)?.pulled ?? null;
    const isReset = page.resets.some((one) => one.trackerId === trackerId);
    const unstored = { ...move, written: null };
    if (skipped.has(trackerId)) skipped.set(trackerId, unstored);
    else if (!synced || deniedTrackers(conn).has(trackerId))
      rememberUnverifiedCursor(conn, unstored);
    else if (isReset || synced.pulled === from) moves.push(move);
    else mustAskAgain = true;
  }
  return { moves, mustAskAgain };
}

async function storeRecords(
  conn: Connection,
  options: PullOptions,
  {
    page,
    syncedTrackers,
    moves,
  }: { page: PullPage; syncedTrackers: SyncedTracker[]; moves: PullPage["cursor"] },
) {
  for (const synced of syncedTrackers) {
    const { trackerId } = synced;
    const records = [...page.records, ...(page.otherRecords ?? [])].filter(
      (record) => record.trackerId === trackerId,
    );
    const move = moves.find((one) => one.trackerId === trackerId);
    if (records.length === 0 && (!move || move.pulled === synced.pulled)) continue;
    await forTracker(options, page, trackerId, () =>
      receive(
        conn,
        synced,
        records,
        move &&
          ((tx, isLast) =>
            moveCursor(tx, trackerId, { pulled: isLast ? move.pulled : move.begun })),
      ),
    );
    if (records.length > 0) retryAbsentPhotos(conn, trackerId);
  }
}

/** Pulls until the relay has no more, fetching each page while the one before is stored. */
export async function pull(conn: Connection, options: PullOptions): Promise<boolean> {
  const { wait, signal, retries, skipped } = options;
  function request(syncedTrackers: SyncedTracker[], moved: PullPage["cursor"] = [], seconds = 0) {
    const since = cursorOf(conn, options, syncedTrackers, moved);
    const answer = conn.relay.pull({ since, wait: seconds, anyKind: true }, signal);
    // It is awaited later, or never if the page before it fails.
    answer.catch(() => {});
    return { since, answer };
  }

  for (const trackerId of [...skipped.keys()]) {
    if (!retries.isWaiting(trackerId)) skipped.delete(trackerId);
  }
  if (!wait) await recheckUnconfirmedUploads(conn);
  let next = request(await readSyncedTrackers(conn), [], wait ? RELAY_LIMITS.waitSeconds : 0);
  let hasNews = false;
  let done = 0;
  try {
    for (;;) {
      const { since, answer } = next;
      const page = await answer.catch(async (error: unknown) => {
        if (
          isRefusal(error, "no_access") &&
          (await applyLostAccess(conn, options, error.trackerIds))
        )
          return null;
        throw error;
      });
      if (!page) {
        hasNews = true;
        next = request(await readSyncedTrackers(conn));
        continue;
      }
      await applyTrackerChanges(conn, options, page);
      const syncedTrackers = await readSyncedTrackers(conn);
      const { moves, mustAskAgain } = classifyCursors(conn, options, {
        page,
        since,
        syncedTrackers,
      });
      const goesOn = page.more || mustAskAgain;
      if (goesOn) next = request(syncedTrackers, moves);
      if (page.more || (mustAskAgain && page.records.length > 0))
        conn.report({ download: { done, total: done + page.records.length + page.remaining } });
      await storeRecords(conn, options, { page, syncedTrackers, moves });
      done += page.records.length;
      hasNews ||= page.cursor.length + page.trackers.length + page.unknown.length > 0;
      if (goesOn) continue;
      const complete = syncedTrackers.filter(({ trackerId }) => !skipped.has(trackerId));
      if (hasNews && complete.some(isViewing)) await reviewUnshared(conn);
      hasNews = (await finishRefetches(conn, complete, page.unknown)) || hasNews;
      if (hasNews && skipped.size === 0 && (await startReturns(conn))) await finishOffers(conn.ctx);
      return hasNews;
    }
  } finally {
    conn.report({ download: null });
  }
}
