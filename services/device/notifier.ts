import { Linking, Platform } from "react-native";
import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from "react-native-notify-kit";
import { withSystemScreen } from "@/services/device/systemScreen";
import type {
  Notifier,
  NotifierAccess,
  NotifierEvent,
  Reminder,
  TapTarget,
} from "@/services/reminders/notifier";
import { SECOND } from "@/utils/time";

/** Android's channel and iOS's category. */
const REMINDERS = "reminders";
const TIMERS = "timers";
const SNOOZE = "snooze";

const isAndroid = Platform.OS === "android";
const ANDROID_LOOK = { smallIcon: "notification_icon", pressAction: { id: "default" } };

/** The library reads Android's titles and bodies as HTML. */
const asText = (text: string) =>
  isAndroid ? text.replaceAll("&", "&amp;").replaceAll("<", "&lt;") : text;

/** iOS drops fractions of a second, and the library refuses a time that has just passed. */
const triggerTime = (at: number) => Math.ceil(Math.max(at, Date.now() + SECOND) / SECOND) * SECOND;

function reminderIn({ data }: Notification = {}): Reminder | null {
  return typeof data?.reminder === "string" ? JSON.parse(data.reminder) : null;
}

function targetIn({ data }: Notification = {}): TapTarget {
  return typeof data?.target === "string" ? JSON.parse(data.target) : null;
}

export const notifier: Notifier = {
  canShowTimers: isAndroid,
  // Android puts an app to sleep after about three months without use.
  idleDays: isAndroid ? 80 : Infinity,

  listPending: async () =>
    (await notifee.getTriggerNotifications()).flatMap(
      ({ notification }) => reminderIn(notification) ?? [],
    ),

  listShownIds: async () =>
    (await notifee.getDisplayedNotifications()).flatMap(
      ({ notification }) => notification.id ?? [],
    ),

  async schedule(reminders, labels) {
    if (reminders.length === 0) return;
    await notifee.createChannel({
      id: REMINDERS,
      name: labels.reminders,
      importance: AndroidImportance.HIGH,
      sound: "default",
    });
    // Snooze opens the app on iOS: the library reports an action as handled before JavaScript has run.
    await notifee.setNotificationCategories([
      { id: REMINDERS, actions: [{ id: SNOOZE, title: labels.snooze, foreground: true }] },
    ]);
    for (const reminder of reminders) {
      const { id, at, title, body, target } = reminder;
      await notifee.createTriggerNotification(
        {
          id,
          title: asText(title),
          body: asText(body),
          data: { reminder: JSON.stringify(reminder), target: JSON.stringify(target) },
          android: {
            ...ANDROID_LOOK,
            channelId: REMINDERS,
            category: AndroidCategory.REMINDER,
            showTimestamp: true,
            actions: target ? [{ title: labels.snooze, pressAction: { id: SNOOZE } }] : [],
          },
          ios: { sound: "default", ...(target && { categoryId: REMINDERS }) },
        },
        {
          type: TriggerType.TIMESTAMP,
          timestamp: triggerTime(at),
          alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
        },
      );
    }
  },

  async showTimers(timers, labels) {
    if (timers.length === 0) return;
    await notifee.createChannel({
      id: TIMERS,
      name: labels.timers,
      importance: AndroidImportance.LOW,
    });
    for (const { id, title, countsFrom, target } of timers) {
      await notifee.displayNotification({
        id,
        title: asText(title),
        data: { target: JSON.stringify(target) },
        android: {
          ...ANDROID_LOOK,
          channelId: TIMERS,
          ongoing: true,
          autoCancel: false,
          onlyAlertOnce: true,
          ...(countsFrom !== null && { showChronometer: true, timestamp: countsFrom }),
        },
      });
    }
  },

  cancelPending: (ids) => notifee.cancelTriggerNotifications(ids),
  removeShown: (ids) => notifee.cancelDisplayedNotifications(ids),
};

export const ringsWhenClosed: boolean = true;

export async function notifierAccess(): Promise<NotifierAccess> {
  const { authorizationStatus, android } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return "notAsked";
  if (authorizationStatus === AuthorizationStatus.DENIED) return "denied";
  if (await notifee.isChannelBlocked(REMINDERS)) return "denied";
  return android.alarm === AndroidNotificationSetting.DISABLED ? "inexact" : "allowed";
}

export async function askNotifierAccess(): Promise<void> {
  await withSystemScreen(() => notifee.requestPermission({ badge: false, carPlay: false }));
}

/** Null where the app cannot open the place where this is set. */
export const openNotifierSettings: ((access: NotifierAccess) => Promise<void>) | null = (
  access,
) => {
  if (!isAndroid) return Linking.openSettings();
  return access === "inexact"
    ? notifee.openAlarmPermissionSettings()
    : notifee.openNotificationSettings();
};

function eventOf({ type, detail: { notification, pressAction } }: Event): NotifierEvent | null {
  if (type === EventType.PRESS) return { type: "tapped", target: targetIn(notification) };
  const reminder = reminderIn(notification);
  if (!reminder) return null;
  if (type === EventType.DELIVERED) return { type: "shown" };
  return pressAction?.id === SNOOZE ? { type: "snoozed", reminder } : null;
}

/** Call once, as the code loads: Android also runs it with no screens, to pass on an event. */
export function listenToNotifier(listener: (event: NotifierEvent) => Promise<void>): void {
  async function pass(native: Event) {
    const event = eventOf(native);
    if (event) await listener(event);
  }
  notifee.onForegroundEvent((native) => void pass(native));
  notifee.onBackgroundEvent(pass);
}

/** The tap that launched the app, once. Android may send its event before anything listens. */
export async function takeLaunchTap(): Promise<TapTarget> {
  const launch = isAndroid ? await notifee.getInitialNotification() : null;
  return targetIn(launch?.notification);
}
