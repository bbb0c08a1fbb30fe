import fc from "fast-check";
import { log, valuesOf } from "@/__tests__/helpers/testContext";
import {
  byId,
  editField,
  pointsOf,
  report,
  start,
  view,
  word,
} from "@/services/insights/__tests__/helpers";
import { chooseFigureSetting } from "@/services/insights/figureSettings";
import { entryWarnings } from "@/services/templates/registry";

const on = (day, month = "02") => `2025-${month}-${String(day).padStart(2, "0")}T10:00:00+01:00`;
const fill = (odometer, volume, rest = {}) => ({ type: "fuel", odometer, volume, ...rest });

const FILLS = [
  fill(10_000, 40),
  fill(10_500, 35),
  fill(10_800, 20, { partial: true }),
  fill(11_200, 36),
  fill(12_300, 42, { missed: true }),
  fill(12_900, 39),
  fill(13_300, 10, { partial: true }),
];
const OUTCOMES = ["baseline", 7, "partial", 8, "baseline", 6.5, "partial"];
const outcomes = ({ fills }) => fills.map(({ status, economy }) => economy ?? status);

/** One entry a day from 1 February. */
async function carWith(entries) {
  const { ctx, tracker } = await start("car");
  for (const [index, entry] of entries.entries()) await log(ctx, tracker, entry, on(index + 1));
  return { ctx, tracker, ...(await report(ctx, tracker)) };
}

describe("economy", () => {
  test("the average is 130 L over 1,800 km, in any order of entry, dated or all entered now", () => {
    const orders = fc.shuffledSubarray([...FILLS.keys()], { minLength: FILLS.length });
    const property = fc.asyncProperty(orders, fc.boolean(), async (order, isDated) => {
      const { ctx, tracker } = await start("car");
      for (const index of order) {
        ctx.clock.advance(1000);
        await log(ctx, tracker, FILLS[index], isDated ? on(index + 1) : undefined);
      }
      const { economy, summary, sections } = await report(ctx, tracker);
      expect(outcomes(economy)).toEqual(OUTCOMES);
      for (const average of [
        economy.average,
        summary.economy.value,
        sections.economy.figures.average.value,
      ]) {
        expect(average).toBeCloseTo(13_000 / 1800, 9);
      }
      expect([summary.economy.text, summary.odometer.value]).toEqual([
        "7.22\u00A0L/100 km",
        13_300,
      ]);
    });
    return fc.assert(property, { seed: 5, numRuns: 12 });
  });

  test.each([
    ["km/L", 13.846],
    ["US mpg", 32.568],
    ["UK mpg", 39.113],
  ])("%s is remembered, and is total against total", async (unit, average) => {
    const { ctx, tracker } = await carWith(FILLS);
    await chooseFigureSetting(ctx, "economyUnits", tracker.id, unit);
    const { summary, sections } = await report(ctx, tracker);
    expect(summary.economy).toMatchObject({ unit, value: expect.closeTo(average, 3) });
    expect(sections.economy.figures.best.value).toBeGreaterThan(average);
  });

  test.each([
    ["us", "US mpg"],
    ["uk", "UK mpg"],
  ])("a %s tracker starts in %s", async (system, unit) => {
    const { ctx, tracker } = await start("car", undefined, { system, currency: "$" });
    expect((await report(ctx, tracker)).economy.unit).toBe(unit);
  });

  test("one fill says what it needs", async () => {
    const { summary } = await carWith([fill(10_000, 40)]);
    expect(summary.economy).toMatchObject({ text: null, note: "Needs two full fills in a row." });
  });

  test("a repeated fill is flagged, and neither its fuel nor its cost counts", async () => {
    const twice = fill(10_500, 35, { cost: 70 });
    const { economy, sections } = await carWith([
      fill(10_000, 40),
      twice,
      twice,
      fill(11_000, 40, { cost: 80 }),
    ]);
    expect(outcomes(economy)).toEqual(["baseline", 7, "repeat", 8]);
    expect(sections.costs.figures.total.value).toBe(150);
  });

  test.each([
    [
      "a zero volume",
      [fill(10_000, 40), fill(10_500, 0), fill(11_000, 40)],
      ["baseline", "noVolume", 8],
    ],
    [
      "a first fill that is partial",
      [fill(10_000, 9, { partial: true }), fill(10_500, 35)],
      ["partial", "baseline"],
    ],
    [
      "a top-up at the same odometer",
      [fill(10_000, 40), fill(10_000, 2), fill(10_500, 38)],
      ["baseline", "partial", 8],
    ],
    [
      "a partial fill after a missed one",
      [
        fill(10_000, 40),
        fill(10_900, 9, { partial: true, missed: true }),
        fill(11_200, 30),
        fill(11_700, 40),
      ],
      ["baseline", "partial", "baseline", 8],
    ],
    [
      "a mistyped odometer",
      [
        fill(10_000, 40),
        fill(10_500, 35),
        fill(110_000, 30),
        fill(11_500, 30),
        fill(12_000, 30),
        fill(12_500, 40),
      ],
      ["baseline", 7, "outOfOrder", "outOfOrder", "baseline", 8],
    ],
  ])("%s makes up no figure", async (_, fills, expected) => {
    expect(outcomes((await carWith(fills)).economy)).toEqual(expected);
  });

  test("a range's first tank starts from the fill before the range", async () => {
    const { ctx, tracker } = await start("car");
    await log(ctx, tracker, fill(10_000, 40), on(5, "01"));
    await log(ctx, tracker, fill(10_500, 35), on(8, "03"));
    const { economy } = byId((await view(ctx, tracker, "week")).sections);
    expect(economy.figures[0].value.value).toBe(7);
  });

  test("archiving Partial fill leaves earlier partial fills partial", async () => {
    const { ctx, tracker } = await carWith(FILLS);
    const archived = await editField(ctx, tracker, "partial", { archived: true });
    expect(outcomes((await report(ctx, archived)).economy)).toEqual(OUTCOMES);
  });
});

