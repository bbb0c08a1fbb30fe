import { loadTracker, log, METRIC, testContext, valuesOf } from "@/__tests__/helpers/testContext";
import { LOGGED_PAGE, listLogged } from "@/db/insights";
import { seedTracker } from "@/dev/demo/seed";
import { SUMMARY_ENTRIES } from "@/services/insights/recent";
import { firstRangeOf, loadInsights } from "@/services/insights/sections";
import { loadSummary } from "@/services/insights/summary";
import { insertEntries } from "@/services/logging/entries";
import { TEMPLATE_KEYS } from "@/services/templates/registry";
import { report, start, view } from "./helpers";

test.each(TEMPLATE_KEYS)(
  "%s's figures seek entries in an index, by kind where they name one",
  async (key) => {
    const ctx = await testContext();
    const tracker = await loadTracker(
      ctx,
      await seedTracker(ctx, key, { days: 20 }, { language: "en", region: METRIC }),
    );
    const plans = new Map();
    await ctx.db.read(async (session) => {
      async function query(sql, params) {
        const steps = await session.query(`explain query plan ${sql}`, params);
        if (/from entries\s+(indexed by|where trackerId)/.test(sql))
          plans.set(sql, steps.map((step) => step[3]).join("\n"));
        return session.query(sql, params);
      }
      await loadSummary({ ...session, query }, tracker);
      await loadInsights({ ...session, query }, tracker, {
        range: firstRangeOf(tracker),
        back: 0,
        weekStart: 1,
      });
    });
    expect(plans.size).toBeGreaterThan(3);
    for (const [sql, plan] of plans) {
      expect(plan).toContain(
        sql.includes("kind =")
          ? "entries_by_kind (trackerId=? AND kind=?"
          : "entries_by_time (trackerId=?",
      );
      expect(plan).not.toContain("SCAN entries");
      // These two sort only their few results.
      if (!/json_each|group by/.test(sql)) expect(plan).not.toContain("TEMP B-TREE");
    }
  },
);

test("a day too full for the summary says so, and Insights adds it up", async () => {
  const { ctx, tracker } = await start("baby");
  const drafts = Array(SUMMARY_ENTRIES + 1).fill({
    values: valuesOf(tracker, { type: "bottle", amount: 1 }),
  });
  await ctx.db.write((tx) => insertEntries(tx, tracker.id, drafts));
  const { summary, sections } = await report(ctx, tracker);
  expect(summary.today).toMatchObject({ text: null, note: expect.stringContaining("Insights") });
  expect(sections["bottle.amount"].figures.total.value).toBe(SUMMARY_ENTRIES + 1);
});

describe("more entries than a page holds", () => {
  const amounts = Array.from({ length: 2 * LOGGED_PAGE + 1 }, (_, index) => index + 1);

  /** Seven to an instant, so that a page ends among equals. */
  async function packed() {
    const { ctx, tracker } = await start("baby");
    const drafts = amounts.map((amount) => ({
      values: valuesOf(tracker, { type: "bottle", amount }),
      occurredAt: ctx.now() - 1000 + Math.floor(amount / 7),
    }));
    await ctx.db.write((tx) => insertEntries(tx, tracker.id, drafts));
    return { ctx, tracker };
  }

  test.each([
    [{ oldestFirst: true }, amounts],
    [{ kind: "bottle", days: { from: 0 } }, [...amounts].reverse()],
    [{ oldestFirst: true, limit: LOGGED_PAGE + 1 }, amounts.slice(0, LOGGED_PAGE + 1)],
  ])("are each read once, in order, for %j", async (query, expected) => {
    const { ctx, tracker } = await packed();
    const logged = await ctx.db.read((session) => listLogged(session, tracker, query));
    const [amountId] = Object.keys(valuesOf(tracker, { amount: 0 }));
    expect(logged.map(({ values }) => values[amountId])).toEqual(expected);
  });

  test("do not keep a save waiting for Insights", async () => {
    const { ctx, tracker } = await packed();
    const insights = view(ctx, tracker, "week").then(() => "insights");
    const saving = log(ctx, tracker, { type: "diaper", diaper: "wet" }).then(() => "save");
    expect(await Promise.race([insights, saving])).toBe("save");
    await insights;
  });
});
