import type { Session } from "@/db/database";
import { entryClause, listEntries } from "@/db/entries";
import type { EntryRow } from "@/db/schema/records";
import type { StoredTracker } from "@/db/trackers";
import { DAY, type Day, HOUR, MINUTE } from "@/utils/time";

// Both queries seek in each tracker's time index, so they cost what the days hold and no more.

interface DayCount {
  tracker: StoredTracker;
  count: number;
}

/** For each day with entries, how many each tracker has, by that tracker's own start of day. */
export async function countEntriesByDay(
  session: Session,
  trackers: StoredTracker[],
  days: { from: Day; to: Day },
): Promise<Map<Day, DayCount[]>> {
  const counts = new Map<Day, DayCount[]>();
  for (const tracker of trackers) {
    const { sql, params } = entryClause(tracker, { days });
    const start = days.from * DAY + tracker.dayStartHour * HOUR;
    const rows = await session.query(
      `select cast((occurredAt + utcOffset * ${MINUTE} - ?) / ${DAY} as integer) as day, count(*)
       from entries ${sql} group by day`,
      [start, ...params],
    );
    for (const [daysIn, count] of rows) {
      const day = days.from + Number(daysIn);
      counts.set(day, [...(counts.get(day) ?? []), { tracker, count: Number(count) }]);
    }
  }
  return counts;
}

/** The day's newest entries across trackers, and whether there are more. */
export async function listDayEntries(
  session: Session,
  trackers: StoredTracker[],
  day: Day,
  limit: number,
) {
  const found: { tracker: StoredTracker; entry: EntryRow }[] = [];
  const page = { days: { from: day, to: day }, limit: limit + 1 };
  for (const tracker of trackers) {
    for (const entry of await listEntries(session, tracker, page)) found.push({ tracker, entry });
  }
  found.sort((a, b) => b.entry.occurredAt - a.entry.occurredAt);
  return { day, rows: found.slice(0, limit), hasMore: found.length > limit };
}
