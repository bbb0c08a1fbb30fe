import type { Field } from "@/constants/model";
import type { Transaction } from "@/db/database";
import { importMark, type PendingImport } from "@/db/imports";
import { putRows } from "@/db/rows";
import { entries } from "@/db/schema/records";
import { backgroundPace } from "@/services/backgroundPace";
import type { Context } from "@/services/context";
import { duplicateFinder, rowHash } from "@/services/csv/duplicates";
import {
  beginImport,
  finishImport,
  rollBackImport,
  storeAddedOptions,
} from "@/services/csv/pending";
import type { Plan } from "@/services/csv/plan";
import { CsvRefusal, type Row, type SkippedRow } from "@/services/csv/problems";
import { isOpen } from "@/services/csv/questions";
import { createRowReader, type ImportedEntry, isSkipped } from "@/services/csv/rowReader";
import { type Sheet, sheetRows } from "@/services/csv/sheet";
import { entryRow } from "@/services/logging/entries";
import { trackerToLogIn } from "@/services/trackers/access";
import { hasOptions } from "@/services/trackers/fields";
import type { Pace } from "@/utils/pace";

export interface ImportResult {
  /** Null if the tracker was to be new and no row could be imported. */
  trackerId: string | null;
  imported: number;
  /** In the file's order. */
  skipped: SkippedRow[];
}

interface ImportControls {
  /** With the number of rows read so far. */
  onProgress?(rows: number): void;
  signal?: AbortSignal;
}

/** Rows in one transaction. A tap on a quick-add button waits for at most one. */
const BATCH = 250;

/** Tells which of the options that reading added are in use and not stored yet. */
function addedOptionFinder(fields: Field[]) {
  const selects = fields.filter(hasOptions).map((field) => ({
    field,
    stored: new Set([...field.options, ...Object.keys(field.optionLabels)]),
  }));
  return (entries: ImportedEntry[]): Field[] =>
    selects.flatMap(({ field, stored }) => {
      const used = new Set(entries.flatMap(({ values }) => values[field.id] ?? []).map(String));
      const added = [...used].filter((value) => !stored.has(value));
      for (const value of added) stored.add(value);
      const optionLabels = Object.fromEntries(
        added.map((value) => [value, field.optionLabels[value] ?? value]),
      );
      return added.length > 0 ? [{ ...field, optionLabels }] : [];
    });
}

function* batchesOf(sheet: Sheet): Generator<Row[]> {
  let batch: Row[] = [];
  for (const row of sheetRows(sheet)) {
    if (batch.push(row) < BATCH) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}

interface NewEntry {
  entry: ImportedEntry;
  hash: number;
}

/** The row reader has checked them, by rules under which history may lack a required value. */
async function storeEntries(tx: Transaction, pending: PendingImport, added: NewEntry[]) {
  const tracker = await trackerToLogIn(tx, pending.trackerId);
  const rows = added.map(({ entry, hash }) =>
    Object.assign(entryRow(tx, tracker, entry), importMark(pending, hash)),
  );
  // Screens are told once, at the end. Re-running their queries after each batch would slow
  // logging.
  await putRows({ ...tx, touch() {} }, entries, rows);
}

async function writeRows(
  ctx: Context,
  plan: Plan,
  pending: PendingImport,
  { pace, signal, onProgress }: ImportControls & { pace: Pace },
) {
  const { sheet, target } = plan;
  const { fields, questions, read } = createRowReader(plan, ctx.now(), pending.id);
  const duplicates = target.id === null ? null : await duplicateFinder(ctx, pending, fields, pace);
  const addedOptionsIn = addedOptionFinder(fields);
  const skipped: SkippedRow[] = [];
  let imported = 0;

  for (const rows of batchesOf(sheet)) {
    if (signal?.aborted) break;
    const results: (SkippedRow | (NewEntry & { row: number }))[] = [];
    for (const row of rows) {
      const result = read(row);
      const hash = rowHash(sheet.headers, row);
      results.push(isSkipped(result) ? result : { row: row.number, entry: result.entry, hash });
      await pace();
    }
    if (questions.some(isOpen)) throw new CsvRefusal("unanswered");
    await ctx.db.write(async (tx) => {
      await duplicates?.lookUp(
        tx,
        results.flatMap((result) => (isSkipped(result) ? [] : result.entry)),
      );
      const added: NewEntry[] = [];
      for (const result of results) {
        if (isSkipped(result)) skipped.push(result);
        else if (!duplicates?.isDuplicate(result.entry, result.hash)) added.push(result);
        else skipped.push({ row: result.row, reason: "duplicate" });
      }
      await storeAddedOptions(tx, pending, addedOptionsIn(added.map(({ entry }) => entry)));
      await storeEntries(tx, pending, added);
      imported += added.length;
    });
    onProgress?.(imported + skipped.length);
  }
  return { imported, skipped };
}

/** All or nothing. Resolves to null once a cancelled import has been rolled back. */
export async function runImport(
  ctx: Context,
  plan: Plan,
  controls: ImportControls = {},
): Promise<ImportResult | null> {
  const { target, uses } = plan;
  // Creating this reader also sets a new tracker's fields to the file's units.
  const { fields, questions, details } = createRowReader(plan, ctx.now());
  if (!uses.includes("occurredAt") || questions.some(isOpen)) throw new CsvRefusal("unanswered");
  const pending = await beginImport(ctx, target.id ?? { ...target, fields });
  const { pace, giveWay } = backgroundPace(ctx.db);
  const unsubscribe = ctx.db.subscribe(giveWay);
  let isKept = false;
  try {
    const result = await writeRows(ctx, plan, pending, { ...controls, pace });
    if (controls.signal?.aborted) return null;
    if (result.imported === 0) return { ...result, trackerId: target.id };
    await finishImport(ctx, { ...pending, imported: result.imported }, details);
    isKept = true;
    return { ...result, trackerId: pending.trackerId };
  } finally {
    unsubscribe();
    if (!isKept) await rollBackImport(ctx, pending);
  }
}
