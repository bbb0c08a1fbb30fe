import { i18n } from "@/locales/index";
import { createFormat } from "@/utils/format";
import { monthOf } from "@/utils/months";
import { DAY, HOUR, isoToDay, MINUTE } from "@/utils/time";

const formatOf = (locale, uses24hourClock = null) =>
  createFormat({
    locale,
    uses24hourClock,
    firstWeekday: 1,
    t: i18n.getFixedT(locale.slice(0, 2), "common"),
  });
const [us, german] = [formatOf("en-US"), formatOf("de-DE")];
const plain = (text) => text.replace(/\s/g, " ");

test("numbers, units and money follow the locale", () => {
  expect(plain(us.quantity(12300.456, "km"))).toBe("12,300.46 km");
  expect(plain(german.quantity(12300.456, "km", 1))).toBe("12.300,5 km");
  expect(us.quantity(23.5, "$")).toBe("$23.50");
  expect(plain(german.quantity(23.5, "€"))).toBe("23,50 €");
  expect(formatOf("es-MX").quantity(23.5, "$")).toBe("$23.50");
  expect(us.quantity(1200.4, "£", 0)).toBe("£1,200");
  expect(plain(us.quantity(60, "BPM"))).toBe("60 BPM");
  expect(us.percent(0.256)).toBe("26%");
});

test("halves round up on an engine that rounds them to even, as Hermes on iOS does", () => {
  const { NumberFormat } = Intl;
  const halfEven = jest
    .spyOn(Intl, "NumberFormat")
    .mockImplementation(
      (locale, options) => new NumberFormat(locale, { ...options, roundingMode: "halfEven" }),
    );
  const { number, percent, money } = formatOf("en-US");
  const written = [number(2.5, 0), number(-0.125), percent(0.125), money(1.005, "$")];
  halfEven.mockRestore();
  expect(written).toEqual(["3", "-0.13", "13%", "$1.01"]);
});

test("a number that rounds to nothing has no minus sign", () => {
  expect(us.number(-0.001)).toBe("0");
});

test("a time reads as it did where it was logged, whatever the device's zone", () => {
  const sydney = { occurredAt: Date.parse("2025-01-10T00:30:00+11:00"), utcOffset: 660 };
  expect(plain(us.dateTime(sydney))).toBe("Jan 10, 2025, 12:30 AM");
  expect(formatOf("en-US", true).time(sydney)).toBe("00:30");
  expect(plain(formatOf("de-DE", false).time(sydney))).toMatch(/^12:30 AM$/);
  expect(german.time(sydney)).toBe("00:30");
});

test("a day's heading names the year only when it is another", () => {
  const today = isoToDay("2025-01-02");
  const headings = [0, -1, -2, 5].map((step) => us.dayHeading(today + step, today));
  expect(headings).toEqual(["Today", "Yesterday", "Tue, Dec 31, 2024", "Tue, Jan 7"]);
});

test.each([
  [0, "0 min", "00:00"],
  [45, "45 s", "00:45"],
  [270, "4 min 30 s", "04:30"],
  [3590, "1 h", "59:50"],
  [4205, "1 h 10 min", "1:10:05"],
  [90_000, "25 h", "25:00:00"],
])("%d seconds read %s", (seconds, written, clock) => {
  expect(us.duration(seconds)).toBe(written);
  expect(us.stopwatch(seconds)).toBe(clock);
});

test("time since and until never rounds up", () => {
  expect(us.relative(0, 59_000)).toBe("just now");
  expect(us.relative(0, 2 * HOUR - 1)).toBe("1 h 59 min ago");
  expect(us.relative(40 * MINUTE, 0)).toBe("in 40 min");
  expect(german.relative(0, 3.9 * DAY)).toBe("vor 3 Tagen");
  expect(german.span(3.9 * DAY)).toBe("3 Tage");
});

test("a month runs from its first day to its last", () => {
  const february = { from: isoToDay("2024-02-01"), to: isoToDay("2024-02-29") };
  expect(monthOf(february.from)).toEqual(february);
  expect(monthOf(february.to)).toEqual(february);
});
