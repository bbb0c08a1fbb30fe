import { loadTracker, templateTracker, testContext } from "@/__tests__/helpers/testContext";
import { TRACKER_COLORS } from "@/constants/themes";
import { customTracker, field, wording } from "@/services/logging/__tests__/support";
import { withDefaults } from "@/services/trackers/defaults";
import { detailLines } from "@/services/trackers/details";
import { detailsFormOf, readDetails } from "@/services/trackers/detailsForm";
import { distinctFrom, distinctName } from "@/services/trackers/distinct";
import { draftOf } from "@/services/trackers/draft";
import { fieldByKey } from "@/services/trackers/fields";
import { inLanguage } from "@/services/trackers/language";
import { lookOf } from "@/services/trackers/looks";
import { saveDetails } from "@/services/trackers/saveDetails";
import { updateTracker } from "@/services/trackers/trackers";
import { isoToDay } from "@/utils/time";

let ctx;
beforeEach(async () => {
  ctx = await testContext();
});

const withChange = (tracker, key, changes) => ({
  ...tracker,
  fields: tracker.fields.map((one) => (one.key === key ? { ...one, ...changes } : one)),
});

describe("labels", () => {
  test("untouched ones follow the language, and the user's own do not", async () => {
    const car = withChange(await templateTracker(ctx, "car"), "shop", { label: "Garage" });
    const { name, fields } = inLanguage(car, "de");
    expect(name).toBe("Auto");
    expect(fieldByKey(fields, "type")).toMatchObject({
      label: "Art",
      optionLabels: { fuel: "Tanken" },
    });
    expect(fieldByKey(fields, "shop").label).toBe("Garage");
    expect(inLanguage(inLanguage(car, "es"), "en")).toEqual(car);
  });

  test("one is not translated into another field's label", async () => {
    const car = withChange(await templateTracker(ctx, "car"), "shop", { label: "Art" });
    expect(fieldByKey(inLanguage(car, "de").fields, "type").label).toBe("Type");
  });

  test("a save in another language writes only the field that was changed", async () => {
    const car = await templateTracker(ctx, "car");
    ctx.clock.advance(1000);
    const opened = draftOf(inLanguage(car, "de"));
    await updateTracker(ctx, car.id, withChange(opened, "shop", { label: "Garage" }), opened);
    const saved = await loadTracker(ctx, car.id);
    expect(saved.updatedAt).toBe(car.updatedAt);
    const written = saved.fields.filter(({ updatedAt }) => updatedAt === ctx.now());
    expect(written.map(({ label }) => label)).toEqual(["Garage"]);
  });

  test("a field can take a label that only another language uses", async () => {
    const car = await templateTracker(ctx, "car");
    const opened = draftOf(inLanguage(car, "de"));
    await updateTracker(ctx, car.id, withChange(opened, "shop", { label: "Type" }), opened);
    const { fields } = await loadTracker(ctx, car.id);
    expect(["type", "shop"].map((key) => fieldByKey(fields, key).label)).toEqual(["Art", "Type"]);
  });
});

test("an option keeps its colour when others move or go, and the Builder's choice wins", () => {
  const optionLabels = { a: "A", b: "B", c: "C" };
  const job = field("Job", "select", { options: ["a", "b", "c"], optionLabels });
  expect(new Set(job.options.map((option) => lookOf(job, option).color)).size).toBe(3);
  expect(lookOf({ ...job, options: ["c", "b"] }, "c")).toEqual(lookOf(job, "c"));
  const look = { icon: "paw", color: TRACKER_COLORS.red };
  expect(lookOf({ ...job, optionLooks: { c: look } }, "c")).toEqual(look);
});

test("defaults fill what shows and is empty, unless they no longer fit", async () => {
  const under = (...options) => ({ fieldId: "Job", options, optionalFor: [] });
  const { fields } = await customTracker(ctx, [
    field("Job", "select", { options: ["water", "feed"], defaultValue: "water" }),
    field("Amount", "number", { showWhen: under("water"), defaultValue: 250 }),
    field("Dose", "number", { showWhen: under("feed"), defaultValue: 9, max: 5 }),
    field("Room", "select", { options: ["a"], optionLabels: { b: "B" }, defaultValue: "b" }),
  ]);
  expect(withDefaults(fields, {})).toEqual({ Job: "water", Amount: 250 });
  expect(withDefaults(fields, { Amount: 0 })).toEqual({ Job: "water", Amount: 0 });
  expect(withDefaults(fields, { Job: "feed" })).toEqual({ Job: "feed" });
});

test("new trackers get a name and a colour that are not in use", () => {
  const made = [];
  while (made.length < 12) made.push(distinctFrom(made, { name: "Baby", color: "#C2577A" }));
  expect(made.slice(0, 3).map(({ name }) => name)).toEqual(["Baby", "Baby 2", "Baby 3"]);
  expect(new Set(made.map(({ color }) => color)).size).toBe(12);
  expect(distinctName("Baby 2", ["Baby", "baby 2"])).toBe("Baby 3");
  expect(distinctName("x".repeat(40), ["x".repeat(40)])).toBe(`${"x".repeat(38)} 2`);
});

describe("details", () => {
  async function typed(inputs) {
    const opened = await templateTracker(ctx, "car", { system: "us", currency: "$" });
    const rules = { opened, language: "en", mark: "." };
    const form = detailsFormOf(rules);
    const edited = { ...form, inputs: { ...form.inputs, ...inputs } };
    return { id: opened.id, ...readDetails(rules, edited) };
  }

  test("are stored in base units, beside what arrived meanwhile, and read as typed", async () => {
    const purchaseDate = isoToDay("2020-05-17");
    const { id, changes } = await typed({ purchaseOdometer: "1000", purchaseDate, vin: " " });
    await saveDetails(ctx, id, { drive: "electric" });
    await saveDetails(ctx, id, changes);
    const car = await loadTracker(ctx, id);
    expect(car.details).toEqual({ drive: "electric", purchaseDate, purchaseOdometer: 1609.344 });
    const lines = detailLines(car, { language: "en", format: wording.format });
    expect(lines.map(({ text }) => text)).toEqual(["Electricity", "May 17, 2020", "1,000\u00A0mi"]);
  });

  test("that make no sense are refused", async () => {
    const inputs = { purchaseDate: -700_000, purchasePrice: "a lot", purchaseOdometer: "-1" };
    const { problems } = await typed(inputs);
    expect(problems.map(({ code }) => code)).toEqual(["badDate", "notANumber", "belowMin"]);
  });
});
