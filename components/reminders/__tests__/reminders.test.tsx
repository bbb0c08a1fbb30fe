import { reloadAppAsync } from "expo";
import { authenticateAsync } from "expo-local-authentication";
import { router } from "expo-router";
import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";
import { AppState, Linking, Platform } from "react-native";
import { beforeLaunch, press, renderApp } from "@/__tests__/helpers/renderApp";
import { log, templateTracker, valuesOf } from "@/__tests__/helpers/testContext";
import { testWorld } from "@/__tests__/helpers/testWorld";
import { backgroundTasks } from "@/__tests__/setup/natives/backgroundTask";
import {
  nativeModule,
  notificationCenter as system,
} from "@/__tests__/setup/natives/notifications";
import { countEntries } from "@/db/entries";
import { connectRelay } from "@/services/relay/httpClient";
import { changeChoices, scheduleKey } from "@/services/reminders/choices";
import { saveSchedule } from "@/services/schedules/save";
import { SyncEngine } from "@/services/sync/engine/engine";
import { startTimer, stopTimer } from "@/services/timers/timers";
import { fieldByKey } from "@/services/trackers/fields";
import "@/stores/backgroundWork";
import { setLockEnabled } from "@/stores/lock";
import { useReminders } from "@/stores/reminders";
import { useShell } from "@/stores/shell";
import { useSync } from "@/stores/sync";
import { HOUR, MINUTE, SECOND } from "@/utils/time";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), reloadAppAsync: jest.fn() }));
jest.mock("@/services/relay/httpClient", () => ({ connectRelay: jest.fn() }));

const isAndroid = Platform.OS === "android";
const onAndroid = isAndroid ? test : test.skip;
const IRON = { type: "medication", medicine: "Iron", dose: 20, doseUnit: "mg" };
const SWITCH = /^Remind me on this device/;

