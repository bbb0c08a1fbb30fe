import type { ScheduleChoice, TemplateSchedules } from "@/services/schedules/templateSchedules";

const work = { kinds: ["service"], subjectKey: "work" };
const expense = { kinds: ["expense"], subjectKey: "category" };

const renewal = (
  key: ScheduleChoice["key"],
  icon: string,
  logged: typeof work,
): ScheduleChoice => ({
  key,
  icon,
  ...logged,
  option: key,
  ruleTypes: ["date"],
});

export const carSchedules: TemplateSchedules = {
  choices: [
    { key: "service", icon: "wrench-outline", ...work, ruleTypes: ["service"] },
    renewal("insurance", "shield-car", expense),
    renewal("tax", "bank-outline", expense),
    renewal("inspection", "clipboard-check-outline", work),
  ],
  setUp: "serviceOrRenewal",
};
