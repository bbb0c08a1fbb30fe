import { babyBuddy } from "@/services/templates/baby/layouts/babyBuddy";
import { huckleberry } from "@/services/templates/baby/layouts/huckleberry";
import { nara } from "@/services/templates/baby/layouts/nara";
import type { ImportHints } from "@/services/templates/importHints";

export const babyImportHints: ImportHints = {
  layouts: [huckleberry, nara, ...babyBuddy],
  unitBySize(key, median) {
    if (key === "temperature") return median > 50 ? "°F" : "°C";
    if (key === "weight") return median > 500 ? "g" : undefined;
    if (key === "amount") return median < 15 ? "fl oz" : "ml";
  },
  fields: {
    amount: ["volume", "quantity", "trinkmenge", "volumen"],
    duration: ["elapsed"],
    left: ["left duration"],
    right: ["right duration"],
    medicine: ["medication", "drug"],
    length: ["height", "größe", "talla", "altura"],
    head: ["head circumference", "kopfumfang", "perímetro cefálico"],
    temperature: ["temp", "fieber", "fiebre"],
  },
  options: {
    breastfeed: [
      "breast",
      "breastfeeding",
      "nursing",
      "left breast",
      "right breast",
      "both breasts",
      "brust",
      "lactancia",
    ],
    bottle: ["bottle feed", "bottle feeding", "fläschchen", "mamadera"],
    solids: ["solid food"],
    sleep: ["nap", "siesta", "nickerchen"],
    diaper: ["nappy", "diaper change"],
    pump: ["pumping"],
    wet: ["pee"],
    dirty: ["poo", "poop"],
    mixed: ["both"],
  },
};
