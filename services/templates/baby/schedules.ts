import { medicineChoice, type TemplateSchedules } from "@/services/schedules/templateSchedules";
import { FEED_KINDS } from "@/services/templates/baby/fields";

export const babySchedules: TemplateSchedules = {
  choices: [
    { key: "feed", icon: "baby-bottle-outline", kinds: FEED_KINDS, ruleTypes: ["every"] },
    medicineChoice("medicine"),
  ],
  setUp: "feedsOrMedicine",
  givesDoses: true,
};
