// A file of several tables, each under a line such as `## Costs`, is read as one table.
import { isWrittenDate } from "@/services/csv/cells/dates";
import { CSV_LIMITS, CsvRefusal, type Row } from "@/services/csv/problems";

/** By section name, the column that each of its cells goes to. */
export type Sections = Map<string, number[]>;

/** The joined table's first column, which holds each row's section. */
const SECTION_HEADER = "Section";
const SECTION_LINE = /^(?:##+ ?|#)(\p{L}[\p{L} ]{0,40})$/u;

export const sectionNamed = (row?: Row): string | undefined =>
  row?.cells[0]?.startsWith("#") && !row.cells.slice(1).some(Boolean)
    ? SECTION_LINE.exec(row.cells[0])?.[1]
    : undefined;

/** Some apps write a header as `"Full" 2`, with its quote closed too early. */
export const fixNumberedHeaders = (text: string): string =>
  text.replace(/([\p{L}\p{M}])" (\d)(?=[,;]")/gu, '$1 $2"');

/** A to Z, then AA. */
export const columnLetters = (index: number): string =>
  (index < 26 ? "" : columnLetters(Math.floor(index / 26) - 1)) +
  String.fromCharCode(65 + (index % 26));

/** A section's first row is its header, unless it has a date. */
function* withSections(rows: Iterable<Row>) {
  let [section, isFirst] = ["", false];
  for (const row of rows) {
    const named = sectionNamed(row);
    if (named) section = named;
    else yield { row, section, isHeader: isFirst && !row.cells.some(isWrittenDate) };
    isFirst = !!named;
  }
}

/** Sections that have the same header share its column. */
export function joinHeaders(rows: Iterable<Row>): { headers: string[]; sections: Sections } {
  const headers = [SECTION_HEADER];
  const sections: Sections = new Map();
  for (const { row, section, isHeader } of withSections(rows)) {
    if (sections.has(section)) continue;
    const columns: number[] = [];
    row.cells.forEach((cell, position) => {
      const name = (isHeader && cell) || columnLetters(position);
      const shared = headers.findIndex(
        (header, index) => index > 0 && header === name && !columns.includes(index),
      );
      columns.push(shared < 0 ? headers.push(name) - 1 : shared);
      if (headers.length > CSV_LIMITS.columns) {
        throw new CsvRefusal("tooManyColumns", { max: CSV_LIMITS.columns });
      }
    });
    sections.set(section, columns);
  }
  return { headers, sections };
}

/** The sections' rows, with each cell moved to its column. */
export function* joinRows(rows: Iterable<Row>, sections: Sections, width: number): Generator<Row> {
  for (const { row, section, isHeader } of withSections(rows)) {
    if (isHeader) continue;
    const columns = sections.get(section) ?? [];
    const cells: string[] = Array(width).fill("");
    cells[0] = section;
    row.cells.forEach((cell, position) => {
      cells[columns[position] ?? cells.length] = cell;
    });
    yield { number: row.number, cells };
  }
}
