import { useIsFocused } from "expo-router";
import { useEffect, useReducer } from "react";
import { AppState } from "react-native";
import { useAppContext } from "@/hooks/useAppContext";

/** The time of this render. Renders again every `period` ms, and on return to the app. */
export function useNow(period: number): number {
  const ctx = useAppContext();
  const isFocused = useIsFocused();
  const [, tick] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    if (!isFocused) return;
    const interval = setInterval(tick, period);
    const appState = AppState.addEventListener("change", tick);
    return () => {
      clearInterval(interval);
      appState.remove();
    };
  }, [period, isFocused]);

  return ctx.now();
}
