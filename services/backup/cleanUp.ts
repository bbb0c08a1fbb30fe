import { pendingRestore } from "@/db/backup/pendingRestore";
import { dropStaging, hasStaging, listNextSlices, removeSlice } from "@/db/backup/staging";
import type { Session, Transaction } from "@/db/database";
import { backgroundPace } from "@/services/backgroundPace";
import { finishRestore } from "@/services/backup/finish";
import type { Context } from "@/services/context";

const isAbandoned = async (session: Session) =>
  (await hasStaging(session)) && !(await pendingRestore.get(session));

/**
 * For start-up: removes the rows of a restore that was killed before it changed anything. The photo
 * sweep takes its files.
 */
export async function dropUnfinishedRestore(ctx: Context): Promise<void> {
  if (await ctx.db.read(isAbandoned)) await ctx.db.write(dropStaging);
}

async function removeNextEntries(tx: Transaction): Promise<boolean> {
  const slices = (await isAbandoned(tx)) ? await listNextSlices(tx, "entry") : [];
  for (const slice of slices) await removeSlice(tx, slice);
  return slices.length > 0;
}

/** The same for a restore that has just failed or been cancelled. Logging goes on meanwhile. */
export async function discardStaged(ctx: Context): Promise<void> {
  const { pace } = backgroundPace(ctx.db);
  while (await ctx.db.write(removeNextEntries)) await pace();
  await dropUnfinishedRestore(ctx);
}

/** For start-up: goes on with a restore that was killed after it had begun to change the device. */
export async function resumeRestore(ctx: Context): Promise<void> {
  if (await ctx.db.read(pendingRestore.get)) await finishRestore(ctx);
}
