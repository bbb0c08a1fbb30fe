import type { Values } from "@/constants/model";
import type { Criterion } from "@/constants/schedule";
import type { Session } from "@/db/database";
import { type EntryFilter, entryClause, valuePath } from "@/db/entries";
import type { StoredTracker } from "@/db/trackers";

/** Instants, both included. */
export interface Span {
  from: number;
  to: number;
}

/**
 * Narrows a search to entries that may meet the criteria. SQLite ignores case only for ASCII, so
 * other characters match anything here, and the caller must check each result.
 */
export function mayMatch(criteria: readonly Criterion[], { from, to }: Span): EntryFilter {
  const like = `json_extract("values", ?) like ?`;
  const pattern = (value: string) => ` ${value.normalize("NFC")} `.replace(/[^a-z0-9]+/gi, "%");
  // With a plain 0, SQLite drops the whole clause and can then not use the partial index.
  const tests = criteria.map(({ anyOf }) => `(${anyOf.map(() => like).join(" or ") || "null"})`);
  const params = criteria.flatMap(({ fieldId, anyOf }) =>
    anyOf.flatMap((value) => [valuePath(fieldId), pattern(value)]),
  );
  return { since: from, until: to, also: { sql: tests.join(" and ") || "1", params } };
}

/** The latest number that a field holds within a span, or with `asc` the earliest. */
export async function readingWithin(
  session: Session,
  tracker: StoredTracker,
  fieldId: string,
  { from, to }: Span,
  order: "asc" | "desc" = "desc",
): Promise<number | null> {
  const { sql, params } = entryClause(tracker, { since: from, until: to });
  const path = valuePath(fieldId);
  const [row] = await session.query(
    `select json_extract("values", ?) from entries
     ${sql} and json_type("values", ?) in ('integer', 'real')
     order by occurredAt ${order}, rowid ${order} limit 1`,
    [path, ...params, path],
  );
  return row ? Number(row[0]) : null;
}

interface Grouping {
  kind: string | undefined;
  fieldIds: readonly string[];
  span: Span;
  withoutSkipped?: boolean;
}

/** For each combination of values that some fields hold, its latest entry. Newest first. */
export async function latestOfEach(
  session: Session,
  tracker: StoredTracker,
  { kind, fieldIds, span, withoutSkipped }: Grouping,
) {
  const { sql, params } = entryClause(tracker, { kind, since: span.from, until: span.to });
  const groups = fieldIds.map(() => `json_extract("values", ?)`).join(", ") || "trackerId";
  // In a query with max(), SQLite takes the other columns from the row that holds the maximum.
  const rows = await session.query(
    `select max(occurredAt), id, utcOffset, skipped, loggedBy, "values" from entries
     ${sql} ${withoutSkipped ? "and skipped = 0" : ""}
     group by ${groups} order by 1 desc`,
    [...params, ...fieldIds.map(valuePath)],
  );
  return rows.map(([occurredAt, id, utcOffset, skipped, loggedBy, values]) => ({
    id: String(id),
    occurredAt: Number(occurredAt),
    utcOffset: Number(utcOffset),
    skipped: skipped === 1,
    loggedBy: loggedBy as string | null,
    values: JSON.parse(String(values)) as Values,
  }));
}

/** How many entries that were not skipped hold each set of values. */
export async function countByValues(
  session: Session,
  tracker: StoredTracker,
  filter: EntryFilter,
): Promise<{ values: Values; count: number }[]> {
  const { sql, params } = entryClause(tracker, filter);
  const rows = await session.query(
    `select "values", count(*) from entries ${sql} and skipped = 0 group by 1`,
    params,
  );
  return rows.map(([values, count]) => ({
    values: JSON.parse(String(values)),
    count: Number(count),
  }));
}
