import { log } from "@/__tests__/helpers/testContext";
import {
  daily,
  every,
  interval,
  march,
  marchDay,
  medicine,
  scheduling,
  setTimes,
  timed,
} from "@/services/schedules/__tests__/helpers";
import { needsDoing } from "@/services/schedules/due";
import { blankForm, formOf, readForm } from "@/services/schedules/form";
import { previewOf } from "@/services/schedules/preview";
import { purposeOf, purposesOf } from "@/services/schedules/purposes";
import { saveSchedule } from "@/services/schedules/save";
import { listUpcoming } from "@/services/schedules/upcoming";
import { dayToIso, isoToDay } from "@/utils/time";

/** Fills in the editor on Monday 10 March 2025. */
async function typedIn(templateKey, key, typed) {
  const device = await scheduling(templateKey, march("10T07:00"));
  const { tracker, ctx } = device;
  const purpose = purposesOf(tracker).find((one) => one.key === key);
  const blank = blankForm("s", "", purpose);
  const subject = key === "medicine" ? { ...blank.subject, anyOf: ["Syrup"] } : blank.subject;
  const read = readForm(tracker.fields, { ...blank, subject, ...typed }, ".", ctx.now());
  return { ...device, purpose, ...read };
}

const upcoming = (device, to) =>
  device.readAt(undefined, (...args) => listUpcoming(...args, Date.parse(to)));

test.each([
  [{ type: "setTimes", days: "weekdays", weekdays: [1, 5] }, "03-10 03-14 03-17 03-21 03-24"],
  [{ type: "setTimes", days: "otherDay" }, "03-10 03-12 03-14 03-16 03-18"],
  [{ type: "setTimes", days: "nth", nth: "10" }, "03-10 03-20 03-30 04-09 04-19"],
  [
    { type: "setTimes", days: "cycle", on: "21", off: "7", startDay: marchDay(-9) },
    "03-10 03-11 03-19 03-20 03-21",
  ],
  [{ type: "setTimes", ends: "count", count: "2" }, "03-10 03-11"],
  [{ type: "every", amount: "12", unit: "weeks" }, "06-02 08-25 11-17 02-09 05-04"],
  [
    { type: "every", amount: "1", unit: "months", startDay: marchDay(31) },
    "03-31 04-30 05-31 06-30 07-31",
  ],
  [
    {
      type: "every",
      amount: "3",
      unit: "days",
      startDay: marchDay(11),
      ends: "date",
      endDay: marchDay(17),
    },
    "03-11 03-14 03-17",
  ],
])("%j shows %s, and opens as it was typed", async (typed, dates) => {
  const { schedule, problems, readAt, ctx, tracker, purpose, load } = await typedIn(
    "me",
    "medicine",
    typed,
  );
  expect(problems).toEqual([]);
  const { times } = await readAt(undefined, (...args) => previewOf(...args, schedule));
  expect(times.map(({ day }) => dayToIso(day).slice(5)).join(" ")).toBe(dates);
  await saveSchedule(ctx, tracker.id, schedule);
  expect(formOf(tracker.fields, (await load()).schedules[0], purpose, ".")).toMatchObject(typed);
});

test.each([
  [{}, "type", "required"],
  [{ type: "setTimes", days: "weekdays" }, "weekdays", "required"],
  [{ type: "setTimes", days: "cycle", on: "21", off: "0" }, "off", "outOfRange"],
  [{ type: "setTimes", ends: "date" }, "endDay", "required"],
  [
    { type: "setTimes", ends: "date", startDay: marchDay(12), endDay: marchDay(11) },
    "endDay",
    "endBeforeStart",
  ],
  [{ type: "every", amount: "1.5", unit: "days" }, "amount", "notWhole"],
  [{ type: "asNeeded", maxPerDay: "0" }, "maxPerDay", "outOfRange"],
  [{ type: "asNeeded", refillAt: "5" }, "supply", "notANumber"],
])("a medicine with %j is refused at %s", async (typed, path, code) => {
  expect((await typedIn("me", "medicine", typed)).problems).toMatchObject([{ path, code }]);
});

