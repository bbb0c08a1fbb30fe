import { log, templateTracker, testContext, valuesOf } from "@/__tests__/helpers/testContext";
import { buttonLabels } from "@/services/logging/buttonLabels";
import {
  buttonGroups,
  changeLayout,
  forgetButtonsOfGoneTrackers,
  NO_LAYOUT,
  pinValues,
  readLayout,
  retargetButtons,
  withoutButton,
  withPlace,
} from "@/services/logging/buttonLayout";
import { buttonId } from "@/services/logging/quickAdd";
import { siblingCopiesFor } from "@/services/logging/siblingCopies";
import { eraseTracker } from "@/services/logging/trackerTrash";
import { setToRepeat, usualValues } from "@/services/logging/usual";
import { deleteTracker } from "@/services/trackers/trackers";
import { customTracker, field, wording } from "./support";

async function start(key) {
  const ctx = await testContext();
  return [ctx, await templateTracker(ctx, key)];
}
const layoutOf = (ctx, { id }) => ctx.db.read((session) => readLayout(session, id));

async function labelsAt(place, ctx, tracker) {
  const groups = buttonGroups(tracker, await layoutOf(ctx, tracker));
  const labels = buttonLabels(
    wording,
    tracker,
    groups.flatMap(({ buttons }) => buttons),
  );
  return groups
    .filter((group) => group.place === place)
    .flatMap(({ buttons }) => buttons.map(({ id }) => labels.get(id).replace(/\s/g, " ")));
}

const BABY = ["Breastfeed", "Bottle", "Sleep", "Wet", "Dirty"];
const BOTTLE = { type: "bottle", amount: 120, milk: "formula" };

test.each([
  ["baby", BABY],
  ["car", ["Fuel", "Service"]],
  ["me", ["Awful", "Bad", "Okay", "Good", "Great", "Medication"]],
])("%s starts with its own buttons", async (key, labels) => {
  expect(await labelsAt("pinned", ...(await start(key)))).toEqual(labels);
});

test("a saved button comes last, once, and what is logged moves no button", async () => {
  const [ctx, baby] = await start("baby");
  for (let dose = 0; dose < 9; dose++) await log(ctx, baby, { type: "medicine", medicine: "D" });
  await pinValues(ctx, baby, valuesOf(baby, BOTTLE));
  await pinValues(ctx, baby, valuesOf(baby, { milk: "formula", amount: 120, type: "bottle" }));
  await pinValues(ctx, baby, valuesOf(baby, { type: "diaper", diaper: "mixed" }));
  expect(await labelsAt("pinned", ctx, baby)).toEqual([...BABY, "120 ml · Formula", "Mixed"]);
});

test("a button is hidden, and a deleted one leaves no value behind", async () => {
  const [ctx, baby] = await start("baby");
  const solids = valuesOf(baby, { type: "solids", food: "Pear" });
  await pinValues(ctx, baby, solids);
  await changeLayout(ctx, baby.id, (layout) => withPlace(layout, buttonId(solids), "hidden"));
  expect(await labelsAt("hidden", ctx, baby)).toEqual(["Pear"]);
  await changeLayout(ctx, baby.id, (layout) => withoutButton(layout, buttonId(solids)));
  expect(JSON.stringify(await layoutOf(ctx, baby))).not.toContain("Pear");
});

test("a saved button goes when its option is removed", async () => {
  const [ctx, baby] = await start("baby");
  await pinValues(ctx, baby, valuesOf(baby, BOTTLE));
  const fields = baby.fields.map((one) =>
    one.key === "milk" ? { ...one, options: ["breastMilk"] } : one,
  );
  expect(await labelsAt("pinned", ctx, { ...baby, fields })).toEqual(BABY);
});

