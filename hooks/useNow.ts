import { useNavigation } from "expo-router";
import { useEffect, useReducer } from "react";
import { AppState } from "react-native";
import { useAppContext } from "@/hooks/useAppContext";

/** The time of this render. Renders again every `period` ms while its screen is in front. */
export function useNow(period: number): number {
  const ctx = useAppContext();
  const navigation = useNavigation();
  const [, render] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    let isBehind = false;
    function tick() {
      isBehind = !navigation.isFocused();
      if (!isBehind) render();
    }
    const interval = setInterval(tick, period);
    const appState = AppState.addEventListener("change", tick);
    const stopListening = navigation.addListener("focus", () => isBehind && tick());
    return () => {
      clearInterval(interval);
      appState.remove();
      stopListening();
    };
  }, [period, navigation]);

  return ctx.now();
}
