import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";
import { beforeLaunch, press, renderApp } from "@/__tests__/helpers/renderApp";
import { loadTracker, log, templateTracker } from "@/__tests__/helpers/testContext";
import { FIELD_DEFAULTS } from "@/constants/model";
import { listTrackers } from "@/db/trackers";
import { deleteEntry } from "@/services/logging/trash";
import { updateTracker } from "@/services/trackers/trackers";

async function type(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

test("a blank tracker is built from a name and a bounded number", async () => {
  const ctx = await renderApp("/new");
  await press("button", /^Blank/);
  await press("button", "Save");
  expect(await screen.findByText("This is required")).toBeOnTheScreen();
  await type("Name", "Scale");
  await press("button", "Add field");
  await type("Label", "Weight");
  await type("Minimum", "600");
  await type("Maximum", "500");
  await press("button", "Done");
  expect(await screen.findByText("The maximum is below the minimum")).toBeOnTheScreen();
  await type("Minimum", "0");
  await press("button", "Done");
  await press("button", "Save");

  await waitFor(() => expect(screen.getPathname()).toMatch(/^\/tracker\//));
  expect(await ctx.db.read(listTrackers)).toMatchObject([
    { name: "Scale", fields: [{ label: "Weight", type: "number", min: 0, max: 500 }] },
  ]);
});

test("a screen reader can move a field, and leaving asks before dropping the change", async () => {
  const car = await beforeLaunch((ctx) => templateTracker(ctx, "car"));
  const ctx = await renderApp(`/builder?trackerId=${car.id}`);
  await press("button", /^Fuel/);
  const handle = await screen.findByRole("button", { name: "Reorder Volume" });
  const up = { nativeEvent: { actionName: "up" } };
  await act(async () => fireEvent(handle, "accessibilityAction", up));
  await press("button", "Cancel");
  await press("button", "Keep editing");
  await press("button", "Done");
  await press("button", "Save");

  await waitFor(() => expect(screen.getPathname()).toBe(`/tracker/${car.id}`));
  const { fields } = await loadTracker(ctx, car.id);
  expect(fields.slice(1, 3).map(({ label }) => label)).toEqual(["Volume", "Odometer"]);
});

test("an entry restored from Recently deleted is back in the calendar", async () => {
  await beforeLaunch(async (ctx) => {
    const baby = await templateTracker(ctx, "baby");
    const entry = await log(ctx, baby, { type: "diaper", diaper: "wet" });
    await deleteEntry(ctx, baby.id, entry.id);
  });
  await renderApp("/trash");
  expect(await screen.findByText("30 days left")).toBeOnTheScreen();
  await press("button", "Restore Baby · Diaper");
  await screen.findByText("Nothing deleted");
  await press("button", "Back");
  await press("tab", "Calendar");

  expect(await screen.findByRole("button", { name: /^Today.*Baby: 1 entry$/ })).toBeOnTheScreen();
  expect(await screen.findByText("Baby · Diaper")).toBeOnTheScreen();
});

test("a field that arrives under a label just added here is shown, and both are saved", async () => {
  const car = await beforeLaunch((ctx) => templateTracker(ctx, "car"));
  const ctx = await renderApp(`/builder?trackerId=${car.id}`);
  await press("button", "Add field");
  await type("Label", "Tread");
  await press("button", "Done");
  const arrived = { ...FIELD_DEFAULTS, id: "arrived", label: "Tread", type: "text" };
  await act(() => updateTracker(ctx, car.id, { ...car, name: "Van", fields: [arrived] }));
  await press("button", "Save");
  await screen.findByText(/^This tracker was also changed on another device/);
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Van");

  await press("button", "Number");
  await type("Label", "Depth");
  await press("button", "Done");
  await press("button", "Save");
  await waitFor(() => expect(screen.getPathname()).toBe(`/tracker/${car.id}`));
  expect(await loadTracker(ctx, car.id)).toMatchObject({
    name: "Van",
    fields: [{ label: "Tread" }, { label: "Depth" }],
  });
});
