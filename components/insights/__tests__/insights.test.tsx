import { fireEvent, screen } from "expo-router/testing-library";
import { beforeLaunch, press, renderApp } from "@/__tests__/helpers/renderApp";
import { log, templateTracker } from "@/__tests__/helpers/testContext";
import { DAY } from "@/utils/time";

const daysAgo = (ctx, days) => new Date(ctx.now() - days * DAY).toISOString();

const HIDDEN = { includeHiddenElements: true };

test("a car's economy leads its screen, and Insights draws it in the chosen unit", async () => {
  const car = await beforeLaunch(async (ctx) => {
    const tracker = await templateTracker(ctx, "car");
    for (const [days, odometer, volume] of [
      [200, 10_000, 40],
      [190, 10_500, 35],
      [1, 11_000, 45],
    ]) {
      await log(
        ctx,
        tracker,
        { type: "fuel", odometer, volume, cost: 2 * volume },
        daysAgo(ctx, days),
      );
    }
    return tracker;
  });
  await renderApp(`/tracker/${car.id}`);
  await screen.findByText("8 L/100 km");
  await press("button", "Insights");
  await press("radio", "km/L");
  await screen.findByText("12.5 km/L");

  await press("tab", "Costs");
  await screen.findAllByText("€240.00");
  const [area] = screen.getAllByTestId("chart-touch-area", HIDDEN);
  fireEvent(area, "layout", { nativeEvent: { layout: { width: 240 } } });
  fireEvent(area, "responderGrant", { nativeEvent: { locationX: 1, locationY: 1 } });
  await screen.findByText("Nothing logged");
  await press("button", "Show Costs as a list");
  await screen.findByText("Fuel €90.00");
});

test("Insights of an empty tracker says what to do", async () => {
  const baby = await beforeLaunch((ctx) => templateTracker(ctx, "baby"));
  await renderApp(`/tracker/${baby.id}/insights`);
  await screen.findByText("Nothing to show yet");
  expect(screen.getByRole("button", { name: "Add an entry" })).toBeOnTheScreen();
});
