import type { Compilable, ExpressionBuilder, Kysely } from "kysely";
import { encodeValue, isGenerated } from "./sqlColumns";
import type { Condition } from "./store";
import { PRIMARY_KEYS, type TableName } from "./tables";

/** `Rows` types the store's callers; down here a table is any set of columns. */
export type AnyDatabase = Record<string, Record<string, unknown>>;

export interface Query {
  sql: string;
  parameters?: unknown[];
}

type Comparison = [column: string, operator: "=" | "in" | ">" | "<=", value: unknown];

const ROWS_PER_INSERT = 256;

const powerOfTwo = (count: number, round: (exponent: number) => number) =>
  2 ** round(Math.log2(count));

/** Null when nothing can match. A list repeats its last item up to a power of two. */
function toComparisons(where: object): Comparison[] | null {
  const comparisons: Comparison[] = [];
  for (const [column, condition] of Object.entries(where) as [string, Condition<string>][]) {
    if (Array.isArray(condition)) {
      if (condition.length === 0) return null;
      const length = powerOfTwo(condition.length, Math.ceil);
      const padding = Array(length - condition.length).fill(condition.at(-1));
      comparisons.push([column, "in", condition.concat(padding)]);
    } else if (typeof condition === "object") {
      if (condition.above !== undefined) comparisons.push([column, ">", condition.above]);
      if (condition.upTo !== undefined) comparisons.push([column, "<=", condition.upTo]);
    } else comparisons.push([column, "=", condition]);
  }
  return comparisons;
}

const shapeOf = (comparisons: Comparison[]) =>
  comparisons.map(
    ([column, operator, value]) => column + operator + (Array.isArray(value) ? value.length : ""),
  );

const valuesOf = (table: string, comparisons: Comparison[]) =>
  comparisons.flatMap(([column, , value]) =>
    Array.isArray(value)
      ? value.map((item) => encodeValue(table, column, item))
      : [encodeValue(table, column, value)],
  );

const allOf = (comparisons: Comparison[]) => (eb: ExpressionBuilder<AnyDatabase, string>) =>
  eb.and(comparisons.map(([column, operator, value]) => eb(column, operator, value)));

/**
 * Building a query costs more than running it, so each shape is compiled once. Lists and inserts
 * come in powers of two, which keeps the shapes few.
 */
export function createQueries(db: Kysely<AnyDatabase>) {
  const texts = new Map<string, string>();

  function compiled(shape: string, parameters: unknown[], build: () => Compilable): Query {
    const text = texts.get(shape) ?? build().compile().sql;
    texts.set(shape, text);
    return { sql: text, parameters };
  }

  function select(
    table: string,
    where: object,
    { columns, orderBy, limit }: { columns?: readonly string[]; orderBy?: string; limit?: number },
  ) {
    const comparisons = toComparisons(where);
    if (!comparisons) return null;
    const limits = limit === undefined ? [] : [limit];
    const shape = `select ${columns} ${table} ${shapeOf(comparisons)} ${orderBy} ${limits.length}`;
    return compiled(shape, [...valuesOf(table, comparisons), ...limits], () => {
      const rows = db.selectFrom(table).where(allOf(comparisons));
      const picked = columns ? rows.select(columns) : rows.selectAll();
      const ordered = orderBy ? picked.orderBy(orderBy) : picked;
      return limit === undefined ? ordered : ordered.limit(limit);
    });
  }

  function remove(table: string, where: object) {
    const comparisons = toComparisons(where);
    if (!comparisons) return null;
    return compiled(`delete ${table} ${shapeOf(comparisons)}`, valuesOf(table, comparisons), () =>
      db.deleteFrom(table).where(allOf(comparisons)),
    );
  }

  function upsert(table: TableName, rows: Record<string, unknown>[]) {
    const columns = Object.keys(rows[0] ?? {}).filter((column) => !isGenerated(table, column));
    const parameters: unknown[] = [];
    for (const row of rows) {
      for (const column of columns) parameters.push(encodeValue(table, column, row[column]));
    }
    return compiled(`upsert ${table} ${columns} ${rows.length}`, parameters, () => {
      const key: string[] = PRIMARY_KEYS[table];
      const rest = columns.filter((column) => !key.includes(column));
      const placeholder = Object.fromEntries(columns.map((column) => [column, 0]));
      return db
        .insertInto(table as string)
        .values(rows.map(() => placeholder))
        .onConflict((conflict) =>
          rest.length === 0
            ? conflict.doNothing()
            : conflict
                .columns(key)
                .doUpdateSet((eb) =>
                  Object.fromEntries(rest.map((name) => [name, eb.ref(`excluded.${name}`)])),
                ),
        );
    });
  }

  function* upsertAll(table: TableName, rows: object[]) {
    for (let start = 0; start < rows.length; ) {
      const count = Math.min(ROWS_PER_INSERT, powerOfTwo(rows.length - start, Math.floor));
      yield upsert(table, rows.slice(start, start + count) as Record<string, unknown>[]);
      start += count;
    }
  }

  return { select, remove, upsertAll };
}
