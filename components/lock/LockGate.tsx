import { type ReactNode, useEffect } from "react";
import { AppState, Platform, StyleSheet, View } from "react-native";
import { LockScreen } from "@/components/lock/LockScreen";
import { hideInSwitcher } from "@/services/device/lock";
import { followAppState, lockIfEnabled, useLock } from "@/stores/lock";

/**
 * Draws the lock screen over the screens and their dialogs. They stay mounted, so no draft is lost.
 */
export function LockGate({ children }: { children: ReactNode }) {
  const isEnabled = useLock((lock) => lock.isEnabled);
  const isLocked = useLock((lock) => lock.isLocked);

  useEffect(() => {
    if (!isEnabled) return;
    hideInSwitcher(true).catch(() => {});
    const watch = AppState.addEventListener("change", (state) => followAppState(state, Date.now()));
    return () => {
      watch.remove();
      hideInSwitcher(false).catch(() => {});
    };
  }, [isEnabled]);

  // Android can destroy the activity and keep the process. Nothing watches the user leave then.
  useEffect(() => lockIfEnabled, []);

  return (
    <View style={styles.fill}>
      <View
        aria-hidden={isLocked}
        collapsable={false}
        style={[styles.fill, isLocked && styles.covered]}
      >
        {children}
      </View>
      {isLocked && <LockScreen />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  covered: {
    opacity: 0,
    pointerEvents: "none",
    // Keeps Tab from reaching what is under the lock.
    ...(Platform.OS === "web" && { visibility: "hidden" }),
  },
});
