// What a template tells the CSV importer. docs/guide/csv.md says how files are read.
import type { Field, FieldValue, Values } from "@/constants/model";

export interface ImportHints {
  /** What other apps' files call its fields and options, by field key and by option value. */
  fields: Record<string, string[]>;
  options: Record<string, string[]>;
  /** Other apps' exports. The first that fits a file is used. */
  layouts?: Layout[];
  /** Whether a header may fill a field when no column has one of the field's names. */
  isFallback?(fieldKey: string, header: string): boolean;
  /** The unit that numbers of this usual size must be in, where the size tells. */
  unitBySize?(fieldKey: string, median: number): string | undefined;
  /** Given the mapping, returns what corrects each row's values. */
  corrections?(mapping: Mapping): ((values: Values) => void)[];
}

/**
 * A saved mapping for one app's export. Headers are named without regard to case, punctuation or
 * a bracketed ending, and `a|b` means the first of the two that the file has.
 */
export interface Layout {
  /** The app. A layout without one reads a few columns, and leaves the rest to be proposed. */
  app?: string;
  /** A file has this layout if it has all of these headers, and this section if one is named. */
  headers: string[];
  section?: string;
  /** The columns that need no rewriting, by field key or role. */
  columns?: Record<string, string>;
  /** Proposed answers, by topic. */
  answers?: Record<string, string>;
  /** The keys of fields for which adding the file's own values as options is proposed. */
  addsOptionsTo?: string[];
  /** Returns what rewrites each row, for one pass over the file. It may remember earlier rows. */
  rewriter(): (row: LayoutRow) => Rewritten | Rewritten[];
}

/** A header, or a position in the row's section, counted from 0. */
export type ColumnName = string | number;

export interface LayoutRow {
  /** Empty in a file without sections. */
  section: string;
  /** Reads a cell and marks it as used. The preview lists unused cells as left out. */
  take(column: ColumnName): string;
  /** Reads a cell without marking it. */
  peek(column: ColumnName): string;
  /** Takes a numeric code as plain digits, since a spreadsheet may have saved 3 as `3.0`. */
  code(column: ColumnName): string;
  header(column: ColumnName): string;
  /** Takes a number with its unit: the given one, or else the one in its header. Empty for 0. */
  amount(column: ColumnName, unit?: string): string;
}

/** Text by field key or role, written as in any CSV file. */
export type Cells = Record<string, string | undefined>;

type Rewritten =
  | Cells
  /** A row that records nothing, such as a rest timer. */
  | "notAnEntry"
  /** A row about the tracker itself: its `details` by key. */
  | { details: Record<string, string | number>; subject: string };

export interface MappedColumn {
  field: Field;
  header: string;
  /** Its first distinct cells. */
  cells: string[];
  /** Its values in the file's first rows, as they would be stored. */
  firstValues(): (FieldValue | undefined)[];
  /** The unit of its numbers, if its field converts units. */
  unit(): string | null;
  /** The unit that a word names, if it suits the field. */
  unitNamed(word: string): string | undefined;
  ask(topic: "price", choices: string[], proposed?: string): string | undefined;
}

export interface Mapping {
  fields: readonly Field[];
  /** The column that fills the field with this key. */
  column(fieldKey: string): MappedColumn | undefined;
}
