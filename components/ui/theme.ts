import { DefaultTheme, useTheme } from "react-native-paper";
import { schemeColors } from "@/components/ui/schemeColors";
import { CHART_COLORS } from "@/constants/themes";

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADIUS = { field: 12, card: 16, dialog: 24, pill: 999 } as const;
/** The least height and width of anything that can be tapped. */
export const TARGET = 48;
export const COLUMN_WIDTH = 640;
export const COLUMN = { width: "100%", maxWidth: COLUMN_WIDTH, alignSelf: "center" } as const;

// Importing `MD3DarkTheme` would bring in all of Paper, and every colour in use is replaced anyway.
function buildTheme(accent: string, dark: boolean) {
  const mode = dark ? "dark" : "light";
  return {
    ...DefaultTheme,
    dark,
    colors: { ...DefaultTheme.colors, ...schemeColors(accent, mode) },
    chartColors: CHART_COLORS[mode] as readonly string[],
  };
}

export type AppTheme = ReturnType<typeof buildTheme>;

const themes = new Map<string, AppTheme>();

/** The whole theme for a `#RRGGBB` accent. The same arguments give the same object. */
export function themeFor(accent: string, dark: boolean): AppTheme {
  const key = `${accent}${dark}`;
  const theme = themes.get(key) ?? buildTheme(accent, dark);
  themes.set(key, theme);
  return theme;
}

export const useAppTheme = () => useTheme<AppTheme>();
