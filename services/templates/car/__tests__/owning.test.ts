import { log } from "@/__tests__/helpers/testContext";
import { byId, report, start, view, word } from "@/services/insights/__tests__/helpers";
import { isoToDay } from "@/utils/time";

async function carWith(details, entries, region = undefined) {
  const { ctx, tracker } = await start("car", undefined, region);
  for (const [day, values] of entries) await log(ctx, tracker, values, `${day}T10:00:00+01:00`);
  return [ctx, { ...tracker, details }];
}
const valuesOf = ({ figures }) => Object.values(figures).map(({ value }) => value);
const charge = (odometer, energy, rest = {}) => ({ type: "charge", odometer, energy, ...rest });

test("owning costs the price and everything since the purchase, whatever the range", async () => {
  const details = {
    purchasePrice: 10_000,
    purchaseOdometer: 50_000,
    purchaseDate: isoToDay("2021-03-10"),
  };
  const fill = { type: "fuel", odometer: 80_000, volume: 40, cost: 80 };
  const car = await carWith(details, [
    ["2020-06-01", { type: "service", work: ["brakes"], cost: 999 }],
    ["2022-06-01", { type: "expense", cost: 1920 }],
    ["2025-01-05", fill],
    ["2025-01-05", fill],
  ]);
  const { figures, chart } = byId((await view(...car, "week")).sections).ownership;
  // 12,000 over 30,000 km and 48 months.
  expect(figures.map(({ value }) => value.value)).toEqual([12_000, 0.4, 250]);
  expect(chart.parts.map(({ label, amount }) => [word(label), amount.value])).toEqual([
    ["Purchase", 10_000],
    ["Expense", 1920],
    ["Fuel", 80],
  ]);
});

test("each tire set has the distance of all its times on the car", async () => {
  const fitting = (tireSet, odometer = undefined) => ({
    type: "service",
    work: ["tires"],
    tireSet,
    ...(odometer && { odometer }),
  });
  const car = await carWith(null, [
    ["2023-11-01", fitting("winter", 10_000)],
    ["2024-03-30", { type: "reading", odometer: 14_000 }],
    ["2024-04-01", fitting("Summer")],
    ["2024-11-01", fitting("Winter", 23_000)],
    ["2025-03-01", { type: "reading", odometer: 25_500 }],
  ]);
  const { rows } = (await report(...car)).sections.tires;
  expect(rows.map(({ label, value, note }) => [label, value, note])).toEqual([
    ["Winter", 6500, "On the car since Nov 1, 2024"],
    ["Summer", 9000, "Last fitted on Apr 1, 2024"],
  ]);
});

test("stations are listed by their price over all that was bought there", async () => {
  const fill = (odometer, volume, cost, station) => ({
    type: "fuel",
    odometer,
    volume,
    cost,
    station,
  });
  const car = await carWith(null, [
    ["2025-02-01", fill(100, 10, 20, "Ring")],
    ["2025-02-02", fill(200, 30, 48, "ring")],
    ["2025-02-03", fill(300, 20, 32, "Market")],
  ]);
  const { rows } = (await report(...car)).sections.fuelStations;
  expect(rows.map(({ value }) => value)).toEqual([1.6, 1.7]);
});

test("an electric car asks for charges from the start, and has no Fuel tab", async () => {
  const car = await carWith({ drive: "electric" }, [
    ["2025-03-01", { type: "reading", odometer: 5 }],
  ]);
  expect(Object.keys((await report(...car)).summary)[0]).toBe("energyUse");
  expect((await view(...car, "year")).topics[0]).toBe("charging");
});

test("battery levels correct the energy use, and places have their shares and prices", async () => {
  const car = await carWith(null, [
    [
      "2025-02-01",
      charge(1000, 30, { batteryFrom: 10, batteryTo: 60, chargedAt: "homeCharger", cost: 9 }),
    ],
    [
      "2025-02-05",
      charge(1200, 48, { batteryFrom: 0, batteryTo: 80, chargedAt: "publicCharger", cost: 24 }),
    ],
  ]);
  const { summary, sections } = await report(...car);
  // 78 kWh gave 130 points, so the battery takes 60. Of the 48 charged, 12 are still in it.
  expect(valuesOf(sections.battery)).toEqual([5, 70, 60]);
  expect(summary.energyUse).toMatchObject({ value: 18, unit: "kWh/100 km" });
  expect(valuesOf(sections.chargedAt)).toEqual([0.3, 0.5]);
  expect(sections.chargedAt.shares.map(({ value }) => value)).toEqual([48, 30]);
});

test.each(["us", "uk"])("in the %s, energy use is miles per kWh", async (system) => {
  const charges = [
    ["2025-02-01", charge(1000, 30)],
    ["2025-02-05", charge(1140, 40)],
  ];
  const { summary } = await report(...(await carWith(null, charges, { system, currency: "$" })));
  expect(summary.energyUse).toMatchObject({ value: 3.5, unit: "mi/kWh" });
});

test("a plug-in hybrid has fuel and energy, with energy counted from its first charge on", async () => {
  const fill = (odometer, volume) => ({ type: "fuel", odometer, volume });
  const car = await carWith(null, [
    ["2025-01-01", fill(9000, 40)],
    ["2025-01-20", { type: "charge", energy: 9 }],
    ["2025-02-01", fill(10_000, 40)],
    ["2025-02-05", { type: "charge", energy: 12 }],
    ["2025-02-09", { type: "charge", energy: 13 }],
    ["2025-02-10", fill(10_500, 20)],
  ]);
  const { summary, sections } = await report(...car);
  expect([summary.economy.value, summary.energyUse.value]).toEqual([4, 5]);
  expect(sections.charging.figures.energyUse.value).toBe(5);
});
