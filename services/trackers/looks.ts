import type { Field } from "@/constants/model";
import { TRACKER_COLORS } from "@/constants/themes";
import { templateLook } from "@/services/templates/registry";

const { blue, orange, green, purple, gold, teal, rose, olive, indigo, red, brown, grey } =
  TRACKER_COLORS;
/** Ordered so that neighbours are far apart in hue. */
const PALETTE = [blue, orange, green, purple, gold, teal, rose, olive, indigo, red, brown, grey];

type Looked = Pick<Field, "key" | "options" | "optionLabels" | "optionLooks">;

/** Labels are kept in the order they were added, so moving or removing an option recolours no other. */
function paletteColor(field: Looked, option: string): string {
  const added = [...new Set([...Object.keys(field.optionLabels), ...field.options, option])];
  const given = field.key ? added.map((value) => templateLook(value).color) : [];
  const unused = PALETTE.filter((color) => !given.includes(color));
  const colors = unused.length > 0 ? unused : PALETTE;
  const place = added.filter((_, index) => !given[index]).indexOf(option);
  return colors[place % colors.length] ?? grey;
}

/**
 * An option's icon, if it has one, and its colour: the Builder's, else its template's, else the
 * palette's. The colour is an accent. Draw it through `themeFor` or `TrackerTint`, which keep the
 * contrast in light and dark.
 */
export function lookOf(field: Looked, option: string): { icon?: string; color: string } {
  const chosen = field.optionLooks?.[option];
  const given = field.key ? templateLook(option) : undefined;
  return {
    icon: chosen?.icon ?? given?.icon,
    color: chosen?.color ?? given?.color ?? paletteColor(field, option),
  };
}
