import { and, desc, eq, getTableColumns, lte, sql } from "drizzle-orm";
import type { Session, Transaction } from "@/db/database";
import { type Author, heldPhotos, replacedVersions } from "@/db/schema/versions";

export type ReplacedRow = typeof replacedVersions.$inferSelect;
type NewVersion = Omit<ReplacedRow, "id" | "replacedAt" | "author" | "isConflict"> & {
  author?: Author | null;
  isConflict?: boolean;
};

export const replacedIdOf = (
  version: Pick<ReplacedRow, "trackerId" | "recordId" | "editedAt" | "authorDeviceId">,
): string =>
  [version.trackerId, version.recordId, version.editedAt, version.authorDeviceId].join("/");

/** Keeping one version twice keeps it once. */
export async function keepReplaced(tx: Transaction, version: NewVersion, photoIds: string[]) {
  const { trackerId, kind, recordId, editedAt, authorDeviceId, author } = version;
  const id = replacedIdOf(version);
  // Plain SQL, since one pull can replace thousands of entries.
  await tx.query(
    `insert into replacedVersions
       (id, trackerId, kind, recordId, content, editedAt, authorDeviceId, author, replacedAt, isConflict)
     values (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
     on conflict do update set
       isConflict = isConflict or excluded.isConflict, replacedAt = excluded.replacedAt`,
    [
      id,
      trackerId,
      kind,
      recordId,
      JSON.stringify(version.content),
      editedAt,
      authorDeviceId,
      author ? JSON.stringify(author) : null,
      tx.now,
      Number(version.isConflict ?? true),
    ],
  );
  if (photoIds.length > 0) {
    await tx.query(
      `insert or ignore into heldPhotos (replacedId, photoId, localPath, width, height)
       select ?, listed.value, p.localPath, p.width, p.height
       from json_each(?) listed left join photos p on p.id = listed.value and p.trackerId = ?`,
      [id, JSON.stringify(photoIds), trackerId],
    );
  }
  tx.touch("replacedVersions", trackerId);
}

const isConflict = eq(replacedVersions.isConflict, true);
const ofRecord = (trackerId: string, recordId: string) =>
  and(eq(replacedVersions.trackerId, trackerId), eq(replacedVersions.recordId, recordId));

/** The conflicts that wait for the user, newest first. */
export function listReplacedRows({ orm }: Session, trackerId?: string) {
  const {
    author: _author,
    isConflict: _isConflict,
    ...columns
  } = getTableColumns(replacedVersions);
  // The unary plus keeps SQLite on the index of conflicts, which are few among a tracker's versions.
  const inTracker = trackerId ? sql`+${replacedVersions.trackerId} = ${trackerId}` : undefined;
  return orm
    .select(columns)
    .from(replacedVersions)
    .where(and(isConflict, inTracker))
    .orderBy(desc(replacedVersions.replacedAt));
}

export type ConflictRow = Awaited<ReturnType<typeof listReplacedRows>>[number];

/** The last one to be replaced comes first. */
export const listVersionsOf = ({ orm }: Session, trackerId: string, recordId: string) =>
  orm
    .select()
    .from(replacedVersions)
    .where(ofRecord(trackerId, recordId))
    .orderBy(desc(replacedVersions.replacedAt), desc(sql`rowid`));

export const countVersionsOf = ({ orm }: Session, trackerId: string, recordId: string) =>
  orm.$count(replacedVersions, ofRecord(trackerId, recordId));

export const findReplaced = async ({ orm }: Session, id: string) =>
  (await orm.select().from(replacedVersions).where(eq(replacedVersions.id, id)))[0];

export const listHeldPhotos = ({ orm }: Session, replacedId: string) =>
  orm.select().from(heldPhotos).where(eq(heldPhotos.replacedId, replacedId));

export async function dropReplaced(tx: Transaction, { id, trackerId }: ConflictRow) {
  await tx.orm.delete(replacedVersions).where(eq(replacedVersions.id, id));
  tx.touch("replacedVersions", trackerId);
}

/** Turns a conflict into an ordinary earlier version, whose time to expiry starts here. */
export async function closeConflict(tx: Transaction, { id, trackerId }: ConflictRow) {
  await tx.orm
    .update(replacedVersions)
    .set({ isConflict: false, replacedAt: tx.now })
    .where(eq(replacedVersions.id, id));
  tx.touch("replacedVersions", trackerId);
}

/** Drops a record's earlier versions, but for the conflicts that still wait for the user. */
export async function dropVersionsOf(tx: Transaction, trackerId: string, recordId: string) {
  await tx.query(
    "delete from replacedVersions where trackerId = ? and recordId = ? and +isConflict = 0",
    [trackerId, recordId],
  );
  tx.touch("replacedVersions", trackerId);
}

export async function dropVersionsBefore(tx: Transaction, instant: number) {
  await tx.orm
    .delete(replacedVersions)
    .where(and(eq(replacedVersions.isConflict, false), lte(replacedVersions.replacedAt, instant)));
  tx.touch("replacedVersions");
}

const IN_TRACKER = "(select trackerId from replacedVersions where id = replacedId) = ?";

/** Gives a photo that has just been fetched to the versions that list it. */
export async function holdPhotoFile(
  tx: Transaction,
  photo: { trackerId: string; id: string; localPath: string; width: number; height: number },
) {
  await tx.query(
    `update heldPhotos set localPath = ?, width = ?, height = ?
     where photoId = ? and localPath is null and ${IN_TRACKER}`,
    [photo.localPath, photo.width, photo.height, photo.id, photo.trackerId],
  );
  tx.touch("photos", photo.trackerId);
}

/** For a deleted photo that the relay does not have. */
export async function stopAwaitingPhoto(tx: Transaction, trackerId: string, photoId: string) {
  await tx.query(
    `delete from heldPhotos where photoId = ? and localPath is null and ${IN_TRACKER}`,
    [photoId, trackerId],
  );
}

/** Deleted photos that a version lists and this device never fetched. */
export async function listAwaitedPhotos({ query }: Session, trackerId: string) {
  const rows = await query(
    `select distinct h.photoId from heldPhotos h cross join photos p
     where h.localPath is null and p.id = h.photoId and p.trackerId = ? and p.deleted = 1`,
    [trackerId],
  );
  return rows.map(([id]) => String(id));
}

/** The files that any version of an entry holds. */
export const listHeldFiles = ({ orm }: Session, trackerId: string, entryId: string) =>
  orm
    .select(getTableColumns(heldPhotos))
    .from(replacedVersions)
    .innerJoin(heldPhotos, eq(heldPhotos.replacedId, replacedVersions.id))
    .where(and(ofRecord(trackerId, entryId), sql`${heldPhotos.localPath} is not null`));
