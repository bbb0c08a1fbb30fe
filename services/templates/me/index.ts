import { meStory } from "@/services/templates/me/demo";
import { meFields } from "@/services/templates/me/fields";
import { meImportHints } from "@/services/templates/me/importHints";
import { meSchedules } from "@/services/templates/me/schedules";
import { meInsights } from "@/services/templates/me/sections";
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
  firstQuickAdds: [
    ...[1, 2, 3, 4, 5].map((mood) => ({ type: "mood", mood })),
    { type: "medication" },
  ],
  schedules: meSchedules,
  headline: (session, tracker) => meSummary(session, tracker),
  summary: (session, tracker) => meSummary(session, tracker),
  insights: () => meInsights,
  demo: () => meStory,
  importHints: () => meImportHints,
};
