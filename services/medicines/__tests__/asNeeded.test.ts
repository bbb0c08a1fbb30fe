import { asNeeded, every, march, medicine, timed } from "@/services/schedules/__tests__/helpers";
import { dueOnHome, needsDoing } from "@/services/schedules/due";
import { decideMedicine } from "@/services/schedules/save";
import { canRemind, listUpcoming } from "@/services/schedules/upcoming";

const onHome = async (me, time) => dueOnHome(await me.rows(time), me.ctx.now());
const upcoming = (me) => me.readAt(undefined, (...args) => listUpcoming(...args, Infinity));

test("three days after one dose, nothing is due or missed, and it has left Home", async () => {
  const me = await medicine("10T12:00", asNeeded(6, 4));
  await me.give("10T12:00");
  expect(await onHome(me, "11T11:59")).toHaveLength(1);
  expect(await onHome(me, "11T12:00")).toEqual([]);
  const [item] = await me.rows("13T12:00");
  expect(item.status).toEqual({ state: "asNeeded", notBefore: null, count: 0, maxPerDay: 4 });
  expect(needsDoing(item)).toBe(false);
  expect((await me.summary()).outcomes).toBeNull();
  expect(await upcoming(me)).toEqual([]);
  expect(canRemind(me.tracker, item.schedule)).toBe(false);
});

test("5 h 27 min after a dose, it says not before when, and no card offers another", async () => {
  const me = await medicine("10T08:00", asNeeded(6));
  await me.give("10T08:00:40");
  const notBefore = Date.parse(march("10T14:00"));
  expect(await me.status("10T13:27")).toMatchObject({ notBefore, count: 1 });
  expect(await me.summary()).toMatchObject({ notBefore, offersRepeat: false });
  expect(await me.summary("10T14:00")).toMatchObject({ notBefore: null, offersRepeat: true });
  expect((await me.check("10T14:00")).conflicts).toEqual([]);
});

test("at the day's limit, it waits until a dose is 24 hours old", async () => {
  const me = await medicine("10T08:00", asNeeded(4, 3));
  for (const time of ["10T08:00", "10T12:00", "10T16:00"]) await me.give(time);
  await me.give("10T17:00", {}, { skipped: true });
  const notBefore = Date.parse(march("11T08:00"));
  expect(await me.status("10T22:00")).toMatchObject({ notBefore, count: 3 });
  expect(await me.status("11T08:00")).toMatchObject({ notBefore: null, count: 2 });
});

describe("an hours-apart medicine that was stored before the question", () => {
  async function stored() {
    const me = await medicine("10T08:00", { type: "interval", hours: 6 });
    await me.give("10T08:00");
    return me;
  }

  test("asks on Home, and offers no dose or reminder meanwhile", async () => {
    const me = await stored();
    const [item] = await onHome(me, "13T08:00");
    expect([item.status.state, needsDoing(item)]).toEqual(["undecided", false]);
    expect(await me.summary()).toMatchObject({ outcomes: null, offersRepeat: false });
    expect(await upcoming(me)).toEqual([]);
  });

  test.each([
    [true, every(6), timed("due", "10T14:00")],
    [false, asNeeded(6), { state: "asNeeded" }],
  ])("keeps its hours when regular is %s", async (isRegular, rule, status) => {
    const me = await stored();
    await decideMedicine(me.ctx, me.tracker.id, "s0", isRegular);
    expect((await me.load()).schedules[0].rule).toEqual(rule);
    expect(await me.status("10T14:00")).toMatchObject(status);
  });
});
