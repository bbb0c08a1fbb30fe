import { TRACKER_COLORS } from "@/constants/themes";
import { chargingQuickAdds } from "@/services/templates/car/drive";
import { carFields } from "@/services/templates/car/fields";
import { carImportHints } from "@/services/templates/car/importHints";
import { carLinkedValues } from "@/services/templates/car/linkedValues";
import { carReport } from "@/services/templates/car/report";
import { carRows } from "@/services/templates/car/rows";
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
  firstQuickAddsFor: (tracker) => chargingQuickAdds(tracker),
  subtitle: ({ details }) => {
    const names = [details?.make, details?.plate].filter((name) => typeof name === "string");
    return names.length > 0 ? names : null;
  },
  linkedValues: (typing) => carLinkedValues(typing),
  schedules: carSchedules,
  headline: (session, tracker) => carHeadline(session, tracker),
  summary: (session, tracker) => carSummary(session, tracker),
  warnings: (session, tracker, entry) => carWarnings(session, tracker, entry),
  rows: () => carRows,
  report: () => carReport,
  insights: () => carInsights,
  importHints: () => carImportHints,
};
