// The mapping that an import starts from.
import { LIMITS } from "@/constants/limits";
import type { Field, TrackerWithFields } from "@/constants/model";
import { isWrittenDate, readClock, readDate, readNumberDate } from "@/services/csv/cells/dates";
import { keyOf, wordsOf } from "@/services/csv/cells/words";
import { fieldHeaders, NOTE_HEADER, TIME_HEADER } from "@/services/csv/format";
import { hasWord, isRate, namesDate, splitHeader } from "@/services/csv/headers";
import { clip, fieldsFromColumns } from "@/services/csv/newFields";
import { optionFinder } from "@/services/csv/options";
import { isFromColumns, type Plan, type Target } from "@/services/csv/plan";
import { type Column, mostly, type Sheet, shareOf } from "@/services/csv/sheet";
import { fieldNames } from "@/services/csv/vocabulary";
import type { TemplateKey } from "@/services/templates/registry";
import { canManage } from "@/services/trackers/access";
import { kindFieldOf, liveFields } from "@/services/trackers/fields";
import { draftFromTemplate, type TemplateSettings } from "@/services/trackers/templates";
import { foldText } from "@/utils/text";

/** An existing tracker, a new one from a template, or with `none` a new one from the columns. */
export type TargetChoice = TrackerWithFields | TemplateKey | "none";

const PLAIN_LOOK = { icon: "table", color: "#5B6B8C", dayStartHour: 0 };

function targetOf(sheet: Sheet, choice: TargetChoice, settings: TemplateSettings): Target {
  if (typeof choice !== "string") {
    return { ...choice, canAddOptions: canManage(choice), takesFileUnits: false };
  }
  const fresh = { id: null, canAddOptions: true, takesFileUnits: true };
  if (choice === "none") {
    const stem = sheet.fileName.replace(/( \d{4}-\d\d-\d\d.*)?\.\w+$/, "");
    const name = clip(stem, LIMITS.trackerName) || "CSV";
    const fields = fieldsFromColumns(sheet, settings.newId);
    return { ...fresh, ...PLAIN_LOOK, name, templateKey: "none", fields };
  }
  const draft = draftFromTemplate(choice, settings);
  const fields = draft.fields.map((field, sortIndex) => ({ ...field, trackerId: "", sortIndex }));
  return { ...fresh, ...draft, fields };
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
    date.orders.some((order) => readDate(cell, order)?.clock?.ms),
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

/** From the header that export writes, down to a word that another app uses. */
function nameScore(column: Column, field: Field, exported: string | undefined): number {
  const { header } = column;
  if (foldText(header) === foldText(exported ?? "")) return 9;
  if (field.archived) return 0;
  const keys = [header, splitHeader(header).name].map(keyOf).filter(Boolean);
  if (keys.includes(keyOf(field.label))) return 8;
  if (!field.key) return 0;
  const names = fieldNames(field.key);
  if (field.key === "cost" && hasWord(header, "price") && !hasWord(header, "total")) return 3;
  if (isRate(header)) return 0;
  if (keys.some((key) => names.includes(key))) return 7;
  const isEnd =
    hasWord(header, "end") &&
    namesDate(header) &&
    mostly(column, (cell) => readDate(cell, column.orders[0] ?? "day-first") || readClock(cell));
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
  // Another app's `type` is seldom this tracker's, and its cells say which select it is.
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

export function proposePlan(sheet: Sheet, choice: TargetChoice, settings: TemplateSettings): Plan {
  const target = targetOf(sheet, choice, settings);
  const uses = sheet.columns.map(() => "ignore");
  const free = () => sheet.columns.filter(({ index }) => uses[index] === "ignore");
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
  if (!isFromColumns(target)) matchFields(free(), target.fields, uses);
  if (!uses.includes("note")) give(free().find(isNote), "note");
  if (isFromColumns(target)) {
    const kept = free()
      .filter(({ filled }) => filled > 0)
      .slice(0, LIMITS.fieldsPerTracker);
    for (const column of kept) give(column, target.fields[column.index]?.id ?? "ignore");
  }
  return { target, region: settings.region, uses, fixed: {}, answers: {} };
}
