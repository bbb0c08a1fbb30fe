// Stands in for react-native-notify-kit's native module. It follows NotifeeAlarmManager.java,
// NotificationManager.java, NotifeeEventSubscriber.kt, NotifeeCoreUtil.m and NotifeeApiModule.mm.
import { AppState, DeviceEventEmitter, Platform } from "react-native";

const [NOT_DETERMINED, DENIED, AUTHORIZED] = [-1, 0, 1];
const [PRESS, ACTION_PRESS, DELIVERED] = [1, 2, 3];
const [ONLY_DISPLAYED, ONLY_TRIGGERS] = [1, 2];
const IOS_MOST_PENDING = 64;
const isAndroid = Platform.OS === "android";

const fresh = () => ({
  pending: new Map(),
  shown: new Map(),
  channels: new Map(),
  categories: [],
  status: NOT_DETERMINED,
  /** The user's answer when the app asks. */
  answer: AUTHORIZED,
  allowsExactAlarms: true,
  launchTap: null,
});

function emit(type, detail) {
  const isBackground = !isAndroid && AppState.currentState !== "active";
  const name = `app.notifee.notification-event${isBackground ? "-background" : ""}`;
  DeviceEventEmitter.emit(name, { type, detail });
}

/** Both systems drop a notification without a word if it is not allowed; Android also if its channel is missing. */
function display(notification) {
  if (center.status !== AUTHORIZED) return;
  if (isAndroid && !center.channels.has(notification.android.channelId)) return;
  center.shown.set(notification.id, notification);
  if (isAndroid || AppState.currentState === "active") emit(DELIVERED, { notification });
}

const byTime = () =>
  [...center.pending.values()].sort((a, b) => a.trigger.timestamp - b.trigger.timestamp);

const center = {
  ...fresh(),
  reset: () => void Object.assign(center, fresh()),
  refuse: () => void Object.assign(center, { answer: DENIED }),
  allow: () => void Object.assign(center, { status: AUTHORIZED }),
  listPending: () =>
    byTime().map(({ notification, trigger }) => ({ ...notification, at: trigger.timestamp })),
  listShown: () => [...center.shown.values()],

  /** Delivers whatever is due by the clock. */
  ring() {
    for (const { notification, trigger } of byTime()) {
      if (trigger.timestamp > Date.now()) return;
      center.pending.delete(notification.id);
      display(notification);
    }
  },

  tap(notification) {
    if (notification.android?.autoCancel !== false) center.shown.delete(notification.id);
    const detail = { notification, pressAction: { id: "default" } };
    center.launchTap = detail;
    emit(PRESS, detail);
  },

  pressAction(notification, title) {
    const actions = isAndroid
      ? notification.android.actions.map((action) => ({ ...action, id: action.pressAction.id }))
      : center.categories.find(({ id }) => id === notification.ios.categoryId).actions;
    center.shown.delete(notification.id);
    const { id } = actions.find((action) => action.title === title);
    emit(ACTION_PRESS, { notification, pressAction: { id } });
  },
};

const remove = (from, ids) => {
  for (const id of ids) from.delete(id);
};
const settings = () => ({
  authorizationStatus: center.status,
  android: { alarm: Number(center.allowsExactAlarms) },
});

export const notificationCenter = center;

export const nativeModule = {
  getConstants: () => ({ ANDROID_API_LEVEL: 35 }),
  addListener() {},
  removeListeners() {},
  getNotificationSettings: async () => settings(),
  async requestPermission() {
    if (center.status === NOT_DETERMINED) center.status = center.answer;
    return settings();
  },
  createChannel: async (channel) =>
    void center.channels.set(channel.id, { ...center.channels.get(channel.id), ...channel }),
  isChannelBlocked: async (id) => center.channels.get(id)?.blocked ?? false,
  setNotificationCategories: async (categories) => void Object.assign(center, { categories }),
  displayNotification: async (notification) => display(notification),
  async createTriggerNotification(notification, trigger) {
    center.pending.set(notification.id, { notification, trigger });
    if (isAndroid) return;
    remove(
      center.pending,
      byTime()
        .slice(IOS_MOST_PENDING)
        .map((one) => one.notification.id),
    );
  },
  getTriggerNotifications: async () => [...center.pending.values()],
  getDisplayedNotifications: async () =>
    center.listShown().map((notification) => ({ notification })),
  cancelTriggerNotificationsWithIds: async (ids) => remove(center.pending, ids),
  cancelDisplayedNotificationsWithIds: async (ids) => remove(center.shown, ids),
  async cancelAllNotificationsWithIds(ids, type) {
    if (type !== ONLY_DISPLAYED) remove(center.pending, ids);
    if (type !== ONLY_TRIGGERS) remove(center.shown, ids);
  },
  async getInitialNotification() {
    const tap = center.launchTap;
    center.launchTap = null;
    return tap;
  },
  openAlarmPermissionSettings: jest.fn(async () => {}),
  openNotificationSettings: jest.fn(async () => {}),
};
