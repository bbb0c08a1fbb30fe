// From a row to an entry, or to the reason why it is skipped.

import type { Entry, Values } from "@/constants/model";
import { cellReader, type Source } from "@/services/csv/cellReaders";
import { momentOf, readClock, readDate } from "@/services/csv/cells/dates";
import { NOTE_HEADER, readNoteCell } from "@/services/csv/format";
import { partialFromBlank } from "@/services/csv/fullFills";
import { addedOptionValue } from "@/services/csv/pending";
import { columnsUsedAs, type Plan, plannedFields } from "@/services/csv/plan";
import { costFromPrice } from "@/services/csv/prices";
import { type SkippedRow, Unreadable } from "@/services/csv/problems";
import { dateOrderOf, kindOfRows, type Reading } from "@/services/csv/questions";
import type { Column, Sheet } from "@/services/csv/sheet";
import type { Row } from "@/services/csv/table";
import { entryProblems } from "@/services/logging/validate";
import { isEmptyValue, kindFieldOf } from "@/services/trackers/fields";
import { foldText } from "@/utils/text";
import { HOUR, type Moment } from "@/utils/time";

export type ImportedEntry = Pick<Entry, "occurredAt" | "utcOffset" | "values" | "note" | "skipped">;

const PREVIEW_ROWS = 5;

const skip = (row: Row, reason: SkippedRow["reason"], column?: Column): SkippedRow => ({
  row: row.number,
  reason,
  column: column?.header,
  cell: column && row.cells[column.index],
});

export const isSkipped = (result: object): result is SkippedRow => "reason" in result;

function momentReader(reading: Reading): (row: Row) => Moment | SkippedRow {
  const { sheet, plan } = reading;
  const [date] = columnsUsedAs(sheet, plan, "occurredAt");
  const [time] = columnsUsedAs(sheet, plan, "time");
  if (!date) return (row) => skip(row, "noDate");
  const order = dateOrderOf(reading, date);
  const dayStart = { ms: plan.target.dayStartHour * HOUR };
  return (row) => {
    const cell = row.cells[date.index];
    const stamp = cell && readDate(cell, order);
    if (!stamp) return skip(row, cell ? "badDate" : "noDate", date);
    const timeCell = time && row.cells[time.index];
    const clock = timeCell ? readClock(timeCell) : (stamp.clock ?? dayStart);
    return clock ? momentOf(stamp.day, clock) : skip(row, "badTime", time);
  };
}

/**
 * `fields` are the target's as the import leaves them: reading a row can add an option to one.
 * Reading is pure apart from that, so the preview and the import give the same results.
 */
export function createRowReader(sheet: Sheet, plan: Plan, now: number, importId = "preview") {
  const { target, uses } = plan;
  const reading: Reading = { sheet, plan, questions: [] };
  const fields = plannedFields(plan).map((field) => ({
    ...field,
    optionLabels: { ...field.optionLabels },
  }));
  const newValue = target.canAddOptions
    ? (index: number) => addedOptionValue(importId, index)
    : undefined;

  const readMoment = momentReader(reading);
  const sources = fields.flatMap((field) =>
    columnsUsedAs(sheet, plan, field.id).map(
      (column): Source => ({ column, field, read: cellReader(reading, column, field, newValue) }),
    ),
  );
  const settleCost = costFromPrice(reading, sources);
  const settlePartial = partialFromBlank(fields, sources);
  const fixed: Values = { ...plan.fixed };
  const kindField = kindFieldOf(fields);
  const hasKinds = fields.some(({ showWhen }) => showWhen && showWhen.fieldId === kindField?.id);
  if (kindField && hasKinds && !uses.includes(kindField.id) && !(kindField.id in fixed)) {
    const kind = kindOfRows(reading, kindField);
    if (kind) fixed[kindField.id] = kind;
  }
  const notes = columnsUsedAs(sheet, plan, "note");
  // Read even when it is not mapped, so that a skipped dose never comes back as a taken one.
  const marked = sheet.columns.find(({ header }) => foldText(header) === NOTE_HEADER);
  // The rules of an entry pass over archived and hidden fields, which a file can fill.
  const unhidden = sources.map(({ field }) => ({
    ...field,
    archived: false,
    showWhen: null,
    required: false,
  }));

  function read(row: Row): ImportedEntry | SkippedRow {
    const { cells } = row;
    if (cells.some((cell, index) => cell && index >= uses.length)) return skip(row, "extraCells");
    const moment = readMoment(row);
    if (isSkipped(moment)) return moment;
    const values = { ...fixed };
    for (const { column, field, read } of sources) {
      const cell = cells[column.index];
      if (!cell) continue;
      const value = read(cell, moment);
      if (value instanceof Unreadable) return skip(row, value.code, column);
      if (!isEmptyValue(value)) values[field.id] = value;
    }
    settleCost(values);
    settlePartial(values);
    const mark = readNoteCell((marked && cells[marked.index]) ?? "");
    const parts = notes.map((column) => (column === marked ? mark.note : cells[column.index]));
    const entry = {
      ...moment,
      values,
      note: parts.filter(Boolean).join("\n"),
      skipped: mark.skipped,
    };

    const problem = entryProblems(unhidden, entry, now)[0] ?? entryProblems(fields, entry, now)[0];
    if (!problem) return entry;
    const [column] = columnsUsedAs(sheet, plan, problem.path);
    const label = fields.find(({ id }) => id === problem.path)?.label;
    return column
      ? skip(row, problem, column)
      : { row: row.number, reason: problem, column: label };
  }

  return { fields, questions: reading.questions, read };
}

/** What the user checks before importing. */
export function previewImport(sheet: Sheet, plan: Plan, now: number) {
  const { fields, questions, read } = createRowReader(sheet, plan, now);
  const hasDate = plan.uses.includes("occurredAt");
  const isReady = hasDate && questions.every(({ answer }) => answer !== undefined);
  const rows = sheet.firstRows
    .slice(0, PREVIEW_ROWS)
    .map((row) => ({ number: row.number, result: read(row) }));
  return { fields, questions, hasDate, isReady, rows };
}
