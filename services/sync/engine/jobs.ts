// What one run of each of the loop's jobs does, tracker by tracker.

import { findTrackersWithPhotoWork, findTrackersWithRecordWork } from "@/db/sync/pendingWork";
import { countQueue, type Selection } from "@/db/sync/queue";
import { retrySetAside } from "@/db/sync/setAside";
import {
  generationOf,
  listSyncedTrackers,
  listUnpublished,
  moveCursor,
  type SyncedTracker,
  updateSyncState,
} from "@/db/sync/syncedTrackers";
import { isRefusal } from "@/protocol/errors";
import {
  type Connection,
  commit,
  connectionState,
  readSyncedTracker,
  readSyncedTrackers,
} from "@/services/sync/engine/connection";
import { SyncError } from "@/services/sync/engine/errors";
import { clearPullRequest, isPullRequested, requestPull } from "@/services/sync/engine/pullRequest";
import type { TrackerRetries } from "@/services/sync/engine/retries";
import type { Fraction } from "@/services/sync/engine/state";
import { updateAwaitingOwner } from "@/services/sync/keys/awaitingOwner";
import { resumeJoins } from "@/services/sync/keys/joins";
import { newestKey } from "@/services/sync/keys/keyring";
import { isRefetching, isViewing } from "@/services/sync/keys/membership";
import { hasMemberWork, syncMembers } from "@/services/sync/keys/rotation";
import { publishOnce, refreshAccess } from "@/services/sync/keys/statements";
import { reconcileRemovedPhotos } from "@/services/sync/photos/removedPhotos";
import { fetchPhotosOf, reviewBlobs, sendPhotosOf } from "@/services/sync/photos/transfers";
import { type PushOutcome, push } from "@/services/sync/records/push";
import { retryUnread } from "@/services/sync/records/receive";
import { resealUnread } from "@/services/sync/records/resealUnread";
import { loseTrackers } from "@/services/sync/recovery/lostTrackers";
import { mergeIntoSyncedCopy } from "@/services/sync/recovery/moveTracker";
import { finishOffers } from "@/services/sync/recovery/offerWork";
import { joinRestoredTrackers } from "@/services/sync/recovery/restoredTrackers";

/** Pushes in a row that may all be refused before the relay counts as failing. */
const MAX_ROUNDS_WITHOUT_PROGRESS = 5;
/**
 * Downloads in one run of the job, so that a new photo's upload does not wait for a whole album.
 */
const FETCHES_PER_TURN = 20;
/** Ids for work that belongs to no tracker. Each is run and retried as if it were a tracker. */
const RESTORED_ELSEWHERE = "restored";
const UNFINISHED_JOINS = "joins";
/** Refusals which mean that this device is behind the relay. */
const REFUSALS_NEEDING_PULL = ["history_lost", "unknown_tracker", "conflict"] as const;

const stateOf = connectionState(() => ({
  isPrepared: false,
  overQuota: { records: false, photos: false },
  /** By job and tracker, how many runs in a row have ended by requesting a pull. */
  pullsInARow: { records: new Map<string, number>(), photos: new Map<string, number>() },
  /** By upload, how many records its earlier turns have sent. */
  sentSoFar: new Map<string, number>(),
}));

export const isOverQuota = (conn: Connection): boolean =>
  Object.values(stateOf(conn).overQuota).includes(true);

/** Once for each launch or sign-in: gives whatever was stuck another chance. */
export async function prepare(conn: Connection, retries: TrackerRetries): Promise<void> {
  if (stateOf(conn).isPrepared) return;
  await finishOffers(conn.ctx);
  const syncedTrackers = await readSyncedTrackers(conn);
  for (const synced of syncedTrackers) {
    const { trackerId } = synced;
    await retries.attempt(trackerId, async () => {
      const lacksKey = !synced.trust.isEnded && !(await newestKey(conn, synced));
      await commit(conn, async (tx) => {
        await retrySetAside(tx, trackerId);
        if (lacksKey) await moveCursor(tx, trackerId, { revision: null });
      });
      await retryUnread(conn, synced);
    });
  }
  stateOf(conn).isPrepared = syncedTrackers.every(({ trackerId }) => !retries.isWaiting(trackerId));
}

