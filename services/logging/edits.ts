import { dequal } from "dequal";
import type { Values } from "@/constants/model";
import type { Session } from "@/db/database";
import { listPhotoRows } from "@/db/entries";
import { findRow } from "@/db/records";
import { type EntryRow, entries } from "@/db/schema/records";
import type { Context } from "@/services/context";
import { clearDraft } from "@/services/logging/drafts";
import { type PhotoDraft, writeEntry } from "@/services/logging/entries";
import type { EditedEntry } from "@/services/logging/form";
import { trackerToLogIn } from "@/services/trackers/access";
import { versionIdOf } from "@/services/versions/keep";
import { momentAt } from "@/utils/time";

/** In the entry's order. One whose record has not synced yet has no size. */
async function photosOf(session: Session, entry: EntryRow): Promise<PhotoDraft[]> {
  if (entry.photoIds.length === 0) return [];
  const rows = await listPhotoRows(session, entry.trackerId, entry.id);
  return entry.photoIds.map((id) => {
    const { localPath = null, width = 0, height = 0 } = rows.find((row) => row.id === id) ?? {};
    return { id, localPath, width, height };
  });
}

export const blankEntry = (id: string, now: number, values: Values): EditedEntry => ({
  id,
  ...momentAt(now),
  endedAt: null,
  values,
  note: "",
  photos: [],
});

/** Null if there is no such entry. */
export async function openEntry(session: Session, trackerId: string, id: string) {
  const row = await findRow(session, entries, trackerId, id);
  if (!row || row.deleted) return null;
  const { occurredAt, utcOffset, endedAt, pauses, values, note } = row;
  const photos = await photosOf(session, row);
  const opened: EditedEntry = { id, occurredAt, utcOffset, endedAt, pauses, values, note, photos };
  return { row, opened };
}

/** `earlierVersionId` names what an edit replaced, for Undo. */
export type SavedEntry = EntryRow & { earlierVersionId?: string };

/** Saves only what the user changed, so that an edit that synced in meanwhile is not undone. */
export const saveEdits = (
  ctx: Context,
  trackerId: string,
  opened: EditedEntry,
  edited: EditedEntry,
): Promise<SavedEntry> =>
  ctx.db.write(async (tx) => {
    await clearDraft(tx, opened.id);
    const stored = await findRow(tx, entries, trackerId, edited.id);
    if (!stored || stored.deleted) return writeEntry(tx, trackerId, edited);

    const isChanged = (id: string) => !dequal(opened.values[id], edited.values[id]);
    const { fields } = await trackerToLogIn(tx, trackerId);
    const durationIds = fields.filter(({ type }) => type === "duration").map(({ id }) => id);
    // Start, end and durations are saved together, so that they agree whoever else changed one.
    const isRetimed =
      opened.occurredAt !== edited.occurredAt ||
      opened.endedAt !== edited.endedAt ||
      durationIds.some(isChanged);
    const changedIds = [
      ...Object.keys({ ...opened.values, ...edited.values }).filter(isChanged),
      ...(isRetimed ? durationIds : []),
    ];
    const values = { ...stored.values };
    for (const id of changedIds) {
      const value = edited.values[id];
      if (value === undefined) delete values[id];
      else values[id] = value;
    }
    const { occurredAt, utcOffset, endedAt, pauses } = edited;
    const isIn = (list: PhotoDraft[], id: string) => list.some((photo) => photo.id === id);
    const photos = [
      ...(await photosOf(tx, stored)).filter(
        ({ id }) => isIn(edited.photos, id) || !isIn(opened.photos, id),
      ),
      ...edited.photos.filter(
        ({ id }) => !isIn(opened.photos, id) && !stored.photoIds.includes(id),
      ),
    ];
    const changes = {
      ...(isRetimed && { occurredAt, utcOffset, endedAt, pauses }),
      ...(opened.note !== edited.note && { note: edited.note }),
      ...(!dequal(opened.photos, edited.photos) && { photos }),
    };
    if (changedIds.length === 0 && Object.keys(changes).length === 0) return stored;
    const saved = await writeEntry(tx, trackerId, { id: edited.id, values, ...changes });
    return { ...saved, earlierVersionId: versionIdOf(stored) };
  });
