// Spritmonitor exports fills and costs as two files, in German or English.
import { chargeCells, costCells } from "@/services/templates/car/layouts/cells";
import type { Cells, Layout, LayoutRow } from "@/services/templates/importHints";

const ODOMETER = "Km-Stand|Odometer";
const NOTE = "Bemerkung|Note";
const CURRENCY = "Währung|Currency";
const QUANTITY = "Spritmenge|Quantity";
const FILL_TYPE = "Tankart|Fueling type|Type";
const COST_TYPE = "Kostenart|Art|Cost type";

/** By its fuel codes. */
const ELECTRICITY = ["19", "24"];
const AD_BLUE = "21";

const shared = (row: LayoutRow): Cells => ({
  odometer: row.amount(ODOMETER),
  cost: row.amount("Kosten|Gesamtpreis|Total price", row.take(CURRENCY)),
});

function fill(row: LayoutRow): Cells {
  const [fuel, note] = [row.code("Kraftstoff|Fuel|Fuel sort"), row.take(NOTE)];
  if (fuel === AD_BLUE) return { ...shared(row), ...costCells("AdBlue", "", note) };
  const cells = { ...shared(row), note, station: row.take("Tankstelle|Company") };
  if (ELECTRICITY.includes(fuel)) return { ...cells, ...chargeCells(row.take(QUANTITY)) };
  // 1 is full and 2 partial. No economy leads up to a first fill, 3, or an invalid one, 0.
  const type = row.code(FILL_TYPE);
  const flags = { partial: String(type === "2"), missed: String(type === "3" || type === "0") };
  return { ...cells, ...flags, type: "fuel", volume: row.take(QUANTITY) };
}

const file = (headers: string[], read: (row: LayoutRow) => Cells): Layout => ({
  app: "Spritmonitor",
  headers: ["Datum|Date", ODOMETER, ...headers],
  columns: { occurredAt: "Datum|Date" },
  answers: { dateOrder: "day-first" },
  rewriter: () => read,
});

export const spritmonitor: Layout[] = [
  file([QUANTITY, FILL_TYPE, "Reifen|Tires"], fill),
  file([COST_TYPE, CURRENCY, "Kosten|Gesamtpreis|Total price", NOTE], (row) => ({
    ...shared(row),
    ...costCells(row.take(COST_TYPE), "", row.take(NOTE)),
  })),
];
