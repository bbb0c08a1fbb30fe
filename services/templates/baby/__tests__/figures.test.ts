import fc from "fast-check";
import { log, valuesOf } from "@/__tests__/helpers/testContext";
import {
  byId,
  edit,
  editField,
  newField,
  pointsOf,
  report,
  start,
  view,
} from "@/services/insights/__tests__/helpers";
import { splitSleeps } from "@/services/templates/baby/sleep";
import { pauseTimer, startTimer } from "@/services/timers/timers";
import { sum } from "@/utils/numbers";
import { dayOf, HOUR, MINUTE, momentAt, startOfDay } from "@/utils/time";

const hours = (count) => count * 3600;
const at = (time, day = "10") => `2025-03-${day}T${time}:00+01:00`;
const sleep = (length) => ({ type: "sleep", duration: hours(length) });

describe("feeds", () => {
  test("bottles either side of midnight share a day that starts at 03:00", async () => {
    const { ctx, tracker: created } = await start("baby", at("00:30"));
    const tracker = await edit(ctx, created, { dayStartHour: 3 });
    await log(ctx, tracker, { type: "bottle", amount: 90 }, at("23:50", "09"));
    await log(ctx, tracker, { type: "bottle", amount: 60 }, at("00:10"));
    const { summary, sections } = await report(ctx, tracker);
    expect(pointsOf(sections["bottle.amount"])).toEqual({ "2025-03-09": [150] });
    expect(summary.feedsToday).toMatchObject({ value: 2, note: "150\u00A0ml by bottle" });
  });

  test("a bottle is the last feed and does not change the next side", async () => {
    const { ctx, tracker } = await start("baby");
    await log(
      ctx,
      tracker,
      { type: "breastfeed", left: 600, right: 300, lastSide: "left" },
      at("06:00"),
    );
    expect((await report(ctx, tracker)).summary.nextSide.text).toBe("Right");
    await log(
      ctx,
      tracker,
      { type: "breastfeed", left: 600, right: 300, lastSide: "right" },
      at("09:00"),
    );
    expect((await report(ctx, tracker)).summary.lastFeed.value).toBe(hours(3));
    await log(ctx, tracker, { type: "bottle", amount: 60 }, at("11:00"));
    const { summary } = await report(ctx, tracker);
    expect(summary.nextSide.text).toBe("Left");
    expect(summary.lastFeed).toMatchObject({ value: hours(1), note: "Bottle · 11:00" });
  });

  test("bottles in two units add up, and pumping is not a feed", async () => {
    const { ctx, tracker: inOunces } = await start("baby", undefined, {
      system: "us",
      currency: "$",
    });
    await log(ctx, inOunces, { type: "bottle", amount: 4 }, at("08:00"));
    expect((await report(ctx, inOunces)).sections["bottle.amount"].figures.total.text).toBe(
      "4\u00A0fl oz",
    );
    const tracker = await editField(ctx, inOunces, "amount", { unit: "ml" });
    await log(ctx, tracker, { type: "bottle", amount: 60 }, at("10:00"));
    await log(ctx, tracker, { type: "pump", amount: 100 }, at("11:00"));
    const { summary, sections } = await report(ctx, tracker);
    expect(summary.feedsToday).toMatchObject({ value: 2, note: "178.3\u00A0ml by bottle" });
    expect(sections.pumping.figures.total.value).toBe(100);
  });

  test("solids have their own figures, and are no feed", async () => {
    const { ctx, tracker } = await start("baby");
    await log(ctx, tracker, { type: "bottle", amount: 60 }, at("06:00"));
    await log(ctx, tracker, { type: "bottle", amount: 60 }, at("09:00"));
    await log(ctx, tracker, { type: "solids", food: "Pear" }, at("10:00"));
    const { summary, sections } = await report(ctx, tracker);
    expect(summary.lastFeed.value).toBe(hours(3));
    expect(summary.feedsToday.value).toBe(2);
    expect(sections.feeds.figures.betweenFeeds.value).toBe(hours(3));
    expect(summary["since.solids"].value).toBe(hours(2));
    expect(sections.solids.title).toBe("Solids per day");
    expect(pointsOf(sections.solids)).toEqual({ "2025-03-10": [1] });
  });

  test("a feed dated tomorrow is not the last feed", async () => {
    const { ctx, tracker } = await start("baby");
    await log(ctx, tracker, { type: "bottle", amount: 60 }, at("08:00", "11"));
    expect((await report(ctx, tracker)).summary).toEqual({
      lastFeed: expect.objectContaining({ text: null, note: "Log a feed to see the time since." }),
    });
  });

  test("a breastfeed counts from when its timer started", async () => {
    const { ctx, tracker } = await start("baby");
    await log(ctx, tracker, { type: "bottle", amount: 60 }, at("08:00"));
    await startTimer(ctx, tracker.id, valuesOf(tracker, { type: "breastfeed" }));
    ctx.clock.advance(5 * MINUTE);
    const { summary } = await report(ctx, tracker);
    expect([summary.lastFeed.value, summary.nextSide.text, summary.feedsToday.value]).toEqual([
      300,
      "Right",
      2,
    ]);
  });

  test("the daily average leaves out today and days with nothing logged", async () => {
    const { ctx, tracker } = await start("baby");
    for (const day of ["05", "05", "08", "08", "08", "08", "10"]) {
      await log(ctx, tracker, { type: "bottle", amount: 60 }, at("08:00", day));
    }
    expect((await report(ctx, tracker)).sections.feeds.figures.average.value).toBe(3);
  });
});

