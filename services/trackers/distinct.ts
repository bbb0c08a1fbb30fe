import { LIMITS } from "@/constants/limits";
import type { Tracker } from "@/constants/model";
import { TRACKER_COLORS } from "@/constants/themes";
import { foldText } from "@/utils/text";

/**
 * The name itself if no tracker has it, or else the name with the first unused number: `Baby 2`.
 */
export function distinctName(name: string, taken: string[], max: number = LIMITS.trackerName) {
  const folded = taken.map(foldText);
  let candidate = name;
  for (let count = 2; folded.includes(foldText(candidate)); count++) {
    const suffix = ` ${count}`;
    const stem = [...name.replace(/ \d$/, "")].slice(0, max - suffix.length).join("");
    candidate = stem.trimEnd() + suffix;
  }
  return candidate;
}

/** The wanted colour if it is free, or else the least used one, far from it in hue. */
function unusedColor(wanted: string, taken: string[]): string {
  if (!taken.includes(wanted)) return wanted;
  const wheel: string[] = Object.values(TRACKER_COLORS);
  // Stepping by five visits all twelve colours, and never two neighbouring hues in a row.
  const start = Math.max(0, wheel.indexOf(wanted));
  const order = wheel.map((_, step) => wheel[(start + 5 * step) % wheel.length] ?? wanted);
  const uses = (color: string) => taken.filter((other) => other === color).length;
  return order.reduce((best, color) => (uses(color) < uses(best) ? color : best));
}

type Named = Pick<Tracker, "name" | "color">;

/** A new tracker with a name and a colour that tell it from the others. */
export function distinctFrom<Draft extends Named>(others: Named[], draft: Draft): Draft {
  const names = others.map(({ name }) => name);
  const colors = others.map(({ color }) => color);
  return {
    ...draft,
    name: distinctName(draft.name, names),
    color: unusedColor(draft.color, colors),
  };
}
