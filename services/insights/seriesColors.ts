import { shadeOf } from "@/utils/color";

interface Scheme {
  colors: { primary: string; mark: string };
  chartColors: readonly string[];
  dark: boolean;
}

/**
 * The colour of a series by its place among its chart's. The first two are the tracker's own in
 * two lightnesses, which also tells them apart without colour vision.
 */
export function seriesColor({ colors, chartColors, dark }: Scheme): (place: number) => string {
  const tint = shadeOf(colors.mark, dark ? [0.52, 0.08] : [0.76, 0.1]);
  const palette = [colors.primary, tint, ...chartColors.slice(1)];
  return (place) => palette[place % palette.length] ?? colors.mark;
}

/** Indexes into the series colours. Night and naps have the same colours as in the sleep chart. */
export const RHYTHM_PLACES = { night: 0, nap: 1, feed: 2, diaper: 3 };
