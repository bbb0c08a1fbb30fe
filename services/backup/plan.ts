// Decides which tracker on this device each tracker of a backup goes into.

import type { Role } from "@/constants/model";
import type { Session } from "@/db/database";
import type { TrackerRow } from "@/db/schema/records";
import { listFields, listTrackerRows } from "@/db/trackers";
import type { TrackerSummary } from "@/services/backup/format";

export type TrackerPlan = { tracker: TrackerSummary } & (
  | { action: "merge"; targetId: string; role: Role }
  /**
   * `add` keeps the tracker's id. `copy` gets a new one, since the old id belongs to someone else's
   * tracker.
   */
  | { action: "add" | "copy" }
  /** The user may only read it, or it waits in Recently deleted. */
  | { action: "viewOnly" | "inTrash" }
);

export const isErased = (row: TrackerRow) => row.deleted && row.trashedAt === null;

/** A private copy, or a tracker that moved to another account, has a new id but keeps the rest. */
async function isSameTracker(session: Session, row: TrackerRow, tracker: TrackerSummary) {
  if (row.createdAt !== tracker.createdAt) return false;
  const fields = await listFields(session, row.id);
  if (tracker.fieldIds.length === 0) return row.name === tracker.name;
  return fields.some(({ id }) => tracker.fieldIds.includes(id));
}

function planFor(tracker: TrackerSummary, row: TrackerRow): TrackerPlan {
  if (row.deleted) return { tracker, action: "inTrash" };
  if (row.role === "viewer") return { tracker, action: "viewOnly" };
  return { tracker, action: "merge", targetId: row.id, role: row.role };
}

export async function planRestore(session: Session, wanted: TrackerSummary[]) {
  const all = await listTrackerRows(session);
  const present = all.filter((row) => !isErased(row));
  const unmatched = new Set(present.filter((row) => wanted.every(({ id }) => id !== row.id)));
  const plans: TrackerPlan[] = [];
  for (const tracker of wanted) {
    let match = present.find(({ id }) => id === tracker.id);
    for (const row of unmatched) {
      if (match || !(await isSameTracker(session, row, tracker))) continue;
      match = row;
      unmatched.delete(row);
    }
    const keepsId = tracker.isOwn && all.every(({ id }) => id !== tracker.id);
    plans.push(match ? planFor(tracker, match) : { tracker, action: keepsId ? "add" : "copy" });
  }
  return plans;
}
