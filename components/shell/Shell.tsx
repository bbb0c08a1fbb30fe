import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";
import { AppState } from "react-native";
import { LockGate } from "@/components/lock/LockGate";
import { FailureScreen } from "@/components/shell/FailureScreen";
import { Waiting } from "@/components/shell/FullPage";
import { OpenApp } from "@/components/shell/OpenApp";
import { UiProvider } from "@/components/ui/UiProvider";
import { launch, useShell } from "@/stores/shell";

void SplashScreen.preventAutoHideAsync();

/** The root of the app: opens the stored data, then shows the screens or why it cannot. */
export function Shell() {
  const shell = useShell();
  const isStarting = shell.phase === "closed" || shell.phase === "opening";

  useEffect(() => void launch(), []);
  // iOS can start the app in the background before the keychain is unlocked.
  const isKeyUnreadable = shell.phase === "failed" && shell.cause === "keyUnreadable";
  useEffect(() => {
    if (!isKeyUnreadable) return;
    const listener = AppState.addEventListener("change", (state) => state === "active" && launch());
    return () => listener.remove();
  }, [isKeyUnreadable]);
  useEffect(() => {
    if (!isStarting) SplashScreen.hide();
  }, [isStarting]);

  return (
    <LockGate>
      <UiProvider>
        {shell.phase === "ready" && <OpenApp ctx={shell.ctx} />}
        {shell.phase === "failed" && <FailureScreen cause={shell.cause} />}
        {(isStarting || shell.phase === "erasing") && <Waiting />}
      </UiProvider>
    </LockGate>
  );
}
