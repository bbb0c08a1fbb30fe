export type DecimalMark = "." | ",";

export const decimalMarkOf = (locale: string): DecimalMark =>
  new Intl.NumberFormat(locale).format(1.5).includes(",") ? "," : ".";

const PLAIN = /^[-+]?(\d+\.?\d*|\.\d+)$/;
// Threes, or India's twos before the last three.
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

export const sum = (values: readonly number[]): number =>
  values.reduce((total, value) => total + value, 0);
