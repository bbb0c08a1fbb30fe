import { runInThisContext } from "node:vm";
import fc from "fast-check";
import { sharedBaby } from "@/__tests__/helpers/syncScenes";
import { log, valuesOf } from "@/__tests__/helpers/testContext";
import { i18n } from "@/locales/index";
import { setTrackerArchived } from "@/services/home/settings";
import { deleteEntry } from "@/services/logging/trash";
import { changeChoices, scheduleKey } from "@/services/reminders/choices";
import { MOST_PENDING, snoozed, updateReminders } from "@/services/reminders/update";
import { daily, every, scheduling } from "@/services/schedules/__tests__/helpers";
import { deleteSchedule, saveSchedule } from "@/services/schedules/save";
import { revokeMember } from "@/services/sharing/members";
import { discardTimer, pauseTimer, runTimerOn, startTimer } from "@/services/timers/timers";
import { fieldByKey } from "@/services/trackers/fields";
import { DAY, HOUR, MINUTE } from "@/utils/time";

const IRON = { type: "medication", medicine: "Iron" };
const DOSE = { dose: 20, doseUnit: "mg" };
const at = (time) => Date.parse(`2025-03-${time}+01:00`);

/** A system that keeps what it is given, and the device that updates it. */
function systemOf(ctx, traits = {}) {
  const pending = new Map();
  const shown = new Map();
  const notifier = {
    canShowTimers: true,
    idleDays: Infinity,
    ...traits,
    listPending: async () => [...pending.values()],
    listShownIds: async () => [...shown.keys()],
    schedule: jest.fn(async (reminders) => reminders.map((one) => pending.set(one.id, one))),
    showTimers: async (timers) => timers.map((one) => shown.set(one.id, one)),
    cancelPending: async (ids) => ids.map((id) => pending.delete(id)),
    removeShown: async (ids) => ids.map((id) => shown.delete(id)),
  };
  return {
    notifier,
    shown: () => [...shown.values()],
    /** Returns what is pending afterwards, by time. */
    async update({ language = "en", isInUse = true } = {}) {
      await updateReminders(ctx, notifier, { t: i18n.getFixedT(language, "reminders"), isInUse });
      return [...pending.values()].sort((a, b) => a.at - b.at);
    },
    ringAt(time) {
      ctx.clock.advance(time - ctx.now());
      for (const one of [...pending.values()].filter(({ at }) => at <= time)) {
        pending.delete(one.id);
        shown.set(one.id, one);
      }
    },
    snooze(reminder) {
      shown.delete(reminder.id);
      pending.set(reminder.id, snoozed(reminder, ctx.now()));
    },
  };
}

const remind = (ctx, tracker, id) =>
  changeChoices(ctx, { schedules: { [scheduleKey(tracker.id, id)]: true } });

async function withIron(rule, traits = {}) {
  const me = await scheduling("me", "2025-03-10T07:00+01:00");
  await me.add(IRON, rule, DOSE, "iron");
  await remind(me.ctx, me.tracker, "iron");
  const take = (time) => log(me.ctx, me.tracker, { ...IRON, ...DOSE }, time);
  return { ...me, take, system: systemOf(me.ctx, traits) };
}

// Jest's `process` is a copy, and only the real one changes the zone.
const { env } = runInThisContext("process");
const HOME_ZONE = env.TZ;
afterEach(() => Object.assign(env, { TZ: HOME_ZONE }));

test("only the schedules that this device chose ring", async () => {
  const { add, system } = await withIron(daily("08:00"));
  await add({ ...IRON, medicine: "Zinc" }, daily("07:30"), DOSE, "zinc");
  const [first, second] = await system.update();
  expect([first.at, second.at]).toEqual([at("10T08:00"), at("11T08:00")]);
});

test("an update that changes nothing asks nothing of the system", async () => {
  const { ctx, system } = await withIron(daily("08:00", "20:00"));
  await system.update();
  ctx.clock.advance(MINUTE);
  await system.update();
  expect(system.notifier.schedule.mock.lastCall[0]).toEqual([]);
});

