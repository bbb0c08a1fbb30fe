import { CHART_COLORS, SHADES } from "@/constants/themes";
import { seriesColor } from "@/services/insights/seriesColors";
import type { TextStyle } from "@/services/report/pdf/pen";
import type { Typeface } from "@/services/report/pdf/typeface";
import { shadeOf } from "@/utils/color";

/** The app's light scheme in a tracker's colour, with type sizes for paper. */
export function createPrintTheme(accent: string, regular: Typeface, bold: Typeface) {
  const shade = (role: keyof typeof SHADES) => shadeOf(accent, SHADES[role].light);
  const style = (face: Typeface, size: number, role: keyof typeof SHADES): TextStyle => ({
    face,
    size,
    color: shade(role),
  });
  const colors = { primary: shade("accent"), mark: shade("mark") };
  return {
    ...colors,
    hairline: shade("hairline"),
    track: shade("muted"),
    series: seriesColor({ colors, chartColors: CHART_COLORS.light, dark: false }),
    title: style(bold, 20, "text"),
    heading: style(bold, 12.5, "accent"),
    cardTitle: style(bold, 10, "text"),
    figure: style(bold, 9, "accent"),
    body: style(regular, 8.5, "text"),
    strong: style(bold, 8.5, "text"),
    muted: style(regular, 8.5, "mutedText"),
    caption: style(regular, 7, "mutedText"),
  };
}

export type PrintTheme = ReturnType<typeof createPrintTheme>;
