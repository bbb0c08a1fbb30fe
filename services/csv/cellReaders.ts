// From a cell to the value that a field stores.

import type { Field, FieldValue } from "@/constants/model";
import { isCurrency, isUnitName, readDigits, splitAmount } from "@/services/csv/cells/amounts";
import {
  isWrittenDate,
  momentOf,
  readClock,
  readDate,
  readNumberDate,
} from "@/services/csv/cells/dates";
import { readSpelledDuration, SECONDS_IN, TWO_PARTS } from "@/services/csv/cells/durations";
import { keyword, readBoolean, readMood } from "@/services/csv/cells/words";
import { marksFullFills } from "@/services/csv/fullFills";
import { hasWord, timeUnitOf } from "@/services/csv/headers";
import { listSeparator, optionFinder, optionReader, splitList } from "@/services/csv/options";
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
import { DAY, type Moment, SECOND, wallClock } from "@/utils/time";

/** `start` is the row's own time. */
type CellReader = (cell: string, start: Moment) => FieldValue | Unreadable;

/** A column and the field that it fills. */
export interface Source {
  column: Column;
  field: Field;
  read: CellReader;
}

const POUNDS_AND_OUNCES = /^(\d+ ?lbs?)[., ]*(\d+(?:\.\d+)? ?oz)\.?$/i;

/** Also gives the field of a new tracker the unit that the file is in. */
function numberReader(reading: Reading, column: Column, field: Field) {
  const { plan } = reading;
  const mark = decimalMarkOf(reading, column);
  const own = field.unit;
  const bareUnit = isConvertible(own) ? bareUnitOf(reading, column, field, own) : undefined;
  const inHeader = headerUnit(column, field);
  if (bareUnit && plan.target.takesFileUnits) field.unit = bareUnit;

  /** Undefined where the number would change its meaning in this field. */
  function unitOf(name: string): string | null | undefined {
    if (isConvertible(own)) return name ? unitFor(field, name, plan) : bareUnit;
    const stated = name || inHeader;
    const agrees = !own || !stated || keyword(stated) === keyword(own);
    return agrees || (isCurrency(stated) && (isCurrency(own) || isMoney(field))) ? null : undefined;
  }

  return function read(cell: string): number | Unreadable {
    const [, pounds, ounces] = (dimensionOf(own) === "mass" && POUNDS_AND_OUNCES.exec(cell)) || [];
    if (pounds && ounces) return Number(read(pounds)) + Number(read(ounces));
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

function durationReader(reading: Reading, column: Column): CellReader {
  const { header, unsure } = column;
  const isEnd =
    hasWord(header, "end") && !hasWord(header, "duration") && !reading.sheet.isOwnFormat;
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
      proposed: named,
    });
  let unit = reading.sheet.isOwnFormat ? "seconds" : timeUnitOf(header);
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

function readRating(field: Field, cell: string): number | Unreadable {
  if (/^[★⭐]+☆*$/u.test(cell)) return cell.replaceAll("☆", "").length;
  const amount = splitAmount(cell.replace(new RegExp(`\\s*/\\s*${field.max ?? 5}$`), ""));
  const step = amount && !amount.unit ? readDigits(amount.digits, ".") : null;
  return step ?? (field.faces ? readMood(cell) : undefined) ?? new Unreadable("notANumber");
}

function listReader(
  { sheet }: Reading,
  column: Column,
  field: Field,
  newValue?: (index: number) => string,
): CellReader {
  const separator = listSeparator(sheet, column);
  const [find, read] = [optionFinder(field), optionReader(field, newValue)];
  return (cell) => {
    const items = (find(cell) ? [cell] : splitList(cell, separator)).map(read);
    return items.find((item) => item instanceof Unreadable) ?? [...new Set(items as string[])];
  };
}

/** `newValue` names the options that the import may add to `field`. */
export function cellReader(
  reading: Reading,
  column: Column,
  field: Field,
  newValue?: (index: number) => string,
): CellReader {
  switch (field.type) {
    case "text":
      return (cell) => cell;
    case "number":
      return numberReader(reading, column, field);
    case "duration":
      return durationReader(reading, column);
    case "rating":
      return (cell) => readRating(field, cell);
    case "select":
      return optionReader(field, newValue);
    case "multiselect":
      return listReader(reading, column, field, newValue);
    case "boolean": {
      const isOpposite = marksFullFills({ column, field });
      return (cell) => {
        const flag = readBoolean(cell);
        return flag === undefined ? new Unreadable("notYesOrNo") : flag !== isOpposite;
      };
    }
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
