// Passes a click on a reminder to the open app. See services/device/notifier.web.ts.
async function passOn({ action, notification }) {
  notification.close();
  const reminder = notification.data;
  const pages = await self.clients.matchAll({ type: "window", includeUncontrolled: true });
  if (pages.length === 0) return self.clients.openWindow("/");

  const isSnooze = action === "snooze";
  const event = isSnooze
    ? { type: "snoozed", reminder }
    : { type: "tapped", target: reminder.target };
  for (const page of pages) page.postMessage(event);
  if (!isSnooze) await pages[0].focus();
}

self.addEventListener("notificationclick", (click) => click.waitUntil(passOn(click)));
