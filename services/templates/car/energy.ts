import type { Field } from "@/constants/model";
import type { Logged } from "@/db/insights";
import type { Amount } from "@/services/insights/model";
import { addAll, type EntrySink } from "@/services/insights/pass";
import { amountOf } from "@/services/insights/phrases";
import { ratio, shownNumber, storedNumber } from "@/services/insights/series";
import { drivingOrder, isOrderedReading, type Stop } from "@/services/templates/car/odometer";
import { fieldByKey } from "@/services/trackers/fields";
import { fromBase } from "@/services/trackers/units";

/** Archived ones too, so that archiving them changes no other figure. */
const levelFields = (fields: readonly Field[]) =>
  ["batteryFrom", "batteryTo"].map((key) => fields.find((field) => field.key === key));

/** Works out the energy that charges from 0 to 100%, from the charges that have both levels. */
export function fullChargeMeter(fields: readonly Field[]) {
  const [from, to] = levelFields(fields);
  const energy = fieldByKey(fields, "energy");
  let [charged, points] = [0, 0];
  return {
    add(charge: Logged) {
      const before = storedNumber(charge, from);
      const after = storedNumber(charge, to);
      const taken = shownNumber(charge, energy);
      if (before === null || after === null || after <= before || !taken) return;
      charged += taken;
      points += after - before;
    },
    result: () => ratio(100 * charged, points),
  };
}

/** From one odometer reading to another, and the energy charged after the first. */
interface Measured {
  first: Stop;
  last: Stop;
  charged: number;
}

function consumptionOver(
  fields: readonly Field[],
  { first, last, charged }: Measured,
  full: number | null,
) {
  const [odometer, energy] = [fieldByKey(fields, "odometer"), fieldByKey(fields, "energy")];
  if (!odometer || !energy || !charged) return null;
  // A battery that ends fuller than it began holds energy that was not driven on.
  const [, level] = levelFields(fields);
  const [began, ended] = [storedNumber(first.entry, level), storedNumber(last.entry, level)];
  const gained = began === null || ended === null ? 0 : (ended - began) / 100;
  const used = charged - gained * (full ?? 0);
  const distance = fromBase(Number(last.odometer) - Number(first.odometer), odometer.unit);
  if (used <= 0 || distance <= 0) return null;
  const [per, of] = [energy.unit ?? "", odometer.unit ?? ""];
  return of === "mi"
    ? amountOf({ kind: "number", unit: `${of}/${per}`, digits: 2 }, distance / used)
    : amountOf({ kind: "number", unit: `${per}/100 ${of}`, digits: 1 }, (100 * used) / distance);
}

/**
 * Works out the energy charged between the first and the last odometer reading from the first
 * charge on, against that distance. It takes the charges and, for a plug-in hybrid, the fills.
 */
export function energyUseMeter(fields: readonly Field[]): EntrySink & { result(): Amount | null } {
  const energy = fieldByKey(fields, "energy");
  const full = fullChargeMeter(fields);
  let [hasCharged, charged] = [false, 0];
  let measured: Measured | null = null;
  const stops = drivingOrder(fieldByKey(fields, "odometer"), (stop) => {
    full.add(stop.entry);
    hasCharged ||= stop.entry.kind === "charge";
    if (measured) charged += shownNumber(stop.entry, energy) ?? 0;
    if (hasCharged && isOrderedReading(stop)) {
      measured = { first: measured?.first ?? stop, last: stop, charged };
    }
  });
  return { ...stops, result: () => measured && consumptionOver(fields, measured, full.result()) };
}

export function energyUse(fields: readonly Field[], entries: readonly Logged[]): Amount | null {
  const meter = energyUseMeter(fields);
  addAll(meter, entries);
  return meter.result();
}
