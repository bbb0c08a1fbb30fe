import type { SQLiteColumn } from "drizzle-orm/sqlite-core";
import type { Transaction } from "@/db/database";
import type { SqlValue } from "@/db/driver";

type Row = Record<string, unknown>;

// Rows are written in only a few batch sizes, so that each size's statement is prepared once.
const BATCH_SIZES = [250, 50, 10, 1];

const placeholders = (columns: SQLiteColumn[]) => columns.map(() => "?");

/** By batch size. Their parameters are the `shared` columns, then each row's `varying` ones. */
function statementsFor(table: string, shared: SQLiteColumn[], varying: SQLiteColumn[]) {
  const names = [...shared, ...varying].map(({ name }) => `"${name}"`);
  const updates = names
    .filter((name) => name !== '"id"' && name !== '"trackerId"')
    .map((name) => `${name}=excluded.${name}`);
  // Without a `where`, SQLite would read the `on` as part of a join.
  const upsert = (size: number) =>
    `insert into ${table} (${names}) select ${[...placeholders(shared), "*"]}
     from (values ${Array(size).fill(`(${placeholders(varying)})`)}) where true
     on conflict do update set ${updates}`;
  return BATCH_SIZES.map((size) => ({ size, sql: upsert(size) }));
}

const isSame = (a: unknown, b: unknown) =>
  a === b || (Array.isArray(a) && Array.isArray(b) && a.length + b.length === 0);

function addCells(params: SqlValue[], row: Row, columns: SQLiteColumn[]) {
  for (const column of columns) {
    const value = row[column.name];
    params.push(value === null ? null : (column.mapToDriverValue(value) as SqlValue));
  }
}

/**
 * Inserts or replaces whole rows. Binding values takes longer than storing them, and most columns
 * are the same in every row of a batch, so those are bound once. A column that has ever differed
 * is bound for each row from then on, which keeps the statements few.
 */
export function rowWriter(table: string, columns: SQLiteColumn[]) {
  function layoutFor(shared: SQLiteColumn[]) {
    const varying = columns.filter((column) => !shared.includes(column));
    return { shared, varying, statements: statementsFor(table, shared, varying) };
  }
  let layout = layoutFor(columns.filter(({ name }) => name !== "id"));

  return async (tx: Transaction, rows: readonly Row[]): Promise<void> => {
    const [first] = rows;
    if (!first) return;
    const same = layout.shared.filter(({ name }) =>
      rows.every((row) => isSame(row[name], first[name])),
    );
    if (same.length < layout.shared.length) layout = layoutFor(same);
    const { shared, varying, statements } = layout;
    let next = 0;
    for (const { size, sql } of statements) {
      for (; rows.length - next >= size; next += size) {
        const params: SqlValue[] = [];
        addCells(params, first, shared);
        for (const row of rows.slice(next, next + size)) addCells(params, row, varying);
        await tx.query(sql, params);
      }
    }
  };
}
