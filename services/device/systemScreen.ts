import { Platform } from "react-native";

let openScreens = 0;

/** Wraps a call that shows a picker, a share sheet or a prompt of the system's. */
export async function withSystemScreen<T>(show: () => Promise<T>): Promise<T> {
  openScreens++;
  try {
    return await show();
  } finally {
    openScreens--;
  }
}

/** Android reports the app as in the background then. On iOS such a screen is part of the app. */
export const isBehindSystemScreen = (): boolean => Platform.OS === "android" && openScreens > 0;
