// One pass over a file learns what each column holds, so that changing the mapping needs no other.
import { markProvedBy, splitAmount } from "@/services/csv/cells/amounts";
import {
  DATE_ORDERS,
  type DateOrder,
  isWrittenDate,
  readWrittenDate,
} from "@/services/csv/cells/dates";
import { TWO_PARTS } from "@/services/csv/cells/durations";
import { CsvRefusal } from "@/services/csv/problems";
import { openTable, type Row, rowsOf, type Table } from "@/services/csv/table";
import type { DecimalMark } from "@/utils/numbers";
import { createPace } from "@/utils/pace";

export interface Column {
  index: number;
  header: string;
  filled: number;
  /** The first distinct cells, with how often each occurs. */
  cells: Map<string, number>;
  /** The orders that fit every date in it. */
  orders: DateOrder[];
  /** The decimal marks that its numbers prove. */
  marks: Set<DecimalMark>;
  /** The first cell of each spelling that can be read in more than one way. */
  unsure: { date?: string; number?: string; twoParts?: string; noUnit?: string };
}

export interface Sheet extends Table {
  fileName: string;
  columns: Column[];
  rowCount: number;
  firstRows: Row[];
}

const DISTINCT_CELLS = 200;
const FIRST_ROWS = 200;
const SHORT_DATE = /^(\D{2,12} )?\d{1,2}[-/.] ?\d{1,2}[-/.]/;

const isTotalsRow = ({ cells }: Row) =>
  /^(totals?|sum|summe|gesamt|suma):?$/i.test(cells.find(Boolean) ?? "") &&
  !cells.some(isWrittenDate);

function learnDate(column: Column, cell: string) {
  const days = DATE_ORDERS.map((order) => readWrittenDate(cell, order)?.day);
  const distinct = new Set(days.filter((day) => day !== undefined));
  if (distinct.size === 0) return;
  column.orders = column.orders.filter((order) => days[DATE_ORDERS.indexOf(order)] !== undefined);
  if (distinct.size > 1) column.unsure.date ??= cell;
}

function learn(column: Column, cell: string) {
  const { cells, unsure } = column;
  column.filled++;
  const seen = cells.get(cell);
  if (seen || cells.size < DISTINCT_CELLS) cells.set(cell, (seen ?? 0) + 1);
  if (seen) return;
  if (SHORT_DATE.test(cell)) learnDate(column, cell);
  if (TWO_PARTS.test(cell)) unsure.twoParts ??= cell;
  const amount = splitAmount(cell);
  if (!amount) return;
  if (!amount.unit) unsure.noUnit ??= cell;
  const mark = markProvedBy(amount.digits);
  if (mark === "either") unsure.number ??= cell;
  else if (mark) column.marks.add(mark);
}

/** Throws a `CsvRefusal` for a file that cannot be imported at all. */
export async function openSheet(file: { name: string; bytes: Uint8Array | null }): Promise<Sheet> {
  const table = openTable(file.bytes);
  const columns = table.headers.map(
    (header, index): Column => ({
      index,
      header,
      filled: 0,
      cells: new Map(),
      orders: [...DATE_ORDERS],
      marks: new Set(),
      unsure: {},
    }),
  );
  const pace = createPace();
  const firstRows: Row[] = [];
  let rowCount = 0;
  for (const row of rowsOf(table)) {
    if (rowCount++ < FIRST_ROWS) firstRows.push(row);
    // It is skipped for having no date, and its sums say nothing of the columns.
    if (isTotalsRow(row)) continue;
    for (const column of columns) {
      const cell = row.cells[column.index];
      if (cell) learn(column, cell);
    }
    if (rowCount % 50 === 0) await pace();
  }
  if (rowCount === 0) throw new CsvRefusal("noRows");
  return { ...table, fileName: file.name, columns, rowCount, firstRows };
}

/** The share of a column's cells that pass a test. */
export function shareOf({ cells }: Column, test: (cell: string) => unknown): number {
  let [passed, all] = [0, 0];
  for (const [cell, count] of cells) {
    all += count;
    if (test(cell)) passed += count;
  }
  return all && passed / all;
}

/** A few bad cells do not change what a column is: their rows are skipped, with the reason. */
export const mostly = (column: Column, test: (cell: string) => unknown): boolean =>
  shareOf(column, test) > 0.5;
