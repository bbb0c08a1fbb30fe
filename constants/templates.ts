import type { Field, TemplateKey } from "@/constants/model";
import type { REGIONAL_UNITS } from "@/constants/units";

/** Labels come from the `templates` strings, by field key and option value. */
export interface TemplateField
  extends Pick<Field, "type">,
    Partial<Pick<Field, "unit" | "options" | "min" | "max" | "required" | "aggregate" | "faces">> {
  key: string;
  /** Takes its unit from the region. */
  measures?: keyof typeof REGIONAL_UNITS | "money";
  /** The options of Type under which it shows. */
  kinds?: string[];
  optionalFor?: string[];
}

interface Template {
  icon: string;
  color: string;
  fields: TemplateField[];
  /** The buttons offered until there is history, as values by field key. */
  firstQuickAdds: Record<string, string | number>[];
}

export const KIND_FIELD_KEY = "type";

/** Baby's milk feeds. Solids come beside them, and do not put off the next one. */
export const FEED_KINDS = ["breastfeed", "bottle"];

const kindField = (...options: string[]): TemplateField => ({
  key: KIND_FIELD_KEY,
  type: "select",
  required: true,
  options,
});

const amount = (key: string, rest: Partial<TemplateField>): TemplateField => ({
  key,
  type: "number",
  min: 0,
  ...rest,
});

const reading = (key: string, rest: Partial<TemplateField>) =>
  amount(key, { aggregate: "reading", ...rest });

const medicineFields = (kind: string): TemplateField[] => [
  { key: "medicine", type: "text", required: true, kinds: [kind] },
  amount("dose", { kinds: [kind] }),
  {
    key: "doseUnit",
    type: "select",
    options: ["mg", "ml", "tablets", "drops", "puffs", "iu"],
    kinds: [kind],
  },
];

const baby: Template = {
  icon: "baby-face-outline",
  color: "#C2577A",
  fields: [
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
    { key: "milk", type: "select", options: ["breastMilk", "formula"], kinds: ["bottle"] },
    { key: "food", type: "text", required: true, kinds: ["solids"] },
    { key: "duration", type: "duration", kinds: ["sleep", "pump", "tummyTime"] },
    {
      key: "diaper",
      type: "select",
      required: true,
      options: ["wet", "dirty", "mixed", "dry"],
      kinds: ["diaper"],
    },
    ...medicineFields("medicine"),
    reading("weight", { measures: "weight", kinds: ["growth"] }),
    reading("length", { measures: "length", kinds: ["growth"] }),
    reading("head", { measures: "length", kinds: ["growth"] }),
    reading("temperature", { measures: "temperature", required: true, kinds: ["temperature"] }),
  ],
  firstQuickAdds: [
    { type: "breastfeed" },
    { type: "bottle" },
    { type: "sleep" },
    { type: "diaper", diaper: "wet" },
    { type: "diaper", diaper: "dirty" },
  ],
};

const CAR_KINDS = ["fuel", "charge", "service", "expense", "reading"];

const car: Template = {
  icon: "car-outline",
  color: "#2F6FB0",
  fields: [
    kindField(...CAR_KINDS),
    reading("odometer", {
      measures: "distance",
      required: true,
      kinds: CAR_KINDS,
      optionalFor: ["charge", "service", "expense"],
    }),
    amount("volume", { measures: "fuel", required: true, kinds: ["fuel"] }),
    amount("energy", { unit: "kWh", required: true, kinds: ["charge"] }),
    {
      key: "work",
      type: "multiselect",
      required: true,
      options: ["oilChange", "tires", "brakes", "inspection", "battery", "filters", "repair"],
      kinds: ["service"],
    },
    {
      key: "category",
      type: "select",
      options: ["insurance", "tax", "parking", "tolls", "wash", "other"],
      kinds: ["expense"],
    },
    amount("cost", {
      measures: "money",
      required: true,
      kinds: ["fuel", "charge", "service", "expense"],
      optionalFor: ["fuel", "charge", "service"],
    }),
    { key: "partial", type: "boolean", kinds: ["fuel"] },
    { key: "missed", type: "boolean", kinds: ["fuel"] },
    { key: "shop", type: "text", kinds: ["service"] },
  ],
  firstQuickAdds: [{ type: "fuel" }, { type: "service" }],
};

const me: Template = {
  icon: "account-heart-outline",
  color: "#3B8A6B",
  fields: [
    kindField(
      "mood",
      "medication",
      "workout",
      "strength",
      "sleep",
      "symptom",
      "weight",
      "water",
      "bloodPressure",
    ),
    { key: "mood", type: "rating", faces: true, required: true, kinds: ["mood"] },
    {
      key: "feelings",
      type: "multiselect",
      options: ["happy", "calm", "grateful", "tired", "stressed", "anxious", "sad", "angry"],
      kinds: ["mood"],
    },
    ...medicineFields("medication"),
    { key: "activity", type: "text", kinds: ["workout"] },
    { key: "duration", type: "duration", kinds: ["workout", "sleep"] },
    amount("distance", { measures: "distance", kinds: ["workout"] }),
    { key: "exercise", type: "text", required: true, kinds: ["strength"] },
    amount("sets", { kinds: ["strength"] }),
    reading("reps", { kinds: ["strength"] }),
    reading("load", { measures: "weight", kinds: ["strength"] }),
    { key: "quality", type: "rating", kinds: ["sleep"] },
    { key: "symptom", type: "text", required: true, kinds: ["symptom"] },
    { key: "severity", type: "rating", kinds: ["symptom"] },
    reading("weight", { measures: "weight", required: true, kinds: ["weight"] }),
    amount("water", { measures: "drink", required: true, kinds: ["water"] }),
    reading("systolic", { unit: "mmHg", required: true, kinds: ["bloodPressure"] }),
    reading("diastolic", { unit: "mmHg", required: true, kinds: ["bloodPressure"] }),
    reading("pulse", { unit: "bpm", kinds: ["bloodPressure"] }),
  ],
  firstQuickAdds: [
    ...[1, 2, 3, 4, 5].map((mood) => ({ type: "mood", mood })),
    { type: "medication" },
  ],
};

export const TEMPLATES: Record<TemplateKey, Template> = { baby, car, me };
