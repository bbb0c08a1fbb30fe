import type { ImportHints } from "@/services/templates/importHints";
import { bloodPressure } from "@/services/templates/me/layouts/bloodPressure";
import { daylio } from "@/services/templates/me/layouts/daylio";
import { hevy } from "@/services/templates/me/layouts/hevy";
import { strong } from "@/services/templates/me/layouts/strong";

export const meImportHints: ImportHints = {
  layouts: [daylio, strong, hevy, bloodPressure],
  fields: {
    duration: ["elapsed"],
    medicine: ["medication", "drug"],
    weight: ["body weight", "körpergewicht", "peso corporal"],
    feelings: ["emotions"],
    pulse: ["heart rate", "herzfrequenz", "pulsaciones", "frecuencia cardíaca"],
    systolic: ["sys", "systole", "sistólica"],
    diastolic: ["dia", "diastole", "diastólica"],
  },
  options: {
    sleep: ["nap"],
  },
};
