import {
  loadTracker,
  log,
  METRIC,
  templateTracker,
  testContext,
} from "@/__tests__/helpers/testContext";
import { FIELD_DEFAULTS } from "@/constants/model";
import { listEntries } from "@/db/entries";
import { listTrackers } from "@/db/trackers";
import { saveEntry } from "@/services/logging/entries";
import { restoreTracker } from "@/services/logging/trash";
import { TEMPLATE_KEYS } from "@/services/templates/registry";
import { draftProblems } from "@/services/trackers/draft";
import { fieldByKey, optionLabel } from "@/services/trackers/fields";
import { draftFromTemplate } from "@/services/trackers/templates";
import { deleteTracker, reorderTrackers, updateTracker } from "@/services/trackers/trackers";
import { fromBase, toBase } from "@/services/trackers/units";

let ctx;
let baby;
const field = (id, rest) => ({ ...FIELD_DEFAULTS, id, label: id, type: "text", ...rest });

async function edit(change) {
  await updateTracker(ctx, baby.id, { ...baby, fields: change(baby.fields) });
  baby = await loadTracker(ctx, baby.id);
}
const editField = (key, changes) =>
  edit((fields) => fields.map((old) => (old.key === key ? { ...old, ...changes } : old)));

beforeEach(async () => {
  ctx = await testContext();
  baby = await templateTracker(ctx, "baby");
});

test.each(["en", "es", "de"])("every template is a valid tracker in %s", (language) => {
  for (const key of TEMPLATE_KEYS) {
    const draft = draftFromTemplate(key, { language, region: METRIC, newId: ctx.newId });
    expect(draftProblems(draft)).toEqual([]);
    expect(draft.fields.filter(({ label, key }) => label === key)).toEqual([]);
  }
});

const select = (id, options, rest) => field(id, { type: "select", options, ...rest });
const tie = (fieldId) => ({ showWhen: { fieldId, options: ["x"], optionalFor: [] } });

test.each([
  ["name", "required", { name: " " }],
  ["name", "tooLong", { name: "x".repeat(41) }],
  ["fields", "tooManyFields", { fields: Array.from({ length: 51 }, (_, i) => field(`f${i}`)) }],
  ["fields.0.label", "tooLong", { fields: [field("x".repeat(31))] }],
  ["fields.1.label", "duplicateLabel", { fields: [field("Dose"), field("dose ")] }],
  ["fields.0.max", "maxBelowMin", { fields: [field("n", { type: "number", min: 2, max: 1 })] }],
  ["fields.0.max", "ratingRange", { fields: [field("r", { type: "rating", max: 11 })] }],
  ["fields.0.options", "needsOption", { fields: [select("s", [])] }],
  ["fields.0.options.1", "duplicateOption", { fields: [select("s", ["a", "A"])] }],
  [
    "fields.0.options.0",
    "optionSemicolon",
    { fields: [select("s", ["a;b"], { type: "multiselect" })] },
  ],
  ["fields.0.showWhen", "tieLoops", { fields: [select("s", ["x"], tie("s"))] }],
])("%s is refused with %s", (path, code, changes) => {
  expect(draftProblems({ ...baby, ...changes })).toMatchObject([{ path, code }]);
});

test("a type changes only while there are no entries, and then under a new id", async () => {
  const food = fieldByKey(baby.fields, "food");
  await editField("food", { type: "number" });
  expect(baby.fields.find(({ label }) => label === "Food").id).not.toBe(food.id);
  await log(ctx, baby, { type: "diaper", diaper: "wet" });
  await expect(editField("head", { type: "text" })).rejects.toThrow("typeLocked");
});

test("a unit changes within what it measures, and the stored number stays", async () => {
  const { values } = await log(ctx, baby, { type: "bottle", amount: 90 });
  await editField("amount", { unit: "fl oz" });
  expect(values[fieldByKey(baby.fields, "amount").id]).toBe(90);
  await expect(editField("amount", { unit: "kg" })).rejects.toThrow("unitLocked");
  await expect(editField("amount", { unit: "scoops" })).rejects.toThrow("unitLocked");
});

test.each([
  [4, "fl oz"],
  [98.6, "°F"],
  [0, "°F"],
  [68160.1, "mi"],
  [7.3, "lb"],
])("%d %s reads back exactly", (value, unit) => {
  expect(fromBase(toBase(value, unit), unit)).toBe(value);
});

test("a deleted field is archived if it has values, and gone if not", async () => {
  await log(ctx, baby, { type: "solids", food: "Pear" });
  await edit((fields) => fields.filter(({ key }) => key !== "food" && key !== "head"));
  const left = baby.fields.filter(({ key }) => key === "food" || key === "head");
  expect(left).toMatchObject([{ key: "food", archived: true }]);
});

test("a removed option keeps its label, and its entries can still be edited", async () => {
  const { id, values } = await log(ctx, baby, { type: "diaper", diaper: "dry" });
  await editField("diaper", { options: ["wet"], optionLabels: { wet: "Pee" } });
  const diaper = fieldByKey(baby.fields, "diaper");
  expect(["wet", "dry"].map((value) => optionLabel(diaper, value))).toEqual(["Pee", "Dry"]);
  expect((await saveEntry(ctx, baby.id, { id, values, note: "old" })).note).toBe("old");
});

test("entries follow when another select becomes the kind", async () => {
  await edit((fields) => [...fields, select("place", ["home"])]);
  const type = fieldByKey(baby.fields, "type");
  await saveEntry(ctx, baby.id, { values: { [type.id]: "sleep", place: "home" } });
  await editField("type", { archived: true });
  expect(await ctx.db.read((s) => listEntries(s, baby, { kind: "home" }))).toHaveLength(1);
});

test("saving queues only what changed", async () => {
  await ctx.db.write((tx) => tx.query("update fields set dirty = 0", []));
  await editField("milk", { label: "Drink" });
  expect(baby.fields.filter(({ dirty }) => dirty).map(({ key }) => key)).toEqual(["milk"]);
});

test("trackers can be reordered, deleted and restored, by their owner alone", async () => {
  const names = async () => (await ctx.db.read(listTrackers)).map(({ name }) => name);
  const car = await templateTracker(ctx, "car");
  await reorderTrackers(ctx, [car.id, baby.id]);
  await deleteTracker(ctx, car.id);
  expect(await names()).toEqual(["Baby"]);
  await restoreTracker(ctx, car.id);
  expect(await names()).toEqual(["Car", "Baby"]);
  await ctx.db.write((tx) => tx.query("update trackers set role = 'editor'", []));
  await expect(deleteTracker(ctx, car.id)).rejects.toThrow("ownerOnly");
  await expect(editField("milk", { label: "Drink" })).rejects.toThrow("ownerOnly");
});
