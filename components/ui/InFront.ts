import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { create } from "zustand";
import { type AppTheme, useAppTheme } from "@/components/ui/theme";
import { useHardwareBack } from "@/hooks/useHardwareBack";

/** The theme of the screen in front, for what is drawn over it from outside. */
export const useFrontTheme = create<AppTheme | null>(() => null);

/**
 * While its screen is in front, sets the theme for dialogs and handles Android's back button. It
 * draws nothing.
 */
export function InFront({ onBack }: { onBack?: () => void }): null {
  const isFocused = useIsFocused();
  const theme = useAppTheme();
  useHardwareBack(isFocused ? onBack : undefined);
  useEffect(() => {
    if (!isFocused) return;
    useFrontTheme.setState(theme, true);
    return () => useFrontTheme.setState(null, true);
  }, [isFocused, theme]);
  return null;
}
