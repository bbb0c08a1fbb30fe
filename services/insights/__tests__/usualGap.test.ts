import { testContext } from "@/__tests__/helpers/testContext";
import { i18n } from "@/locales/index";
import { usualGaps } from "@/services/insights/usualGap";
import { createWording } from "@/services/insights/wording";
import { customTracker, wording } from "@/services/logging/__tests__/support";
import { saveEntry } from "@/services/logging/entries";
import { DAY } from "@/utils/time";

const word = createWording(i18n.getFixedT("en", "insights"), wording.format);
const days = (from, to) => Array.from({ length: to - from + 1 }, (_, day) => from + day);

test.each([
  // Starts on days 0, 28, 55 and 85, the second with a day left out: gaps of 28, 27 and 30.
  ["periods", [...days(0, 4), 28, 29, 31, 32, ...days(55, 58), 85], "28 days · 27 days to 30 days"],
  ["a watering every other day", [0, 2, 4, 6], "2 days"],
  ["sessions three hours apart", days(0, 15).map((step) => step / 8), "3 h"],
  ["a habit with a missed day", [...days(0, 6), ...days(8, 14), ...days(16, 20)], null],
  ["a habit with two holidays", [...days(0, 14), ...days(20, 35), ...days(41, 50)], null],
  ["two events", [0, 28], null],
])("the usual gap of %s", async (_, logged, text) => {
  const ctx = await testContext();
  const tracker = await customTracker(ctx, []);
  for (const day of logged) {
    await saveEntry(ctx, tracker.id, { values: {}, occurredAt: ctx.now() - (90 - day) * DAY });
  }
  const [gap] = await ctx.db.read((session) => usualGaps(session, tracker, [null], 1));
  expect(gap ? word([gap.value, gap.note ?? ""]) : null).toBe(text);
});
