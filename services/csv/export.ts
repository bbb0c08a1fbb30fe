import Papa from "papaparse";
import type { Entry, Field, TrackerWithFields } from "@/constants/model";
import { listEntries } from "@/db/entries";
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
import { createPace } from "@/utils/pace";
import type { DayRange } from "@/utils/time";

export { csvFileName };

type Exported = Pick<Entry, "occurredAt" | "utcOffset" | "values" | "note" | "skipped">;

export const CSV_DOCUMENT = { mimeType: "text/csv", uti: "public.comma-separated-values-text" };

const PAGE = 500;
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

/** What `convert` makes of each page of entries, oldest first. Logging goes on between pages. */
export async function convertPages<T>(
  ctx: Context,
  tracker: TrackerWithFields,
  convert: (entries: Entry[]) => T,
  days?: DayRange,
): Promise<T[]> {
  const pages: T[] = [];
  const pace = createPace();
  let after: Entry | undefined;
  do {
    const page = await ctx.db.read((session) =>
      listEntries(session, tracker, { days, after, limit: PAGE }),
    );
    after = page[PAGE - 1];
    pages.push(convert(page.reverse()));
    await pace();
  } while (after);
  return pages.reverse();
}

export async function exportTracker(ctx: Context, tracker: TrackerWithFields, days?: DayRange) {
  const pages = await convertPages(ctx, tracker, (page) => entryLines(tracker.fields, page), days);
  const parts = [headerLine(tracker.fields), ...pages];
  return { ...CSV_DOCUMENT, name: csvFileName(tracker, ctx.now()), parts };
}
