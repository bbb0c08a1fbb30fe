import { log, templateTracker, testContext } from "@/__tests__/helpers/testContext";
import { i18n } from "@/locales/index";
import { createWording } from "@/services/insights/wording";
import { describeRow } from "@/services/logging/describe";
import { sameTimeOn } from "@/services/logging/history";
import { joinPages, loadHistoryPage } from "@/services/logging/historyPage";
import { isoToDay } from "@/utils/time";
import { wording } from "./support";

const plain = (text) => text.replace(/\s/g, " ");
const word = (phrase) =>
  plain(createWording(i18n.getFixedT("en", "insights"), wording.format)(phrase));
const load = (ctx, tracker, query) =>
  ctx.db.read((session) => loadHistoryPage(session, tracker, query));

async function start(key) {
  const ctx = await testContext();
  return [ctx, await templateTracker(ctx, key)];
}

test.each([
  ["baby", { type: "sleep", duration: 6000 }, "Slept 1 h 40 min · until 2:20 PM"],
  ["baby", { type: "sleep" }, "Sleep"],
  [
    "car",
    { type: "charge", energy: 8, cost: 2.32, tariff: 0.29, batteryFrom: 18, batteryTo: 80 },
    "Charge · 8 kWh · €2.32 · €0.29/kWh · 18 → 80 %",
  ],
  ["baby", { type: "breastfeed", left: 540, right: 360 }, "Breastfeed · 9 min left, 6 min right"],
  [
    "baby",
    { type: "breastfeed", left: 540, right: 360, lastSide: "left" },
    "Breastfeed · 6 min right, then 9 min left",
  ],
  [
    "me",
    { type: "sleep", duration: 6000, quality: 4 },
    "Slept 1 h 40 min · until 2:20 PM · Quality 4 of 5",
  ],
  [
    "me",
    { type: "strength", exercise: "Squat", sets: 3, reps: 5, load: 80 },
    "Squat · 3 sets of 5 × 80 kg",
  ],
  ["me", { type: "strength", exercise: "Dip", reps: 12 }, "Dip · 12 reps"],
  [
    "me",
    { type: "bloodPressure", systolic: 120, diastolic: 80, pulse: 60 },
    "Blood pressure · 120/80 mmHg · 60 bpm",
  ],
])("a row of %s with %j reads %s", async (key, byKey, text) => {
  const [ctx, tracker] = await start(key);
  const entry = await log(ctx, tracker, byKey, "2024-06-01T12:40");
  const { title, facts } = describeRow(wording, tracker, entry);
  expect(plain([title, ...facts].join(" · "))).toBe(text);
});

test("kinds differ in colour, and so do moods", async () => {
  const [ctx, me] = await start("me");
  const colorOf = async (byKey) => describeRow(wording, me, await log(ctx, me, byKey)).color;
  const colors = [await colorOf({ type: "water", water: 250 })];
  for (const mood of [1, 2, 3, 4, 5]) colors.push(await colorOf({ type: "mood", mood }));
  expect(new Set(colors).size).toBe(6);
});

test("a day's totals are whole wherever the pages end, with a night's sleep split at midnight", async () => {
  const [ctx, baby] = await start("baby");
  await log(ctx, baby, { type: "sleep", duration: 3 * 3600 }, "2024-06-01T23:00");
  for (const hour of ["08", "11", "14"]) {
    await log(ctx, baby, { type: "bottle", amount: 90 }, `2024-06-02T${hour}:00`);
  }
  const first = await load(ctx, baby, { limit: 2 });
  const both = joinPages(first, await load(ctx, baby, { limit: 2, after: first.rows[1] }));
  for (const page of [first, both]) {
    expect(word(page.totals[isoToDay("2024-06-02")])).toBe("3 feeds · 2 h of sleep");
  }
  expect(word(both.totals[isoToDay("2024-06-01")])).toBe("1 h of sleep");
});

test("a fill's row has its economy, though the fill before is not on the page", async () => {
  const [ctx, car] = await start("car");
  await log(ctx, car, { type: "fuel", odometer: 1000, volume: 40 }, "2024-05-01T09:00");
  const { id } = await log(
    ctx,
    car,
    { type: "fuel", odometer: 1500, volume: 35 },
    "2024-06-01T09:00",
  );
  const { extras } = await load(ctx, car, { limit: 1 });
  expect(Object.keys(extras)).toEqual([id]);
  expect(word(extras[id])).toBe("7 L/100 km");
});

test("an entry for a past day falls on that day, also in the hours before a tracker's day starts", () => {
  const now = new Date("2024-06-10T01:30").getTime();
  expect(sameTimeOn(isoToDay("2024-06-05"), now, 0)).toBe(new Date("2024-06-05T01:30").getTime());
  expect(sameTimeOn(isoToDay("2024-06-05"), now, 3)).toBe(new Date("2024-06-06T01:30").getTime());
  expect(sameTimeOn(isoToDay("2024-06-09"), now, 3)).toBeUndefined();
});
