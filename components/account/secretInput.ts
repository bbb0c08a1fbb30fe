import { Platform } from "react-native";

/** Keeps a secret from the keyboard's dictionary and a browser's spelling service. */
export const SECRET_INPUT = {
  autoCapitalize: "none",
  autoCorrect: false,
  spellCheck: false,
  importantForAutofill: "no",
  keyboardType: Platform.OS === "android" ? "visible-password" : "default",
} as const;
