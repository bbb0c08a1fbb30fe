// Fuelio's backup has sections. Vehicle gives the units, and CostCategories names the costs.
import { chargeCells, costCells, partialCell } from "@/services/templates/car/layouts/cells";
import type { Cells, Layout, LayoutRow } from "@/services/templates/importHints";

/** By the codes in its Vehicle section. */
const DISTANCE_UNITS = ["km", "mi"];
const FUEL_UNITS = ["L", "US gal", "UK gal"];

/** Its built-in categories, whose names in the file are in the user's language. */
const CATEGORIES: [string, string][] = [
  ["1", "Service"],
  ["2", "Maintenance"],
  ["4", "Registration"],
  ["5", "Parking"],
  ["6", "Wash"],
  ["7", "Tolls"],
  ["31", "Insurance"],
];

const INTERNAL = [
  "UniqueId",
  "guid",
  "lastupdated",
  "flag",
  "idR",
  "read",
  "TankCalc",
  "RemindOdo",
  "RemindDate",
  "RepeatOdo",
  "RepeatMonths",
  "StationID",
];

function fill(row: LayoutRow, unit: string | undefined): Cells {
  const shared = { cost: row.amount("Price"), note: row.take("Notes"), station: row.take("City") };
  if (/^6\d\d$/.test(row.code("FuelType")) || /kwh/i.test(row.header(2))) {
    return { ...shared, ...chargeCells(row.take(2)) };
  }
  // Gas that is sold by weight keeps its `kg`, and is skipped as no volume.
  const volume = row.amount(2, /\bkg\b/i.test(row.header(2)) ? "kg" : unit);
  const flags = { partial: partialCell(row.take("Full")), missed: row.take("Missed") };
  return { ...shared, ...flags, type: "fuel", volume };
}

function cost(row: LayoutRow, category: string): Cells {
  const paid = row.take("Cost");
  return {
    ...costCells(category, row.take("CostTitle"), row.take("Notes")),
    cost: row.code("isIncome") === "1" ? `-${paid}` : paid,
  };
}

export const fuelio: Layout = {
  app: "Fuelio",
  section: "Log",
  headers: ["Odo", "Full"],
  rewriter() {
    const categories = new Map(CATEGORIES);
    const vehicle: { name?: string; distance?: string; fuel?: string } = {};
    return (row) => {
      if (row.section === "Vehicle") {
        vehicle.name = row.take("Name");
        vehicle.distance = DISTANCE_UNITS[Number.parseInt(row.code("DistUnit"), 10)];
        vehicle.fuel = FUEL_UNITS[Number.parseInt(row.code("FuelUnit"), 10)];
      }
      const categoryId = row.code("CostTypeID");
      if (row.section === "CostCategories" && !categories.has(categoryId)) {
        categories.set(categoryId, row.take("Name"));
      }
      if (row.section !== "Log" && row.section !== "Costs") return [];
      const isReminder =
        row.peek("Date") === row.peek("RemindDate") && Number(row.peek("Cost")) === 0;
      if (row.code("isTemplate") === "1" || (row.section === "Costs" && isReminder))
        return "notAnEntry";
      for (const column of INTERNAL) row.take(column);
      return {
        subject: vehicle.name,
        occurredAt: row.take("Data|Date"),
        odometer: row.amount("Odo", vehicle.distance),
        ...(row.section === "Log"
          ? fill(row, vehicle.fuel)
          : cost(row, categories.get(categoryId) ?? "")),
      };
    };
  },
};
