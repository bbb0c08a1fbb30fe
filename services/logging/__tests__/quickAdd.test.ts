import { templateTracker, testContext, valuesOf } from "@/__tests__/helpers/testContext";
import { FIELD_DEFAULTS } from "@/constants/model";
import { mostUsed, planOf, quickAddsOf } from "@/services/logging/quickAdd";

const template = async (key) => templateTracker(await testContext(), key);
const field = (id, type, rest) => ({ ...FIELD_DEFAULTS, id, label: id, type, ...rest });

function offered(tracker, recent = []) {
  const ids = mostUsed(tracker, recent);
  return quickAddsOf(tracker.fields)
    .filter(({ id }) => ids.includes(id))
    .map(({ choice }) => choice?.value);
}

test.each([
  ["baby", ["breastfeed", "bottle", "sleep", "wet", "dirty"]],
  ["car", ["fuel", "service"]],
  ["me", [1, 2, 3, 4, 5, "medication"]],
])("%s starts with its own buttons", async (key, buttons) => {
  expect(offered(await template(key))).toEqual(buttons);
});

test("a habit earns a button, and a one-off does not", async () => {
  const baby = await template("baby");
  const times = (count, byKey) => Array(count).fill(valuesOf(baby, byKey));
  const recent = [
    ...times(6, { type: "pump" }),
    ...times(1, { type: "growth" }),
    ...["bottle", "sleep"].flatMap((type) => times(3, { type })),
    ...["wet", "dirty"].flatMap((diaper) => times(3, { type: "diaper", diaper })),
  ];
  expect(offered(baby, recent)).toEqual(["bottle", "sleep", "wet", "dirty", "pump"]);
});

test("the moods keep their row when other kinds are logged more often", async () => {
  const me = await template("me");
  const recent = ["water", "medication", "sleep"].flatMap((type, index) =>
    Array(30 - index).fill(valuesOf(me, { type })),
  );
  expect(offered(me, recent)).toEqual([1, 2, 3, 4, 5, "medication", "water"]);
});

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
