// Numbers as people type and read them: with every digit that was typed, and in more than one unit.
import type { Field } from "@/constants/model";
import { UNITS } from "@/constants/units";
import { dimensionOf, fromBase, isConvertible, toBase } from "@/services/trackers/units";
import { type DecimalMark, decimalsOf, parseNumber, roundTo } from "@/utils/numbers";

const OUNCES_PER_POUND = 16;
/** A body weight below this many pounds is shown in pounds and ounces. */
const MAX_POUNDS_WITH_OUNCES = 40;
/** More decimals than this, in a unit that converts, come from a conversion. */
const MAX_TYPED_DECIMALS = 4;

/** A stored number in the field's unit: as typed or, if typed in another unit, rounded. */
export function shownNumber(value: number, unit: string | null): number {
  const shown = fromBase(value, unit);
  if (!isConvertible(unit) || decimalsOf(shown) <= MAX_TYPED_DECIMALS) return shown;
  return Math.abs(shown) < 1 ? Number(shown.toPrecision(3)) : roundTo(shown, 2);
}

export const takesOunces = ({ key, unit }: Pick<Field, "key" | "unit">, pounds: number): boolean =>
  key === "weight" && unit === "lb" && pounds >= 1 && pounds < MAX_POUNDS_WITH_OUNCES;

/** Null for a number that is not shown in pounds and ounces. */
export function poundsAndOunces(field: Pick<Field, "key" | "unit">, value: number) {
  if (!takesOunces(field, fromBase(value, "lb"))) return null;
  const total = shownNumber(value, "oz");
  const pounds = Math.floor(total / OUNCES_PER_POUND);
  return { pounds, ounces: roundTo(total - pounds * OUNCES_PER_POUND, MAX_TYPED_DECIMALS) };
}

const UNIT_BY_SPELLING = new Map(Object.keys(UNITS).map((unit) => [unit.toLowerCase(), unit]))
  .set("lbs", "lb")
  .set("c", "°C")
  .set("f", "°F");

const POUNDS_AND_OUNCES = /^(\d+)\s*lbs?\s*([\d.,]+)\s*(?:oz)?$/i;
const NUMBER_AND_UNIT = /^(.*\d)\s*(\D+)$/;

/**
 * Reads `3.4`, `3450 g` or `7 lb 8 oz` for a field in `unit`, and gives the number to store.
 * Null for anything else, such as a unit that does not convert to the field's.
 */
export function parseAmount(text: string, unit: string | null, mark: DecimalMark): number | null {
  const bare = parseNumber(text, mark);
  if (bare !== null) return toBase(bare, unit);

  const [, pounds, ounces] = POUNDS_AND_OUNCES.exec(text.trim()) ?? [];
  if (ounces && dimensionOf(unit) === "mass") {
    const extra = parseNumber(ounces, mark);
    return extra === null ? null : toBase(Number(pounds) + extra / OUNCES_PER_POUND, "lb");
  }

  const [, digits = "", spelling = ""] = NUMBER_AND_UNIT.exec(text.trim()) ?? [];
  const amount = parseNumber(digits, mark);
  if (amount === null) return null;
  if (spelling.toLowerCase() === unit?.toLowerCase()) return toBase(amount, unit);
  const typedUnit = UNIT_BY_SPELLING.get(spelling.toLowerCase());
  return typedUnit && dimensionOf(typedUnit) === dimensionOf(unit)
    ? toBase(amount, typedUnit)
    : null;
}
