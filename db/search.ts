// The SQL behind History's search. Each condition says that an entry holds something.
import { UNITS, type Unit } from "@/constants/units";
import { type Condition, valuePath } from "@/db/entries";

function join(conditions: Condition[], operator: "and" | "or"): Condition {
  return {
    sql: conditions.map(({ sql }) => `(${sql})`).join(` ${operator} `),
    params: conditions.flatMap(({ params }) => params),
  };
}

export const allOf = (conditions: Condition[]): Condition => join(conditions, "and");
export const anyOf = (conditions: Condition[]): Condition => join(conditions, "or");

/** A word to find anywhere in a text. `glob` also matches its letters with accents. */
export interface TextPattern {
  word: string;
  glob: string;
}

// GLOB is slow, so it runs only on text that is not ASCII, which is all that LIKE cannot fold.
const textMatches = (column: string, { word, glob }: TextPattern): Condition => ({
  sql: `${column} like ? escape '\\' or (length(${column}) < length(cast(${column} as blob)) and ${column} glob ?)`,
  params: [`%${word.replace(/[\\%_]/g, "\\$&")}%`, glob],
});

export const noteMatches = (pattern: TextPattern): Condition => textMatches("note", pattern);

/** `inJson` is tried on the raw JSON first, which is far cheaper than parsing it. */
export function anyTextMatches(fieldIds: string[], pattern: TextPattern, inJson: TextPattern) {
  const { sql, params } = textMatches("value", pattern);
  const inFields = fieldIds.map((id) => valueTest(id, sql, params));
  return allOf([textMatches('"values"', inJson), anyOf(inFields)]);
}

export const hasValue = (fieldId: string): Condition => ({
  sql: `instr("values", ?)`,
  params: [`${JSON.stringify(fieldId)}:`],
});

/** A test of a field's value, which `test` calls `value`. Rows without the field are not parsed. */
const valueTest = (fieldId: string, test: string, params: Condition["params"]): Condition =>
  allOf([
    hasValue(fieldId),
    {
      sql: `select ${test} from (select "values" ->> ? as value)`,
      params: [...params, valuePath(fieldId)],
    },
  ]);

export function hasOption(fieldId: string, option: string): Condition {
  const json = JSON.stringify(option);
  return {
    sql: `instr("values", ?) and instr("values" -> ?, ?)`,
    params: [json, valuePath(fieldId), json],
  };
}

export const valueIsOneOf = (fieldId: string, values: (number | boolean)[]): Condition =>
  valueTest(fieldId, `value in (${values.map(() => "?")})`, values.map(Number));

/** In its unit, the number rounds to `wanted` or begins with its digits. */
export function numberReadsAs(
  fieldId: string,
  { factor, offset = 0 }: Omit<Unit, "dimension">,
  wanted: number,
): Condition {
  const shown = "abs(value - ?) / (? * 1.0)";
  return valueTest(fieldId, `round(${shown}, 2) = ? or printf('%.12g', ${shown}) glob ?`, [
    ...[offset, factor, wanted],
    ...[offset, factor, `${wanted}*`],
  ]);
}

/** The ounces beyond its whole pounds, compared in hundredths. */
export const ouncesAre = (fieldId: string, wanted: number): Condition =>
  valueTest(fieldId, "cast(round(value / ? * 100) as integer) % 1600 = ?", [
    UNITS.oz.factor,
    Math.round(wanted * 100),
  ]);

/** One of the hours, minutes and seconds that a row shows is `wanted`. */
export const durationHasPart = (fieldId: string, wanted: number): Condition =>
  valueTest(
    fieldId,
    `case when value < 600 then ? in (value / 60, value % 60)
       else ? in ((value + 30) / 3600, (value + 30) / 60 % 60) end`,
    [wanted, wanted],
  );
