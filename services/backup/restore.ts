import { dequal } from "dequal";
import type { Role } from "@/constants/model";
import { createStaging, findLocalRows, stageRows } from "@/db/backup/staging";
import type { Transaction } from "@/db/database";
import { KINDS, type RecordRow } from "@/db/sync/queue";
import { listTrackers, nextSortIndex } from "@/db/trackers";
import { mayWrite, type RecordKind } from "@/protocol/records";
import { setRecoveryKey } from "@/services/account/recovery";
import { readRecoveryKey } from "@/services/account/recoveryKey";
import { beginApplying, mergeBackedUp, type Restored } from "@/services/backup/apply";
import { discardStaged } from "@/services/backup/cleanUp";
import type { ByteSource } from "@/services/backup/encryption";
import { finishRestore } from "@/services/backup/finish";
import { BackupError, type Manifest, photoPath, RECORD_FOLDERS } from "@/services/backup/format";
import { type Job, type JobOptions, PHOTO_WORK, startJob } from "@/services/backup/job";
import { planRestore, type TrackerPlan } from "@/services/backup/plan";
import { lastBackupSetting } from "@/services/backup/protection";
import { readBackup, readRecords } from "@/services/backup/read";
import { restoreSettings } from "@/services/backup/settings";
import type { ZipPart } from "@/services/backup/zipReader";
import type { Context } from "@/services/context";
import { masterKeysOf } from "@/services/crypto/masterKeys";
import { writePhoto } from "@/services/photos/photoFiles";
import type { Pulled, Stored } from "@/services/sync/format";
import { SHAPES } from "@/services/sync/format";

/** Where one of the backup's trackers goes. */
interface Target {
  id: string;
  role: Role;
  /** Its place on Home, if it is new here. */
  sortIndex: number;
  hasRecord: boolean;
}

/** One restore while its rows are staged. */
interface Restoring {
  ctx: Context;
  job: Job;
  /** By the tracker's id in the backup. One that is left alone has none. */
  targets: Map<string, Target>;
  /** Staged photos that wait for their JPEG, by its path in the zip. */
  awaitedPhotos: Map<string, Pulled>;
  writtenFiles: string[];
  unreadable: number;
}

interface RestoreOptions extends JobOptions {
  /** The whole file was good and the device has begun to change, so it is too late to cancel. */
  onCommit?(): void;
}

export interface RestoreResult {
  restored: Restored;
  /** Records that were left out. */
  unreadable: number;
}

function targetsOf(ctx: Context, plans: TrackerPlan[], firstIndex: number) {
  const targets = new Map<string, Target>();
  for (const [index, plan] of plans.entries()) {
    const add = (id: string, role: Role) =>
      targets.set(plan.tracker.id, { id, role, sortIndex: firstIndex + index, hasRecord: false });
    if (plan.action === "merge") add(plan.targetId, plan.role);
    else if (plan.action === "add") add(plan.tracker.id, "owner");
    else if (plan.action === "copy") add(ctx.newId(), "owner");
  }
  return targets;
}

/**
 * Stages the rows of one tracker that this device lacks, that win over its version, or that bring a
 * missing photo.
 */
async function stage(
  tx: Transaction,
  run: Restoring,
  kind: RecordKind,
  rows: Pulled[],
  backupId: string,
) {
  const target = run.targets.get(backupId);
  if (target && kind === "tracker") target.hasRecord = true;
  if (!target || !mayWrite(target.role, kind)) return;
  const { id, role, sortIndex } = target;
  for (const row of rows) {
    Object.assign(row, SHAPES[kind].own, { trackerId: id });
    if (kind === "tracker") Object.assign(row, { id, role, sortIndex });
  }
  const ids = rows.map((row) => row.id);
  const locals = (await findLocalRows(tx, kind, id, ids)) as Map<string, Stored>;
  const wanted = rows.filter((row) => {
    const local = locals.get(row.id);
    const wins = !local || mergeBackedUp(kind, local, row, tx.now) !== null;
    const needsFile = kind === "photoMeta" && !local?.localPath && (wins || !local.deleted);
    if (needsFile) run.awaitedPhotos.set(photoPath(backupId, row.id), row);
    return wins || needsFile;
  });
  await stageRows(tx, kind, wanted as RecordRow[]);
}

