import { router } from "expo-router";
import type { KnownGoal } from "@/constants/goals";
import type { TrackerWithFields } from "@/constants/model";
import type { Session } from "@/db/database";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { useNow } from "@/hooks/useNow";
import { todayOf } from "@/services/insights/periods";
import { MINUTE } from "@/utils/time";

/** A query on one goal. The clock changes its answer only when a new day starts. */
export function useGoalQuery<T>(
  tracker: TrackerWithFields,
  goal: KnownGoal,
  load: (session: Session, tracker: TrackerWithFields, goal: KnownGoal) => Promise<T>,
) {
  const today = todayOf(tracker, useNow(MINUTE));
  const answer = useLiveQuery(
    (session) => load(session, tracker, goal),
    { trackerId: tracker.id },
    [goal, today, tracker.dayStartHour, tracker.fields],
  );
  return [answer, today] as const;
}

export const goalsHref = (trackerId: string) => `/tracker/${trackerId}/goals` as const;

/** With no `goal`, the editor starts a new one. */
export const openGoalEditor = (trackerId: string, goal?: string) =>
  router.navigate({
    pathname: "/tracker/[id]/goal",
    params: { id: trackerId, ...(goal && { goal }) },
  });
