import type { TemplateReport } from "@/services/report/model";

/** What a doctor asks first: growth, feeding, sleep, diapers and fever. */
export const babyReport: TemplateReport = {
  firstRange: "month",
  leftOutCards: ["age", "nextNap"],
  leadCards: [
    "growth.weight",
    "feeds",
    "sleep",
    "diapers",
    "temperature.temperature",
    "growth.length",
    "growth.head",
    "bottle.amount",
  ],
};
