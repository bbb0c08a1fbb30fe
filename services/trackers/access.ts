import type { Tracker } from "@/constants/model";
import type { Session } from "@/db/database";
import { findTracker, type StoredTracker } from "@/db/trackers";
import { refusal } from "@/services/errors";

export const canLog = ({ role }: Pick<Tracker, "role">): boolean => role !== "viewer";
export const canManage = ({ role }: Pick<Tracker, "role">): boolean => role === "owner";

async function mustFind(session: Session, id: string): Promise<StoredTracker> {
  const tracker = await findTracker(session, id);
  if (!tracker) throw refusal("trackerGone");
  return tracker;
}

/** Every write of an entry, photo or timer starts here. */
export async function trackerToLogIn(session: Session, id: string): Promise<StoredTracker> {
  const tracker = await mustFind(session, id);
  if (!canLog(tracker)) throw refusal("viewOnly");
  return tracker;
}

/** Every write of a tracker or its fields starts here. */
export async function trackerToManage(session: Session, id: string): Promise<StoredTracker> {
  const tracker = await mustFind(session, id);
  if (!canManage(tracker)) throw refusal("ownerOnly");
  return tracker;
}
