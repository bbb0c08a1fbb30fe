// What the user checks before importing. It takes a pass over the whole file.
import { kindFieldIn, type Plan } from "@/services/csv/plan";
import type { SkippedRow } from "@/services/csv/problems";
import { isOpen } from "@/services/csv/questions";
import { createRowReader, type ImportedEntry, isSkipped } from "@/services/csv/rowReader";
import { type Column, sheetRows } from "@/services/csv/sheet";
import { createPace } from "@/utils/pace";

const PREVIEW_ROWS = 5;
const EXAMPLES = 3;

export interface LeftOut {
  column: Column;
  count: number;
  examples: string[];
}

export type Preview = Awaited<ReturnType<typeof previewImport>>;

/** Stops early once `signal` is aborted, and then its counts are incomplete. */
export async function previewImport(plan: Plan, now: number, signal?: AbortSignal) {
  const { read, ...reader } = createRowReader(plan, now);
  const kindField = kindFieldIn(reader.fields);
  const rows: { position: number; result: ImportedEntry | SkippedRow }[] = [];
  const kinds = new Map<string, number>();
  const leftOut = new Map<Column, LeftOut>();
  const pace = createPace();
  let [count, skipped] = [0, 0];

  for (const row of sheetRows(plan.sheet)) {
    if (++count % 50 === 0) await pace();
    if (signal?.aborted) break;
    const result = read(row);
    if (count <= PREVIEW_ROWS)
      rows.push({ position: count, result: isSkipped(result) ? result : result.entry });
    if (isSkipped(result)) {
      skipped++;
      continue;
    }
    const kind = kindField && result.entry.values[kindField.id];
    if (typeof kind === "string") kinds.set(kind, (kinds.get(kind) ?? 0) + 1);
    for (const { column, text } of result.leftOut) {
      const found = leftOut.get(column) ?? { column, count: 0, examples: [] };
      leftOut.set(column, found);
      found.count++;
      if (found.examples.length < EXAMPLES && !found.examples.includes(text))
        found.examples.push(text);
    }
  }
  const hasDate = plan.uses.includes("occurredAt");
  return {
    ...reader,
    hasDate,
    isReady: hasDate && !reader.questions.some(isOpen),
    rows,
    entries: count - skipped,
    skipped,
    /** The most frequent first. */
    kinds: [...kinds]
      .map(([kind, count]) => ({ label: kindField?.optionLabels[kind] ?? kind, count }))
      .sort((a, b) => b.count - a.count),
    leftOut: [...leftOut.values()].sort((a, b) => a.column.index - b.column.index),
  };
}
