import { findTracker, listTrackers, type StoredTracker } from "@/db/trackers";
import { useLiveQuery } from "@/hooks/useLiveQuery";

const tables = ["trackers", "fields"];

/** Undefined while it loads, and null if there is no such tracker. */
export const useTracker = (trackerId: string): StoredTracker | null | undefined =>
  useLiveQuery((session) => findTracker(session, trackerId), { tables, trackerId });

export const useTrackers = (): StoredTracker[] | undefined =>
  useLiveQuery(listTrackers, { tables });
