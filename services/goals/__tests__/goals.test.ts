import fc from "fast-check";
import { loadTracker, log, valuesOf } from "@/__tests__/helpers/testContext";
import { GOAL_LIMITS } from "@/constants/goals";
import { goalKinds, readForm } from "@/services/goals/form";
import { gridHalves } from "@/services/goals/grid";
import { loadGoalHistory } from "@/services/goals/history";
import { loadProgress } from "@/services/goals/progress";
import { currentGoals } from "@/services/goals/rules";
import { changeTarget, createGoal, deleteGoal } from "@/services/goals/save";
import { progressText, ruleText, streakLength } from "@/services/goals/wording";
import {
  edit,
  editField,
  newField,
  start,
  startCustom,
  word,
} from "@/services/insights/__tests__/helpers";
import { todayOf } from "@/services/insights/periods";
import { loadHeadline, loadSummary } from "@/services/insights/summary";
import { insertEntries } from "@/services/logging/entries";
import { deleteEntry } from "@/services/logging/trash";
import { asNeeded } from "@/services/schedules/__tests__/helpers";
import { saveSchedule } from "@/services/schedules/save";
import { toBase } from "@/services/trackers/units";
import { DAY } from "@/utils/time";

// The clock starts at noon on Monday, 10 March 2025, in Berlin.
const DAILY = { type: "atLeast", per: "day", kind: null, fieldIds: [], amount: 1 };
const WATER = { fieldIds: ["water"], amount: 2000 };
const range = (from, to) => Array.from({ length: to - from + 1 }, (_, index) => from + index);

async function habit(goal, fields = [newField("water", "number", { unit: "ml" })]) {
  const { ctx, tracker } = await startCustom(fields);
  if (goal) await createGoal(ctx, tracker.id, { ...DAILY, ...goal });
  const stored = () => loadTracker(ctx, tracker.id);
  async function read(load, watch = (session) => session) {
    const current = await stored();
    return ctx.db.read((session) => load(watch(session), current, current.goals?.[0]));
  }
  const logDaysAgo = (days, water = 1) => {
    const drafts = days.map((ago) => ({ values: { water }, occurredAt: ctx.now() - ago * DAY }));
    return ctx.db.write((tx) => insertEntries(tx, tracker.id, drafts));
  };
  return {
    ...{ ctx, tracker, stored, read, logDaysAgo },
    streak: async () => (await read(loadProgress)).streak.length,
    retarget: async (amount) => changeTarget(ctx, tracker.id, (await stored()).goals[0].id, amount),
  };
}

describe("a streak", () => {
  test("outlasts a day that is not over, and ends when that day does", async () => {
    const { ctx, logDaysAgo, streak } = await habit({});
    await logDaysAgo(range(1, 30));
    ctx.clock.set("2025-03-10T23:59+01:00");
    expect(await streak()).toBe(30);
    ctx.clock.set("2025-03-11T00:00+01:00");
    expect(await streak()).toBe(0);
  });

  test("is repaired by back-dating, and broken again by deleting that entry", async () => {
    const { ctx, tracker, logDaysAgo, streak } = await habit({});
    await logDaysAgo([0, 1, 3, 4]);
    expect(await streak()).toBe(2);
    const late = await log(ctx, tracker, { water: 1 }, "2025-03-08T09:00+01:00");
    expect(await streak()).toBe(5);
    await deleteEntry(ctx, tracker.id, late.id);
    expect(await streak()).toBe(2);
  });

  test("goes by the tracker's day start, and leaves out tomorrow", async () => {
    const { ctx, tracker, streak } = await habit({});
    for (const at of ["09T01:00", "10T02:00", "11T10:00"]) {
      await log(ctx, tracker, { water: 1 }, `2025-03-${at}+01:00`);
    }
    await log(ctx, tracker, { water: 1 });
    expect(await streak()).toBe(2);
    await edit(ctx, tracker, { dayStartHour: 4 });
    expect(await streak()).toBe(3);
  });

  test("of weeks follows the goal's own first weekday", async () => {
    const { ctx, tracker, logDaysAgo, read } = await habit();
    await logDaysAgo([0, 1]);
    await createGoal(ctx, tracker.id, { ...DAILY, per: "week", amount: 2 }, 0);
    expect(await read(loadProgress)).toMatchObject({
      current: { total: 2, isMet: true },
      streak: { length: 1 },
    });
  });

  test("under a limit starts with the goal, and counts a day once it is over", async () => {
    const { ctx, logDaysAgo, streak } = await habit({ type: "atMost", amount: 2 });
    await logDaysAgo([0, 0, 50]);
    expect(await streak()).toBe(0);
    ctx.clock.advance(3 * DAY);
    await logDaysAgo([0, 0, 0]);
    expect(await streak()).toBe(3);
    ctx.clock.advance(DAY);
    expect(await streak()).toBe(0);
  });

  test("and the best one agree with a day-by-day count, whatever the pages", () => {
    const gaps = fc.uniqueArray(fc.integer({ min: 0, max: 299 }), { maxLength: 4 });
    const agrees = fc.asyncProperty(gaps, async (missed) => {
      const { logDaysAgo, read, streak } = await habit({});
      await logDaysAgo(range(0, 299).filter((day) => !missed.includes(day)));
      const days = range(0, 299).map((day) => (missed.includes(day) ? " " : "x"));
      const runs = days
        .join("")
        .replace(/^ /, "")
        .split(" ")
        .map((run) => run.length);
      expect(await streak()).toBe(runs[0]);
      expect((await read(loadGoalHistory)).best.length).toBe(Math.max(...runs));
    });
    return fc.assert(agrees, { seed: 1, numRuns: 8, examples: [[[0]], [[15]], [[14, 43]]] });
  });
});

