import { amount, kindField, reading, type TemplateField } from "@/services/templates/fields";

const CAR_KINDS = ["fuel", "charge", "service", "expense", "reading"];

export const carFields: TemplateField[] = [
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
    key: "chargedAt",
    type: "select",
    options: ["homeCharger", "publicCharger"],
    kinds: ["charge"],
  },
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
    // A refund is a cost below zero.
    min: null,
    required: true,
    kinds: ["fuel", "charge", "service", "expense"],
    optionalFor: ["fuel", "charge", "service"],
  }),
  reading("unitPrice", { measures: "money", kinds: ["fuel"] }),
  reading("tariff", { measures: "money", kinds: ["charge"] }),
  reading("batteryFrom", { unit: "%", max: 100, kinds: ["charge"] }),
  reading("batteryTo", { unit: "%", max: 100, kinds: ["charge"] }),
  { key: "partial", type: "boolean", kinds: ["fuel"] },
  { key: "missed", type: "boolean", kinds: ["fuel"] },
  { key: "grade", type: "text", kinds: ["fuel"] },
  { key: "station", type: "text", kinds: ["fuel", "charge"] },
  { key: "shop", type: "text", kinds: ["service"] },
  { key: "tireSet", type: "text", kinds: ["service"] },
];