/** Deals with the refusals that are no failure, and lets the others through. */
async function handleRefusal(conn: Connection, error: unknown): Promise<"overQuota" | "handled"> {
  if (isRefusal(error, "over_quota")) return "overQuota";
  if (isRefusal(error, ...REFUSALS_NEEDING_PULL)) requestPull(conn);
  else if (!isRefusal(error, "no_access") || !(await loseTrackers(conn, error.trackerIds))) {
    throw error;
  }
  return "handled";
}

/** Returns whether any of the work has more to do. It breaks off when a pull must come first. */
async function forEachTracker(
  conn: Connection,
  job: "records" | "photos",
  retries: TrackerRetries,
  trackerIds: string[],
  work: (trackerId: string) => Promise<boolean>,
): Promise<boolean> {
  const { overQuota } = stateOf(conn);
  const pullsInARow = stateOf(conn).pullsInARow[job];
  for (const trackerId of [...pullsInARow.keys()]) {
    if (!trackerIds.includes(trackerId)) pullsInARow.delete(trackerId);
  }
  const outcomes = new Set<boolean | string | undefined>();
  async function attempt(trackerId: string) {
    const outcome = await work(trackerId).catch((error: unknown) => handleRefusal(conn, error));
    // Without a limit, a tracker that asks for a pull every time would keep the others from their turn.
    const pulls = isPullRequested(conn) ? (pullsInARow.get(trackerId) ?? 0) + 1 : 0;
    pullsInARow.set(trackerId, pulls);
    if (pulls >= MAX_ROUNDS_WITHOUT_PROGRESS) throw new SyncError("relayFailed");
    return outcome;
  }
  await retries.round(async () => {
    for (const trackerId of trackerIds) {
      if (isPullRequested(conn)) return false;
      outcomes.add(await retries.attempt(trackerId, () => attempt(trackerId)));
    }
    overQuota[job] = outcomes.has("overQuota");
    return !isPullRequested(conn);
  });
  return outcomes.has(true);
}

/** Over quota, deletions still go, since they make room. */
async function pushWithinQuota(conn: Connection, synced: SyncedTracker, selection: Selection) {
  const { trackerId } = synced;
  const isQueue = selection === "queued";
  const { sentSoFar } = stateOf(conn);
  const name = `${trackerId}/${isQueue}`;
  const before = sentSoFar.get(name) ?? 0;
  function report(turn: Fraction | null) {
    const progress = turn && { done: before + turn.done, total: before + turn.total };
    if (isQueue) conn.report({ upload: progress });
    else conn.report({ reencryption: progress && { ...progress, trackerId, of: "records" } });
  }
  let outcome: PushOutcome | null = null;
  try {
    outcome = await push(conn, synced, selection, report);
    return outcome;
  } catch (error) {
    const current =
      isQueue && isRefusal(error, "over_quota") && (await readSyncedTracker(conn, trackerId));
    if (current) await push(conn, current, "deletions", () => {});
    throw error;
  } finally {
    const goesOn = outcome?.isCutShort && outcome.settled > 0;
    sentSoFar.set(name, goesOn ? before + (outcome?.settled ?? 0) : 0);
    if (!goesOn) report(null);
  }
}

async function finishResealing(conn: Connection, trackerId: string) {
  await commit(conn, async (tx) => {
    const sealedBefore = await generationOf(tx, trackerId);
    const isDone = (await countQueue(tx, trackerId, { sealedBefore })).length === 0;
    if (isDone) await updateSyncState(tx, trackerId, { mustReseal: false });
  });
}

