// The fields of a tracker that is made from a file's columns.
import { LIMITS } from "@/constants/limits";
import { FIELD_DEFAULTS, type Field, type FieldType } from "@/constants/model";
import {
  isCurrency,
  isUnitName,
  readDigits,
  splitAmount,
  unitsNamed,
} from "@/services/csv/cells/amounts";
import { isWrittenDate, readNumberDate } from "@/services/csv/cells/dates";
import { readSpelledDuration, TWO_PARTS } from "@/services/csv/cells/durations";
import { readBoolean } from "@/services/csv/cells/words";
import { fieldIn } from "@/services/csv/fileName";
import { FIELD_MARK } from "@/services/csv/format";
import { hasWord, namesDate, splitHeader, timeUnitOf } from "@/services/csv/headers";
import { listSeparator, splitList } from "@/services/csv/options";
import { type Column, mostly, type Sheet, shareOf } from "@/services/csv/sheet";
import { isReadingName } from "@/services/csv/vocabulary";
import { hasOptions } from "@/services/trackers/fields";
import { foldText } from "@/utils/text";

export const clip = (text: string, max: number): string => [...text].slice(0, max).join("").trim();

export function isNumber(cell: string): boolean {
  const amount = splitAmount(cell);
  return (
    !!amount && readDigits(amount.digits, ".") !== null && (!amount.unit || isUnitName(amount.unit))
  );
}

/** The distinct values of a column, or the distinct items of its lists. */
function labelsOf(sheet: Sheet, column: Column, type: FieldType): string[] {
  const separator = listSeparator(sheet, column);
  const labels = new Map<string, string>();
  for (const cell of column.cells.keys()) {
    for (const item of type === "multiselect" ? splitList(cell, separator) : [cell]) {
      if (!labels.has(foldText(item))) labels.set(foldText(item), item);
    }
  }
  return [...labels.values()];
}

const fitsOption = (label: string) => [...label].length <= LIMITS.optionLabel;

function choiceType(sheet: Sheet, column: Column): FieldType {
  const isList = shareOf(column, (cell) => /;\S|\|/.test(cell)) > 0;
  const type = isList ? "multiselect" : "select";
  const labels = labelsOf(sheet, column, type);
  const fits = labels.length <= LIMITS.optionsPerField && labels.every(fitsOption);
  return fits && (isList || labels.length * 2 <= column.filled) ? type : "text";
}

function isDuration({ isOwnFormat }: Sheet, column: Column): boolean {
  const isNamed = hasWord(column.header, "duration");
  const unit = timeUnitOf(column.header);
  if (mostly(column, (cell) => splitAmount(cell)?.unit === "")) {
    return isNamed && (isOwnFormat || unit !== undefined);
  }
  // `400 m` is a distance unless the header says otherwise.
  const isSpelled = (cell: string) =>
    readSpelledDuration(cell) !== null && (isNamed || splitAmount(cell)?.unit !== "m");
  const isClockTime = hasWord(column.header, "start") || hasWord(column.header, "end");
  if (isClockTime && !isNamed) return false;
  const mayBeClock = !isNamed && /time|zeit|hora|wake|woke|bed/i.test(column.header);
  return mostly(column, (cell) => isSpelled(cell) || (!mayBeClock && TWO_PARTS.test(cell)));
}

function proposeType(sheet: Sheet, column: Column): FieldType {
  if (column.filled === 0) return "text";
  const flags = new Set([...column.cells.keys()].map(readBoolean));
  const isNumeric = shareOf(column, isNumber) >= 0.5;
  // A column that holds only `1`, or only `F`, is as likely to be a count or a unit as a yes or no.
  const isTerse = isNumeric || mostly(column, (cell) => /^[a-wyz]$/i.test(cell));
  const isFlag = !isTerse || (flags.size === 2 && !sheet.isOwnFormat);
  if (isFlag && !flags.has(undefined)) return "boolean";
  const isSerial = namesDate(column.header) && mostly(column, readNumberDate);
  if (isSerial || mostly(column, isWrittenDate)) return "datetime";
  if (isDuration(sheet, column)) return "duration";
  // A leading zero marks a code, such as a postcode.
  if (isNumeric && shareOf(column, (cell) => /^0\d+$/.test(cell)) === 0) return "number";
  return choiceType(sheet, column);
}

function proposeUnit(column: Column): string | null {
  const inCells = [...column.cells.keys()].map((cell) => splitAmount(cell)?.unit ?? "");
  const name = splitHeader(column.header).unit || inCells.find(isUnitName);
  if (!name) return null;
  const units = unitsNamed(name);
  // Ounces beside millilitres are fluid ounces.
  const isShared = (unit: string) =>
    inCells.some((other) => unitsNamed(other)[0] === "ml") && unit === "fl oz";
  return units.find(isShared) ?? units[0] ?? (isCurrency(name) ? name : clip(name, LIMITS.unit));
}

/** Gives a column's field a type, with the unit or the options that the column has for it. */
export function asType(sheet: Sheet, column: Column, field: Field, type: FieldType): Field {
  const labels = hasOptions({ type }) ? labelsOf(sheet, column, type).filter(fitsOption) : [];
  const offered = labels
    .slice(0, LIMITS.optionsPerField)
    .map((label, index) => [`o${index}`, label]);
  const steps = type === "rating" ? [...column.cells.keys()].map(Number) : [];
  return {
    ...field,
    type,
    unit: type === "number" ? proposeUnit(column) : null,
    options: offered.map(([value]) => String(value)),
    optionLabels: Object.fromEntries(offered),
    min: steps.includes(0) ? 0 : null,
    max: steps.some((step) => step > 5) ? LIMITS.ratingMax : null,
  };
}

/** One for each column, in order, with labels that differ from those of the fields `beside` them. */
export function fieldsFromColumns(sheet: Sheet, newId: () => string, beside: Field[]): Field[] {
  const taken = new Set(beside.map(({ label }) => foldText(label)));
  return sheet.columns.map((column) => {
    const exported = sheet.isOwnFormat ? fieldIn(sheet.fileName, column.index) : undefined;
    const type = exported?.type ?? proposeType(sheet, column);
    const header = column.header.replace(FIELD_MARK, "").replace(/\s+/g, " ");
    const hasUnit = !exported && (type === "number" || type === "duration");
    const name = hasUnit ? splitHeader(header).name : header;
    let label = clip(name, LIMITS.fieldLabel);
    for (let count = 2; taken.has(foldText(label)); count++) {
      label = `${clip(name, LIMITS.fieldLabel - 4)} ${count}`;
    }
    taken.add(foldText(label));
    const field = {
      ...FIELD_DEFAULTS,
      id: newId(),
      trackerId: "",
      sortIndex: column.index,
      label,
      type,
      aggregate: isReadingName(name) ? ("reading" as const) : FIELD_DEFAULTS.aggregate,
    };
    const typed = { ...asType(sheet, column, field, type), ...exported };
    // A select needs an option, and an empty column has none to give.
    return hasOptions(typed) && typed.options.length === 0 ? { ...typed, type: "text" } : typed;
  });
}
