import type { Field } from "@/constants/model";
import type { Transaction } from "@/db/database";
import { listEntriesAt, type PendingImport } from "@/db/imports";
import type { Context } from "@/services/context";
import { shownValue } from "@/services/csv/format";
import { beginImport, finishImport, storeAddedOptions, undoImport } from "@/services/csv/pending";
import type { Plan } from "@/services/csv/plan";
import { CsvRefusal, type SkippedRow } from "@/services/csv/problems";
import {
  createRowReader,
  type ImportedEntry,
  isSkipped,
  previewImport,
} from "@/services/csv/rowReader";
import type { Sheet } from "@/services/csv/sheet";
import { type Row, rowsOf } from "@/services/csv/table";
import { insertEntries } from "@/services/logging/entries";
import { politePace } from "@/services/politePace";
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

/** Rows in one transaction: as long as a tap on a quick-add button ever waits. */
const BATCH = 250;

/** Equal for entries that an export would write alike. */
const fingerprint = (fields: Field[], { occurredAt, values, note, skipped }: ImportedEntry) =>
  JSON.stringify([
    occurredAt,
    note,
    skipped,
    fields.map((field) => {
      const value = values[field.id];
      if (value === undefined) return null;
      if (field.type === "datetime") return Date.parse(String(value));
      const shown = shownValue(field, value);
      return typeof shown === "number" ? shown.toPrecision(10) : shown;
    }),
  ]);

/** Each stored entry stands for one row, so two identical rows are two entries, once. */
function duplicateFinder(trackerId: string, fields: Field[]) {
  const stored = new Map<string, number>();
  // An instant is looked up before anything is written at it, so the import never meets itself.
  const lookedUp = new Map<number, boolean>();
  return {
    async lookUp(tx: Transaction, entries: ImportedEntry[]) {
      const instants = entries
        .map(({ occurredAt }) => occurredAt)
        .filter((at) => !lookedUp.has(at));
      for (const instant of instants) lookedUp.set(instant, false);
      for (const entry of await listEntriesAt(tx, trackerId, instants)) {
        const key = fingerprint(fields, entry);
        stored.set(key, (stored.get(key) ?? 0) + 1);
        lookedUp.set(entry.occurredAt, true);
      }
    },
    take(entry: ImportedEntry): boolean {
      if (!lookedUp.get(entry.occurredAt)) return false;
      const key = fingerprint(fields, entry);
      const left = stored.get(key) ?? 0;
      if (left > 1) stored.set(key, left - 1);
      else stored.delete(key);
      return left > 0;
    },
  };
}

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
  for (const row of rowsOf(sheet)) {
    if (batch.push(row) < BATCH) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}

async function writeRows(
  ctx: Context,
  sheet: Sheet,
  plan: Plan,
  pending: PendingImport,
  controls: ImportControls & { pace: Pace },
) {
  const { fields, read } = createRowReader(sheet, plan, ctx.now(), pending.id);
  const duplicates = plan.target.id === null ? null : duplicateFinder(pending.trackerId, fields);
  const addedOptionsIn = addedOptionFinder(fields);
  const skipped: SkippedRow[] = [];
  let imported = 0;

  for (const rows of batchesOf(sheet)) {
    if (controls.signal?.aborted) break;
    const results: { row: number; result: ReturnType<typeof read> }[] = [];
    for (const row of rows) {
      results.push({ row: row.number, result: read(row) });
      await controls.pace();
    }
    await ctx.db.write(async (tx) => {
      await duplicates?.lookUp(
        tx,
        results.flatMap(({ result }) => (isSkipped(result) ? [] : result)),
      );
      const entries: ImportedEntry[] = [];
      for (const { row, result } of results) {
        if (isSkipped(result)) skipped.push(result);
        else if (duplicates?.take(result)) skipped.push({ row, reason: "duplicate" });
        else entries.push(result);
      }
      await storeAddedOptions(tx, pending, addedOptionsIn(entries));
      // Screens hear of them at the end; asking after each batch would hold up logging.
      await insertEntries({ ...tx, touch() {} }, pending.trackerId, entries, pending.id);
      imported += entries.length;
    });
    controls.onProgress?.(imported + skipped.length);
  }
  return { imported, skipped };
}

/** All or nothing. Resolves to null once a cancelled import has been taken back. */
export async function runImport(
  ctx: Context,
  sheet: Sheet,
  plan: Plan,
  controls: ImportControls = {},
): Promise<ImportResult | null> {
  const { fields, isReady } = previewImport(sheet, plan, ctx.now());
  if (!isReady) throw new CsvRefusal("unanswered");
  const { target } = plan;
  // The preview may have added options; those are stored with the rows that use them.
  const labelsOf = (id: string) =>
    target.fields.find((field) => field.id === id)?.optionLabels ?? {};
  const draft = {
    ...target,
    fields: fields.map((field) => ({ ...field, optionLabels: labelsOf(field.id) })),
  };
  const pending = await beginImport(ctx, target.id ?? draft);
  const { pace, giveWay } = politePace(ctx.db);
  const unsubscribe = ctx.db.subscribe(giveWay);
  let isKept = false;
  try {
    const result = await writeRows(ctx, sheet, plan, pending, { ...controls, pace });
    if (controls.signal?.aborted) return null;
    if (result.imported === 0) return { ...result, trackerId: target.id };
    await finishImport(ctx, pending);
    isKept = true;
    return { ...result, trackerId: pending.trackerId };
  } finally {
    unsubscribe();
    if (!isKept) await undoImport(ctx, pending);
  }
}
