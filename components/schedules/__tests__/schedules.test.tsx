import { fireEvent, screen, waitFor } from "expo-router/testing-library";
import { beforeLaunch, press, renderApp } from "@/__tests__/helpers/renderApp";
import { loadTracker, templateTracker, valuesOf } from "@/__tests__/helpers/testContext";
import { listEntries } from "@/db/entries";
import { saveSchedule } from "@/services/schedules/save";
import { fieldByKey } from "@/services/trackers/fields";

const withIronSchedule = (role) =>
  beforeLaunch(async (ctx) => {
    const me = await templateTracker(ctx, "me");
    const is = (key, value) => ({ fieldId: fieldByKey(me.fields, key).id, anyOf: [value] });
    await saveSchedule(ctx, me.id, {
      id: "iron",
      label: "",
      match: [is("type", "medication"), is("medicine", "Iron")],
      values: valuesOf(me, { dose: 20, doseUnit: "mg" }),
      rule: { type: "interval", hours: 8, regular: true },
    });
    await ctx.db.write((tx) => tx.query("update trackers set role = ?", [role]));
    return me;
  });

test("the editor says what is missing, keeps what was typed, and saves a medicine", async () => {
  const me = await beforeLaunch((ctx) => templateTracker(ctx, "me"));
  const ctx = await renderApp(`/tracker/${me.id}/schedules`);
  await press("button", /^Medicine/);
  await press("radio", "Regularly");
  fireEvent.changeText(await screen.findByLabelText("Dose"), "2,5");
  await press("button", "Add a time");
  await press("button", "Save");
  await screen.findByText("This is required");

  fireEvent.changeText(screen.getByLabelText("Medicine"), "Syrup");
  await press("button", "Save");
  await press("button", "Not now");
  await screen.findByText("Syrup · 2.5");
  const { schedules } = await loadTracker(ctx, me.id);
  expect(schedules).toMatchObject([{ rule: { type: "daily", times: [480, 1200] } }]);
});

test("an editor's double tap on Home logs one dose", async () => {
  const me = await withIronSchedule("editor");
  const ctx = await renderApp("/");
  const take = await screen.findByRole("button", { name: "Take Iron" });
  fireEvent.press(take);
  fireEvent.press(take);
  await screen.findByText(/^Next: /);
  await waitFor(() => expect(screen.queryByRole("button", { name: "Take Iron" })).toBeNull());
  const dose = valuesOf(me, { type: "medication", medicine: "Iron", dose: 20, doseUnit: "mg" });
  expect(await ctx.db.read((session) => listEntries(session, me))).toMatchObject([
    { values: dose },
  ]);
});

test("a viewer sees what is due, and has no button to log or change it", async () => {
  await withIronSchedule("viewer");
  await renderApp("/");
  await screen.findByText("Not logged yet");
  expect(screen.queryByRole("button", { name: /Iron/ })).toBeNull();
  await press("button", /^Me/);
  await press("button", /^Schedules/);
  await screen.findByText("Only the tracker’s owner can change its schedules.");
  expect(screen.queryByRole("button", { name: /Iron|Medicine/ })).toBeNull();
});
