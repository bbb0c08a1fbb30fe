import { type Dimension, UNITS, type Unit, type UnitId } from "@/constants/units";
import { toDigits } from "@/utils/numbers";

export const isConvertible = (unit: string | null): unit is UnitId =>
  unit !== null && Object.hasOwn(UNITS, unit);

export const dimensionOf = (unit: string | null): Dimension | null =>
  isConvertible(unit) ? UNITS[unit].dimension : null;

/** From a number as the user sees it to the one that is stored. */
export function toBase(value: number, unit: string | null): number {
  if (!isConvertible(unit)) return value;
  const { factor, offset = 0 }: Unit = UNITS[unit];
  return value * factor + offset;
}

/** From a stored number to the one that the user sees, less the conversion's rounding noise. */
export function fromBase(value: number, unit: string | null): number {
  if (!isConvertible(unit)) return value;
  const { factor, offset = 0 }: Unit = UNITS[unit];
  if (factor === 1) return value;
  return toDigits((value - offset) / factor, 13);
}
