import type { ImportHints } from "@/services/templates/importHints";

export const carImportHints: ImportHints = {
  fields: {
    odometer: [
      "odo",
      "mileage",
      "odometer reading",
      "kilometerstand",
      "km stand",
      "kilometraje",
      "odómetro",
    ],
    volume: [
      "fuel",
      "quantity",
      "fuel amount",
      "fuel volume",
      "gallons",
      "liters",
      "litres",
      "liter",
      "litros",
    ],
    energy: ["kwh"],
    cost: [
      "total",
      "total cost",
      "total price",
      "paid",
      "amount paid",
      "betrag",
      "gesamtpreis",
      "importe",
      "costo",
    ],
    partial: ["partial", "teilbetankung", "full", "full tank", "vollgetankt", "lleno"],
    missed: ["missed"],
    work: ["service", "services"],
  },
  options: {
    fuel: ["gas", "petrol", "fill up", "refuel"],
  },
};
