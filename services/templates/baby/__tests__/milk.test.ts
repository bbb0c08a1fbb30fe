import { log, valuesOf } from "@/__tests__/helpers/testContext";
import { byId, pointsOf, report, start, view } from "@/services/insights/__tests__/helpers";
import { TEMPLATES } from "@/services/templates/registry";

async function logged(entries) {
  const { ctx, tracker } = await start("baby");
  for (const [at, values] of entries) await log(ctx, tracker, values, `2025-${at}:00:00+01:00`);
  return { ctx, tracker };
}
const bottle = (amount, milk = "breastMilk") => ({ type: "bottle", amount, milk });

test("pumping adds up by side, and a total with no sides counts once", async () => {
  const { ctx, tracker } = await logged([
    ["03-08T09", { type: "pump", leftAmount: 60, rightAmount: 40, amount: 100 }],
    ["03-09T09", { type: "pump", leftAmount: 80 }],
    ["03-09T15", { type: "pump", amount: 50 }],
  ]);
  const { pumping } = (await report(ctx, tracker)).sections;
  expect(pointsOf(pumping)).toEqual({ "2025-03-08": [60, 40, null], "2025-03-09": [80, null, 50] });
  expect(Object.values(pumping.figures).map(({ value }) => value)).toEqual([115, 230, 70, 20]);
});

test("the store gains what is pumped, loses breast milk bottles and never falls below zero", async () => {
  const { ctx, tracker } = await logged([
    ["02-01T09", { type: "pump", amount: 100 }],
    ["02-01T12", bottle(150)],
    ["02-02T09", { type: "pump", leftAmount: 70, rightAmount: 50 }],
    ["03-09T12", bottle(90, "formula")],
    ["03-09T15", bottle(40)],
  ]);
  const inStore = async () =>
    byId((await view(ctx, tracker, "week")).sections).milkStore.figures[0].value.value;
  expect(await inStore()).toBe(80);

  await log(ctx, tracker, { type: "milkStore", inStore: 500 }, "2025-02-02T08:00:00+01:00");
  expect(await inStore()).toBe(580);
  await log(ctx, tracker, { type: "milkStore", inStore: 300 }, "2025-02-02T10:00:00+01:00");
  expect(await inStore()).toBe(260);
});

test("bottles alone give no store", async () => {
  const { ctx, tracker } = await logged([["03-09T15", bottle(40)]]);
  expect((await report(ctx, tracker)).sections.milkStore).toBeUndefined();
});

test("typing a side fills in the total, and typing the total changes nothing", async () => {
  const { tracker } = await start("baby");
  const values = valuesOf(tracker, { type: "pump", leftAmount: 60, rightAmount: 45, amount: 60 });
  const afterTyping = (key) => {
    const typed = Object.keys(valuesOf(tracker, { [key]: 0 }));
    return TEMPLATES.baby.linkedValues({ ...tracker, values, opened: {}, typed, recent: [] });
  };
  expect(afterTyping("rightAmount")).toEqual(valuesOf(tracker, { amount: 105 }));
  expect(afterTyping("amount")).toEqual({});
});