describe("a changed target", () => {
  test("leaves the days that are over as they were", async () => {
    const { ctx, logDaysAgo, read, retarget, streak } = await habit(WATER);
    await logDaysAgo([0, 1, 2], 2000);
    await logDaysAgo([3], 1000);
    ctx.clock.advance(DAY);
    await retarget(3000);
    await logDaysAgo([0], 2000);
    expect(await read(loadProgress)).toMatchObject({ current: { target: 3000, isMet: false } });
    expect(await streak()).toBe(3);
    await retarget(500);
    expect(await streak()).toBe(4);
    expect(await read(loadGoalHistory)).toMatchObject({ met: 4, year: { length: 5 } });
  });

  test("on the day that it was set corrects a slip", async () => {
    const { logDaysAgo, retarget, streak } = await habit({ ...WATER, amount: 20000 });
    await logDaysAgo([1, 2], 2000);
    await retarget(2000);
    expect(await streak()).toBe(2);
  });
});

test("days since count from the last entry, or from the goal when there is none", async () => {
  const { ctx, logDaysAgo, read, streak } = await habit({ type: "daysSince", amount: 0 });
  ctx.clock.advance(4 * DAY);
  expect(await streak()).toBe(4);
  await logDaysAgo([2, 14]);
  expect(await read(loadGoalHistory)).toMatchObject({
    streak: { length: 2 },
    best: { length: 12 },
  });
});

test("eight glasses of 8 fl oz reach 64, and read as such", async () => {
  const fields = [newField("water", "number", { unit: "fl oz" })];
  const goal = { ...DAILY, ...WATER, amount: toBase(64, "fl oz") };
  const { logDaysAgo, read } = await habit(goal, fields);
  await logDaysAgo(Array(8).fill(0), toBase(8, "fl oz"));
  const { current } = await read(loadProgress);
  expect(current.isMet).toBe(true);
  expect(word(progressText(fields, goal, current))).toMatch(/^64\sfl oz of 64\sfl oz today$/);
  expect(word(ruleText(fields, DAILY))).toBe("At least once a day");
});

test("a time adds up every duration of its kind, and no other kind", async () => {
  const { ctx, tracker } = await start("baby");
  const fieldIds = Object.keys(valuesOf(tracker, { left: 0, right: 0 }));
  await createGoal(ctx, tracker.id, { ...DAILY, kind: "breastfeed", fieldIds, amount: 900 });
  await log(ctx, tracker, { type: "breastfeed", left: 540, right: 360 });
  await log(ctx, tracker, { type: "sleep", duration: 3600 });
  const stored = await loadTracker(ctx, tracker.id);
  const { current } = await ctx.db.read((session) =>
    loadProgress(session, stored, stored.goals[0]),
  );
  expect(current).toMatchObject({ total: 900, isMet: true });
});

test("the year grid has a mark for each day, and a second half only when it is needed", async () => {
  const { ctx, tracker, logDaysAgo, read, stored } = await habit(WATER);
  const [goal] = (await stored()).goals;
  const halves = async () =>
    gridHalves(goal, (await read(loadGoalHistory)).year, todayOf(tracker, ctx.now()));
  await logDaysAgo([0, 1], 2000);
  await logDaysAgo([2], 100);
  const met = [
    [25, 6],
    [26, 0],
  ];
  expect(await halves()).toMatchObject([{ cells: { met, partly: [[25, 5]] } }]);
  await logDaysAgo([364, 365], 2000);
  expect((await halves()).map(({ cells }) => cells.met.length)).toEqual([1, 2]);
});

