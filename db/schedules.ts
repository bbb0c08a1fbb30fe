import type { Values } from "@/constants/model";
import type { Criterion } from "@/constants/schedule";
import type { Session } from "@/db/database";
import { type Condition, entryCondition, valuePath } from "@/db/entries";
import type { StoredTracker } from "@/db/trackers";

/** Instants, both included. */
export interface Span {
  from: number;
  to: number;
}

/**
 * Narrows a search to entries that may meet the criteria. SQLite folds only ASCII case, so every
 * other character is a wildcard here and the caller has the last word.
 */
export function mayMatch(criteria: readonly Criterion[], { from, to }: Span): Condition {
  const like = `json_extract("values", ?) like ?`;
  const pattern = (value: string) => ` ${value.normalize("NFC")} `.replace(/[^a-z0-9]+/gi, "%");
  const tests = criteria.map(({ anyOf }) => `(${anyOf.map(() => like).join(" or ") || "0"})`);
  const params = criteria.flatMap(({ fieldId, anyOf }) =>
    anyOf.flatMap((value) => [valuePath(fieldId), pattern(value)]),
  );
  return {
    sql: ["occurredAt between ? and ?", ...tests].join(" and "),
    params: [from, to, ...params],
  };
}

/** The latest number that a field holds within a span, or with `asc` the earliest. */
export async function readingWithin(
  session: Session,
  tracker: StoredTracker,
  fieldId: string,
  { from, to }: Span,
  order: "asc" | "desc" = "desc",
): Promise<number | null> {
  const { sql, params } = entryCondition(tracker, {});
  const path = valuePath(fieldId);
  const [row] = await session.query(
    `select json_extract("values", ?) from entries
     where ${sql} and occurredAt between ? and ? and json_type("values", ?) in ('integer', 'real')
     order by occurredAt ${order}, rowid ${order} limit 1`,
    [path, ...params, from, to, path],
  );
  return row ? Number(row[0]) : null;
}

/** For each spelling of a text field, its latest entry that was not skipped. Newest first. */
export async function latestByText(
  session: Session,
  tracker: StoredTracker,
  fieldId: string,
  kind: string | undefined,
  { from, to }: Span,
): Promise<{ occurredAt: number; utcOffset: number; values: Values }[]> {
  const { sql, params } = entryCondition(tracker, { kind });
  // Beside max(), SQLite takes the other columns from the row that holds the maximum.
  const rows = await session.query(
    `select max(occurredAt), utcOffset, "values", json_extract("values", ?) as name from entries
     where ${sql} and occurredAt between ? and ? and skipped = 0 and name is not null
     group by name order by 1 desc`,
    [valuePath(fieldId), ...params, from, to],
  );
  return rows.map(([occurredAt, utcOffset, values]) => ({
    occurredAt: Number(occurredAt),
    utcOffset: Number(utcOffset),
    values: JSON.parse(String(values)),
  }));
}
