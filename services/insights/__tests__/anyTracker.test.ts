import { log } from "@/__tests__/helpers/testContext";
import { timeAxis, valueAxis } from "@/services/insights/axes";
import { RANGES, recentPeriod } from "@/services/insights/periods";
import { COUNT, DURATION } from "@/services/insights/phrases";
import { isoToDay } from "@/utils/time";
import { byId, newField, pointsOf, report, startCustom, view } from "./helpers";

const at = (day) => `2025-03-${day}T09:00:00+01:00`;

test("values 3 and 1 on one day are a total of 4, from 2 entries", async () => {
  const { ctx, tracker } = await startCustom([newField("cups", "number")]);
  await log(ctx, tracker, { cups: 3 });
  await log(ctx, tracker, { cups: 1 });
  await log(ctx, tracker, { cups: 9 }, undefined, { skipped: true });
  const { summary, sections } = await report(ctx, tracker);
  expect(summary["cups.today"]).toMatchObject({ value: 4, note: "2 entries" });
  expect(pointsOf(sections.cups)).toEqual({ "2025-03-10": [4] });
  expect(pointsOf(sections.entries)).toEqual({ "2025-03-10": [2] });
});

test("totals go by day, week and month, on the day where each entry was logged", async () => {
  const { ctx, tracker } = await startCustom([newField("cups", "number")]);
  await log(ctx, tracker, { cups: 1 }, "2025-02-28T09:00:00+01:00");
  await log(ctx, tracker, { cups: 2 }, "2025-03-01T00:30:00+11:00", { utcOffset: 660 });
  await log(ctx, tracker, { cups: 4 }, at("03"));
  const by = async (step) => pointsOf((await report(ctx, tracker, step)).sections.cups);
  expect(await by("day")).toEqual({ "2025-02-28": [1], "2025-03-01": [2], "2025-03-03": [4] });
  expect(await by("week")).toEqual({ "2025-02-24": [3], "2025-03-03": [4] });
  expect(await by("month")).toEqual({ "2025-02-01": [1], "2025-03-01": [6] });
});

test("a reading's line has a gap on a day with no entry, and keeps a real zero", async () => {
  const { ctx, tracker } = await startCustom([
    newField("level", "number", { aggregate: "reading" }),
  ]);
  await log(ctx, tracker, { level: 5 }, at("08"));
  await log(ctx, tracker, { level: 0 }, at("10"));
  const { chart } = byId((await view(ctx, tracker, "week")).sections).level;
  expect(chart.type).toBe("line");
  expect(chart.points.slice(-3).map(({ values }) => values[0])).toEqual([5, null, 0]);
});

test("each kind has its time since, its share and its part of a total", async () => {
  const { ctx, tracker } = await startCustom([
    newField("meal", "select", { options: ["lunch", "dinner", "snack"] }),
    newField("price", "number"),
    newField("tags", "multiselect", { options: ["out", "late"] }),
  ]);
  await log(ctx, tracker, { meal: "dinner", price: 30, tags: ["out", "late"] }, at("09"));
  await log(ctx, tracker, { meal: "lunch", price: 10, tags: ["out"] }, at("10"));
  await log(ctx, tracker, { meal: "lunch" }, at("11"));
  const { summary, sections } = await report(ctx, tracker);
  const shares = (id) =>
    sections[id].shares.map(({ label, share }) => `${label} ${share.toFixed(2)}`);
  expect([
    summary["since.lunch"].text,
    summary["since.dinner"].text,
    summary["since.snack"],
  ]).toEqual(["3 h ago", "27 h ago", undefined]);
  expect(shares("kinds")).toEqual(["lunch 0.67", "dinner 0.33"]);
  expect(shares("price.byKind")).toEqual(["dinner 0.75", "lunch 0.25"]);
  expect(shares("tags")).toEqual(["out 0.67", "late 0.33"]);
});

test.each(RANGES.filter((range) => range !== "all"))(
  "paging back by %s misses and repeats no day",
  (range) => {
    const calendar = { today: isoToDay("2024-03-31"), weekStart: 0 };
    const [current, previous, earlier] = [0, 1, 2].map((back) =>
      recentPeriod(range, back, calendar),
    );
    expect([current.to, previous.to, earlier.to]).toEqual([
      calendar.today,
      current.from - 1,
      previous.from - 1,
    ]);
  },
);

describe("axes", () => {
  const plotOf = (type, values, measure = COUNT) => ({
    type,
    measure,
    step: "day",
    from: 0,
    to: values.length - 1,
    points: values.map((value, day) => ({ from: day, to: day, values: [value] })),
  });

  test.each([
    ["bars", [3, null, 7], COUNT, [0, 2, 4, 6, 8]],
    ["bars", [1], COUNT, [0, 1]],
    ["bars", [0], COUNT, [0, 1]],
    ["bars", [50_400], DURATION, [0, 5, 10, 15]],
    ["line", [70], COUNT, [60, 65, 70, 75, 80]],
    ["line", [70.5, 72], COUNT, [70.5, 71, 71.5, 72]],
    ["line", [-4, 3], COUNT, [-4, -2, 0, 2, 4]],
  ])("%s of %j have round ticks", (type, values, measure, ticks) => {
    expect(valueAxis(plotOf(type, values, measure)).ticks).toEqual(ticks);
  });

  test("time labels are thinned evenly", () => {
    const { spans } = timeAxis(plotOf("bars", Array(30).fill(1)), () => 4);
    expect(spans.map(({ from }) => from)).toEqual([2, 10, 18, 26]);
  });
});
