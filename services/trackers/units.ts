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

const SCALED_UNITS = new Map<string | null, Unit>(
  Object.entries(UNITS).filter(([, { factor }]) => factor !== 1),
);

/** From a stored number to the one that the user sees, less the conversion's rounding noise. */
export function fromBase(value: number, unit: string | null): number {
  const scale = SCALED_UNITS.get(unit);
  return scale ? toDigits((value - (scale.offset ?? 0)) / scale.factor, 13) : value;
}
