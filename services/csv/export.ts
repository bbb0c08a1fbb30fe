import Papa from "papaparse";
import type { Entry, Field, TrackerWithFields } from "@/constants/model";
import type { Context } from "@/services/context";
import { momentToIso } from "@/services/csv/cells/dates";
import { csvFileName } from "@/services/csv/fileName";
import {
  escapeText,
  fieldHeaders,
  NOTE_HEADER,
  noteCell,
  OPTION_SEPARATOR,
  shownValue,
  TIME_HEADER,
} from "@/services/csv/format";
import { entryPages } from "@/services/logging/entryPages";
import type { DayRange } from "@/utils/time";

export { csvFileName };

type Exported = Pick<Entry, "occurredAt" | "utcOffset" | "values" | "note" | "skipped">;

export const CSV_DOCUMENT = { mimeType: "text/csv", uti: "public.comma-separated-values-text" };

/** Without it, Excel reads UTF-8 as the local code page. */
const BYTE_ORDER_MARK = "\uFEFF";

function fieldCell(field: Field, { values }: Exported) {
  const stored = values[field.id];
  if (stored === undefined) return "";
  const value = shownValue(field, stored);
  if (Array.isArray(value)) return escapeText(value.join(OPTION_SEPARATOR));
  return typeof value === "string" ? escapeText(value) : value;
}

const lines = (rows: unknown[][]) => (rows.length > 0 ? `${Papa.unparse(rows)}\r\n` : "");

function headerLine(fields: readonly Field[]): string {
  const headers = fieldHeaders(fields);
  const labels = fields.map(({ id }) => escapeText(headers.get(id) ?? ""));
  return BYTE_ORDER_MARK + lines([[TIME_HEADER, ...labels, NOTE_HEADER]]);
}

const entryLines = (fields: readonly Field[], entries: readonly Exported[]) =>
  lines(
    entries.map((entry) => [
      momentToIso(entry),
      ...fields.map((field) => fieldCell(field, entry)),
      escapeText(noteCell(entry.note, entry.skipped)),
    ]),
  );

/** A whole file, with the entries in the order given. */
export const entriesToCsv = (fields: readonly Field[], entries: readonly Exported[]): string =>
  headerLine(fields) + entryLines(fields, entries);

interface ExportOptions {
  days?: DayRange;
  /** With the number of entries in each part. */
  onPart?(entries: number): void;
}

/** A tracker's file, oldest entry first. Each part is made only when it is asked for. */
export async function* csvParts(
  ctx: Context,
  tracker: TrackerWithFields,
  { days, onPart }: ExportOptions = {},
) {
  yield headerLine(tracker.fields);
  for await (const page of entryPages(ctx, tracker, { days })) {
    onPart?.(page.length);
    yield entryLines(tracker.fields, page);
  }
}

export const exportTracker = (ctx: Context, tracker: TrackerWithFields, days?: DayRange) => ({
  ...CSV_DOCUMENT,
  name: csvFileName(tracker, ctx.now()),
  parts: csvParts(ctx, tracker, { days }),
});
