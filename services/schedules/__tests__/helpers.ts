import {
  loadTracker,
  log,
  templateTracker,
  testClock,
  testContext,
  valuesOf,
} from "@/__tests__/helpers/testContext";
import { NO_COURSE } from "@/constants/schedule";
import { saveEntry } from "@/services/logging/entries";
import { checkDose } from "@/services/medicines/guard";
import { medicineSummaries } from "@/services/medicines/summaries";
import { listDue } from "@/services/schedules/due";
import { saveSchedule } from "@/services/schedules/save";
import { fieldByKey } from "@/services/trackers/fields";
import { updateTracker } from "@/services/trackers/trackers";
import { isoToDay } from "@/utils/time";

export const daily = (...clocks) => ({
  type: "daily",
  times: clocks.map((clock) => Number(clock.slice(0, 2)) * 60 + Number(clock.slice(3))),
});

export const every = (hours) => ({ type: "interval", hours, regular: true });

export const setTimes = (clocks, rest = {}) => ({
  ...NO_COURSE,
  type: "setTimes",
  times: daily(...clocks).times,
  days: { kind: "all" },
  ...rest,
});

export const interval = (amount, unit, rest = {}) => ({
  ...NO_COURSE,
  type: "every",
  amount,
  unit,
  ...rest,
});

export const asNeeded = (minHours, maxPerDay = null) => ({ type: "asNeeded", minHours, maxPerDay });

/** A day, or a day and time in Berlin, of March 2025: `10` or `10T08:00`. */
export const marchDay = (day) => isoToDay("2025-03-01") + day - 1;
export const march = (time) => `2025-03-${time}`;
export const timed = (state, time) => ({ state, dueAt: Date.parse(march(time)) });

/** A template tracker on a device whose clock reads `start`. Times with no offset are Berlin's. */
export async function scheduling(templateKey, start, region = undefined) {
  const ctx = await testContext({ clock: testClock(start) });
  const tracker = await templateTracker(ctx, templateKey, region);
  const idOf = (key) => fieldByKey(tracker.fields, key).id;
  const load = () => loadTracker(ctx, tracker.id);

  async function readAt(time, query) {
    if (time) ctx.clock.set(time);
    const current = await load();
    return ctx.db.read((session) => query(session, current));
  }
  const dueAt = async (time = undefined) => (await readAt(time, listDue))[0];

  return {
    ctx,
    tracker,
    idOf,
    load,
    readAt,
    dueAt,
    statusAt: async (time = undefined) => (await dueAt(time)).status,
    add: (match, rule, values = {}, id = ctx.newId(), rest = {}) =>
      saveSchedule(ctx, tracker.id, {
        id,
        label: "",
        match: Object.entries(match).map(([key, any]) => ({
          fieldId: idOf(key),
          anyOf: [any].flat(),
        })),
        values: valuesOf(tracker, values),
        rule,
        ...rest,
      }),
    /** Presses a schedule's button, or its Skip. */
    async tap(time, { row = 0, ...rest } = {}) {
      const { values, plannedFor } = (await readAt(time, listDue))[row];
      return saveEntry(ctx, tracker.id, { values, plannedFor, ...rest });
    },
    async changeField(key, change) {
      const draft = await load();
      const fields = draft.fields.map((field) =>
        field.key === key ? { ...field, ...change } : field,
      );
      await updateTracker(ctx, tracker.id, { ...draft, fields });
    },
  };
}

/** One medicine in Me. Times are days of March 2025, as `10T08:00`. */
export async function medicine(start, ...rules) {
  const me = await scheduling("me", march(start));
  const match = { type: "medication", medicine: "Syrup" };
  const set = (rule, values = {}, id = "s0", rest = {}) => me.add(match, rule, values, id, rest);
  for (const [index, rule] of rules.entries()) await set(rule, {}, `s${index}`);
  const at = (time) => time && march(time);
  const summary = async (time = undefined) => (await me.readAt(at(time), medicineSummaries))[0];
  return {
    ...me,
    set,
    summary,
    goTo: (time) => me.ctx.clock.set(march(time)),
    rows: (time = undefined) => me.readAt(at(time), listDue),
    status: (time = undefined) => me.statusAt(at(time)),
    press: (time, rest = {}) => me.tap(at(time), rest),
    /** Logs a dose from the editor. The clock moves on to it, and never back. */
    give(time, values = {}, rest = {}) {
      if (Date.parse(march(time)) > me.ctx.now()) me.ctx.clock.set(march(time));
      return log(me.ctx, me.tracker, { ...match, ...values }, march(time), rest);
    },
    async taken(time = undefined) {
      const { outcomes } = await summary(time);
      return `${outcomes.filter((one) => one === "taken").length} of ${outcomes.length}`;
    },
    check(time, draft = {}) {
      const dose = { values: valuesOf(me.tracker, match), occurredAt: Date.parse(march(time)) };
      return me.ctx.db.read((session) => checkDose(session, me.tracker.id, { ...dose, ...draft }));
    },
  };
}
