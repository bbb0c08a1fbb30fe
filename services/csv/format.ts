// What export writes and import reads back.
import type { Field, FieldValue } from "@/constants/model";
import { optionLabel } from "@/services/trackers/fields";
import { fromBase } from "@/services/trackers/units";
import { foldText } from "@/utils/text";

export const TIME_HEADER = "occurredAt";
export const NOTE_HEADER = "note";
export const OPTION_SEPARATOR = ";";
/** Follows the label of a field that is called like one of the two fixed columns. */
export const FIELD_MARK = " (field)";

/** Opens the note of a skipped dose, since the format has no column for it. */
const SKIPPED_MARK = "[skipped]";
const MARKED = /^'*\[skipped\]/;

// After a semicolon too: that is where a European spreadsheet starts a new cell.
const FORMULA = /(^|;)(?='*\s*[=+\-@＝＋－＠])/g;
const ESCAPED_FORMULA = /(^|;)'(?='*\s*[=+\-@＝＋－＠])/g;

/** Text that already has the apostrophe gets another, so that exactly one can be taken off. */
export const escapeText = (text: string): string => text.replace(FORMULA, "$1'");

export const unescapeText = (cell: string): string =>
  cell.includes("'") ? cell.replace(ESCAPED_FORMULA, "$1") : cell;

export function noteCell(note: string, skipped: boolean): string {
  if (skipped) return `${SKIPPED_MARK} ${note}`.trim();
  return MARKED.test(note) ? `'${note}` : note;
}

export function readNoteCell(cell: string): { note: string; skipped: boolean } {
  if (!MARKED.test(cell)) return { note: cell, skipped: false };
  const skipped = cell.startsWith(SKIPPED_MARK);
  return { note: cell.slice(skipped ? SKIPPED_MARK.length : 1).trim(), skipped };
}

/** Each field's header, by id. Where labels clash, the live field keeps the plain one. */
export function fieldHeaders(
  fields: readonly Pick<Field, "id" | "label" | "archived">[],
): Map<string, string> {
  const taken = new Set([TIME_HEADER, NOTE_HEADER].map(foldText));
  const headers = new Map<string, string>();
  const liveFirst = [...fields].sort((a, b) => Number(a.archived) - Number(b.archived));
  for (const { id, label, archived } of liveFirst) {
    const marked = label + (archived ? " (archived)" : FIELD_MARK);
    let header = label;
    for (let count = 1; taken.has(foldText(header)); count++) {
      header = count === 1 ? marked : `${marked} ${count}`;
    }
    taken.add(foldText(header));
    headers.set(id, header);
  }
  return headers;
}

/** A stored value as people read it: options by label, numbers as shown and free of noise. */
export function shownValue(field: Field, value: FieldValue): FieldValue {
  if (Array.isArray(value)) return value.map((item) => optionLabel(field, item));
  if (typeof value === "number") return Number(fromBase(value, field.unit).toPrecision(15));
  return field.type === "select" ? optionLabel(field, String(value)) : value;
}
