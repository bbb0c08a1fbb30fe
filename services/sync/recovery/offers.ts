// Entries that can no longer go to their tracker are offered back to the user, with their photos.

import { dequal } from "dequal";
import type { Entry } from "@/constants/model";
import type { Identity, Session, Transaction } from "@/db/database";
import { findRow } from "@/db/records";
import { type EntryRow, entries, type PhotoRow } from "@/db/schema/records";
import type { NoticeKind, OfferedEntry, OfferedPhoto } from "@/db/schema/sync";
import { dropNotice, updateNotice } from "@/db/sync/notices";
import {
  countOffered,
  listEntriesToOffer,
  listPhotosToOffer,
  listPhotosWithFiles,
  type OfferScope,
} from "@/db/sync/offers";
import { listHeldPhotos, listReplacedRows } from "@/db/sync/replaced";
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

export const isOffRelay = (row: EntryRow | PhotoRow) => row.dirty || row.relayNonce === null;

/**
 * The entries and photos within `scope`, and all unsent photos. With `author`, also the entries that
 * this user logged and the photos that this device added, which no other device may have fetched.
 */
export async function collectOffer(
  session: Session,
  trackerId: string,
  scope: OfferScope,
  author?: Identity,
): Promise<OfferedEntry[]> {
  const files = new Map(
    (await listPhotosWithFiles(session, trackerId)).map((row) => [row.id, row]),
  );
  const offered = new Map<string, OfferedEntry>();
  const offer = (entry: Entry, isUnsent: boolean): OfferedEntry => {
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

async function collectReplaced(session: Session, trackerId: string): Promise<OfferedEntry[]> {
  const offered: OfferedEntry[] = [];
  for (const { id, kind, recordId, content } of await listReplacedRows(session, trackerId)) {
    if (kind !== "entry") continue;
    const entry = plainEntry({ ...content, id: recordId, trackerId } as Entry);
    const held = (await listHeldPhotos(session, id)).map((one) => ({ ...one, id: one.photoId }));
    const inOrder = entry.photoIds.map((photoId) => held.find((one) => one.id === photoId));
    offered.push({ entry, photos: filesOf(inOrder), isUnsent: true });
  }
  return offered;
}

/**
 * An entry with no content of its own is not offered if a replaced version already offers its
 * photos.
 */
function isCoveredBy(replaced: OfferedEntry[], { entry, photos: files }: OfferedEntry) {
  const isBare = entry.photoIds.length === 0 && entry.note === "" && dequal(entry.values, {});
  const isHeld = ({ localPath }: OfferedPhoto) =>
    replaced.some((version) => version.photos.some((held) => held.localPath === localPath));
  return isBare && files.length > 0 && files.every(isHeld);
}

/** For a tracker that is leaving the device: what `author` logged, and versions that lost a conflict. */
export async function collectLastOffer(session: Session, trackerId: string, author?: Identity) {
  const replaced = await collectReplaced(session, trackerId);
  const own = await collectOffer(session, trackerId, "queued", author);
  return [...own.filter((one) => !isCoveredBy(replaced, one)), ...replaced];
}

/** Ends a notice's work. With nothing on offer, it stays only if it has something else to tell. */
export async function showOffer(tx: Transaction, id: string, kind: NoticeKind): Promise<void> {
  const counts = await countOffered(tx, id);
  if (counts.offeredCount > 0) await updateNotice(tx, id, { ...counts, kind, work: null });
  else if (kind !== "lostAccess" && kind !== "leftBehind") await dropNotice(tx, id);
  else await updateNotice(tx, id, { tracker: null, work: null });
}
