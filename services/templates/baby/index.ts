import { TRACKER_COLORS } from "@/constants/themes";
import { babySubtitle } from "@/services/templates/baby/age";
import { babyFields } from "@/services/templates/baby/fields";
import { babyImportHints } from "@/services/templates/baby/importHints";
import { babyLinkedValues } from "@/services/templates/baby/linkedValues";
import { babyReport } from "@/services/templates/baby/report";
import { babyRows } from "@/services/templates/baby/rows";
import { babySchedules } from "@/services/templates/baby/schedules";
import { babyInsights } from "@/services/templates/baby/sections";
import { babyHeadline, babySummary } from "@/services/templates/baby/summary";

import type { Template } from "@/services/templates/template";

export const baby: Template = {
  icon: "baby-face-outline",
  color: "#C2577A",
  fields: babyFields,
  optionIcons: {
    breastfeed: "mother-nurse",
    bottle: "baby-bottle-outline",
    solids: "food-apple-outline",
    sleep: "weather-night",
    diaper: "human-baby-changing-table",
    wet: "water-outline",
    dirty: "emoticon-poop-outline",
    mixed: "water-plus-outline",
    dry: "water-off-outline",
    pump: "cup-water",
    medicine: "pill",
    growth: "ruler",
    temperature: "thermometer",
    tummyTime: "teddy-bear",
    milkStore: "fridge-outline",
    milestone: "flag-variant-outline",
    vaccination: "needle",
  },
  optionColors: {
    breastfeed: TRACKER_COLORS.rose,
    bottle: TRACKER_COLORS.blue,
    solids: TRACKER_COLORS.olive,
    sleep: TRACKER_COLORS.indigo,
    diaper: TRACKER_COLORS.gold,
    pump: TRACKER_COLORS.teal,
    medicine: TRACKER_COLORS.red,
    growth: TRACKER_COLORS.green,
    temperature: TRACKER_COLORS.orange,
    tummyTime: TRACKER_COLORS.purple,
    milkStore: TRACKER_COLORS.teal,
    milestone: TRACKER_COLORS.brown,
    vaccination: TRACKER_COLORS.grey,
  },
  details: [
    { key: "birthDate", type: "date" },
    { key: "dueDate", type: "date" },
    { key: "birthWeight", type: "number", unitFrom: "weight" },
  ],
  firstQuickAdds: [
    { type: "breastfeed" },
    { type: "bottle" },
    { type: "sleep" },
    { type: "diaper", diaper: "wet" },
    { type: "diaper", diaper: "dirty" },
  ],
  subtitle: (tracker, today) => babySubtitle(tracker, today),
  linkedValues: (typing) => babyLinkedValues(typing),
  timelineReading: "temperature",
  schedules: babySchedules,
  headline: (session, tracker) => babyHeadline(session, tracker),
  summary: (session, tracker) => babySummary(session, tracker),
  rows: () => babyRows,
  report: () => babyReport,
  insights: () => babyInsights,
  importHints: () => babyImportHints,
};
