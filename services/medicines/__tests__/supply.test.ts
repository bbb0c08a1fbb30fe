import {
  asNeeded,
  daily,
  march,
  marchDay,
  medicine,
  setTimes,
} from "@/services/schedules/__tests__/helpers";
import { dueOnHome } from "@/services/schedules/due";
import { listUpcoming } from "@/services/schedules/upcoming";

const TWICE = daily("08:00", "20:00");
const MG = { dose: 200, doseUnit: "mg" };
const stock = (me, rule, amount, refillAt = 4) =>
  me.set(rule, MG, "s0", { supply: { amount, perDose: 1, refillAt } });
const supplyOf = async (me, time = undefined) => (await me.rows(time))[0].supply;
const refills = async (me) =>
  (await me.readAt(undefined, (...args) => listUpcoming(...args, Infinity)))
    .filter(({ kind }) => kind === "refill")
    .map(({ at }) => at);

test("each dose comes off in proportion, and a skip or an older dose does not", async () => {
  const me = await medicine("10T07:00");
  await stock(me, TWICE, 20);
  expect(await supplyOf(me)).toMatchObject({ left: 20, daysLeft: 10, isLow: false });
  await me.give("09T20:00", MG);
  await me.press("10T08:00");
  await me.press("10T20:00", { skipped: true });
  await me.give("11T08:00", { ...MG, dose: 400 });
  expect(await supplyOf(me)).toMatchObject({ left: 17, daysLeft: 9 });
});

test("the refill reminder keeps its time as the supply gets low, and goes with a refill", async () => {
  const me = await medicine("10T07:00");
  await stock(me, TWICE, 6);
  const morning = [Date.parse(march("11T09:00"))];
  expect(await refills(me)).toEqual(morning);
  await me.press("10T08:00");
  await me.press("10T20:00");
  expect([await refills(me), (await supplyOf(me)).isLow]).toEqual([morning, true]);
  await stock(me, TWICE, 64);
  expect(await supplyOf(me)).toMatchObject({ left: 64, isLow: false });
  expect(await refills(me)).toEqual([Date.parse("2025-04-10T09:00")]);
});

test("saving the same amount keeps the count, so a dose that arrives late comes off", async () => {
  const me = await medicine("10T07:00");
  await stock(me, TWICE, 20);
  await me.press("10T08:00");
  me.goTo("10T22:00");
  await stock(me, TWICE, 19, 2);
  await me.give("10T20:00", MG);
  expect((await supplyOf(me)).left).toBe(18);
});

test("a course that the supply covers, or an as-needed medicine, has no number of days", async () => {
  const me = await medicine("10T07:00");
  await stock(me, setTimes(["08:00"], { endDay: marchDay(12) }), 3);
  expect(await supplyOf(me)).toMatchObject({ daysLeft: null, lowAt: null, isLow: false });
  await stock(me, asNeeded(6), 5);
  await me.give("10T12:00", MG);
  const rows = await me.rows("20T12:00");
  expect(rows[0].supply).toMatchObject({ left: 4, daysLeft: null, isLow: true });
  expect(dueOnHome(rows, me.ctx.now())).toHaveLength(1);
});
