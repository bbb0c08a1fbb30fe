import type { Entry } from "@/constants/model";
import type { Criterion } from "@/constants/schedule";
import type { Session } from "@/db/database";
import { listEntries } from "@/db/entries";
import { mayMatch, type Span } from "@/db/schedules";
import type { StoredTracker } from "@/db/trackers";
import { matches } from "@/services/schedules/match";
import { listRunningTimers } from "@/services/timers/timers";
import { MINUTE } from "@/utils/time";

/** A time that the thing was done or skipped: an entry, or a timer that is running. */
export interface Occurrence extends Pick<Entry, "occurredAt" | "utcOffset" | "skipped" | "values"> {
  isRunning?: boolean;
}

const CLOCK_SKEW = 15 * MINUTE;
const PAGE = 20;

/** An entry dated later has not happened yet. A partner's clock may run a little ahead. */
export const upToNow = (from: number, now: number): Span => ({ from, to: now + CLOCK_SKEW });

/** Newest first. Each kind is sought on its own, so that the index gives the order. */
export async function findOccurrences(
  session: Session,
  tracker: StoredTracker,
  match: readonly Criterion[],
  span: Span,
  limit = Number.POSITIVE_INFINITY,
): Promise<Occurrence[]> {
  const isMatch = ({ values }: Pick<Entry, "values">) => matches(tracker.fields, match, values);
  const byKind = match.find(({ fieldId }) => fieldId === tracker.kindFieldId);
  const others = match.filter((criterion) => criterion !== byKind);
  const filter = { also: mayMatch(others, span), limit: Number.isFinite(limit) ? PAGE : -1 };

  const found: Occurrence[] = (await listRunningTimers(session, tracker.id))
    .filter(isMatch)
    .map(({ startedAt, utcOffset, values }) => {
      return { occurredAt: startedAt, utcOffset, values, skipped: false, isRunning: true };
    });
  for (const kind of byKind?.anyOf ?? [undefined]) {
    const enough = found.length + limit;
    let after: Entry | undefined;
    do {
      const page = await listEntries(session, tracker, { ...filter, kind, after });
      found.push(...page.filter(isMatch));
      after = page.length === filter.limit ? page.at(-1) : undefined;
    } while (after && found.length < enough);
  }
  return found.sort((a, b) => b.occurredAt - a.occurredAt).slice(0, limit);
}
