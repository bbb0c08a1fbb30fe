// From a cell to the value that a field stores.

import { isCurrencySign } from "@/constants/currencies";
import type { Field, FieldValue } from "@/constants/model";
import { REGIONAL_UNITS } from "@/constants/units";
import {
  currencySign,
  isCurrency,
  isUnitName,
  readDigits,
  splitAmount,
} from "@/services/csv/cells/amounts";
import {
  isWrittenDate,
  momentOf,
  readClock,
  readDate,
  readNumberDate,
  secondsBetween,
} from "@/services/csv/cells/dates";
import { readSpelledDuration, SECONDS_IN, TWO_PARTS } from "@/services/csv/cells/durations";
import { keyword, readBoolean, readMood } from "@/services/csv/cells/words";
import { unitsIn } from "@/services/csv/fileName";
import { hasWord, timeUnitOf } from "@/services/csv/headers";
import { createUnknownValueQuestions, OMIT, optionReader } from "@/services/csv/optionReader";
import { listSeparator, optionFinder, splitList } from "@/services/csv/options";
import { columnsUsedAs, type Plan } from "@/services/csv/plan";
import { Unreadable } from "@/services/csv/problems";
import {
  ask,
  bareUnitOf,
  dateOrderOf,
  decimalMarkOf,
  headerUnit,
  type Reading,
  unitFor,
} from "@/services/csv/questions";
import { type Column, mostly } from "@/services/csv/sheet";
import { isMoney } from "@/services/trackers/fields";
import { dimensionOf, isConvertible, toBase } from "@/services/trackers/units";
import { sum } from "@/utils/numbers";
import { DAY, type Moment, SECOND, wallClock } from "@/utils/time";

/**
 * `start` is the row's own time. A value that the user chose to leave out goes to `leaveOut`,
 * and the result is undefined if nothing else remains.
 */
type CellReader = (
  cell: string,
  start: Moment,
  leaveOut: (text: string) => void,
) => FieldValue | Unreadable | undefined;

/** A column and the field that it fills. */
export interface Source {
  column: Column;
  field: Field;
  read: CellReader;
}

/** Between amounts that are added up. */
const PLUS = " + ";
const POUNDS_AND_OUNCES = /^(\d+ ?lbs?)[., ]*(\d+(?:\.\d+)? ?oz)\.?$/i;

/** The unit of a column's first number, if it is one that a region starts with. */
function usualUnitInCells({ plan }: Reading, { cells }: Column, field: Field) {
  const [first = ""] = ([...cells.keys()][0] ?? "").split(PLUS);
  const unit = unitFor(field, splitAmount(first)?.unit ?? "", plan);
  return Object.values(REGIONAL_UNITS).flatMap(Object.values).includes(unit) ? unit : undefined;
}

/** Money is never converted. A new tracker takes the file's currency, and any other is pointed out. */
function checkCurrency({ plan, warnings }: Reading, column: Column, field: Field) {
  const exported = plan.sheet.isOwnFormat && field.key ? unitsIn(plan.sheet.fileName) : [];
  const stated = [...column.currencies, headerUnit(column, field), ...exported];
  const signs = new Set(
    stated.filter((name) => isCurrency(name) || isCurrencySign(name)).map(currencySign),
  );
  if (plan.target.takesFileUnits && field.key) field.unit = [...signs][0] ?? field.unit;
  const own = currencySign(field.unit ?? "");
  const found = [...signs].filter((sign) => keyword(sign) !== keyword(own)).join(", ");
  if (found && own) warnings.push({ column: column.header, found, own });
}

/** Also gives a new tracker's template field the unit that the file is in. */
function numberReader(reading: Reading, column: Column, field: Field) {
  const { plan } = reading;
  const mark = decimalMarkOf(reading, column);
  if (isMoney(field)) checkCurrency(reading, column, field);
  const own = field.unit;
  const bareUnit = isConvertible(own) ? bareUnitOf(reading, column, field, own) : undefined;
  const inHeader = headerUnit(column, field);
  if (bareUnit && plan.target.takesFileUnits && field.key) {
    field.unit = usualUnitInCells(reading, column, field) ?? bareUnit;
  }

  /** Undefined where the number would change its meaning in this field. */
  function unitOf(name: string): string | null | undefined {
    if (isConvertible(own)) return name ? unitFor(field, name, plan) : bareUnit;
    const stated = name || inHeader;
    const agrees = !own || !stated || keyword(stated) === keyword(own);
    return agrees || (isCurrency(stated) && (isCurrency(own) || isMoney(field))) ? null : undefined;
  }

  return function read(cell: string): number | Unreadable {
    const parts =
      (dimensionOf(own) === "mass" && POUNDS_AND_OUNCES.exec(cell)?.slice(1)) || cell.split(PLUS);
    if (parts.length > 1) {
      const values = parts.map(read);
      return values.find((value) => value instanceof Unreadable) ?? sum(values.map(Number));
    }
    const amount = splitAmount(cell);
    const value = amount && readDigits(amount.digits, mark);
    if (!amount || value === null) return new Unreadable("notANumber");
    const isUnit =
      !amount.unit || isUnitName(amount.unit) || keyword(amount.unit) === keyword(own ?? "");
    if (!isUnit) return new Unreadable("notANumber");
    const unit = unitOf(amount.unit);
    return unit === undefined ? new Unreadable("wrongUnit") : toBase(value, unit);
  };
}

