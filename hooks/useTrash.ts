import { useState } from "react";
import type { Session } from "@/db/database";
import { findRow } from "@/db/records";
import { type EntryRow, entries } from "@/db/schema/records";
import type { StoredTracker } from "@/db/trackers";
import { countDeletedElsewhere } from "@/db/trash";
import { useAppContext } from "@/hooks/useAppContext";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { listTrash } from "@/services/logging/trash";
import { canLog } from "@/services/trackers/access";
import { listShownTrackers } from "@/stores/trackers";

const PAGE = 100;

/** A deleted entry with its tracker, or a deleted tracker alone. */
export interface TrashItem {
  tracker: StoredTracker;
  entry?: EntryRow;
  trashedAt: number;
}

/** Several entries that one other device has deleted. `entry` is one of them. */
export interface TrashGroup {
  tracker: StoredTracker;
  entry: EntryRow;
  count: number;
}

async function readTrash(session: Session, deviceId: string, limit: number) {
  const trash = await listTrash(session, limit);
  const live = new Map((await listShownTrackers(session)).map((tracker) => [tracker.id, tracker]));
  const items: TrashItem[] = trash.trackers.map((row) => ({
    tracker: { ...row, fields: [] },
    trashedAt: row.trashedAt ?? 0,
  }));
  for (const entry of trash.entries) {
    const tracker = live.get(entry.trackerId);
    if (tracker) items.push({ tracker, entry, trashedAt: entry.trashedAt ?? 0 });
  }
  const groups: TrashGroup[] = [];
  for (const { trackerId, entryId, count } of await countDeletedElsewhere(session, deviceId)) {
    const tracker = live.get(trackerId);
    const entry = await findRow(session, entries, trackerId, entryId);
    if (tracker && entry && canLog(tracker)) groups.push({ tracker, entry, count });
  }
  items.sort((a, b) => b.trashedAt - a.trashedAt);
  return { items, groups, isFull: trash.entries.length === limit };
}

/** The last deleted first, a page at a time. */
export function useTrash() {
  const { identity } = useAppContext();
  const [limit, setLimit] = useState(PAGE);
  const trash = useLiveQuery((session) => readTrash(session, identity.deviceId, limit), {}, limit);
  return trash && { ...trash, showMore: () => trash.isFull && setLimit(limit + PAGE) };
}
