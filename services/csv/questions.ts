// Resolves what is ambiguous in a column, such as its unit: from its other cells, from the rest of
// the file, or by asking the user.
import type { Field } from "@/constants/model";
import { REGIONAL_UNITS, UNITS, type UnitId } from "@/constants/units";
import { readDigits, unitsNamed } from "@/services/csv/cells/amounts";
import type { DateOrder } from "@/services/csv/cells/dates";
import { keyword } from "@/services/csv/cells/words";
import { fieldIn, unitsIn } from "@/services/csv/fileName";
import { splitHeader } from "@/services/csv/headers";
import { isNumber } from "@/services/csv/newFields";
import { columnsUsedAs, isNewField, type Plan, type Question } from "@/services/csv/plan";
import { type Column, mostly } from "@/services/csv/sheet";
import { templateOf } from "@/services/templates/registry";
import { isRequired, shownFields } from "@/services/trackers/fields";
import { dimensionOf } from "@/services/trackers/units";
import type { DecimalMark } from "@/utils/numbers";

/** A money column in another currency than its field's. */
interface CurrencyWarning {
  column: string;
  found: string;
  own: string;
}

/** One pass over a file under a plan, with what it has collected so far. */
export interface Reading {
  plan: Plan;
  questions: Question[];
  warnings: CurrencyWarning[];
  /** By field id and folded label, the stored values of the options that were added. */
  addedOptions: Map<string, Map<string, string>>;
  newOptionValue(index: number): string;
}

interface Asked<Choice> extends Pick<Question, "topic" | "example" | "field"> {
  column?: Column;
  /** The value in question, where a column can have several questions of one topic. */
  about?: string;
  choices: readonly Choice[];
  proposed?: Choice;
  /** One answer serves every column. */
  isForFile?: boolean;
}

export const isOpen = ({ answer }: Question): boolean => answer === undefined;

/** Adds the question, or updates it, and returns its answer. */
export function ask<Choice extends string>(
  { plan, questions }: Reading,
  { topic, column, field, about, example, choices, proposed, isForFile }: Asked<Choice>,
): Choice | undefined {
  // A column that is mapped by kind fills several fields, and each has its own question.
  const otherField =
    field && column && plan.uses[column.index] !== field.id ? field.label : undefined;
  const parts = isForFile ? [topic] : [topic, column?.index, otherField, about];
  const id = parts.filter((part) => part !== undefined).join(":");
  const saved = plan.answers[id] ?? plan.sheet.known?.layout.answers?.[topic];
  const answer = choices.find((choice) => choice === saved) ?? proposed;
  const known = questions.find((question) => question.id === id);
  if (!known)
    questions.push({ id, topic, column: column?.header ?? "", example, choices, field, answer });
  else if (!isForFile) known.example = example;
  return answer;
}

/** Asked whenever the column has such dates, so that the order can always be changed. */
export function dateOrderOf(reading: Reading, column: Column): DateOrder {
  const { choices, order, ambiguous } = reading.plan.sheet.dates;
  if (!column.unsure.date) return "day-first";
  const example = ambiguous ?? column.unsure.date;
  const asked = { column, example, choices, proposed: order, isForFile: true };
  return ask(reading, { topic: "dateOrder", ...asked }) ?? "day-first";
}

const MOST_SUBJECTS = 30;

/** For a file about several children or cars: the one whose rows are imported. */
export function chosenSubjectOf(reading: Reading) {
  const [column] = columnsUsedAs(reading.plan, "subject");
  if (!column) return undefined;
  const choices = [...column.cells.keys()].slice(0, MOST_SUBJECTS);
  if (choices.length < 2) return { column, chosen: choices[0] };
  return {
    column,
    chosen: ask(reading, { topic: "subject", column, example: "", choices, isForFile: true }),
  };
}

export function decimalMarkOf(reading: Reading, column: Column): DecimalMark {
  const { plan } = reading;
  const { sheet } = plan;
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
function unitBesideOthers({ sheet }: Plan, own: UnitId): UnitId {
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

/** The template's guess from the size of the numbers: a bottle of 4 is not in millilitres. */
function unitBySize(plan: Plan, column: Column, field: Field): UnitId | undefined {
  if (!field.key || plan.sheet.isOwnFormat) return undefined;
  const mark = column.marks.has(",") ? "," : ".";
  const numbers = [...column.cells.keys()]
    .flatMap((cell) => readDigits(cell, mark) || [])
    .sort((a, b) => a - b);
  const median = numbers[numbers.length >> 1];
  const name = median && templateOf(plan.target)?.importHints?.().unitBySize?.(field.key, median);
  return name ? unitFor(field, name, plan) : undefined;
}

/** The unit in a column's header. An export of a field labelled Miles may well be in km. */
export function headerUnit({ header }: Column, field: Field): string {
  const { unit } = splitHeader(header);
  const isLabel = keyword(header) === keyword(field.label);
  return !isLabel || unitsNamed(unit).some((named) => named === field.unit) ? unit : "";
}

/** The unit of a column's bare numbers, for a field in `own`. Undefined if it does not convert. */
export function bareUnitOf(reading: Reading, column: Column, field: Field, own: UnitId) {
  const { plan } = reading;
  const { fileName, isOwnFormat } = plan.sheet;
  const choices = (Object.keys(UNITS) as UnitId[]).filter(
    (unit) => dimensionOf(unit) === dimensionOf(own),
  );
  const exported = isOwnFormat ? fieldIn(fileName, column.index)?.unit : undefined;
  if (exported) return choices.find((unit) => unit === exported);
  const stated = headerUnit(column, field);
  if (stated) return unitFor(field, stated, plan);
  const example = column.unsure.noUnit;
  // A new field has the unit that the user gave it in the mapping.
  if (!example || isNewField(plan, field.id)) return own;
  const listed = choices.filter((unit) => unitsIn(fileName).includes(unit));
  const proposed =
    listed.length > 1
      ? undefined
      : (listed[0] ?? unitBySize(plan, column, field) ?? unitBesideOthers(plan, own));
  return ask(reading, { topic: "unit", column, field, example, choices, proposed }) ?? own;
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
    field: kindField,
    example: kindField.label,
    choices: kindField.options,
    proposed: top.length === 1 ? top[0] : undefined,
  });
}
