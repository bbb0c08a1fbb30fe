import { TRACKER_COLORS } from "@/constants/themes";
import { meFields } from "@/services/templates/me/fields";
import { meImportHints } from "@/services/templates/me/importHints";
import { meReport } from "@/services/templates/me/report";
import { meRows } from "@/services/templates/me/rows";
import { meSchedules } from "@/services/templates/me/schedules";
import { meInsights } from "@/services/templates/me/sections";
import { meSets } from "@/services/templates/me/sets";
import { meSummary } from "@/services/templates/me/summary";

import type { Template } from "@/services/templates/template";

export const me: Template = {
  icon: "account-heart-outline",
  color: "#3B8A6B",
  fields: meFields,
  optionIcons: {
    sleep: "weather-night",
    medication: "pill",
    workout: "run",
    strength: "dumbbell",
    symptom: "bandage",
    weight: "scale-bathroom",
    water: "cup-water",
    bloodPressure: "heart-pulse",
  },
  optionColors: {
    mood: TRACKER_COLORS.gold,
    medication: TRACKER_COLORS.red,
    workout: TRACKER_COLORS.orange,
    strength: TRACKER_COLORS.purple,
    sleep: TRACKER_COLORS.indigo,
    symptom: TRACKER_COLORS.rose,
    weight: TRACKER_COLORS.green,
    water: TRACKER_COLORS.blue,
    bloodPressure: TRACKER_COLORS.teal,
  },
  firstQuickAdds: [
    ...[1, 2, 3, 4, 5].map((mood) => ({ type: "mood", mood })),
    { type: "medication" },
  ],
  schedules: meSchedules,
  headline: (session, tracker) => meSummary(session, tracker),
  summary: (session, tracker) => meSummary(session, tracker),
  notCompared: ["feelings"],
  rows: () => meRows,
  sets: () => meSets,
  report: () => meReport,
  insights: () => meInsights,
  importHints: () => meImportHints,
};
