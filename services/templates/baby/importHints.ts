import type { ImportHints } from "@/services/templates/importHints";

export const babyImportHints: ImportHints = {
  fields: {
    amount: ["volume", "quantity"],
    duration: ["elapsed"],
    left: ["left duration"],
    right: ["right duration"],
    medicine: ["medication", "drug"],
    length: ["height"],
    head: ["head circumference"],
    temperature: ["temp"],
  },
  options: {
    breastfeed: [
      "breast",
      "breastfeeding",
      "nursing",
      "left breast",
      "right breast",
      "both breasts",
    ],
    bottle: ["bottle feed", "bottle feeding"],
    solids: ["solid food"],
    sleep: ["nap"],
    diaper: ["nappy", "diaper change"],
    pump: ["pumping"],
    wet: ["pee"],
    dirty: ["poo", "poop"],
    mixed: ["both"],
  },
};
