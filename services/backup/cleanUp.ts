import { dropStaging, hasStaging } from "@/db/backup/staging";
import type { Context } from "@/services/context";

/** For start-up: removes the rows of a restore that was killed. The photo sweep takes its files. */
export async function dropUnfinishedRestore(ctx: Context): Promise<void> {
  if (await ctx.db.read(hasStaging)) await ctx.db.write(dropStaging);
}
