import { valuesOf } from "@/__tests__/helpers/testContext";
import { report, start } from "@/services/insights/__tests__/helpers";
import { insertEntries } from "@/services/logging/entries";
import { DAY, HOUR, isoToDay } from "@/utils/time";

const DAYS = 700;

test("a history that is sorted in many parts is still in the order driven, and has no repeats", async () => {
  const { ctx, tracker } = await start("car");
  const drafts = [];
  for (let day = 0; day < DAYS; day++) {
    // Each odd day is logged so far east that it comes before the day that it follows.
    const [hour, zone] = day % 2 ? [1, 14] : [22, -12];
    const occurredAt = (isoToDay("2020-01-01") + day) * DAY + (hour - zone) * HOUR;
    const fill = (km) => ({ type: "fuel", odometer: 1000 * day + km, volume: 30, cost: 50 });
    for (const values of [fill(1000), { type: "expense", cost: 1 }, fill(500), fill(1000)]) {
      drafts.push({ occurredAt, utcOffset: zone * 60, values: valuesOf(tracker, values) });
    }
  }
  await ctx.db.write((tx) => insertEntries(tx, tracker.id, drafts));
  const { economy, costs, distance } = (await report(ctx, tracker)).sections;
  expect([economy.figures.best.value, economy.figures.worst.value]).toEqual([6, 6]);
  expect(economy.note).toMatch(/1,?399/);
  expect(costs.figures.total.value).toBe(DAYS * 101);
  expect(distance.figures.total.value).toBe(DAYS * 1000 - 500);
});
