/** What a template adds to the schedules that any tracker gets. */
export interface TemplateSchedules {
  /** The word on a dose's button. */
  doseVerb: "give" | "take";
}
