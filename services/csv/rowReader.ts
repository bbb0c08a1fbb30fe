// From a row to an entry, or to the reason why it is skipped.

import { LIMITS } from "@/constants/limits";
import type { Entry, Field, Values } from "@/constants/model";
import { cellReader, type Source } from "@/services/csv/cellReaders";
import { momentOf, readClock, readDate } from "@/services/csv/cells/dates";
import { isPlaceholder } from "@/services/csv/cells/words";
import { templateCorrections } from "@/services/csv/corrections";
import { NOTE_HEADER, readNoteCell } from "@/services/csv/format";
import { clip } from "@/services/csv/newFields";
import { optionFinder } from "@/services/csv/options";
import { addedOptionValue } from "@/services/csv/pending";
import { columnsUsedAs, kindFieldIn, type Plan, plannedFields } from "@/services/csv/plan";
import { type Row, type SkippedRow, Unreadable } from "@/services/csv/problems";
import { chosenSubjectOf, dateOrderOf, kindOfRows, type Reading } from "@/services/csv/questions";
import type { Column } from "@/services/csv/sheet";
import { entryProblems } from "@/services/logging/validate";
import { hasOptions, isEmptyValue, shownFields } from "@/services/trackers/fields";
import { foldText } from "@/utils/text";
import { HOUR, type Moment } from "@/utils/time";

export type ImportedEntry = Pick<Entry, "occurredAt" | "utcOffset" | "values" | "note" | "skipped">;

interface ReadRow {
  entry: ImportedEntry;
  /** The row's values that are in no field and not mapped to the note. */
  leftOut: { column: Column; text: string }[];
}

const skip = (row: Row, reason: SkippedRow["reason"], column?: Column): SkippedRow => ({
  row: row.number,
  reason,
  column: column?.header,
  cell: column && row.cells[column.index],
});

export const isSkipped = (result: object): result is SkippedRow => "reason" in result;

function momentReader(reading: Reading): (row: Row) => Moment | SkippedRow {
  const { plan } = reading;
  const [date] = columnsUsedAs(plan, "occurredAt");
  const [time] = columnsUsedAs(plan, "time");
  if (!date) return (row) => skip(row, "noDate");
  const order = dateOrderOf(reading, date);
  const dayStart = { ms: plan.target.dayStartHour * HOUR };
  return (row) => {
    const cell = row.cells[date.index];
    const stamp = cell && readDate(cell, order);
    if (!stamp) return skip(row, cell ? "badDate" : "noDate", date);
    const timeCell = time && row.cells[time.index];
    const hasTime = timeCell && !isPlaceholder(timeCell);
    const clock = hasTime ? readClock(timeCell) : (stamp.clock ?? dayStart);
    return clock ? momentOf(stamp.day, clock) : skip(row, "badTime", time);
  };
}

/** Returns whether a field shows with these values. An archived field takes any value. */
function visibility(fields: Field[]) {
  const controllers = [...new Set(fields.flatMap(({ showWhen }) => showWhen?.fieldId ?? []))];
  const known = new Map<string, Field[]>();
  return (field: Field, values: Values): boolean => {
    if (!field.showWhen || field.archived) return true;
    let key = "";
    for (const id of controllers) key += `${values[id]},`;
    const shown = known.get(key) ?? shownFields(fields, values);
    known.set(key, shown);
    return shown.includes(field);
  };
}

/** What each column is for in one kind's rows. */
function columnMapping(
  plan: Plan,
  uses: string[],
  sourceOf: (column: Column, field: Field) => Source,
  fields: Field[],
) {
  const usedAs = (use: string) =>
    plan.sheet.columns.filter(({ index, filled }) => uses[index] === use && filled > 0);
  // A select is read before the fields that depend on it.
  const depth = ({ showWhen }: Field, steps = 0): number => {
    const above = steps < fields.length && fields.find(({ id }) => id === showWhen?.fieldId);
    return above ? depth(above, steps + 1) : steps;
  };
  const sources = [...fields]
    .sort((a, b) => depth(a) - depth(b))
    .flatMap((field) => usedAs(field.id).map((column) => sourceOf(column, field)));
  // Every value is checked, though the editor's rules pass over archived fields. None is required.
  const checked = sources.map(({ field }) => ({
    ...field,
    archived: false,
    showWhen: null,
    required: false,
  }));
  return { sources, checked, notes: usedAs("note"), ignored: usedAs("ignore") };
}

/**
 * The preview and the import read rows with this, so they give the same results.
 * Reading a row can add a question to `questions`, and an option to one of `fields`.
 */
