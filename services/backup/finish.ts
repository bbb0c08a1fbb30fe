import { pendingRestore } from "@/db/backup/pendingRestore";
import { dropStaging } from "@/db/backup/staging";
import type { Transaction } from "@/db/database";
import { DATABASE_FORMAT } from "@/db/migrate";
import { backgroundPace } from "@/services/backgroundPace";
import { applyNextStaged } from "@/services/backup/apply";
import type { Context } from "@/services/context";

/** Null once the restore is over. */
async function applyNextEntries(tx: Transaction) {
  const pending = await pendingRestore.get(tx);
  if (!pending) return null;
  // Rows that an earlier release staged may lack columns. Restoring the file again brings them.
  if (pending.format === DATABASE_FORMAT) {
    // Screens are told once, at the end. Re-running their queries after each slice would slow logging.
    const counts = await applyNextStaged({ ...tx, touch() {} }, "entry", pending.destinations);
    if (counts.taken > 0) return counts;
  }
  await dropStaging(tx);
  await pendingRestore.clear(tx);
  for (const id of Object.values(pending.destinations)) {
    for (const table of ["entries", "replacedVersions"]) tx.touch(table, id);
  }
  return null;
}

/**
 * Applies the entries that a restore still has staged, also one that the app was closed during.
 * Returns how many it added or changed.
 */
export async function finishRestore(ctx: Context, onTaken?: (entries: number) => void) {
  const { pace } = backgroundPace(ctx.db);
  for (let changed = 0; ; await pace()) {
    const counts = await ctx.db.write(applyNextEntries);
    if (!counts) return changed;
    changed += counts.changed;
    onTaken?.(counts.taken);
  }
}
