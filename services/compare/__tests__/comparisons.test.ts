import {
  loadTracker,
  METRIC,
  templateTracker,
  testContext,
  valuesOf,
} from "@/__tests__/helpers/testContext";
import { seedTracker } from "@/dev/demo/seed";
import { compare, isAssociated } from "@/services/compare/comparisons";
import { firstOutcome, loadHistory, outcomesOf } from "@/services/compare/history";
import { overlayOf } from "@/services/compare/overlay";
import { start, word } from "@/services/insights/__tests__/helpers";
import { todayOf } from "@/services/insights/periods";
import { insertEntries } from "@/services/logging/entries";
import { DAY, HOUR } from "@/utils/time";

const plain = (phrase) => word(phrase).replaceAll("\u00A0", " ");

async function historyOf(ctx, trackers) {
  const to = todayOf(trackers[0], ctx.now());
  const history = await ctx.db.read((session) =>
    loadHistory(session, trackers, { from: to - 90, to }),
  );
  const named = (name) => history.figures.find(({ label }) => plain(label) === name);
  const against = (name) =>
    Object.fromEntries(compare(history, named(name)).map((one) => [plain(one.label), one.splits]));
  return { history, named, against };
}

/** `entriesOn` gives a day's values, which are logged at noon or `hours` later. Day 0 is the first. */
function fill(ctx, tracker, days, entriesOn) {
  const drafts = Array.from({ length: days }, (_, day) =>
    entriesOn(day)
      .filter(Boolean)
      .map(({ hours = 0, ...values }) => ({
        values: valuesOf(tracker, values),
        occurredAt: ctx.now() - (days - day) * DAY + hours * HOUR,
      })),
  ).flat();
  return ctx.db.write((tx) => insertEntries(tx, tracker.id, drafts));
}

const RUN_DAYS = [1, 4, 5, 9, 12, 16, 17, 21, 25, 28];
const run = { type: "workout", activity: "Run" };
const headache = { type: "symptom", symptom: "Headache" };

test("averages and counts the days with and without, on the same day and the next", async () => {
  const { ctx, tracker } = await start("me");
  await fill(ctx, tracker, 30, (day) => [
    { type: "mood", mood: RUN_DAYS.includes(day) ? 5 : 3 },
    RUN_DAYS.includes(day) && run,
    day < 4 && { type: "workout", activity: "Swim" },
  ]);
  const { Run, Swim } = (await historyOf(ctx, [tracker])).against("Mood");
  // Of the 10 days after a run, 2 are runs too: (2 × 5 + 8 × 3) ÷ 10. Of the other 19, 8 are.
  expect(Run).toEqual([
    {
      timing: "sameDay",
      with: { days: 10, average: 5 },
      without: { days: 20, average: 3 },
      verdict: "higher",
    },
    {
      timing: "nextDay",
      with: { days: 10, average: 3.4 },
      without: { days: 19, average: 73 / 19 },
      verdict: "unclear",
    },
  ]);
  expect(Swim.map(({ verdict }) => verdict)).toEqual(["tooFew", "tooFew"]);
});

test("a short night in one tracker goes with a symptom in another, on the day of waking", async () => {
  const { ctx, tracker } = await start("me");
  const other = await templateTracker(ctx, "me");
  await fill(ctx, other, 30, (day) => [
    { type: "sleep", hours: -13, duration: (RUN_DAYS.includes(day) ? 5 : 8) * 3600 },
  ]);
  await fill(ctx, tracker, 30, (day) => [
    { type: "water", water: 250 },
    RUN_DAYS.includes(day) && headache,
  ]);
  const factors = (await historyOf(ctx, [tracker, other])).against("Headache");
  // A third of the way up ten nights of 5 h and twenty of 8 h lies 7 h.
  expect(factors["Sleep under 7 h"][0]).toMatchObject({
    with: { days: 10, average: 1 },
    without: { days: 20, average: 0 },
    verdict: "higher",
  });
});

test("days on which nothing was logged do not link two events", async () => {
  const { ctx, tracker } = await start("me");
  const isOpened = (day) => day % 5 < 3;
  await fill(ctx, tracker, 80, (day) =>
    isOpened(day) ? [{ type: "mood", mood: 3 }, day % 4 > 0 && run, day % 7 > 1 && headache] : [],
  );
  const [sameDay] = (await historyOf(ctx, [tracker])).against("Headache").Run;
  expect([sameDay.with.days + sameDay.without.days, sameDay.verdict]).toEqual([48, "unclear"]);
});

test("a medicine is a factor, but never an outcome, and nor is its dose", async () => {
  const { ctx, tracker } = await start("me");
  await fill(ctx, tracker, 30, (day) => [
    { type: "mood", mood: 3 },
    day % 2 && { type: "medication", medicine: "Ibuprofen", dose: 200, doseUnit: "mg" },
  ]);
  const { history, against } = await historyOf(ctx, [tracker]);
  expect(outcomesOf(history).map(({ label }) => label)).toEqual(["Mood"]);
  expect(Object.keys(against("Mood"))).toEqual(["Ibuprofen"]);
});

test("an overlay has both figures on the same days, with a gap only where a value is unknown", async () => {
  const { ctx, tracker } = await start("me");
  await fill(ctx, tracker, 3, (day) => [
    day !== 1 && { type: "mood", mood: day + 2 },
    day === 1 && run,
  ]);
  const { history, named } = await historyOf(ctx, [tracker]);
  const plots = overlayOf(history, [named("Mood"), named("Run")], 1);
  expect(
    plots.map(({ type, points }) => [type, points.slice(-5).map(({ values }) => values[0])]),
  ).toEqual([
    ["line", [null, 2, null, 4, null]],
    ["bars", [null, 0, 1, 0, 0]],
  ]);
});

test("the demo shows what its story holds", async () => {
  const ctx = await testContext();
  const id = await seedTracker(ctx, "me", { days: 120 }, { language: "en", region: METRIC });
  const { history, against } = await historyOf(ctx, [await loadTracker(ctx, id)]);
  const links = (name) =>
    Object.entries(against(name)).flatMap(([label, splits]) =>
      splits.some(isAssociated) ? label : [],
    );
  expect(firstOutcome(history, id).label).toBe("Mood");
  expect(links("Mood")).toContain("Friends");
  expect(links("Headache")).toContainEqual(expect.stringMatching(/^Sleep under/));
});
