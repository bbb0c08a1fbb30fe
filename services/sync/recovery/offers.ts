// Entries that can no longer go to their tracker are offered back to the user, with their photos.

import { dequal } from "dequal";
import type { Entry } from "@/constants/model";
import type { Identity, Session, Transaction } from "@/db/database";
import { findRow } from "@/db/records";
import { type EntryRow, entries, type PhotoRow } from "@/db/schema/records";
import type { OfferedPhoto } from "@/db/schema/sync";
import { addNotice, type Offered } from "@/db/sync/notices";
import {
  listEntriesToOffer,
  listPhotosToOffer,
  listPhotosWithFiles,
  type OfferScope,
} from "@/db/sync/offers";
import { listHeldPhotos, listReplacedRows } from "@/db/sync/replaced";
import { findSyncedTracker, formerGenerations, formerKey } from "@/db/sync/syncedTrackers";
import { removeTrackerRows } from "@/db/sync/wholeTrackers";
import { findTracker } from "@/db/trackers";
import { momentAt } from "@/utils/time";

type PhotoFile = { [Name in keyof OfferedPhoto]: OfferedPhoto[Name] | null };

const filesOf = (found: (PhotoFile | undefined)[]): OfferedPhoto[] =>
  found.flatMap((photo) =>
    photo?.localPath
      ? {
          id: photo.id ?? undefined,
          localPath: photo.localPath,
          width: photo.width ?? 0,
          height: photo.height ?? 0,
        }
      : [],
  );

export function plainEntry(row: Entry): Entry {
  const { id, trackerId, occurredAt, endedAt, utcOffset, values, note, photoIds, skipped } = row;
  const content = { occurredAt, endedAt, utcOffset, values, note, photoIds, skipped };
  return {
    id,
    trackerId,
    ...content,
    pauses: row.pauses,
    plannedFor: row.plannedFor,
    loggedBy: null,
  };
}

/** For a photo whose entry has been deleted under it. */
const bareEntry = ({ entryId: id, trackerId, updatedAt }: PhotoRow): Entry => ({
  id,
  trackerId,
  ...momentAt(updatedAt),
  endedAt: null,
  pauses: null,
  plannedFor: null,
  values: {},
  note: "",
  photoIds: [],
  skipped: false,
  loggedBy: null,
});

const isOffRelay = (row: EntryRow | PhotoRow) => row.dirty || row.relayNonce === null;

/**
 * The entries and photos within `scope`, and all unsent photos. With `author`, also the entries that
 * this user logged and the photos that this device added, which no other device may have fetched.
 */
export async function collectOffer(
  session: Session,
  trackerId: string,
  scope: OfferScope,
  author?: Identity,
): Promise<Offered[]> {
  const files = new Map(
    (await listPhotosWithFiles(session, trackerId)).map((row) => [row.id, row]),
  );
  const offered = new Map<string, Offered>();
  const offer = (entry: Entry, isUnsent: boolean): Offered => {
    const listed = filesOf(entry.photoIds.map((id) => files.get(id)));
    const one = { entry: plainEntry(entry), photos: listed, isUnsent };
    offered.set(entry.id, one);
    return one;
  };

  for (const row of await listEntriesToOffer(session, trackerId, scope, author?.userId ?? null)) {
    offer(row, isOffRelay(row));
  }
  for (const photo of await listPhotosToOffer(
    session,
    trackerId,
    scope,
    author?.deviceId ?? null,
  )) {
    const row = await findRow(session, entries, trackerId, photo.entryId);
    const one =
      offered.get(photo.entryId) ?? offer(row && !row.deleted ? row : bareEntry(photo), false);
    // It may belong to an edit that lost a conflict on another device.
    if (!one.entry.photoIds.includes(photo.id)) one.photos.push(...filesOf([photo]));
    one.isUnsent ||= isOffRelay(photo) || photo.uploadState !== "uploaded";
  }
  return [...offered.values()];
}

export const hasUnsentWork = async (session: Session, trackerId: string) =>
  (await collectOffer(session, trackerId, "queued")).length > 0;

async function collectReplaced(session: Session, trackerId: string): Promise<Offered[]> {
  const offered: Offered[] = [];
  for (const { id, kind, recordId, content } of await listReplacedRows(session, trackerId)) {
    if (kind !== "entry") continue;
    const entry = plainEntry({ ...content, id: recordId, trackerId } as Entry);
    offered.push({ entry, photos: filesOf(await listHeldPhotos(session, id)), isUnsent: true });
  }
  return offered;
}

/**
 * An entry with no content of its own is not offered if a replaced version already offers its
 * photos.
 */
function isCoveredBy(replaced: Offered[], { entry, photos: files }: Offered) {
  const isBare = entry.photoIds.length === 0 && entry.note === "" && dequal(entry.values, {});
  const isHeld = ({ localPath }: OfferedPhoto) =>
    replaced.some((version) => version.photos.some((held) => held.localPath === localPath));
  return isBare && files.length > 0 && files.every(isHeld);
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
  const tracker = await findTracker(tx, trackerId);
  const synced = await findSyncedTracker(tx, trackerId);
  const replaced = await collectReplaced(tx, trackerId);
  const own = await collectOffer(tx, trackerId, "queued", {
    deviceId: tx.identity.deviceId,
    userId: synced?.userId ?? null,
  });
  const offered = [...own.filter((one) => !isCoveredBy(replaced, one)), ...replaced];
  if (tracker && (offered.length > 0 || why !== "left")) {
    const people = tracker.ownerLabel ? [tracker.ownerLabel] : [];
    await addNotice(tx, why, tracker, { people, offer: { tracker, offered } });
  }
  const trust = synced?.trust;
  if (trust) {
    const seen = Math.max(trust.generation, trust.rivalGeneration);
    await formerGenerations.set(tx, {
      ...(await formerGenerations.get(tx)),
      [formerKey(trackerId, trust.ownerKey)]: seen,
    });
  }
  await removeTrackerRows(tx, trackerId);
}
