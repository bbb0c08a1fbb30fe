// Settles what a column leaves open: from its other cells, from the rest of the file, or by asking.
import type { Field } from "@/constants/model";
import { REGIONAL_UNITS, UNITS, type UnitId } from "@/constants/units";
import { unitsNamed } from "@/services/csv/cells/amounts";
import { DATE_ORDERS, type DateOrder, readWrittenDate } from "@/services/csv/cells/dates";
import { keyword } from "@/services/csv/cells/words";
import { splitHeader } from "@/services/csv/headers";
import { isNumber } from "@/services/csv/newFields";
import type { Plan, Question } from "@/services/csv/plan";
import { type Column, mostly, type Sheet } from "@/services/csv/sheet";
import { isRequired, shownFields } from "@/services/trackers/fields";
import { dimensionOf, isConvertible } from "@/services/trackers/units";
import type { DecimalMark } from "@/utils/numbers";

/** One reading of a file under a plan. It collects the questions that come up. */
export interface Reading {
  sheet: Sheet;
  plan: Plan;
  questions: Question[];
}

interface Asked<Choice> extends Pick<Question, "topic" | "example"> {
  column?: Column;
  choices: readonly Choice[];
  proposed?: Choice;
  /** One answer serves every column. */
  isForFile?: boolean;
}

export function ask<Choice extends string>(
  { plan, questions }: Reading,
  { topic, column, example, choices, proposed, isForFile }: Asked<Choice>,
): Choice | undefined {
  const id = isForFile || !column ? topic : `${topic}:${column.index}`;
  const answer = choices.find((choice) => choice === plan.answers[id]) ?? proposed;
  if (questions.every((question) => question.id !== id)) {
    questions.push({ id, topic, column: column?.header ?? "", example, choices, answer });
  }
  return answer;
}

export function dateOrderOf(reading: Reading, column: Column): DateOrder {
  const { orders, unsure, cells } = column;
  const inFile = orders.filter((order) =>
    reading.sheet.columns.every((other) => other.orders.includes(order)),
  );
  const fitting = inFile.length > 0 ? inFile : orders;
  if (fitting[0] && (fitting.length === 1 || !unsure.date)) return fitting[0];
  // Where no order fits every date, the user picks one and the other rows are skipped.
  const isOrdered = (cell: string) => DATE_ORDERS.some((order) => !readWrittenDate(cell, order));
  const example = unsure.date ?? [...cells.keys()].find(isOrdered) ?? "";
  const choices = fitting.length > 0 ? fitting : DATE_ORDERS.slice(0, 2);
  return (
    ask(reading, { topic: "dateOrder", column, example, choices, isForFile: true }) ?? "day-first"
  );
}

export function decimalMarkOf(reading: Reading, column: Column): DecimalMark {
  const { sheet, plan } = reading;
  const example = column.unsure.number;
  if (!example) return ".";
  // Between commas, a point is nearly always the decimal mark, and in an export it always is.
  const isUsual = sheet.delimiter === "," && !example.includes(",");
  if (isUsual && sheet.isOwnFormat && column.marks.size === 0) return ".";
  const others = sheet.columns.filter(
    (other) => plan.uses[other.index] !== "time" && mostly(other, isNumber),
  );
  const marks =
    column.marks.size > 0 ? column.marks : new Set(others.flatMap((other) => [...other.marks]));
  if (marks.size === 1) return marks.has(",") ? "," : ".";
  const answer = ask(reading, {
    topic: "decimalMark",
    column,
    example,
    choices: ["point", "comma"],
    proposed: isUsual ? "point" : undefined,
    isForFile: true,
  });
  return answer === "comma" ? "," : ".";
}

/** Of the units that a name can stand for, the one that suits a field and the user's region. */
export function unitFor(field: Field, name: string, { region }: Plan): UnitId | undefined {
  const units = unitsNamed(name).filter((unit) => dimensionOf(unit) === dimensionOf(field.unit));
  return units.find((unit) => unit === field.unit) ?? units.at(region.system === "uk" ? -1 : 0);
}

/** The unit that goes with those in the other headers: an odometer beside gallons counts miles. */
function unitByCompany({ sheet }: Reading, own: UnitId): UnitId {
  const families: Record<string, UnitId>[] = Object.values(REGIONAL_UNITS);
  const measures = (unit: UnitId) =>
    families.find((family) => Object.values(family).includes(unit));
  const named = sheet.headers.flatMap((header) => unitsNamed(splitHeader(header).unit)[0] ?? []);
  const systems = ["metric", "us", "uk"].filter((system) =>
    named.every((unit) => (measures(unit)?.[system] ?? unit) === unit),
  );
  const units = systems.flatMap((system) => measures(own)?.[system] ?? []);
  return units.includes(own) ? own : (units[0] ?? own);
}

/** The unit in a column's header. An export of a field labelled Miles may well be in km. */
export function headerUnit({ header }: Column, field: Field): string {
  const { unit } = splitHeader(header);
  const isLabel = keyword(header) === keyword(field.label);
  return !isLabel || unitsNamed(unit).some((named) => named === field.unit) ? unit : "";
}

/** The unit of a column's bare numbers, for a field in `own`. Undefined if it does not convert. */
export function bareUnitOf(reading: Reading, column: Column, field: Field, own: UnitId) {
  const stated = headerUnit(column, field);
  if (stated) return unitFor(field, stated, reading.plan);
  const example = column.unsure.noUnit;
  if (!example) return own;
  const choices = (Object.keys(UNITS) as UnitId[]).filter(
    (unit) => dimensionOf(unit) === dimensionOf(own),
  );
  // An export lists its units in brackets in its name.
  const listed = [...reading.sheet.fileName.matchAll(/\(([^()]+)\)/g)]
    .flatMap(([, list = ""]) => list.split(", "))
    .filter(isConvertible)
    .filter((unit) => choices.includes(unit));
  const proposed = listed.length > 1 ? undefined : (listed[0] ?? unitByCompany(reading, own));
  return ask(reading, { topic: "unit", column, example, choices, proposed }) ?? own;
}

/** For a file with no column for the tracker's kinds: the one that the mapped fields point to. */
export function kindOfRows(reading: Reading, kindField: Field): string | undefined {
  const { uses, fixed, target } = reading.plan;
  const isGiven = ({ id }: Field) => id === kindField.id || uses.includes(id) || id in fixed;
  const scores = kindField.options.map((kind) => {
    const values = { ...fixed, [kindField.id]: kind };
    const shown = shownFields(target.fields, values);
    const lacks = shown.some(
      (field) => !isGiven(field) && isRequired(target.fields, field, values),
    );
    return shown.filter(isGiven).length - (lacks ? 0.5 : 0);
  });
  const top = kindField.options.filter((_, index) => scores[index] === Math.max(...scores));
  return ask(reading, {
    topic: "kind",
    example: kindField.label,
    choices: kindField.options,
    proposed: top.length === 1 ? top[0] : undefined,
  });
}
