import type { Entry, Field, Tracker } from "@/constants/model";
import type { Session } from "@/db/database";
import { listPhotoRows } from "@/db/entries";
import { findRow } from "@/db/records";
import { entries } from "@/db/schema/records";
import { listHeldPhotos } from "@/db/sync/replaced";
import { listTrackers, type StoredTracker } from "@/db/trackers";
import type { PhotoDraft } from "@/services/logging/entries";
import { listReplacedVersions, type ReplacedVersion } from "@/services/sync/replaced";

/** Settling one makes room for the next. */
const SHOWN_AT_ONCE = 30;

export type EntryVersion = Omit<Entry, "id" | "trackerId"> & { photos: PhotoDraft[] };
export type TrackerVersion = Pick<
  Tracker,
  "name" | "icon" | "color" | "dayStartHour" | "schedules"
>;

/** `current` is missing if the record has been deleted since. */
type Pair<Kind, Version> = { kind: Kind; replaced: Version; current?: Version };
type Versions =
  | Pair<"entry", EntryVersion>
  | Pair<"field", Field>
  | Pair<"tracker", TrackerVersion>;

export type Comparison = Versions & { id: string; tracker: StoredTracker };

async function entryVersions(
  session: Session,
  { id, trackerId, recordId, content }: Extract<ReplacedVersion, { kind: "entry" }>,
): Promise<Versions> {
  const row = await findRow(session, entries, trackerId, recordId);
  const stored = await listPhotoRows(session, trackerId, recordId);
  const held = await listHeldPhotos(session, id);
  const withPhotos = (entry: typeof content): EntryVersion => ({
    ...entry,
    photos: entry.photoIds.map((id) => {
      const live = stored.find((photo) => photo.id === id && !photo.deleted);
      const { localPath, width, height } = live ?? held.find(({ photoId }) => photoId === id) ?? {};
      return { id, localPath: localPath ?? null, width: width ?? 0, height: height ?? 0 };
    }),
  });
  const current = row && !row.deleted ? withPhotos(row) : undefined;
  return { kind: "entry", replaced: withPhotos(content), current };
}

async function versionsOf(
  session: Session,
  tracker: StoredTracker,
  version: ReplacedVersion,
): Promise<Versions> {
  if (version.kind === "entry") return entryVersions(session, version);
  if (version.kind === "tracker")
    return { kind: "tracker", replaced: version.content, current: tracker };
  return {
    kind: "field",
    replaced: { ...version.content, id: version.recordId, trackerId: tracker.id },
    current: tracker.fields.find(({ id }) => id === version.recordId),
  };
}

export const COMPARED_TABLES = ["replacedVersions", "trackers", "fields", "entries", "photos"];

/** The newest replaced versions, each with what stands in its place. */
export async function listComparisons(session: Session): Promise<Comparison[]> {
  const trackers = await listTrackers(session);
  const comparisons: Comparison[] = [];
  for (const version of await listReplacedVersions(session)) {
    const tracker = trackers.find(({ id }) => id === version.trackerId);
    if (!tracker) continue;
    comparisons.push({ id: version.id, tracker, ...(await versionsOf(session, tracker, version)) });
    if (comparisons.length === SHOWN_AT_ONCE) break;
  }
  return comparisons;
}
