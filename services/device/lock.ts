import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";
import * as ScreenCapture from "expo-screen-capture";
import { Platform } from "react-native";
import { withSystemScreen } from "@/services/device/systemScreen";

export type LockSupport = "ready" | "noPasscode" | "browser";

/** A passcode is enough: `hasHardwareAsync` and `isEnrolledAsync` speak only of biometrics. */
export const lockSupport = async (): Promise<LockSupport> =>
  (await getEnrolledLevelAsync()) === SecurityLevel.NONE ? "noPasscode" : "ready";

/** Asks for a face or finger, and for the device's passcode where those fail or are missing. */
export const confirmOwner = (promptMessage: string, cancelLabel: string): Promise<boolean> =>
  withSystemScreen(() =>
    authenticateAsync({ promptMessage, cancelLabel, disableDeviceFallback: false }),
  ).then(
    ({ success }) => success,
    () => false,
  );

/** On Android the flag that blanks the switcher also forbids screenshots. */
export function hideInSwitcher(isHidden: boolean): Promise<void> {
  if (Platform.OS === "ios") {
    return isHidden
      ? ScreenCapture.enableAppSwitcherProtectionAsync(1)
      : ScreenCapture.disableAppSwitcherProtectionAsync();
  }
  return isHidden
    ? ScreenCapture.preventScreenCaptureAsync()
    : ScreenCapture.allowScreenCaptureAsync();
}