const listeners = new Set();
beforeEach(() => {
  useReminders.setState(useReminders.getInitialState());
  AppState.currentState = "active";
  AppState.addEventListener.mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

const moveTo = (state) =>
  act(async () => {
    AppState.currentState = state;
    for (const listener of [...listeners]) listener(state);
  });

/** Iron every 8 hours, last taken an hour ago. */
async function addIron(ctx, label = "") {
  const me = await templateTracker(ctx, "me");
  const is = (key) => ({ fieldId: fieldByKey(me.fields, key).id, anyOf: [IRON[key]] });
  await saveSchedule(ctx, me.id, {
    id: "iron",
    label,
    match: [is("type"), is("medicine")],
    values: valuesOf(me, { dose: 20, doseUnit: "mg" }),
    rule: { type: "interval", hours: 8, regular: true },
  });
  await log(ctx, me, IRON, new Date(Date.now() - HOUR).toISOString());
  return me;
}

const remindOfIron = (ctx, me, rest = {}) =>
  changeChoices(ctx, { schedules: { [scheduleKey(me.id, "iron")]: true }, ...rest });

const untilPending = (count) => waitFor(() => expect(system.listPending()).toHaveLength(count));

async function launchWithReminder({ path = "/", label = "", ...choices } = {}) {
  system.allow();
  const me = await beforeLaunch(async (ctx) => {
    const me = await addIron(ctx, label);
    await remindOfIron(ctx, me, choices);
    return me;
  });
  const ctx = await renderApp(path);
  await untilPending(1);
  return { ctx, me };
}

async function ring() {
  jest.setSystemTime(system.listPending()[0].at);
  await act(async () => system.ring());
  return system.listShown()[0];
}

test("saving a schedule offers a reminder, and only then is permission asked", async () => {
  const me = await beforeLaunch((ctx) => templateTracker(ctx, "me"));
  await renderApp(`/tracker/${me.id}/schedules`);
  await press("button", /^Medicine/);
  await press("radio", "Regularly");
  fireEvent.changeText(await screen.findByLabelText("Medicine"), "Syrup");
  await press("button", "Save");
  await screen.findByText("Remind you on this device?");
  expect(system.status).toBe(-1);

  await press("button", "Remind me");
  await untilPending(59);
  expect(JSON.stringify(system.listPending())).not.toContain("Syrup");
  expect([...backgroundTasks.registered.values()]).toEqual([{ minimumInterval: 15 }]);

  await press("switch", SWITCH);
  await untilPending(0);
  await waitFor(() => expect(backgroundTasks.registered.size).toBe(0));
});

test("an editor's denied permission shows on the schedule, until it is given in Settings", async () => {
  system.refuse();
  const me = await beforeLaunch(async (ctx) => {
    const me = await addIron(ctx);
    await ctx.db.write((tx) => tx.query("update trackers set role = 'editor'", []));
    return me;
  });
  await renderApp(`/tracker/${me.id}/schedules`);
  await press("switch", SWITCH);
  await screen.findByText(/nothing will ring/);
  await press("button", "Open Settings");
  expect(
    isAndroid ? nativeModule.openNotificationSettings : Linking.openSettings,
  ).toHaveBeenCalled();

  await moveTo("background");
  system.allow();
  await moveTo("active");
  await waitFor(() => expect(screen.queryByText(/nothing will ring/)).toBeNull());
});

onAndroid("inexact alarms, and a muted channel, show on the schedule", async () => {
  system.allowsExactAlarms = false;
  const { me } = await launchWithReminder();
  act(() => router.navigate(`/tracker/${me.id}/schedules`));
  await screen.findByText(/may come late/);
  await press("button", "Open Settings");
  expect(nativeModule.openAlarmPermissionSettings).toHaveBeenCalled();

  system.channels.get("reminders").blocked = true;
  await moveTo("active");
  await screen.findByText(/nothing will ring/);
});

test("a name stays text, though Android reads titles as HTML", async () => {
  await launchWithReminder({ label: "<b>A&E", showsNames: true });
  expect(system.listPending()[0].title).toBe(isAndroid ? "&lt;b>A&amp;E · Me" : "<b>A&E · Me");
});

test("a tap opens the due item behind the lock and logs nothing; logging there sets the next", async () => {
  const { ctx, me } = await launchWithReminder();
  await act(() => setLockEnabled(ctx, true));
  await moveTo("background");
  const shown = await ring();
  authenticateAsync.mockResolvedValueOnce({ success: false });
  await act(async () => system.tap(shown));
  await moveTo("active");
  await waitFor(() => expect(screen).toHavePathname(`/tracker/${me.id}/due`));
  expect(screen.queryByRole("button", { name: "Take Iron" })).toBeNull();
  expect(await ctx.db.read((session) => countEntries(session, me, {}))).toBe(1);

  await press("button", "Unlock");
  await press("button", "Take Iron");
  await untilPending(1);
  expect(system.listPending()[0].at - Date.now()).toBeGreaterThan(8 * HOUR - MINUTE);
});

onAndroid("a tap that launches the app opens the due item", async () => {
  const { me } = await launchWithReminder();
  screen.unmount();
  system.launchTap = { notification: await ring() };
  await renderApp();
  await waitFor(() => expect(screen).toHavePathname(`/tracker/${me.id}/due`));
});

test("Snooze rings again in ten minutes", async () => {
  await launchWithReminder();
  await moveTo("background");
  const shown = await ring();
  await act(async () => system.pressAction(shown, "Snooze 10 min"));
  await untilPending(1);
  const wait = system.listPending()[0].at - Date.now();
  expect(Math.abs(wait - 10 * MINUTE)).toBeLessThan(30 * SECOND);
  expect(await ring()).toMatchObject({ id: shown.id, body: shown.body });
});

test("Delete all local data leaves nothing pending", async () => {
  await launchWithReminder({ path: "/settings" });
  await press("button", "Delete all local data");
  fireEvent.changeText(await screen.findByLabelText("Type DELETE to confirm"), "DELETE");
  await press("button", "Delete everything");
  await waitFor(() => expect(reloadAppAsync).toHaveBeenCalled());
  expect([system.listPending(), backgroundTasks.registered.size]).toEqual([[], 0]);
});

onAndroid("a running timer is an ongoing notification with a clock, until it stops", async () => {
  const baby = await beforeLaunch((ctx) => templateTracker(ctx, "baby"));
  const ctx = await renderApp();
  const timer = await act(() => startTimer(ctx, baby.id, valuesOf(baby, { type: "sleep" })));
  await waitFor(() => expect(system.listShown()).toHaveLength(1));
  const [shown] = system.listShown();
  expect(shown).toMatchObject({
    title: "Timer running",
    android: { ongoing: true, showChronometer: true, timestamp: timer.startedAt },
  });
  await act(async () => system.tap(shown));
  await waitFor(() => expect(screen).toHavePathname(`/tracker/${baby.id}/timer`));

  await act(() => stopTimer(ctx, timer));
  await waitFor(() => expect(system.listShown()).toEqual([]));
});

test("with no screens, the background task syncs, and another device's dose moves the reminder", async () => {
  const world = testWorld({ clock: { now: () => Date.now() } });
  connectRelay.mockImplementation(world.relay.connect);
  const tablet = await world.person();
  const me = await addIron(tablet.ctx);
  await tablet.sync();
  system.allow();
  await beforeLaunch(async (ctx) => {
    const engine = new SyncEngine(ctx, { connect: world.relay.connect, deviceName: "Phone" });
    await world.link(tablet, { engine });
    await engine.syncOnce();
    await remindOfIron(ctx, me);
  });
  const ctx = await renderApp();
  await untilPending(1);
  const [before] = system.listPending();
  const stopping = useSync.getState().running?.stop();
  screen.unmount();
  await stopping;
  await ctx.db.close();
  useShell.setState(useShell.getInitialState(), true);

  await log(tablet.ctx, me, IRON);
  await tablet.sync();
  AppState.currentState = "background";
  expect(await backgroundTasks.run()).toEqual([1]);
  expect(system.listPending()).toHaveLength(1);
  expect(system.listPending()[0].at - before.at).toBeGreaterThan(HOUR - MINUTE);
  await useSync.getState().running.stop();
});
