import { themeFor, useAppTheme } from "@/components/ui/theme";
import type { Look } from "@/services/insights/model";
import { seriesColor } from "@/services/insights/seriesColors";
import { lookOf } from "@/services/trackers/looks";

export const useSeriesColors = () => seriesColor(useAppTheme());

export const accentOf = (look: Look | undefined) => look && lookOf(look.field, look.option).color;

/** Gives the theme in a kind's colour or, for no kind, the one in use. */
export function useLookTheme() {
  const theme = useAppTheme();
  return (look: Look | undefined) => {
    const accent = accentOf(look);
    return accent ? themeFor(accent, theme.dark) : theme;
  };
}
