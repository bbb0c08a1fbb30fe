export type DecimalMark = "." | ",";

export const decimalMarkOf = (locale: string): DecimalMark =>
  new Intl.NumberFormat(locale).format(1.5).includes(",") ? "," : ".";

/** Signs that a locale places before or after the number, such as `€` and `R$`. */
export const CURRENCY_SYMBOL = /^[A-Z]{0,2}[$£¥\u20A0-\u20BF]$/;

const PLAIN = /^[-+]?(\d+\.?\d*|\.\d+)$/;
// Digits are grouped in threes or, as in India, in twos before the last three.
const GROUPED = /^[-+]?[1-9]\d{0,2}(_\d{2,3})*_\d{3}(\.\d*)?$/;

/**
 * Reads a number with either decimal mark and any usual grouping. `decimalMark` settles only
 * what could be both, such as `12,300`. Returns null for anything else.
 */
export function parseNumber(text: string, decimalMark: DecimalMark): number | null {
  const typed = text
    .trim()
    .replace("−", "-")
    .replace(/[\s'’]/g, "_");
  if (text.includes("_")) return null;
  const otherMark = decimalMark === "." ? "," : ".";
  return read(typed, decimalMark, otherMark) ?? read(typed, otherMark, decimalMark);
}

function read(typed: string, decimal: DecimalMark, group: DecimalMark): number | null {
  const normal = typed.replaceAll(group, "_").replace(decimal, ".");
  if (!PLAIN.test(normal) && !GROUPED.test(normal)) return null;
  const value = Number(normal.replaceAll("_", ""));
  return Number.isFinite(value) ? value + 0 : null;
}

/** As it would be typed: every digit, with no grouping or exponent. */
export const numberToTyped = (value: number, decimalMark: DecimalMark): string =>
  value
    .toLocaleString("en-US", { useGrouping: false, maximumSignificantDigits: 15 })
    .replace(".", decimalMark);

/** Rounds to so many significant digits. */
export function toDigits(value: number, digits: 12 | 13): number {
  // `toPrecision` is slow, and nearly every value is a short decimal plus a conversion's noise.
  const short = Math.round(value * 1e4) / 1e4;
  const size = Math.abs(value);
  const isShort = size < 1e8 && Math.abs(value - short) < size * 1e-14;
  return isShort ? short : Number(value.toPrecision(digits));
}

/** Halves round away from zero, as they read in decimal: 1.005 gives 1.01. Never gives -0. */
export function roundTo(value: number, decimals: number): number {
  const scaled = Math.abs(value) * 10 ** decimals;
  if (scaled >= 1e15) return value;
  return (Math.sign(value) * Math.round(Number(scaled.toPrecision(15)))) / 10 ** decimals + 0;
}

const MAX_DECIMALS = 12;

/** The decimals that it takes to write a number in full. */
export function decimalsOf(value: number): number {
  const plain = Number(value.toPrecision(15));
  let decimals = 0;
  while (decimals < MAX_DECIMALS && roundTo(plain, decimals) !== plain) decimals++;
  return decimals;
}

export const sum = (values: readonly number[]): number =>
  values.reduce((total, value) => total + value, 0);

/** The value that a `share` of them lie below, between neighbours if need be. Null for none. */
export function percentile(values: readonly number[], share: number): number | null {
  const sorted = new Float64Array(values).sort();
  const place = (sorted.length - 1) * share;
  const [below, above] = [sorted[Math.floor(place)], sorted[Math.ceil(place)]];
  return below === undefined || above === undefined ? null : below + (above - below) * (place % 1);
}

export const median = (values: readonly number[]): number | null => percentile(values, 0.5);

export const twoDigits = (value: number): string => String(Math.floor(value)).padStart(2, "0");
