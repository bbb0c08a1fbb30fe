import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";
import { AppState } from "react-native";
import { beforeLaunch, press, renderApp } from "@/__tests__/helpers/renderApp";
import { log, templateTracker, valuesOf } from "@/__tests__/helpers/testContext";
import { listEntries } from "@/db/entries";
import { listTrackers } from "@/db/trackers";
import { pinValues } from "@/services/logging/buttonLayout";
import { interruptedEditor } from "@/services/logging/drafts";

const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const entriesOf = (ctx, tracker) => ctx.db.read((session) => listEntries(session, tracker));
const sql = (ctx, statement) => ctx.db.write((tx) => tx.query(statement, []));
const withBaby = () => beforeLaunch((ctx) => templateTracker(ctx, "baby"));

test("one tap on Home logs a diaper, and Undo takes it back", async () => {
  const baby = await withBaby();
  const ctx = await renderApp();
  await press("button", "Wet");
  await screen.findByText("Logged Diaper · Wet");
  expect(await entriesOf(ctx, baby)).toHaveLength(1);
  await press("button", "Undo");
  await screen.findByText("No entries yet");
});

test("a timer started before a force-quit is stopped after it", async () => {
  const baby = await withBaby();
  await renderApp();
  await press("button", "Sleep");
  await screen.findByRole("button", { name: "Stop" });
  screen.unmount();

  const ctx = await renderApp();
  await press("button", "Stop");
  await screen.findByLabelText("Duration, minutes");
  expect(await entriesOf(ctx, baby)).toMatchObject([{ kind: "sleep" }]);
});

test("a write that fails says so and keeps the draft", async () => {
  const baby = await withBaby();
  const ctx = await renderApp();
  await press("button", "Bottle");
  await type("Amount", "90");
  await sql(
    ctx,
    "create trigger jam before insert on entries begin select raise(abort, 'jam'); end",
  );
  await press("button", "Save");
  await screen.findByText(/^Not saved/);
  expect(screen.getByLabelText("Amount")).toHaveDisplayValue("90");

  await sql(ctx, "drop trigger jam");
  await press("button", "Save");
  await screen.findByText("Saved");
  expect(await entriesOf(ctx, baby)).toHaveLength(1);
});

test.each([
  ["the app was ended", "Home", () => "/"],
  ["the app was ended", "the editor's own address", ({ id }) => `/tracker/${id}/entry`],
  ["Android destroyed the activity", "Home", () => "/"],
])("a draft comes back after %s and opens at %s", async (event, _place, address) => {
  const listeners = new Set();
  AppState.addEventListener.mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  const baby = await withBaby();
  const ctx = await renderApp();
  await press("button", "Bottle");
  await type("Note", "half typed");
  await act(async () => {
    for (const listener of [...listeners]) listener("background");
  });
  await waitFor(async () => expect(await ctx.db.read(interruptedEditor.get)).toBeDefined());
  // A killed app runs no clean-up. Without its activity, React unmounts and the process lives on.
  if (event !== "the app was ended") screen.unmount();
  await ctx.db.close();
  if (event === "the app was ended") screen.unmount();

  await renderApp(address(baby));
  await waitFor(() => expect(screen.getByLabelText("Note")).toHaveDisplayValue("half typed"));
});

test("a discarded draft does not come back", async () => {
  await withBaby();
  const ctx = await renderApp();
  await press("button", "Bottle");
  await type("Note", "never mind");
  await press("button", "Cancel");
  await press("button", "Discard");
  await waitFor(() => expect(screen.queryByLabelText("Note")).toBeNull());
  expect(await ctx.db.read(interruptedEditor.get)).toBeUndefined();
});

