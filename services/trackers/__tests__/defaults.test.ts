import { templateTracker, testContext, valuesOf } from "@/__tests__/helpers/testContext";
import { withDefaults } from "@/services/trackers/defaults";

test("a bottle's amount starts from its default, and a dose never does", async () => {
  const baby = await templateTracker(await testContext(), "baby");
  const defaults = { amount: 120, medicine: "Paracetamol", dose: 240, doseUnit: "mg" };
  const fields = baby.fields.map((field) => ({
    ...field,
    defaultValue: defaults[field.key] ?? null,
  }));
  const startOf = (type) => withDefaults(fields, valuesOf(baby, { type }));

  expect(startOf("bottle")).toEqual(valuesOf(baby, { type: "bottle", amount: 120 }));
  expect(startOf("medicine")).toEqual(valuesOf(baby, { type: "medicine" }));
});