export function createRowReader(plan: Plan, now: number, importId = "preview") {
  const { sheet, uses } = plan;
  const reading: Reading = {
    plan,
    questions: [],
    warnings: [],
    addedOptions: new Map(),
    newOptionValue: (index) => addedOptionValue(importId, index),
  };
  const fields = plannedFields(plan).map((field) => ({
    ...field,
    optionLabels: { ...field.optionLabels },
  }));
  const subject = chosenSubjectOf(reading);
  const readMoment = momentReader(reading);
  const sources: Source[] = [];
  function sourceOf(column: Column, field: Field): Source {
    const known = sources.find((source) => source.column === column && source.field === field);
    const source = known ?? { column, field, read: cellReader(reading, column, field) };
    if (!known) sources.push(source);
    return source;
  }
  const general = columnMapping(plan, uses, sourceOf, fields);
  const byKind = new Map<unknown, typeof general>(
    Object.entries(plan.kindUses).map(([kind, own]) => {
      const replaced = (use: string) => use !== "note" && Object.values(own).includes(use);
      const kindUses = uses.map((use, index) => own[index] ?? (replaced(use) ? "ignore" : use));
      return [kind, columnMapping(plan, kindUses, sourceOf, fields)];
    }),
  );
  // In a new tracker, fields that no column fills get units to match the fields that took the
  // file's units.
  for (const { field } of sources) {
    const before = plan.target.fields.find(({ id }) => id === field.id)?.unit;
    for (const other of before === field.unit ? [] : fields) {
      const isFilled = sources.some((source) => source.field === other);
      if (other.key && !isFilled && other.unit === before) other.unit = field.unit;
    }
  }
  const corrections = templateCorrections(reading, fields, sources);
  const isShown = visibility(fields);

  const fixed: Values = { ...plan.fixed };
  const kindField = kindFieldIn(fields);
  const kindSource = general.sources.find(({ field }) => field === kindField);
  if (kindField && !kindSource && !(kindField.id in fixed)) {
    const kind = kindOfRows(reading, kindField);
    if (kind) fixed[kindField.id] = kind;
  }
  const fixedFields = fields.filter(({ id }) => id in fixed);
  // Read even when it is not mapped, so that a skipped dose never comes back as a taken one.
  const marked = sheet.columns.find(({ header }) => foldText(header) === NOTE_HEADER);

  /**
   * In this app's export, `-` is the user's own text. In other files it means an empty cell, unless
   * it is an option's label.
   */
  function cellOf({ cells }: Row, column: Column, field?: Field): string {
    const cell = cells[column.index] ?? "";
    if (!cell || !isPlaceholder(cell)) return cell;
    const isText = !field || field.type === "text" || hasOptions(field);
    return (isText && sheet.isOwnFormat) || (field && optionFinder(field)(cell)) ? cell : "";
  }

  function readKind(row: Row, moment: Moment, values: Values): SkippedRow | undefined {
    if (!kindSource) return;
    const { column, field, read } = kindSource;
    const cell = cellOf(row, column, field);
    if (!cell)
      return field.required ? skip(row, { path: field.id, code: "required" }, column) : undefined;
    const kind = read(cell, moment, () => {});
    if (kind === undefined) return skip(row, "omittedKind", column);
    if (kind instanceof Unreadable) return skip(row, kind.code, column);
    values[field.id] = kind;
  }

  function noteOf(row: Row, notes: Column[], leftOut: ReadRow["leftOut"]) {
    const mark = readNoteCell(marked ? cellOf(row, marked) : "");
    const parts = notes.map((column) => (column === marked ? mark.note : cellOf(row, column)));
    const own = parts.filter(Boolean).join("\n");
    const kept = leftOut
      .filter(({ column }) => plan.noted.includes(column.index))
      .map(({ column, text }) => `${column.header}: ${text}`);
    const hasRoom = kept.length > 0 && own.length < LIMITS.note;
    return {
      note: hasRoom ? clip([own, ...kept].join("\n"), LIMITS.note) : own,
      skipped: mark.skipped,
    };
  }

  function read(row: Row): ReadRow | SkippedRow {
    if (row.skip) return skip(row, row.skip);
    if (row.cells.slice(uses.length).some(Boolean)) return skip(row, "extraCells");
    const about = subject && cellOf(row, subject.column);
    if (about && subject.chosen && about !== subject.chosen) return skip(row, "otherSubject");
    const moment = readMoment(row);
    if (isSkipped(moment)) return moment;
    const values = { ...fixed };
    const kindFault = readKind(row, moment, values);
    if (kindFault) return kindFault;

    const mapping = (kindField && byKind.get(values[kindField.id])) ?? general;
    const leftOut: ReadRow["leftOut"] = [];
    let isBlank = !kindSource && mapping.sources.length > 0 && !sheet.isOwnFormat;
    for (const { column, field, read } of mapping.sources) {
      const cell = field === kindField ? "" : cellOf(row, column, field);
      if (!cell) continue;
      isBlank = false;
      const leaveOut = (text: string) => leftOut.push({ column, text });
      const value = isShown(field, values) ? read(cell, moment, leaveOut) : void leaveOut(cell);
      if (value instanceof Unreadable) return skip(row, value.code, column);
      if (value !== undefined && !isEmptyValue(value)) values[field.id] = value;
    }
    for (const column of mapping.ignored) {
      const text = cellOf(row, column);
      if (text) leftOut.push({ column, text });
    }
    for (const correct of corrections) correct(values);
    for (const field of fixedFields) {
      if (!isShown(field, values)) delete values[field.id];
    }

    const { note, skipped } = noteOf(row, mapping.notes, leftOut);
    if (isBlank && !note && kindField) return skip(row, "noValues");
    const { occurredAt, utcOffset } = moment;
    const entry = { occurredAt, utcOffset, values, note, skipped };
    const [problem] = entryProblems(mapping.checked, entry, now);
    if (!problem) return { entry, leftOut };
    const source = mapping.sources.find(({ field }) => field.id === problem.path);
    return skip(row, problem, source?.column ?? columnsUsedAs(plan, problem.path)[0]);
  }

  const { questions, warnings } = reading;
  const details =
    sheet.details.get(subject?.chosen ?? "") ??
    (subject?.chosen ? undefined : [...sheet.details.values()][0]);
  return { fields, questions, warnings, details, read };
}
