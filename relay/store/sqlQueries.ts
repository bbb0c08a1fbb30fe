import type {
  Compilable,
  Expression,
  ExpressionBuilder,
  Kysely,
  RawBuilder,
  SqlBool,
} from "kysely";
import { allColumnsOf, encoderOf, isGenerated, isReadAsHex } from "./sqlColumns";
import type { Condition, Subquery } from "./store";
import { PRIMARY_KEYS, type TableName } from "./tables";

/** `Rows` types the store's callers; down here a table is any set of columns. */
export type AnyDatabase = Record<string, Record<string, unknown>>;

export interface Dialect {
  /** Only builds the queries: running them through Kysely costs more than most of them take. */
  db: Kysely<AnyDatabase>;
  hexOf(column: string): RawBuilder<string>;
}

export interface Query {
  sql: string;
  parameters?: unknown[];
}

type Comparison =
  | [column: string, operator: "=" | "in" | ">" | "<=", value: unknown]
  | [column: string, operator: "subquery", table: string, comparisons: Comparison[]];

/** Filters of one `shape` have the same SQL. */
interface Filter {
  comparisons: Comparison[];
  shape: string;
  parameters: unknown[];
}

const ROWS_PER_INSERT = 256;

const powerOfTwo = (count: number, round: (exponent: number) => number) =>
  2 ** round(Math.log2(count));

const placeholdersFor = (columns: string[]) =>
  Object.fromEntries(columns.map((column) => [column, 0]));

/** Null when nothing can match. A list repeats its last item up to a power of two. */
function toFilter(table: string, where: object, parameters: unknown[] = []): Filter | null {
  const comparisons: Comparison[] = [];
  let shape = table;
  for (const column in where) {
    const condition = where[column as never] as Condition<string> | Subquery;
    const encode = encoderOf(table, column);
    const compare = (operator: "=" | ">" | "<=", value: unknown) => {
      comparisons.push([column, operator, value]);
      parameters.push(encode(value));
      shape += ` ${column}${operator}`;
    };
    if (typeof condition !== "object") compare("=", condition);
    else if (Array.isArray(condition)) {
      if (condition.length === 0) return null;
      const values = condition.map(encode);
      const length = powerOfTwo(values.length, Math.ceil);
      while (values.length < length) values.push(values.at(-1));
      comparisons.push([column, "in", values]);
      parameters.push(...values);
      shape += ` ${column}[${length}]`;
    } else if ("table" in condition) {
      const inner = toFilter(condition.table, condition.where, parameters);
      if (!inner) return null;
      comparisons.push([column, "subquery", condition.table, inner.comparisons]);
      shape += ` ${column}(${inner.shape})`;
    } else {
      if (condition.above !== undefined) compare(">", condition.above);
      if (condition.upTo !== undefined) compare("<=", condition.upTo);
    }
  }
  return { comparisons, shape, parameters };
}

const allOf =
  (comparisons: Comparison[]) =>
  (eb: ExpressionBuilder<AnyDatabase, string>): Expression<SqlBool> =>
    eb.and(
      comparisons.map(([column, operator, value, inner]) =>
        operator === "subquery"
          ? eb(column, "in", eb.selectFrom(value).select(column).where(allOf(inner)))
          : eb(column, operator, value),
      ),
    );

/**
 * Building a query costs more than running it, so each shape is compiled once. Lists and inserts
 * come in powers of two, which keeps the shapes few.
 */
export function createQueries({ db, hexOf }: Dialect) {
  const texts = new Map<string, string>();

  function compiled(shape: string, parameters: unknown[], build: () => Compilable): Query {
    let text = texts.get(shape);
    if (!text) {
      text = build().compile().sql;
      texts.set(shape, text);
    }
    return { sql: text, parameters };
  }

  function select(
    table: string,
    where: object,
    { columns, orderBy, limit }: { columns?: readonly string[]; orderBy?: string; limit?: number },
  ) {
    const filter = toFilter(table, where);
    if (!filter) return null;
    const { comparisons, parameters } = filter;
    if (limit !== undefined) parameters.push(limit);
    const shape = `select ${columns} ${filter.shape} ${orderBy} ${limit !== undefined}`;
    return compiled(shape, parameters, () => {
      const rows = db.selectFrom(table).where(allOf(comparisons));
      const selections = (columns ?? allColumnsOf(table))?.map((column) =>
        isReadAsHex(table, column) ? hexOf(column).as(column) : column,
      );
      const picked = selections ? rows.select(selections) : rows.selectAll();
      const ordered = orderBy ? picked.orderBy(orderBy) : picked;
      // Without the cast, SQLite prepares the statement again at each run.
      return limit === undefined
        ? ordered
        : ordered.limit((eb) => eb.cast<number>(eb.val(limit), "integer"));
    });
  }

  function remove(table: string, where: object) {
    const filter = toFilter(table, where);
    if (!filter) return null;
    return compiled(`delete ${filter.shape}`, filter.parameters, () =>
      db.deleteFrom(table).where(allOf(filter.comparisons)),
    );
  }

  function update(table: string, where: object, changes: object) {
    const values = Object.entries(changes).map(([column, value]) =>
      encoderOf(table, column)(value),
    );
    const filter = toFilter(table, where, values);
    if (!filter) return null;
    return compiled(`update ${Object.keys(changes)} ${filter.shape}`, filter.parameters, () =>
      db
        .updateTable(table)
        .set(placeholdersFor(Object.keys(changes)))
        .where(allOf(filter.comparisons)),
    );
  }

  function upsert(table: TableName, rows: Record<string, unknown>[]) {
    const columns = Object.keys(rows[0] ?? {}).filter((column) => !isGenerated(table, column));
    const encoders = columns.map((column) => ({ column, encode: encoderOf(table, column) }));
    const parameters: unknown[] = [];
    for (const row of rows) {
      for (const { column, encode } of encoders) parameters.push(encode(row[column]));
    }
    return compiled(`upsert ${table} ${columns} ${rows.length}`, parameters, () => {
      const key: string[] = PRIMARY_KEYS[table];
      const rest = columns.filter((column) => !key.includes(column));
      return db
        .insertInto(table as string)
        .values(rows.map(() => placeholdersFor(columns)))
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

  return { select, remove, update, upsertAll };
}
