import type { Link } from "@/db/sync/links";
import { moveCursor } from "@/db/sync/links";
import { isRefusal } from "@/protocol/errors";
import { RELAY_LIMITS } from "@/protocol/limits";
import type { PullPage, TrackerCursor } from "@/protocol/records";
import { leaveAgain } from "@/services/sharing/departures";
import { settleRejoined } from "@/services/sharing/rejoin";
import { takeAccess } from "@/services/sync/access";
import { type Connection, commit, readLink, readLinks } from "@/services/sync/connection";
import { forgetKey } from "@/services/sync/keyring";
import { isViewing } from "@/services/sync/membership";
import { giveUpTracker } from "@/services/sync/offers";
import { receive } from "@/services/sync/receive";
import { doubtUploads, finishRefetches, startRefetches } from "@/services/sync/refetch";
import type { TrackerRetries } from "@/services/sync/retries";
import { reviewUnshared } from "@/services/sync/viewers";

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
  { memory }: Connection,
  { skipped }: PullOptions,
  links: Link[],
  moved: PullPage["cursor"] = [],
) {
  const cursors = new Map<string, TrackerCursor | null>(memory.unproven);
  for (const { trackerId, revision, pulled, written } of links) {
    if (memory.denied.has(trackerId)) continue;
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

/** Only someone else's tracker is ever removed. False if the refusal names nothing that was asked for. */
export async function loseTrackers(conn: Connection, trackerIds: string[]): Promise<boolean> {
  const { memory, master } = conn;
  let isNews = false;
  for (const trackerId of trackerIds) {
    const link = await readLink(conn, trackerId);
    const wasUnproven = memory.unproven.delete(trackerId);
    if (!link) isNews ||= wasUnproven;
    else if (link.trust.ownerKey === master.identity.signingKey) {
      isNews ||= !memory.denied.has(trackerId);
      memory.denied.add(trackerId);
    } else {
      await commit(conn, (tx) => giveUpTracker(tx, trackerId, "lostAccess"));
      memory.losses++;
      memory.awaitingOwner.delete(trackerId);
      await forgetKey(conn.ctx, link);
      isNews = true;
    }
  }
  return isNews;
}

/** False if the refusal names no tracker that was asked for. */
async function takeLosses(conn: Connection, options: PullOptions, trackerIds: string[]) {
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
async function takeTrackerNews(conn: Connection, options: PullOptions, page: PullPage) {
  for (const access of page.trackers) {
    await forTracker(options, page, access.trackerId, async () => {
      const isNew = !(await readLink(conn, access.trackerId));
      if (!(isNew && (await leaveAgain(conn, access)))) await takeAccess(conn, access);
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
 * The page's new positions that follow on from the stored ones. A tracker that was passed over on
 * earlier pages has none, and must be asked for again from its beginning.
 */
function sortMoves(
  { memory }: Connection,
  { skipped }: PullOptions,
  { page, since, links }: { page: PullPage; since: TrackerCursor[]; links: Link[] },
) {
  const moves: PullPage["cursor"] = [];
  let mustAskAgain = false;
  for (const move of page.cursor) {
    const { trackerId } = move;
    const link = links.find((one) => one.trackerId === trackerId);
    const from = since.find((one) => one.trackerId === trackerId)?.pulled ?? null;
    const isReset = page.resets.some((one) => one.trackerId === trackerId);
    const unstored = { ...move, written: null };
    if (skipped.has(trackerId)) skipped.set(trackerId, unstored);
    else if (!link || memory.denied.has(trackerId)) memory.unproven.set(trackerId, unstored);
    else if (isReset || link.pulled === from) moves.push(move);
    else mustAskAgain = true;
  }
  return { moves, mustAskAgain };
}

async function takeRecords(
  conn: Connection,
  options: PullOptions,
  { page, links, moves }: { page: PullPage; links: Link[]; moves: PullPage["cursor"] },
) {
  for (const link of links) {
    const { trackerId } = link;
    const records = [...page.records, ...(page.otherRecords ?? [])].filter(
      (record) => record.trackerId === trackerId,
    );
    const move = moves.find((one) => one.trackerId === trackerId);
    if (records.length === 0 && (!move || move.pulled === link.pulled)) continue;
    await forTracker(options, page, trackerId, () =>
      receive(
        conn,
        link,
        records,
        move &&
          ((tx, isLast) =>
            moveCursor(tx, trackerId, { pulled: isLast ? move.pulled : move.begun })),
      ),
    );
    if (records.length > 0) conn.memory.absentPhotos.delete(trackerId);
  }
}

/** Pulls until the relay has no more, fetching each page while the one before is stored. */
export async function pull(conn: Connection, options: PullOptions): Promise<boolean> {
  const { wait, signal, retries, skipped } = options;
  function request(links: Link[], moved: PullPage["cursor"] = [], seconds = 0) {
    const since = cursorOf(conn, options, links, moved);
    const answer = conn.relay.pull({ since, wait: seconds, anyKind: true }, signal);
    // It is awaited later, or never if the page before it fails.
    answer.catch(() => {});
    return { since, answer };
  }

  for (const trackerId of [...skipped.keys()]) {
    if (!retries.isWaiting(trackerId)) skipped.delete(trackerId);
  }
  if (!wait) await doubtUploads(conn);
  let next = request(await readLinks(conn), [], wait ? RELAY_LIMITS.waitSeconds : 0);
  let hasNews = false;
  let done = 0;
  try {
    for (;;) {
      const { since, answer } = next;
      const page = await answer.catch(async (error: unknown) => {
        if (isRefusal(error, "no_access") && (await takeLosses(conn, options, error.trackerIds)))
          return null;
        throw error;
      });
      if (!page) {
        next = request(await readLinks(conn));
        continue;
      }
      await takeTrackerNews(conn, options, page);
      const links = await readLinks(conn);
      const { moves, mustAskAgain } = sortMoves(conn, options, { page, since, links });
      const goesOn = page.more || mustAskAgain;
      if (goesOn) next = request(links, moves);
      if (page.more)
        conn.report({ download: { done, total: done + page.records.length + page.remaining } });
      await takeRecords(conn, options, { page, links, moves });
      done += page.records.length;
      hasNews ||= page.cursor.length + page.trackers.length + page.unknown.length > 0;
      if (goesOn) continue;
      const complete = links.filter(({ trackerId }) => !skipped.has(trackerId));
      if (hasNews && complete.some(isViewing)) await reviewUnshared(conn);
      hasNews = (await finishRefetches(conn, complete, page.unknown)) || hasNews;
      if (hasNews && skipped.size === 0) await settleRejoined(conn);
      return hasNews;
    }
  } finally {
    conn.report({ download: null });
  }
}
