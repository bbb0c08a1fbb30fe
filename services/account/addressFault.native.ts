import type { AddressFault } from "@/services/account/addressFault";

/** A development build allows HTTP, and reaches its computer from a simulator or by `adb reverse`. */
export const addressFault: AddressFault = ({ isPlain, isLoopback }) => {
  if (__DEV__) return null;
  if (isLoopback) return "localhostOnPhone";
  return isPlain && process.env.EXPO_OS === "android" ? "httpsOnAndroid" : null;
};
