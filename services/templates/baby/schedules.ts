import type { TemplateSchedules } from "@/services/schedules/templateSchedules";

export const babySchedules: TemplateSchedules = { doseVerb: "give" };
