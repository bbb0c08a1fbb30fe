import { log, valuesOf } from "@/__tests__/helpers/testContext";
import { pointsOf, report, start, word } from "@/services/insights/__tests__/helpers";
import { insertEntries } from "@/services/logging/entries";
import { restLeft } from "@/services/sets/rest";
import { meSets } from "@/services/templates/me/sets";
import { DAY } from "@/utils/time";

const plain = (phrase) => phrase && word(phrase).replaceAll("\u00A0", " ");

async function lifter() {
  const { ctx, tracker } = await start("me");
  const lift = (exercise, reps, load, { day, ...rest } = {}) =>
    log(
      ctx,
      tracker,
      { type: "strength", exercise, reps, ...(load && { load }), ...rest },
      day && `2025-03-${day}T18:00:00+01:00`,
    );
  const open = () => ctx.db.read((session) => meSets.openSession(session, tracker));
  async function next() {
    const { name, label } = (await open()).next;
    return `${name} ${plain(label)}`;
  }
  return { ctx, tracker, lift, open, next, record: async () => plain((await open()).record) };
}

test("an exercise charts its best estimate of each day, without warm-ups and long sets", async () => {
  const { ctx, tracker, lift } = await lifter();
  await lift("Squat", 1, 200, { day: "03", warmup: true });
  await lift("Squat", 6, 80, { day: "03", sets: 3 });
  await lift("Squat", 20, 70, { day: "03" });
  await lift("squat", 1, 95, { day: "06" });
  await lift("Pull-up", 9, null, { day: "06" });
  const { summary, sections } = await report(ctx, tracker);
  expect(summary.lastSet).toMatchObject({ label: "Pull-up", text: "9 reps" });
  const { figures } = sections["lift.squat"];
  // 80 × (1 + 6 ÷ 30) = 96. Lifted: 3 × 6 × 80 + 20 × 70 + 95 = 2935.
  expect(pointsOf(sections["lift.squat"])).toEqual({ "2025-03-03": [96], "2025-03-06": [95] });
  expect(Object.values(figures).map(({ value }) => value)).toEqual([96, 95, 2, 2935]);
  expect(figures.sessions.note).toBe("5 sets");
  expect(pointsOf(sections["lift.pull-up"])).toEqual({ "2025-03-06": [9] });
  expect(sections.bestLoads.rows.map(({ value }) => value)).toEqual([95]);
});

test("a session follows last time's sets and exercises, and keeps a raised load", async () => {
  const { ctx, tracker, lift, open, next } = await lifter();
  await lift("Squat", 8, 20, { day: "03", warmup: true });
  for (const load of [80, 80, 70]) await lift("Squat", 5, load, { day: "03" });
  await lift("Bench", 8, 50, { day: "03" });
  expect(await open()).toBeNull();
  const first = await ctx.db.read((session) => meSets.setsOf(session, tracker, "squat"));
  expect(plain(first.next.label)).toBe("Warm-up 8 × 20 kg");

  await lift("Squat", 8, 20, { warmup: true });
  expect(await next()).toBe("Squat 5 × 80 kg");
  await lift("Squat", 5, 82.5);
  expect(await next()).toBe("Squat 5 × 82.5 kg");
  await lift("Squat", 5, 82.5);
  expect(await next()).toBe("Squat 5 × 70 kg");
  await lift("Squat", 5, 70);
  expect(await next()).toBe("Bench 8 × 50 kg");
  await lift("Bench", 7, 50);
  expect(await next()).toBe("Bench 7 × 50 kg");
  const { exercises } = await open();
  expect(exercises.map(({ today, lastTime }) => [today.length, lastTime.length])).toEqual([
    [4, 4],
    [1, 1],
  ]);
});

test.each([
  ["a heavier load", ["Squat", 1, 82.5], "Record: 82.5 kg"],
  ["more reps", ["Squat", 6, 80], "Record: 1-rep max about 96 kg"],
  ["more reps with body weight", ["Pull-up", 9, null], "Record: 9 reps"],
  ["an equal set", ["Squat", 5, 80], null],
  ["a warm-up", ["Squat", 5, 100, { warmup: true }], null],
  ["a failed attempt", ["Squat", 0, 100], null],
  ["an exercise's first day", ["Row", 5, 60], null],
])("the word on a record, for %s", async (_, set, expected) => {
  const { lift, record } = await lifter();
  await lift("Squat", 5, 80, { day: "03" });
  await lift("Pull-up", 8, null, { day: "03" });
  await lift("Row", 5, 50);
  await lift(...set);
  expect(await record()).toBe(expected);
});

test("a record must also beat sets from long ago", async () => {
  const { ctx, tracker, lift, record } = await lifter();
  const drafts = [120, ...Array(700).fill(80)].map((load, at) => ({
    values: valuesOf(tracker, { type: "strength", exercise: "Squat", reps: 5, load }),
    occurredAt: ctx.now() - (800 - at) * DAY,
  }));
  await ctx.db.write((tx) => insertEntries(tx, tracker.id, drafts));
  await lift("Squat", 5, 100);
  expect(await record()).toBeNull();
});

test("the rest counts down from the last set", () => {
  expect([0, 30_500, 120_000, 500_000].map((now) => restLeft(0, 120, now))).toEqual([
    120, 90, 0, 0,
  ]);
});
