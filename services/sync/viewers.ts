// A viewer sends nothing, so what only their device holds must be offered back for it to agree.
import type { Session, Transaction } from "@/db/database";
import { findLink, type Link, listLinks, updateLink } from "@/db/sync/links";
import {
  dropUnsharedRows,
  hasUnsharedRows,
  UNSENT_EDITS,
  UNSHARED,
  withdrawEdits,
} from "@/db/sync/unshared";
import { findTracker } from "@/db/trackers";
import { accountSetting } from "@/services/account/store";
import { type Connection, commit, readLinks } from "@/services/sync/connection";
import type { SyncEngine } from "@/services/sync/engine";
import { differsFromOthers } from "@/services/sync/membership";
import { addNotice } from "@/services/sync/notices";
import { collectOffer } from "@/services/sync/offers";
import { resume, startRefetch } from "@/services/sync/refetch";

async function offerBack(
  tx: Transaction,
  trackerId: string,
  why: "madeViewer" | "matchedOthers",
  which: string,
) {
  const tracker = await findTracker(tx, trackerId);
  const offered = await collectOffer(tx, trackerId, which);
  if (tracker && offered.length > 0) {
    await addNotice(tx, why, tracker, { offer: { tracker, offered } });
  }
}

/** For when the owner's statement makes the user a viewer. Re-encryption then brings each record. */
export async function withdrawUnsent(tx: Transaction, trackerId: string): Promise<void> {
  await offerBack(tx, trackerId, "madeViewer", UNSENT_EDITS);
  await withdrawEdits(tx, trackerId);
  await updateLink(tx, trackerId, { hasUnshared: await hasUnsharedRows(tx, trackerId) });
}

/** After a pull, by which those who may write may have sent the same versions back. */
export async function reviewUnshared(conn: Connection): Promise<void> {
  for (const { trackerId } of (await readLinks(conn)).filter(differsFromOthers)) {
    await commit(conn, async (tx) => {
      if (!(await hasUnsharedRows(tx, trackerId))) await resume(tx, trackerId);
    });
  }
}

/** The trackers to ask the user about. Watch `links`. */
export async function listDiffering(session: Session): Promise<{ id: string; name: string }[]> {
  const account = await accountSetting.get(session);
  const links: Link[] =
    account && !account.signedOut ? await listLinks(session, account.userId) : [];
  const differing = [];
  for (const { trackerId: id } of links.filter(differsFromOthers)) {
    const tracker = await findTracker(session, id);
    if (tracker) differing.push({ id, name: tracker.name });
  }
  return differing;
}

/**
 * Offers back the versions that the relay once had and now lacks, and takes its copies instead.
 * Only the user may ask for this, since a restored relay looks just like one that lies.
 */
export const matchOthers = (sync: SyncEngine, trackerId: string): Promise<void> =>
  sync.changeSession((conn) =>
    commit(conn, async (tx) => {
      const link = await findLink(tx, trackerId);
      if (!link || !differsFromOthers(link)) return;
      await offerBack(tx, trackerId, "matchedOthers", UNSHARED);
      await dropUnsharedRows(tx, trackerId);
      await startRefetch(tx, link, false);
    }),
  );
