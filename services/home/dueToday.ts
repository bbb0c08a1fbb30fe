import type { Session } from "@/db/database";
import type { StoredTracker } from "@/db/trackers";
import { type DueItem, listDue } from "@/services/schedules/due";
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
export async function listDueToday(
  session: Session,
  trackers: readonly StoredTracker[],
): Promise<DueGroup[]> {
  const found: { group: DueGroup; earliest: number }[] = [];
  for (const tracker of trackers.filter(({ schedules }) => schedules.length > 0)) {
    const due = (await listDue(session, tracker)).flatMap((item) => {
      const at = dueTimeToday(item, session.now);
      return at === null ? [] : [{ item, at }];
    });
    if (due.length === 0) continue;
    const group = { trackerId: tracker.id, items: due.map(({ item }) => item) };
    found.push({ group, earliest: Math.min(...due.map(({ at }) => at)) });
  }
  return found.sort((a, b) => a.earliest - b.earliest).map(({ group }) => group);
}
