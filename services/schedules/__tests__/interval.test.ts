import { log, valuesOf } from "@/__tests__/helpers/testContext";
import { every, scheduling } from "@/services/schedules/__tests__/helpers";
import { startTimer } from "@/services/timers/timers";

const IBUPROFEN = { type: "medication", medicine: "Ibuprofen" };
const FEEDS = { type: ["breastfeed", "bottle"] };
const status = (state, time) => ({ state, dueAt: Date.parse(time) });

async function everyEightHours(start = "2025-03-10T12:00", medicine = "Ibuprofen") {
  const me = await scheduling("me", start);
  await me.add({ ...IBUPROFEN, medicine }, every(8), { dose: 200, doseUnit: "mg" });
  return me;
}

test("every 8 h, a dose logged by hand at 10:20 is next due at 18:20, and stays overdue", async () => {
  const me = await everyEightHours();
  expect(await me.statusAt()).toEqual({ state: "unstarted", dueAt: null });
  await log(me.ctx, me.tracker, IBUPROFEN, "2025-03-10T10:20");
  expect(await me.statusAt()).toEqual(status("upcoming", "2025-03-10T18:20"));
  expect(await me.statusAt("2025-03-10T18:00")).toEqual(status("soon", "2025-03-10T18:20"));
  expect(await me.statusAt("2025-03-10T18:20")).toEqual(status("due", "2025-03-10T18:20"));
  expect(await me.statusAt("2025-03-11T12:00")).toEqual(status("overdue", "2025-03-10T18:20"));
});

test("hours are elapsed hours across a clock change", async () => {
  const me = await everyEightHours("2025-03-29T22:00+01:00");
  await me.tap();
  expect((await me.statusAt()).dueAt).toBe(Date.parse("2025-03-30T07:00+02:00"));
});

test.each([
  ["Ibuprofen", "ibuprofen ", true],
  ["Ácido  fólico", "ÁCIDO FO\u0301LICO", true],
  ["Аспирин", "аспирин", true],
  ["Ibuprofen", "Ibuprofen gel", false],
  ["100%", "100 mg", false],
])("a schedule for %j counts %j: %s", async (scheduled, medicine, counts) => {
  const me = await everyEightHours(undefined, scheduled);
  await log(me.ctx, me.tracker, { ...IBUPROFEN, medicine });
  expect((await me.statusAt()).state).toBe(counts ? "upcoming" : "unstarted");
});

test("the last dose is found behind many near misses", async () => {
  const me = await everyEightHours();
  await log(me.ctx, me.tracker, IBUPROFEN, "2025-03-10T10:20");
  for (let count = 0; count < 45; count++) {
    await log(me.ctx, me.tracker, { ...IBUPROFEN, medicine: "Ibuprofen gel" });
  }
  expect((await me.statusAt()).dueAt).toBe(Date.parse("2025-03-10T18:20"));
});

test("its button logs the dose, and a skip starts the wait again", async () => {
  const me = await everyEightHours();
  const { values } = await me.tap();
  expect(values).toEqual(valuesOf(me.tracker, { ...IBUPROFEN, dose: 200, doseUnit: "mg" }));
  await me.tap("2025-03-10T21:00", { skipped: true });
  expect(await me.statusAt()).toEqual(status("upcoming", "2025-03-11T05:00"));
});

test("an entry dated tomorrow waits for its time, but a clock a little ahead counts", async () => {
  const me = await everyEightHours();
  await log(me.ctx, me.tracker, IBUPROFEN, "2025-03-10T03:00");
  await log(me.ctx, me.tracker, IBUPROFEN, "2025-03-11T09:00");
  expect(await me.statusAt()).toEqual(status("overdue", "2025-03-10T11:00"));
  await log(me.ctx, me.tracker, IBUPROFEN, "2025-03-10T12:03");
  expect(await me.statusAt()).toEqual(status("upcoming", "2025-03-10T20:03"));
});

test("a feed interval counts from the start of the last breastfeed or bottle", async () => {
  const baby = await scheduling("baby", "2025-03-10T12:00");
  await baby.add(FEEDS, every(3));
  await log(baby.ctx, baby.tracker, { type: "breastfeed", left: 1800 }, "2025-03-10T10:00");
  await log(baby.ctx, baby.tracker, { type: "solids", food: "Pear" }, "2025-03-10T11:00");
  expect((await baby.statusAt()).dueAt).toBe(Date.parse("2025-03-10T13:00"));

  await log(baby.ctx, baby.tracker, { type: "bottle", amount: 90 }, "2025-03-10T11:30");
  const item = await baby.dueAt();
  expect(item.status.dueAt).toBe(Date.parse("2025-03-10T14:30"));
  expect(item.values).toEqual(valuesOf(baby.tracker, { type: "bottle" }));
  expect(item.canSkip).toBe(false);
});

test.each([
  ["breastfeed", "upcoming"],
  ["sleep", "overdue"],
])("with a %s timer running, the feed is %s", async (type, state) => {
  const baby = await scheduling("baby", "2025-03-10T12:00");
  await baby.add(FEEDS, every(3));
  await log(baby.ctx, baby.tracker, { type: "bottle", amount: 90 }, "2025-03-10T07:00");
  await startTimer(baby.ctx, baby.tracker.id, valuesOf(baby.tracker, { type }));
  expect((await baby.statusAt()).state).toBe(state);
});
