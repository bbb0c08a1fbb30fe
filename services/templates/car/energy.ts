import type { Field } from "@/constants/model";
import type { Logged } from "@/db/insights";
import type { Amount } from "@/services/insights/model";
import { amountOf } from "@/services/insights/phrases";
import { dataOf, ratio, storedNumber, totalOf } from "@/services/insights/series";
import { inDrivingOrder, orderedReadings } from "@/services/templates/car/odometer";
import { fieldByKey } from "@/services/trackers/fields";
import { fromBase } from "@/services/trackers/units";

/** Archived ones too, so that archiving them changes no other figure. */
const levelFields = (fields: readonly Field[]) =>
  ["batteryFrom", "batteryTo"].map((key) => fields.find((field) => field.key === key));

/** The energy that it takes to charge from 0 to 100%, from the charges that have both levels. */
export function fullCharge(fields: readonly Field[], charges: readonly Logged[]): number | null {
  const [from, to] = levelFields(fields);
  const energy = fieldByKey(fields, "energy");
  let [charged, points] = [0, 0];
  for (const charge of charges) {
    const [before, after] = [storedNumber(charge, from), storedNumber(charge, to)];
    const taken = totalOf(dataOf([charge], energy));
    if (before === null || after === null || after <= before || !taken) continue;
    charged += taken;
    points += after - before;
  }
  return ratio(100 * charged, points);
}

/**
 * The energy charged between the first and the last odometer reading from the first charge on,
 * against that distance. `entries` holds the charges and, for a plug-in hybrid, the fills.
 */
export function energyUse(fields: readonly Field[], entries: readonly Logged[]): Amount | null {
  const [odometer, energy] = [fieldByKey(fields, "odometer"), fieldByKey(fields, "energy")];
  const all = inDrivingOrder(entries, odometer);
  const firstCharge = all.findIndex(({ entry }) => entry.kind === "charge");
  const stops = firstCharge < 0 ? [] : all.slice(firstCharge);
  const read = orderedReadings(stops);
  const [first, last] = [read[0], read.at(-1)];
  if (!odometer || !energy || !first || !last) return null;
  const between = stops.slice(stops.indexOf(first) + 1, stops.indexOf(last) + 1);
  const charged = totalOf(
    dataOf(
      between.map(({ entry }) => entry),
      energy,
    ),
  );
  if (!charged) return null;

  // A battery that ends fuller than it began holds energy that was not driven on.
  const [, level] = levelFields(fields);
  const [began, ended] = [storedNumber(first.entry, level), storedNumber(last.entry, level)];
  const gained = began === null || ended === null ? 0 : (ended - began) / 100;
  const used = charged - gained * (fullCharge(fields, entries) ?? 0);
  const distance = fromBase(Number(last.odometer) - Number(first.odometer), odometer.unit);
  if (used <= 0 || distance <= 0) return null;
  const [per, of] = [energy.unit ?? "", odometer.unit ?? ""];
  return of === "mi"
    ? amountOf({ kind: "number", unit: `${of}/${per}`, digits: 2 }, distance / used)
    : amountOf({ kind: "number", unit: `${per}/100 ${of}`, digits: 1 }, (100 * used) / distance);
}
