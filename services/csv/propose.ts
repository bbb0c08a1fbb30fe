// The mapping that an import starts from.
import { LIMITS } from "@/constants/limits";
import type { Field, TrackerWithFields } from "@/constants/model";
import {
  DATE_ORDERS,
  isWrittenDate,
  readClock,
  readDate,
  readNumberDate,
} from "@/services/csv/cells/dates";
import { keyOf, wordsOf } from "@/services/csv/cells/words";
import { fieldIn, trackerNameIn, unitsIn } from "@/services/csv/fileName";
import { fieldHeaders, NOTE_HEADER, TIME_HEADER } from "@/services/csv/format";
import { hasWord, isRate, namesDate, splitHeader } from "@/services/csv/headers";
import { columnsNamed } from "@/services/csv/layouts";
import { clip, fieldsFromColumns } from "@/services/csv/newFields";
import { optionFinder } from "@/services/csv/options";
import { COLUMN_ROLES, type Plan, type Target } from "@/services/csv/plan";
import { type Column, mostly, type Sheet, shareOf } from "@/services/csv/sheet";
import { addedHeader, fieldNames, isFallback, templateOfExport } from "@/services/csv/vocabulary";
import { TEMPLATES, type TemplateKey, templateOf } from "@/services/templates/registry";
import { canLog, canManage } from "@/services/trackers/access";
import { fieldByKey, kindFieldOf, liveFields } from "@/services/trackers/fields";
import { draftFromTemplate, type TemplateSettings } from "@/services/trackers/templates";
import { dimensionOf, isConvertible } from "@/services/trackers/units";
import { foldText } from "@/utils/text";

/** An existing tracker, a new one from a template, or with `none` a new one from the columns. */
export type TargetChoice = TrackerWithFields | TemplateKey | "none";

const PLAIN_LOOK = { icon: "table", color: "#5B6B8C", dayStartHour: 0 };

/**
 * Another app's export goes into the user's one tracker of its template, or else a new one.
 * This app's export makes a new tracker like its source, and any other file one from its columns.
 */
export function proposeTarget(
  { rewritten, isOwnFormat, headers }: Sheet,
  trackers: TrackerWithFields[] = [],
): TargetChoice {
  if (!rewritten?.known?.layout.app) return (isOwnFormat && templateOfExport(headers)) || "none";
  const key = rewritten.known.templateKey;
  const [only, other] = trackers.filter(
    (tracker) => canLog(tracker) && templateOf(tracker) === TEMPLATES[key],
  );
  return only && !other ? only : key;
}

function targetOf(sheet: Sheet, choice: TargetChoice, settings: TemplateSettings): Target {
  if (typeof choice !== "string") {
    return { ...choice, isManaged: canManage(choice), takesFileUnits: false };
  }
  const fresh = { id: null, isManaged: true, takesFileUnits: true };
  const name = clip(trackerNameIn(sheet.fileName), LIMITS.trackerName) || "CSV";
  if (choice === "none") return { ...fresh, ...PLAIN_LOOK, name, templateKey: "none", fields: [] };
  const draft = draftFromTemplate(choice, settings);
  const listed = sheet.isOwnFormat ? unitsIn(sheet.fileName) : [];
  const fields = draft.fields.map((field, sortIndex) => {
    const units = listed.filter(
      (unit) => isConvertible(unit) && dimensionOf(unit) === dimensionOf(field.unit),
    );
    return {
      ...field,
      trackerId: "",
      sortIndex,
      unit: (units.length === 1 && units[0]) || field.unit,
    };
  });
  const isNamed = sheet.isOwnFormat && / \d{4}-\d\d-\d\d/.test(sheet.fileName);
  return { ...fresh, ...draft, fields, name: isNamed ? name : draft.name };
}

/** The first of the items with the highest score, if that is above zero. */
function best<T>(items: readonly T[], score: (item: T) => number): T | undefined {
  const scores = items.map(score);
  const top = Math.max(0, ...scores);
  return top > 0 ? items[scores.indexOf(top)] : undefined;
}

function whenScore({ header }: Column): number {
  if (hasWord(header, "bookkeeping") || hasWord(header, "end")) return 1;
  return hasWord(header, "start") ? 4 : hasWord(header, "when") ? 3 : 2;
}

function dateScore(column: Column): number {
  const { header } = column;
  if (keyOf(header) === keyOf(TIME_HEADER)) return 5;
  const written = shareOf(column, isWrittenDate);
  if (written > (hasWord(header, "when") ? 0 : 0.5)) return whenScore(column);
  return namesDate(header) && mostly(column, readNumberDate) ? whenScore(column) - 0.5 : 0;
}

function findTimeColumn(sheet: Sheet, date: Column): Column | undefined {
  const hasTimes = shareOf(date, (cell) =>
    DATE_ORDERS.some((order) => readDate(cell, order)?.clock?.ms),
  );
  if (hasTimes > 0 || sheet.isOwnFormat) return undefined;
  return best(sheet.columns, (column) => {
    const score = whenScore(column);
    if (column === date || score === 1 || hasWord(column.header, "duration")) return 0;
    const isUnnamed = sheet.headerRow === 0;
    const isClock = (cell: string) =>
      readClock(cell) && (score > 2 || (isUnnamed && cell.includes(":")));
    return mostly(column, isClock) ? score : 0;
  });
}

