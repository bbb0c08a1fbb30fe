// What becomes of this device's trackers when it goes to another account.

import type { Session, Transaction } from "@/db/database";
import { putRows } from "@/db/rows";
import { type TrackerRow, trackers } from "@/db/schema/records";
import {
  listAllTrackerRows,
  listOwnedByOtherAccounts,
  ownsAnyTracker,
} from "@/db/sync/accountTrackers";
import { findSyncedTracker, type SyncedTracker } from "@/db/sync/syncedTrackers";
import { accountSetting } from "@/services/accountStore";
import type { MasterKeys } from "@/services/crypto/masterKeys";
import { bringTracker, removeSharedTracker } from "@/services/sync/actionSteps";

/** Whether signing in to another account should ask about bringing trackers along. */
export async function hasTrackersToBring(session: Session): Promise<boolean> {
  const account = await accountSetting.get(session);
  return !!account && ownsAnyTracker(session, account.userId);
}

/** The user's own trackers that stayed with an earlier account, and do not sync. */
export async function listLeftBehind(session: Session): Promise<Pick<TrackerRow, "id" | "name">[]> {
  const account = await accountSetting.get(session);
  return account ? listOwnedByOtherAccounts(session, account.userId) : [];
}

/**
 * Returns the old sync states, whose keys can be forgotten. Trackers that were left with an earlier
 * account stay there.
 */
export async function moveTrackers(
  tx: Transaction,
  { from, to, bringsOwn }: { from: string; to: MasterKeys; bringsOwn: boolean },
): Promise<SyncedTracker[]> {
  const ended: (SyncedTracker | undefined)[] = [];
  for (const row of await listAllTrackerRows(tx)) {
    if (row.role !== "owner") {
      ended.push(await findSyncedTracker(tx, row.id));
      await removeSharedTracker(tx, row.id, "leftBehind");
    } else if ((row.ownerUserId ?? from) === from) {
      const owned = { ...row, ownerUserId: from };
      const isBrought = bringsOwn && !row.deleted && row.version > 0;
      if (isBrought) ended.push(await bringTracker(tx, owned, to));
      else await putRows(tx, trackers, [owned]);
    }
  }
  return ended.filter((synced) => synced !== undefined);
}
