import type { Session } from "@/db/database";
import { findSyncedTracker } from "@/db/sync/syncedTrackers";
import { findTrackerRow } from "@/db/trackers";
import { accountSetting } from "@/services/accountStore";
import { formerLabelsOf } from "@/services/sync/actionSteps";

/** Tells who an entry's `loggedBy` or a timer's `startedBy` is. The label is empty if it is not known. */
export async function readLabels(session: Session, trackerId: string) {
  const tracker = await findTrackerRow(session, trackerId);
  const synced = await findSyncedTracker(session, trackerId);
  const labels = { ...(tracker && formerLabelsOf(tracker)), ...synced?.labels };
  const me = (await accountSetting.get(session))?.userId;
  return (loggedBy: string | null): { label: string; isMe: boolean } => {
    if (loggedBy === null || loggedBy === tracker?.ownerUserId) {
      return { label: tracker?.ownerLabel ?? "", isMe: tracker?.role === "owner" };
    }
    const label = Object.hasOwn(labels, loggedBy) ? labels[loggedBy] : undefined;
    return { label: label ?? "", isMe: loggedBy === me };
  };
}
