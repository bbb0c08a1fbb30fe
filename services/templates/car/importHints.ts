import { carCorrections, namesPrice } from "@/services/templates/car/importCorrections";
import { drivvo } from "@/services/templates/car/layouts/drivvo";
import { fuelio } from "@/services/templates/car/layouts/fuelio";
import { fuelly } from "@/services/templates/car/layouts/fuelly";
import { spritmonitor } from "@/services/templates/car/layouts/spritmonitor";
import type { ImportHints } from "@/services/templates/importHints";

export const carImportHints: ImportHints = {
  layouts: [fuelly, fuelio, drivvo, ...spritmonitor],
  isFallback: (key, header) => key === "cost" && namesPrice(header),
  corrections: carCorrections,
  fields: {
    odometer: [
      "odo",
      "mileage",
      "odometer reading",
      "kilometerstand",
      "km stand",
      "kilometraje",
      "odómetro",
      "tachostand",
      "km",
      "kilómetros",
      "cuentakilómetros",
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
      "galones",
      "menge",
      "tankmenge",
      "spritmenge",
      "cantidad",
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
      "kosten",
      "precio total",
    ],
    partial: [
      "partial",
      "teilbetankung",
      "full",
      "full tank",
      "voll",
      "vollgetankt",
      "lleno",
      "depósito lleno",
      "tanque lleno",
      "parcial",
    ],
    missed: ["missed"],
    work: ["service", "services"],
  },
  options: {
    fuel: ["gas", "petrol", "fill up", "refuel"],
  },
};
