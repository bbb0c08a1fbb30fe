import type { TemplateReport } from "@/services/report/model";

/** What a buyer asks for: all the work that was done, with its receipts. */
export const carReport: TemplateReport = {
  firstRange: "all",
  leadCards: [],
  // The cost of ownership would give the purchase price away.
  leftOutCards: ["service.*", "ownership"],
  privateDetails: ["purchasePrice"],
  history: {
    title: "service",
    kind: "service",
    columns: ["odometer", "work", "shop", "cost"],
  },
};