describe("doses", () => {
  test.each(["baby", "me"])("in %s take no goal, alone or among all entries", async (key) => {
    const { ctx, tracker } = await start(key);
    const [kind] = tracker.fields.find((field) => field.key === "medicine").showWhen.options;
    expect(goalKinds(tracker)).toEqual(tracker.fields[0].options.filter((one) => one !== kind));
    for (const goal of [{ kind }, { kind, type: "atMost" }, { kind, type: "daysSince" }, {}]) {
      await expect(createGoal(ctx, tracker.id, { ...DAILY, ...goal })).rejects.toThrow(
        "goalForDoses",
      );
    }
  });

  test("pause a goal once a schedule shows that it counts them, and have no days in a row", async () => {
    const { ctx, tracker, logDaysAgo, read, stored } = await habit({});
    await logDaysAgo(range(0, 4));
    const schedule = { id: "pill", label: "", match: [], values: {}, rule: asNeeded(6) };
    await saveSchedule(ctx, tracker.id, schedule);
    expect(currentGoals(await stored())).toEqual([]);
    expect((await read(loadHeadline)).map(({ id }) => id)).not.toContain("daysInARow");
  });
});

describe("saving", () => {
  test.each([
    [{ amount: "" }, "required"],
    [{ amount: "many" }, "notANumber"],
    [{ amount: "0" }, "notAboveZero"],
    [{ amount: "1.5" }, "notWhole"],
    [{ amount: "-1", type: "atMost" }, "belowMin"],
    [{ amount: "9999999999" }, "numberTooLarge"],
  ])("refuses %j", (typed, code) => {
    expect(readForm([], { ...DAILY, ...typed }, ".").problems).toMatchObject([{ code }]);
  });

  test("refuses the same goal twice, and anyone but the owner", async () => {
    const { ctx, tracker, retarget } = await habit({});
    await expect(createGoal(ctx, tracker.id, DAILY)).rejects.toThrow("duplicateGoal");
    await ctx.db.write((tx) => tx.query("update trackers set role = 'editor'", []));
    await expect(retarget(2)).rejects.toThrow("ownerOnly");
  });

  test("keeps a later release's goal, which is not shown", async () => {
    const { ctx, tracker, stored } = await habit({});
    const [mine] = (await stored()).goals;
    const later = { ...mine, id: "later", per: "month" };
    const goals = JSON.stringify([later, mine]);
    await ctx.db.write((tx) => tx.query("update trackers set goals = ?", [goals]));
    expect(currentGoals(await stored())).toEqual([mine]);
    await deleteGoal(ctx, tracker.id, mine.id);
    expect((await stored()).goals).toEqual([later]);
  });

  test("an archived field pauses its goal", async () => {
    const { ctx, logDaysAgo, stored } = await habit(WATER, [
      newField("water", "number"),
      newField("place", "text"),
    ]);
    await logDaysAgo([0]);
    expect(currentGoals(await editField(ctx, await stored(), "water", { archived: true }))).toEqual(
      [],
    );
    const restored = await editField(ctx, await stored(), "water", { archived: false });
    expect(currentGoals(restored)).toHaveLength(1);
  });
});

test("thirty days in a row say so with no goal, before today's entry too", async () => {
  const { logDaysAgo, read } = await habit();
  await logDaysAgo(range(1, 30));
  const texts = async (load) =>
    (await read(load)).map(({ label, value }) => `${word(label)}: ${word(value ?? "")}`);
  expect((await texts(loadHeadline))[0]).toBe("In a row: 30 days");
  expect(await texts(loadSummary)).toContain("In a row: 30 days");
  expect(await texts(loadSummary)).not.toContain("Entries today: 0");
});

describe("cost", () => {
  /** The queries made, and the entries that they add up. Each must seek in an index. */
  async function costOf({ read }, load) {
    const cost = { queries: 0, entries: 0 };
    const counting = (session) => ({
      ...session,
      async query(sql, params) {
        const plan = await session.query(`explain query plan ${sql}`, params);
        expect(plan[0][3]).toContain(
          "entries_by_time (trackerId=? AND occurredAt>? AND occurredAt<?)",
        );
        const rows = await session.query(sql, params);
        cost.queries++;
        for (const [, count] of rows) cost.entries += count;
        return rows;
      },
    });
    await read(load, counting);
    return cost;
  }

  test("on Home is one query of two weeks, for a short streak in a long history", async () => {
    const goal = await habit({});
    await goal.logDaysAgo([0, 1, ...range(3, 500)]);
    expect(await costOf(goal, loadProgress)).toEqual({ queries: 1, entries: 14 });
  });

  test.each([loadProgress, loadGoalHistory])("of %p stops growing, even unbroken", async (load) => {
    const goal = await habit({});
    await goal.logDaysAgo(range(0, 1100));
    const cost = await costOf(goal, load);
    await goal.logDaysAgo(range(1101, 2200));
    expect(await costOf(goal, load)).toEqual(cost);
    expect(cost).toEqual({ queries: 12, entries: GOAL_LIMITS.periods.day + 1 });
    expect(word(streakLength("day", (await goal.read(load)).streak))).toBe("1,000 days or more");
  });
});
