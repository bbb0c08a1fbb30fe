// When a meter will reach a reading, if it goes on at its recent pace.
import type { Field } from "@/constants/model";
import type { Session } from "@/db/database";
import { listLogged } from "@/db/insights";
import type { StoredTracker } from "@/db/trackers";
import { dayAt } from "@/services/schedules/occurrences";
import { DAY, type Day } from "@/utils/time";

const RECENT = 90 * DAY;
/** Over less time, one trip would set the pace. */
const LEAST_SPAN = 14 * DAY;
const FURTHEST = 10 * 365 * DAY;
/** How many entries are searched for a reading, from each end. */
const SEARCHED = 20;

/** Undefined without two recent readings far enough apart, and once the reading is reached. */
export async function dayOfReading(
  session: Session,
  tracker: StoredTracker,
  meter: Field,
  reading: number,
): Promise<Day | undefined> {
  const { now } = session;
  async function readingAtEnd(oldestFirst: boolean) {
    const query = { since: now - RECENT, until: now, limit: SEARCHED, oldestFirst };
    const entries = await listLogged(session, tracker, query);
    const entry = entries.find(({ values }) => typeof values[meter.id] === "number");
    return entry && { at: entry.occurredAt, value: Number(entry.values[meter.id]) };
  }
  const [first, last] = [await readingAtEnd(true), await readingAtEnd(false)];
  if (!first || !last || last.at - first.at < LEAST_SPAN) return undefined;
  if (last.value <= first.value || last.value >= reading) return undefined;
  const needed = ((reading - last.value) * (last.at - first.at)) / (last.value - first.value);
  return needed > FURTHEST ? undefined : dayAt(Math.max(now, last.at + needed));
}
