import { loadTracker, log, METRIC, testContext } from "@/__tests__/helpers/testContext";
import { seedTracker } from "@/dev/demo/seed";
import { valueAxis } from "@/services/insights/axes";
import { entryWarnings, TEMPLATE_KEYS, TEMPLATES } from "@/services/templates/registry";
import { report, start, view, word } from "./helpers";

const on = (day) => `2025-03-${String(day).padStart(2, "0")}T10:00:00+01:00`;

/** Each entry is a day of March and its values. Today is the 10th. */
async function logged(template, entries) {
  const { ctx, tracker } = await start(template);
  const rows = [];
  for (const [day, values] of entries) rows.push(await log(ctx, tracker, values, on(day)));
  return { ctx, tracker, rows, ...(await report(ctx, tracker)) };
}

test.each(TEMPLATE_KEYS)("every card of %s says what it counts", async (template) => {
  const ctx = await testContext();
  const id = await seedTracker(ctx, template, { days: 120 }, { language: "en", region: METRIC });
  const { sections } = await view(ctx, await loadTracker(ctx, id), "quarter");
  expect(sections.length).toBeGreaterThan(TEMPLATES[template].insights ? 8 : 1);
  const unexplained = sections.filter(({ note }) => !/^[^{}]+\.$/.test(word(note ?? "")));
  expect(unexplained.map((section) => section.id)).toEqual([]);
});

test("a feeling's share is of all the moods, and the card says so", async () => {
  const feelings = [["happy"], ["tired"]];
  const moods = Array.from({ length: 15 }, (_, index) => [
    5,
    { type: "mood", mood: 3, feelings: feelings[index] ?? [] },
  ]);
  const card = (await logged("me", moods)).sections["mood.feelings"];
  expect(card.shares.map(({ share }) => share)).toEqual(
    [1, 1].map(() => expect.closeTo(1 / 15, 9)),
  );
  expect(card.note).toContain("all 15 “Mood” entries");
});

test("every workout is counted on every card, with or without a time or a distance", async () => {
  const whole = { type: "workout", activity: "Run", duration: 1800, distance: 5 };
  const { sections, summary } = await logged("me", [
    ...[4, 5, 6, 7].map((day) => [day, whole]),
    [8, { type: "workout", distance: 5 }],
    [9, { type: "workout", duration: 1800 }],
  ]);
  const { workoutTime, workoutDistance } = sections;
  const counts = [
    workoutTime.figures.workouts,
    workoutDistance.figures.workouts,
    summary.recentWorkouts,
  ];
  expect(counts.map(({ value }) => value)).toEqual([6, 6, 6]);
  expect(workoutDistance.note).toContain("One entry has no value for “Distance”.");
  expect(sections["workout.activity"].note).toContain("all 6 “Workout” entries");
});

test("each symptom has its own severity", async () => {
  const { sections } = await logged("me", [
    [5, { type: "symptom", symptom: "Migraine", severity: 5 }],
    [5, { type: "symptom", symptom: "Nausea", severity: 1 }],
  ]);
  const cards = Object.values(sections).filter(({ title }) => title.includes("Severity"));
  expect(cards.map(({ title, figures }) => [title, figures.latest.value])).toEqual([
    ["Migraine · Severity", 5],
    ["Nausea · Severity", 1],
  ]);
});

test.each([
  [
    [8, 9, 10],
    "The average is of the 2 days with such an entry. It leaves out today, which is not over.",
  ],
  [[8, 9], "The average is of the 2 days with such an entry."],
  [[10], "The average is of today so far."],
])("an average over the days %j says which count", async (days, note) => {
  const { sections } = await logged(
    "me",
    days.map((day) => [day, { type: "water", water: 250 }]),
  );
  expect(sections["water.water"].note).toBe(note);
});

test("cost per distance leaves out what was paid outside the odometer readings", async () => {
  const { costs } = (
    await logged("car", [
      [1, { type: "service", work: ["repair"], cost: 900 }],
      [3, { type: "fuel", odometer: 1000, volume: 40, cost: 70 }],
      [5, { type: "expense", cost: 40 }],
      [7, { type: "fuel", odometer: 1500, volume: 35, cost: 60 }],
      [9, { type: "expense", cost: 200 }],
    ])
  ).sections;
  expect([costs.figures.total.value, costs.figures.costPerDistance.value]).toEqual([1270, 0.2]);
  expect(costs.note).toContain("covers only Mar 4, 2025 to Mar 7, 2025");
});

test("two fuels of one volume at one stop are no repeat", async () => {
  const { ctx, tracker, rows, economy } = await logged("car", [
    [1, { type: "fuel", odometer: 1000, volume: 40 }],
    [3, { type: "fuel", odometer: 1500, volume: 15, cost: 20, partial: true }],
    [3, { type: "fuel", odometer: 1500, volume: 15, cost: 26 }],
    [5, { type: "fuel", odometer: 2000, volume: 30 }],
  ]);
  expect(economy.average).toBe(6);
  expect(await ctx.db.read((session) => entryWarnings(session, tracker, rows[2]))).toEqual([]);
});

test("a refund lowers the costs, and is drawn below the axis", async () => {
  const { ctx, tracker, sections, summary } = await logged("car", [
    [1, { type: "expense", category: "tax", cost: 120 }],
    [3, { type: "expense", category: "insurance", cost: -50 }],
  ]);
  expect([sections.costs.figures.total.value, summary.costThisMonth.value]).toEqual([70, 70]);
  expect(sections.costsByCategory.shares.map(({ value, share }) => [value, share])).toEqual([
    [120, 1],
    [-50, 0],
  ]);
  const { chart } = (await view(ctx, tracker, "month")).sections.find(({ id }) => id === "costs");
  expect(valueAxis(chart).min).toBe(-50);
});

test.each([
  ["metric", 3.455, "3.455 kg"],
  ["us", 7.5, "7 lb 8 oz"],
])("a %s weight of %d reads as it was entered", async (system, weight, text) => {
  const { ctx, tracker } = await start("baby", undefined, { system, currency: "$" });
  await log(ctx, tracker, { type: "growth", weight }, on(5));
  const { latest } = (await report(ctx, tracker)).sections["growth.weight"].figures;
  expect(latest.text.replaceAll("\u00A0", " ")).toBe(text);
});
