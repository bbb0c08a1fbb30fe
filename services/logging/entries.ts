import type { Entry, Field, Photo, Values } from "@/constants/model";
import type { Transaction } from "@/db/database";
import { listPhotoRows } from "@/db/entries";
import { findRow, stamp } from "@/db/records";
import { putRows } from "@/db/rows";
import { type EntryRow, entries, type PhotoRow, photos } from "@/db/schema/records";
import type { StoredTracker } from "@/db/trackers";
import type { Context } from "@/services/context";
import { refuseIfAny } from "@/services/errors";
import { entryProblems } from "@/services/logging/validate";
import { trackerToLogIn } from "@/services/trackers/access";
import { isEmptyValue, kindOf } from "@/services/trackers/fields";
import { startsAsJson } from "@/services/trackers/recordFormat";
import { keepEarlierVersion } from "@/services/versions/keep";
import { sum } from "@/utils/numbers";
import { offsetAt, SECOND } from "@/utils/time";

export type PhotoDraft = Pick<Photo, "id" | "localPath" | "width" | "height">;

/** Only `values` is needed: the rest is that of the stored entry, or of a new one logged now. */
export interface EntryDraft
  extends Pick<Entry, "values">,
    Partial<
      Pick<
        Entry,
        "id" | "occurredAt" | "utcOffset" | "endedAt" | "note" | "skipped" | "plannedFor" | "pauses"
      >
    > {
  photos?: PhotoDraft[];
}

/** The seconds in an entry's duration fields, or null if none is filled. */
export function durationOf(fields: readonly Field[], values: Values): number | null {
  const parts = fields
    .filter((field) => field.type === "duration")
    .map((field) => values[field.id])
    .filter((value) => typeof value === "number");
  return parts.length > 0 ? sum(parts) : null;
}

// A browser's SQLite cuts text at NUL.
const cleanText = (text: string) => text.replaceAll("\0", "").trim();

function withoutEmpties(values: Values): Values {
  const kept: Values = {};
  for (const id in values) {
    const raw = values[id];
    const value = typeof raw === "string" ? cleanText(raw) : raw;
    if (value !== undefined && !isEmptyValue(value)) kept[id] = value;
  }
  return kept;
}

/**
 * The end time for a draft that gives none. It moves by as much as the start or the duration
 * changed, so pauses are kept.
 */
function endOf(fields: readonly Field[], occurredAt: number, values: Values, before?: EntryRow) {
  const seconds = durationOf(fields, values);
  const secondsBefore = before ? durationOf(fields, before.values) : null;
  if (before?.endedAt != null && (seconds === null) === (secondsBefore === null)) {
    const growth = ((seconds ?? 0) - (secondsBefore ?? 0)) * SECOND;
    return Math.max(occurredAt, before.endedAt + (occurredAt - before.occurredAt) + growth);
  }
  return seconds === null ? null : occurredAt + seconds * SECOND;
}

/** The row for a draft, stamped and not yet checked. */
export function entryRow(
  tx: Transaction,
  tracker: StoredTracker,
  draft: EntryDraft,
  before?: EntryRow,
): EntryRow {
  const occurredAt = draft.occurredAt ?? before?.occurredAt ?? tx.now;
  const values = withoutEmpties(draft.values);
  const isUnmoved = before?.occurredAt === occurredAt;
  return {
    id: draft.id ?? tx.newId(),
    trackerId: tracker.id,
    occurredAt,
    endedAt: draft.endedAt ?? endOf(tracker.fields, occurredAt, values, before),
    pauses: draft.pauses === undefined ? (before?.pauses ?? null) : draft.pauses,
    utcOffset: draft.utcOffset ?? (isUnmoved ? before.utcOffset : offsetAt(occurredAt)),
    values,
    note: cleanText(draft.note ?? before?.note ?? ""),
    photoIds: draft.photos?.map(({ id }) => id) ?? before?.photoIds ?? [],
    skipped: draft.skipped ?? before?.skipped ?? false,
    plannedFor: draft.plannedFor ?? before?.plannedFor ?? null,
    loggedBy: before ? before.loggedBy : tx.identity.userId,
    kind: kindOf(tracker.kindFieldId, values),
    trashedAt: null,
    importId: null,
    staysJson: before?.staysJson ?? startsAsJson(tracker),
    ...stamp(tx, before),
    deleted: false,
  };
}

/**
 * Makes an entry's photo rows match the list. Two sorts of photo are left alone: one with no file
 * here, which another device will write, and one that the entry did not list `before`, which a
 * concurrent edit added.
 */
export async function savePhotos(
  tx: Transaction,
  entry: EntryRow,
  drafts: PhotoDraft[],
  before?: EntryRow,
) {
  const stored = await listPhotoRows(tx, entry.trackerId, entry.id);
  const added = drafts
    .filter(
      ({ id, localPath }) => localPath && !stored.some((row) => row.id === id && !row.deleted),
    )
    .map(
      ({ id, localPath, width, height }): PhotoRow => ({
        id,
        trackerId: entry.trackerId,
        entryId: entry.id,
        localPath,
        width,
        height,
        blobUrl: null,
        uploadState: "local",
        ...stamp(
          tx,
          stored.find((photo) => photo.id === id),
        ),
        deleted: false,
      }),
    );
  const removed = stored
    .filter(({ id, deleted }) => !deleted && before?.photoIds.includes(id))
    .filter((photo) => drafts.every(({ id }) => id !== photo.id))
    .map((photo) => ({ ...photo, ...stamp(tx, photo), deleted: true, localPath: null }));
  await putRows(tx, photos, [...added, ...removed]);
}

export async function writeEntry(tx: Transaction, trackerId: string, draft: EntryDraft) {
  const tracker = await trackerToLogIn(tx, trackerId);
  const before = draft.id ? await findRow(tx, entries, trackerId, draft.id) : undefined;
  const row = entryRow(tx, tracker, draft, before);
  refuseIfAny(entryProblems(tracker.fields, row, tx.now, before?.deleted ? undefined : before));
  await keepEarlierVersion(tx, before);
  await putRows(tx, entries, [row]);
  if (draft.photos) await savePhotos(tx, row, draft.photos, before);
  return row;
}

/** Creates or edits an entry. Saving twice under one id makes one entry. */
export const saveEntry = (ctx: Context, trackerId: string, draft: EntryDraft): Promise<EntryRow> =>
  ctx.db.write((tx) => writeEntry(tx, trackerId, draft));

/** Adds many new entries at once, or none if any breaks a rule. */
export async function insertEntries(
  tx: Transaction,
  trackerId: string,
  drafts: readonly Omit<EntryDraft, "photos">[],
): Promise<void> {
  const tracker = await trackerToLogIn(tx, trackerId);
  const rows = drafts.map((draft) => {
    const row = entryRow(tx, tracker, draft);
    refuseIfAny(entryProblems(tracker.fields, row, tx.now));
    return row;
  });
  await putRows(tx, entries, rows);
}
