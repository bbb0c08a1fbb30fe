// From a file's bytes to its header and rows.
import { legacyHookDecode } from "@exodus/bytes/encoding-browser.js";
import { detect } from "jschardet";
import Papa from "papaparse";
import { isUnitName } from "@/services/csv/cells/amounts";
import { isWrittenDate } from "@/services/csv/cells/dates";
import { keyOf } from "@/services/csv/cells/words";
import { TIME_HEADER, unescapeText } from "@/services/csv/format";
import { hasWord } from "@/services/csv/headers";
import { CSV_LIMITS, CsvRefusal, MAX_CSV_BYTES, type Row } from "@/services/csv/problems";
import {
  columnLetters,
  fixNumberedHeaders,
  joinHeaders,
  joinRows,
  type Sections,
  sectionNamed,
} from "@/services/csv/sections";

/** The rows stay text and are parsed again on each pass, which takes a tenth of the memory. */
export interface Table {
  text: string;
  delimiter: string;
  headers: string[];
  /** The number of the last row above the data. */
  headerRow: number;
  /** It has the header that export writes. */
  isOwnFormat: boolean;
  sections?: Sections;
}

const DELIMITERS = [",", ";", "\t", "|"];
/** Characters parsed at a time, and so the longest row. */
const CHUNK = 256 * 1024;
const HEAD_ROWS = 40;
const SAMPLE_LEAD = 1024;
/** As many as the detector reads. It copies all that it is given. */
const SAMPLE_BYTES = 200_000;
// biome-ignore lint/suspicious/noControlCharactersInRegex: they are what tells a binary file
const NOT_A_TABLE = /^(%PDF|\s*<[!?a-z]|\s*[{[]\s*["{[])|([\x01-\x08][^\x01-\x08]*){3}/i;

/**
 * The encodings that Excel saves in the app's languages. With more candidates, the detector
 * misreads a file with a single `ñ`.
 */
const ENCODINGS = ["utf-8", "utf-8-sig", "utf-16", "windows-1252"];

function decode(bytes: Uint8Array): string {
  // Plain ASCII tells the detector nothing.
  const telling = bytes.findIndex((byte) => byte > 127);
  const start = Math.max(0, telling - SAMPLE_LEAD);
  const sample = bytes.subarray(start, start + SAMPLE_BYTES);
  const { encoding } = detect(sample, { detectEncodings: ENCODINGS });
  if (!encoding) throw new CsvRefusal("notCsv");
  return legacyHookDecode(bytes, encoding);
}

/** Of a text that was cut, the last row is left out, and `rest` is its length. */
function parse(text: string, delimiter: string, isCut: boolean) {
  const rows: Papa.ParseStepResult<string[]>[] = [];
  Papa.parse<string[]>(text, { delimiter, newline: "\n", step: (row) => rows.push(row) });
  const cut = isCut ? rows.pop() : undefined;
  return { rows, rest: cut ? cut.meta.cursor - (rows.at(-1)?.meta.cursor ?? 0) : 0 };
}

const cleanCell = (cell: string) =>
  unescapeText((cell.includes("\0") ? cell.replaceAll("\0", "") : cell).trim());

/** Papa Parse sees a quote only straight after the delimiter. */
function unpadQuotes(text: string, delimiter: string): string {
  if (!text.includes(`${delimiter} "`)) return text;
  return text.replace(new RegExp(`(^|[\\n${delimiter}]) *((?:"[^"]*")+)`, "g"), "$1$2");
}

function headRows(text: string, delimiter: string): Row[] {
  const head = unpadQuotes(text.slice(0, CHUNK), delimiter);
  return parse(head, delimiter, text.length > CHUNK)
    .rows.slice(0, HEAD_ROWS)
    .map(({ data }, index) => ({ number: index + 1, cells: data.map(cleanCell) }))
    .filter(({ cells }) => cells.some(Boolean));
}

/**
 * A title line misleads Papa Parse's own guess. This picks the delimiter that gives the most rows
 * of equal width, and then the widest rows.
 */
function findDelimiter(text: string): string {
  const scores = DELIMITERS.map((delimiter) => {
    const rows = headRows(text, delimiter);
    if (rows.some(({ cells }) => cells.length > 1 && cells[0] === TIME_HEADER)) return Infinity;
    const widths = rows.map(({ cells }) => cells.length).filter((width) => width > 1);
    const score = (width: number) =>
      widths.filter((other) => other === width).length + width / CHUNK;
    return Math.max(0, ...widths.map(score));
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ",";
}

const filled = ({ cells }: Row) => cells.filter(Boolean);
const isDated = (row: Row) => row.cells.some(isWrittenDate);

/** Of the rows above the data, the one with the most names. Titles and notes have fewer. */
function findHeader(rows: Row[]): Row | undefined {
  if (keyOf(rows[0]?.cells[0] ?? "") === keyOf(TIME_HEADER)) return rows[0];
  const widest = Math.max(...rows.map((row) => filled(row).length));
  const isData = (row?: Row) => !!row && isDated(row) && filled(row).length * 2 > widest;
  const start = rows.findIndex((row, index) => isData(row) && isData(rows[index + 1]));
  const above = rows.slice(0, start < 0 ? undefined : start).filter((row) => !isDated(row));
  const scores = above.map((row) => {
    const names = new Set(filled(row).filter((cell) => /^\P{N}*\p{L}/u.test(cell)));
    return names.size + (row.cells.some((cell) => hasWord(cell, "when")) ? 1.5 : 0);
  });
  return above[scores.indexOf(Math.max(...scores))];
}

const unbracketed = (cell: string) => cell.replace(/^[([](.*)[)\]]$/, "$1");

const isUnitsRow = (row: Row) =>
  !filled(row).some((cell) => /^\d/.test(cell)) && filled(row).map(unbracketed).some(isUnitName);

function hasMoreLines(text: string, most: number): boolean {
  let at = 0;
  for (let line = 0; line < most; line++) {
    at = text.indexOf("\n", at) + 1;
    if (at === 0) return false;
  }
  return at < text.length;
}

/** `bytes` is null for a file that was too large to read. */
export function openTable(bytes: Uint8Array | null): Table {
  if (!bytes || bytes.length > MAX_CSV_BYTES) {
    throw new CsvRefusal("tooLarge", { max: CSV_LIMITS.megabytes });
  }
  let text = decode(bytes);
  if (NOT_A_TABLE.test(text.slice(0, 512))) throw new CsvRefusal("notCsv");
  // Rows end at a line feed, and trimming takes the return that Windows puts before it.
  const { linebreak } = Papa.parse(text.slice(0, CHUNK), { preview: 1 }).meta;
  if (linebreak === "\r") text = text.replace(/\r(?!\n)/g, "\n");
  if (hasMoreLines(text, CSV_LIMITS.lines)) {
    throw new CsvRefusal("tooManyLines", { max: CSV_LIMITS.lines });
  }

  const delimiter = findDelimiter(text);
  const rows = headRows(text, delimiter);
  if (rows.length === 0) throw new CsvRefusal(text.length > CHUNK ? "notCsv" : "noRows");
  if (sectionNamed(rows[0]) && !sectionNamed(rows[1])) {
    const mended = unpadQuotes(fixNumberedHeaders(text), delimiter);
    const table = { text: mended, delimiter, headerRow: 0, isOwnFormat: false };
    return { ...table, ...joinHeaders(parsedRows(table)) };
  }
  const header = findHeader(rows);
  const next = header && rows[rows.indexOf(header) + 1];
  const units = next && !isDated(next) && isUnitsRow(next) ? next : undefined;
  const names = header?.cells ?? Array(Math.max(...rows.map(({ cells }) => cells.length))).fill("");
  if (names.length > CSV_LIMITS.columns) {
    throw new CsvRefusal("tooManyColumns", { max: CSV_LIMITS.columns });
  }
  const headers = names.map((name, index) => {
    const unit = unbracketed(units?.cells[index] ?? "");
    return (name || columnLetters(index)) + (isUnitName(unit) ? ` (${unit})` : "");
  });
  const isOwnFormat = headers.some((name) => keyOf(name) === keyOf(TIME_HEADER));
  return {
    text: unpadQuotes(text, delimiter),
    delimiter,
    headers,
    headerRow: (units ?? header)?.number ?? 0,
    isOwnFormat,
  };
}

/** The rows below the header, without the empty ones. */
export function rowsOf(table: Table): Generator<Row> {
  const { sections, headers } = table;
  return sections ? joinRows(parsedRows(table), sections, headers.length) : parsedRows(table);
}

const composedCell = (cell: string) => cleanCell(cell.normalize("NFC"));

function* parsedRows(table: Omit<Table, "headers">): Generator<Row> {
  const { text, delimiter, headerRow, isOwnFormat } = table;
  let number = 0;
  for (let at = 0; at < text.length; ) {
    const isCut = at + CHUNK < text.length;
    const chunk = text.slice(at, at + CHUNK);
    const { rows, rest } = parse(chunk, delimiter, isCut);
    if (rows.length === 0 && !chunk.includes("\n")) {
      throw new CsvRefusal("rowTooLong", { row: number + 1, max: CHUNK });
    }
    // A stray quote swallows the rows after it, so nothing that follows can be trusted.
    const broken = rows.length === 0 ? 0 : rows.findIndex(({ errors }) => errors.length > 0);
    if (broken >= 0) throw new CsvRefusal("brokenQuotes", { row: number + broken + 1 });
    // Composing the accents of a whole file at once would take four times its size in memory.
    const clean = isOwnFormat || chunk === chunk.normalize("NFC") ? cleanCell : composedCell;
    for (const { data } of rows) {
      const cells = data.map(clean);
      if (++number > headerRow && cells.some(Boolean)) yield { number, cells };
    }
    at += CHUNK - rest;
  }
}
