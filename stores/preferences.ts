import { create } from "zustand";
import type { ColorTheme } from "@/constants/themes";
import type { Language } from "@/locales/languages";

export const APPEARANCES = ["system", "light", "dark"] as const;

export interface Preferences {
  colorTheme: ColorTheme;
  appearance: (typeof APPEARANCES)[number];
  language: Language | "system";
}

export const DEFAULT_PREFERENCES: Preferences = {
  colorTheme: "lagoon",
  appearance: "system",
  language: "system",
};

/** Change them with `usePreferences.setState`. */
export const usePreferences = create<Preferences>(() => DEFAULT_PREFERENCES);
