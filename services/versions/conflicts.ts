// What the user can do with a replaced version: restore it, or close the conflict that it lost.
import type { Field, Tracker } from "@/constants/model";
import type { Session, Transaction } from "@/db/database";
import { listPhotoRows } from "@/db/entries";
import { findRow, reviseRow } from "@/db/records";
import { entries, fields, photos, trackers } from "@/db/schema/records";
import {
  type ConflictRow,
  closeConflict,
  dropReplaced,
  findReplaced,
  listHeldPhotos,
  listReplacedRows,
} from "@/db/sync/replaced";
import { findTracker } from "@/db/trackers";
import type { Context } from "@/services/context";
import { refusal } from "@/services/errors";
import { canLog, trackerToManage } from "@/services/trackers/access";
import { refreshKindIndex } from "@/services/trackers/kindIndex";
import { type EntryContent, restoreEntryContent } from "@/services/versions/restoreEntry";

type FieldContent = Omit<Field, "id" | "trackerId">;
type TrackerContent = Pick<Tracker, "name" | "icon" | "color" | "dayStartHour" | "schedules">;

/** `recordId` names the entry, field or tracker that it is a version of. */
export type ReplacedVersion = Omit<ConflictRow, "kind" | "content"> &
  (
    | { kind: "entry"; content: EntryContent }
    | { kind: "field"; content: FieldContent }
    | { kind: "tracker"; content: TrackerContent }
  );

/** The conflicts that wait for the user, newest first. */
export const listReplacedVersions = async (session: Session, trackerId?: string) =>
  (await listReplacedRows(session, trackerId)) as ReplacedVersion[];

async function restoreField(tx: Transaction, { trackerId, recordId, content }: ConflictRow) {
  await trackerToManage(tx, trackerId);
  const row = await findRow(tx, fields, trackerId, recordId);
  if (!row) throw refusal("invalid");
  await reviseRow(tx, fields, row, { ...content, deleted: false });
  await refreshKindIndex(tx, trackerId);
}

/** Makes it the newest version, on every device. Restoring it twice restores it once. */
export const restoreReplacedVersion = (ctx: Context, id: string): Promise<void> =>
  ctx.db.write(async (tx) => {
    const version = await findReplaced(tx, id);
    if (!version) return;
    const { kind, trackerId, recordId, content } = version;
    if (kind === "entry")
      await restoreEntryContent(tx, trackerId, recordId, content as EntryContent);
    else if (kind === "field") await restoreField(tx, version);
    else await reviseRow(tx, trackers, await trackerToManage(tx, trackerId), content);
    await dropReplaced(tx, version);
  });

/** Keeps the current version. The loser stays among the entry's earlier versions, with its files. */
export const dismissReplacedVersion = (ctx: Context, id: string): Promise<void> =>
  ctx.db.write(async (tx) => {
    const version = await findReplaced(tx, id);
    if (!version) return;
    const { trackerId, recordId } = version;
    const held = await listHeldPhotos(tx, id);
    await closeConflict(tx, version);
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