test("a mixed diaper counts as wet and as dirty", async () => {
  const { ctx, tracker } = await start("baby");
  for (const diaper of ["wet", "wet", "dirty", "mixed", "dry"])
    await log(ctx, tracker, { type: "diaper", diaper });
  const { summary, sections } = await report(ctx, tracker);
  expect(summary.diapersToday.text).toBe("3 wet · 2 dirty");
  expect(Object.values(sections.diapers.figures).map(({ value }) => value)).toEqual([5, 3, 2]);
});

describe("sleep", () => {
  test("22:00 to 06:00 is 2 h on the first day and 6 h on the second", async () => {
    const { ctx, tracker } = await start("baby");
    await log(ctx, tracker, sleep(8), at("22:00", "09"));
    const { summary, sections } = await report(ctx, tracker);
    expect(pointsOf(sections.sleep)).toEqual({
      "2025-03-09": [hours(2)],
      "2025-03-10": [hours(6)],
    });
    expect(sections.entries.figures.total.value).toBe(1);
    expect([summary.sleepToday.value, summary.awake.value]).toEqual([hours(6), hours(6)]);
  });

  test("the night that the clocks go back lasts 9 h and still ends at 06:00 in the rhythm", async () => {
    const { ctx, tracker } = await start("baby", "2024-10-27T12:00:00+01:00");
    await log(ctx, tracker, sleep(9), "2024-10-26T22:00:00+02:00");
    expect(Object.values(pointsOf((await report(ctx, tracker)).sections.sleep))).toEqual([
      [hours(2)],
      [hours(7)],
    ]);
    const [today] = byId((await view(ctx, tracker, "week")).sections).rhythm.chart.rows;
    expect(today.marks).toEqual([
      { activity: "night", from: Date.UTC(2024, 9, 27), to: Date.UTC(2024, 9, 27, 6) },
    ]);
  });

  test("a nap starts from 06:00 to before 18:00", async () => {
    const { ctx, tracker } = await start("baby", at("23:00"));
    for (const [time, duration] of [
      ["05:59", 1],
      ["06:00", 20],
      ["17:59", 30],
      ["18:00", 4],
    ]) {
      await log(ctx, tracker, { type: "sleep", duration }, at(time));
    }
    const { sleep: section } = (await report(ctx, tracker)).sections;
    expect(section.series).toEqual(["Night", "Naps"]);
    expect(section.points[0].values).toEqual([5, 50]);
  });

  test("time that two sleeps share counts once, and waking is the later end", async () => {
    const { ctx, tracker } = await start("baby");
    await log(ctx, tracker, sleep(3), at("08:00"));
    await log(ctx, tracker, sleep(1), at("09:00"));
    const { summary } = await report(ctx, tracker);
    expect([summary.sleepToday.value, summary.awake.value]).toEqual([hours(3), hours(1)]);
  });

  test("a sleep that began before the range counts within it", async () => {
    const { ctx, tracker } = await start("baby");
    await log(ctx, tracker, sleep(8), at("22:00", "03"));
    const { points } = byId((await view(ctx, tracker, "week")).sections).sleep.chart;
    expect(points.map(({ values }) => values[0])).toEqual([hours(6), ...Array(6).fill(null)]);
  });

  test("a running timer is sleep so far, and a paused one is time awake", async () => {
    const { ctx, tracker } = await start("baby");
    await log(ctx, tracker, sleep(1), at("08:00"));
    const timer = await startTimer(ctx, tracker.id, valuesOf(tracker, { type: "sleep" }));
    ctx.clock.advance(HOUR / 2);
    const asleep = (await report(ctx, tracker)).summary;
    expect([asleep.asleep.value, asleep.sleepToday.value, asleep.awake]).toEqual([
      1800,
      5400,
      undefined,
    ]);
    await pauseTimer(ctx, timer);
    ctx.clock.advance(10 * MINUTE);
    const paused = (await report(ctx, tracker)).summary;
    expect([paused.awake.value, paused.sleepToday.value]).toEqual([600, 5400]);
  });

  test("time awake is in whole minutes", async () => {
    const { ctx, tracker } = await start("baby");
    await log(ctx, tracker, sleep(1), at("10:55"));
    ctx.clock.advance(40_000);
    expect((await report(ctx, tracker)).summary.awake.text).toBe("5 min");
  });

  test("a sleep with no duration gives no time awake and no total", async () => {
    const { ctx, tracker } = await start("baby");
    await log(ctx, tracker, { type: "sleep" }, at("11:00"));
    expect(Object.keys((await report(ctx, tracker)).summary)).toEqual(["lastFeed", "lastSleep"]);
  });

  test("the pieces add up to the sleep logged, each within its day, across clock changes", () => {
    const duration = newField("duration", "duration");
    const seconds = (most) => fc.integer({ min: 0, max: hours(most) });
    const stretches = fc.array(
      fc.record({ awake: seconds(10), asleep: seconds(30), paused: seconds(1) }),
      { minLength: 1, maxLength: 8 },
    );
    const firstDays = fc.constantFrom("2024-10-25T12:00:00Z", "2025-03-28T12:00:00Z");
    const property = fc.property(
      firstDays,
      fc.integer({ min: 0, max: 23 }),
      stretches,
      (first, dayStart, logged) => {
        let endedAt = Date.parse(first);
        const sleeps = logged.map(({ awake, asleep, paused }) => {
          const moment = momentAt(endedAt + awake * 1000);
          endedAt = moment.occurredAt + (asleep + paused) * 1000;
          return { ...moment, endedAt, day: dayOf(moment, dayStart), values: { duration: asleep } };
        });
        const pieces = splitSleeps(sleeps, duration, dayStart);
        expect(sum(pieces.map((piece) => piece.seconds))).toBeCloseTo(
          sum(logged.map(({ asleep }) => asleep)),
          5,
        );
        for (const { day } of pieces) {
          const total = sum(
            pieces.filter((piece) => piece.day === day).map((piece) => piece.seconds),
          );
          const length = (startOfDay(day + 1, dayStart) - startOfDay(day, dayStart)) / 1000;
          expect(total).toBeLessThanOrEqual(length + 1e-6);
        }
      },
    );
    fc.assert(property, { seed: 3, numRuns: 400 });
  });
});

test("growth lines reach back past the range and skip entries without that measure", async () => {
  const { ctx, tracker } = await start("baby");
  await log(ctx, tracker, { type: "growth", weight: 3.4, length: 50 }, "2025-01-05T10:00:00+01:00");
  await log(ctx, tracker, { type: "growth", weight: 4.1 }, "2025-02-05T10:00:00+01:00");
  const sections = byId((await view(ctx, tracker, "week")).sections);
  expect(sections["growth.weight"].chart.points.map(({ values }) => values)).toEqual([
    [3.4],
    [4.1],
  ]);
  expect(sections["growth.length"].chart.points).toHaveLength(1);
  expect(sections["growth.head"]).toBeUndefined();
});
