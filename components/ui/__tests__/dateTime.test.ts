import { withPicked } from "@/components/ui/dateTime";

const wall = (text) => Date.parse(`${text}Z`);

test.each([
  ["date", "2025-03-30T02:30:41", "2025-04-02T00:00", "2025-04-02T02:30:41"],
  ["time", "2025-03-30T02:30:41", "1970-01-01T23:05", "2025-03-30T23:05:00"],
  ["time", "2025-03-30T02:30:41", "1970-01-01T02:30", "2025-03-30T02:30:41"],
  ["datetime", "2025-03-30T02:30:41", "2025-03-29T02:30", "2025-03-29T02:30:41"],
  ["datetime", "2025-03-30T02:30:41", "2025-03-29T04:00:41", "2025-03-29T04:00:00"],
  ["time", "1961-08-04T19:24:00", "1970-01-01T06:00", "1961-08-04T06:00:00"],
])("picking the %s of %s as %s gives %s", (parts, before, picked, after) => {
  expect(withPicked(wall(before), wall(picked), parts)).toBe(wall(after));
});
