import type { Shade } from "@/utils/color";

/** Each theme is one accent; `SHADES` turns it into a light and a dark scheme. */
export const COLOR_THEMES = {
  lagoon: "#1F7A85",
  iris: "#5F5BB8",
  moss: "#5A7A35",
  ember: "#B5602E",
  berry: "#A5467E",
  slate: "#5C6B7A",
} as const;
export type ColorTheme = keyof typeof COLOR_THEMES;

export const TRACKER_COLORS = {
  rose: "#C2577A",
  red: "#C4483F",
  orange: "#C96F2D",
  gold: "#A98A1F",
  olive: "#6F8B32",
  green: "#3B8A6B",
  teal: "#23899A",
  blue: "#2F6FB0",
  indigo: "#5F5FC0",
  purple: "#9157B5",
  brown: "#86654F",
  grey: "#667380",
} as const;

/** Categories in a chart, ordered so that neighbours differ in hue and in lightness. */
export const CHART_COLORS = {
  light: ["#2F6FB0", "#C9772B", "#2C7D5F", "#C9648A", "#5B4BA8", "#9C8A1E", "#1F8FA3", "#7A5A48"],
  dark: ["#6F9FD2", "#D9A871", "#5FA98B", "#DB9DB3", "#8F86CC", "#C2B670", "#5BA9B8", "#B79C8C"],
} as const;

/** The hues that keep their meaning in every theme. */
export const SIGNAL_COLORS = { error: "#BA2F2A", warning: "#A86A00", success: "#2E7D4F" } as const;

/** By role, light then dark. Dark has no white and no strong colour, to suit a room at night. */
export const SHADES = {
  background: { light: [0.975, 0.007], dark: [0.175, 0.005] },
  surface: { light: [0.995, 0.002], dark: [0.212, 0.005] },
  raised: { light: [0.995, 0.002], dark: [0.26, 0.006] },
  muted: { light: [0.94, 0.012], dark: [0.275, 0.014] },
  hairline: { light: [0.89, 0.012], dark: [0.315, 0.008] },
  outline: { light: [0.62, 0.018], dark: [0.54, 0.016] },
  text: { light: [0.24, 0.014], dark: [0.86, 0.01] },
  mutedText: { light: [0.46, 0.02], dark: [0.72, 0.015] },
  accent: { light: [0.485, 0.14], dark: [0.74, 0.085] },
  onAccent: { light: [0.995, 0.002], dark: [0.2, 0.03] },
  action: { light: [0.485, 0.14], dark: [0.46, 0.09] },
  onAction: { light: [0.995, 0.002], dark: [0.94, 0.015] },
  container: { light: [0.92, 0.033], dark: [0.305, 0.042] },
  onContainer: { light: [0.3, 0.08], dark: [0.87, 0.04] },
  inverse: { light: [0.28, 0.014], dark: [0.34, 0.016] },
  onInverse: { light: [0.96, 0.006], dark: [0.88, 0.01] },
  inverseAccent: { light: [0.83, 0.09], dark: [0.81, 0.08] },
  mark: { light: [0.6, 0.15], dark: [0.68, 0.1] },
} as const satisfies Record<string, Record<"light" | "dark", Shade>>;
