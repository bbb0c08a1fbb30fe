import type { Logged } from "@/db/insights";
import type { Rhythm, RhythmMark, Span } from "@/services/insights/model";
import { groupBy, ofKind } from "@/services/insights/series";
import { FEED_KINDS } from "@/services/templates/baby/fields";
import type { SleepPiece } from "@/services/templates/baby/sleep";
import { DAY, HOUR, wallClock } from "@/utils/time";

/** A row for each day of the span, from its entries and sleep. Null if none has anything on it. */
export function rhythmOf(
  span: Span,
  dayStartHour: number,
  entries: readonly Logged[],
  sleep: readonly SleepPiece[],
): Rhythm | null {
  const markOf = (activity: RhythmMark["activity"]) => (entry: Logged) => {
    const from = wallClock(entry);
    const length = (entry.endedAt ?? entry.occurredAt) - entry.occurredAt;
    const dayEnd = (entry.day + 1) * DAY + dayStartHour * HOUR;
    return { day: entry.day, activity, from, to: Math.min(dayEnd, from + Math.max(0, length)) };
  };
  const marks = [
    ...sleep.map(
      ({ day, isNap, from, to }) => ({ day, activity: isNap ? "nap" : "night", from, to }) as const,
    ),
    ...ofKind(entries, ...FEED_KINDS).map(markOf("feed")),
    ...ofKind(entries, "diaper").map(markOf("diaper")),
  ];
  if (marks.length === 0) return null;
  const byDay = groupBy(marks, ({ day }) => day);
  const rows = Array.from({ length: span.to - span.from + 1 }, (_, back) => {
    const day = span.to - back;
    return { day, marks: (byDay.get(day) ?? []).map(({ day: _day, ...mark }) => mark) };
  });
  return { type: "rhythm", dayStartHour, rows };
}
