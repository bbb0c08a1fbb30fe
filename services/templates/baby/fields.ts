import {
  amount,
  kindField,
  medicineFields,
  reading,
  type TemplateField,
} from "@/services/templates/fields";

/** Baby's milk feeds. Solids come beside them, and do not put off the next one. */
export const FEED_KINDS = ["breastfeed", "bottle"];

export const babyFields: TemplateField[] = [
  kindField(
    "breastfeed",
    "bottle",
    "solids",
    "sleep",
    "diaper",
    "pump",
    "medicine",
    "growth",
    "temperature",
    "tummyTime",
    "milkStore",
    "milestone",
    "vaccination",
  ),
  { key: "left", type: "duration", kinds: ["breastfeed"] },
  { key: "right", type: "duration", kinds: ["breastfeed"] },
  { key: "lastSide", type: "select", options: ["left", "right"], kinds: ["breastfeed"] },
  amount("amount", {
    measures: "drink",
    required: true,
    kinds: ["bottle", "pump"],
    optionalFor: ["pump"],
  }),
  amount("leftAmount", { measures: "drink", kinds: ["pump"] }),
  amount("rightAmount", { measures: "drink", kinds: ["pump"] }),
  { key: "milk", type: "select", options: ["breastMilk", "formula"], kinds: ["bottle"] },
  { key: "food", type: "text", required: true, kinds: ["solids"] },
  {
    key: "reaction",
    type: "multiselect",
    options: ["liked", "refused", "rash", "swelling", "vomiting", "diarrhea"],
    kinds: ["solids"],
  },
  { key: "duration", type: "duration", kinds: ["sleep", "pump", "tummyTime"] },
  {
    key: "diaper",
    type: "select",
    required: true,
    options: ["wet", "dirty", "mixed", "dry"],
    kinds: ["diaper"],
  },
  {
    key: "diaperColor",
    type: "select",
    options: ["yellow", "brown", "green", "black", "red", "pale"],
    kinds: ["diaper"],
  },
  ...medicineFields("medicine"),
  reading("weight", { measures: "weight", kinds: ["growth"] }),
  reading("length", { measures: "length", kinds: ["growth"] }),
  reading("head", { measures: "length", kinds: ["growth"] }),
  reading("temperature", { measures: "temperature", required: true, kinds: ["temperature"] }),
  reading("inStore", { measures: "drink", required: true, kinds: ["milkStore"] }),
  { key: "milestone", type: "text", required: true, kinds: ["milestone"] },
  { key: "vaccine", type: "text", required: true, kinds: ["vaccination"] },
];
