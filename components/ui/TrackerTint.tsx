import type { ReactNode } from "react";
import { ThemeProvider } from "react-native-paper";
import { themeFor, useAppTheme } from "@/components/ui/theme";

/** Gives everything inside it a tracker's colour as its accent. Without a colour, it adds none. */
export function TrackerTint({ color, children }: { color?: string; children: ReactNode }) {
  const outer = useAppTheme();
  return (
    <ThemeProvider theme={color ? themeFor(color, outer.dark) : outer}>{children}</ThemeProvider>
  );
}