test("nothing is named until the user turns names on, and a new language rewords it", async () => {
  const { ctx, system } = await withIron(daily("08:00"));
  expect(JSON.stringify(await system.update())).not.toMatch(/Iron|\bMe\b|dose|medic/);
  await changeChoices(ctx, { showsNames: true });
  const [first] = await system.update({ language: "de" });
  expect(first).toMatchObject({ title: "Iron · Me", body: "Das ist fällig." });
});

test("logging, deleting and editing each move the reminder", async () => {
  const { ctx, tracker, add, take, system } = await withIron(every(6));
  const times = async () => (await system.update()).map((one) => one.at);
  await take();
  expect(await times()).toEqual([at("10T13:00")]);

  ctx.clock.advance(HOUR);
  const second = await take();
  expect(await times()).toEqual([at("10T14:00")]);
  await deleteEntry(ctx, tracker.id, second.id);
  expect(await times()).toEqual([at("10T13:00")]);
  await add(IRON, every(8), DOSE, "iron");
  expect(await times()).toEqual([at("10T15:00")]);
  await deleteSchedule(ctx, tracker.id, "iron");
  expect(await times()).toEqual([]);
});

test("a reminder that nothing follows says so", async () => {
  const { take, system } = await withIron(every(6));
  await take();
  expect((await system.update())[0].body).toContain("No other reminder follows");
});

test("an as-needed medicine never rings", async () => {
  const { take, system } = await withIron({ type: "asNeeded", minHours: 6, maxPerDay: 4 });
  await take();
  expect(await system.update()).toEqual([]);
});

describe("once it is due", () => {
  async function rung() {
    const scene = await withIron(daily("08:00"));
    await scene.system.update();
    scene.system.ringAt(at("10T08:00"));
    return scene;
  }

  test("it stays on show until the dose is logged", async () => {
    const { take, system } = await rung();
    await system.update();
    expect(system.shown()).toHaveLength(1);
    await take();
    await system.update();
    expect(system.shown()).toEqual([]);
  });

  test("a snooze outlives updates, and goes when the dose is logged", async () => {
    const { take, system } = await rung();
    system.snooze(system.shown()[0]);
    expect((await system.update())[0].at).toBe(at("10T08:10"));
    await take();
    expect((await system.update())[0].at).toBe(at("11T08:00"));
  });

  test("an inexact alarm that is late is still delivered", async () => {
    const { ctx, system } = await withIron(daily("08:00"));
    await system.update();
    ctx.clock.advance(65 * MINUTE);
    expect((await system.update())[0].at).toBe(at("10T08:00"));
  });
});

test("in a new zone a set time follows the clock, and an interval is requested anew at its instant", async () => {
  const { ctx, tracker, add, system } = await withIron(daily("08:00"));
  await add({ ...IRON, medicine: "Zinc" }, every(3), DOSE, "zinc");
  await remind(ctx, tracker, "zinc");
  await log(ctx, tracker, { ...IRON, ...DOSE, medicine: "Zinc" });
  await system.update();

  env.TZ = "Europe/London";
  expect((await system.update()).slice(0, 2)).toMatchObject([
    { at: at("10T09:00"), utcOffset: 0 },
    { at: at("10T10:00"), utcOffset: 0 },
  ]);
});

test("whatever the set times, the soonest fit iOS's limit and a request to open the app follows them", () =>
  fc.assert(
    fc.asyncProperty(
      fc.uniqueArray(fc.integer({ min: 0, max: 1439 }), { minLength: 1, maxLength: 24 }),
      async (minutes) => {
        const times = minutes.sort((a, b) => a - b);
        const { system } = await withIron({ type: "daily", times });
        const pending = await system.update();
        expect(pending).toHaveLength(MOST_PENDING + 1);
        expect(pending.length).toBeLessThanOrEqual(64);
        expect(pending.filter(({ target }) => !target)).toEqual([pending.at(-1)]);
        expect(pending.at(-1).title).toBe("Open the app to keep your reminders");
        expect(pending[0].at - at("10T07:00")).toBeLessThanOrEqual(DAY);
      },
    ),
    { seed: 1, numRuns: 10 },
  ));

