// Ready-made drafts for the Builder. Unlike a template, a starter has no rules of its own.
import type { GoalInput } from "@/constants/goals";
import type { OptionLook } from "@/constants/model";
import { TRACKER_COLORS as COLORS } from "@/constants/themes";
import { TRACKER_ICONS as ICONS } from "@/constants/trackerIcons";
import type strings from "@/locales/en/starters.json";
import { amount, kindField, reading, type TemplateField } from "@/services/templates/fields";

/** In the unit that the field shows, so that it is a round number in each region. */
export type RegionalAmount = number | { metric: number; us: number };

/** Its labels are the `starters` strings, by field key and option value. */
interface Starter extends Required<OptionLook> {
  fields: TemplateField[];
  kindIcons?: Record<string, string>;
  /** By field key. */
  defaults?: Record<string, RegionalAmount>;
  /** Without a field, it counts entries. */
  goal?: Pick<GoalInput, "type" | "per"> & { field?: string; amount: RegionalAmount };
}

export type StarterKey = keyof typeof strings.names;

export const STARTERS: Record<StarterKey, Starter> = {
  habit: {
    icon: ICONS.tick,
    color: COLORS.indigo,
    fields: [],
    goal: { type: "atLeast", per: "day", amount: 1 },
  },
  water: {
    icon: ICONS.water,
    color: COLORS.teal,
    fields: [amount("amount", { measures: "drink", required: true })],
    defaults: { amount: { metric: 250, us: 8 } },
    goal: { type: "atLeast", per: "day", field: "amount", amount: { metric: 2000, us: 64 } },
  },
  reading: {
    icon: ICONS.book,
    color: COLORS.brown,
    fields: [
      { key: "duration", type: "duration" },
      { key: "book", type: "text" },
      amount("pages", {}),
    ],
    goal: { type: "atLeast", per: "day", field: "duration", amount: 20 * 60 },
  },
  pet: {
    icon: ICONS.paw,
    color: COLORS.orange,
    fields: [
      kindField("meal", "walk", "treatment", "weighing", "vet"),
      { key: "duration", type: "duration", kinds: ["walk"] },
      { key: "treatment", type: "text", required: true, kinds: ["treatment"] },
      reading("weight", { measures: "weight", required: true, kinds: ["weighing"] }),
      { key: "reason", type: "text", kinds: ["vet"] },
      amount("cost", { measures: "money", kinds: ["vet"] }),
    ],
    kindIcons: {
      meal: ICONS.food,
      walk: ICONS.paw,
      treatment: ICONS.pill,
      weighing: ICONS.scale,
      vet: ICONS.doctor,
    },
  },
  plants: {
    icon: ICONS.plant,
    color: COLORS.olive,
    fields: [kindField("watering", "fertilizing", "repotting"), { key: "plant", type: "text" }],
    kindIcons: { watering: ICONS.wateringCan, fertilizing: ICONS.plant, repotting: ICONS.flower },
  },
  period: {
    icon: ICONS.flower,
    color: COLORS.red,
    fields: [
      kindField("period", "spotting", "symptoms"),
      {
        key: "flow",
        type: "select",
        required: true,
        options: ["light", "medium", "heavy"],
        kinds: ["period"],
      },
      {
        key: "symptoms",
        type: "multiselect",
        required: true,
        options: ["cramps", "headache", "bloating", "tiredness", "moodSwings"],
        kinds: ["symptoms"],
      },
    ],
    kindIcons: { period: ICONS.water, spotting: ICONS.flower, symptoms: ICONS.heart },
  },
  pumping: {
    icon: ICONS.bottle,
    color: COLORS.purple,
    fields: [
      { key: "duration", type: "duration" },
      amount("amount", { measures: "drink" }),
      { key: "sides", type: "multiselect", options: ["left", "right"] },
    ],
  },
  chores: {
    icon: ICONS.house,
    color: COLORS.gold,
    fields: [kindField("vacuuming", "laundry", "sheets", "bathroom")],
    kindIcons: {
      vacuuming: ICONS.broom,
      laundry: ICONS.laundry,
      sheets: ICONS.sleep,
      bathroom: ICONS.water,
    },
  },
  spending: {
    icon: ICONS.money,
    color: COLORS.grey,
    fields: [
      kindField("groceries", "eatingOut", "transport", "other"),
      amount("cost", { measures: "money", min: null, required: true }),
    ],
    kindIcons: {
      groceries: ICONS.money,
      eatingOut: ICONS.food,
      transport: ICONS.bicycle,
      other: ICONS.star,
    },
  },
};

export const STARTER_KEYS = Object.keys(STARTERS) as StarterKey[];
