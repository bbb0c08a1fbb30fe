import type { Tracker, Values } from "@/constants/model";
import type { Session } from "@/db/database";
import type { SqlValue } from "@/db/driver";
import { selectRows } from "@/db/rows";
import { type EntryRow, entries, photos } from "@/db/schema/records";
import { boundsOf, type DayRange, MINUTE } from "@/utils/time";

/** Fixed SQL, with users' text in its parameters. */
export interface Condition {
  sql: string;
  params: SqlValue[];
}

interface EntryFilter {
  /**
   * Matches by each entry's local date where it was logged, with days beginning at the tracker's
   * day start.
   */
  days?: DayRange;
  kind?: string;
  also?: Condition;
}

interface EntryPage extends EntryFilter {
  limit?: number;
  /** Continues after this entry. */
  after?: Pick<EntryRow, "id" | "occurredAt">;
}

type TrackerDays = Pick<Tracker, "id" | "dayStartHour">;

/** The JSON path of a field's value within `"values"`. */
export const valuePath = (fieldId: string): string => `$.${JSON.stringify(fieldId)}`;

/** Matches a tracker's live entries through the time or kind index. */
export function entryCondition(tracker: TrackerDays, filter: EntryFilter): Condition {
  const parts = ["trackerId = ? and deleted = 0"];
  const params: SqlValue[] = [tracker.id];
  if (filter.kind !== undefined) {
    parts.push("kind = ?");
    params.push(filter.kind);
  }
  if (filter.days) {
    const { earliest, latest, wallFrom, wallBefore } = boundsOf(filter.days, tracker.dayStartHour);
    const wall = `occurredAt + utcOffset * ${MINUTE}`;
    parts.push(`occurredAt between ? and ? and ${wall} >= ? and ${wall} < ?`);
    params.push(earliest, latest, wallFrom, wallBefore);
  }
  if (filter.also) {
    parts.push(`(${filter.also.sql})`);
    params.push(...filter.also.params);
  }
  return { sql: parts.join(" and "), params };
}

/** Newest first. Pages by position in the index, so a late page costs what the first does. */
export function listEntries(
  session: Session,
  tracker: TrackerDays,
  { limit = -1, after, ...filter }: EntryPage = {},
): Promise<EntryRow[]> {
  const { sql, params } = entryCondition(tracker, filter);
  // This goes first in the clause: given two upper bounds, SQLite uses the first to search the
  // index.
  const start = after
    ? `occurredAt <= ? and (occurredAt < ? or rowid < (select rowid from entries where id = ? and trackerId = ?)) and`
    : "";
  const startParams = after ? [after.occurredAt, after.occurredAt, after.id, tracker.id] : [];
  return selectRows(
    session,
    entries,
    `where ${start} ${sql} order by occurredAt desc, rowid desc limit ?`,
    [...startParams, ...params, limit],
  );
}

export async function countEntries(session: Session, tracker: TrackerDays, filter: EntryFilter) {
  const { sql, params } = entryCondition(tracker, filter);
  const [row] = await session.query(`select count(*) from entries where ${sql}`, params);
  return Number(row?.[0]);
}

/** Only the values of the newest entries, less skipped doses. */
export async function recentValues(
  session: Session,
  tracker: TrackerDays,
  { limit, ...filter }: EntryFilter & { limit: number },
): Promise<Values[]> {
  const { sql, params } = entryCondition(tracker, filter);
  const rows = await session.query(
    `select "values" from entries where ${sql} and skipped = 0
     order by occurredAt desc, rowid desc limit ?`,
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
