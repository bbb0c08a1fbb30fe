// A tracker that moves to a new id starts with no members, but its entries still name them.
import type { Transaction } from "@/db/database";
import { reviseRow } from "@/db/records";
import { type TrackerRow, trackers } from "@/db/schema/records";
import type { SyncedTracker } from "@/db/sync/syncedTrackers";
import { findTrackerRow } from "@/db/trackers";

/** By user id. They are synced as the tracker's `formerLabels`, which older releases pass on. */
export function formerLabelsOf(tracker?: Pick<TrackerRow, "extra"> | null): Record<string, string> {
  const labels = Object.entries(tracker?.extra?.formerLabels ?? {});
  return Object.fromEntries(labels.filter(([, label]) => typeof label === "string"));
}

/** Stores the old tracker's member names in the new tracker's row. */
export async function keepMemberNames(
  tx: Transaction,
  trackerId: string,
  old: SyncedTracker | undefined,
) {
  const row = await findTrackerRow(tx, trackerId);
  const known = formerLabelsOf(row);
  const added = Object.entries(old?.labels ?? {}).filter(([id, label]) => label && !known[id]);
  if (!row || added.length === 0) return;
  const formerLabels = { ...known, ...Object.fromEntries(added) };
  await reviseRow(tx, trackers, row, { extra: { ...row.extra, formerLabels } });
}
