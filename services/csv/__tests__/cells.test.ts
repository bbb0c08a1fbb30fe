import { format } from "date-fns";
import { de, enUS, es } from "date-fns/locale";
import fc from "fast-check";
import { markProvedBy, readDigits, splitAmount } from "@/services/csv/cells/amounts";
import { momentOf, momentToIso, readClock, readDate } from "@/services/csv/cells/dates";
import { readSpelledDuration } from "@/services/csv/cells/durations";

const RUNS = { seed: 6, numRuns: 1000 };

function iso(cell, order = "day-first") {
  const stamp = readDate(cell, order);
  return stamp && momentToIso(momentOf(stamp.day, stamp.clock ?? { ms: 0 }));
}

describe("dates", () => {
  test.each([
    ["2024-01-31", "2024-01-31T00:00:00+01:00"],
    ["2024-07-31 14:58", "2024-07-31T14:58:00+02:00"],
    ["2024-01-31T00:30:00.250+11:00", "2024-01-31T00:30:00.250+11:00"],
    ["2024-01-31 10:00:00 -0330", "2024-01-31T10:00:00-03:30"],
    ["2024-01-31T23:30:00Z", "2024-02-01T00:30:00+01:00"],
    ["31.1.24, 18.30 Uhr", "2024-01-31T18:30:00+01:00"],
    ["31-Jan-24", "2024-01-31T00:00:00+01:00"],
    ["Wednesday, January 31st, 2024 at 12:05\u202fAM", "2024-01-31T00:05:00+01:00"],
    ["Mi., 31.01.2024", "2024-01-31T00:00:00+01:00"],
    ["3 de marzo de 2024, 6:50 p. m.", "2024-03-03T18:50:00+01:00"],
    ["mar 04-02-2025", "2025-02-04T00:00:00+01:00"],
    ["3. März 2024", "2024-03-03T00:00:00+01:00"],
    ["20240131", "2024-01-31T00:00:00+01:00"],
    ["45322,75", "2024-01-31T18:00:00+01:00"],
    ["1706695200", "2024-01-31T11:00:00+01:00"],
  ])("%s", (cell, expected) => expect(iso(cell)).toBe(expected));

  test.each([
    "2024-02-30",
    "2023-02-29",
    "2024-13-01",
    "2024-01-31 25:00",
    "2024-01-31 13:00 am",
    "2024-01-31 10:00 EST",
    "2024-01-31 10:00+15:00",
    "0024-01-31",
    "30 May",
    "30 May 10:00",
    "yesterday",
    "12",
  ])("%s is no date", (cell) => expect(iso(cell)).toBeNull());

  test.each([
    ["12:46 am", 46],
    ["12:38 PM", 12 * 60 + 38],
    ["6pm", 18 * 60],
    ["18h30", 18 * 60 + 30],
    ["0.75", 18 * 60],
  ])("the time %s", (cell, minutes) => expect(readClock(cell)?.ms).toBe(minutes * 60_000));

  test("any minute reads back from any usual spelling", () => {
    const spellings = [
      ["yyyy-MM-dd'T'HH:mm:ssxxx"],
      ["yyyy/M/d H:mm"],
      ["dd.MM.yyyy HH:mm:ss"],
      ["d/M/yy h:mm aaa"],
      ["M/d/yyyy, h:mm:ss a", "month-first"],
      ["yy-MM-dd HH:mm", "year-first"],
      ["d MMM yyyy HH:mm"],
      ["EEEE, d. MMMM yyyy HH:mm", "day-first", de],
      ["d. MMM yyyy HH:mm", "day-first", de],
      ["EEE, d 'de' MMMM 'de' yyyy H:mm", "day-first", es],
      ["EEE MMM do yyyy h:mm a"],
    ];
    const minutes = fc.integer({ min: 5_000_000, max: 32_000_000 });
    fc.assert(
      fc.property(
        minutes,
        fc.constantFrom(...spellings),
        (minute, [pattern, order, locale = enUS]) => {
          const date = new Date(minute * 60_000);
          expect(iso(format(date, pattern, { locale }), order)?.slice(0, 16)).toBe(
            format(date, "yyyy-MM-dd'T'HH:mm"),
          );
        },
      ),
      RUNS,
    );
  });

  test("a day that the calendar lacks is refused, never rolled over", () => {
    fc.assert(
      fc.property(
        fc.nat(40),
        fc.nat(15),
        fc.integer({ min: 1950, max: 2030 }),
        (day, month, year) => {
          const exists =
            month >= 1 && month <= 12 && day >= 1 && day <= new Date(year, month, 0).getDate();
          const expected = exists
            ? format(new Date(year, month - 1, day), "yyyy-MM-dd")
            : undefined;
          expect(iso(`${day}/${month}/${year} 12:00`)?.slice(0, 10)).toBe(expected);
        },
      ),
      RUNS,
    );
  });
});

describe("numbers", () => {
  function read(cell, mark) {
    const amount = splitAmount(cell);
    return amount && readDigits(amount.digits, mark);
  }

  test("any locale's spelling gives the number, and never proves the wrong mark", () => {
    const locales = fc.constantFrom(
      ["en-US", "."],
      ["en-IN", "."],
      ["de-CH", "."],
      ["de-DE", ","],
      ["fr-FR", ","],
      ["sv-SE", ","],
    );
    const beside = fc.constantFrom(["", ""], ["$", ""], ["EUR ", ""], ["", " €"], ["", "ml"]);
    const thousandths = fc.integer({ min: -2e9, max: 2e9 });
    fc.assert(
      fc.property(
        thousandths,
        fc.nat(3),
        locales,
        beside,
        (count, places, [locale, mark], [before, after]) => {
          const value = count / 10 ** places;
          const cell = before + value.toLocaleString(locale) + after;
          expect(read(cell, mark)).toBe(value);
          expect([mark, "either", null]).toContain(markProvedBy(splitAmount(cell).digits));
        },
      ),
      RUNS,
    );
  });

  test("noise gives a finite value or nothing", () => {
    const unit = fc.constantFrom(..."0123456789.,:-+/ eEhmT$€");
    fc.assert(
      fc.property(fc.string({ unit, maxLength: 14 }), (cell) => {
        for (const value of [
          read(cell, "."),
          readSpelledDuration(cell),
          readDate(cell, "day-first")?.day,
        ]) {
          expect(Number.isFinite(value ?? 0)).toBe(true);
        }
      }),
      { ...RUNS, numRuns: 5000 },
    );
  });

  test.each([
    ["1.636E+01", 16.36],
    ["1,5e3", 1500],
    ["１２", 12],
    ["-$3.50", -3.5],
    ["12,- €", 12],
    ["about 5", null],
    ["1.2.3", null],
  ])("%s", (cell, value) => expect(read(cell, ".")).toBe(value));
});

test.each([
  ["1:10:00", 4200],
  ["2h 18m", 8280],
  ["1 hour and 5 minutes", 3900],
  ["1,5 Std.", 5400],
  ["1h30", 5400],
  ["PT45M", 2700],
  ["1 day, 2:00:00", 93_600],
  ["0:08:00.6", 481],
  ["11:24", null],
  ["45", null],
  ["1:75:00", null],
  ["5m 2h", null],
  ["about 2h", null],
])("the duration %s", (cell, seconds) => expect(readSpelledDuration(cell)).toBe(seconds));
