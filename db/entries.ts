import type { Tracker, Values } from "@/constants/model";
import type { Session } from "@/db/database";
import { LIMIT, type SqlValue } from "@/db/driver";
import { selectRows } from "@/db/rows";
import { type EntryRow, entries, photos } from "@/db/schema/records";
import { createPace } from "@/utils/pace";
import { boundsOf, type DayRange, MINUTE } from "@/utils/time";

/** Fixed SQL, with users' text in its parameters. */
export interface Condition {
  sql: string;
  params: SqlValue[];
}

export interface EntryFilter {
  /**
   * Matches by each entry's local date where it was logged, with days beginning at the tracker's
   * day start.
   */
  days?: DayRange;
  /** Instants, both included. */
  since?: number;
  until?: number;
  kind?: string;
  /** It must not compare `occurredAt`: that is what `since` and `until` are for. */
  also?: Condition;
}

export interface EntryPage extends EntryFilter {
  limit?: number;
  oldestFirst?: boolean;
  /** Continues after this entry or, with no id, after every entry at this instant. */
  after?: { occurredAt: number; id?: string };
}

export type TrackerDays = Pick<Tracker, "id" | "dayStartHour">;

/** The JSON path of a field's value within `"values"`. */
export const valuePath = (fieldId: string): string => `$.${JSON.stringify(fieldId)}`;

/**
 * What follows `from entries` to match a tracker's live entries. SQLite searches an index by one
 * bound on each side and only filters by any others, so all limits on the time become one range.
 */
export function entryClause(tracker: TrackerDays, filter: EntryFilter): Condition {
  const { kind, days, since = -Infinity, until = Infinity, also } = filter;
  const { earliest, latest, wallFrom, wallBefore } = boundsOf(days ?? {}, tracker.dayStartHour);
  const parts = ["trackerId = ? and deleted = 0 and occurredAt between ? and ?"];
  const params: SqlValue[] = [tracker.id, Math.max(since, earliest), Math.min(until, latest)];
  if (kind !== undefined) {
    parts.push("kind = ?");
    params.push(kind);
  }
  if (days) {
    const wall = `occurredAt + utcOffset * ${MINUTE}`;
    parts.push(`${wall} >= ? and ${wall} < ?`);
    params.push(wallFrom, wallBefore);
  }
  if (also) {
    parts.push(`(${also.sql})`);
    params.push(...also.params);
  }
  // Given a range, SQLite may choose the time index and go through the entries of every kind.
  const index = kind === undefined ? "entries_by_time" : "entries_by_kind";
  return { sql: `indexed by ${index} where ${parts.join(" and ")}`, params };
}

/** Pages by position in the index, so a late page costs what the first does. */
export function pageClause(tracker: TrackerDays, page: EntryPage): Condition {
  const { limit = -1, oldestFirst, after, since = -Infinity, until = Infinity } = page;
  const [order, past] = oldestFirst ? ["asc", ">"] : ["desc", "<"];
  const end = `order by occurredAt ${order}, rowid ${order} ${LIMIT}`;
  if (!after) {
    const { sql, params } = entryClause(tracker, page);
    return { sql: `${sql} ${end}`, params: [...params, limit] };
  }
  const rest = oldestFirst
    ? { since: Math.max(since, after.occurredAt) }
    : { until: Math.min(until, after.occurredAt) };
  const { sql, params } = entryClause(tracker, { ...page, ...rest });
  const position = "(select rowid from entries where id = ? and trackerId = ?)";
  return {
    sql: `${sql} and (occurredAt != ? or rowid ${past} ${position}) ${end}`,
    params: [...params, after.occurredAt, after.id ?? null, tracker.id, limit],
  };
}

/** Newest first, unless asked otherwise. */
export function listEntries(
  session: Session,
  tracker: TrackerDays,
  page: EntryPage = {},
): Promise<EntryRow[]> {
  const { sql, params } = pageClause(tracker, page);
  return selectRows(session, entries, sql, params);
}

/** Entries tested by one query of a search. A quick-add waits for at most one. */
export const SEARCHED_AT_ONCE = 5000;

/** `listEntries`, for a condition that few entries may meet. Other work goes on meanwhile. */
export async function searchEntries(
  session: Session,
  tracker: TrackerDays,
  { limit, ...page }: Pick<EntryPage, "days" | "kind" | "also" | "after"> & { limit: number },
): Promise<EntryRow[]> {
  const pace = createPace();
  const found: EntryRow[] = [];
  for (let { after } = page; ; ) {
    const { sql, params } = pageClause(tracker, { ...page, also: undefined, after, limit: 1 });
    const [end] = await session.query(`select occurredAt from entries ${sql} offset ?`, [
      ...params,
      SEARCHED_AT_ONCE,
    ]);
    const since = end && Number(end[0]);
    const stretch = { ...page, since, after, limit: limit - found.length };
    for (const entry of await listEntries(session, tracker, stretch)) found.push(entry);
    if (since === undefined || found.length === limit) return found;
    after = { occurredAt: since };
    await pace();
    await session.giveWay();
  }
}

export async function countEntries(session: Session, tracker: TrackerDays, filter: EntryFilter) {
  const { sql, params } = entryClause(tracker, filter);
  const [row] = await session.query(`select count(*) from entries ${sql}`, params);
  return Number(row?.[0]);
}

/** Only the values of the newest entries, less skipped doses. */
export async function recentValues(
  session: Session,
  tracker: TrackerDays,
  { limit, ...filter }: EntryFilter & { limit: number },
): Promise<Values[]> {
  const { sql, params } = entryClause(tracker, filter);
  const rows = await session.query(
    `select "values" from entries ${sql} and skipped = 0
     order by occurredAt desc, rowid desc ${LIMIT}`,
    [...params, limit],
  );
  return rows.map(([values]) => JSON.parse(String(values)));
}

export async function latestEntry(
  session: Session,
  tracker: TrackerDays,
  filter: EntryFilter = {},
): Promise<EntryRow | null> {
  return (await listEntries(session, tracker, { ...filter, limit: 1 }))[0] ?? null;
}

/** Counts those in Recently deleted too, since they can come back. */
export async function hasEntries(session: Session, trackerId: string, fieldId?: string) {
  const holds = fieldId ? `and json_type("values", ?) is not null` : "";
  const params = fieldId ? [trackerId, valuePath(fieldId)] : [trackerId];
  const [row] = await session.query(
    `select exists (select 1 from entries where trackerId = ? and deleted = 0 ${holds})
       or exists (select 1 from entries where trackerId = ? and trashedAt is not null ${holds})`,
    [...params, ...params],
  );
  return row?.[0] === 1;
}

/** Deleted ones included. */
export const listPhotoRows = (session: Session, trackerId: string, entryId: string) =>
  selectRows(session, photos, "where entryId = ? and trackerId = ?", [entryId, trackerId]);
