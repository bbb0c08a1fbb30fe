import { LIMITS } from "@/constants/limits";
import type { Transaction } from "@/db/database";
import { stamp } from "@/db/records";
import { putRows } from "@/db/rows";
import {
  type EntryRow,
  entries,
  fields,
  type PhotoRow,
  photos,
  trackers,
} from "@/db/schema/records";
import type { OfferedEntry } from "@/db/schema/sync";
import { dropNotice, unsentEntriesOf } from "@/db/sync/notices";
import { listOffered } from "@/db/sync/offers";
import type { Context } from "@/services/context";
import { refusal } from "@/services/errors";
import { refreshKindIndex } from "@/services/trackers/kindIndex";
import { newTrackerColumns } from "@/services/trackers/trackers";

async function insertCopies(tx: Transaction, trackerId: string, offered: OfferedEntry[]) {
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
      kind: null,
      trashedAt: null,
      importId: null,
      staysJson: false,
    });
  }
  await putRows(tx, entries, entryRows);
  await putRows(tx, photos, photoRows);
}

/** Makes a tracker of the user's own out of a notice's offer, and returns its id. */
export const keepOffer = (ctx: Context, noticeId: string, name: string): Promise<string> =>
  ctx.db.write(async (tx) => {
    const tracker = (await unsentEntriesOf(tx, noticeId))?.tracker;
    if (!tracker) throw refusal("trackerGone");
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
    await insertCopies(tx, trackerId, await listOffered(tx, noticeId));
    await refreshKindIndex(tx, trackerId);
    await dropNotice(tx, noticeId);
    return trackerId;
  });

export const dismissNotice = (ctx: Context, noticeId: string): Promise<void> =>
  ctx.db.write((tx) => dropNotice(tx, noticeId));
