import { templateTracker, testContext, valuesOf } from "@/__tests__/helpers/testContext";
import { detailsOf, field } from "@/services/logging/__tests__/support";
import { fromInput, toInput } from "@/services/logging/inputs";

test.each([
  [{ dose: 1, doseUnit: "drops" }, "1 drop"],
  [{ dose: 2, doseUnit: "drops" }, "2 drops"],
  [{ dose: 1, doseUnit: "mg" }, "1 mg"],
  [{ dose: 1 }, "Dose 1"],
  [{ doseUnit: "puffs" }, "puffs"],
])("the dose %j reads as %s", async (dose, text) => {
  const baby = await templateTracker(await testContext(), "baby");
  const values = valuesOf(baby, { type: "medicine", medicine: "Iron", ...dose });
  expect(detailsOf(baby, values)).toBe(`Iron · ${text}`);
});

test.each([
  ["3.455", { unit: "kg" }, "3.455 kg"],
  ["4.25", { unit: "fl oz" }, "4.25 fl oz"],
  ["0.0004", {}, "N 0.0004"],
  ["123.4567", { unit: "mg" }, "123.4567 mg"],
  ["60 ml", { unit: "fl oz" }, "2.03 fl oz"],
  ["3450 g", { unit: "kg" }, "3.45 kg"],
  ["98.6 F", { unit: "°C" }, "37 °C"],
  ["7 lb 8 oz", { unit: "lb", key: "weight" }, "7 lb 8 oz"],
  ["7lbs 8,5", { unit: "lb", key: "weight" }, "7 lb 8.5 oz"],
  ["8", { unit: "lb", key: "weight" }, "8 lb"],
  ["7 lb 8 oz", { unit: "kg", key: "weight" }, "3.4 kg"],
  ["150.5", { unit: "lb", key: "weight" }, "150.5 lb"],
  ["23.5", { unit: "kr" }, "23.50 kr"],
  ["-50", { unit: "$" }, "-$50.00"],
])("%s typed in %j reads as %s, and again after the editor", (typed, settings, text) => {
  const number = field("N", "number", settings);
  const read = (value) => detailsOf({ fields: [number] }, { N: value });
  const { value } = fromInput(number, typed, ".");
  expect(read(value)).toBe(text);
  expect(read(fromInput(number, toInput(number, value, "."), ".").value)).toBe(text);
});

test.each(["4 oz", "7 lb 8 oz", "4 cups", "ml"])("%s is no volume", (typed) => {
  const volume = field("N", "number", { unit: "ml" });
  expect(fromInput(volume, typed, ".")).toEqual({ problem: "notANumber" });
});

test("a Yes and a No read differently", () => {
  const tracker = { fields: [field("Flossed", "boolean", { required: true })] };
  expect(detailsOf(tracker, { Flossed: true })).toBe("Flossed");
  expect(detailsOf(tracker, { Flossed: false })).toBe("Flossed: No");
});
