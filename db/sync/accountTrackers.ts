// Which account the trackers on this device belong to.
import type { Session } from "@/db/database";
import { selectRows } from "@/db/rows";
import { trackers } from "@/db/schema/records";

/** Deleted ones too, in the order in which they came to this device. */
export const listAllTrackerRows = (session: Session) =>
  selectRows(session, trackers, "order by rowid");

/** A tracker that has never synced counts as this user's. */
export async function ownsAnyTracker(session: Session, userId: string): Promise<boolean> {
  const clause = "where deleted = 0 and role = 'owner' and coalesce(ownerUserId, ?) = ? limit 1";
  return (await selectRows(session, trackers, clause, [userId, userId])).length > 0;
}

/** Trackers that the user owns under any account but this one. */
export const listOwnedByOtherAccounts = (session: Session, userId: string) =>
  selectRows(
    session,
    trackers,
    "where deleted = 0 and version > 0 and ownerUserId != ? and role = 'owner'",
    [userId],
  );
