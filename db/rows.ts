import { getTableColumns, getTableName } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";
import { cellReader } from "@/db/cells";
import type { Session, Transaction } from "@/db/database";
import type { SqlValue } from "@/db/driver";
import type { entries, fields, photos, timers, trackers } from "@/db/schema/records";

export type RecordTable =
  | typeof trackers
  | typeof fields
  | typeof entries
  | typeof photos
  | typeof timers;
export type RowOf<Table extends RecordTable> = Table["$inferSelect"];

// Rows are written in only a few batch sizes, so that each size's statement is prepared once.
const BATCH_SIZES = [250, 50, 10, 1];

interface Plan {
  name: string;
  columns: SQLiteColumn[];
  /** Copied for each row: an object that gains this many keys one by one becomes a slow map. */
  blank: Record<string, unknown>;
  readCells: ReturnType<typeof cellReader>;
  upserts: Map<number, string>;
}

const plans = new Map<RecordTable, Plan>();

/** Drizzle takes longer to build these statements than SQLite to run them, so they are kept. */
function planOf(table: RecordTable): Plan {
  const known = plans.get(table);
  if (known) return known;
  const name = getTableName(table);
  const columns: SQLiteColumn[] = Object.values(getTableColumns(table));
  const quoted = columns.map((column) => `"${column.name}"`);
  const tuple = `(${columns.map(() => "?").join()})`;
  const updates = quoted
    .filter((column) => column !== '"id"' && column !== '"trackerId"')
    .map((column) => `${column}=excluded.${column}`);
  const upsert = (size: number) =>
    `insert into ${name} (${quoted}) values ${Array(size).fill(tuple)} on conflict do update set ${updates}`;
  const plan = {
    name,
    columns,
    blank: Object.fromEntries(columns.map((column) => [column.name, null])),
    readCells: cellReader(name, columns),
    upserts: new Map(BATCH_SIZES.map((size) => [size, upsert(size)])),
  };
  plans.set(table, plan);
  return plan;
}

/** Whole rows. `clause` is fixed SQL that follows `from`; users' text goes in `params`. */
export async function selectRows<Table extends RecordTable>(
  session: Session,
  table: Table,
  clause: string,
  params: SqlValue[] = [],
): Promise<RowOf<Table>[]> {
  const { readCells, columns, blank } = planOf(table);
  return (await readCells(session, clause, params)).map((cells) => {
    const row = { ...blank };
    columns.forEach((column, index) => {
      const cell = cells[index];
      if (cell !== null) row[column.name] = column.mapFromDriverValue(cell);
    });
    return row as RowOf<Table>;
  });
}

/** Inserts or replaces whole rows as given. Local edits stamp theirs first, in `db/records.ts`. */
export async function putRows<Table extends RecordTable>(
  tx: Transaction,
  table: Table,
  rows: readonly RowOf<Table>[],
): Promise<void> {
  const { name, columns, upserts } = planOf(table);
  let next = 0;
  for (const [size, upsert] of upserts) {
    for (; rows.length - next >= size; next += size) {
      const params: SqlValue[] = [];
      for (const row of rows.slice(next, next + size) as Record<string, unknown>[]) {
        for (const column of columns) {
          const value = row[column.name];
          params.push(value === null ? null : (column.mapToDriverValue(value) as SqlValue));
        }
      }
      await tx.query(upsert, params);
    }
  }
  const trackerIds = new Set(rows.map((row) => ("trackerId" in row ? row.trackerId : row.id)));
  for (const trackerId of trackerIds) tx.touch(name, trackerId);
}
