import type { FormatSettings } from "@/utils/format";
import { decimalMarkOf } from "@/utils/numbers";

const CURRENCY_SIGN = /^[A-Z]{0,2}[$£¥\u20A0-\u20BF]$/;
export const NO_BREAK_SPACE = "\u00A0";

export function numberFormats({ locale }: FormatSettings) {
  // Building an Intl formatter costs far more than using one.
  const formatters = new Map<string, Intl.NumberFormat>();
  function write(value: number, digits: number, options: Intl.NumberFormatOptions = {}) {
    const key = `${options.style}${digits}`;
    const formatter =
      formatters.get(key) ??
      new Intl.NumberFormat(locale, { ...options, maximumFractionDigits: digits });
    formatters.set(key, formatter);
    // What rounds to nothing is 0, never -0.
    return formatter.format(
      Math.abs(value) < 0.5 / 10 ** (digits + (options.style === "percent" ? 2 : 0)) ? 0 : value,
    );
  }

  const number = (value: number, maxDecimals = 2) => write(value, maxDecimals);

  /** `120 ml`. A currency sign goes where the locale puts it: `$23.50`, `23,50 €`. */
  function quantity(value: number, unit: string | null | undefined, maxDecimals = 2): string {
    if (!unit) return number(value, maxDecimals);
    if (!CURRENCY_SIGN.test(unit)) return `${number(value, maxDecimals)}${NO_BREAK_SPACE}${unit}`;
    const minimumFractionDigits = Math.min(2, maxDecimals);
    return write(value, maxDecimals, {
      style: "currency",
      currency: "EUR",
      minimumFractionDigits,
    }).replace(/€|EUR\s?/, () => unit);
  }

  return {
    decimalMark: decimalMarkOf(locale),
    number,
    quantity,
    /** From a share between 0 and 1. */
    percent: (share: number) => write(share, 0, { style: "percent" }),
  };
}
