import type { DueItem } from "@/services/schedules/due";
import { dayAt } from "@/services/schedules/occurrences";
import { startOfDay } from "@/utils/time";

export interface DueGroup {
  trackerId: string;
  items: DueItem[];
}

export const scheduleIdsOf = (items: readonly DueItem[] = []): string[] =>
  items.map(({ schedule }) => schedule.id);

/** When it falls or fell due, if that is before tomorrow. An as-needed medicine never does. */
function dueTimeToday({ status }: DueItem, now: number): number | null {
  if ("notBefore" in status || ["unstarted", "lapsed", "ended"].includes(status.state)) return null;
  const dayStart = "dueDay" in status && status.dueDay !== null ? startOfDay(status.dueDay) : null;
  const at = "dueAt" in status ? status.dueAt : dayStart;
  if (at !== null && dayAt(at) <= dayAt(now)) return at;
  // A service can be due by distance ahead of its date.
  return status.state === "due" || status.state === "overdue" ? now : null;
}

/** By tracker, the one with the earliest time first. */
export function dueToday(all: readonly DueGroup[], now: number): DueGroup[] {
  const found: { group: DueGroup; earliest: number }[] = [];
  for (const { trackerId, items } of all) {
    const due = items.flatMap((item) => {
      const at = dueTimeToday(item, now);
      return at === null ? [] : [{ item, at }];
    });
    if (due.length === 0) continue;
    const group = { trackerId, items: due.map(({ item }) => item) };
    found.push({ group, earliest: Math.min(...due.map(({ at }) => at)) });
  }
  return found.sort((a, b) => a.earliest - b.earliest).map(({ group }) => group);
}
