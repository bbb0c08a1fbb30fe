// What the command-line importer prints.
import type { Entry, Field } from "@/constants/model";
import { findTracker } from "@/db/trackers";
import type { Context } from "@/services/context";
import { convertPages, momentToIso } from "@/services/csv/export";
import { shownValue } from "@/services/csv/format";
import type { SkippedRow } from "@/services/csv/problems";
import type { ImportResult } from "@/services/csv/runImport";
import { type CsvWords, skipText } from "@/services/csv/wording";
import { trackerReport } from "@/services/insights/report";

const entryJson = (fields: readonly Field[], entry: Entry) => ({
  occurredAt: momentToIso(entry),
  values: Object.fromEntries(
    fields.flatMap((field) => {
      const value = entry.values[field.id];
      return value === undefined ? [] : [[field.label, shownValue(field, value)]];
    }),
  ),
  note: entry.note,
  ...(entry.skipped && { skipped: true }),
});

/** Wording a reason takes longer than reading its row, and a bad file repeats a few. */
function skipsJson(t: CsvWords, skipped: SkippedRow[]) {
  const worded = new Map<string, string>();
  return skipped.map((skip) => {
    const key = JSON.stringify([skip.reason, skip.column, skip.cell]);
    const reason = worded.get(key) ?? skipText(t, skip);
    worded.set(key, reason);
    return { row: skip.row, reason };
  });
}

export async function importReport(ctx: Context, t: CsvWords, result: ImportResult) {
  const { trackerId, imported, skipped } = result;
  const tracker =
    trackerId === null ? null : await ctx.db.read((session) => findTracker(session, trackerId));
  const fields = tracker?.fields ?? [];
  const toJson = (page: Entry[]) => page.map((entry) => entryJson(fields, entry));
  return {
    imported,
    skipped: skipped.length,
    skippedRows: skipsJson(t, skipped),
    units: Object.fromEntries(fields.flatMap(({ label, unit }) => (unit ? [[label, unit]] : []))),
    entries: tracker ? (await convertPages(ctx, tracker, toJson)).flat() : [],
    insights: tracker && (await ctx.db.read((session) => trackerReport(session, tracker))),
  };
}
