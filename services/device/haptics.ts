import {
  AndroidHaptics,
  ImpactFeedbackStyle,
  impactAsync,
  performAndroidHapticsAsync,
} from "expo-haptics";
import { Platform } from "react-native";

/** A light vibration that confirms a save. It does nothing on a device that cannot vibrate. */
export function tick(): void {
  const feedback =
    Platform.OS === "android"
      ? performAndroidHapticsAsync(AndroidHaptics.Context_Click)
      : impactAsync(ImpactFeedbackStyle.Light);
  feedback.catch(() => {});
}
