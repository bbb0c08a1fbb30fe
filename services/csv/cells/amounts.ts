import type { UnitId } from "@/constants/units";
import { keyword, spellings } from "@/services/csv/cells/words";
import { type DecimalMark, parseNumber } from "@/utils/numbers";

/** The first is what the name most often means. */
const UNIT_NAMES = spellings<UnitId[]>([
  [["ml"], "ml|mls|cc|milliliter|milliliters|millilitre|millilitres|mililitros"],
  [["L"], "l|ltr|liter|liters|litre|litres|litro|litros"],
  [["fl oz", "UK fl oz"], "fl oz|floz|fl. oz|fluid ounces"],
  [["fl oz"], "us fl oz"],
  [["UK fl oz"], "uk fl oz"],
  [["gal", "UK gal"], "gal|gals|gallon|gallons|galones|gallonen"],
  [["gal"], "us gal|us gallons"],
  [["UK gal"], "uk gal|uk gallons|imp gal|imperial gallons"],
  [["kg"], "kg|kgs|kilo|kilos|kilogram|kilograms|kilogramm"],
  [["g"], "g|gr|gram|grams|gramm|gramos"],
  [["lb"], "lb|lbs|pound|pounds|libras"],
  [["oz", "fl oz", "UK fl oz"], "oz|ounce|ounces|onzas"],
  [["cm"], "cm|centimeters|centimetres"],
  [["in"], 'in|inch|inches|"'],
  [["km"], "km|kms|kilometer|kilometers|kilometre|kilometres|kilometros"],
  [["m"], "m|meter|meters|metre|metres|metros"],
  [["mi"], "mi|mile|miles|millas|meilen"],
  [["°C"], "°c|° c|oc|c|celsius"],
  [["°F"], "°f|° f|of|f|fahrenheit"],
]);

const CURRENCY =
  /^([a-z]{0,2}[$€£¥₹₩₽₺₪฿₫₱]|usd|eur|euros?|gbp|chf|cad|aud|nzd|jpy|cny|inr|mxn|brl|ars|cop|clp|sek|nok|dkk|pln|czk|huf|ron|bgn|try|uah|rub|zar|kr|zł|kc|rs|dollars?)$/;
const OTHER_UNIT =
  /^(%|°|x|[mμ]g|mcg|iu|mm|cl|dl|ft|st|tsp|tbsp|cups?|k?wh|k?cal|kj|bpm|mmhg|psi|bar|mpg|mph|km\/h|mg\/dl|mmol\/l|l\/100 ?km|steps|reps|sets|tablets?|drops?|puffs?|s|secs?|mins?|minutes|h|hrs?|hours)$/;

/** The units of the app that a name can stand for. */
export const unitsNamed = (name: string): UnitId[] => UNIT_NAMES.get(keyword(name)) ?? [];

export const isCurrency = (name: string): boolean => CURRENCY.test(keyword(name));

const CURRENCY_SIGNS = spellings([
  ["€", "eur|euro|euros"],
  ["$", "usd|us$|dollar|dollars|cad|aud|nzd|mxn|ars|cop|clp"],
  ["£", "gbp"],
  ["¥", "jpy|cny"],
  ["₹", "inr|rs"],
  ["R$", "brl"],
  ["kr", "sek|nok|dkk"],
  ["zł", "pln"],
  ["Kč", "czk|kc"],
  ["Ft", "huf"],
  ["R", "zar"],
]);

/** `€` for `EUR`, as the app's fields write a currency. */
export const currencySign = (name: string): string => CURRENCY_SIGNS.get(keyword(name)) ?? name;

export const isUnitName = (name: string): boolean =>
  unitsNamed(name).length > 0 || isCurrency(name) || OTHER_UNIT.test(keyword(name));

interface Amount {
  /** With its sign, marks and exponent. */
  digits: string;
  /** Whatever stands beside the number, or empty. */
  unit: string;
}

const BARE = /^-?\d+(\.\d+)?$/;
const AMOUNT =
  /^([-+−]?)([^\d\s.,+−-]{0,4}) ?([-+−]?[.,]?\d(?:[\d.,'’ ]*\d)?(?:e[-+]?\d+)?)(?:[.,]-?)? ?(.{0,20})$/i;

export function splitAmount(cell: string): Amount | null {
  if (BARE.test(cell)) return { digits: cell, unit: "" };
  if (cell.length > 64) return null;
  const [, sign, before, digits, after = ""] = AMOUNT.exec(cell.normalize("NFKC")) ?? [];
  if (!digits || (before && (after || !isCurrency(before)))) return null;
  return { digits: sign + digits, unit: before || after };
}

export function readDigits(digits: string, mark: DecimalMark): number | null {
  const [mantissa = "", exponent] = digits.split(/e/i);
  if (exponent === undefined) return parseNumber(digits, mark);
  // Nobody groups the digits before an exponent.
  const value = Number(`${mantissa.replace(",", ".")}e${exponent}`);
  return Number.isFinite(value) ? value : null;
}

/**
 * The decimal mark that a number must be using: `either` if it is ambiguous, like `1,234`, and null
 * if it has no mark.
 */
export function markProvedBy(digits: string): DecimalMark | "either" | null {
  const last = Math.max(digits.lastIndexOf("."), digits.lastIndexOf(","));
  const value = last < 0 ? null : readDigits(digits, ".");
  if (value === null) return null;
  if (value !== readDigits(digits, ",")) return "either";
  const repeats = digits.indexOf(digits.charAt(last)) < last;
  return (digits[last] === ".") !== repeats ? "." : ",";
}
