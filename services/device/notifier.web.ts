// A page cannot set an alarm, so it keeps the pending reminders itself while it is open.
import type {
  Notifier,
  NotifierAccess,
  NotifierEvent,
  Reminder,
  TapTarget,
} from "@/services/reminders/notifier";
import { SECOND } from "@/utils/time";

/** Android's browsers show notifications only through a service worker. This one does nothing else. */
const WORKER = "/reminders/worker.js";

const isSupported = "Notification" in globalThis && "serviceWorker" in navigator;
const isAllowed = () => isSupported && Notification.permission === "granted";

const pending = new Map<string, { reminder: Reminder; snoozeLabel: string }>();
/** False in a second tab, which cannot read the data and so could never cancel a snooze. */
let keepsReminders = false;
let clock: ReturnType<typeof setTimeout> | undefined;
let report: (event: NotifierEvent) => Promise<void> = async () => {};

async function activeWorker(): Promise<ServiceWorkerRegistration> {
  const registration = await navigator.serviceWorker.register(WORKER);
  const starting = registration.active ? null : (registration.installing ?? registration.waiting);
  while (starting && !["activated", "redundant"].includes(starting.state)) {
    await new Promise((wake) => starting.addEventListener("statechange", wake, { once: true }));
  }
  return registration;
}

async function listShown(): Promise<Notification[]> {
  const registration = isAllowed() && (await navigator.serviceWorker.getRegistration(WORKER));
  return registration ? registration.getNotifications() : [];
}

async function show(reminder: Reminder, snoozeLabel: string) {
  const options = {
    tag: reminder.id,
    body: reminder.body,
    icon: "/icon.png",
    data: reminder,
    requireInteraction: true,
    actions: reminder.target ? [{ action: "snooze", title: snoozeLabel }] : [],
  };
  await (await activeWorker()).showNotification(reminder.title, options);
  await report({ type: "shown" });
}

/** Checks each second, since one long timeout would not count the time that a laptop sleeps. */
function watchClock() {
  clearTimeout(clock);
  for (const { reminder, snoozeLabel } of pending.values()) {
    if (reminder.at > Date.now()) continue;
    pending.delete(reminder.id);
    if (isAllowed()) show(reminder, snoozeLabel).catch(() => {});
  }
  if (pending.size > 0) clock = setTimeout(watchClock, SECOND);
}

export const notifier: Notifier = {
  canShowTimers: false,
  idleDays: Infinity,
  async listPending() {
    keepsReminders = true;
    return [...pending.values()].map(({ reminder }) => reminder);
  },
  listShownIds: async () => (await listShown()).map(({ tag }) => tag),
  async schedule(reminders, { snooze }) {
    for (const reminder of reminders) pending.set(reminder.id, { reminder, snoozeLabel: snooze });
    watchClock();
    // Fetched ahead, so that a reminder also shows offline.
    if (reminders.length > 0 && isAllowed()) await activeWorker();
  },
  showTimers: async () => {},
  async cancelPending(ids) {
    for (const id of ids) pending.delete(id);
  },
  async removeShown(ids) {
    for (const shown of await listShown()) if (ids.includes(shown.tag)) shown.close();
  },
};

export const ringsWhenClosed = false;

const ACCESS = { granted: "allowed", denied: "denied", default: "notAsked" } as const;

export const notifierAccess = async (): Promise<NotifierAccess> =>
  isSupported ? ACCESS[Notification.permission] : "unsupported";

export async function askNotifierAccess(): Promise<void> {
  if (isSupported) await Notification.requestPermission();
}

export const openNotifierSettings = null;

export function listenToNotifier(listener: typeof report): void {
  report = listener;
  if (isSupported)
    navigator.serviceWorker.onmessage = ({ data }) => keepsReminders && listener(data);
}

export const takeLaunchTap = async (): Promise<TapTarget> => null;