test("where an unused app is put to sleep, it asks to be opened first, whatever ran in the background", async () => {
  const rule = { type: "date", day: Date.parse("2026-01-20") / DAY, yearly: false, earlyDays: 0 };
  const { ctx, system } = await withIron(rule, { idleDays: 80 });
  const requestDate = async (isInUse) => {
    const [{ at, target }] = await system.update({ isInUse });
    return [new Date(at).toISOString().slice(0, 10), target];
  };
  expect(await requestDate(true)).toEqual(["2025-05-29", null]);
  ctx.clock.advance(10 * DAY);
  expect(await requestDate(false)).toEqual(["2025-05-29", null]);
  expect(await requestDate(true)).toEqual(["2025-06-08", null]);
});

test("in a shared tracker it says to check, and follows a partner's entry and a lost membership", async () => {
  const { world, owner, bob, baby } = await sharedBaby();
  const drops = { type: "medicine", medicine: "Drops" };
  const match = Object.entries(drops).map(([key, value]) => ({
    fieldId: fieldByKey(baby.fields, key).id,
    anyOf: [value],
  }));
  const schedule = { id: "drops", label: "", match, values: {}, rule: daily("12:30") };
  await saveSchedule(owner.ctx, baby.id, schedule);
  await world.sync(owner, bob);
  await remind(bob.ctx, baby, "drops");
  await changeChoices(bob.ctx, { showsNames: true });
  const system = systemOf(bob.ctx);
  expect((await system.update())[0]).toMatchObject({
    at: at("10T12:30"),
    body: "Tap to check whether someone has already logged this dose.",
  });
  expect(await systemOf(owner.ctx).update()).toEqual([]);

  await log(owner.ctx, baby, drops);
  await world.sync(owner, bob);
  expect((await system.update())[0].at).toBe(at("11T12:30"));

  await revokeMember(owner.ctx, baby.id, bob.userId);
  await world.sync(owner, bob);
  expect(await system.update()).toEqual([]);
});

describe("a timer", () => {
  async function sleeping(pastMinutes) {
    const { ctx, tracker } = await scheduling("baby", "2025-03-10T13:00+01:00");
    for (const [day, minutes] of pastMinutes.entries()) {
      const time = new Date(at("09T01:00") - day * DAY).toISOString();
      await log(ctx, tracker, { type: "sleep", duration: minutes * 60 }, time);
    }
    await changeChoices(ctx, { remindsOfLongTimers: true });
    const timer = await startTimer(ctx, tracker.id, valuesOf(tracker, { type: "sleep" }));
    return { ctx, timer, system: systemOf(ctx) };
  }

  test.each([
    ["naps", [60, 50, 40, 80, 60], 120],
    ["naps and nights", [60, 50, 400, 80, 60, 380], 600],
    ["naps, and one forgotten timer", [...Array(11).fill(60), 900], 90],
    ["too few entries", [60], 24 * 60],
  ])("after %s, reminds once it is well past the usual", async (_, past, minutes) => {
    const { system } = await sleeping(past);
    expect(await system.update()).toMatchObject([{ at: at("10T13:00") + minutes * MINUTE }]);
  });

  test("shows its own time, leaves out a pause, and goes when it ends", async () => {
    const { ctx, timer, system } = await sleeping([60, 60, 60, 60, 60]);
    ctx.clock.advance(10 * MINUTE);
    await pauseTimer(ctx, timer);
    expect(await system.update()).toEqual([]);
    expect(system.shown()).toMatchObject([{ title: "Timer paused", countsFrom: null }]);

    ctx.clock.advance(30 * MINUTE);
    await runTimerOn(ctx, timer, timer.fieldId);
    expect(await system.update()).toMatchObject([{ at: at("10T15:00") }]);
    expect(system.shown()).toMatchObject([{ title: "Timer running", countsFrom: at("10T13:30") }]);

    await discardTimer(ctx, timer);
    expect([await system.update(), system.shown()]).toEqual([[], []]);
  });
});

test("an archived tracker rings nothing, and its reminders come back with it", async () => {
  const { ctx, tracker, system } = await withIron(daily("08:00"));
  const pending = await system.update();
  expect(pending.length).toBeGreaterThan(0);
  await setTrackerArchived(ctx, tracker.id, true);
  expect(await system.update()).toEqual([]);
  await setTrackerArchived(ctx, tracker.id, false);
  expect(await system.update()).toEqual(pending);
});
