import type { TrackerWithFields } from "@/constants/model";
import type { Session } from "@/db/database";
import { useLiveQuery, type Watch } from "@/hooks/useLiveQuery";
import { useNow } from "@/hooks/useNow";
import { loadDoseTimeline } from "@/services/insights/doseTimeline";
import { loadSummary } from "@/services/insights/summary";
import { MINUTE } from "@/utils/time";

/** A query on a tracker's entries that also follows its fields and, each minute, the clock. */
export function useFigures<T>(
  tracker: TrackerWithFields,
  load: (session: Session, tracker: TrackerWithFields) => Promise<T>,
  inputs: unknown = null,
  { period = MINUTE, sharedAs }: { period?: number } & Pick<Watch, "sharedAs"> = {},
): T | undefined {
  const tick = Math.floor(useNow(MINUTE) / period);
  return useLiveQuery((session) => load(session, tracker), { trackerId: tracker.id, sharedAs }, [
    tracker.fields,
    tracker.dayStartHour,
    tracker.details,
    tick,
    inputs,
  ]);
}

export const useSummary = (tracker: TrackerWithFields) =>
  useFigures(tracker, loadSummary, [tracker.schedules, tracker.goals], { sharedAs: "summary" });

export const useDoseTimeline = (tracker: TrackerWithFields) =>
  useFigures(tracker, loadDoseTimeline, tracker.schedules, { sharedAs: "doseTimeline" });
