import { loadTracker, testContext } from "@/__tests__/helpers/testContext";
import { listEntries } from "@/db/entries";
import { customTracker, detailsOf, field } from "@/services/logging/__tests__/support";
import { saveEntry } from "@/services/logging/entries";
import { startTimer, stopTimer } from "@/services/timers/timers";
import { undoTrackerEdit, updateTracker } from "@/services/trackers/trackers";
import { MINUTE } from "@/utils/time";

let ctx;
let tracker;

async function trackerWith(type, settings, value) {
  ctx = await testContext();
  tracker = await customTracker(ctx, [field("F", type, settings)]);
  if (value) await saveEntry(ctx, tracker.id, { values: { F: value } });
}
const change = (changes) =>
  updateTracker(ctx, tracker.id, { ...tracker, fields: [{ ...tracker.fields[0], ...changes }] });
async function rows() {
  const current = await loadTracker(ctx, tracker.id);
  const entries = await ctx.db.read((session) => listEntries(session, tracker));
  return entries.map(({ values }) => detailsOf(current, values));
}

test.each([
  [0, 4],
  [1, 3],
  [1, 10],
])("a rating of 1 to 5 with entries cannot become %i to %i", async (min, max) => {
  await trackerWith("rating", { faces: true }, 4);
  await expect(change({ min, max })).rejects.toThrow("rangeLocked");
  expect(await rows()).toEqual(["Good"]);
});

test("a scale that another device may have used stays, archived, beside the new one", async () => {
  await trackerWith("rating");
  await ctx.db.write((tx) => tx.query("update fields set syncedVersion = 1", []));
  await change({ max: 10 });
  await saveEntry(ctx, tracker.id, { values: { F: 4 } });
  expect(await rows()).toEqual(["F 4 of 5"]);
});

test.each(["mcg", "g", null])("saved mg cannot become %s", async (unit) => {
  await trackerWith("number", { unit: "mg" }, 500);
  await expect(change({ unit })).rejects.toThrow("unitLocked");
});

test.each([
  [null, { unit: "kg" }, "150 kg"],
  [null, { unit: "lb" }, "150 lb"],
  [null, { unit: "°F" }, "150 °F"],
  [null, { unit: "pages" }, "150 pages"],
  ["pgs", { unit: "pages", correctsUnit: true }, "150 pages"],
  ["kg", { unit: "lb", correctsUnit: true }, "150 lb"],
  ["kg", { unit: "g" }, "150,000 g"],
])("150 in %s, changed by %j, reads %s until Undo", async (unit, changes, text) => {
  await trackerWith("number", { unit }, 150);
  const before = await rows();
  const edit = await change(changes);
  expect(await rows()).toEqual([text]);
  await undoTrackerEdit(ctx, tracker.id, edit);
  expect(await rows()).toEqual(before);
});

test("a number that arrives after its field was given a unit is not misread", async () => {
  await trackerWith("number", {}, 150);
  await change({ unit: "lb" });
  await saveEntry(ctx, tracker.id, { values: { F: 151 } });
  expect(await rows()).toEqual(["F 151", "150 lb"]);
});

test("deleting the field that a timer runs on archives it, and the time is kept", async () => {
  await trackerWith("duration");
  const timer = await startTimer(ctx, tracker.id, {});
  await updateTracker(ctx, tracker.id, { ...tracker, fields: [] });
  ctx.clock.advance(20 * MINUTE);
  await stopTimer(ctx, timer);
  expect(await rows()).toEqual(["20 min"]);
});
