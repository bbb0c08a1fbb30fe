import { log, templateTracker, testContext, valuesOf } from "@/__tests__/helpers/testContext";
import { listEntries } from "@/db/entries";
import { blankEntry, openEntry, saveEdits } from "@/services/logging/edits";
import { saveEntry } from "@/services/logging/entries";
import { entryOf, formOf, formProblems } from "@/services/logging/form";
import { suggestionsFor, valuesFromSuggestion } from "@/services/logging/suggestions";
import { fieldByKey } from "@/services/trackers/fields";

let ctx;
let baby;
const fieldOf = (key) => fieldByKey(baby.fields, key);

function editor(opened) {
  const rules = { fields: baby.fields, opened, isNew: false, mark: "." };
  const form = formOf(rules);
  const type = (byKey) => {
    for (const [key, input] of Object.entries(byKey)) form.inputs[fieldOf(key).id] = input;
  };
  const save = () => saveEdits(ctx, baby.id, opened, entryOf(rules, form));
  return { form, type, save, problems: () => formProblems(rules, form, ctx.now()) };
}
const editorFor = async ({ id }) =>
  editor((await ctx.db.read((session) => openEntry(session, baby.id, id))).opened);
const newEditor = () => editor(blankEntry(ctx.newId(), ctx.now(), {}));

beforeEach(async () => {
  ctx = await testContext();
  baby = await templateTracker(ctx, "baby", { system: "us", currency: "$" });
});

test("a number is stored in the base unit and reads back as typed", async () => {
  const { type, save } = newEditor();
  type({ type: "bottle", amount: "4,5" });
  const saved = await save();
  expect(saved.values[fieldOf("amount").id]).toBeCloseTo(133.08, 2);
  expect((await editorFor(saved)).form.inputs[fieldOf("amount").id]).toBe("4.5");
});

test("a number from another unit is shown rounded, and kept exactly unless retyped", async () => {
  const values = { ...valuesOf(baby, { type: "bottle" }), [fieldOf("amount").id]: 60 };
  const { form, save } = await editorFor(await saveEntry(ctx, baby.id, { values }));
  expect(form.inputs[fieldOf("amount").id]).toBe("2.03");
  form.note = "hungry";
  expect(await save()).toMatchObject({ values, note: "hungry" });
});

test("what was typed under another kind is neither checked nor saved", async () => {
  const { type, save, problems } = newEditor();
  type({ type: "bottle", amount: "lots" });
  expect(problems()).toEqual([{ path: `inputs.${fieldOf("amount").id}`, code: "notANumber" }]);
  type({ type: "sleep", milk: "formula", duration: ["1,5", "", "30"] });
  expect(problems()).toEqual([]);
  expect((await save()).values).toEqual(valuesOf(baby, { type: "sleep", duration: 5430 }));
});

test("a double tap on Save makes one entry", async () => {
  const { type, save } = newEditor();
  type({ type: "diaper", diaper: "wet" });
  await Promise.all([save(), save()]);
  expect(await ctx.db.read((session) => listEntries(session, baby))).toHaveLength(1);
});

test("a change that arrives while the editor is open survives its Save", async () => {
  const entry = await log(ctx, baby, { type: "bottle", amount: 3 });
  const { form, save } = await editorFor(entry);
  const values = valuesOf(baby, { type: "bottle", amount: 4 });
  await saveEntry(ctx, baby.id, { id: entry.id, values });
  form.note = "mine";
  expect(await save()).toMatchObject({ values, note: "mine" });
});

test("an earlier medicine is offered once, and brings its dose along", () => {
  const dose = (medicine, amount) =>
    valuesOf(baby, { type: "medicine", medicine, dose: amount, doseUnit: "ml" });
  const recent = [dose("Ibuprofen", 5), dose("ibuprofen ", 2), dose("Vitamin D", 1)];
  const medicine = fieldOf("medicine");
  expect(suggestionsFor(medicine, recent).map(({ value }) => value)).toEqual([
    "Ibuprofen",
    "Vitamin D",
  ]);
  const [match] = suggestionsFor(medicine, recent, "vit");
  const current = valuesOf(baby, { type: "medicine" });
  expect(valuesFromSuggestion(baby.fields, medicine, match, current)).toEqual(
    valuesOf(baby, { medicine: "Vitamin D", dose: 1, doseUnit: "ml" }),
  );
});
