import type { TemplateSchedules } from "@/services/schedules/templateSchedules";

export const carSchedules: TemplateSchedules = { doseVerb: "take" };
