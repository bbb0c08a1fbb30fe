import type { Layout } from "@/services/templates/importHints";

export const fuelly: Layout = {
  app: "Fuelly",
  headers: ["fuelup_date", "price|total_cost"],
  columns: {
    occurredAt: "fuelup_date",
    subject: "car_name",
    volume: "gallons|litres|liters",
    cost: "total_cost|price",
    partial: "partial_fuelup",
    missed: "missed_fuelup",
    station: "brand",
    note: "notes",
  },
  answers: { price: "per-unit" },
  // The trip column, `miles` or `km`, tells the odometer's unit.
  rewriter: () => (row) => ({
    type: "fuel",
    odometer: row.amount("odometer", row.header("miles|km")),
  }),
};
