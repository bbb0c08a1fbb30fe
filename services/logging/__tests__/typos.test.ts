import {
  log,
  METRIC,
  templateTracker,
  testContext,
  valuesOf,
} from "@/__tests__/helpers/testContext";
import { wording } from "@/services/logging/__tests__/support";
import { valueText } from "@/services/logging/describe";
import { findLikelyTypos } from "@/services/logging/typos";
import { DAY } from "@/utils/time";

const US = { system: "us", currency: "$" };
const growth = (weight) => ({ type: "growth", weight });
const reading = (odometer) => ({ type: "reading", odometer });
const bottle = (amount) => ({ type: "bottle", amount });
const sleep = (hours) => ({ type: "sleep", duration: hours * 3600 });
const weight = (value) => ({ type: "weight", weight: value });
const dose = (amount, medicine = "Iron") => ({ type: "medicine", medicine, dose: amount });

test.each([
  ["baby", METRIC, [], growth(3450), ["3.45 kg"]],
  ["baby", METRIC, [growth(3.3)], growth(3450), ["3.45 kg"]],
  ["baby", US, [], growth(3450), ["7 lb 9.7 oz"]],
  ["baby", METRIC, [growth(3.3)], growth(4.4), []],
  ["baby", METRIC, [], { type: "temperature", temperature: 98.6 }, ["37 °C"]],
  ["baby", METRIC, [], { type: "temperature", temperature: 385 }, ["38.5 °C"]],
  ["baby", US, [], bottle(120), ["4.06 fl oz"]],
  ["baby", METRIC, [60, 90, 120].map(bottle), bottle(900), ["90 ml"]],
  ["baby", METRIC, [60, 90, 120].map(bottle), bottle(20), []],
  ["baby", METRIC, [], sleep(30), ["6 h"]],
  ["baby", METRIC, [0.5, 1, 1].map(sleep), sleep(11), []],
  ["baby", METRIC, [0.5, 1, 1].map(sleep), sleep(45), ["45 min"]],
  ["baby", METRIC, [5, 5, 5].map((n) => dose(n)), dose(50), ["5"]],
  ["baby", METRIC, [5, 5, 5].map((n) => dose(n)), dose(0.5), [null]],
  ["baby", METRIC, [5, 5, 5].map((n) => dose(n)), dose(400, "Vitamin D"), []],
  ["me", METRIC, [weight(70)], weight(154), ["69.85 kg"]],
  ["car", US, [reading(12110)], reading(124100), ["12,410 mi"]],
  ["car", METRIC, [reading(12110)], reading(21410), ["12,410 km"]],
  ["car", METRIC, [reading(12110)], reading(1241), ["12,410 km"]],
  ["car", METRIC, [reading(12110)], reading(99999), [null]],
  ["car", METRIC, [reading(10)], reading(900), []],
])("%s %j after %j, %j is offered %j", async (key, region, history, typed, offers) => {
  const ctx = await testContext();
  const tracker = await templateTracker(ctx, key, region);
  for (const earlier of history) await log(ctx, tracker, earlier);
  const entry = { id: "new", occurredAt: ctx.now() + DAY, values: valuesOf(tracker, typed) };
  const slips = await ctx.db.read((session) => findLikelyTypos(session, tracker, entry));
  const texts = slips.map(
    ({ field, likely }) => likely && valueText(wording, field, likely).replace(/\s/g, " "),
  );
  expect(texts).toEqual(offers);
  expect(
    await ctx.db.read((session) => findLikelyTypos(session, tracker, entry, entry.values)),
  ).toEqual([]);
});
