import { retrySetAside } from "@/db/sync/setAside";
import { listTrackers } from "@/db/trackers";
import type { Context } from "@/services/context";

export const sendSetAsideAgain = (ctx: Context): Promise<void> =>
  ctx.db.write(async (tx) => {
    for (const { id } of await listTrackers(tx)) await retrySetAside(tx, id);
  });
