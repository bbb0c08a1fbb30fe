import { log } from "@/__tests__/helpers/testContext";
import { byId, pointsOf, report, start, view, word } from "@/services/insights/__tests__/helpers";

const at = (day, time = "09:00") => `2025-${day}T${time}:00+01:00`;
const HOUR = 3600;
const texts = ({ figures }) =>
  Object.fromEntries(figures.map(({ id, value, note = "" }) => [id, word([value, note])]));

describe("a symptom", () => {
  async function migraines(firstUse, range = "month") {
    const { ctx, tracker } = await start("me");
    await log(ctx, tracker, { type: "water", water: 250 }, at(firstUse));
    const migraine = (day, time, values) =>
      day >= firstUse &&
      log(ctx, tracker, { type: "symptom", symptom: "Migraine", ...values }, at(day, time));
    await migraine("01-20", "09:00", { severity: 5 });
    await migraine("02-20", "22:00", { severity: 4, duration: 10 * HOUR, triggers: ["stress"] });
    await migraine("03-05", "08:00", { severity: 2, duration: 2 * HOUR, helped: ["resting"] });
    await migraine("03-05", "20:00", {
      symptom: "migraine",
      severity: 3,
      duration: 4 * HOUR,
      triggers: ["stress", "weather"],
    });
    return byId((await view(ctx, tracker, range)).sections);
  }

  test("counts each day that it touched once, and is set against the month before", async () => {
    const sections = await migraines("01-01");
    // 20 and 21 February, and 5 March, which ends at midnight.
    expect(texts(sections["symptom.migraine"])).toEqual({
      daysAMonth: "3 · 3 of 30 days",
      trend: "More days · 3 in the last 30 days, 1 in the 30 before",
      severity: "3 of 5 · Worst: 4 of 5",
      length: expect.stringMatching(/^4\sh$/),
    });
    const shares = (id) => sections[id].chart.parts.map(({ label, share }) => [label, share]);
    expect(shares("triggers.migraine")).toEqual([
      ["Stress", 2 / 3],
      ["Weather", 1 / 3],
    ]);
    expect(shares("helped.migraine")).toEqual([["Rest", 1 / 3]]);
  });

  test("has days a month only for the time that the tracker was in use", async () => {
    // 4 days in the 69 from 1 January: 4 × 30 ÷ 69 = 1.74.
    const year = await migraines("01-01", "year");
    expect(texts(year["symptom.migraine"]).daysAMonth).toBe("1.7 · 4 of 69 days");
    const { days, daysAMonth, trend } = texts((await migraines("03-01"))["symptom.migraine"]);
    expect([days, daysAMonth, trend]).toEqual(["1 · 1 of 10 days", undefined, undefined]);
  });
});

test("the weight trend weighs each day by its age, whatever the range", async () => {
  const { ctx, tracker } = await start("me");
  for (const [day, weight] of [
    ["03-03", 80],
    ["03-04", 79],
    ["03-10", 78],
  ])
    await log(ctx, tracker, { type: "weight", weight }, at(day));
  const section = (await report(ctx, tracker)).sections["weight.weight"];
  // (80 × 0.9 + 79) ÷ 1.9 = 79.47, and (80 × 0.478 + 79 × 0.531 + 78) ÷ 2.010 = 78.74.
  expect(pointsOf(section)).toEqual({
    "2025-03-03": [80, 80],
    "2025-03-04": [79, 79.47],
    "2025-03-10": [78, 78.74],
  });
  // The line through (0, 80), (1, 79) and (7, 78) falls 7 ÷ 28.67 a day.
  expect(section.figures.perWeek.value).toBe(-1.71);
  const week = byId(byId((await view(ctx, tracker, "week")).sections)["weight.weight"].figures);
  expect([week.trend.value.value, week.perWeek]).toEqual([78.7, undefined]);
});

test("blood pressure is averaged by morning and evening, by the clock where it was taken", async () => {
  const { ctx, tracker } = await start("me");
  for (const [when, systolic, diastolic] of [
    [at("03-07", "04:00"), 130, 84],
    [at("03-08", "11:59"), 134, 88],
    [at("03-08", "12:00"), 150, 95],
    [at("03-08", "17:00"), 120, 78],
    [at("03-09", "00:30"), 116, 74],
  ])
    await log(ctx, tracker, { type: "bloodPressure", systolic, diastolic }, when);
  const { bloodPressure } = byId((await view(ctx, tracker, "week")).sections);
  expect(texts(bloodPressure)).toMatchObject({
    average: "130/84",
    morning: "132/86 · 2 readings",
    evening: "118/76 · 2 readings",
  });
});
