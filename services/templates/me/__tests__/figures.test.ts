import { log } from "@/__tests__/helpers/testContext";
import { byId, pointsOf, report, start, view, word } from "@/services/insights/__tests__/helpers";
import { loadMonthDays, moodFieldOf } from "@/services/insights/monthDays";
import { isoToDay } from "@/utils/time";

const at = (day, time = "09:00") => `2025-03-${day}T${time}:00+01:00`;

test("a day's moods average, and a day without one is a gap", async () => {
  const { ctx, tracker } = await start("me");
  for (const [day, mood] of [
    ["08", 2],
    ["08", 5],
    ["10", 4],
  ])
    await log(ctx, tracker, { type: "mood", mood }, at(day));
  await log(ctx, tracker, { type: "water", water: 250 }, at("09"));
  const { points } = byId((await view(ctx, tracker, "week")).sections).mood.chart;
  expect(points.slice(-3).map(({ values }) => values[0])).toEqual([3.5, null, 4]);
  expect((await report(ctx, tracker)).summary["mood.latest"]).toMatchObject({
    text: "Good",
    note: "3 h ago",
  });
  const days = await ctx.db.read((session) =>
    loadMonthDays(session, tracker, isoToDay("2025-03-01"), moodFieldOf(tracker)),
  );
  expect(days.map(({ summary }) => word(summary))).toEqual(["Good · 3.5 of 5", "Good · 4 of 5"]);
});

test("workouts add up by week, without sleep's duration", async () => {
  const { ctx, tracker } = await start("me");
  for (const day of ["03", "09", "10"])
    await log(ctx, tracker, { type: "workout", duration: 1800, distance: 5 }, at(day));
  await log(ctx, tracker, { type: "sleep", duration: 28_800 }, at("05", "23:00"));
  const { workoutTime, workoutDistance } = byId((await view(ctx, tracker, "month")).sections);
  expect(workoutTime.chart.points.slice(-2).map(({ values }) => values[0])).toEqual([3600, 1800]);
  expect(workoutDistance.chart.points.slice(-2).map(({ values }) => values[0])).toEqual([10, 5]);
});

test("the best load is per exercise, however its name was typed", async () => {
  const { ctx, tracker } = await start("me");
  for (const [exercise, load, reps] of [
    ["Squat", 80, 5],
    ["squat ", 80, 8],
    ["SQUAT", 70, 12],
    ["Bench", 50, 5],
  ]) {
    await log(ctx, tracker, { type: "strength", exercise, load, reps });
  }
  const { rows } = (await report(ctx, tracker)).sections.bestLoads;
  expect(rows.map(({ id, value, note }) => [id, value, note])).toEqual([
    ["bench", 50, "5 reps · Mar 10, 2025"],
    ["squat", 80, "8 reps · Mar 10, 2025"],
  ]);
});

test("nights that begin before and after midnight each count on the day of waking", async () => {
  const { ctx, tracker } = await start("me");
  await log(ctx, tracker, { type: "sleep", duration: 25_200 }, at("08", "00:30"));
  await log(ctx, tracker, { type: "sleep", duration: 28_800 }, at("08", "23:00"));
  expect(pointsOf((await report(ctx, tracker)).sections.sleep)).toEqual({
    "2025-03-08": [25_200],
    "2025-03-09": [28_800],
  });
});

test("water is today's total; weight and blood pressure are the last reading", async () => {
  const { ctx, tracker } = await start("me");
  for (const day of ["09", "10", "10"])
    await log(ctx, tracker, { type: "water", water: 250 }, at(day));
  for (const [day, weight] of [
    ["01", 71],
    ["08", 70.4],
  ])
    await log(ctx, tracker, { type: "weight", weight }, at(day));
  await log(ctx, tracker, { type: "bloodPressure", systolic: 120, diastolic: 80 }, at("02"));
  const { summary, sections } = await report(ctx, tracker);
  expect(Object.values(summary).map(({ text }) => text)).toEqual([
    "500\u00A0ml",
    "70.4\u00A0kg",
    "120/80",
  ]);
  expect(pointsOf(sections.bloodPressure)).toEqual({ "2025-03-02": [120, 80] });
});