test("40 mg for 3 days, then 30 mg for 7: each step is due only in its own dates", async () => {
  const me = await medicine("10T07:00");
  const step = (from, to) =>
    setTimes(["08:00"], { startDay: marchDay(from), endDay: marchDay(to) });
  await me.set(step(10, 12), { dose: 40 }, "first");
  await me.set(step(13, 19), { dose: 30 }, "second");
  const asked = [];
  for (let day = 10; day <= 21; day++) {
    const rows = await me.rows(`${day}T07:00`);
    asked.push(
      rows
        .filter(needsDoing)
        .map(({ values }) => values[me.idOf("dose")])
        .join(),
    );
    // The last dose of the first step is forgotten.
    if (day !== 12 && day < 20) await me.press(undefined, { row: rows.findIndex(needsDoing) });
  }
  expect(asked).toEqual(["40", "40", "40", ...Array(7).fill("30"), "", ""]);
});

test("a dose that is missed on its day is not asked for on a day off", async () => {
  const me = await medicine(
    "10T07:00",
    setTimes(["08:00"], { days: { kind: "weekdays", weekdays: [1, 5] } }),
  );
  expect(await me.status("10T23:59")).toEqual(timed("overdue", "10T08:00"));
  expect(await me.status("11T00:00")).toEqual(timed("upcoming", "14T08:00"));
});

test.each([
  ["set times", setTimes(["08:00", "20:00"], { startDay: marchDay(10), count: 3 })],
  ["hours", interval(12, "hours", { startDay: marchDay(10), count: 3 })],
])("three doses by %s include the one from before it was set", async (_kind, rule) => {
  const me = await medicine("10T15:00", rule);
  await me.give("10T08:00");
  await me.press("10T20:00");
  expect(await upcoming(me, "2026-01-01")).toMatchObject([{ at: Date.parse(march("11T08:00")) }]);
  await me.press("11T08:00");
  expect((await me.status("11T20:00")).state).toBe("ended");
  expect(await me.taken("14T12:00")).toBe("3 of 3");
});

test("insurance due on 14 March, yearly, is set by that date alone", async () => {
  const car = await typedIn("car", "insurance", { day: isoToDay("2026-03-14") });
  await saveSchedule(car.ctx, car.tracker.id, car.schedule);
  expect(purposeOf(car.tracker, car.schedule).key).toBe("insurance");
  const pay = (at) =>
    log(car.ctx, car.tracker, { type: "expense", category: "insurance", cost: 400 }, at);
  const on = (state, date) => ({ state, dueDay: isoToDay(date) });
  await pay();
  expect(await car.statusAt("2026-02-11T12:00")).toEqual(on("upcoming", "2026-03-14"));
  expect(await upcoming(car, "2026-12-31")).toMatchObject([
    { kind: "ahead", at: Date.parse("2026-02-12T09:00") },
    { kind: "due", at: Date.parse("2026-03-14T09:00"), isDose: false },
  ]);
  expect(await car.statusAt("2026-02-12T12:00")).toEqual(on("soon", "2026-03-14"));
  expect(await car.statusAt("2026-05-01T12:00")).toEqual(on("overdue", "2026-03-14"));
  await pay();
  expect(await car.statusAt()).toEqual(on("upcoming", "2027-03-14"));
  expect(await car.statusAt("2028-03-14T12:00")).toEqual(on("due", "2028-03-14"));
});

test("a single date ends once it is logged", async () => {
  const car = await typedIn("car", "inspection", { day: marchDay(20), yearly: false });
  await saveSchedule(car.ctx, car.tracker.id, car.schedule);
  await car.tap(march("19T12:00"));
  expect((await car.statusAt()).state).toBe("ended");
});

test("reminders hold what is open and to come, and drop what is settled", async () => {
  const me = await medicine("10T07:00", daily("08:00", "20:00"));
  const times = async () => (await upcoming(me, march("11T12:00"))).map(({ at }) => at);
  const at = (...all) => all.map((time) => Date.parse(march(time)));
  me.goTo("10T08:30");
  expect(await times()).toEqual(at("10T08:00", "10T20:00", "11T08:00"));
  await me.press("10T19:00");
  expect(await times()).toEqual(at("11T08:00"));
  await me.set(every(4));
  expect(await upcoming(me, "2026-01-01")).toMatchObject([
    { at: at("10T23:00")[0], isLast: true, isDose: true },
  ]);
});
