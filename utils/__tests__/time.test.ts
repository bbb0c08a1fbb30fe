import {
  DAY,
  dayOf,
  dayToIso,
  HOUR,
  isoToDay,
  momentAt,
  startOfDay,
  wallClock,
  withWallClock,
} from "@/utils/time";

const at = (iso) => momentAt(Date.parse(iso));

test("an entry keeps its day and clock time when viewed from another zone", () => {
  const logged = { occurredAt: Date.parse("2025-01-15T00:30+11:00"), utcOffset: 660 };
  expect(dayToIso(dayOf(logged))).toBe("2025-01-15");
  expect(new Date(wallClock(logged)).toISOString()).toBe("2025-01-15T00:30:00.000Z");
});

test("a day can start at another hour", () => {
  expect(dayToIso(dayOf(at("2025-03-11T00:10+01:00"), 3))).toBe("2025-03-10");
  expect(dayToIso(dayOf(at("2025-03-11T03:00+01:00"), 3))).toBe("2025-03-11");
});

test("the day on which the clocks go back lasts 25 hours", () => {
  const day = isoToDay("2024-10-27");
  expect(startOfDay(day + 1) - startOfDay(day)).toBe(25 * HOUR);
});

test("setting the clock follows a clock change at home, and keeps the offset of elsewhere", () => {
  const home = at("2024-10-26T12:00+02:00");
  expect(withWallClock(home, wallClock(home) + DAY)).toEqual(at("2024-10-27T12:00+01:00"));
  const away = { occurredAt: Date.parse("2025-01-15T00:30+11:00"), utcOffset: 660 };
  expect(withWallClock(away, wallClock(away) + HOUR)).toEqual({
    occurredAt: away.occurredAt + HOUR,
    utcOffset: 660,
  });
});

test("the second 02:30 of a night stays the second when its clock is set to the same", () => {
  const second = at("2024-10-27T02:30+01:00");
  expect(withWallClock(second, wallClock(second))).toEqual(second);
});
