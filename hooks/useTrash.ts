import type { EntryRow } from "@/db/schema/records";
import { listTrackers, type StoredTracker } from "@/db/trackers";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { listTrash } from "@/services/logging/trash";

/** A deleted entry with its tracker, or a deleted tracker alone. */
export interface TrashItem {
  tracker: StoredTracker;
  entry?: EntryRow;
  trashedAt: number;
}

/** The last deleted first. A deleted tracker's entries wait until it is back. */
export const useTrash = (): TrashItem[] | undefined =>
  useLiveQuery(
    async (session) => {
      const { trackers, entries } = await listTrash(session);
      const live = await listTrackers(session);
      const items: TrashItem[] = trackers.map((row) => ({
        tracker: { ...row, fields: [] },
        trashedAt: row.trashedAt ?? 0,
      }));
      for (const entry of entries) {
        const tracker = live.find(({ id }) => id === entry.trackerId);
        if (tracker) items.push({ tracker, entry, trashedAt: entry.trashedAt ?? 0 });
      }
      return items.sort((a, b) => b.trashedAt - a.trashedAt);
    },
    { tables: ["trackers", "fields", "entries"] },
  );
