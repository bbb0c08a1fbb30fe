// What the command-line importer prints.

import { once } from "node:events";
import type { Entry, Field } from "@/constants/model";
import { findTracker } from "@/db/trackers";
import type { Context } from "@/services/context";
import { momentToIso } from "@/services/csv/cells/dates";
import { shownValue } from "@/services/csv/format";
import type { Preview } from "@/services/csv/preview";
import type { SkippedRow } from "@/services/csv/problems";
import type { ImportResult } from "@/services/csv/runImport";
import { type CsvWords, groupSkips, skipText } from "@/services/csv/wording";
import { trackerReport } from "@/services/insights/report";
import { entryPages } from "@/services/logging/entryPages";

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

/** Waits for a full pipe, whose backlog would otherwise be held in memory. */
async function print(text: string) {
  if (!process.stdout.write(text)) await once(process.stdout, "drain");
}

/** The entries are printed a page at a time, one to a line. */
export async function printReport(
  ctx: Context,
  t: CsvWords,
  preview: Preview,
  result: ImportResult,
) {
  const { trackerId, imported, skipped } = result;
  const tracker =
    trackerId === null ? null : await ctx.db.read((session) => findTracker(session, trackerId));
  const fields = tracker?.fields ?? [];
  const summary = {
    imported,
    skipped: skipped.length,
    skippedByReason: Object.fromEntries(
      groupSkips(t, skipped).map(({ reason, rows }) => [reason, rows.length]),
    ),
    skippedRows: skipsJson(t, skipped),
    kinds: Object.fromEntries(preview.kinds.map(({ label, count }) => [label, count])),
    leftOut: preview.leftOut.map(({ column, ...rest }) => ({ column: column.header, ...rest })),
    units: Object.fromEntries(fields.flatMap(({ label, unit }) => (unit ? [[label, unit]] : []))),
    details: tracker?.details ?? {},
    insights: tracker && (await ctx.db.read((session) => trackerReport(session, tracker))),
  };
  await print(`${JSON.stringify(summary, null, 2).slice(0, -2)},\n  "entries": [\n`);
  let separator = "";
  for await (const page of tracker ? entryPages(ctx, tracker) : []) {
    const lines = page.map((entry) => `    ${JSON.stringify(entryJson(fields, entry))}`);
    await print(separator + lines.join(",\n"));
    separator = ",\n";
  }
  await print("\n  ]\n}\n");
}
