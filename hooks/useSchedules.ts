import { router } from "expo-router";
import type { Session } from "@/db/database";
import type { StoredTracker } from "@/db/trackers";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { useNow } from "@/hooks/useNow";
import { listClashes } from "@/services/medicines/clashes";
import { medicineSummaries } from "@/services/medicines/summaries";
import { listDue } from "@/services/schedules/due";
import { MINUTE, SECOND } from "@/utils/time";

/** Asks again each minute, since what is due changes with the clock alone. */
function useMinutely<T>(
  tracker: StoredTracker,
  query: (session: Session, tracker: StoredTracker) => Promise<T>,
) {
  const now = useNow(20 * SECOND);
  const answer = useLiveQuery((session) => query(session, tracker), { trackerId: tracker.id }, [
    Math.floor(now / MINUTE),
    tracker.schedules,
    tracker.fields,
    tracker.name,
  ]);
  return [answer, now] as const;
}

export const useDue = (tracker: StoredTracker) => useMinutely(tracker, listDue);

export const useMedicines = (tracker: StoredTracker) => useMinutely(tracker, medicineSummaries);

export const useClashes = (tracker: StoredTracker) => useMinutely(tracker, listClashes);

/** The screen of one schedule, which a reminder opens. */
export const dueHref = (trackerId: string, scheduleId: string) =>
  `/tracker/${trackerId}/due?schedule=${encodeURIComponent(scheduleId)}` as const;

/** `open` is the id of a schedule to edit, or the key of a purpose to start one from. */
export const openScheduleEditor = (trackerId: string, open: string) =>
  router.navigate({ pathname: "/tracker/[id]/schedule", params: { id: trackerId, open } });
