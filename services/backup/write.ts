import { countForBackup, readBackupPage } from "@/db/backup/read";
import type { Session } from "@/db/database";
import type { PhotoRow } from "@/db/schema/records";
import { KINDS, type RecordRow } from "@/db/sync/queue";
import { listTrackers, type StoredTracker } from "@/db/trackers";
import type { RecordKind } from "@/protocol/records";
import { readRecoveryKey } from "@/services/account/recoveryKey";
import { accountSetting } from "@/services/accountStore";
import { encrypt } from "@/services/backup/encryption";
import {
  BackupError,
  CSV_FOLDER,
  columnsInBackup,
  FORMAT,
  MANIFEST_PATH,
  type Manifest,
  photoPath,
  RECORD_FOLDERS,
} from "@/services/backup/format";
import { type Job, type JobOptions, PHOTO_WORK, startJob } from "@/services/backup/job";
import { readSettings } from "@/services/backup/settings";
import { ZipWriter } from "@/services/backup/zipWriter";
import type { Context } from "@/services/context";
import { csvFileName, csvParts } from "@/services/csv/export";
import { readPhoto } from "@/services/photos/photoFiles";
import { dayOf, dayToIso, momentAt } from "@/utils/time";

/** A file of records ends once it has this many characters, so that each is quick to compress. */
const PART_CHARACTERS = 64 * 1024;

/** One backup while it is written. */
interface Writing {
  ctx: Context;
  zip: ZipWriter;
  job: Job;
  trackers: StoredTracker[];
  missingPhotos: number;
}

async function describeData(session: Session, trackers: StoredTracker[]): Promise<Manifest> {
  const summaries: Manifest["trackers"] = [];
  for (const { id, name, createdAt, fields, role } of trackers) {
    const fieldIds = fields.map((field) => field.id);
    const counts = await countForBackup(session, id);
    summaries.push({ id, name, createdAt, fieldIds, isOwn: role === "owner", ...counts });
    await session.giveWay();
  }
  return {
    format: FORMAT,
    createdAt: session.now,
    wasSynced: (await accountSetting.get(session))?.signedOut === null,
    trackers: summaries,
    settings: await readSettings(session),
  };
}

function recordJson(columns: string[], row: RecordRow): string {
  const record: Record<string, unknown> = { ...row.extra };
  for (const name of columns) record[name] = row[name as keyof RecordRow];
  return JSON.stringify(record);
}

async function* photoFiles(writing: Writing, rows: PhotoRow[]) {
  const { ctx, zip, job } = writing;
  for (const { trackerId, id, localPath } of rows) {
    const jpeg = localPath && (await readPhoto(ctx, localPath));
    if (jpeg) yield* zip.stored(photoPath(trackerId, id), jpeg);
    else writing.missingPhotos++;
    job.advance(localPath ? PHOTO_WORK : 0);
  }
}

async function* recordFiles(writing: Writing, kind: RecordKind) {
  const { ctx, zip, job, trackers } = writing;
  const [columns, trackerIds] = [columnsInBackup(kind), trackers.map(({ id }) => id)];
  let parts = 0;
  for (let next: number | null = 0; next !== null; ) {
    const after: number = next;
    const page = await ctx.db.read((session) => readBackupPage(session, kind, trackerIds, after));
    let text = "";
    for (const [index, row] of page.rows.entries()) {
      text += `${text ? "," : "["}\n${recordJson(columns, row)}`;
      if (text.length < PART_CHARACTERS && index < page.rows.length - 1) continue;
      await job.pause();
      const number = String(++parts).padStart(6, "0");
      yield* zip.json(`${RECORD_FOLDERS[kind]}${number}.json`, `${text}\n]\n`);
      text = "";
    }
    if (kind === "photoMeta") yield* photoFiles(writing, page.rows as PhotoRow[]);
    job.advance(kind === "entry" ? page.rows.length : 0);
    next = page.next;
  }
}

async function* csvFiles({ ctx, zip, job, trackers }: Writing) {
  for (const [index, tracker] of trackers.entries()) {
    // The number tells trackers of one name apart. A name must not become a path when unzipped.
    const name = csvFileName(tracker, ctx.now()).replace(/[\p{Cc}/\\:*?"<>|]/gu, "_");
    yield* zip.longText(
      `${CSV_FOLDER}${index + 1} ${name}`,
      csvParts(ctx, tracker, { onPart: job.advance }),
    );
  }
}

async function* zipChunks(writing: Writing, manifest: Manifest) {
  const { ctx, zip, trackers } = writing;
  yield* zip.json(MANIFEST_PATH, JSON.stringify(manifest, null, 2));
  for (const kind of KINDS) yield* recordFiles(writing, kind);
  yield* csvFiles(writing);
  // A tracker that was deleted or given a new id meanwhile would be in the file only in part.
  const remaining = new Set((await ctx.db.read(listTrackers)).map(({ id }) => id));
  if (trackers.some(({ id }) => !remaining.has(id))) throw new BackupError("changedMeanwhile");
  yield* zip.end();
}

async function* paced(job: Job, chunks: AsyncIterable<Uint8Array>) {
  for await (const chunk of chunks) {
    await job.pause();
    yield chunk;
  }
}

/** Streams a backup into `save`, and returns what that does. Logging goes on meanwhile. */
export async function writeBackup<Saved>(
  ctx: Context,
  save: (name: string, chunks: AsyncIterable<Uint8Array>) => Promise<Saved>,
  options: JobOptions = {},
) {
  const key = await readRecoveryKey(ctx);
  if (!key?.isConfirmed) throw new BackupError("noKey");
  const trackers = await ctx.db.read(listTrackers);
  const manifest = await ctx.db.read((session) => describeData(session, trackers));
  // Entries are written twice: as JSON and as CSV.
  const job = startJob(ctx, manifest.trackers, options, 2);
  const writing: Writing = { ctx, zip: new ZipWriter(), job, trackers, missingPhotos: 0 };
  const name = `private-tracker-${dayToIso(dayOf(momentAt(manifest.createdAt)))}.zip.age`;
  const file = await save(name, encrypt(key.seed, paced(job, zipChunks(writing, manifest))));
  const { missingPhotos } = writing;
  return { file, name, manifest, userId: key.userId, missingPhotos };
}
