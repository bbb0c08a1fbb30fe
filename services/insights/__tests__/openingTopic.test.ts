import { loadTracker, METRIC, testContext } from "@/__tests__/helpers/testContext";
import { seedTracker } from "@/dev/demo/seed";
import { loadInsights, openingTopicOf } from "@/services/insights/sections";

test.each(["baby", "me"])(
  "%s's opening tab loads alone as it does among the others",
  async (key) => {
    const ctx = await testContext();
    const id = await seedTracker(ctx, key, { days: 40 }, { language: "en", region: METRIC });
    const tracker = await loadTracker(ctx, id);
    const only = openingTopicOf(tracker);
    const view = { range: "month", back: 0, weekStart: 1 };
    const whole = await ctx.db.read((session) => loadInsights(session, tracker, view));
    const opening = await ctx.db.read((session) => loadInsights(session, tracker, view, only));

    const shown = (insights) => ({
      ...insights,
      sections: insights.sections.filter(({ topic }) => topic === only),
    });
    expect(shown(opening)).toEqual(shown(whole));
    expect(opening.sections.length).toBeLessThan(whole.sections.length);
  },
);
