// Runs the work that notices have stored, a slice at a time, so that logging goes on meanwhile.
import type { Transaction } from "@/db/database";
import { dropNotice, listNoticesWithWork } from "@/db/sync/notices";
import { listOffered, OFFER_SLICE, removeOffered } from "@/db/sync/offers";
import { backgroundPace } from "@/services/backgroundPace";
import type { Context } from "@/services/context";
import { keepSlice } from "@/services/sync/recovery/keptEntries";
import { returnSlice } from "@/services/sync/recovery/rejoin";
import { takeOutSlice } from "@/services/sync/recovery/takeOut";

async function discardSlice(tx: Transaction, noticeId: string) {
  const offered = await listOffered(tx, noticeId);
  await (offered.length < OFFER_SLICE ? dropNotice(tx, noticeId) : removeOffered(tx, offered));
}

async function doSlice(tx: Transaction) {
  const [notice] = await listNoticesWithWork(tx);
  switch (notice?.work?.type) {
    case "collect":
      return takeOutSlice(tx, notice, notice.work);
    case "return":
      return returnSlice(tx, notice, notice.work.after);
    case "keep":
      return keepSlice(tx, notice);
    case "discard":
      return discardSlice(tx, notice.id);
  }
}

/** Each slice reads what is left to do, so calls may overlap, and a launch resumes the work. */
export async function finishOffers({ db }: Context): Promise<void> {
  const { pace } = backgroundPace(db);
  while ((await db.read(listNoticesWithWork)).length > 0) {
    await db.write(doSlice);
    await pace();
  }
}
