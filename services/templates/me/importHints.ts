import type { ImportHints } from "@/services/templates/importHints";

export const meImportHints: ImportHints = {
  fields: {
    duration: ["elapsed"],
    medicine: ["medication", "drug"],
    feelings: ["emotions"],
    pulse: ["heart rate"],
    systolic: ["sys"],
    diastolic: ["dia"],
  },
  options: {
    sleep: ["nap"],
  },
};
