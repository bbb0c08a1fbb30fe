import fc from "fast-check";
import { decimalMarkOf, numberToTyped, parseNumber, percentile, toDigits } from "@/utils/numbers";

test.each([
  ["2,7", "en-US", 2.7],
  ["2.7", "de-DE", 2.7],
  ["12,300", "en-US", 12300],
  ["12.300", "de-DE", 12300],
  ["12.300", "es-ES", 12300],
  ["12,300", "de-DE", 12.3],
  ["0,125", "en-US", 0.125],
  ["1.234,5", "en-US", 1234.5],
  ["1,234.5", "de-DE", 1234.5],
  ["1 234,5", "fr-FR", 1234.5],
  ["1’234.5", "de-CH", 1234.5],
  ["12,34,567", "en-IN", 1234567],
  [" −3 ", "en-US", -3],
  [",5", "en-US", 0.5],
  ["5.", "en-US", 5],
])("%s in %s is %d", (text, locale, value) => {
  expect(parseNumber(text, decimalMarkOf(locale))).toBe(value);
});

test.each(["", "lots", "1,2,3", "1 2", "1e5", "0x10", "Infinity", "-", "1_000", "1.2.3"])(
  "“%s” is not a number",
  (text) => expect(parseNumber(text, ".")).toBeNull(),
);

test("a number written for typing reads back the same", () => {
  fc.assert(
    fc.property(fc.integer(), fc.nat(6), fc.constantFrom(".", ","), (digits, places, mark) => {
      const value = digits / 10 ** places;
      expect(parseNumber(numberToTyped(value, mark), mark)).toBe(value);
    }),
    { seed: 1 },
  );
});

test.each([
  [[], 0.5, null],
  [[10, 9, 100], 0.5, 10],
  [[4, 1, 2, 3], 0.5, 2.5],
  [[0, 100], 0.95, 95],
])("of %j, the percentile at %d is %p", (values, share, expected) => {
  expect(percentile(values, share)).toBe(expected);
});

test("rounding to digits agrees with toPrecision, also next to a short decimal", () => {
  const noise = fc.constantFrom(0, 2e-16, -9e-15, 6e-14, -6e-13, 1e-9);
  const nearShort = fc
    .tuple(fc.integer(), fc.integer({ min: -8, max: 4 }), noise)
    .map(([whole, power, error]) => whole * 10 ** power * (1 + error));
  const agrees = (value, digits) =>
    Object.is(toDigits(value, digits), Number(value.toPrecision(digits)));
  fc.assert(fc.property(fc.oneof(nearShort, fc.double()), fc.constantFrom(12, 13), agrees), {
    seed: 1,
    numRuns: 5000,
  });
});
