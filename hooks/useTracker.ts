import { useStore } from "zustand";
import type { StoredTracker } from "@/db/trackers";
import { useAppContext } from "@/hooks/useAppContext";
import { trackersStore } from "@/stores/trackers";

function useTrackersStore<T>(
  select: (trackers: StoredTracker[] | undefined, isBehind: boolean) => T,
): T {
  return useStore(trackersStore(useAppContext().db), ({ trackers, isBehind, error }) => {
    if (error) throw error;
    return select(trackers, isBehind);
  });
}

/** Undefined while it loads, and null if there is no such tracker. */
export const useTracker = (trackerId: string): StoredTracker | null | undefined =>
  useTrackersStore(
    (trackers, isBehind) =>
      trackers?.find(({ id }) => id === trackerId) ?? (isBehind ? undefined : null),
  );

export const useTrackers = (): StoredTracker[] | undefined =>
  useTrackersStore((trackers) => trackers);