/** The column holds when each thing ended. A clock time before the start is on the next day. */
function untilReader(reading: Reading, column: Column): CellReader {
  const order = dateOrderOf(reading, column);
  return (cell, start) => {
    const stamp = readDate(cell, order);
    const clock = stamp ? stamp.clock : readClock(cell);
    if (!clock) return new Unreadable("badDate");
    const isNextDay = clock.ms < wallClock(start) % DAY;
    const day = stamp?.day ?? Math.floor(wallClock(start) / DAY) + Number(isNextDay);
    const elapsed = momentOf(day, clock).occurredAt - start.occurredAt;
    return elapsed < 0 ? new Unreadable("endsBeforeStart") : Math.round(elapsed / SECOND);
  };
}

/** Whether the start and end times of the first rows make `11:24` hours or minutes. */
function partsByEndTime(plan: Plan, column: Column): "h:mm" | "m:ss" | undefined {
  const [start] = [...columnsUsedAs(plan, "time"), ...columnsUsedAs(plan, "occurredAt")];
  const ends = plan.sheet.columns.filter(({ header }) => hasWord(header, "end"));
  const proven = plan.sheet.firstRows.flatMap(({ cells }) => {
    const [, large, small] = TWO_PARTS.exec(cells[column.index] ?? "") ?? [];
    if (!large || !start) return [];
    const count = Number(large) * 60 + Number(small);
    return ends.flatMap((end) => {
      const elapsed = secondsBetween(cells[start.index] ?? "", cells[end.index] ?? "");
      // Times that are rounded to the minute can be off by that much.
      const fits = (seconds: number) => elapsed !== undefined && Math.abs(seconds - elapsed) <= 60;
      return fits(count * 60) === fits(count)
        ? []
        : fits(count)
          ? ("m:ss" as const)
          : ("h:mm" as const);
    });
  });
  return new Set(proven).size === 1 ? proven[0] : undefined;
}

function durationReader(reading: Reading, column: Column): CellReader {
  const { header, unsure } = column;
  const isEnd =
    hasWord(header, "end") && !hasWord(header, "duration") && !reading.plan.sheet.isOwnFormat;
  const isTime = (cell: string) => readNumberDate(cell) || (cell.includes(":") && readClock(cell));
  if (mostly(column, isWrittenDate) || (isEnd && mostly(column, isTime))) {
    return untilReader(reading, column);
  }
  const mark = decimalMarkOf(reading, column);
  const named = /h:mm(?!:)/i.test(header) ? "h:mm" : /m:ss/i.test(header) ? "m:ss" : undefined;
  const parts =
    unsure.twoParts &&
    ask(reading, {
      topic: "twoParts",
      column,
      example: unsure.twoParts,
      choices: ["h:mm", "m:ss"],
      proposed: partsByEndTime(reading.plan, column) ?? named,
    });
  let unit = reading.plan.sheet.isOwnFormat ? "seconds" : timeUnitOf(header);
  if (!unit && unsure.noUnit) {
    const choices = ["seconds", "minutes", "hours"] as const;
    unit = ask(reading, { topic: "timeUnit", column, example: unsure.noUnit, choices });
  }
  return (cell) => {
    const [, large, small] = TWO_PARTS.exec(cell) ?? [];
    if (large) return (Number(large) * 60 + Number(small)) * (parts === "m:ss" ? 1 : 60);
    const amount = splitAmount(cell);
    const count = amount && !amount.unit ? readDigits(amount.digits, mark) : null;
    if (count !== null) return Math.round(count * SECONDS_IN[unit ?? "seconds"]);
    return readSpelledDuration(cell) ?? new Unreadable("notADuration");
  };
}

function ratingReader(reading: Reading, column: Column, field: Field): CellReader {
  const outOf = new RegExp(`\\s*/\\s*${field.max ?? 5}$`);
  const askAbout = createUnknownValueQuestions(reading, column, field);
  return (cell, _start, leaveOut) => {
    if (/^[★⭐]+☆*$/u.test(cell)) return cell.replaceAll("☆", "").length;
    const amount = splitAmount(cell.replace(outOf, ""));
    const step = amount && !amount.unit ? readDigits(amount.digits, ".") : null;
    if (step !== null || !field.faces) return step ?? new Unreadable("notANumber");
    const answer = readMood(cell) ?? askAbout(cell);
    if (answer === OMIT) return void leaveOut(cell);
    return answer === undefined ? new Unreadable("unanswered") : Number(answer);
  };
}

function selectReader(reading: Reading, column: Column, field: Field): CellReader {
  const read = optionReader(reading, column, field);
  return (cell, _start, leaveOut) => read(cell) ?? void leaveOut(cell);
}

function listReader(reading: Reading, column: Column, field: Field): CellReader {
  const separator = listSeparator(reading.plan.sheet, column);
  const [find, read] = [optionFinder(field), selectReader(reading, column, field)];
  return (cell, start, leaveOut) => {
    const texts = find(cell) ? [cell] : splitList(cell, separator);
    const items = texts.flatMap((text) => read(text, start, leaveOut) ?? []);
    return items.find((item) => item instanceof Unreadable) ?? [...new Set(items.map(String))];
  };
}

export function cellReader(reading: Reading, column: Column, field: Field): CellReader {
  switch (field.type) {
    case "text":
      return (cell) => cell;
    case "number":
      return numberReader(reading, column, field);
    case "duration":
      return durationReader(reading, column);
    case "rating":
      return ratingReader(reading, column, field);
    case "select":
      return selectReader(reading, column, field);
    case "multiselect":
      return listReader(reading, column, field);
    case "boolean":
      return (cell) => readBoolean(cell) ?? new Unreadable("notYesOrNo");
    case "datetime": {
      const order = dateOrderOf(reading, column);
      return (cell) => {
        const stamp = readDate(cell, order);
        if (!stamp) return new Unreadable("badDate");
        return new Date(momentOf(stamp.day, stamp.clock ?? { ms: 0 }).occurredAt).toISOString();
      };
    }
  }
}
