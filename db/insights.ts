import type { Entry, Values } from "@/constants/model";
import type { Session } from "@/db/database";
import { type Condition, type EntryPage, pageClause, type TrackerDays } from "@/db/entries";
import { nextTurn } from "@/utils/nextTurn";
import { type Day, dayOf } from "@/utils/time";

/** The parts of an entry that figures need. Skipped doses are never listed. */
export interface Logged
  extends Pick<Entry, "id" | "occurredAt" | "utcOffset" | "endedAt" | "values"> {
  kind: string | null;
  /** Counted from the tracker's day start. */
  day: Day;
}

interface LoggedQuery extends Omit<EntryPage, "after" | "also"> {
  /** Unlike a single `kind`, these are picked out from among the entries of every kind. */
  kinds?: readonly string[];
}

/** Rows per query. A quick-add waits for at most one such query. */
export const LOGGED_PAGE = 2000;

const counted = ({ kinds }: LoggedQuery): Condition => ({
  sql: `skipped = 0 ${kinds ? `and kind in (${kinds.map(() => "?")})` : ""}`,
  params: [...(kinds ?? [])],
});

const PLAIN_COLUMNS = ["id", "occurredAt", "utcOffset", "endedAt", "kind"];

// Each column leaves SQLite as one JSON text. The values are JSON already, so they are only joined.
const SELECT = `select ${PLAIN_COLUMNS.map((name) => `json_group_array(${name})`)}, group_concat("values")
  from (select ${PLAIN_COLUMNS}, "values" from entries`;

/** Parses only enough to tell where the page ends, and leaves the rest to `entries`. */
async function readPage(session: Session, tracker: TrackerDays, { sql, params }: Condition) {
  const [columns = []] = await session.query(`${SELECT} ${sql})`, params);
  const column = <T>(index: number): T[] => JSON.parse(columns[index] as string);
  const [ids, times] = [column<string>(0), column<number>(1)];
  function entries(): Logged[] {
    const [offsets, ends, kinds] = [column<number>(2), column<number>(3), column<string>(4)];
    const allValues: Values[] = JSON.parse(`[${columns[5] ?? ""}]`);
    return allValues.map((values, row) => {
      const entry = {
        id: ids[row] as string,
        occurredAt: times[row] as number,
        utcOffset: offsets[row] as number,
        endedAt: ends[row] ?? null,
        kind: kinds[row] ?? null,
        values,
        day: 0,
      };
      entry.day = dayOf(entry, tracker.dayStartHour);
      return entry;
    });
  }
  const last = { id: ids.at(-1) ?? "", occurredAt: times.at(-1) ?? 0 };
  return { length: ids.length, last, entries };
}

/**
 * Shows each entry to `visit`, newest first unless asked otherwise, and keeps none. Other work goes
 * on between the pages of a long list.
 */
export async function visitLogged(
  session: Session,
  tracker: TrackerDays,
  { limit: left = Infinity, ...query }: LoggedQuery,
  visit: (entry: Logged) => void,
): Promise<void> {
  function read(after?: EntryPage["after"]) {
    const next = { ...query, also: counted(query), after, limit: Math.min(LOGGED_PAGE, left) };
    left -= next.limit;
    return readPage(session, tracker, pageClause(tracker, next));
  }
  let page = await read();
  function visitPage() {
    for (const entry of page.entries()) visit(entry);
  }
  while (page.length === LOGGED_PAGE && left > 0) {
    // SQLite has a thread of its own, where it reads the next page while this one is visited.
    const reading = read(page.last);
    const visiting = new Promise<void>(nextTurn).then(visitPage);
    await Promise.allSettled([reading, visiting]);
    await visiting;
    page = await reading;
    await session.giveWay();
  }
  visitPage();
}

export async function listLogged(session: Session, tracker: TrackerDays, query: LoggedQuery) {
  const logged: Logged[] = [];
  await visitLogged(session, tracker, query, (entry) => logged.push(entry));
  return logged;
}

/** Counts no further than the query's limit. */
export async function countLogged(session: Session, tracker: TrackerDays, query: LoggedQuery) {
  const { sql, params } = pageClause(tracker, { ...query, also: counted(query) });
  const [row] = await session.query(`select count(*) from (select 1 from entries ${sql})`, params);
  return Number(row?.[0]);
}

/** The last entry of each of these kinds that is not in the future, newest first. */
export async function lastOfEachKind(
  session: Session,
  tracker: TrackerDays,
  kinds: readonly string[],
): Promise<Logged[]> {
  const page = await readPage(session, tracker, {
    sql: `where rowid in (
       select (select rowid from entries
         where trackerId = ? and deleted = 0 and kind = wanted.value and occurredAt <= ? and skipped = 0
         order by occurredAt desc, rowid desc limit 1)
       from json_each(?) as wanted)
     order by occurredAt desc, rowid desc`,
    params: [tracker.id, session.now, JSON.stringify(kinds)],
  });
  return page.entries();
}
