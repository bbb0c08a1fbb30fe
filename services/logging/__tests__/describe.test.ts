import { templateTracker, testContext, valuesOf } from "@/__tests__/helpers/testContext";
import { i18n } from "@/locales/index";
import { describeEntry } from "@/services/logging/describe";
import { createFormat } from "@/utils/format";

const wording = {
  t: i18n.getFixedT("en", "logging"),
  format: createFormat({ locale: "en-US", t: i18n.getFixedT("en", "common") }),
};

test.each([
  [{ dose: 1, doseUnit: "drops" }, "1 drop"],
  [{ dose: 2, doseUnit: "drops" }, "2 drops"],
  [{ dose: 1, doseUnit: "mg" }, "1 mg"],
  [{ dose: 1 }, "Dose 1"],
  [{ doseUnit: "puffs" }, "puffs"],
])("the dose %j reads as %s", async (dose, text) => {
  const baby = await templateTracker(await testContext(), "baby");
  const values = valuesOf(baby, { type: "medicine", medicine: "Iron", ...dose });
  const { details } = describeEntry(wording, baby, values);
  expect(details.join(" · ").replace(/\s/g, " ")).toBe(`Iron · ${text}`);
});
