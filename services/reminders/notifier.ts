// What the rules ask of a device's notifications. `services/device/notifier.ts` provides it.

/** What a tap opens. Null opens only the app. */
export type TapTarget = { trackerId: string; scheduleId: string } | { timerIn: string } | null;

export interface Reminder {
  /** Scheduling an id again replaces the earlier one. */
  id: string;
  at: number;
  /** The zone's offset at `at`. iOS keeps a wall-clock time, so a new zone needs a new request. */
  utcOffset: number;
  title: string;
  body: string;
  target: TapTarget;
  isSnoozed: boolean;
}

export interface TimerNotification {
  id: string;
  title: string;
  /** The instant that the clock counts up from. Null while it is paused. */
  countsFrom: number | null;
  target: TapTarget;
}

/** Words that the system shows for all reminders. */
export interface NotifierLabels {
  reminders: string;
  timers: string;
  snooze: string;
}

export interface Notifier {
  /** Whether a running timer can be shown. */
  canShowTimers: boolean;
  /** Days without use after which the system may drop the app's alarms. */
  idleDays: number;
  listPending(): Promise<Reminder[]>;
  listShownIds(): Promise<string[]>;
  schedule(reminders: Reminder[], labels: NotifierLabels): Promise<void>;
  showTimers(timers: TimerNotification[], labels: NotifierLabels): Promise<void>;
  cancelPending(ids: string[]): Promise<void>;
  removeShown(ids: string[]): Promise<void>;
}

export type NotifierEvent =
  | { type: "tapped"; target: TapTarget }
  | { type: "snoozed"; reminder: Reminder }
  | { type: "shown" };

/** "inexact" is allowed, but the system may deliver late. */
export type NotifierAccess = "allowed" | "inexact" | "notAsked" | "denied" | "unsupported";
