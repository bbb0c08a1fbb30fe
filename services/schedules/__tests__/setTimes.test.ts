import { log } from "@/__tests__/helpers/testContext";
import { daily, medicine, scheduling, timed } from "@/services/schedules/__tests__/helpers";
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

test("a missed dose stays overdue, and gives way when the next is near", async () => {
  const me = await iron("2025-03-10T07:00", "08:00", "20:00");
  expect(await me.statusAt("2025-03-10T16:59")).toEqual(status("overdue", "2025-03-10T08:00"));
  expect(await me.statusAt("2025-03-10T17:00")).toEqual(status("soon", "2025-03-10T20:00"));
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
])("a dose logged by hand %s settles the right time", async (_when, times, taken, next) => {
  const me = await iron("2025-03-10T06:00", ...times);
  me.ctx.clock.set(`2025-03-${taken}`);
  await log(me.ctx, me.tracker, IRON);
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
  me.ctx.clock.set("2025-03-10T21:00");
  await log(me.ctx, me.tracker, IRON);
  expect(await me.statusAt("2025-03-11T07:00")).toEqual(status("due", "2025-03-11T07:00"));
});

test("Skip settles the dose that is showing", async () => {
  const me = await iron("2025-03-10T07:00", "08:00", "20:00");
  expect((await me.dueAt("2025-03-10T16:30")).canSkip).toBe(true);
  await me.tap("2025-03-10T16:30", { skipped: true });
  expect(await me.statusAt()).toEqual(status("upcoming", "2025-03-10T20:00"));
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

describe("a button settles the dose that it names", () => {
  test("at 02:30, Take on last evening's dose leaves 08:00 to be asked for", async () => {
    const me = await medicine("10T12:00", daily("08:00", "20:00"));
    expect(await me.status("11T02:30")).toEqual(timed("overdue", "10T20:00"));
    await me.press();
    expect(await me.status("11T08:00")).toEqual(timed("due", "11T08:00"));
    expect(await me.taken()).toBe("1 of 1");
  });

  test.each(["button", "editor"])(
    "at 19:30 the open 10 mg and the coming 5 mg stay apart, from the %s",
    async (way) => {
      const me = await medicine("10T07:00");
      await me.set(daily("08:00"), { dose: 10 }, "morning");
      await me.set(daily("20:00"), { dose: 5 }, "evening");
      const statuses = async () => (await me.rows("10T19:30")).map(({ status }) => status);
      const take = (row, dose) =>
        way === "button" ? me.press(undefined, { row }) : me.give("10T19:30", { dose });
      expect(await statuses()).toEqual([timed("overdue", "10T08:00"), timed("soon", "10T20:00")]);
      expect((await take(0, 10)).values[me.idOf("dose")]).toBe(10);
      expect(await statuses()).toEqual([timed("upcoming", "11T08:00"), timed("soon", "10T20:00")]);
      expect((await take(1, 5)).values[me.idOf("dose")]).toBe(5);
      expect(await me.taken()).toBe("2 of 2");
    },
  );

  test("unless its time is then corrected to another dose's", async () => {
    const me = await medicine("10T07:00", daily("08:00", "20:00"));
    const { id } = await me.press("10T20:05");
    await me.give("10T08:10", {}, { id });
    expect(await me.status()).toEqual(timed("due", "10T20:00"));
  });
});

test("at 03:05 on the night the clocks go forward, a 02:30 dose is at 03:30 and not yet due", async () => {
  const me = await iron("2025-03-29T12:00", "02:30");
  expect(await me.statusAt("2025-03-30T03:05+02:00")).toEqual(
    status("soon", "2025-03-30T03:30+02:00"),
  );
});

describe("an edit", () => {
  const TWICE = daily("08:00", "20:00");

  test.each([
    ["after the dose", "10T20:00", "10T20:10", ["08:00", "20:30"], "11T08:00"],
    ["after an early dose", "10T19:00", "10T19:10", ["08:00", "23:30"], "11T08:00"],
    ["that adds a time", "10T20:00", "10T20:10", ["08:00", "14:00", "20:30"], "11T08:00"],
  ])("%s does not ask for it again", async (_when, takenAt, editedAt, times, next) => {
    const me = await medicine("10T07:00", TWICE);
    await me.press(takenAt);
    me.goTo(editedAt);
    await me.set(daily(...times));
    expect(await me.status("10T23:45")).toEqual(timed("upcoming", next));
  });

  test("that moves a coming dose into the past still asks for it", async () => {
    const me = await medicine("10T07:00", TWICE);
    await me.press("10T08:00");
    me.goTo("10T19:30");
    await me.set(daily("08:00", "19:00"));
    expect(await me.status()).toEqual(timed("due", "10T19:00"));
  });
});
