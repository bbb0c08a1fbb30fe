import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";
import { AppState } from "react-native";
import { beforeLaunch, press, renderApp } from "@/__tests__/helpers/renderApp";
import { log, templateTracker } from "@/__tests__/helpers/testContext";
import { listEntries } from "@/db/entries";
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
  ["Home", () => "/"],
  ["the editor's own address", ({ id }) => `/tracker/${id}/entry`],
])("a draft comes back after the app was ended and opens at %s", async (_place, address) => {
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
  // A killed app runs no clean-up, so nothing more may reach its database.
  await ctx.db.close();
  screen.unmount();

  await renderApp(address(baby));
  await waitFor(() => expect(screen.getByLabelText("Note")).toHaveDisplayValue("half typed"));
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
