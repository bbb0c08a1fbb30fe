import { findNotice, startWork, updateNotice } from "@/db/sync/notices";
import type { Context } from "@/services/context";
import { refusal } from "@/services/errors";
import { insertEmptyCopy } from "@/services/sync/recovery/keptEntries";
import { finishOffers } from "@/services/sync/recovery/offerWork";

/** Makes a tracker of the user's own out of a notice's offer, and returns its id. */
export async function keepOffer(ctx: Context, noticeId: string, name: string): Promise<string> {
  const keptId = await ctx.db.write(async (tx) => {
    const notice = await findNotice(tx, noticeId);
    if (!notice?.tracker || notice.work) throw refusal("trackerGone");
    const trackerId = await insertEmptyCopy(tx, notice.tracker, name);
    await updateNotice(tx, noticeId, { trackerId, work: { type: "keep" } });
    return trackerId;
  });
  await finishOffers(ctx);
  return keptId;
}

export async function dismissNotice(ctx: Context, noticeId: string): Promise<void> {
  await ctx.db.write((tx) => startWork(tx, noticeId, { type: "discard" }));
  await finishOffers(ctx);
}
