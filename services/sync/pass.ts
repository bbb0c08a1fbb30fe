// What one run of each of the loop's jobs does, tracker by tracker.
import {
  generationOf,
  type Link,
  listLinkedIds,
  listUnpublished,
  moveCursor,
  updateLink,
} from "@/db/sync/links";
import { countQueue, type Selection } from "@/db/sync/queue";
import { retrySetAside } from "@/db/sync/strays";
import { isRefusal } from "@/protocol/errors";
import { resumeJoins } from "@/services/sharing/admission";
import { type Connection, commit, readLink, readLinks } from "@/services/sync/connection";
import { SyncError } from "@/services/sync/errors";
import { newestKey } from "@/services/sync/keyring";
import { isRefetching, isViewing } from "@/services/sync/membership";
import { mergeIntoSyncedCopy } from "@/services/sync/moveTracker";
import { fetchPhotosOf, reviewBlobs, sendPhotosOf } from "@/services/sync/photoTransfers";
import { loseTrackers } from "@/services/sync/pull";
import { type PushOutcome, push } from "@/services/sync/push";
import { retryUnread } from "@/services/sync/receive";
import { settleRemovedPhotos } from "@/services/sync/removedPhotos";
import { resealUnread } from "@/services/sync/resealUnread";
import { joinRestoredTrackers } from "@/services/sync/restoredTrackers";
import type { TrackerRetries } from "@/services/sync/retries";
import { settleMembers } from "@/services/sync/rotation";
import type { Fraction } from "@/services/sync/state";
import { isOwnedHere, publishNew, refreshAccess } from "@/services/sync/statements";
import { isContested } from "@/services/sync/trust";

/** Pushes in a row that may all be refused before the relay counts as failing. */
const FRUITLESS_ROUNDS = 5;
/** So that a new photo need not wait for a whole album to come down. */
const FETCHES_PER_TURN = 20;
/** Work that belongs to no one tracker. Each takes its turn, and fails, as if it were one. */
const RESTORED_ELSEWHERE = "restored";
const UNFINISHED_JOINS = "joins";
/** Refusals that the next pull explains. */
const OUT_OF_STEP = ["history_lost", "unknown_tracker", "conflict"] as const;

/** Once for each launch or sign-in: gives whatever was stuck another chance. */
export async function prepare(conn: Connection, retries: TrackerRetries): Promise<void> {
  if (conn.memory.isPrepared) return;
  const links = await readLinks(conn);
  for (const link of links) {
    const { trackerId } = link;
    await retries.attempt(trackerId, async () => {
      const lacksKey = !link.trust.isEnded && !(await newestKey(conn, link));
      await commit(conn, async (tx) => {
        await retrySetAside(tx, trackerId);
        if (lacksKey) await moveCursor(tx, trackerId, { revision: null });
      });
      await retryUnread(conn, link);
    });
  }
  conn.memory.isPrepared = links.every(({ trackerId }) => !retries.isWaiting(trackerId));
}

/** Deals with the refusals that are no failure, and lets the others through. */
async function handleRefusal(conn: Connection, error: unknown): Promise<"overQuota" | "handled"> {
  if (isRefusal(error, "over_quota")) return "overQuota";
  if (isRefusal(error, ...OUT_OF_STEP)) conn.memory.mustPull = true;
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
  const { memory } = conn;
  const outcomes = new Set<boolean | string | undefined>();
  async function attempt(trackerId: string) {
    const outcome = await work(trackerId).catch((error: unknown) => handleRefusal(conn, error));
    // Without a limit, a tracker that asks for a pull every time would keep the others from their turn.
    const name = `${trackerId}/${job}`;
    const pulls = memory.mustPull ? (memory.pullsInARow.get(name) ?? 0) + 1 : 0;
    memory.pullsInARow.set(name, pulls);
    if (pulls >= FRUITLESS_ROUNDS) throw new SyncError("relayFailed");
    return outcome;
  }
  await retries.round(async () => {
    for (const trackerId of trackerIds) {
      if (memory.mustPull) return false;
      outcomes.add(await retries.attempt(trackerId, () => attempt(trackerId)));
    }
    memory.overQuota[job] = outcomes.has("overQuota");
    return !memory.mustPull;
  });
  return outcomes.has(true);
}

