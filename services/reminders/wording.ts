import type { TFunction } from "i18next";
import type { NotifierLabels } from "@/services/reminders/notifier";
import type { Upcoming } from "@/services/schedules/upcoming";

export type ReminderT = TFunction<"reminders">;

export const SNOOZE_MINUTES = 10;

export const notifierLabels = (t: ReminderT): NotifierLabels => ({
  reminders: t("title"),
  timers: t("timers.channel"),
  snooze: t("snooze", { minutes: SNOOZE_MINUTES }),
});

interface Tracker {
  name: string;
  shared: boolean;
}

/** Without `showsNames`, the text does not even say that it is about a medicine. */
export function scheduleText(t: ReminderT, tracker: Tracker, item: Upcoming, showsNames: boolean) {
  const title = showsNames ? `${item.name} · ${tracker.name}` : t("text.title");
  if (item.kind !== "due") {
    return { title, body: t(showsNames ? `text.${item.kind}` : "text.unnamedAhead") };
  }
  // This device may not have heard yet that another member has done it.
  const shared = showsNames && item.isDose ? "text.checkDose" : "text.check";
  const alone = showsNames ? "text.due" : "text.unnamedDue";
  const body = t(tracker.shared ? shared : alone);
  return { title, body: item.isLast ? `${body} ${t("text.last")}` : body };
}
