import { loadTracker, log, templateTracker, testContext } from "@/__tests__/helpers/testContext";
import { countEntriesByDay, listDayEntries } from "@/db/calendar";
import { deleteEntry } from "@/services/logging/trash";
import { updateTracker } from "@/services/trackers/trackers";
import { monthOf } from "@/utils/months";
import { dayToIso, isoToDay } from "@/utils/time";

const WET = { type: "diaper", diaper: "wet" };
const MARCH = monthOf(isoToDay("2025-03-01"));

async function countsOf(ctx, trackers) {
  const counts = await ctx.db.read((session) => countEntriesByDay(session, trackers, MARCH));
  return Object.fromEntries(
    [...counts].map(([day, found]) => [
      dayToIso(day),
      found.map(({ tracker, count }) => `${tracker.name} ${count}`),
    ]),
  );
}

test("each tracker is counted on the day that its entries' own clocks read", async () => {
  const ctx = await testContext();
  const [baby, me] = [await templateTracker(ctx, "baby"), await templateTracker(ctx, "me")];
  await log(ctx, baby, WET, "2025-02-28T23:59:00+01:00");
  await log(ctx, baby, WET, "2025-03-01T00:30:00+11:00", { utcOffset: 660 });
  await log(ctx, baby, WET, "2025-03-01T23:59:00+01:00");
  await log(ctx, me, { type: "mood", mood: 4 }, "2025-03-01T09:00:00+01:00");
  const deleted = await log(ctx, baby, WET, "2025-03-02T10:00:00+01:00");
  await deleteEntry(ctx, baby.id, deleted.id);

  expect(await countsOf(ctx, [baby, me])).toEqual({ "2025-03-01": ["Baby 2", "Me 1"] });
});

test("the small hours belong to the day before when a tracker's day starts later", async () => {
  const ctx = await testContext();
  const made = await templateTracker(ctx, "baby");
  await updateTracker(ctx, made.id, { ...made, dayStartHour: 3 });
  const baby = await loadTracker(ctx, made.id);
  await log(ctx, baby, WET, "2025-03-01T02:59:00+01:00");
  await log(ctx, baby, WET, "2025-03-05T02:59:00+01:00");
  await log(ctx, baby, WET, "2025-03-05T03:00:00+01:00");

  expect(await countsOf(ctx, [baby])).toEqual({
    "2025-03-04": ["Baby 1"],
    "2025-03-05": ["Baby 1"],
  });
});

test("a day's entries are merged across trackers, newest first, a page at a time", async () => {
  const ctx = await testContext();
  const [baby, me] = [await templateTracker(ctx, "baby"), await templateTracker(ctx, "me")];
  await log(ctx, baby, WET, "2025-03-01T08:00:00+01:00");
  await log(ctx, me, { type: "mood", mood: 4 }, "2025-03-01T09:00:00+01:00");
  await log(ctx, baby, WET, "2025-03-01T10:00:00+01:00");
  await log(ctx, baby, WET, "2025-03-02T10:00:00+01:00");
  const page = async (limit) => {
    const found = await ctx.db.read((s) => listDayEntries(s, [baby, me], MARCH.from, limit));
    return [found.rows.map(({ tracker }) => tracker.name), found.hasMore];
  };

  expect(await page(2)).toEqual([["Baby", "Me"], true]);
  expect(await page(3)).toEqual([["Baby", "Me", "Baby"], false]);
});
