import type { Session, Transaction } from "@/db/database";
import { selectRows } from "@/db/rows";
import { type PhotoRow, photos } from "@/db/schema/records";

// Each starts with the condition of a partial index.
export const PHOTOS_TO_SEND = "deleted = 0 and uploadState != 'uploaded' and localPath is not null";
export const PHOTOS_TO_FETCH = "deleted = 0 and localPath is null";
export const PHOTOS_REMOVED = "deleted = 1 and (dirty = 1 or localPath is not null)";

const idsOf = async ({ query }: Session, clause: string, trackerId: string) =>
  (await query(`select id from photos where trackerId = ? and ${clause}`, [trackerId])).map(
    ([id]) => String(id),
  );

/** Those whose own record the relay has, unless their entry has yet to reach it. */
export const listPhotosToSend = (session: Session, trackerId: string) =>
  idsOf(
    session,
    `${PHOTOS_TO_SEND} and dirty = 0 and relayNonce is not null and not exists (
       select 1 from entries e
       where e.id = photos.entryId and e.trackerId = photos.trackerId and e.relayNonce is null
         and (e.deleted = 0 or e.dirty = 1))`,
    trackerId,
  );

/** The latest to arrive comes first. */
export const listPhotosToFetch = (session: Session, trackerId: string) =>
  idsOf(session, `${PHOTOS_TO_FETCH} order by rowid desc`, trackerId);

export const listUploadedPhotos = (session: Session, trackerId: string) =>
  idsOf(session, "deleted = 0 and uploadState = 'uploaded' and localPath is not null", trackerId);

/** Trackers with a photo that went up and whose record has yet to follow it. */
export const listUnconfirmedUploads = async ({ query }: Session) =>
  (
    await query(
      "select distinct trackerId from photos where dirty = 1 and deleted = 0 and uploadState = 'uploaded'",
      [],
    )
  ).map(([trackerId]) => String(trackerId));

/** Deleted photos that still hold a file, or whose tombstone is unsent. */
export const listRemovedPhotos = (session: Session, trackerId: string) =>
  selectRows(session, photos, `where trackerId = ? and ${PHOTOS_REMOVED}`, [trackerId]);

type Transfer = Partial<Pick<PhotoRow, "localPath" | "blobUrl" | "uploadState"> & { dirty: 1 }>;

/** Changes what is this device's own, and nothing once the photo is deleted. */
export async function notePhoto(tx: Transaction, trackerId: string, id: string, state: Transfer) {
  const names = Object.keys(state).map((name) => `${name} = ?`);
  await tx.query(`update photos set ${names} where id = ? and trackerId = ? and deleted = 0`, [
    ...Object.values(state),
    id,
    trackerId,
  ]);
  tx.touch("photos", trackerId);
}