test.each([
  ["becomes a viewer", "update trackers set role = 'viewer'"],
  ["loses the tracker", "delete from trackers"],
])("a half-written entry is offered back when its author %s", async (_event, statement) => {
  const baby = await withBaby();
  const ctx = await renderApp();
  await press("button", "Bottle");
  await type("Amount", "90");
  await type("Note", "half typed");
  await act(() =>
    ctx.db.write(async (tx) => {
      await tx.query(statement, []);
      tx.touch("trackers", baby.id);
    }),
  );
  await screen.findByText(/^Bottle · 90.*half typed$/s);
  await press("button", "Finish it in my own tracker");
  await press("button", "Save");
  await screen.findByText("Saved");
  const own = (await ctx.db.read(listTrackers)).find(({ role }) => role === "owner");
  expect(await entriesOf(ctx, own)).toMatchObject([{ kind: "bottle", note: "half typed" }]);
  expect(screen).toHavePathname(`/tracker/${own.id}`);
  expect(screen.queryByText(/was not saved/)).toBeNull();
});

test("Log again asks about a slip, saves a new fill and leaves the old one; an edit can be undone", async () => {
  const [car, old] = await beforeLaunch(async (ctx) => {
    const tracker = await templateTracker(ctx, "car");
    const at = new Date(Date.now() - 7 * 86_400_000).toISOString();
    return [tracker, await log(ctx, tracker, { type: "fuel", odometer: 12110, volume: 40 }, at)];
  });
  const ctx = await renderApp(`/tracker/${car.id}`);
  await press("button", /^12,110\skm · 40/);
  await type("Odometer", "124100");
  await press("button", "Log again");
  await press("button", /^Save as 12,410/);
  await screen.findByText("Saved as a new entry");
  expect(await entriesOf(ctx, car)).toMatchObject([
    { values: valuesOf(car, { odometer: 12410 }) },
    old,
  ]);

  await press("button", /^12,410\skm · 40/);
  await type("Volume", "41");
  await press("button", "Save");
  await screen.findByRole("button", { name: /^12,410\skm · 41/ });
  await press("button", "Undo");
  await screen.findByRole("button", { name: /^12,410\skm · 40/ });
});

test("a viewer reads entries and has nothing to log with", async () => {
  const baby = await beforeLaunch(async (ctx) => {
    const tracker = await templateTracker(ctx, "baby");
    await log(ctx, tracker, { type: "solids", food: "Pear" });
    await sql(ctx, "update trackers set role = 'viewer', shared = 1");
    return tracker;
  });
  await renderApp(`/tracker/${baby.id}`);
  const row = await screen.findByRole("button", { name: /Pear/ });
  for (const name of ["Add entry", "Start Timer", "Wet"]) {
    expect(screen.queryByRole("button", { name })).toBeNull();
  }
  fireEvent.press(row);
  await screen.findByText("Food");
  expect(screen.queryByRole("button", { name: "Save" })).toBeNull();
});

test.each([
  ["a tap", "/", () => press("button", "Iron")],
  [
    "a long press",
    "/",
    async () => {
      fireEvent(await screen.findByRole("button", { name: "Iron" }), "longPress");
      await press("button", "Save");
    },
  ],
  [
    "Calendar",
    "/calendar",
    async () => {
      await press("button", "Add to this day");
      await screen.findByRole("button", { name: "Good" });
      // The day's entries, which name it too, come after the buttons.
      fireEvent.press(screen.getAllByRole("button", { name: "Iron" })[0]);
    },
  ],
])("a saved medicine button asks about a repeat, by %s", async (_way, address, logDose) => {
  const me = await beforeLaunch(async (ctx) => {
    const tracker = await templateTracker(ctx, "me");
    const { values } = await log(
      ctx,
      tracker,
      { type: "medication", medicine: "Iron" },
      new Date().toISOString(),
    );
    await pinValues(ctx, tracker, values);
    return tracker;
  });
  const ctx = await renderApp(address);
  await logDose();
  await press("button", "Don’t log");
  expect(await entriesOf(ctx, me)).toHaveLength(1);
});
