// Turns an offer into a tracker of the user's own.
import { LIMITS } from "@/constants/limits";
import type { TrackerWithFields } from "@/constants/model";
import type { Transaction } from "@/db/database";
import { stamp } from "@/db/records";
import { putRows } from "@/db/rows";
import {
  type EntryRow,
  entries,
  fields,
  type PhotoRow,
  photos,
  type TrackerRow,
  trackers,
} from "@/db/schema/records";
import type { OfferedEntry } from "@/db/schema/sync";
import { dropNotice, type NoticeRow } from "@/db/sync/notices";
import { listOffered, OFFER_SLICE, removeOffered } from "@/db/sync/offers";
import { findTrackerRow } from "@/db/trackers";
import { showOffer } from "@/services/sync/recovery/offers";
import { kindOf } from "@/services/trackers/fields";
import { refreshKindIndex } from "@/services/trackers/kindIndex";
import { newTrackerColumns } from "@/services/trackers/trackers";

/** Returns its id. */
export async function insertEmptyCopy(tx: Transaction, tracker: TrackerWithFields, name: string) {
  const trackerId = tx.newId();
  await putRows(tx, trackers, [
    {
      ...tracker,
      id: trackerId,
      name: [...name].slice(0, LIMITS.trackerName).join(""),
      // What is due is for the tracker that goes on.
      schedules: [],
      ...(await newTrackerColumns(tx)),
    },
  ]);
  await putRows(
    tx,
    fields,
    tracker.fields.map((field) => ({ ...field, ...stamp(tx), trackerId })),
  );
  await refreshKindIndex(tx, trackerId);
  return trackerId;
}

async function insertCopies(tx: Transaction, tracker: TrackerRow, offered: OfferedEntry[]) {
  const { id: trackerId, kindFieldId } = tracker;
  const entryRows: EntryRow[] = [];
  const photoRows: PhotoRow[] = [];
  for (const { entry, photos: files } of offered) {
    const entryId = tx.newId();
    const attached = files.map(
      (file): PhotoRow => ({
        ...file,
        ...stamp(tx),
        id: tx.newId(),
        trackerId,
        entryId,
        blobUrl: null,
        uploadState: "local",
      }),
    );
    photoRows.push(...attached);
    entryRows.push({
      ...entry,
      ...stamp(tx),
      id: entryId,
      trackerId,
      photoIds: attached.map(({ id }) => id),
      kind: kindOf(kindFieldId, entry.values),
      trashedAt: null,
      importId: null,
      staysJson: false,
    });
  }
  await putRows(tx, entries, entryRows);
  await putRows(tx, photos, photoRows);
}

export async function keepSlice(tx: Transaction, { id, kind, trackerId }: NoticeRow) {
  const tracker = await findTrackerRow(tx, trackerId);
  if (!tracker) return showOffer(tx, id, kind);
  const offered = await listOffered(tx, id);
  // Screens and sync are told once, at the end.
  await insertCopies({ ...tx, touch() {} }, tracker, offered);
  if (offered.length === OFFER_SLICE) return void (await removeOffered(tx, offered));
  await dropNotice(tx, id);
  for (const table of ["entries", "photos"]) tx.touch(table, trackerId);
}
