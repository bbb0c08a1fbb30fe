// What a pass over the whole file learns about each column.
import { isCurrency, markProvedBy, splitAmount } from "@/services/csv/cells/amounts";
import { isWrittenDate } from "@/services/csv/cells/dates";
import { TWO_PARTS } from "@/services/csv/cells/durations";
import { isPlaceholder } from "@/services/csv/cells/words";
import { type DateEvidence, inferDateOrder, SHORT_DATE } from "@/services/csv/dateOrder";
import {
  type FileDetails,
  findLayout,
  type KnownLayout,
  rewrittenRows,
} from "@/services/csv/layouts";
import { CsvRefusal, type Row } from "@/services/csv/problems";
import { openTable, rowsOf, type Table } from "@/services/csv/table";
import type { DecimalMark } from "@/utils/numbers";
import { createPace } from "@/utils/pace";

export interface Column {
  index: number;
  header: string;
  filled: number;
  /** The first distinct cells, with how often each occurs. */
  cells: Map<string, number>;
  /** The decimal marks that its unambiguous numbers use. */
  marks: Set<DecimalMark>;
  currencies: Set<string>;
  /** The first cell of each spelling that can be read in more than one way. */
  unsure: { date?: string; number?: string; twoParts?: string; noUnit?: string };
}

export interface Sheet extends Table {
  fileName: string;
  columns: Column[];
  rowCount: number;
  firstRows: Row[];
  dates: DateEvidence;
  details: FileDetails;
  /** The layout that has rewritten this sheet's rows. */
  known?: KnownLayout;
  /** The same file through its layout, if it has a known one. */
  rewritten?: Sheet;
}

const DISTINCT_CELLS = 200;
const DISTINCT_DATES = 2000;
const FIRST_ROWS = 200;

const isTotalsRow = ({ cells }: Row) =>
  /^(totals?|sum|summe|gesamt|suma):?$/i.test(cells.find(Boolean) ?? "") &&
  !cells.some(isWrittenDate);

function learn(column: Column, cell: string, dates: Set<string>) {
  const { cells, unsure } = column;
  column.filled++;
  const seen = cells.get(cell);
  if (seen || cells.size < DISTINCT_CELLS) cells.set(cell, (seen ?? 0) + 1);
  if (seen) return;
  const date = dates.size < DISTINCT_DATES || !unsure.date ? SHORT_DATE.exec(cell)?.[1] : undefined;
  if (date && isWrittenDate(cell)) {
    dates.add(date);
    unsure.date ??= cell;
  }
  if (TWO_PARTS.test(cell)) unsure.twoParts ??= cell;
  const amount = splitAmount(cell);
  if (!amount) return;
  if (!amount.unit) unsure.noUnit ??= cell;
  else if (amount.unit.length < 8 && isCurrency(amount.unit)) column.currencies.add(amount.unit);
  const mark = markProvedBy(amount.digits);
  if (mark === "either") unsure.number ??= cell;
  else if (mark) column.marks.add(mark);
}

export const sheetRows = (sheet: Sheet): Iterable<Row> =>
  sheet.known ? rewrittenRows(sheet, sheet.known) : rowsOf(sheet);

async function readSheet(table: Table, fileName: string, known?: KnownLayout): Promise<Sheet> {
  const columns = [...table.headers, ...(known?.added ?? [])].map(
    (header, index): Column => ({
      index,
      header,
      filled: 0,
      cells: new Map(),
      marks: new Set(),
      currencies: new Set(),
      unsure: {},
    }),
  );
  const pace = createPace();
  const firstRows: Row[] = [];
  const dates = new Set<string>();
  const details: FileDetails = new Map();
  let rowCount = 0;
  for (const row of known ? rewrittenRows(table, known, details) : rowsOf(table)) {
    if (rowCount++ < FIRST_ROWS) firstRows.push(row);
    // A row of totals is skipped for having no date, and its cells must not affect what the columns
    // are taken to be.
    if (isTotalsRow(row)) continue;
    for (const column of columns) {
      const cell = row.cells[column.index];
      if (cell && (table.isOwnFormat || !isPlaceholder(cell))) learn(column, cell, dates);
    }
    if (rowCount % 50 === 0) await pace();
  }
  if (rowCount === 0) throw new CsvRefusal("noRows");
  const evidence = inferDateOrder([...dates]);
  return { ...table, fileName, columns, rowCount, firstRows, dates: evidence, details, known };
}

/** Throws a `CsvRefusal` for a file that cannot be imported at all. */
export async function openSheet(file: { name: string; bytes: Uint8Array | null }): Promise<Sheet> {
  const table = openTable(file.bytes);
  const known = findLayout(table);
  const sheet = await readSheet(table, file.name);
  return { ...sheet, rewritten: known && (await readSheet(table, file.name, known)) };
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
