import { useAppTheme } from "@/components/ui/theme";
import { shadeOf } from "@/utils/color";

/**
 * The colour of a series by its place among its chart's. The first two are the tracker's own in
 * two lightnesses, which also tells them apart without colour vision.
 */
export function useSeriesColors(): (place: number) => string {
  const { colors, chartColors, dark } = useAppTheme();
  const tint = shadeOf(colors.mark, dark ? [0.52, 0.08] : [0.76, 0.1]);
  const palette = [colors.primary, tint, ...chartColors.slice(1)];
  return (place) => palette[place % palette.length] ?? colors.mark;
}
