import { backgroundPace } from "@/services/backgroundPace";
import { BackupError, type TrackerSummary, totalOf } from "@/services/backup/format";
import type { Context } from "@/services/context";

export interface JobOptions {
  signal?: AbortSignal;
  /** From 0 to 1, at each whole percent. */
  onProgress?(fraction: number): void;
}

/** A photo takes about as long as this many entries. */
export const PHOTO_WORK = 300;

/**
 * Reports progress, checks for cancelling and pauses for the user's taps, during a backup or
 * restore of these trackers.
 */
export function startJob(
  ctx: Context,
  trackers: TrackerSummary[],
  options: JobOptions,
  passes = 1,
) {
  const total = passes * totalOf(trackers, "entries") + PHOTO_WORK * totalOf(trackers, "photos");
  const { pace } = backgroundPace(ctx.db);
  let [done, percent] = [0, 0];

  function report(work: number) {
    done += work;
    const reached = Math.min(99, Math.floor((100 * done) / (total + 1)));
    if (reached > percent) options.onProgress?.(reached / 100);
    percent = reached;
  }

  /** Throws once the job is cancelled. */
  function advance(work: number) {
    if (options.signal?.aborted) throw new BackupError("cancelled");
    report(work);
  }

  return {
    report,
    advance,
    async pause() {
      await pace();
      advance(0);
    },
  };
}

export type Job = ReturnType<typeof startJob>;
