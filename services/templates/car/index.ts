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
  },
  firstQuickAdds: [{ type: "fuel" }, { type: "service" }],
  schedules: carSchedules,
  headline: (session, tracker) => carHeadline(session, tracker),
  summary: (session, tracker) => carSummary(session, tracker),
  warnings: (session, tracker, entry) => carWarnings(session, tracker, entry),
  insights: () => carInsights,
  demo: () => carStory,
  importHints: () => carImportHints,
};
