import { listNoticesWithWork } from "@/db/sync/notices";
import { emptyLog } from "@/db/trash";
import { dropUnfinishedRestore, resumeRestore } from "@/services/backup/cleanUp";
import type { Context } from "@/services/context";
import { undoUnfinishedImports } from "@/services/csv/pending";
import { forgetButtonsOfGoneTrackers } from "@/services/logging/buttonLayout";
import { eraseExpiredTrash } from "@/services/logging/trash";
import { sweepAfterChanges, sweepPhotos } from "@/services/photos/sweep";
import { finishOffers } from "@/services/sync";

/**
 * The order matters: the photo sweep and emptying SQLite's log remove what the earlier chores leave
 * behind.
 */
const CHORES: ((ctx: Context) => Promise<unknown>)[] = [
  dropUnfinishedRestore,
  undoUnfinishedImports,
  // Asking first keeps sync's code from loading on a device that has no use for it.
  async (ctx) => (await ctx.db.read(listNoticesWithWork)).length > 0 && finishOffers(ctx),
  eraseExpiredTrash,
  forgetButtonsOfGoneTrackers,
  sweepPhotos,
  ({ db }) => db.read(emptyLog),
  // It can take minutes, during which the user may start an import.
  resumeRestore,
];

const kept = new WeakSet<Context>();

/** Runs once a launch, after the first screen shows. A chore that fails waits for the next. */
export async function runHousekeeping(ctx: Context): Promise<void> {
  // The screens can mount again, and a second round would undo an import that is still running.
  if (kept.has(ctx)) return;
  kept.add(ctx);
  sweepAfterChanges(ctx);
  for (const chore of CHORES) await chore(ctx).catch(() => {});
}
