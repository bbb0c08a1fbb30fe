import type { Session } from "@/db/database";
import type { StoredTracker } from "@/db/trackers";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { useNow } from "@/hooks/useNow";
import { medicineSummaries } from "@/services/medicines/summaries";
import { listDue } from "@/services/schedules/due";
import { MINUTE, SECOND } from "@/utils/time";

/** Asks again each minute, since what is due changes with the clock alone. */
function useMinutely<T>(
  tracker: StoredTracker,
  query: (session: Session, tracker: StoredTracker) => Promise<T>,
) {
  const now = useNow(20 * SECOND);
  const answer = useLiveQuery(
    (session) => query(session, tracker),
    { tables: ["entries", "timers"], trackerId: tracker.id },
    [Math.floor(now / MINUTE), tracker.schedules, tracker.fields, tracker.name],
  );
  return [answer, now] as const;
}

export const useDue = (tracker: StoredTracker) => useMinutely(tracker, listDue);

export const useMedicines = (tracker: StoredTracker) => useMinutely(tracker, medicineSummaries);
