import * as v from "valibot";
import { loadTracker, METRIC, testContext } from "@/__tests__/helpers/testContext";
import { scheduleSchema } from "@/constants/scheduleSchema";
import { listEntries } from "@/db/entries";
import { listTrackers } from "@/db/trackers";
import { seedDemo, seedTracker } from "@/dev/demo/seed";
import { fieldByKey } from "@/services/trackers/fields";
import { DAY } from "@/utils/time";

const english = { language: "en", region: METRIC };
const entriesOf = (ctx, id) =>
  ctx.db.read((session) => listEntries(session, { id, dayStartHour: 0 }));

test.each([
  ["en", { system: "us", currency: "$" }],
  ["de", METRIC],
])(
  "the demo in %s has three trackers with months of entries up to now",
  async (language, region) => {
    const ctx = await testContext();
    await seedDemo(ctx, { language, region });

    const trackers = await ctx.db.read(listTrackers);
    expect(trackers.map(({ templateKey }) => templateKey)).toEqual(["baby", "car", "me"]);
    for (const { id, schedules } of trackers) {
      const entries = await entriesOf(ctx, id);
      const ends = entries.map((entry) => entry.endedAt ?? entry.occurredAt);
      expect(Math.max(...ends)).toBeLessThanOrEqual(ctx.now());
      expect(Math.max(...ends)).toBeGreaterThan(ctx.now() - 14 * DAY);
      expect(Math.min(...ends)).toBeLessThan(ctx.now() - 90 * DAY);
      expect(v.parse(v.array(scheduleSchema), schedules)).not.toHaveLength(0);
    }
  },
);

test.each(["baby", "car", "me"])("%s can be asked for an exact number of entries", async (key) => {
  const ctx = await testContext();
  const id = await seedTracker(ctx, key, { entries: 2500 }, english);
  expect(await entriesOf(ctx, id)).toHaveLength(2500);
});

test("a seed decides the entries", async () => {
  const ctx = await testContext();
  const timesFor = async (seed) => {
    const id = await seedTracker(ctx, "me", { days: 5 }, { ...english, seed });
    return (await entriesOf(ctx, id)).map(({ occurredAt }) => occurredAt);
  };
  expect(await timesFor(7)).toEqual(await timesFor(7));
  expect(await timesFor(7)).not.toEqual(await timesFor(8));
});

test("the car's odometer never runs backwards", async () => {
  const ctx = await testContext();
  const car = await loadTracker(ctx, await seedTracker(ctx, "car", { days: 730 }, english));
  const { id } = fieldByKey(car.fields, "odometer");
  const readings = (await entriesOf(ctx, car.id)).flatMap(({ values }) => values[id] ?? []);
  expect(readings).toEqual([...readings].sort((a, b) => b - a));
});
