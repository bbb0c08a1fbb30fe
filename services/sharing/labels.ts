import type { Session } from "@/db/database";
import { findLink } from "@/db/sync/links";
import { findTrackerRow } from "@/db/trackers";
import { accountSetting } from "@/services/account/store";
import { formerLabelsOf } from "@/services/sync/formerMembers";

/** Tells who an entry's `loggedBy` or a timer's `startedBy` is. The label is empty if it is not known. */
export async function readLabels(session: Session, trackerId: string) {
  const tracker = await findTrackerRow(session, trackerId);
  const link = await findLink(session, trackerId);
  const labels = { ...(tracker && formerLabelsOf(tracker)), ...link?.labels };
  const me = (await accountSetting.get(session))?.userId;
  return (loggedBy: string | null): { label: string; isMe: boolean } => {
    if (loggedBy === null || loggedBy === tracker?.ownerUserId) {
      return { label: tracker?.ownerLabel ?? "", isMe: tracker?.role === "owner" };
    }
    const label = Object.hasOwn(labels, loggedBy) ? labels[loggedBy] : undefined;
    return { label: label ?? "", isMe: loggedBy === me };
  };
}
