import type { FullRule } from "@/constants/schedule";
import type strings from "@/locales/en/schedules.json";

/** A ready-made form of schedule, so that the editor asks only what is left open. */
export interface ScheduleChoice {
  /** Names its strings. */
  key: keyof typeof strings.purpose;
  icon: string;
  /** The kinds that count. */
  kinds: readonly string[];
  /** The key of the field that narrows it, such as the medicine's name. */
  subjectKey?: string;
  /** The option of that field. Without it, the user is asked. */
  option?: string;
  /** The first is the default. */
  ruleTypes: [FullRule["type"], ...FullRule["type"][]];
}

export interface TemplateSchedules {
  choices: ScheduleChoice[];
  /** The words of the row that leads to the first schedule. */
  setUp: keyof typeof strings.setUp;
  /** Whether its user gives doses to someone else. Otherwise they take them. */
  givesDoses?: boolean;
}

export const medicineChoice = (kind: string): ScheduleChoice => ({
  key: "medicine",
  icon: "pill",
  kinds: [kind],
  subjectKey: "medicine",
  ruleTypes: ["setTimes", "every", "asNeeded"],
});
