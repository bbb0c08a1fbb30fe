import { reloadAppAsync } from "expo";
import { type ReactNode, useEffect, useState } from "react";
import { AppState } from "react-native";
import { pendingPhotos } from "@/services/device/photoPicker";
import { isBehindSystemScreen } from "@/services/device/systemScreen";

/**
 * Android can destroy the activity behind a picker and keep the process, so the app mounts again
 * with that picker's promise still open. It never settles: the lock would stay relaxed, and
 * expo-image-picker would answer "canceled" from then on. Restarting the app's code resets both.
 */
export function RestartGate({ children }: { children: ReactNode }) {
  const [mustRestart] = useState(isBehindSystemScreen);

  useEffect(() => {
    if (!mustRestart) return;
    // The picker returns its result only once the new activity is in front.
    const watch = AppState.addEventListener("change", restartIfActive);
    function restartIfActive(state: string) {
      if (state !== "active") return;
      watch.remove();
      // This writes the result to the cache, where the reopened editor finds it.
      void Promise.allSettled([pendingPhotos()]).then(() => reloadAppAsync());
    }
    restartIfActive(AppState.currentState);
    return () => watch.remove();
  }, [mustRestart]);

  return mustRestart ? null : children;
}
