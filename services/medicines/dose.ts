import type { Field, Values } from "@/constants/model";
import { medicineFields } from "@/services/medicines/fields";
import { optionLabel } from "@/services/trackers/fields";
import { fromBase } from "@/services/trackers/units";

/** As it is shown. */
export interface Dose {
  amount: number;
  unit: string | null;
}

export function doseOf(fields: readonly Field[], values: Values): Dose | null {
  const { dose, unit } = medicineFields(fields) ?? {};
  const amount = dose && values[dose.id];
  if (!dose || typeof amount !== "number") return null;
  // An archived unit field still tells mg from ml in the entries that have it.
  const unitField = unit ?? fields.find(({ key }) => key === "doseUnit");
  const chosen = unitField && values[unitField.id];
  return {
    amount: fromBase(amount, dose.unit),
    unit: unitField && typeof chosen === "string" ? optionLabel(unitField, chosen) : dose.unit,
  };
}

/** One total for each unit: milligrams are never added to tablets. */
export function totalsByUnit(doses: readonly Dose[]): Dose[] {
  const totals = new Map<string | null, number>();
  for (const { amount, unit } of doses) totals.set(unit, (totals.get(unit) ?? 0) + amount);
  return [...totals].map(([unit, total]) => ({ amount: Number(total.toPrecision(12)), unit }));
}
