import type { TrackerWithFields } from "@/constants/model";
import type { Session } from "@/db/database";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { useNow } from "@/hooks/useNow";
import { MINUTE } from "@/utils/time";

/** A query on a tracker's entries that also follows its fields and, each minute, the clock. */
export function useFigures<T>(
  tracker: TrackerWithFields,
  load: (session: Session, tracker: TrackerWithFields) => Promise<T>,
  inputs: unknown = null,
  period = MINUTE,
): T | undefined {
  const tick = Math.floor(useNow(MINUTE) / period);
  return useLiveQuery((session) => load(session, tracker), { trackerId: tracker.id }, [
    tracker.fields,
    tracker.dayStartHour,
    tracker.details,
    tick,
    inputs,
  ]);
}
