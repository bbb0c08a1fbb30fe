// What a backup file holds. docs/guide/backup.md describes it for other programs.
import * as v from "valibot";
import type { RecordKind } from "@/protocol/records";
import { UuidSchema } from "@/protocol/values";
import { SHAPES } from "@/services/sync/format";

/** Rises when an older app could not restore the file whole. A new property needs no new format. */
export const FORMAT = 1;

const MB = 1024 * 1024;
export const BACKUP_LIMITS = {
  /** One file in the zip, once inflated. */
  partBytes: 32 * MB,
  /** All compressed files together, once inflated. */
  inflatedBytes: 2048 * MB,
};

export type BackupProblem =
  | "notBackup"
  | "wrongWords"
  | "damaged"
  | "newerVersion"
  | "tooLarge"
  | "changedMeanwhile"
  | "interrupted"
  | "noKey"
  | "cancelled";

export class BackupError extends Error {
  override readonly name = "BackupError";

  constructor(readonly code: BackupProblem) {
    super(code);
  }
}

const count = v.pipe(v.number(), v.integer(), v.minValue(0));

const TrackerSummarySchema = v.object({
  id: UuidSchema,
  name: v.string(),
  createdAt: v.number(),
  fieldIds: v.array(v.string()),
  /** False for a tracker that someone else shared with the user. */
  isOwn: v.boolean(),
  entries: count,
  photos: count,
});

export const ManifestSchema = v.object({
  format: v.literal(FORMAT),
  createdAt: v.pipe(count, v.maxValue(Date.UTC(9000, 0, 1))),
  wasSynced: v.boolean(),
  trackers: v.array(TrackerSummarySchema),
  settings: v.record(v.string(), v.unknown()),
});

export type Manifest = v.InferOutput<typeof ManifestSchema>;
export type TrackerSummary = Manifest["trackers"][number];

export const totalOf = (trackers: TrackerSummary[], what: "entries" | "photos"): number =>
  trackers.reduce((sum, tracker) => sum + tracker[what], 0);

/** What the conflict rule needs of each record. */
const STAMPS = ["version", "syncedVersion", "updatedAt", "authorDeviceId", "lineage"];

/** The columns that a record has in the file: whatever sync sends, so none can be forgotten. */
export const columnsInBackup = (kind: RecordKind): string[] => [
  "id",
  ...(kind === "tracker" ? [] : ["trackerId"]),
  ...Object.keys(SHAPES[kind].checks),
  ...STAMPS,
];

export const MANIFEST_PATH = "backup.json";
export const CSV_FOLDER = "csv/";

export const RECORD_FOLDERS: Record<RecordKind, string> = {
  tracker: "records/trackers/",
  field: "records/fields/",
  entry: "records/entries/",
  photoMeta: "records/photos/",
  timer: "records/timers/",
};

export const photoPath = (trackerId: string, photoId: string): string =>
  `photos/${trackerId}/${photoId}.jpg`;
