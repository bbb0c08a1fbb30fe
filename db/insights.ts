import type { Entry, Tracker } from "@/constants/model";
import { cellReader } from "@/db/cells";
import type { Session } from "@/db/database";
import type { SqlValue } from "@/db/driver";
import { entryCondition } from "@/db/entries";
import { entries } from "@/db/schema/records";
import { type Day, type DayRange, dayOf } from "@/utils/time";

type TrackerDays = Pick<Tracker, "id" | "dayStartHour">;

/** The parts of an entry that figures need. Skipped doses are never listed. */
export interface Logged
  extends Pick<Entry, "id" | "occurredAt" | "utcOffset" | "endedAt" | "values"> {
  kind: string | null;
  /** Counted from the tracker's day start. */
  day: Day;
}

/**
 * Give days or instants, not both: with two bounds on one side, SQLite uses only the first to
 * search the index.
 */
interface LoggedQuery {
  kind?: string;
  days?: DayRange;
  /** Instants, both included. */
  since?: number;
  until?: number;
  limit?: number;
  oldestFirst?: boolean;
}

const readCells = cellReader("entries", [
  entries.id,
  entries.occurredAt,
  entries.utcOffset,
  entries.endedAt,
  entries.kind,
  entries.values,
  { name: "rowid", columnType: "SQLiteInteger" },
]);
/** Rows per query. A quick-add waits for at most one such query. */
export const LOGGED_PAGE = 1000;

function toLogged(tracker: TrackerDays, cells: SqlValue[]): Logged {
  const entry = {
    id: cells[0] as string,
    occurredAt: cells[1] as number,
    utcOffset: cells[2] as number,
    endedAt: cells[3] as number | null,
    kind: cells[4] as string | null,
    values: JSON.parse(cells[5] as string),
    day: 0,
  };
  entry.day = dayOf(entry, tracker.dayStartHour);
  return entry;
}

/** Newest first, unless asked otherwise. Other work goes on between the pages of a long list. */
export async function listLogged(
  session: Session,
  tracker: TrackerDays,
  { since, until, limit = Infinity, oldestFirst, ...filter }: LoggedQuery,
): Promise<Logged[]> {
  const { sql, params } = entryCondition(tracker, filter);
  const bounds = `${since === undefined ? "" : "and occurredAt >= ?"} ${until === undefined ? "" : "and occurredAt <= ?"}`;
  const instants = [since, until].filter((bound) => bound !== undefined);
  const [order, past] = oldestFirst ? ["asc", ">"] : ["desc", "<"];
  const afterLast = `occurredAt ${past}= ? and (occurredAt ${past} ? or rowid ${past} ?) and `;
  // Given two instants, SQLite would otherwise choose the time index and scan the entries of every
  // kind.
  const index = filter.kind === undefined ? "" : "indexed by entries_by_kind";
  const logged: Logged[] = [];
  let position: SqlValue[] = [];
  for (;;) {
    const rows = await readCells(
      session,
      `${index} where ${position.length > 0 ? afterLast : ""}${sql} ${bounds} and skipped = 0
       order by occurredAt ${order}, rowid ${order} limit ?`,
      [...position, ...params, ...instants, Math.min(LOGGED_PAGE, limit - logged.length)],
    );
    for (const cells of rows) logged.push(toLogged(tracker, cells));
    const last = rows[LOGGED_PAGE - 1];
    if (!last || logged.length >= limit) return logged;
    position = [last[1], last[1], last[6]] as SqlValue[];
    await session.giveWay();
  }
}

/** The last entry of each of these kinds that is not in the future, newest first. */
export async function lastOfEachKind(
  session: Session,
  tracker: TrackerDays,
  kinds: readonly string[],
): Promise<Logged[]> {
  const rows = await readCells(
    session,
    `where rowid in (
       select (select rowid from entries
         where trackerId = ? and deleted = 0 and kind = wanted.value and occurredAt <= ? and skipped = 0
         order by occurredAt desc, rowid desc limit 1)
       from json_each(?) as wanted)
     order by occurredAt desc, rowid desc`,
    [tracker.id, session.now, JSON.stringify(kinds)],
  );
  return rows.map((cells) => toLogged(tracker, cells));
}
