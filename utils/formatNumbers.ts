import type { FormatSettings } from "@/utils/format";
import { CURRENCY_SYMBOL, decimalMarkOf, roundTo } from "@/utils/numbers";

export const NO_BREAK_SPACE = "\u00A0";

export function numberFormats({ locale }: FormatSettings) {
  // Building an Intl formatter costs far more than using one.
  const formatters = new Map<string, Intl.NumberFormat>();
  function write(value: number, digits: number, options: Intl.NumberFormatOptions = {}) {
    const key = `${options.style} ${options.minimumFractionDigits} ${digits}`;
    const formatter =
      formatters.get(key) ??
      new Intl.NumberFormat(locale, { ...options, maximumFractionDigits: digits });
    formatters.set(key, formatter);
    // Rounded here, since Hermes on iOS rounds halves to even.
    return formatter.format(roundTo(value, digits + (options.style === "percent" ? 2 : 0)));
  }

  const number = (value: number, maxDecimals = 2) => write(value, maxDecimals);

  const withUnit = (text: string, unit: string | null | undefined) =>
    unit ? `${text}${NO_BREAK_SPACE}${unit}` : text;

  /** With its cents, and a currency symbol where the locale puts it: `$23.50`, `23,50 kr`. */
  function money(value: number, unit: string | null | undefined, maxDecimals = 2): string {
    const cents = { minimumFractionDigits: Math.min(2, maxDecimals) };
    if (!unit || !CURRENCY_SYMBOL.test(unit))
      return withUnit(write(value, maxDecimals, cents), unit);
    const inEuros = write(value, maxDecimals, { ...cents, style: "currency", currency: "EUR" });
    return inEuros.replace(/€|EUR\s?/, () => unit);
  }

  /** `120 ml`, or money if the unit is a currency symbol. */
  const quantity = (value: number, unit: string | null | undefined, maxDecimals = 2): string =>
    unit && CURRENCY_SYMBOL.test(unit)
      ? money(value, unit, maxDecimals)
      : withUnit(number(value, maxDecimals), unit);

  return {
    decimalMark: decimalMarkOf(locale),
    number,
    money,
    quantity,
    /** From a share between 0 and 1. */
    percent: (share: number) => write(share, 0, { style: "percent" }),
  };
}
