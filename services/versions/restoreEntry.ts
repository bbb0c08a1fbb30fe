import type { Entry } from "@/constants/model";
import type { Session, Transaction } from "@/db/database";
import { listPhotoRows } from "@/db/entries";
import { findRow, reviseRow, stamp } from "@/db/records";
import { putRows } from "@/db/rows";
import { type EntryRow, entries, type PhotoRow, photos } from "@/db/schema/records";
import { listHeldFiles } from "@/db/sync/replaced";
import { type PhotoDraft, savePhotos } from "@/services/logging/entries";
import { SHAPES } from "@/services/sync/format";
import { trackerToLogIn } from "@/services/trackers/access";
import { kindOf } from "@/services/trackers/fields";
import { startsAsJson } from "@/services/trackers/recordFormat";
import { keepEarlierVersion } from "@/services/versions/keep";

export type EntryContent = Omit<Entry, "id" | "trackerId">;

/** Finds each photo that an entry has had: its row, and its file wherever this device keeps it. */
export async function photoFinder(session: Session, trackerId: string, entryId: string) {
  const rows = await listPhotoRows(session, trackerId, entryId);
  const held = await listHeldFiles(session, trackerId, entryId);
  return (id: string): { row?: PhotoRow; draft: PhotoDraft } => {
    const row = rows.find((photo) => photo.id === id);
    const file = row?.localPath ? row : held.find(({ photoId }) => photoId === id);
    const { width, height } = file ?? row ?? {};
    return {
      row,
      draft: { id, localPath: file?.localPath ?? null, width: width ?? 0, height: height ?? 0 },
    };
  };
}

async function restorePhotos(tx: Transaction, trackerId: string, entryId: string, ids: string[]) {
  const find = await photoFinder(tx, trackerId, entryId);
  const drafts: PhotoDraft[] = [];
  for (const { row, draft } of ids.map(find)) {
    if (row && !row.deleted) drafts.push(row);
    else if (draft.localPath) {
      // The relay may have dropped the blob, so the file goes up again as a new photo.
      drafts.push({ ...draft, id: tx.newId() });
      if (row) await putRows(tx, photos, [{ ...row, localPath: null }]);
    } else if (row) {
      // It was never fetched. The relay keeps the blob under this id.
      drafts.push(await reviseRow(tx, photos, row, { deleted: false, uploadState: "uploaded" }));
    } else if (!(await findRow(tx, photos, trackerId, draft.id))) {
      // Its record has yet to arrive.
      drafts.push(draft);
    }
  }
  return drafts;
}

/**
 * Makes this content the entry's newest version, deleted or not, and keeps the one that it replaces.
 * It is not checked against the fields' rules, which may have changed since.
 */
export async function restoreEntryContent(
  tx: Transaction,
  trackerId: string,
  id: string,
  content: EntryContent,
): Promise<void> {
  const tracker = await trackerToLogIn(tx, trackerId);
  const before = await findRow(tx, entries, trackerId, id);
  await keepEarlierVersion(tx, before);
  const drafts = await restorePhotos(tx, trackerId, id, content.photoIds);
  const restored: EntryRow = {
    // A version that an older release kept lacks the properties added since.
    ...SHAPES.entry.usual,
    ...content,
    ...stamp(tx, before),
    id,
    trackerId,
    photoIds: drafts.map((photo) => photo.id),
    kind: kindOf(tracker.kindFieldId, content.values),
    deleted: false,
    trashedAt: null,
    importId: null,
    staysJson: before?.staysJson ?? startsAsJson(tracker),
  };
  await putRows(tx, entries, [restored]);
  await savePhotos(tx, restored, drafts, before);
}
