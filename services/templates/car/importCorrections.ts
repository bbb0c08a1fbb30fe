// Fuel logs often keep a price per unit and mark full fills. Car keeps the cost and marks partial ones.
import type { Values } from "@/constants/model";
import { readBoolean, wordsOf } from "@/services/csv/cells/words";
import { isRate } from "@/services/csv/headers";
import type { MappedColumn, Mapping } from "@/services/templates/importHints";
import { shownFields } from "@/services/trackers/fields";
import { fromBase, isConvertible } from "@/services/trackers/units";
import { sum } from "@/utils/numbers";

type Correction = (values: Values) => void;

const hasWord = (header: string, words: RegExp) => wordsOf(header).some((word) => words.test(word));

/** A price that is not said to be the total, and so may be for one litre or gallon. */
export const namesPrice = (header: string): boolean =>
  hasWord(header, /^(price|preis|precio|ppg|ppl|literpreis)$/) &&
  !hasWord(header, /^(total|cost|paid|gesamt|gesamtpreis|kosten|coste|importe)$/);

/** No fuel or power costs less than this for a litre or a kWh, in any currency. */
const LOWEST_UNIT_PRICE = 0.1;

/** How much numbers differ from each other, for their size. */
function spread(values: number[]): number {
  const mean = sum(values) / values.length;
  return sum(values.map((value) => Math.abs(value - mean))) / values.length / mean;
}

function isUnitPrice(cost: MappedColumn, quantity: MappedColumn): boolean {
  if (isRate(cost.header)) return true;
  if (!namesPrice(cost.header)) return false;
  const scale = isConvertible(quantity.field.unit) ? "L" : null;
  const quantities = quantity.firstValues();
  const fills = cost
    .firstValues()
    .map((price, row) => ({
      price: Number(price),
      perUnit: Number(price) / fromBase(Number(quantities[row]), scale),
    }))
    .filter(({ perUnit }) => perUnit > 0 && Number.isFinite(perUnit));
  const perUnits = fills.map(({ perUnit }) => perUnit);
  const isTooCheap = perUnits.filter((each) => each < LOWEST_UNIT_PRICE).length * 2 > fills.length;
  const growsWithQuantity = spread(perUnits) < spread(fills.map(({ price }) => price));
  const proposed = isTooCheap ? "per-unit" : growsWithQuantity ? "total" : undefined;
  return cost.ask("price", ["total", "per-unit"], proposed) === "per-unit";
}

function costFromPrice({ column }: Mapping): Correction[] {
  const [cost, quantity] = [column("cost"), column("volume") ?? column("energy")];
  if (!cost || !quantity || !isUnitPrice(cost, quantity)) return [];
  const unit = quantity.unitNamed(wordsOf(cost.header).at(-1) ?? "") ?? quantity.unit();
  return [
    (values) => {
      const [price, amount] = [values[cost.field.id], values[quantity.field.id]];
      if (typeof price === "number" && typeof amount === "number") {
        values[cost.field.id] = Math.round(price * fromBase(amount, unit) * 100) / 100;
      } else delete values[cost.field.id];
    },
  ];
}

function partialFromFull({ column, fields }: Mapping): Correction[] {
  const { header = "", field, cells = [] } = column("partial") ?? {};
  const marksFull = hasWord(header, /^(full|voll|vollgetankt|lleno)$/);
  if (!field || !marksFull || hasWord(header, /^(not|nicht|no|partial)$/)) return [];
  // Where a file only ever ticks its full fills, an empty cell is a partial one.
  const onlyTicks = cells.every((cell) => readBoolean(cell) === true);
  return [
    (values) => {
      const isFull = values[field.id];
      if (isFull !== undefined) values[field.id] = !isFull;
      else if (onlyTicks && shownFields(fields, values).includes(field)) values[field.id] = true;
    },
  ];
}

export const carCorrections = (mapping: Mapping): Correction[] => [
  ...costFromPrice(mapping),
  ...partialFromFull(mapping),
];