/**
 * Scores a header: highest for the one that export writes, and lowest for a word that another app
 * uses.
 */
function nameScore(column: Column, field: Field, exported: string | undefined): number {
  const { header } = column;
  if (foldText(header) === foldText(exported ?? "")) return 9;
  if (field.archived) return 0;
  const keys = [header, splitHeader(header).name].map(keyOf).filter(Boolean);
  if (keys.includes(keyOf(field.label))) return 8;
  if (!field.key) return 0;
  const names = fieldNames(field.key);
  if (keys.some((key) => names.includes(key))) return 7;
  if (isFallback(field.key, header)) return 3;
  if (isRate(header)) return 0;
  const isEnd =
    hasWord(header, "end") &&
    namesDate(header) &&
    mostly(column, (cell) => isWrittenDate(cell) || readNumberDate(cell) || readClock(cell));
  if (field.key === "duration" && isEnd) return 2;
  // `partial_fuelup` and `odometer_km`, but not `fuel_type`.
  const [first = "", ...rest] = wordsOf(header);
  const isQualified = field.type === "boolean" || (rest.length === 1 && splitHeader(header).unit);
  return isQualified && names.includes(first) ? 4 : 0;
}

function fieldScore(column: Column, field: Field, exported: string | undefined, kind?: Field) {
  const score = nameScore(column, field, exported);
  if (field.type !== "select" || field.archived || column.filled === 0) return score;
  const known = shareOf(column, optionFinder(field));
  // Another app's `type` column is seldom this tracker's Type, so its cells decide which select it
  // fills.
  if (field === kind && field.key && known === 0) return 0;
  return score || (field.key && known > 0.5 ? known : 0);
}

function matchFields(columns: Column[], fields: Field[], uses: string[]) {
  const headers = fieldHeaders(fields);
  const kind = kindFieldOf(liveFields(fields));
  const pairs = columns
    .flatMap((column) =>
      fields.map((field) => ({
        column,
        field,
        score: fieldScore(column, field, headers.get(field.id), kind),
      })),
    )
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score);
  for (const { column, field } of pairs) {
    if (uses[column.index] === "ignore" && !uses.includes(field.id)) uses[column.index] = field.id;
  }
}

/** The file through its layout, if that is for the target's template. Added columns get labels. */
function sheetFor(file: Sheet, target: Target, language: string): Sheet {
  const { rewritten } = file;
  if (!rewritten?.known || templateOf(target) !== TEMPLATES[rewritten.known.templateKey])
    return file;
  const columns = rewritten.columns.map((column) => {
    const key = column.header;
    if (column.index < file.columns.length) return column;
    return {
      ...column,
      header: fieldByKey(target.fields, key)?.label ?? addedHeader(key, language),
    };
  });
  return { ...rewritten, columns };
}

function layoutUses({ known, headers, columns }: Sheet, fields: Field[]): string[] {
  const uses = columns.map(() => "ignore");
  function give(index: number | undefined, key: string) {
    const use = COLUMN_ROLES.find((role) => role === key) ?? fieldByKey(fields, key)?.id;
    if (index !== undefined && use && columns[index]?.filled) uses[index] = use;
  }
  for (const [key, names] of Object.entries(known?.layout.columns ?? {})) {
    give(columnsNamed(headers, names)[0], key);
  }
  known?.added.forEach((key, index) => void give(headers.length + index, key));
  return uses;
}

export function proposePlan(file: Sheet, choice: TargetChoice, settings: TemplateSettings): Plan {
  const target = targetOf(file, choice, settings);
  const sheet = sheetFor(file, target, settings.language);
  const uses = layoutUses(sheet, target.fields);
  const { region } = settings;
  const plan = {
    sheet,
    target,
    region,
    uses,
    kindUses: {},
    newFields: {},
    fixed: {},
    noted: [],
    answers: {},
  };
  if (sheet.known?.layout.app) return plan;

  const free = () =>
    sheet.columns.filter(({ index }) => index < sheet.headers.length && uses[index] === "ignore");
  const give = (column: Column | undefined, use: string) => {
    if (column) uses[column.index] = use;
  };
  const isNote = ({ header }: Column) => wordsOf(header).length === 1 && hasWord(header, "note");
  const date = best(sheet.columns, dateScore);
  give(date, "occurredAt");
  give(date && findTimeColumn(sheet, date), "time");
  give(
    free().find(({ header }) => foldText(header) === NOTE_HEADER),
    "note",
  );
  matchFields(free(), target.fields, uses);
  if (!uses.includes("note")) give(free().find(isNote), "note");

  // An export also brings back the fields that the user added to a template.
  if (target.id !== null || (choice !== "none" && !sheet.isOwnFormat)) return plan;
  const created = fieldsFromColumns(sheet, settings.newId, target.fields);
  const kept = free()
    .filter(({ filled, index }) => filled > 0 || fieldIn(sheet.fileName, index))
    .slice(0, LIMITS.fieldsPerTracker - target.fields.length);
  for (const column of kept) give(column, created[column.index]?.id ?? "ignore");
  return {
    ...plan,
    target: { ...target, fields: [...target.fields, ...created] },
    newFields: Object.fromEntries(created.map(({ id }, index) => [index, id])),
  };
}
