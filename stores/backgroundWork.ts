// What the system can start with no screens: the periodic task, and a notification's events.

import { accountSetting } from "@/services/accountStore";
import { defineBackgroundTask } from "@/services/device/backgroundTask";
import { listenToNotifier } from "@/services/device/notifier";
import { refreshReminders, snooze, useReminders } from "@/stores/reminders";
import { openedContext } from "@/stores/shell";
import { isSignedIn, loadEngine } from "@/stores/sync";
import { SECOND } from "@/utils/time";

/** Leaves time to update the reminders before the system ends the run. */
const SYNC_TIME_MS = 25 * SECOND;

/** Syncs, so that another member's entry can cancel a reminder. */
async function syncAndRefresh() {
  const ctx = await openedContext();
  if (!ctx) return;
  try {
    if (isSignedIn({ account: await ctx.db.read(accountSetting.get) })) {
      await loadEngine(ctx).syncOnce({ signal: AbortSignal.timeout(SYNC_TIME_MS) });
    }
  } finally {
    await refreshReminders(ctx);
  }
}

defineBackgroundTask(syncAndRefresh);

listenToNotifier(async (event) => {
  if (event.type === "tapped") return useReminders.setState({ tapped: event.target });
  if (event.type === "snoozed") return snooze(event.reminder);
  // The system limits pending notifications, so once one has rung, the next can be scheduled.
  const ctx = await openedContext();
  if (ctx) await refreshReminders(ctx);
});
