import { router } from "expo-router";
import { useEffect } from "react";
import { openTimer } from "@/hooks/navigation";
import { dueHref } from "@/hooks/useSchedules";
import type { Context } from "@/services/context";
import { takeLaunchTap } from "@/services/device/notifier";
import { followReminders, useReminders } from "@/stores/reminders";

/** Keeps reminders up to date, and opens a tapped one. The app lock covers that screen like any other. */
export function useReminderUpdates(ctx: Context): void {
  useEffect(() => followReminders(ctx), [ctx]);

  useEffect(() => {
    void takeLaunchTap().then((tapped) => tapped && useReminders.setState({ tapped }));
  }, []);

  const tapped = useReminders((reminders) => reminders.tapped);
  useEffect(() => {
    if (!tapped) return;
    useReminders.setState({ tapped: null });
    // Android also keeps a tap on a running app, which would open again at the next mount.
    void takeLaunchTap();
    if ("timerIn" in tapped) openTimer(tapped.timerIn);
    else router.navigate(dueHref(tapped.trackerId, tapped.scheduleId));
  }, [tapped]);
}
