import type { ImportHints } from "@/services/templates/template";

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
