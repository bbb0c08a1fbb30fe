// Huckleberry has the same columns for every type, and each type uses them for something else.

import { secondsBetween } from "@/services/csv/cells/dates";
import { keyOf } from "@/services/csv/cells/words";
import {
  diaperNamed,
  doseCells,
  takeColor,
  takeMilk,
} from "@/services/templates/baby/layouts/cells";
import type { Cells, Layout, LayoutRow } from "@/services/templates/importHints";
import { secondsCell, sumCell } from "@/services/templates/layoutCells";

const [FIRST, PLACE, LAST] = ["Start Condition", "Start Location", "End Condition"];

/** Its durations are hours and minutes. */
const withSeconds = (cell: string) => cell.replace(/^\d+:\d\d$/, "$&:00");

function duration(row: LayoutRow): string {
  const elapsed = secondsBetween(row.peek("Start"), row.take("End"));
  return withSeconds(row.take("Duration")) || secondsCell(elapsed);
}

/** Written as `00:12L`, in either column. */
function side(row: LayoutRow, letter: "L" | "R"): string {
  const column = [FIRST, LAST].find((column) =>
    new RegExp(`^[\\d:]+${letter}$`).test(row.peek(column)),
  );
  return column ? withSeconds(row.take(column).slice(0, -1)).replace(/^[0:]+$/, "") : "";
}

/** `1.75ft.in` is 1.75 feet. */
const length = (cell: string) =>
  cell.replace(/^([\d.]+) ?ft\.in$/, (_, feet) => `${(Number(feet) * 12).toFixed(2)} in`);

function feed(row: LayoutRow): Cells {
  const place = row.take(PLACE);
  if (/^bottle$/i.test(place)) {
    return { type: "bottle", milk: takeMilk(row, FIRST), amount: row.take(LAST) };
  }
  if (!/^breast$/i.test(place)) return { type: `Feed ${place}`.trim() };
  const [left, right] = [side(row, "L"), side(row, "R")];
  if (left || right) duration(row);
  return {
    type: "breastfeed",
    left,
    right,
    lastSide: left && right ? "" : left ? "left" : right && "right",
  };
}

function pump(row: LayoutRow): Cells {
  const [left, right] = [row.take(FIRST), row.take(LAST)];
  // A single amount is the total.
  const sides = left && right ? { leftAmount: left, rightAmount: right } : {};
  return { type: "pump", duration: duration(row), amount: sumCell(left, right), ...sides };
}

function diaper(row: LayoutRow): Cells {
  // Sizes, as in `Poo:large`, have no field, so such a cell also shows as left out.
  const contents = row.peek(LAST).includes(":") ? row.peek(LAST) : row.take(LAST);
  return { type: "diaper", diaper: diaperNamed(contents), diaperColor: takeColor(row, "Duration") };
}

function medicine(row: LayoutRow): Cells {
  const [, dose = "", unit = ""] = /^([\d.,]+) ?(.*)$/.exec(row.peek(FIRST)) ?? [];
  if (dose) row.take(FIRST);
  return { type: "medicine", medicine: row.take(PLACE), ...doseCells(dose, unit) };
}

const TYPES = new Map<string, (row: LayoutRow) => Cells>([
  ["feed", feed],
  ["pump", pump],
  ["diaper", diaper],
  ["meds", medicine],
  ["solids", (row) => ({ type: "solids", food: row.take(FIRST) })],
  ["temp", (row) => ({ type: "temperature", temperature: row.take(FIRST) })],
  [
    "growth",
    (row) => ({
      type: "growth",
      weight: row.take(FIRST).replace(/lbs?\.oz$/, "lb"),
      length: length(row.take(PLACE)),
      head: length(row.take(LAST)),
    }),
  ],
]);

export const huckleberry: Layout = {
  app: "Huckleberry",
  headers: ["Type", "Start", FIRST, PLACE, LAST],
  columns: { occurredAt: "Start", note: "Notes" },
  rewriter: () => (row) => {
    const type = row.take("Type");
    return TYPES.get(keyOf(type))?.(row) ?? { type, duration: duration(row) };
  },
};
