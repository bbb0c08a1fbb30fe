// Two people who start the same timer while one is offline have timed one thing.
import { dequal } from "dequal";
import type { Timer } from "@/constants/model";
import { HOUR } from "@/utils/time";

/** Further apart than this, the earlier timer was more likely forgotten. */
const MAX_APART = 2 * HOUR;

/** Whether `later` duplicates `earlier`: both time the same activity. */
function isDuplicateOf(earlier: Timer, later: Timer): boolean {
  const hasKind = Object.keys(earlier.values).length > 0;
  const ranUntil = earlier.segments.at(-1)?.to ?? Infinity;
  return (
    dequal(earlier.values, later.values) &&
    (hasKind || earlier.fieldId === later.fieldId) &&
    later.startedAt <= Math.min(ranUntil, earlier.startedAt + MAX_APART)
  );
}

/** From timers in the order of their starts: each with its duplicates after it. */
export function groupDuplicates<T extends Timer>(timers: readonly T[]): [T, ...T[]][] {
  const groups: [T, ...T[]][] = [];
  for (const timer of timers) {
    const group = groups.find(([first]) => isDuplicateOf(first, timer));
    if (group) group.push(timer);
    else groups.push([timer]);
  }
  return groups;
}
