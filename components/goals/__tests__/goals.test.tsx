import { fireEvent, screen } from "expo-router/testing-library";
import { beforeLaunch, press, renderApp } from "@/__tests__/helpers/renderApp";
import { log, templateTracker } from "@/__tests__/helpers/testContext";

test("a time goal keeps what was chosen when its target is missing, and shows its streak", async () => {
  const me = await beforeLaunch(async (ctx) => {
    const tracker = await templateTracker(ctx, "me");
    await log(ctx, tracker, { type: "workout", duration: 1800 });
    return tracker;
  });
  await renderApp(`/tracker/${me.id}/goals`);
  await press("button", "Add a goal");
  await press("radio", "Workout");
  expect(screen.queryByRole("radio", { name: "Medication" })).toBeNull();
  await press("radio", "Time");
  await press("radio", "Per week");
  await press("button", "Save");
  await screen.findByText("This is required");

  fireEvent.changeText(screen.getByLabelText(/Target.*minutes/), "20");
  await press("button", "Save");
  await screen.findByText("30 min of 20 min this week");
  expect(screen.getByLabelText("The past year: 1 of 1 week")).toBeTruthy();
});
