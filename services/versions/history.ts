import type { Session } from "@/db/database";
import { findRow } from "@/db/records";
import { entries } from "@/db/schema/records";
import type { Author } from "@/db/schema/versions";
import { listVersionsOf } from "@/db/sync/replaced";
import type { PhotoDraft } from "@/services/logging/entries";
import { authorOf, versionIdOf } from "@/services/versions/keep";
import { type EntryContent, photoFinder } from "@/services/versions/restoreEntry";

export type EntryWithPhotos = EntryContent & { photos: PhotoDraft[] };

/** One state of an entry, and who saved it when. */
export interface EntryVersion {
  id: string;
  editedAt: number;
  authorDeviceId: string;
  author: Author | null;
  entry: EntryWithPhotos;
}

/** `current` is missing if the entry is deleted. The last version to be replaced comes first. */
export async function readEntryHistory(session: Session, trackerId: string, entryId: string) {
  const row = await findRow(session, entries, trackerId, entryId);
  const find = await photoFinder(session, trackerId, entryId);
  const withPhotos = (entry: EntryContent): EntryWithPhotos => ({
    ...entry,
    photos: entry.photoIds.map((id) => find(id).draft),
  });
  const earlier = (await listVersionsOf(session, trackerId, entryId)).map(
    ({ id, editedAt, authorDeviceId, author, content }): EntryVersion => ({
      id,
      editedAt,
      authorDeviceId,
      author,
      entry: withPhotos(content as EntryContent),
    }),
  );
  if (!row || row.deleted) return { current: undefined, earlier };
  const current: EntryVersion = {
    id: versionIdOf(row),
    editedAt: row.updatedAt,
    authorDeviceId: row.authorDeviceId,
    author: authorOf(row),
    entry: withPhotos(row),
  };
  return { current, earlier };
}
