import { useNavigation } from "expo-router";
import { useEffect, useReducer } from "react";
import { AppState } from "react-native";
import type { StoredTracker } from "@/db/trackers";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { useNow } from "@/hooks/useNow";
import { listDueToday } from "@/services/home/dueToday";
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
  const visit = useVisit();
  const today = dayAt(useNow(MINUTE));
  const scheduleIds = trackers.flatMap(({ schedules }) => schedules.map(({ id }) => id)).sort();
  const groups = useLiveQuery(
    (session) => listDueToday(session, trackers),
    { ignoresCommits: true },
    [visit, today, scheduleIds],
  );
  return { groups, visit };
}
