// Takes entries out of a tracker and into an offer. Those with no photos go in slices, and a last
// transaction takes the rest. A small tracker needs only that one.
import type { Identity, Transaction } from "@/db/database";
import type { Collecting, NoticeKind, OfferedEntry } from "@/db/schema/sync";
import {
  addNotice,
  dropNotice,
  listNoticesWithWork,
  type NoticeRow,
  updateNotice,
} from "@/db/sync/notices";
import {
  insertOffered,
  listEntriesWithoutPhotos,
  OFFER_SLICE,
  type OfferScope,
} from "@/db/sync/offers";
import {
  findSyncedTracker,
  formerGenerations,
  formerKey,
  updateSyncState,
} from "@/db/sync/syncedTrackers";
import { dropEntries, dropUnsharedRows, hasUnsharedRows, withdrawEdits } from "@/db/sync/unshared";
import { hideTracker, removeTrackerRows } from "@/db/sync/wholeTrackers";
import { findTracker } from "@/db/trackers";
import {
  collectLastOffer,
  collectOffer,
  isOffRelay,
  plainEntry,
  showOffer,
} from "@/services/sync/recovery/offers";
import { startRefetch } from "@/services/sync/recovery/refetch";

interface Removal {
  /** Null takes every entry. */
  scope: OfferScope | null;
  removeSlice(tx: Transaction, trackerId: string, entryIds: string[]): Promise<void>;
  removeRest(tx: Transaction, trackerId: string): Promise<void>;
}

const WHOLE_TRACKER: Removal = {
  scope: null,
  removeSlice: dropEntries,
  removeRest: removeTrackerRows,
};

const PART_OF_TRACKER: Partial<Record<NoticeKind, Removal>> = {
  // Re-encryption then brings the relay's copy of each record.
  madeViewer: {
    scope: "unsentEdits",
    removeSlice: withdrawEdits,
    async removeRest(tx, trackerId) {
      await withdrawEdits(tx, trackerId);
      await updateSyncState(tx, trackerId, { hasUnshared: await hasUnsharedRows(tx, trackerId) });
    },
  },
  matchedOthers: {
    scope: "unshared",
    removeSlice: dropEntries,
    async removeRest(tx, trackerId) {
      await dropUnsharedRows(tx, trackerId);
      const synced = await findSyncedTracker(tx, trackerId);
      if (synced) await startRefetch(tx, synced, false);
    },
  },
};

export async function takeOutSlice(tx: Transaction, notice: NoticeRow, work: Collecting) {
  const { id, kind, trackerId } = notice;
  const { from, author } = work;
  const { scope, removeSlice, removeRest } = PART_OF_TRACKER[kind] ?? WHOLE_TRACKER;
  const rows = await listEntriesWithoutPhotos(tx, trackerId, scope, from);
  const last = rows[OFFER_SLICE - 1];
  if (last) {
    const offered = rows
      .filter((row) => scope || row.dirty || (row.loggedBy && row.loggedBy === author?.userId))
      .map(
        (row): OfferedEntry => ({ entry: plainEntry(row), photos: [], isUnsent: isOffRelay(row) }),
      );
    await insertOffered(tx, id, offered);
    await removeSlice(
      tx,
      trackerId,
      rows.map((row) => row.id),
    );
    return updateNotice(tx, id, { work: { ...work, from: last.occurredAt } });
  }
  const rest = scope ? collectOffer(tx, trackerId, scope) : collectLastOffer(tx, trackerId, author);
  await insertOffered(tx, id, await rest);
  await removeRest(tx, trackerId);
  // The user never saw a tracker whose record had not arrived.
  return notice.tracker ? showOffer(tx, id, kind) : dropNotice(tx, id);
}

/** Does the first slice. After the commit, `finishOffers` does any others. */
export async function startTakingOut(
  tx: Transaction,
  trackerId: string,
  why: NoticeKind,
  author?: Identity,
): Promise<void> {
  const tracker = await findTracker(tx, trackerId);
  const people = author && tracker?.ownerLabel ? [tracker.ownerLabel] : [];
  const work: Collecting = { type: "collect", from: Number.MIN_SAFE_INTEGER, author };
  const about = tracker ?? { id: trackerId, name: "" };
  await takeOutSlice(tx, await addNotice(tx, why, about, { people, tracker, work }), work);
}

/**
 * Takes someone else's tracker off this device. It offers back what is unsent, and all that the user
 * logged: a restore may have erased that or may yet, and only the relay could say otherwise.
 */
export async function removeSharedTracker(
  tx: Transaction,
  trackerId: string,
  why: "lostAccess" | "left" | "leftBehind",
): Promise<void> {
  const isRemovingIt = (one: NoticeRow) =>
    one.trackerId === trackerId && one.work?.type === "collect" && !PART_OF_TRACKER[one.kind];
  if ((await listNoticesWithWork(tx)).some(isRemovingIt)) return;
  const synced = await findSyncedTracker(tx, trackerId);
  const trust = synced?.trust;
  if (trust) {
    const seen = Math.max(trust.generation, trust.rivalGeneration);
    await formerGenerations.set(tx, {
      ...(await formerGenerations.get(tx)),
      [formerKey(trackerId, trust.ownerKey)]: seen,
    });
  }
  await startTakingOut(tx, trackerId, why, { ...tx.identity, userId: synced?.userId ?? null });
  await hideTracker(tx, trackerId);
}
