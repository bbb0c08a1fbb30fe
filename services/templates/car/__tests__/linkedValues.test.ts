import { valuesOf } from "@/__tests__/helpers/testContext";
import { start } from "@/services/insights/__tests__/helpers";
import { TEMPLATES } from "@/services/templates/registry";
import { fieldByKey } from "@/services/trackers/fields";
import { fromBase } from "@/services/trackers/units";

/** Types as the editor does, and gives the numbers that it then shows. */
async function editor(first, { recent = [], region = undefined } = {}) {
  const { tracker } = await start("car", undefined, region);
  const { fields } = tracker;
  const opened = valuesOf(tracker, first);
  const earlier = recent.map((values) => valuesOf(tracker, values));
  let [values, typed] = [opened, []];
  return (key, value) => {
    const { id } = fieldByKey(fields, key);
    typed = [...typed.filter((other) => other !== id), id];
    values = { ...values, ...valuesOf(tracker, { [key]: value }) };
    const linked = TEMPLATES.car.linkedValues({ fields, values, opened, typed, recent: earlier });
    typed = typed.filter((other) => !(other in linked));
    values = { ...values, ...linked };
    return Object.fromEntries(
      fields
        .filter((field) => typeof values[field.id] === "number")
        .map((field) => [field.key, Number(fromBase(values[field.id], field.unit).toFixed(6))]),
    );
  };
}

const FILL = { volume: 40, unitPrice: 1.759, cost: 70.36 };

test.each([
  ["volume", "unitPrice"],
  ["volume", "cost"],
  ["cost", "unitPrice"],
])("%s and %s give the third", async (first, second) => {
  const type = await editor({ type: "fuel" });
  expect(type(first, FILL[first])).toEqual({ [first]: FILL[first] });
  expect(type(second, FILL[second])).toEqual(FILL);
});

test("the two that were typed last decide, and emptying one takes back what followed from it", async () => {
  const type = await editor({ type: "fuel" });
  type("volume", 40);
  type("cost", 60);
  expect(type("unitPrice", 2)).toEqual({ volume: 30, cost: 60, unitPrice: 2 });
  expect(type("unitPrice", undefined)).toEqual({ cost: 60 });
  expect(type("unitPrice", 0)).toEqual({ cost: 60, unitPrice: 0 });
});

test("correcting a saved fill keeps what was paid, and other fields change nothing", async () => {
  const type = await editor({ type: "fuel", volume: 4, cost: 60 });
  expect(type("odometer", 900)).toEqual({ odometer: 900, volume: 4, cost: 60 });
  expect(type("volume", 40)).toMatchObject({ volume: 40, cost: 60, unitPrice: 1.5 });
  expect(type("unitPrice", 1.6)).toMatchObject({ volume: 40, cost: 64 });
});

test("a price is per gallon where fuel is", async () => {
  const type = await editor({ type: "fuel" }, { region: { system: "us", currency: "$" } });
  type("cost", 35);
  expect(type("unitPrice", 3.5)).toMatchObject({ volume: 10 });
});

test("a charge takes the last tariff of its place, until a cost is typed", async () => {
  const recent = [
    { chargedAt: "publicCharger", energy: 20, cost: 11 },
    { chargedAt: "homeCharger", tariff: 0.3 },
    { chargedAt: "homeCharger", tariff: 0.25 },
  ];
  const type = await editor({ type: "charge" }, { recent });
  expect(type("energy", 10)).toEqual({ energy: 10 });
  expect(type("chargedAt", "homeCharger")).toEqual({ energy: 10, tariff: 0.3, cost: 3 });
  expect(type("chargedAt", "publicCharger")).toEqual({ energy: 10, tariff: 0.55, cost: 5.5 });
  expect(type("cost", 0)).toEqual({ energy: 10, tariff: 0, cost: 0 });
});