async function stageRecords(run: Restoring, kind: RecordKind, bytes: Uint8Array) {
  const { rows, unreadable } = readRecords(kind, bytes);
  run.unreadable += unreadable;
  const byTracker = new Map<string, Pulled[]>();
  for (const row of rows) {
    if (!byTracker.get(row.trackerId)?.push(row)) byTracker.set(row.trackerId, [row]);
  }
  await run.job.pause();
  await run.ctx.db.write(async (tx) => {
    for (const [backupId, ofTracker] of byTracker) await stage(tx, run, kind, ofTracker, backupId);
  });
  run.job.advance(kind === "entry" ? rows.length : 0);
}

async function stagePhotoFile(run: Restoring, { name, bytes }: ZipPart) {
  run.job.advance(PHOTO_WORK);
  const row = run.awaitedPhotos.get(name);
  if (!row) return;
  run.awaitedPhotos.delete(name);
  const localPath = await writePhoto(run.ctx, bytes);
  run.writtenFiles.push(localPath);
  const withFile: unknown = { ...row, localPath, uploadState: "local" };
  await run.ctx.db.write((tx) => stageRows(tx, "photoMeta", [withFile as RecordRow]));
}

async function stageAll(run: Restoring, parts: AsyncIterable<ZipPart>) {
  await run.ctx.db.write(createStaging);
  for await (const part of parts) {
    const kind = KINDS.find((one) => part.name.startsWith(RECORD_FOLDERS[one]));
    await (kind ? stageRecords(run, kind, part.bytes) : stagePhotoFile(run, part));
    await run.job.pause();
  }
  const lacksRecord = [...run.targets.values()].some((target) => !target.hasRecord);
  if (lacksRecord) throw new BackupError("damaged");
  await run.job.pause();
}

async function commit(
  tx: Transaction,
  run: Restoring,
  manifest: Manifest,
  plans: TrackerPlan[],
  userId: string,
) {
  if (!dequal(plans, await planRestore(tx, manifest.trackers))) {
    throw new BackupError("changedMeanwhile");
  }
  // The file counts as this device's last backup only if the device was empty before the restore.
  const wasEmpty = (await listTrackers(tx)).length === 0;
  if (wasEmpty) await lastBackupSetting.set(tx, { madeAt: manifest.createdAt, userId });
  await restoreSettings(tx, manifest.settings, run.targets);
  return beginApplying(
    tx,
    [...run.targets.values()].map(({ id }) => id),
  );
}

/**
 * Merges a backup into the device, whole or not at all: nothing changes until all of the file is
 * staged, and from then on even the next launch goes on with it. A device with no confirmed words
 * of its own takes those that opened the file, unless they are an account's.
 */
export const restoreBackup = (
  ctx: Context,
  source: ByteSource,
  seed: Uint8Array,
  options: RestoreOptions = {},
): Promise<RestoreResult> =>
  readBackup(source, seed, async (manifest, parts) => {
    await finishRestore(ctx);
    const plans = await ctx.db.read((session) => planRestore(session, manifest.trackers));
    const run: Restoring = {
      ctx,
      // Entries are handled twice: staged, and then applied.
      job: startJob(ctx, manifest.trackers, options, 2),
      targets: targetsOf(ctx, plans, await ctx.db.read(nextSortIndex)),
      awaitedPhotos: new Map(),
      writtenFiles: [],
      unreadable: 0,
    };
    const { userId } = masterKeysOf(seed);
    // An account's words come with signing in. They may have been replaced since, after a theft.
    const takesWords = !manifest.wasSynced && !(await readRecoveryKey(ctx))?.isConfirmed;
    let restored: Restored;
    try {
      await stageAll(run, parts);
      restored = await ctx.db.write((tx) => commit(tx, run, manifest, plans, userId));
    } catch (error) {
      // What cannot be cleared away here goes at the next launch.
      for (const name of run.writtenFiles) await ctx.files.delete(name).catch(() => {});
      await discardStaged(ctx).catch(() => {});
      throw error;
    }
    options.onCommit?.();
    // If this fails, the Backup screen offers new words.
    if (takesWords) await setRecoveryKey(ctx, seed).catch(() => {});
    restored.entry += await finishRestore(ctx, run.job.report).catch(() => {
      throw new BackupError("interrupted");
    });
    return { restored, unreadable: run.unreadable };
  });
