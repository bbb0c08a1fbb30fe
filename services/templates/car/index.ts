import { TRACKER_COLORS } from "@/constants/themes";
import { carStory } from "@/services/templates/car/demo";
import { carFields } from "@/services/templates/car/fields";
import { carImportHints } from "@/services/templates/car/importHints";
import { carSchedules } from "@/services/templates/car/schedules";
import { carInsights } from "@/services/templates/car/sections";
import { carHeadline, carSummary } from "@/services/templates/car/summary";
import { carWarnings } from "@/services/templates/car/warnings";
import type { Template } from "@/services/templates/template";

export const car: Template = {
  icon: "car-outline",
  color: "#2F6FB0",
  fields: carFields,
  optionIcons: {
    fuel: "gas-station-outline",
    charge: "ev-station",
    service: "wrench-outline",
    expense: "receipt-text-outline",
    reading: "counter",
    homeCharger: "home-outline",
    publicCharger: "map-marker-outline",
  },
  optionColors: {
    fuel: TRACKER_COLORS.orange,
    charge: TRACKER_COLORS.green,
    service: TRACKER_COLORS.blue,
    expense: TRACKER_COLORS.purple,
    reading: TRACKER_COLORS.grey,
  },
  details: [
    { key: "make", type: "text" },
    { key: "drive", type: "select", options: ["combustion", "electric", "plugIn"] },
    { key: "plate", type: "text" },
    { key: "vin", type: "text" },
    { key: "purchaseDate", type: "date" },
    { key: "purchasePrice", type: "number", unitFrom: "cost" },
    { key: "purchaseOdometer", type: "number", unitFrom: "odometer" },
  ],
  firstQuickAdds: [{ type: "fuel" }, { type: "service" }],
  schedules: carSchedules,
  headline: (session, tracker) => carHeadline(session, tracker),
  summary: (session, tracker) => carSummary(session, tracker),
  warnings: (session, tracker, entry) => carWarnings(session, tracker, entry),
  insights: () => carInsights,
  demo: () => carStory,
  importHints: () => carImportHints,
};
