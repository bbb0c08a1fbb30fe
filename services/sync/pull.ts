import type { Link } from "@/db/sync/links";
import { moveCursor } from "@/db/sync/links";
import { isRefusal } from "@/protocol/errors";
import { RELAY_LIMITS } from "@/protocol/limits";
import type { PullPage, TrackerCursor } from "@/protocol/records";
import { leaveAgain } from "@/services/sharing/departures";
import { takeAccess } from "@/services/sync/access";
import { type Connection, commit, readLink, readLinks } from "@/services/sync/connection";
import { forgetKey } from "@/services/sync/keyring";
import { isViewing } from "@/services/sync/membership";
import { giveUpTracker } from "@/services/sync/offers";
import { receive } from "@/services/sync/receive";
import { doubtUploads, finishRefetches, startRefetches } from "@/services/sync/refetch";
import { reviewUnshared } from "@/services/sync/viewers";

/** The device's position in each tracker, as it will be once `moved` is stored. */
function cursorOf({ memory }: Connection, links: Link[], moved: PullPage["cursor"] = []) {
  const linked = links
    .filter(({ trackerId }) => !memory.denied.has(trackerId))
    .map(({ trackerId, revision, pulled, written }): TrackerCursor => {
      const next = moved.find((one) => one.trackerId === trackerId);
      return { trackerId, revision, written, pulled: next ? next.pulled : pulled };
    });
  return [...linked, ...memory.unproven.values()];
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

/**
 * Takes in all but the records. Returns the links, and the moves that are theirs: a tracker that was
 * passed over on earlier pages starts again from the beginning.
 */
async function takeHeadings(conn: Connection, page: PullPage, since: TrackerCursor[]) {
  const { unproven, denied } = conn.memory;
  for (const access of page.trackers) {
    const hasLeft = !(await readLink(conn, access.trackerId)) && (await leaveAgain(conn, access));
    if (!hasLeft) await takeAccess(conn, access);
  }
  await startRefetches(conn, page);
  const links = await readLinks(conn);
  const moves: PullPage["cursor"] = [];
  for (const move of page.cursor) {
    const { trackerId } = move;
    const link = links.find((one) => one.trackerId === trackerId);
    const from = since.find((one) => one.trackerId === trackerId)?.pulled ?? null;
    const isReset = page.resets.some((one) => one.trackerId === trackerId);
    if (!link || denied.has(trackerId)) unproven.set(trackerId, { ...move, written: null });
    else if (isReset || link.pulled === from) moves.push(move);
  }
  return { links, moves };
}

async function takeRecords(
  conn: Connection,
  page: PullPage,
  links: Link[],
  moves: PullPage["cursor"],
) {
  for (const link of links) {
    const { trackerId } = link;
    const records = page.records.filter((record) => record.trackerId === trackerId);
    const move = moves.find((one) => one.trackerId === trackerId);
    if (records.length === 0 && (!move || move.pulled === link.pulled)) continue;
    await receive(
      conn,
      link,
      records,
      move &&
        ((tx, isLast) => moveCursor(tx, trackerId, { pulled: isLast ? move.pulled : move.begun })),
    );
    conn.memory.absentPhotos.delete(trackerId);
  }
}

interface PullOptions {
  /** Lets the relay hold the first request until something changes. */
  wait?: boolean;
  signal?: AbortSignal;
}

/** Pulls until the relay has no more, fetching each page while the one before is stored. */
export async function pull(conn: Connection, { wait, signal }: PullOptions = {}): Promise<boolean> {
  function request(since: TrackerCursor[], seconds = 0) {
    const answer = conn.relay.pull({ since, wait: seconds }, signal);
    // It is awaited later, or never if the page before it fails.
    answer.catch(() => {});
    return { since, answer };
  }

  if (!wait) await doubtUploads(conn);
  let next = request(cursorOf(conn, await readLinks(conn)), wait ? RELAY_LIMITS.waitSeconds : 0);
  let hasNews = false;
  let done = 0;
  try {
    for (;;) {
      const { since, answer } = next;
      const page = await answer.catch(async (error: unknown) => {
        if (isRefusal(error, "no_access") && (await loseTrackers(conn, error.trackerIds)))
          return null;
        throw error;
      });
      if (!page) {
        next = request(cursorOf(conn, await readLinks(conn)));
        continue;
      }
      const { links, moves } = await takeHeadings(conn, page, since);
      const mustRestart = page.cursor.some(
        (move) => !moves.includes(move) && !conn.memory.unproven.has(move.trackerId),
      );
      const goesOn = page.more || mustRestart;
      if (goesOn) next = request(cursorOf(conn, links, moves));
      if (page.more)
        conn.report({ download: { done, total: done + page.records.length + page.remaining } });
      await takeRecords(conn, page, links, moves);
      done += page.records.length;
      hasNews ||= page.cursor.length + page.trackers.length + page.unknown.length > 0;
      if (goesOn) continue;
      if (hasNews && links.some(isViewing)) await reviewUnshared(conn);
      return (await finishRefetches(conn, links, page.unknown)) || hasNews;
    }
  } finally {
    conn.report({ download: null });
  }
}
