import { LIMITS } from "@/constants/limits";
import type { Timer } from "@/constants/model";
import type { Session } from "@/db/database";
import { recentValues } from "@/db/entries";
import type { StoredTracker } from "@/db/trackers";
import { durationFields, kindOf } from "@/services/trackers/fields";
import { sum } from "@/utils/numbers";
import { HOUR, MINUTE, SECOND } from "@/utils/time";

const ENTRIES_READ = 30;
const FEWEST_ENTRIES = 5;
const LEAST_EXCESS = 30 * MINUTE;

/**
 * How long a timer may run before it is much longer than usual for its kind. It starts from the
 * long end of recent entries, since a night's sleep is usual even where most sleeps are naps, but
 * not from the longest tenth, which may be timers that were forgotten too.
 */
export async function longRunLimit(session: Session, tracker: StoredTracker, timer: Timer) {
  const kind = kindOf(tracker.kindFieldId, timer.values) ?? undefined;
  const timed = durationFields(tracker.fields, timer.values);
  const lengths = (await recentValues(session, tracker, { kind, limit: ENTRIES_READ }))
    .map((values) => sum(timed.map(({ id }) => Number(values[id] ?? 0))) * SECOND)
    .filter((length) => length > 0)
    .sort((a, b) => b - a);
  const long = lengths[Math.floor(lengths.length / 10)];
  if (long === undefined || lengths.length < FEWEST_ENTRIES) return LIMITS.longTimerHours * HOUR;
  return long + Math.max(long / 2, LEAST_EXCESS);
}
