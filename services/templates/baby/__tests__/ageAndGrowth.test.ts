import { log } from "@/__tests__/helpers/testContext";
import { byId, pointsOf, report, start, view, word } from "@/services/insights/__tests__/helpers";
import { timeAxis } from "@/services/insights/axes";
import { TEMPLATES } from "@/services/templates/registry";
import { isoToDay } from "@/utils/time";

const ageText = (birth, today, due = undefined) => {
  const details = { birthDate: isoToDay(birth), ...(due && { dueDate: isoToDay(due) }) };
  const phrase = TEMPLATES.baby.subtitle({ details }, isoToDay(today));
  return phrase && word(phrase);
};

test.each([
  ["2025-03-11", "2025-03-10", null],
  ["2025-03-10", "2025-03-10", "0 days"],
  ["2025-02-25", "2025-03-10", "13 days"],
  ["2025-02-24", "2025-03-10", "2 weeks"],
  ["2025-01-01", "2025-03-10", "9 weeks, 5 days"],
  ["2024-10-31", "2025-02-28", "4 months"],
  ["2024-10-31", "2025-03-01", "4 months, 1 day"],
  ["2023-03-11", "2025-03-10", "23 months, 27 days"],
  ["2022-01-10", "2025-03-10", "3 years, 2 months"],
])("born on %s, the age on %s is %s", (birth, today, text) => {
  expect(ageText(birth, today)).toBe(text);
});

test("the age is corrected for a birth at least a week early, from the due date on", () => {
  const early = (due) => ageText("2025-01-01", "2025-03-10", due);
  expect(early("2025-02-12")).toBe("9 wk · 3 wk corrected");
  expect(ageText("2024-07-01", "2025-03-10", "2024-09-01")).toBe("8 mo · 6 mo corrected");
  for (const due of ["2025-01-07", "2024-12-20", "2025-03-11"]) {
    expect(early(due)).toBe("9 weeks, 5 days");
  }
});

test("a birth date that another device garbled gives no age", () => {
  for (const birthDate of ["soon", 1e12, -1e12]) {
    expect(TEMPLATES.baby.subtitle({ details: { birthDate } }, 20_000)).toBeNull();
  }
});

async function weighed(details, weights, region = undefined) {
  const { ctx, tracker } = await start("baby", undefined, region);
  for (const [day, weight] of Object.entries(weights)) {
    await log(ctx, tracker, { type: "growth", weight }, `2025-${day}T09:00:00+01:00`);
  }
  return { ctx, tracker: { ...tracker, details } };
}
const born = { birthDate: isoToDay("2025-02-01"), birthWeight: 3.2 };

test("weight is drawn by age from the birth weight, with its gain per week", async () => {
  const { ctx, tracker } = await weighed(born, { "02-22": 3.6, "03-05": 3.95, "03-08": 4 });
  const card = (await report(ctx, tracker)).sections["growth.weight"];
  // 5 March is too recent, so it is 400 g in the 14 days since 22 February.
  expect(card.figures.gainPerWeek).toMatchObject({ value: 200, unit: "g" });
  expect(card.figures.fromBirth).toMatchObject({ value: 0.8, note: "+25\u00A0%" });
  expect(pointsOf(card)["2025-02-01"]).toEqual([3.2]);

  const { chart } = byId((await view(ctx, tracker, "week")).sections)["growth.weight"];
  const ticks = timeAxis(chart, () => 5).spans;
  expect(ticks.map(({ label }) => word(label))).toEqual(["Birth", "2 wk", "4 wk"]);
  expect(word(chart.points.at(-1).label)).toBe("5 weeks");
});

test("a newborn's loss counts from a weight logged on the day of birth", async () => {
  const { ctx, tracker } = await weighed(
    { birthDate: born.birthDate },
    { "02-01": 3.5, "02-04": 3.29 },
  );
  const { figures } = (await report(ctx, tracker)).sections["growth.weight"];
  expect(figures.fromBirth).toMatchObject({ value: -0.21, note: "-6\u00A0%" });
  expect(figures.gainPerWeek).toBeUndefined();
});

test("pounds gain in ounces", async () => {
  const us = { system: "us", currency: "$" };
  const { ctx, tracker } = await weighed(null, { "02-22": 8, "03-08": 9 }, us);
  const { figures } = (await report(ctx, tracker)).sections["growth.weight"];
  expect(figures.gainPerWeek).toMatchObject({ value: 8, unit: "oz" });
});

test("foods keep their first day and reactions, and milestones the age, whatever the range", async () => {
  const { ctx, tracker } = await weighed(born, {});
  const note = (values, day) => log(ctx, tracker, values, `2025-${day}T12:00:00+01:00`);
  await note({ type: "solids", food: "Pear", reaction: ["liked"] }, "02-10");
  await note({ type: "solids", food: "egg, pear ", reaction: ["rash"] }, "02-12");
  await note({ type: "milestone", milestone: "Smile" }, "02-22");
  await note({ type: "vaccination", vaccine: "Hep B" }, "02-02");
  const cards = byId((await view(ctx, tracker, "week")).sections);
  const rows = (id) =>
    cards[id].chart.rows.map(({ label, value, note }) => word([label, value, note]));
  expect(rows("foods")).toEqual([
    "egg · Feb 12, 2025 · 1 meal · Rash (once)",
    "Pear · Feb 10, 2025 · 2 meals · Liked it (once) · Rash (once)",
  ]);
  expect(cards.age.chart.rows.map(({ value }) => word(value))).toEqual(["5 weeks, 2 days"]);
  expect(rows("milestones")).toEqual(["Smile · Feb 22, 2025 · 3 weeks"]);
  expect(rows("vaccinations")).toEqual(["Hep B · Feb 2, 2025 · 1 day"]);
});
