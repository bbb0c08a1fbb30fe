import type { Entry, Field, Tracker } from "@/constants/model";
import type { Session, Transaction } from "@/db/database";
import { listPhotoRows } from "@/db/entries";
import { findRow, reviseRow, stamp } from "@/db/records";
import { putRows } from "@/db/rows";
import { entries, fields, photos, trackers } from "@/db/schema/records";
import {
  dropReplaced,
  findReplaced,
  listHeldPhotos,
  listReplacedRows,
  type ReplacedRow,
} from "@/db/sync/replaced";
import { findTracker } from "@/db/trackers";
import type { Context } from "@/services/context";
import { refusal } from "@/services/errors";
import { type PhotoDraft, savePhotos } from "@/services/logging/entries";
import { canLog, trackerToLogIn, trackerToManage } from "@/services/trackers/access";
import { kindOf } from "@/services/trackers/fields";
import { refreshKindIndex } from "@/services/trackers/kindIndex";

type EntryContent = Omit<Entry, "id" | "trackerId">;
type FieldContent = Omit<Field, "id" | "trackerId">;
type TrackerContent = Pick<Tracker, "name" | "icon" | "color" | "dayStartHour" | "schedules">;

/** An edit that lost a conflict. `recordId` names the entry, field or tracker that it was of. */
export type ReplacedVersion = Omit<ReplacedRow, "kind" | "content"> &
  (
    | { kind: "entry"; content: EntryContent }
    | { kind: "field"; content: FieldContent }
    | { kind: "tracker"; content: TrackerContent }
  );

/** Newest first, for one tracker or for all. Watch `replacedVersions` and `trackers`. */
export const listReplacedVersions = (session: Session, trackerId?: string) =>
  listReplacedRows(session, trackerId) as Promise<ReplacedVersion[]>;

/** A photo that was deleted meanwhile comes back under a new id, since its blob is gone. */
async function photosToRestore(tx: Transaction, version: ReplacedRow, photoIds: string[]) {
  const stored = await listPhotoRows(tx, version.trackerId, version.recordId);
  const held = await listHeldPhotos(tx, version.id);
  return photoIds.flatMap((id): PhotoDraft[] => {
    const live = stored.find((photo) => photo.id === id && !photo.deleted);
    if (live) return [live];
    const { localPath, width, height } = held.find(({ photoId }) => photoId === id) ?? {};
    return localPath && width && height ? [{ id: tx.newId(), localPath, width, height }] : [];
  });
}

async function restoreEntry(tx: Transaction, version: ReplacedRow) {
  const content = version.content as EntryContent;
  const tracker = await trackerToLogIn(tx, version.trackerId);
  const row = await findRow(tx, entries, tracker.id, version.recordId);
  const drafts = await photosToRestore(tx, version, content.photoIds);
  const restored = {
    ...(row ?? { id: version.recordId, trackerId: tracker.id, importId: null }),
    ...content,
    ...stamp(tx, row),
    photoIds: drafts.map(({ id }) => id),
    kind: kindOf(tracker.kindFieldId, content.values),
    deleted: false,
    trashedAt: null,
  };
  await putRows(tx, entries, [restored]);
  await savePhotos(tx, restored, drafts, row);
}

async function restoreField(tx: Transaction, { trackerId, recordId, content }: ReplacedRow) {
  await trackerToManage(tx, trackerId);
  const row = await findRow(tx, fields, trackerId, recordId);
  if (!row) throw refusal("invalid");
  await reviseRow(tx, fields, row, { ...content, deleted: false });
  await refreshKindIndex(tx, trackerId);
}

/** Makes it the newest version, on every device. */
export const restoreReplacedVersion = (ctx: Context, id: string): Promise<void> =>
  ctx.db.write(async (tx) => {
    const version = await findReplaced(tx, id);
    if (!version) return;
    if (version.kind === "entry") await restoreEntry(tx, version);
    else if (version.kind === "field") await restoreField(tx, version);
    else
      await reviseRow(tx, trackers, await trackerToManage(tx, version.trackerId), version.content);
    await dropReplaced(tx, version);
  });

/** Lets it go, with the photos that only it had. */
export const dismissReplacedVersion = (ctx: Context, id: string): Promise<void> =>
  ctx.db.write(async (tx) => {
    const version = await findReplaced(tx, id);
    if (!version) return;
    const { trackerId, recordId } = version;
    const held = await listHeldPhotos(tx, id);
    await dropReplaced(tx, version);
    const tracker = await findTracker(tx, trackerId);
    if (held.length === 0 || !tracker || !canLog(tracker)) return;
    const listed = (await findRow(tx, entries, trackerId, recordId))?.photoIds ?? [];
    for (const photo of await listPhotoRows(tx, trackerId, recordId)) {
      const isOnlyIts =
        held.some(({ photoId }) => photoId === photo.id) && !listed.includes(photo.id);
      if (isOnlyIts && !photo.deleted)
        await reviseRow(tx, photos, photo, { deleted: true, localPath: null });
    }
  });
