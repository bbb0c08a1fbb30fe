import type { Logged } from "@/db/insights";
import type { Rhythm, RhythmMark, Span } from "@/services/insights/model";
import { groupBy, ofKind } from "@/services/insights/series";
import { FEED_KINDS } from "@/services/templates/baby/fields";
import type { SleepPiece } from "@/services/templates/baby/sleep";
import { DAY, type Day, HOUR, sameZoneAt, wallClock } from "@/utils/time";

/** A row for each day of the span, from its entries and sleep. Null if none has anything on it. */
export function rhythmOf(
  span: Span,
  dayStartHour: number,
  entries: readonly Logged[],
  pieces: readonly SleepPiece[],
): Rhythm | null {
  const endOf = (day: Day) => (day + 1) * DAY + dayStartHour * HOUR;
  const markOf = (activity: RhythmMark["activity"]) => (entry: Logged) => {
    const from = wallClock(entry);
    const length = (entry.endedAt ?? entry.occurredAt) - entry.occurredAt;
    return {
      day: entry.day,
      activity,
      from,
      to: Math.min(endOf(entry.day), from + Math.max(0, length)),
    };
  };
  const marks = [
    ...pieces.map(({ day, isNap, sleep, start, until }) => {
      const from = wallClock(sameZoneAt(sleep, start));
      const to = Math.max(from, Math.min(endOf(day), wallClock(sameZoneAt(sleep, until))));
      return { day, activity: isNap ? "nap" : "night", from, to } as const;
    }),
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
