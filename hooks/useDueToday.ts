import { useNavigation } from "expo-router";
import { useEffect, useReducer } from "react";
import { AppState } from "react-native";
import type { StoredTracker } from "@/db/trackers";
import { useAppContext } from "@/hooks/useAppContext";
import { useLiveRead } from "@/hooks/useLiveRead";
import { useNow } from "@/hooks/useNow";
import { dueSource } from "@/hooks/useSchedules";
import { dueToday } from "@/services/home/dueToday";
import { dayAt } from "@/services/schedules/occurrences";
import { MINUTE } from "@/utils/time";

/** Changes each time that the user leaves the screen or comes back to the app. */
function useVisit(): number {
  const navigation = useNavigation();
  const [visit, next] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const appState = AppState.addEventListener("change", (state) => state === "active" && next());
    const stopListening = navigation.addListener("blur", next);
    return () => {
      appState.remove();
      stopListening();
    };
  }, [navigation]);
  return visit;
}

/**
 * The schedules to list above Home's cards. They are chosen once for each visit, since a row that
 * came or went would move the buttons below it. The rows themselves stay current.
 */
export function useDueToday(trackers: readonly StoredTracker[]) {
  const ctx = useAppContext();
  const visit = useVisit();
  const today = dayAt(useNow(MINUTE));
  const scheduleIds = trackers.flatMap(({ schedules }) => schedules.map(({ id }) => id)).sort();
  const readDue = async (tracker: StoredTracker) => ({
    trackerId: tracker.id,
    items: tracker.schedules.length > 0 ? await dueSource(ctx, tracker).start().result : [],
  });
  const groups = useLiveRead({
    key: JSON.stringify([visit, today, scheduleIds]),
    start: () => ({
      result: Promise.all(trackers.map(readDue)).then((all) => dueToday(all, ctx.now())),
      isOutdatedBy: () => false,
    }),
  });
  return { groups, visit };
}
