import { useFocusEffect } from "expo-router";
import { useCallback, useReducer } from "react";
import { AppState } from "react-native";
import type { TrackerWithFields } from "@/constants/model";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { loadMostUsed } from "@/services/logging/quickAdd";

/** Counted again only after the screen has been out of sight, so no button moves. */
export function useMostUsed(tracker: TrackerWithFields): string[] | undefined {
  const [absences, countAbsence] = useReducer((count: number) => count + 1, 0);

  useFocusEffect(
    useCallback(() => {
      const appState = AppState.addEventListener("change", (state) => {
        if (state === "background") countAbsence();
      });
      return () => {
        appState.remove();
        countAbsence();
      };
    }, []),
  );

  const fields = tracker.fields.map(({ id, options, archived }) => [id, options, archived]);
  const inputs = [absences, fields];
  return useLiveQuery(
    (session) => loadMostUsed(session, tracker),
    { ignoresCommits: true },
    inputs,
  );
}
