import { templateTracker, testContext, valuesOf } from "@/__tests__/helpers/testContext";
import { FIELD_DEFAULTS } from "@/constants/model";
import { planOf, quickAddsOf } from "@/services/logging/quickAdd";

const template = async (key) => templateTracker(await testContext(), key);
const field = (id, type, rest) => ({ ...FIELD_DEFAULTS, id, label: id, type, ...rest });

test.each([
  ["baby", { type: "diaper", diaper: "wet" }, "save"],
  ["baby", { type: "sleep" }, "timer"],
  ["baby", { type: "pump" }, "timer"],
  ["baby", { type: "sleep", duration: 60 }, "save"],
  ["baby", { type: "bottle" }, "editor"],
  ["baby", { type: "growth" }, "editor"],
  ["baby", { type: "medicine", medicine: "Vitamin D" }, "save"],
  ["car", { type: "charge" }, "editor"],
  ["me", { type: "mood", mood: 4 }, "save"],
  ["me", { type: "symptom" }, "editor"],
  ["me", { type: "workout" }, "timer"],
])("in %s, %j leads to %s", async (key, byKey, plan) => {
  const tracker = await template(key);
  expect(planOf(tracker.fields, valuesOf(tracker, byKey))).toBe(plan);
});

test.each([
  ["no fields", [], ["save"]],
  ["a number", [field("n", "number")], ["editor"]],
  ["a duration", [field("d", "duration"), field("t", "text")], ["timer"]],
  ["a rating", [field("r", "rating", { max: 3 })], ["save", "save", "save"]],
  ["a select", [field("s", "select", { options: ["a"] }), field("d", "duration")], ["save"]],
])("a custom tracker with %s", (_name, fields, plans) => {
  expect(quickAddsOf(fields).map(({ values }) => planOf(fields, values))).toEqual(plans);
});
