// Fuel logs often keep the price of a litre or gallon, where a Car tracker keeps what was paid.
import type { Values } from "@/constants/model";
import type { Source } from "@/services/csv/cellReaders";
import { splitAmount } from "@/services/csv/cells/amounts";
import { wordsOf } from "@/services/csv/cells/words";
import { hasWord, isRate } from "@/services/csv/headers";
import { ask, bareUnitOf, type Reading, unitFor } from "@/services/csv/questions";
import type { Column } from "@/services/csv/sheet";
import { fromBase, isConvertible } from "@/services/trackers/units";
import { sum } from "@/utils/numbers";
import { momentAt } from "@/utils/time";

/** No fuel or power costs less than this for a litre or a kWh, in any currency. */
const LOWEST_UNIT_PRICE = 0.1;

const firstCell = ({ cells }: Column) => [...cells.keys()][0] ?? "";

/** How much numbers differ from each other, for their size. */
function spread(values: number[]): number {
  const mean = sum(values) / values.length;
  return sum(values.map((value) => Math.abs(value - mean))) / values.length / mean;
}

function isUnitPrice(reading: Reading, cost: Source, quantity: Source): boolean {
  const { column } = cost;
  if (isRate(column.header)) return true;
  if (!hasWord(column.header, "price") || hasWord(column.header, "total")) return false;
  const scale = isConvertible(quantity.field.unit) ? "L" : null;
  const fills = reading.sheet.firstRows
    .map(({ cells }) => {
      const numberOf = ({ column, read }: Source) =>
        Number(read(cells[column.index] ?? "", momentAt(0)));
      return {
        price: numberOf(cost),
        perUnit: numberOf(cost) / fromBase(numberOf(quantity), scale),
      };
    })
    .filter(({ perUnit }) => perUnit > 0 && Number.isFinite(perUnit));
  const perUnits = fills.map(({ perUnit }) => perUnit);
  const isTooCheap = perUnits.filter((each) => each < LOWEST_UNIT_PRICE).length * 2 > fills.length;
  const growsWithQuantity = spread(perUnits) < spread(fills.map(({ price }) => price));
  const answer = ask(reading, {
    topic: "price",
    column,
    example: firstCell(column),
    choices: ["total", "per-unit"],
    proposed: isTooCheap ? "per-unit" : growsWithQuantity ? "total" : undefined,
  });
  return answer === "per-unit";
}

/** The volume that a price is for: the one in its header, or else that of the volume column. */
function pricedUnit(reading: Reading, price: Column, { column, field }: Source): string | null {
  if (!isConvertible(field.unit)) return null;
  const names = [wordsOf(price.header).at(-1), splitAmount(firstCell(column))?.unit];
  const [named] = names.flatMap((name = "") => unitFor(field, name, reading.plan) ?? []);
  return named ?? bareUnitOf(reading, column, field, field.unit) ?? null;
}

/** Returns what turns a row's price into its cost, which does nothing if the file has totals. */
export function costFromPrice(reading: Reading, sources: Source[]): (values: Values) => void {
  const sourceOf = (key: string) => sources.find(({ field }) => field.key === key);
  const [cost, quantity] = [sourceOf("cost"), sourceOf("volume") ?? sourceOf("energy")];
  if (!cost || !quantity || !isUnitPrice(reading, cost, quantity)) return () => {};
  const unit = pricedUnit(reading, cost.column, quantity);
  return (values) => {
    const [price, amount] = [values[cost.field.id], values[quantity.field.id]];
    if (typeof price === "number" && typeof amount === "number") {
      values[cost.field.id] = Math.round(price * fromBase(amount, unit) * 100) / 100;
    } else delete values[cost.field.id];
  };
}
