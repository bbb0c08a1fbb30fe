// Drivvo writes its headers in the user's language, so the leading columns are read by position.
import { unitsNamed } from "@/services/csv/cells/amounts";
import {
  chargeCells,
  costCells,
  partialCell,
  serviceCells,
} from "@/services/templates/car/layouts/cells";
import type { Cells, Layout, LayoutRow } from "@/services/templates/importHints";
import { firstMatch } from "@/services/templates/layoutCells";

const SECTIONS = {
  fills: /^(refuell?ing|reabastecimiento)$/i,
  services: /^servic(e|io)$/i,
  expenses: /^(expense|gasto)s?$/i,
  vehicle: /^veh[ií]c/i,
};
const NOTES = "Notes|Note|Notas|Notizen|Observação|Observaciones";
const STATION = "Gas station|Gasolinera|Tankstelle|Posto de combustível|Distributore di benzina";

function fill(row: LayoutRow): Cells {
  // Only the price's header, such as `Price / L`, names the unit.
  const unit = row.header(3).split("/")[1]?.trim() ?? "";
  const shared = { cost: row.take(4), station: row.take(STATION), note: row.take(NOTES) };
  // The second and third fuel's columns hold `0` and `No` when they are not used.
  for (let position = 7; position < 17; position++) {
    if (/^(0([.,]0+)?|no|nein|não)$/i.test(row.peek(position))) row.take(position);
  }
  if (/kwh/i.test(unit) || /^el[eé](c|k|t)tr/i.test(row.peek(2))) {
    return { ...shared, ...chargeCells(row.take(5)) };
  }
  const volume = row.amount(5, unitsNamed(unit).length > 0 ? unit : undefined);
  return { ...shared, type: "fuel", grade: row.take(2), volume, partial: partialCell(row.take(6)) };
}

function service(row: LayoutRow): Cells {
  const shop = /^not/i.test(row.header(4)) ? "" : row.take(4);
  return { ...serviceCells(row.take(3), row.take(NOTES)), cost: row.take(2), shop };
}

export const drivvo: Layout = {
  app: "Drivvo",
  section: "Refuelling|Refueling|Reabastecimiento|Service|Servicio|Expense",
  headers: [
    "Odometer|Odómetro|Kilometerzähler|Kilometerstand|Contachilometri|Odomètre|Licznik|Одометр",
  ],
  rewriter: () => (row) => {
    const section = firstMatch(SECTIONS, row.section);
    if (section === "vehicle") return [];
    if (!section) return "notAnEntry";
    const shared = { odometer: row.amount(0), occurredAt: row.take(1) };
    if (section === "fills") return { ...shared, ...fill(row) };
    if (section === "services") return { ...shared, ...service(row) };
    return { ...shared, ...costCells(row.take(3), "", row.take(NOTES)), cost: row.take(2) };
  },
};
