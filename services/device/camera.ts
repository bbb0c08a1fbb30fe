import { requestCameraPermissionsAsync } from "expo-image-picker";
import { Linking } from "react-native";
import { withSystemScreen } from "@/services/device/systemScreen";

export type CameraAccess = "granted" | "denied" | "missing";

export const requestCamera = async (): Promise<CameraAccess> =>
  (await withSystemScreen(requestCameraPermissionsAsync)).granted ? "granted" : "denied";

/** Null where the app cannot open the place where permissions are set. */
export const openPermissionSettings: (() => Promise<void>) | null = () => Linking.openSettings();
