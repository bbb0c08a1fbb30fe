import { runInThisContext } from "node:vm";
import fc from "fast-check";
import { NO_COURSE } from "@/constants/schedule";
import { firstOf, occurrences } from "@/services/schedules/occurrences";
import { setTimesStatus, settleSlots, slotOutcomes } from "@/services/schedules/setTimes";
import {
  DAY,
  HOUR,
  isoToDay,
  MINUTE,
  momentAt,
  offsetAt,
  startOfDay,
  wallClock,
} from "@/utils/time";

// Jest hands tests a copy of the environment, and only the real one moves the zone.
const { env } = runInThisContext("process");
const homeZone = env.TZ;
afterAll(() => {
  env.TZ = homeZone;
});

const check = (...parts) => fc.assert(fc.property(...parts), { seed: 12, numRuns: 60 });
const upTo = (min, max) => fc.integer({ min, max });
// Most times fall in the hours in which clocks change.
const times = fc.uniqueArray(fc.oneof(upTo(0, 200), upTo(0, 1439)), { minLength: 1, maxLength: 4 });
const patterns = fc.oneof(
  fc.constant({ kind: "all" }),
  fc.record({
    kind: fc.constant("weekdays"),
    weekdays: fc.uniqueArray(upTo(0, 6), { minLength: 1 }),
  }),
  fc.record({ kind: fc.constant("nth"), every: upTo(1, 5) }),
  fc.record({ kind: fc.constant("cycle"), on: upTo(1, 5), off: upTo(1, 5) }),
);

function hasTimes({ days, startDay, endDay }, day) {
  const passed = day - startDay;
  if (passed < 0 || day > (endDay ?? day)) return false;
  if (days.kind === "weekdays") return days.weekdays.includes(new Date(day * DAY).getUTCDay());
  if (days.kind === "nth") return passed % days.every === 0;
  return days.kind === "all" || passed % (days.on + days.off) < days.on;
}

describe.each([
  ["Europe/Berlin", "2025-03-30", 60],
  ["Europe/Berlin", "2025-10-26", -60],
  ["America/New_York", "2025-11-02", -60],
  ["America/Santiago", "2025-09-07", 60],
  ["America/Havana", "2025-11-02", -60],
  ["Australia/Lord_Howe", "2025-10-05", 30],
  ["Asia/Kathmandu", "2025-03-30", 0],
  ["Pacific/Kiritimati", "2024-02-29", 0],
])("in %s around %s", (zone, date, change) => {
  const first = isoToDay(date) - 4;
  beforeAll(() => {
    env.TZ = zone;
    expect(offsetAt((first + 8) * DAY) - offsetAt(first * DAY)).toBe(change);
  });
  const rules = fc.record({
    type: fc.constant("setTimes"),
    times,
    days: patterns,
    startDay: upTo(first, first + 3),
    endDay: fc.option(upTo(first + 3, first + 12)),
    count: fc.option(upTo(1, 20)),
  });
  const scheduleOf = (rule) => ({ id: "s", rule, values: {}, since: startOfDay(first - 1) });
  const span = () => [startOfDay(first), startOfDay(first + 14) - 1];

  test("each set time of each chosen day comes once, in order, when the clock reads it", () =>
    check(rules, (rule) => {
      const days = Array.from({ length: 14 }, (_, index) => first + index);
      const expected = days
        .filter((day) => hasTimes(rule, day))
        .flatMap((day) => rule.times.map((minutes) => day * DAY + minutes * MINUTE))
        .sort((a, b) => a - b)
        .slice(0, rule.count ?? undefined);
      const found = [...occurrences(scheduleOf(rule), ...span())];
      expect(found.map(({ wall }) => wall).sort((a, b) => a - b)).toEqual(expected);
      expect(found.map(({ at }) => at)).toEqual(found.map(({ at }) => at).sort((a, b) => a - b));
      for (const { at, wall } of found) {
        expect([0, Math.max(0, change) * MINUTE]).toContain(wallClock(momentAt(at)) - wall);
      }
    }));

  test("a span cut in two gives the same occurrences", () =>
    check(rules, upTo(0, 14 * 1440), (rule, minutes) => {
      const [from, to] = span();
      const cut = Math.min(to, from + minutes * MINUTE);
      const within = (...ends) => [...occurrences(scheduleOf(rule), ...ends)];
      expect([...within(from, cut), ...within(cut + 1, to)]).toEqual(within(from, to));
    }));

  test("an edit changes no earlier day", () =>
    check(rules, rules, upTo(0, 8 * 1440), (old, rule, minutes) => {
      const before = scheduleOf(old);
      const until = startOfDay(first) + minutes * MINUTE;
      const edited = { ...before, rule, since: until, earlier: [{ ...before, until }] };
      const to = startOfDay(Math.floor(wallClock(momentAt(until)) / DAY)) - 1;
      const past = (schedule) => [...occurrences(schedule, startOfDay(first), to)];
      expect(past(edited)).toEqual(past(before));
    }));

  test("hours are elapsed time, and days are calendar days", () =>
    check(upTo(1, 48), upTo(0, 6 * 1440), (amount, minutes) => {
      const last = momentAt(startOfDay(first) + minutes * MINUTE);
      const next = (unit) => {
        const schedule = scheduleOf({ type: "every", amount, unit, ...NO_COURSE });
        return firstOf(occurrences(schedule, last.occurredAt, undefined, { last }), 3);
      };
      const steps = [amount, 2 * amount, 3 * amount];
      expect(next("hours").map(({ at }) => (at - last.occurredAt) / HOUR)).toEqual(steps);
      expect(next("days").map(({ day }) => day - Math.floor(wallClock(last) / DAY))).toEqual(steps);
    }));

  test("a row's time agrees with its state, and its button settles that dose alone", () =>
    check(
      rules,
      fc.uniqueArray(upTo(0, 7 * 1440), { minLength: 1, maxLength: 20 }),
      (rule, taps) => {
        const schedule = scheduleOf(rule);
        const doses = [];
        const slotsAt = (now) => settleSlots([schedule], doses, schedule.since, now);
        for (const minutes of taps.sort((a, b) => a - b)) {
          const now = startOfDay(first) + minutes * MINUTE;
          const { status, slot } = setTimesStatus(schedule, slotsAt(now), now);
          if (status.state === "ended") continue;
          expect(status.dueAt <= now).toBe(["due", "overdue"].includes(status.state));
          if (status.state === "upcoming") continue;
          const dose = { ...momentAt(now), skipped: false, values: {}, plannedFor: slot.wall };
          doses.push(dose);
          const slots = slotsAt(now);
          expect(slots.find(({ wall }) => wall === slot.wall).entries).toEqual([dose]);
          const taken = slotOutcomes(slots, now).filter(({ outcome }) => outcome === "taken");
          expect(taken).toHaveLength(doses.length);
        }
      },
    ));
});
