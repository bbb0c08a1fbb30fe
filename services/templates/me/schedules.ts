import { medicineChoice, type TemplateSchedules } from "@/services/schedules/templateSchedules";

export const meSchedules: TemplateSchedules = {
  choices: [medicineChoice("medication")],
  setUp: "medicine",
};
