import { getTableColumns, getTableName } from "drizzle-orm";
import type { SQLiteColumn } from "drizzle-orm/sqlite-core";
import { cellReader } from "@/db/cells";
import type { Session, Transaction } from "@/db/database";
import type { SqlValue } from "@/db/driver";
import type { entries, fields, photos, timers, trackers } from "@/db/schema/records";
import { rowWriter } from "@/db/upserts";

export type RecordTable =
  | typeof trackers
  | typeof fields
  | typeof entries
  | typeof photos
  | typeof timers;
export type RowOf<Table extends RecordTable> = Table["$inferSelect"];

interface Plan {
  name: string;
  columns: SQLiteColumn[];
  /** Copied for each row: an object that gains this many keys one by one becomes a slow map. */
  blank: Record<string, unknown>;
  readCells: ReturnType<typeof cellReader>;
  upsert: ReturnType<typeof rowWriter>;
}

const plans = new Map<RecordTable, Plan>();

/** Drizzle takes longer to build these statements than SQLite to run them, so they are kept. */
function planOf(table: RecordTable): Plan {
  const known = plans.get(table);
  if (known) return known;
  const name = getTableName(table);
  const columns: SQLiteColumn[] = Object.values(getTableColumns(table));
  const plan = {
    name,
    columns,
    blank: Object.fromEntries(columns.map((column) => [column.name, null])),
    readCells: cellReader(name, columns),
    upsert: rowWriter(name, columns),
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
  const { name, upsert } = planOf(table);
  await upsert(tx, rows);
  const trackerIds = new Set(rows.map((row) => ("trackerId" in row ? row.trackerId : row.id)));
  for (const trackerId of trackerIds) tx.touch(name, trackerId);
}
