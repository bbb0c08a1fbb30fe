import { LIMITS } from "@/constants/limits";
import { defineSetting } from "@/db/settings";
import { dropTombstones } from "@/db/sync/wholeTrackers";
import type { Context } from "@/services/context";
import { DAY } from "@/utils/time";

const cleanedAtSetting = defineSetting<number>("tombstonesCleanedAt");

/** At most once a day, with or without an account. */
export const cleanUpTombstones = (ctx: Context): Promise<void> =>
  ctx.db.write(async (tx) => {
    if (Math.abs(tx.now - ((await cleanedAtSetting.get(tx)) ?? 0)) < DAY) return;
    await dropTombstones(tx, tx.now - LIMITS.tombstoneDays * DAY);
    await cleanedAtSetting.set(tx, tx.now);
  });
