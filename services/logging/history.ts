import type { Entry } from "@/constants/model";
import { DAY, type Day, dayOf, instantOfWallClock, momentAt, wallClock } from "@/utils/time";

export type HistoryItem =
  | { type: "day"; key: string; day: Day }
  | { type: "entry"; key: string; entry: Entry; isFirst: boolean; isLast: boolean };

/** Newest first, under a heading for each day. Travel can interleave days, so it groups anew. */
export function groupByDay(entries: readonly Entry[], dayStartHour: number): HistoryItem[] {
  const days = new Map<Day, Entry[]>();
  for (const entry of entries) {
    const day = dayOf(entry, dayStartHour);
    const group = days.get(day);
    if (group) group.push(entry);
    else days.set(day, [entry]);
  }
  return [...days]
    .sort(([a], [b]) => b - a)
    .flatMap(([day, group]): HistoryItem[] => [
      { type: "day", key: `${day}`, day },
      ...group.map((entry, index) => ({
        type: "entry" as const,
        key: entry.id,
        entry,
        isFirst: index === 0,
        isLast: index === group.length - 1,
      })),
    ]);
}

/** The present time of day, on an earlier day of a tracker. Undefined unless that day is over. */
export function sameTimeOn(day: Day, now: number, dayStartHour: number): number | undefined {
  const daysBack = dayOf(momentAt(now), dayStartHour) - day;
  return daysBack > 0 ? instantOfWallClock(wallClock(momentAt(now)) - daysBack * DAY) : undefined;
}
