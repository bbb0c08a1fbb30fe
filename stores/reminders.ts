import { getLocales } from "expo-localization";
import { AppState } from "react-native";
import { create } from "zustand";
import { i18n } from "@/locales/index";
import { firstSupportedLanguage } from "@/locales/languages";
import type { Context } from "@/services/context";
import { setBackgroundTask } from "@/services/device/backgroundTask";
import { askNotifierAccess, notifier, notifierAccess } from "@/services/device/notifier";
import { archivedSetting } from "@/services/home/settings";
import { choicesSetting } from "@/services/reminders/choices";
import type { NotifierAccess, Reminder, TapTarget } from "@/services/reminders/notifier";
import { snoozed, updateReminders } from "@/services/reminders/update";
import { notifierLabels, SNOOZE_MINUTES } from "@/services/reminders/wording";
import { answersSetting } from "@/services/schedules/answers";
import { usePreferences } from "@/stores/preferences";
import { showSnackbar } from "@/stores/snackbar";
import { createQueue } from "@/utils/queue";
import { MINUTE, offsetAt, SECOND } from "@/utils/time";

/**
 * A delay that lets the screen's own queries run first, and combines a burst of commits into one
 * update.
 */
const DELAY_MS = SECOND;
const WATCHED_TABLES = [
  "entries",
  "timers",
  "trackers",
  "fields",
  choicesSetting.table,
  answersSetting.table,
  archivedSetting.table,
];

interface Reminders {
  /** Undefined until the system has been asked. */
  access: NotifierAccess | undefined;
  /** The last update failed, so what is pending may be out of date. */
  hasFailed: boolean;
  /** A tapped notification, kept until the screens are ready to open it. */
  tapped: TapTarget;
}

export const useReminders = create<Reminders>(() => ({
  access: undefined,
  hasFailed: false,
  tapped: null,
}));

const inTurn = createQueue();
const stopped = new WeakSet<Context>();
let following: Context | undefined;

/** A background run has no screens to have set the language. */
function remindersT() {
  const { language } = usePreferences.getState();
  const ofDevice = firstSupportedLanguage(getLocales().map((one) => one.languageCode));
  return i18n.getFixedT(language === "system" ? ofDevice : language, "reminders");
}

const readAccess = async () => useReminders.setState({ access: await notifierAccess() });

export async function askForAccess(): Promise<void> {
  await askNotifierAccess();
  await readAccess();
}

async function update(ctx: Context) {
  if (stopped.has(ctx)) return;
  await readAccess();
  const isInUse = AppState.currentState === "active";
  const { reminders, timers } = await updateReminders(ctx, notifier, { t: remindersT(), isInUse });
  const showsTimer = notifier.canShowTimers && timers.length > 0;
  await setBackgroundTask(reminders.length > 0 || showsTimer);
  // A timer's notification is on by default, so the first timer is the moment to ask.
  if (showsTimer && isInUse && useReminders.getState().access === "notAsked") void askForAccess();
}

export const refreshReminders = (ctx: Context): Promise<void> =>
  inTurn(() => update(ctx)).then(
    () => useReminders.setState({ hasFailed: false }),
    () => useReminders.setState({ hasFailed: true }),
  );

export const snooze = (reminder: Reminder): Promise<void> =>
  inTurn(async () => {
    const t = remindersT();
    await notifier.removeShown([reminder.id]);
    await notifier.schedule([snoozed(reminder, Date.now())], notifierLabels(t));
    showSnackbar(t("snoozed", { minutes: SNOOZE_MINUTES }));
  });

/** Keeps the system's notifications in step with the data, the language and the zone. Returns how to stop. */
export function followReminders(ctx: Context): () => void {
  following = ctx;
  let delay: ReturnType<typeof setTimeout> | undefined;
  let utcOffset = offsetAt(ctx.now());

  function refreshNow() {
    clearTimeout(delay);
    delay = undefined;
    utcOffset = offsetAt(ctx.now());
    void refreshReminders(ctx);
  }
  function refreshSoon() {
    // Timeouts stop in the background.
    if (AppState.currentState === "background") refreshNow();
    else delay ??= setTimeout(refreshNow, DELAY_MS);
  }

  refreshSoon();
  const zoneWatch = setInterval(() => offsetAt(ctx.now()) !== utcOffset && refreshNow(), MINUTE);
  const appState = AppState.addEventListener("change", (state) => {
    if (state === "active") refreshSoon();
    else if (delay !== undefined) refreshNow();
  });
  const subscriptions = [
    ctx.db.subscribe((changes) => {
      if (changes.some(({ table }) => WATCHED_TABLES.includes(table))) refreshSoon();
    }),
    usePreferences.subscribe(refreshSoon),
    useReminders.subscribe(({ access }, before) => {
      if (before.access && access !== before.access) refreshSoon();
    }),
  ];
  return () => {
    clearTimeout(delay);
    clearInterval(zoneWatch);
    appState.remove();
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}

/** Removes all that is pending or shown, for good: the data is about to be erased. */
export function stopReminders(): Promise<void> {
  if (following) stopped.add(following);
  return inTurn(async () => {
    await notifier.cancelPending((await notifier.listPending()).map(({ id }) => id));
    await notifier.removeShown(await notifier.listShownIds());
    await setBackgroundTask(false);
  });
}
