import { getLocales } from "expo-localization";
import { CURRENCY_SIGNS } from "@/constants/currencies";
import type { Region } from "@/constants/units";

const SYSTEMS: Record<string, Region["system"]> = { US: "us", GB: "uk" };

export function deviceRegion(): Region {
  const [{ regionCode, measurementSystem, currencySymbol }] = getLocales();
  // A browser tells only the region.
  const region = regionCode ?? "";
  return {
    system: measurementSystem ?? SYSTEMS[region] ?? "metric",
    currency: currencySymbol ?? CURRENCY_SIGNS[region] ?? "€",
  };
}
