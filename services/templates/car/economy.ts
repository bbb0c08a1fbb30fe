import type { Field, TrackerWithFields } from "@/constants/model";
import { UNITS } from "@/constants/units";
import type { Session } from "@/db/database";
import { readFigureSetting } from "@/services/insights/figureSettings";
import type { Amount, Measure } from "@/services/insights/model";
import { amountOf } from "@/services/insights/phrases";
import type { Stretch } from "@/services/templates/car/fills";
import { fieldByKey } from "@/services/trackers/fields";
import { dimensionOf } from "@/services/trackers/units";

export const ECONOMY_UNITS = ["L/100 km", "km/L", "US mpg", "UK mpg"] as const;
export type EconomyUnit = (typeof ECONOMY_UNITS)[number];

export const ECONOMY_UNIT_SETTING = "economyUnits";

/** The one chosen on this device, or the one that goes with the tracker's own units. */
export async function economyUnitOf(session: Session, { id, fields }: TrackerWithFields) {
  const stored = await readFigureSetting(session, ECONOMY_UNIT_SETTING, id);
  const chosen = ECONOMY_UNITS.find((unit) => unit === stored);
  if (chosen) return chosen;
  const volumeUnit = fieldByKey(fields, "volume")?.unit;
  if (volumeUnit === "gal") return "US mpg";
  const isBritish = volumeUnit === "UK gal" || fieldByKey(fields, "odometer")?.unit === "mi";
  return isBritish ? "UK mpg" : "L/100 km";
}

/** Economy needs both fields, as a distance and a volume: gas sold by the kilo has none. */
export const hasEconomy = (fields: readonly Field[]): boolean =>
  dimensionOf(fieldByKey(fields, "odometer")?.unit ?? null) === "distance" &&
  dimensionOf(fieldByKey(fields, "volume")?.unit ?? null) === "volume";

export const economyMeasure = (unit: EconomyUnit): Measure => ({
  kind: "number",
  unit,
  digits: 2,
});

export function economyIn(unit: EconomyUnit, { km, ml }: Pick<Stretch, "km" | "ml">): number {
  const litres = ml / UNITS.L.factor;
  if (unit === "L/100 km") return (100 * litres) / km;
  if (unit === "km/L") return km / litres;
  const gallons = ml / UNITS[unit === "US mpg" ? "gal" : "UK gal"].factor;
  return km / UNITS.mi.factor / gallons;
}

export const economyOf = (stretch: Pick<Stretch, "km" | "ml">, unit: EconomyUnit): Amount =>
  amountOf(economyMeasure(unit), economyIn(unit, stretch));
