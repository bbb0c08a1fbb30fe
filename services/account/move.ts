// What becomes of this device's trackers when it goes to another account.
import type { Session, Transaction } from "@/db/database";
import { putRows, selectRows } from "@/db/rows";
import { type TrackerRow, trackers } from "@/db/schema/records";
import { findLink, type Link } from "@/db/sync/links";
import { moveTrackerRows, removeTrackerRows } from "@/db/sync/wholeTrackers";
import { findTrackerRow } from "@/db/trackers";
import { accountSetting } from "@/services/account/store";
import { type MasterKeys, movedTrackerId } from "@/services/crypto/masterKeys";
import { addNotice } from "@/services/sync/notices";
import { giveUpTracker } from "@/services/sync/offers";

/** Whether signing in to another account should ask about bringing trackers along. */
export async function hasTrackersToBring(session: Session): Promise<boolean> {
  if (!(await accountSetting.get(session))) return false;
  return (
    (await selectRows(session, trackers, "where deleted = 0 and role = 'owner' limit 1")).length > 0
  );
}

/** The user's own trackers that stayed with an earlier account, and do not sync. Watch `trackers`. */
export async function listLeftBehind(session: Session): Promise<Pick<TrackerRow, "id" | "name">[]> {
  const account = await accountSetting.get(session);
  const clause = "where deleted = 0 and version > 0 and ownerUserId != ? and role = 'owner'";
  return account ? selectRows(session, trackers, clause, [account.userId]) : [];
}

/** Under a new id, and later a new key. Returns its old link, whose key can then be forgotten. */
export async function bringTracker(tx: Transaction, row: TrackerRow, to: MasterKeys) {
  const link = await findLink(tx, row.id);
  const sharedId = movedTrackerId(to.seed, row.id);
  const id = (await findTrackerRow(tx, sharedId)) ? tx.newId() : sharedId;
  await moveTrackerRows(tx, row, id);
  await removeTrackerRows(tx, row.id);
  const people = (link?.trust.members ?? [])
    .filter(({ role, hasLeft }) => role !== "owner" && !hasLeft)
    .map(({ userId }) => link?.labels[userId] ?? "");
  if (people.length > 0) await addNotice(tx, "inviteAgain", { id, name: row.name }, { people });
  return link;
}

/** Returns the links that have ended. */
export async function moveTrackers(
  tx: Transaction,
  { from, to, bringsOwn }: { from: string; to: MasterKeys; bringsOwn: boolean },
): Promise<Link[]> {
  const ended: (Link | undefined)[] = [];
  for (const row of await selectRows(tx, trackers, "order by rowid")) {
    if (row.role !== "owner") {
      ended.push(await findLink(tx, row.id));
      await giveUpTracker(tx, row.id, "leftBehind");
    } else if (row.ownerUserId !== to.userId) {
      if (bringsOwn && !row.deleted && row.version > 0) ended.push(await bringTracker(tx, row, to));
      else await putRows(tx, trackers, [{ ...row, ownerUserId: row.ownerUserId ?? from }]);
    }
  }
  return ended.filter((link) => link !== undefined);
}
