import { loadTracker, testContext } from "@/__tests__/helpers/testContext";
import { listEntries } from "@/db/entries";
import { putRows } from "@/db/rows";
import { trackers } from "@/db/schema/records";
import { createGoal } from "@/services/goals/save";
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

test.each([
  ["with entries", 150],
  ["with none", undefined],
])("%s, schedules and goals follow a number that is given a unit, and Undo", async (_, value) => {
  await trackerWith("number", {}, value);
  const naming = (id, factor) => {
    const rule = { type: "service", months: null, lastDay: null, meterFieldId: id };
    const version = {
      rule: { ...rule, distance: 10 * factor, lastReading: 100 * factor },
      values: { [id]: 5 * factor },
      since: 0,
    };
    return {
      schedules: [
        { id: "s", label: "", match: [], ...version, earlier: [{ ...version, until: 1 }] },
      ],
      homeFigure: `${id}.today`,
    };
  };
  const { fields: _fields, ...row } = tracker;
  await ctx.db.write((tx) => putRows(tx, trackers, [{ ...row, ...naming("F", 1) }]));
  const goal = { type: "atLeast", per: "day", kind: null, fieldIds: ["F"], amount: 2 };
  await createGoal(ctx, tracker.id, goal);
  tracker = await loadTracker(ctx, tracker.id);

  const edit = await change({ unit: "L" });
  const after = await loadTracker(ctx, tracker.id);
  const { id } = after.fields.find(({ archived }) => !archived);
  expect(after).toMatchObject(naming(id, 1000));
  expect(after.goals).toMatchObject([{ fieldIds: [id], targets: [{ amount: 2000 }] }]);

  await undoTrackerEdit(ctx, tracker.id, edit);
  const undone = await loadTracker(ctx, tracker.id);
  expect(undone).toMatchObject({ ...naming("F", 1), goals: tracker.goals });
});
