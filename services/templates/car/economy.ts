import type { Field, TrackerWithFields } from "@/constants/model";
import { UNITS } from "@/constants/units";
import type { Session } from "@/db/database";
import type { Logged } from "@/db/insights";
import { readFigureSetting } from "@/services/insights/figureSettings";
import type { Amount, Measure } from "@/services/insights/model";
import { amountOf, maybeAmount } from "@/services/insights/phrases";
import { dataOf, ratio, totalOf } from "@/services/insights/series";
import type { Stretch } from "@/services/templates/car/fills";
import { inDrivingOrder } from "@/services/templates/car/odometer";
import { fieldByKey } from "@/services/trackers/fields";
import { dimensionOf, fromBase } from "@/services/trackers/units";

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

export function economyOf({ km, ml }: Pick<Stretch, "km" | "ml">, unit: EconomyUnit): Amount {
  const miles = km / UNITS.mi.factor;
  const litres = ml / UNITS.L.factor;
  const value = {
    "L/100 km": (100 * litres) / km,
    "km/L": km / litres,
    "US mpg": miles / (ml / UNITS.gal.factor),
    "UK mpg": miles / (ml / UNITS["UK gal"].factor),
  }[unit];
  return amountOf(economyMeasure(unit), value);
}

/**
 * The energy charged after the first charge with an odometer, up to the last such, per 100 units
 * of distance. Charges do not end at a known level, so there is no figure for a single one.
 */
export function energyUse(fields: readonly Field[], charges: readonly Logged[]): Amount | null {
  const [odometer, energy] = [fieldByKey(fields, "odometer"), fieldByKey(fields, "energy")];
  if (!odometer || !energy) return null;
  const stops = inDrivingOrder(charges, odometer);
  const read = stops.filter((stop) => stop.odometer !== null && !stop.isOutOfOrder);
  const [first, last] = [read[0], read.at(-1)];
  if (!first || !last) return null;
  const between = stops.slice(stops.indexOf(first) + 1, stops.indexOf(last) + 1);
  const charged = totalOf(
    dataOf(
      between.map(({ entry }) => entry),
      energy,
    ),
  );
  const distance = fromBase(Number(last.odometer) - Number(first.odometer), odometer.unit);
  const unit = `${energy.unit ?? ""}/100 ${odometer.unit ?? ""}`;
  return maybeAmount({ kind: "number", unit, digits: 1 }, ratio(charged || null, distance / 100));
}
