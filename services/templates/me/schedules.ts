import type { TemplateSchedules } from "@/services/schedules/templateSchedules";

export const meSchedules: TemplateSchedules = { doseVerb: "take" };
