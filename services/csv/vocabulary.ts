// What other apps, and this one in its other languages, call the templates' fields and options.
import { TEMPLATES } from "@/constants/templates";
import de from "@/locales/de/templates.json";
import en from "@/locales/en/templates.json";
import es from "@/locales/es/templates.json";
import { keyOf } from "@/services/csv/cells/words";

type Names = Record<string, string | undefined>;

const FIELDS: Names = {
  type: "kind|event|activity type",
  odometer: "odo|mileage|odometer reading|kilometerstand|km stand|kilometraje|odómetro",
  volume: "fuel|quantity|fuel amount|fuel volume|gallons|liters|litres|liter|litros",
  energy: "kwh",
  cost: "total|total cost|total price|paid|amount paid|betrag|gesamtpreis|importe|costo",
  partial: "partial|teilbetankung|full|full tank|vollgetankt|lleno",
  missed: "missed",
  work: "service|services",
  amount: "volume|quantity",
  duration: "elapsed",
  left: "left duration",
  right: "right duration",
  medicine: "medication|drug",
  length: "height",
  head: "head circumference",
  temperature: "temp",
  feelings: "emotions",
  pulse: "heart rate",
  systolic: "sys",
  diastolic: "dia",
};

const OPTIONS: Names = {
  breastfeed: "breast|breastfeeding|nursing|left breast|right breast|both breasts",
  bottle: "bottle feed|bottle feeding",
  solids: "solid food",
  sleep: "nap",
  diaper: "nappy|diaper change",
  pump: "pumping",
  wet: "pee",
  dirty: "poo|poop",
  mixed: "both",
  fuel: "gas|petrol|fill up|refuel",
};

const namesOf = (key: string, part: "fields" | "options", others: Names) =>
  [en, es, de]
    .flatMap((words) => (words[part] as Names)[key] ?? [])
    .concat(others[key]?.split("|") ?? [])
    .map(keyOf);

export const fieldNames = (key: string): string[] => namesOf(key, "fields", FIELDS);
export const optionNames = (value: string): string[] => namesOf(value, "options", OPTIONS);

/** Whether the templates hold a number of that name to stand alone, as a weight does. */
export const isReadingName = (name: string): boolean =>
  Object.values(TEMPLATES)
    .flatMap(({ fields }) => fields)
    .some(({ key, aggregate }) => aggregate === "reading" && fieldNames(key).includes(keyOf(name)));