/** Over quota, deletions still go, since they make room. */
async function pushWithinQuota(conn: Connection, link: Link, selection: Selection) {
  const { trackerId } = link;
  const isQueue = selection === "queued";
  const { sentSoFar } = conn.memory;
  const name = `${trackerId}/${isQueue}`;
  const before = sentSoFar.get(name) ?? 0;
  function report(turn: Fraction | null) {
    const progress = turn && { done: before + turn.done, total: before + turn.total };
    if (isQueue) conn.report({ upload: progress });
    else conn.report({ reencryption: progress && { ...progress, trackerId, of: "records" } });
  }
  let outcome: PushOutcome | null = null;
  try {
    outcome = await push(conn, link, selection, report);
    return outcome;
  } catch (error) {
    const current = isQueue && isRefusal(error, "over_quota") && (await readLink(conn, trackerId));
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
    if (isDone) await updateLink(tx, trackerId, { mustReseal: false });
  });
}

/** A fork to settle, a key to grant or a lost tracker to publish: only the owner's device can. */
function awaitsOwner(conn: Connection, link: Link) {
  const { trust, key, revision } = link;
  const isLost = revision === null && isRefetching(link);
  const isStuck = isContested(trust) || key?.generation !== trust.generation || isLost;
  return isStuck && !trust.isEnded && !isOwnedHere(conn, link);
}

/** Members first, then the queue, then records that are still under an old key. */
export async function sendTracker(conn: Connection, trackerId: string): Promise<boolean> {
  for (let fruitless = 0; fruitless < FRUITLESS_ROUNDS; ) {
    const link = await settleMembers(conn, trackerId);
    const isWaiting = !!link && awaitsOwner(conn, link);
    conn.memory.awaitingOwner[isWaiting ? "add" : "delete"](trackerId);
    if (!link || isRefetching(link) || conn.memory.mustPull) return false;
    let outcome = await pushWithinQuota(conn, link, "queued");
    if (!outcome) return false;

    if (outcome.settled + outcome.refused === 0) {
      if (await settleRemovedPhotos(conn, trackerId, !isViewing(link))) continue;
      if (!link.mustReseal) return false;
      outcome = await pushWithinQuota(conn, link, { sealedBefore: link.trust.generation });
      if (!outcome?.settled && !outcome?.refused) {
        await resealUnread(conn, link);
        await finishResealing(conn, trackerId);
        return false;
      }
    }
    if (outcome.isKeyStale) await refreshAccess(conn, trackerId);
    if (outcome.isCutShort || outcome.refused === 0) return true;
    fruitless = outcome.settled > 0 ? 0 : fruitless + 1;
  }
  throw new SyncError("relayFailed");
}

/** Publishes a tracker unless the relay has it already. */
export const publishOnce = (conn: Connection, trackerId: string): Promise<void> =>
  conn.memory.signing(async () => {
    if (!(await readLink(conn, trackerId))) await publishNew(conn, trackerId);
  });

/** Returns whether there may be more to send. */
export async function send(conn: Connection, retries: TrackerRetries): Promise<boolean> {
  const { ctx, master } = conn;
  const [unpublished, linked] = await ctx.db.read(async (session) => [
    await listUnpublished(session, master.userId),
    await listLinkedIds(session, master.userId),
  ]);
  const ids = [RESTORED_ELSEWHERE, ...linked, ...unpublished, UNFINISHED_JOINS];
  return forEachTracker(conn, "records", retries, ids, async (trackerId) => {
    if (trackerId === RESTORED_ELSEWHERE) return joinRestoredTrackers(conn).then(() => false);
    if (trackerId === UNFINISHED_JOINS) return resumeJoins(conn);
    if (unpublished.includes(trackerId)) {
      if (await commit(conn, (tx) => mergeIntoSyncedCopy(tx, trackerId))) return true;
      await publishOnce(conn, trackerId);
    }
    return sendTracker(conn, trackerId);
  });
}

/** Returns whether there may be more to send or to fetch. */
export async function movePhotos(conn: Connection, retries: TrackerRetries, onEach: () => void) {
  const linked = await conn.ctx.db.read((session) => listLinkedIds(session, conn.master.userId));
  return forEachTracker(conn, "photos", retries, linked, async (trackerId) => {
    const link = await readLink(conn, trackerId);
    if (!link || link.trust.isEnded || isRefetching(link)) return false;
    let hasMore = false;
    try {
      // Sending comes first, since this device may hold the only copy.
      hasMore = await sendPhotosOf(conn, link, onEach);
      if (link.mustReviewBlobs && !link.mustReseal && link.phase === "live") {
        hasMore = (await reviewBlobs(conn, link)) || hasMore;
      }
    } finally {
      hasMore = (await fetchPhotosOf(conn, trackerId, FETCHES_PER_TURN, onEach)) || hasMore;
    }
    return hasMore;
  });
}
