import { loadTracker, templateTracker, testContext } from "@/__tests__/helpers/testContext";
import { FIELD_DEFAULTS } from "@/constants/model";
import { draftOf } from "@/services/trackers/draft";
import { fieldByKey } from "@/services/trackers/fields";
import { updateTracker } from "@/services/trackers/trackers";

const changing = (key, change) => (draft) => ({
  ...draft,
  fields: draft.fields.map((field) => (field.key === key ? { ...field, ...change(field) } : field)),
});
const withFields = (change) => (draft) => ({ ...draft, fields: change(draft.fields) });
const adding = (id, label = id) =>
  withFields((fields) => [...fields, { ...FIELD_DEFAULTS, id, label, type: "text" }]);
const keysOf = ({ fields }) => fields.map(({ id, key }) => key ?? id);

/** The Builder opens, `theirs` arrives from another device, and then `mine` is saved. */
async function savedAfter(theirs, mine) {
  const ctx = await testContext();
  const baby = await templateTracker(ctx, "baby");
  const opened = draftOf(baby);
  await updateTracker(ctx, baby.id, theirs(opened));
  await updateTracker(ctx, baby.id, mine(opened), opened);
  return loadTracker(ctx, baby.id);
}

test("a name, a label and an archiving from elsewhere outlast a save of something else", async () => {
  const archive = changing("food", () => ({ archived: true }));
  const rename = changing("amount", () => ({ label: "Drunk" }));
  const limit = changing("amount", () => ({ max: 400 }));
  const saved = await savedAfter(
    (draft) => archive(rename({ ...draft, name: "Mia" })),
    (draft) => limit({ ...draft, dayStartHour: 3 }),
  );
  expect(saved).toMatchObject({ name: "Mia", dayStartHour: 3 });
  expect(fieldByKey(saved.fields, "amount")).toMatchObject({ label: "Drunk", max: 400 });
  expect(fieldByKey(saved.fields, "food")).toBeUndefined();
});

test("where both changed one thing, the save wins, and a range stays whole", async () => {
  const saved = await savedAfter(
    changing("amount", () => ({ label: "Theirs", min: 300 })),
    changing("amount", () => ({ label: "Mine", max: 200 })),
  );
  expect(fieldByKey(saved.fields, "amount")).toMatchObject({ label: "Mine", min: 0, max: 200 });
});

test("options that either side added, removed or renamed all count", async () => {
  const swapping = (gone, added, labels) =>
    changing("diaper", ({ options, optionLabels }) => ({
      options: [...options.filter((value) => value !== gone), added],
      optionLabels: { ...optionLabels, ...labels },
    }));
  const saved = await savedAfter(
    swapping("dry", "Leak", { wet: "Damp" }),
    swapping("mixed", "Rash", { dirty: "Poo" }),
  );
  expect(fieldByKey(saved.fields, "diaper")).toMatchObject({
    options: ["wet", "dirty", "Leak", "Rash"],
    optionLabels: { wet: "Damp", dirty: "Poo" },
  });
});

test("a field shows for the kinds that either side tied it to", async () => {
  const tying = (kind) =>
    changing("food", ({ showWhen }) => ({
      showWhen: { ...showWhen, options: [...showWhen.options, kind] },
    }));
  const saved = await savedAfter(tying("bottle"), tying("pump"));
  expect(fieldByKey(saved.fields, "food").showWhen.options).toEqual(["solids", "bottle", "pump"]);
});

test("fields that either side added are kept, and those that either removed stay out", async () => {
  const without = (key) => withFields((fields) => fields.filter((field) => field.key !== key));
  const keys = keysOf(
    await savedAfter(
      (draft) => adding("theirs")(without("food")(draft)),
      (draft) => adding("mine")(without("head")(draft)),
    ),
  );
  expect(keys.slice(-2)).toEqual(["theirs", "mine"]);
  expect(keys.filter((key) => key === "food" || key === "head")).toEqual([]);
});

test("the order is that of whichever side changed it", async () => {
  const reverse = withFields((fields) => fields.toReversed());
  expect(keysOf(await savedAfter(reverse, adding("new"))).slice(-2)).toEqual(["type", "new"]);
  expect(keysOf(await savedAfter(adding("new"), reverse)).slice(-2)).toEqual(["type", "new"]);
});

test("two new fields of one label are refused, so that neither is lost", async () => {
  await expect(savedAfter(adding("a", "Bath"), adding("b", "Bath"))).rejects.toMatchObject({
    problems: [{ code: "duplicateLabel" }],
  });
});
