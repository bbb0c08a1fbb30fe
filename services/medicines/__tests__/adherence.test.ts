import {
  asNeeded,
  daily,
  every,
  interval,
  marchDay,
  medicine,
  timed,
} from "@/services/schedules/__tests__/helpers";
import { noteAnswers, stillOnKey } from "@/services/schedules/answers";
import { endCourse } from "@/services/schedules/save";

test("doses from before an interval was set count", async () => {
  const me = await medicine("10T15:00", every(6));
  for (const time of ["10T06:00", "10T12:00"]) await me.give(time);
  await me.press("10T18:00");
  expect(await me.taken()).toBe("3 of 3");
});

test("four doses back-dated over seven set times are 4 of 7", async () => {
  const me = await medicine("13T12:00", daily("08:00", "20:00"));
  for (const time of ["10T08:00", "11T08:05", "11T20:00", "13T08:00"]) await me.give(time);
  expect(await me.taken()).toBe("4 of 7");
});

test.each([
  ["moved", daily("08:00", "20:30")],
  ["added to", daily("08:00", "14:00", "20:00")],
  ["made an interval", every(12)],
])("7 of 11 stays so when the times are %s", async (_change, rule) => {
  const me = await medicine("10T07:00", daily("08:00", "20:00"));
  const times = [
    "10T08:00",
    "10T20:00",
    "11T20:00",
    "12T08:00",
    "13T08:00",
    "14T20:00",
    "15T08:00",
  ];
  for (const time of times) await me.press(time);
  expect(await me.taken("15T12:00")).toBe("7 of 11");
  await me.set(rule);
  expect(await me.taken()).toBe("7 of 11");
  await me.press("15T20:20");
  expect((await me.summary()).outcomes.slice(0, 11).filter((one) => one === "missed")).toHaveLength(
    4,
  );
});

test("a shorter interval finds nothing missed in the days before it", async () => {
  const me = await medicine("10T08:00", every(12));
  for (const time of ["10T08:00", "10T20:00", "11T20:00"]) await me.press(time);
  expect(await me.taken()).toBe("3 of 4");
  await me.set(every(4));
  expect(await me.taken()).toBe("3 of 4");
});

test("days as needed are not missed once it becomes regular", async () => {
  const me = await medicine("10T08:00", asNeeded(6));
  await me.give("10T08:00");
  me.goTo("13T08:00");
  await me.set(every(6));
  expect((await me.status()).state).toBe("unstarted");
  await me.press();
  expect(await me.taken()).toBe("1 of 1");
});

test("nothing is missed before the first dose", async () => {
  const me = await medicine("10T08:00", every(6));
  await me.press("12T00:00");
  expect(await me.taken()).toBe("1 of 1");
});

test("a skip and the dose 20 minutes later are one dose, taken", async () => {
  const me = await medicine("10T08:00", every(6));
  await me.press("10T08:00");
  await me.press("10T14:00", { skipped: true });
  await me.give("10T14:20");
  expect((await me.summary()).outcomes).toEqual(["taken", "taken"]);
});

describe.each([
  ["set times", daily("08:00", "20:00")],
  ["hours", every(12)],
  ["days", interval(1, "days")],
])("a medicine by %s that is not logged for days", (_kind, rule) => {
  async function lapsed() {
    const me = await medicine("10T07:00", rule);
    await me.press("10T08:00");
    expect((await me.status("11T10:00")).state).toMatch(/due/);
    expect((await me.status("14T10:00")).state).toBe("lapsed");
    return me;
  }

  test("has missed nothing once its course is ended", async () => {
    const me = await lapsed();
    await endCourse(me.ctx, me.tracker.id, "s0", marchDay(10));
    expect((await me.status()).state).toBe("ended");
    expect((await me.summary()).outcomes.slice(2)).toEqual([]);
  });

  test("is due again if it goes on, and asks again after another lapse", async () => {
    const me = await lapsed();
    await noteAnswers(me.ctx, [stillOnKey("s0")]);
    expect((await me.status()).state).toBe("overdue");
    expect((await me.status("18T10:00")).state).toBe("lapsed");
  });
});

test("a weekly dose that is three days late has not lapsed", async () => {
  const me = await medicine("10T07:00", interval(1, "weeks"));
  await me.press("10T08:00");
  expect(await me.status("16T23:00")).toEqual({ state: "upcoming", dueDay: marchDay(17) });
  expect(await me.status("20T08:00")).toEqual({ state: "overdue", dueDay: marchDay(17) });
});

test("a regular medicine's card leaves the next dose to its row", async () => {
  const me = await medicine("10T07:00", daily("08:00"));
  await me.press("10T08:00");
  expect(await me.status()).toEqual(timed("upcoming", "11T08:00"));
  expect((await me.summary()).offersRepeat).toBe(false);
});
