import { CURRENCY_SYMBOL } from "@/utils/numbers";

const REGIONS_BY_SIGN = {
  $: "US CA AU NZ MX AR CL CO EC SV UY PR DO SG HK TW",
  "£": "GB",
  CHF: "CH LI",
  kr: "SE NO DK IS",
  zł: "PL",
  Kč: "CZ",
  Ft: "HU",
  R$: "BR",
  "S/": "PE",
  "₹": "IN",
  "¥": "JP CN",
  "₩": "KR",
  R: "ZA",
};

/** A first guess at the currency where the device does not name one. The user can change it. */
export const CURRENCY_SIGNS: Record<string, string> = Object.fromEntries(
  Object.entries(REGIONS_BY_SIGN).flatMap(([sign, regions]) =>
    regions.split(" ").map((region) => [region, sign]),
  ),
);

export const isCurrencySign = (unit: string): boolean =>
  CURRENCY_SYMBOL.test(unit) || Object.hasOwn(REGIONS_BY_SIGN, unit);
