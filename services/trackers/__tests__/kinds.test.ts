import { loadTracker, templateTracker, testContext } from "@/__tests__/helpers/testContext";
import { createGoal } from "@/services/goals/save";
import { field } from "@/services/logging/__tests__/support";
import { setArchived } from "@/services/trackers/fieldList";
import { fieldByKey, kindFieldOf } from "@/services/trackers/fields";
import {
  assignKindValue,
  fieldsOfForm,
  fieldsOfKind,
  fieldsOfNoKind,
  kindFormOf,
  kindFormProblems,
  removeKind,
  shareFields,
  startKind,
} from "@/services/trackers/kinds";
import { copyOf, saveNewTracker } from "@/services/trackers/newTracker";

let ctx;
beforeEach(async () => {
  ctx = await testContext();
});

const labelsOf = (fields) => fields.map(({ label }) => label);

function addKind(before, form, ...labels) {
  const { kind, fields } = startKind(before, "Type", ctx.newId);
  const showWhen = { fieldId: kindFieldOf(fields).id, options: [kind], optionalFor: [] };
  const own = labels.map((label) => field(label, "number", { showWhen }));
  const edited = { ...kindFormOf([...fields, ...own], kind), ...form };
  const problems = kindFormProblems(edited, kind).map(({ code }) => code);
  return { problems, fields: assignKindValue(fieldsOfForm(edited, kind), kind) };
}

test("a first kind brings its select, its look and its fields", () => {
  const look = { icon: "paw", color: "#C4483F" };
  const { fields } = addKind([field("Type", "text")], { label: " Walk ", ...look }, "Steps");
  expect(kindFieldOf(fields)).toMatchObject({ label: "Type 2", options: ["Walk"] });
  expect(kindFieldOf(fields).optionLabels).toEqual({ Walk: "Walk" });
  expect(kindFieldOf(fields).optionLooks).toEqual({ Walk: look });
  expect(labelsOf(fieldsOfKind(fields, "Walk"))).toEqual(["Steps"]);
  expect(labelsOf(fieldsOfNoKind(fields))).toEqual(["Type 2", "Type"]);
  expect(addKind(fields, { label: "walk" }).problems).toEqual(["duplicateOption"]);
  expect(addKind(fields, { label: " " }).problems).toEqual(["required"]);
});

test("opening a kind and closing it changes nothing", async () => {
  const { fields } = await templateTracker(ctx, "baby");
  expect(fieldsOfForm(kindFormOf(fields, "sleep"), "sleep")).toEqual(fields);
});

test("a deleted kind takes only its own fields, and its name brings its history back", async () => {
  const car = await templateTracker(ctx, "car");
  const [volume, cost] = ["volume", "cost"].map((key) => fieldByKey(car.fields, key));
  const fields = removeKind(car.fields, "fuel", [volume.id]);
  expect(fields).toContainEqual({ ...volume, archived: true });
  expect(fields).toContainEqual(cost);
  expect(fieldByKey(fields, "partial")).toBeUndefined();
  expect(kindFieldOf(addKind(fields, { label: "Fuel" }).fields).options.at(-1)).toBe("fuel");
});

test("a kind takes and gives up another's fields, and keeps its own", async () => {
  const { fields } = await templateTracker(ctx, "car");
  const shared = shareFields(fields, "expense", [fieldByKey(fields, "shop").id]);
  expect(labelsOf(fieldsOfKind(shared, "expense"))).toEqual(["Category", "Shop"]);
  expect(fieldsOfKind(shared, "service").length).toBe(fieldsOfKind(fields, "service").length);
});

test("a copy has the live fields and the goals, and no details", async () => {
  const { id } = await templateTracker(ctx, "car");
  await createGoal(ctx, id, { type: "atMost", per: "week", kind: "fuel", fieldIds: [], amount: 2 });
  const car = await loadTracker(ctx, id);
  const fields = setArchived(car.fields, fieldByKey(car.fields, "shop").id, true);
  const copyId = await saveNewTracker(ctx, copyOf({ ...car, details: { vin: "1" }, fields }), 1);
  const copy = await loadTracker(ctx, copyId);
  expect(labelsOf(copy.fields)).toEqual(labelsOf(car.fields).filter((label) => label !== "Shop"));
  expect(copy).toMatchObject({
    details: null,
    goals: [{ kind: "fuel", targets: [{ amount: 2 }] }],
  });
  expect(await loadTracker(ctx, id)).toEqual(car);
});
