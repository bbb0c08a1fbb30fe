import { Platform } from "react-native";

let errands = 0;

/** Android reports the app as gone while a system screen is up; that must not lock it. */
export async function onErrand<T>(systemScreen: () => Promise<T>): Promise<T> {
  errands++;
  try {
    return await systemScreen();
  } finally {
    errands--;
  }
}

/** On iOS such a screen is part of the app, so there the user has really left. */
export const isOnErrand = (): boolean => Platform.OS === "android" && errands > 0;
