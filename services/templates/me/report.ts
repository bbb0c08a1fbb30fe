import type { TemplateReport } from "@/services/report/model";

/** What a doctor asks first: the commonest symptoms, blood pressure, weight, mood and sleep. */
export const meReport: TemplateReport = {
  firstRange: "quarter",
  leadCards: ["symptom.*", "symptom.*", "bloodPressure", "weight.weight", "mood", "sleep"],
};