test.each([
  [
    "is erased",
    async (ctx, id) => {
      await deleteTracker(ctx, id);
      await eraseTracker(ctx, id);
    },
  ],
  [
    "is taken away",
    async (ctx, id) => {
      await ctx.db.write((tx) => tx.query("delete from trackers where id = ?", [id]));
      await forgetButtonsOfGoneTrackers(ctx);
    },
  ],
])("a tracker's buttons are forgotten when it %s", async (_event, remove) => {
  const [ctx, baby] = await start("baby");
  await pinValues(ctx, baby, valuesOf(baby, BOTTLE));
  await remove(ctx, baby.id);
  expect(await layoutOf(ctx, baby)).toEqual(NO_LAYOUT);
});

test("no two buttons read alike", async () => {
  const ctx = await testContext();
  const select = (label) => field(label, "select", { options: ["Other"] });
  const custom = await customTracker(ctx, [
    select("Place"),
    select("Cause"),
    field("Time", "duration"),
  ]);
  for (const Time of [3600, 3601]) await pinValues(ctx, custom, { Time });
  expect(await labelsAt("pinned", ctx, custom)).toEqual([
    "Other",
    "Cause · Other",
    "Time 1 h",
    "Time 1 h (2)",
  ]);

  const drinks = await customTracker(ctx, [
    field("Drink", "select", { options: ["Tea", "Water"] }),
    field("Amount", "number", { unit: "ml" }),
  ]);
  const saved = async () => (await labelsAt("pinned", ctx, drinks)).slice(2);
  await pinValues(ctx, drinks, { Drink: "Tea", Amount: 250 });
  expect(await saved()).toEqual(["+250 ml"]);
  await pinValues(ctx, drinks, { Drink: "Water", Amount: 250 });
  expect(await saved()).toEqual(["Tea · 250 ml", "Water · 250 ml"]);
});

test.each([
  [BOTTLE, [false, false, true]],
  [{ type: "medicine", medicine: "Vitamin D", dose: 1 }, [false, false, false]],
  [{ type: "temperature", temperature: 37 }, [false, false, false]],
  [{ type: "diaper", diaper: "wet" }, [false, false, false]],
])("%j, logged three times, is offered as a button: %j", async (byKey, expected) => {
  const [ctx, baby] = await start("baby");
  const offers = [];
  for (const _ of expected) {
    const { values } = await log(ctx, baby, byKey);
    offers.push((await ctx.db.read((session) => usualValues(session, baby, values))) !== null);
  }
  expect(offers).toEqual(expected);
});

test("a set is on offer again for an hour", async () => {
  const [ctx, me] = await start("me");
  const ago = (minutes) => new Date(ctx.now() - minutes * 60_000).toISOString();
  const offered = () => ctx.db.read((session) => setToRepeat(session, me));
  await log(ctx, me, { type: "strength", exercise: "Row" }, ago(61));
  expect(await offered()).toBeNull();
  const { id } = await log(ctx, me, { type: "strength", exercise: "Squat" }, ago(59));
  expect(await offered()).toMatchObject({ id });
});

test("an entry is offered to its template's other trackers, unless it is a dose or a measurement", async () => {
  const [ctx, ada] = await start("baby");
  const [ben, me] = [await templateTracker(ctx, "baby"), await templateTracker(ctx, "me")];
  const all = [ada, ben, me, { ...ben, id: "theirs", role: "viewer" }];
  const twins = (byKey) => siblingCopiesFor(ada, all, valuesOf(ada, byKey));
  expect(twins(BOTTLE)).toEqual([{ tracker: ben, values: valuesOf(ben, BOTTLE) }]);
  expect(twins({ type: "medicine", medicine: "Syrup" })).toEqual([]);
  expect(twins({ type: "growth", weight: 4 })).toEqual([]);
});

test("a saved button follows its field into another unit, and keeps its place", async () => {
  const ctx = await testContext();
  const custom = await customTracker(ctx, [
    field("Old", "number"),
    field("New", "number", { unit: "ml" }),
  ]);
  await pinValues(ctx, custom, { Old: 2 });
  await changeLayout(ctx, custom.id, (layout) => withPlace(layout, buttonId({ Old: 2 }), "more"));
  await ctx.db.write((tx) => retargetButtons(tx, custom.id, "Old", "New", (cups) => cups * 250));
  expect(await labelsAt("more", ctx, custom)).toEqual(["+500 ml"]);
});