test("costs add up by month, by category and per distance", async () => {
  const { ctx, tracker } = await start("car");
  await log(ctx, tracker, fill(10_000, 40, { cost: 60 }), on(21, "01"));
  await log(ctx, tracker, { type: "expense", category: "tax", cost: 100 }, on(5));
  await log(ctx, tracker, fill(10_400, 20, { cost: 40 }), on(10));
  await log(
    ctx,
    tracker,
    { type: "service", work: ["oilChange", "tires"], cost: 200, shop: "Ana" },
    on(2, "03"),
  );
  const { summary, sections } = await report(ctx, tracker, "month");
  expect(sections.costs.series).toEqual(["Fuel", "Service", "Expense"]);
  expect(Object.values(pointsOf(sections.costs))).toEqual([
    [60, null, null],
    [40, null, 100],
    [null, 200, null],
  ]);
  expect(Object.values(sections.costs.figures).map(({ value }) => value)).toEqual([400, 0.35, 0.1]);
  expect(sections.costsByCategory.shares.map(({ label, share }) => [label, share])).toEqual([
    ["Service", 0.5],
    ["Fuel", 0.25],
    ["Tax", 0.25],
  ]);
  expect(pointsOf(sections.distance)).toEqual({ "2025-01-01": [200], "2025-02-01": [200] });
  expect(sections.fuelPrice.figures.average.text).toBe("€1.667/L");
  expect(summary.costThisMonth.value).toBe(200);
  expect(sections["service.tires"]).toMatchObject({
    title: "Tires · once",
    rows: [{ note: "€200.00 · Ana" }],
  });
});

test("an electric car leads with its energy use", async () => {
  const charge = (odometer, energy) => ({ type: "charge", odometer, energy, cost: energy / 2 });
  const { summary, sections } = await carWith([
    charge(1000, 50),
    { type: "charge", energy: 30 },
    charge(1400, 42),
  ]);
  expect(Object.values(summary)[0]).toMatchObject({
    id: "energyUse",
    value: 18,
    unit: "kWh/100 km",
  });
  expect(sections.chargingPrice.figures.average.value).toBe(0.5);
  expect(sections.economy).toBeUndefined();
});

describe("warnings", () => {
  async function warningsFor(values, at, isEdit = false) {
    const { ctx, tracker } = await start("car");
    const first = await log(ctx, tracker, fill(10_000, 40), on(1));
    await log(ctx, tracker, { type: "expense", cost: 5 }, on(3));
    await log(ctx, tracker, { type: "reading", odometer: 11_000 }, on(9));
    const entry = {
      id: isEdit ? first.id : undefined,
      occurredAt: Date.parse(at),
      values: valuesOf(tracker, values),
    };
    const warnings = await ctx.db.read((session) => entryWarnings(session, tracker, entry));
    return warnings.map(({ message }) => word(message));
  }

  test.each([
    [fill(10_500, 30), []],
    [fill(9_900, 30), ["This is lower than 10,000\u00A0km, logged earlier on Feb 1, 2025."]],
    [fill(11_001, 30), ["This is higher than 11,000\u00A0km, logged later on Feb 9, 2025."]],
    [fill(10_000, 40), [expect.stringContaining("same odometer, volume and cost")]],
    [{ type: "expense", cost: 1 }, []],
  ])("%j between two readings", async (values, expected) => {
    expect(await warningsFor(values, on(5))).toEqual(expected);
  });

  test("an entry being edited is not its own neighbour", async () => {
    expect(await warningsFor(fill(10_000, 40), on(1), true)).toEqual([]);
  });
});
