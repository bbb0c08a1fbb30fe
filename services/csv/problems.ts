import type csv from "@/locales/en/csv.json";
import type { Problem } from "@/services/errors";

export const CSV_LIMITS = {
  megabytes: 64,
  /** The most rows that a spreadsheet can have, since it may save all of its empty rows. */
  lines: 1_048_576,
  columns: 500,
  addedOptions: 200,
} as const;
export const MAX_CSV_BYTES = CSV_LIMITS.megabytes * 1024 * 1024;

/** A whole file that cannot be imported. The code is a key of the `csv:refusal` strings. */
export class CsvRefusal extends Error {
  constructor(
    readonly code: keyof typeof csv.refusal,
    readonly params: Record<string, number> = {},
  ) {
    super(code);
    this.name = "CsvRefusal";
  }
}

/** A key of the `csv:skip` strings. */
type SkipCode = keyof typeof csv.skip;

/** What a cell reader returns in place of a value. */
export class Unreadable {
  constructor(readonly code: SkipCode) {}
}

export interface Row {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: string[];
  /** The file's own cells, where a layout has rewritten them. */
  original?: string[];
  /** Why a layout made no entry of it. */
  skip?: SkipCode;
}

export interface SkippedRow {
  /** As a spreadsheet numbers it. */
  row: number;
  /** A fault of the file, or a rule of the tracker that the row breaks. */
  reason: SkipCode | Problem;
  column?: string;
  cell?: string;
}
