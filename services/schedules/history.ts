import type { Entry } from "@/constants/model";
import type { Criterion } from "@/constants/schedule";
import type { Session } from "@/db/database";
import { listEntries } from "@/db/entries";
import { countByValues, latestOfEach, mayMatch, type Span } from "@/db/schedules";
import type { EntryRow } from "@/db/schema/records";
import type { StoredTracker } from "@/db/trackers";
import { matches } from "@/services/schedules/match";
import { listRunningTimers } from "@/services/timers/timers";
import { DAY, MINUTE } from "@/utils/time";

/** A time that the thing was done or skipped: an entry, or a timer that is running. */
export interface Logged
  extends Pick<Entry, "id" | "occurredAt" | "utcOffset" | "skipped" | "values" | "loggedBy">,
    Partial<Pick<EntryRow, "plannedFor" | "authorDeviceId">> {
  isRunning?: boolean;
}

const CLOCK_SKEW = 15 * MINUTE;
const PAGE = 20;

/** An entry dated later has not happened yet. A partner's clock may run a little ahead. */
export const upToNow = (from: number, now: number): Span => ({ from, to: now + CLOCK_SKEW });

/** Each kind is queried separately, so that the index gives the order. */
export function splitByKind(tracker: StoredTracker, match: readonly Criterion[]) {
  const byKind = match.find(({ fieldId }) => fieldId === tracker.kindFieldId);
  const kinds: (string | undefined)[] = byKind ? [...new Set(byKind.anyOf)] : [undefined];
  return { kinds, others: match.filter((criterion) => criterion !== byKind) };
}

const listRunning = async (session: Session, tracker: StoredTracker): Promise<Logged[]> =>
  (await listRunningTimers(session, tracker.id)).map((timer) => {
    const { id, startedAt: occurredAt, utcOffset, values, startedBy: loggedBy } = timer;
    return { id, occurredAt, utcOffset, values, loggedBy, skipped: false, isRunning: true };
  });

const newestFirst = (a: Logged, b: Logged) => b.occurredAt - a.occurredAt;

/** Newest first. */
export async function findLogged(
  session: Session,
  tracker: StoredTracker,
  match: readonly Criterion[],
  span: Span,
  limit = Number.POSITIVE_INFINITY,
): Promise<Logged[]> {
  const isMatch = ({ values }: Pick<Entry, "values">) => matches(tracker.fields, match, values);
  const { kinds, others } = splitByKind(tracker, match);
  const filter = { ...mayMatch(others, span), limit: Number.isFinite(limit) ? PAGE : -1 };

  const found = (await listRunning(session, tracker)).filter(isMatch);
  for (const kind of kinds) {
    const enough = found.length + limit;
    let after: Entry | undefined;
    do {
      const page = await listEntries(session, tracker, { ...filter, kind, after });
      found.push(...page.filter(isMatch));
      after = page.length === filter.limit ? page.at(-1) : undefined;
    } while (after && found.length < enough);
  }
  return found.sort(newestFirst).slice(0, limit);
}

/** The values of the matching entries that were not skipped, each with how many hold them. */
export async function countLoggedValues(
  session: Session,
  tracker: StoredTracker,
  match: readonly Criterion[],
  span: Span,
) {
  const { kinds, others } = splitByKind(tracker, match);
  const tallies = [];
  for (const kind of kinds) {
    tallies.push(...(await countByValues(session, tracker, { kind, ...mayMatch(others, span) })));
  }
  return tallies.filter(({ values }) => matches(tracker.fields, match, values));
}

const FIRST_STRETCH = 32 * DAY;
const LONGEST_STRETCH = 256 * DAY;

/**
 * Finds the latest entry for many schedules that may look years back. It reads history in
 * growing stretches, and each stretch once for all of them, so that fifty cost what one does.
 */
export function latestFinder(session: Session, tracker: StoredTracker) {
  const stretches = new Map<string, Logged[]>();
  let running: Logged[] | undefined;

  return async function findLatest(match: readonly Criterion[], from: number) {
    const { kinds, others } = splitByKind(tracker, match);
    const fieldIds = others.map(({ fieldId }) => fieldId);
    const isWanted = ({ values, occurredAt }: Logged) =>
      occurredAt >= from && matches(tracker.fields, match, values);
    running ??= await listRunning(session, tracker);
    const found = running.filter(isWanted);
    let { to } = upToNow(from, session.now);
    let length = FIRST_STRETCH;
    while (found.length === 0 && to >= from) {
      const span = { from: session.now - length, to };
      for (const kind of kinds) {
        const key = JSON.stringify([kind, fieldIds, length]);
        let latest = stretches.get(key);
        if (!latest) {
          if (length > FIRST_STRETCH) await session.giveWay();
          latest = await latestOfEach(session, tracker, { kind, fieldIds, span });
          stretches.set(key, latest);
        }
        found.push(...latest.filter(isWanted));
      }
      to = span.from - 1;
      length += Math.min(length, LONGEST_STRETCH);
    }
    return found.sort(newestFirst)[0];
  };
}