/** Members first, then the queue, then records that are still under an old key. */
async function sendTracker(conn: Connection, trackerId: string): Promise<boolean> {
  for (let roundsWithoutProgress = 0; roundsWithoutProgress < MAX_ROUNDS_WITHOUT_PROGRESS; ) {
    const synced = await syncMembers(conn, trackerId);
    updateAwaitingOwner(conn, trackerId, synced);
    if (!synced || isRefetching(synced) || isPullRequested(conn)) return false;
    let outcome = await pushWithinQuota(conn, synced, "queued");
    if (!outcome) return false;

    if (outcome.settled + outcome.refused === 0) {
      if (await reconcileRemovedPhotos(conn, trackerId, !isViewing(synced))) continue;
      if (!synced.mustReseal) return false;
      outcome = await pushWithinQuota(conn, synced, { sealedBefore: synced.trust.generation });
      if (!outcome?.settled && !outcome?.refused) {
        await resealUnread(conn, synced);
        await finishResealing(conn, trackerId);
        return false;
      }
    }
    if (outcome.isKeyStale) await refreshAccess(conn, trackerId);
    if (outcome.isCutShort || outcome.refused === 0) return true;
    roundsWithoutProgress = outcome.settled > 0 ? 0 : roundsWithoutProgress + 1;
  }
  throw new SyncError("relayFailed");
}

const idsOf = (trackers: SyncedTracker[]) => trackers.map(({ trackerId }) => trackerId);

/** The send job. Trackers with nothing to send cost no query. Returns whether there may be more. */
export async function send(conn: Connection, retries: TrackerRetries): Promise<boolean> {
  const { ctx, master } = conn;
  const [unpublished, all, withRows] = await ctx.db.read(async (session) => [
    await listUnpublished(session, master.userId),
    await listSyncedTrackers(session, master.userId),
    await findTrackersWithRecordWork(session),
  ]);
  for (const synced of all) updateAwaitingOwner(conn, synced.trackerId, synced);
  const due = all.filter(
    (synced) => withRows.has(synced.trackerId) || synced.mustReseal || hasMemberWork(synced),
  );
  const ids = [RESTORED_ELSEWHERE, ...idsOf(due), ...unpublished, UNFINISHED_JOINS];
  return forEachTracker(conn, "records", retries, ids, async (trackerId) => {
    if (trackerId === RESTORED_ELSEWHERE) return joinRestoredTrackers(conn);
    if (trackerId === UNFINISHED_JOINS) return resumeJoins(conn);
    if (unpublished.includes(trackerId)) {
      if (await commit(conn, (tx) => mergeIntoSyncedCopy(tx, trackerId))) return true;
      await publishOnce(conn, trackerId);
    }
    return sendTracker(conn, trackerId);
  });
}

/** The photo job. Returns whether there may be more to upload or download. */
export async function movePhotos(conn: Connection, retries: TrackerRetries, onEach: () => void) {
  const withPhotos = await conn.ctx.db.read(findTrackersWithPhotoWork);
  const due = (await readSyncedTrackers(conn)).filter(
    ({ trackerId, mustReviewBlobs }) => mustReviewBlobs || withPhotos.has(trackerId),
  );
  return forEachTracker(conn, "photos", retries, idsOf(due), async (trackerId) => {
    const synced = await readSyncedTracker(conn, trackerId);
    if (!synced || synced.trust.isEnded || isRefetching(synced)) return false;
    let hasMore = false;
    try {
      // Sending comes first, since this device may hold the only copy.
      hasMore = await sendPhotosOf(conn, synced, onEach);
      if (synced.mustReviewBlobs && !synced.mustReseal && synced.phase === "live") {
        hasMore = (await reviewBlobs(conn, synced)) || hasMore;
      }
    } finally {
      hasMore = (await fetchPhotosOf(conn, trackerId, FETCHES_PER_TURN, onEach)) || hasMore;
    }
    return hasMore;
  });
}

/**
 * Sends all of one tracker's queued records and photos without pulling first. It is for leaving a
 * tracker, while the loop is paused. It repeats because a photo's record goes again after its file.
 */
export async function flushTracker(conn: Connection, trackerId: string): Promise<void> {
  clearPullRequest(conn);
  for (let hasMore = true; hasMore; ) {
    const synced = await readSyncedTracker(conn, trackerId);
    hasMore =
      !!synced && ((await sendTracker(conn, trackerId)) || (await sendPhotosOf(conn, synced)));
  }
}
