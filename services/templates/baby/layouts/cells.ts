// Values that several baby apps write alike.
import type { Cells, ColumnName, LayoutRow } from "@/services/templates/importHints";
import { firstMatch } from "@/services/templates/layoutCells";

const COLORS = {
  yellow: /^(yellow|mustard)$/i,
  brown: /^(brown|tan)$/i,
  green: /^green$/i,
  black: /^black$/i,
  red: /^red$/i,
  pale: /^(gr[ae]y|white)$/i,
};
const MILKS = { breastMilk: /^breast ?milk$/i, formula: /^formula$/i };
const DOSE_UNITS = {
  mg: /^mg$/i,
  ml: /^ml$/i,
  tablets: /^(tablets?|pills?)$/i,
  drops: /^drops?$/i,
  puffs: /^puffs?$/i,
  iu: /^iu$/i,
};

/** Takes a cell only if it names an option, so that any other shows as left out. */
function takeOption(row: LayoutRow, column: ColumnName, patterns: Record<string, RegExp>) {
  const option = firstMatch(patterns, row.peek(column));
  if (option) row.take(column);
  return option;
}

export const takeColor = (row: LayoutRow, column: ColumnName) => takeOption(row, column, COLORS);
export const takeMilk = (row: LayoutRow, column: ColumnName) => takeOption(row, column, MILKS);

export const diaperOf = (isWet: boolean, isDirty: boolean): string =>
  isWet && isDirty ? "mixed" : isWet ? "wet" : isDirty ? "dirty" : "dry";

/** From words such as `Dirty Wet` and `Both, pee:large`. Unknown words are kept, to be asked about. */
export function diaperNamed(text: string): string {
  const [isWet, isDirty] = [/wet|pee|both|mixed/i.test(text), /dirty|poo|both|mixed/i.test(text)];
  return isWet || isDirty ? diaperOf(isWet, isDirty) : text;
}

/** A unit that the template lacks is kept, to be asked about. */
export const doseCells = (dose: string, unit: string): Cells => ({
  dose,
  doseUnit: firstMatch(DOSE_UNITS, unit) ?? unit,
});
