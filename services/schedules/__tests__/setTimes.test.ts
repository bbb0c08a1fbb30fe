import { log } from "@/__tests__/helpers/testContext";
import { daily, scheduling } from "@/services/schedules/__tests__/helpers";
import { listDue } from "@/services/schedules/due";

const IRON = { type: "medication", medicine: "Iron" };
const status = (state, time) => ({ state, dueAt: Date.parse(time) });

async function iron(start, ...times) {
  const me = await scheduling("me", start);
  await me.add(IRON, daily(...times), { dose: 1, doseUnit: "tablets" });
  return me;
}

test.each([
  ["spring", "2025-03-29T07:00+01:00", "2025-03-30T07:00+02:00"],
  ["autumn", "2024-10-26T07:00+02:00", "2024-10-27T07:00+01:00"],
])("07:00 stays 07:00 across the %s clock change", async (_season, before, after) => {
  const me = await iron(before, "07:00");
  expect(await me.statusAt()).toEqual(status("due", before));
  await me.tap(before);
  expect(await me.statusAt()).toEqual(status("upcoming", after));
  expect(await me.statusAt(after)).toEqual(status("due", after));
});

test("a time in the hour that is skipped falls due once the clocks have gone forward", async () => {
  const me = await iron("2025-03-29T12:00", "02:30");
  expect((await me.statusAt("2025-03-30T03:30+02:00")).state).toBe("due");
  await me.tap("2025-03-30T03:30+02:00");
  expect(await me.statusAt()).toEqual(status("upcoming", "2025-03-31T02:30"));
});

test("a time in the hour that happens twice is due once", async () => {
  const me = await iron("2024-10-26T12:00", "02:30");
  await me.tap("2024-10-27T02:31+02:00");
  for (const again of ["2024-10-27T02:05+01:00", "2024-10-27T02:31+01:00"]) {
    expect(await me.statusAt(again)).toEqual(status("upcoming", "2024-10-28T02:30"));
  }
});

test("a missed dose stays overdue, and lapses when the next is due", async () => {
  const me = await iron("2025-03-10T07:00", "08:00", "20:00");
  expect(await me.statusAt("2025-03-10T19:59")).toEqual(status("overdue", "2025-03-10T08:00"));
  expect(await me.statusAt("2025-03-10T20:00")).toEqual(status("due", "2025-03-10T20:00"));
  await me.tap("2025-03-10T20:05");
  expect(await me.statusAt()).toEqual(status("upcoming", "2025-03-11T08:00"));
});

test.each([
  ["a little early", ["08:00", "20:00"], "10T07:20", "10T20:00"],
  ["hours late", ["08:00", "20:00"], "10T15:00", "10T20:00"],
  ["just before the next, after a missed one", ["08:00", "20:00"], "10T19:30", "11T08:00"],
  ["after midnight", ["22:00"], "11T00:30", "11T22:00"],
  ["before midnight", ["00:15"], "10T23:50", "12T00:15"],
  ["late in the evening", ["07:00"], "10T23:00", "11T07:00"],
  ["in the morning, after a missed day", ["12:00"], "11T08:00", "12T12:00"],
])("a dose taken %s settles the right time", async (_when, times, taken, next) => {
  const me = await iron("2025-03-10T06:00", ...times);
  await me.tap(`2025-03-${taken}`);
  expect(await me.statusAt()).toEqual(status("upcoming", `2025-03-${next}`));
});

test("with a schedule each for morning and evening, neither dose settles the other", async () => {
  const me = await iron("2025-03-10T06:00", "08:00");
  await me.add({ ...IRON, medicine: "iron" }, daily("20:00"), { dose: 2 });
  const both = async (time) => (await me.readAt(time, listDue)).map((item) => item.status);
  await me.tap("2025-03-10T08:30");
  expect(await both("2025-03-10T20:00")).toEqual([
    status("upcoming", "2025-03-11T08:00"),
    status("due", "2025-03-10T20:00"),
  ]);
  expect(await both("2025-03-11T08:00")).toEqual([
    status("due", "2025-03-11T08:00"),
    status("upcoming", "2025-03-11T20:00"),
  ]);
});

test("an extra dose does not settle the next one", async () => {
  const me = await iron("2025-03-10T06:00", "07:00");
  await me.tap("2025-03-10T07:00");
  await me.tap("2025-03-10T21:00");
  expect(await me.statusAt("2025-03-11T07:00")).toEqual(status("due", "2025-03-11T07:00"));
});

test("Skip settles the dose that is showing, however near the next is", async () => {
  const me = await iron("2025-03-10T07:00", "08:00", "20:00");
  expect((await me.dueAt("2025-03-10T19:30")).canSkip).toBe(true);
  await me.tap("2025-03-10T19:30", { skipped: true });
  expect(await me.statusAt()).toEqual(status("soon", "2025-03-10T20:00"));
  await me.tap("2025-03-10T19:31", { skipped: true });
  expect(await me.statusAt()).toEqual(status("upcoming", "2025-03-11T08:00"));
});

test("a time that passed before the schedule was set is not overdue", async () => {
  const me = await iron("2025-03-10T09:00", "08:00");
  expect(await me.statusAt()).toEqual(status("upcoming", "2025-03-11T08:00"));
});

test("a dose taken at 07:00 in another zone is that day's dose", async () => {
  const me = await iron("2025-03-09T12:00", "07:00");
  me.ctx.clock.set("2025-03-10T07:30");
  await log(me.ctx, me.tracker, IRON, "2025-03-10T07:00+09:00", { utcOffset: 540 });
  expect(await me.statusAt()).toEqual(status("upcoming", "2025-03-11T07:00"));
});

test("a dose dated tomorrow settles nothing today", async () => {
  const me = await iron("2025-03-10T07:00", "08:00");
  me.ctx.clock.set("2025-03-10T08:10");
  await log(me.ctx, me.tracker, IRON, "2025-03-11T08:00");
  expect(await me.statusAt()).toEqual(status("due", "2025-03-10T08:00"));
});
