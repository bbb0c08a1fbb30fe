import fc from "fast-check";
import { schemeColors } from "@/components/ui/schemeColors";
import { CHART_COLORS, COLOR_THEMES, TRACKER_COLORS } from "@/constants/themes";

// WCAG 2's own formulas, apart from the code under test.
function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => Number.parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
  const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const GROUNDS = ["background", "surface", "surfaceVariant", "primaryContainer"];
const INKS = ["onSurface", "onSurfaceVariant", "primary", "error", "warning", "success"];
const PAIRS = [
  ...GROUNDS.flatMap((ground) => INKS.map((ink) => [ink, ground, 4.5])),
  ["onPrimary", "primary", 4.5],
  ["onPrimaryContainer", "primaryContainer", 4.5],
  ["onAction", "action", 4.5],
  ["onAction", "errorAction", 4.5],
  ["onErrorContainer", "errorContainer", 4.5],
  ["onWarningContainer", "warningContainer", 4.5],
  ["inverseOnSurface", "inverseSurface", 4.5],
  ["inversePrimary", "inverseSurface", 4.5],
  ["outline", "surface", 3],
  ["mark", "surface", 3],
];

function faintPairs(accent, mode) {
  const colors = schemeColors(accent, mode);
  return PAIRS.filter(([ink, ground, least]) => !(contrast(colors[ink], colors[ground]) >= least));
}

const OFFERED = [...Object.values(COLOR_THEMES), ...Object.values(TRACKER_COLORS)];

describe.each(["light", "dark"])("in the %s", (mode) => {
  test.each(OFFERED)("%s keeps text and marks readable", (accent) => {
    expect(faintPairs(accent, mode)).toEqual([]);
  });

  test("so does any colour that another device might send", () => {
    const hex = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, "0")}`);
    fc.assert(
      fc.property(hex, (accent) => void expect(faintPairs(accent, mode)).toEqual([])),
      { seed: 1, numRuns: 200, examples: [["#000000"], ["#ffffff"], ["#00ff00"], ["#0000ff"]] },
    );
  });

  test("chart colours stand out from a card", () => {
    const { surface } = schemeColors(COLOR_THEMES.lagoon, mode);
    expect(CHART_COLORS[mode].filter((color) => contrast(color, surface) < 3)).toEqual([]);
  });
});

test.each(OFFERED)("the dark scheme of %s has no bright area", (accent) => {
  const colors = schemeColors(accent, "dark");
  for (const area of [...GROUNDS, "inverseSurface"]) {
    expect(luminance(colors[area])).toBeLessThan(0.05);
  }
  expect(luminance(colors.action)).toBeLessThan(0.12);
  expect(luminance(colors.onSurface)).toBeLessThan(0.7);
});
