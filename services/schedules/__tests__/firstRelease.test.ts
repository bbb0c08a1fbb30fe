import * as v from "valibot";
import { scheduleSchema } from "@/constants/scheduleSchema";
import * as firstRelease from "@/services/schedules/__tests__/firstRelease";
import {
  asNeeded,
  daily,
  every,
  interval,
  marchDay,
  medicine,
  setTimes,
  timed,
} from "@/services/schedules/__tests__/helpers";
import { shortRule } from "@/services/schedules/rules";
import { decideMedicine, endCourse } from "@/services/schedules/save";

const SUPPLY = { supply: { amount: 20, perDose: 1, refillAt: 5 } };

/** The schedule as a device on the first release receives it. */
async function received(me) {
  const [sent] = JSON.parse(JSON.stringify((await me.load()).schedules));
  expect(v.parse(scheduleSchema, sent)).toEqual(sent);
  return v.parse(firstRelease.scheduleSchema, sent);
}

async function editThere(me, rule) {
  const before = await received(me);
  const { id, label, match, values } = before;
  const saved = firstRelease.afterEdit(before, { id, label, match, values, rule }, me.ctx.now());
  expect(v.is(scheduleSchema, saved)).toBe(true);
  await me.ctx.db.write((tx) =>
    tx.query("update trackers set schedules = ?", [JSON.stringify([saved])]),
  );
}

test.each([
  [asNeeded(6, 4), false],
  [asNeeded(null), false],
  [setTimes(["08:00"], { days: { kind: "weekdays", weekdays: [1] } }), false],
  [setTimes(["08:00"], { endDay: marchDay(12) }), false],
  [interval(6, "hours", { count: 5 }), false],
  [interval(12, "weeks"), false],
  [{ type: "date", day: marchDay(14), yearly: true, earlyDays: 30 }, false],
  [setTimes(["08:00"]), true],
  [interval(6, "hours"), true],
])("it keeps %j whole, and shows it: %s", async (rule, isShown) => {
  const me = await medicine("10T07:00", every(8));
  await me.set(shortRule(rule), {}, "s0", SUPPLY);
  const schedule = await received(me);
  expect(schedule).toEqual((await me.load()).schedules[0]);
  expect(firstRelease.isShown(schedule)).toBe(isShown);
});

test("it stops showing a medicine that its owner calls as needed, or ends", async () => {
  const undecided = await medicine("10T07:00", { type: "interval", hours: 6 });
  await decideMedicine(undecided.ctx, undecided.tracker.id, "s0", false);
  const ended = await medicine("10T07:00", daily("08:00"));
  await endCourse(ended.ctx, ended.tracker.id, "s0", marchDay(10));
  for (const me of [undecided, ended]) expect(firstRelease.isShown(await received(me))).toBe(false);
});

test("its editor keeps the answer and the supply, and new hours from it are asked about", async () => {
  const me = await medicine("10T07:00");
  await me.set(every(8), {}, "s0", SUPPLY);
  await me.press("10T08:00");
  await editThere(me, { type: "interval", hours: 6 });
  expect((await me.rows())[0]).toMatchObject({
    status: timed("upcoming", "10T14:00"),
    supply: { left: 19 },
  });
  await editThere(me, daily("20:00"));
  await editThere(me, { type: "interval", hours: 6 });
  expect((await me.status()).state).toBe("undecided");
});

test("the days of a version that its editor dropped are not judged by an older one", async () => {
  const me = await medicine("10T07:00", daily("08:00", "14:00", "20:00"));
  await me.press("10T08:00");
  me.goTo("10T09:00");
  await me.set(daily("08:00"));
  me.goTo("14T09:00");
  await editThere(me, daily("10:00"));
  const { outcomes } = await me.summary();
  expect(outcomes.filter((one) => one === "missed")).toEqual([]);
});
