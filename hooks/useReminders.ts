import { useTranslation } from "react-i18next";
import type { Schedule } from "@/constants/schedule";
import type { StoredTracker } from "@/db/trackers";
import { useAppContext } from "@/hooks/useAppContext";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { useAttempt } from "@/hooks/useProblemText";
import { notifierAccess, ringsWhenClosed } from "@/services/device/notifier";
import {
  changeChoices,
  type ReminderChoices,
  readChoices,
  scheduleKey,
} from "@/services/reminders/choices";
import { canRemind } from "@/services/schedules/upcoming";
import { confirm } from "@/stores/dialogs";
import { askForAccess } from "@/stores/reminders";

export const useReminderChoices = () => useLiveQuery(readChoices);

/** Saves a choice. With `needsAccess`, it also asks for the system's permission. */
export function useChangeChoices() {
  const ctx = useAppContext();
  const attempt = useAttempt();
  return (changes: Partial<ReminderChoices>, needsAccess: boolean) =>
    attempt(Promise.all([changeChoices(ctx, changes), needsAccess && askForAccess()]));
}

/** Offers a reminder for a schedule that was just saved, unless this device has chosen already. */
export function useReminderOffer() {
  const { t } = useTranslation("reminders");
  const { db } = useAppContext();
  const change = useChangeChoices();
  return async (tracker: StoredTracker, schedule: Schedule): Promise<void> => {
    const key = scheduleKey(tracker.id, schedule.id);
    const hasChosen = key in (await db.read(readChoices)).schedules;
    if (hasChosen || !canRemind(tracker, schedule)) return;
    if ((await notifierAccess()) === "unsupported") return;
    const isWanted = await confirm({
      title: t("offer.title"),
      message: t(ringsWhenClosed ? "offer.message" : "browser"),
      confirmLabel: t("offer.accept"),
      cancelLabel: t("offer.decline"),
    });
    await change({ schedules: { [key]: isWanted } }, isWanted);
  };
}
