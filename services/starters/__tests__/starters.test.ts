import { loadTracker, METRIC, testContext } from "@/__tests__/helpers/testContext";
import { inputOf } from "@/services/goals/rules";
import { medicineFields } from "@/services/medicines/fields";
import { draftFromStarter } from "@/services/starters/draft";
import { STARTER_KEYS } from "@/services/starters/starters";
import { withDefaults } from "@/services/trackers/defaults";
import { keptGoals, saveNewTracker } from "@/services/trackers/newTracker";
import { fromBase } from "@/services/trackers/units";

async function start(key, language = "en", region = METRIC) {
  const ctx = await testContext();
  const starter = draftFromStarter(key, { language, region, newId: ctx.newId });
  const id = await saveNewTracker(ctx, starter, 1);
  return { starter, tracker: await loadTracker(ctx, id) };
}

test.each(STARTER_KEYS)("%s saves, with every label in each language", async (key) => {
  for (const language of ["en", "es", "de"]) {
    const { name, fields } = (await start(key, language)).tracker;
    const labels = fields.flatMap((field) => [field.label, ...Object.values(field.optionLabels)]);
    // A missing string would show as its key, in lower case.
    expect([name, ...labels].filter((label) => !/^\p{Lu}/u.test(label))).toEqual([]);
  }
});

test.each([
  [METRIC, "ml", 250, 2000],
  [{ system: "us", currency: "$" }, "fl oz", 8, 64],
])("water's glass and goal are round numbers in %j", async (region, unit, glass, goal) => {
  const { fields, goals } = (await start("water", "en", region)).tracker;
  expect(fields).toMatchObject([{ unit }]);
  expect(fromBase(withDefaults(fields, {})[fields[0].id], unit)).toBe(glass);
  expect(fromBase(inputOf(goals[0]).amount, unit)).toBe(goal);
});

test("the goal goes with its field, or when that measures something else", async () => {
  const { starter } = await start("water");
  const [amount] = starter.draft.fields;
  expect(keptGoals(starter, [{ ...amount, unit: "L" }])).toHaveLength(1);
  expect(keptGoals(starter, [{ ...amount, unit: "cups" }])).toEqual([]);
  expect(keptGoals(starter, [])).toEqual([]);
});

test("a pet's treatment counts as a dose", async () => {
  const { fields } = (await start("pet")).tracker;
  expect(medicineFields(fields).name.label).toBe("Product");
});
