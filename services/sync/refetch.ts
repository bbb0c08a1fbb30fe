// Absence never deletes: when the relay has lost this device's place, everything is pulled again
// and what never comes is sent back.
import type { Entry } from "@/constants/model";
import type { Session, Transaction } from "@/db/database";
import { findLink, type Link, listLinks, moveCursor, updateLink } from "@/db/sync/links";
import { listUnconfirmedUploads } from "@/db/sync/photos";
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
import { accountSetting, lastSyncSetting } from "@/services/account/store";
import type { Context } from "@/services/context";
import { type Connection, commit, readLink } from "@/services/sync/connection";
import { asksAboutOldEntries, isRefetching } from "@/services/sync/membership";

export async function startRefetch(tx: Transaction, link: Link, hasExpired: boolean) {
  const away = tx.now - ((await lastSyncSetting.get(tx)) ?? tx.now);
  const wasOld = link.phase === "refetchingOld" || link.phase === "asking";
  const isOld = hasExpired || wasOld || away > LIFETIMES.tombstone;
  await forgetRelayCopies(tx, link.trackerId);
  await moveCursor(tx, link.trackerId, { pulled: null, written: null });
  await updateLink(tx, link.trackerId, { phase: isOld ? "refetchingOld" : "refetching" });
}

export async function startRefetches(conn: Connection, { resets, unknown }: PullPage) {
  conn.memory.refetches += resets.length + unknown.length;
  for (const { trackerId, reason } of resets) {
    const link = await readLink(conn, trackerId);
    if (link) await commit(conn, (tx) => startRefetch(tx, link, reason === "expired"));
  }
  for (const trackerId of unknown) {
    conn.memory.unproven.delete(trackerId);
    const link = await readLink(conn, trackerId);
    if (!link) continue;
    await commit(conn, async (tx) => {
      if (link.pulled || link.written || !isRefetching(link)) await startRefetch(tx, link, false);
      await moveCursor(tx, trackerId, { revision: null });
      await updateLink(tx, trackerId, { mustPublish: true });
    });
  }
}

/** A restore between a blob's upload and its record loses no write that this device knows of. */
export async function doubtUploads(conn: Connection): Promise<void> {
  for (const trackerId of await conn.ctx.db.read(listUnconfirmedUploads)) {
    await commit(conn, (tx) => updateLink(tx, trackerId, { mustReviewBlobs: true }));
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
  await updateLink(tx, trackerId, { hasUnshared });
}

/** Queues whatever the relay lacks and the user's role may send. */
export async function resume(tx: Transaction, trackerId: string) {
  await sendBack(tx, trackerId, RECORD_KINDS);
  await updateLink(tx, trackerId, { phase: "live", mustReviewBlobs: true });
}

/** For when a pull has reached the end. Returns whether any refetch ended. */
export async function finishRefetches(conn: Connection, links: Link[], unknown: string[]) {
  const ended = links.filter((link) => isRefetching(link) && !unknown.includes(link.trackerId));
  for (const { trackerId, phase } of ended) {
    await commit(conn, async (tx) => {
      const mustAsk = phase === "refetchingOld" && (await countMissingEntries(tx, trackerId)) > 0;
      if (!mustAsk) return resume(tx, trackerId);
      await sendBack(tx, trackerId, ["tracker", "field"]);
      await updateLink(tx, trackerId, { phase: "asking" });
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

/** Watch `links`. */
export async function listOldEntriesQuestions(session: Session): Promise<OldEntriesQuestion[]> {
  const account = await accountSetting.get(session);
  const questions: OldEntriesQuestion[] = [];
  const links = account ? await listLinks(session, account.userId) : [];
  for (const { trackerId } of links.filter(asksAboutOldEntries)) {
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
    if ((await findLink(tx, trackerId))?.phase !== "asking") return;
    if (answer === "keep") return resume(tx, trackerId);
    await trashMissing(tx, trackerId);
    await updateLink(tx, trackerId, { phase: "live", mustReviewBlobs: true });
  });
