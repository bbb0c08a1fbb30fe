import { loadTracker, METRIC, testContext } from "@/__tests__/helpers/testContext";
import { demoDataOf } from "@/dev/demo/generate";
import { seedTracker } from "@/dev/demo/seed";
import { historySpan } from "@/services/insights/sections";
import { wordsIn } from "@/services/report/__tests__/words";
import { loadContent } from "@/services/report/content";
import { TEMPLATES } from "@/services/templates/registry";

const withLeadCards = Object.entries(TEMPLATES).filter(
  ([, { report }]) => report?.().leadCards.length,
);

// A card that was renamed would otherwise drop off the first page unnoticed.
test.each(withLeadCards)(
  "each card that %s's first page names is in its demo",
  async (key, template) => {
    const ctx = await testContext();
    const size = { days: demoDataOf(key).days };
    const tracker = await loadTracker(
      ctx,
      await seedTracker(ctx, key, size, { language: "en", region: METRIC }),
    );
    const days = await ctx.db.read((session) => historySpan(session, tracker));
    const words = wordsIn("en");
    const request = { days, figures: true };
    const { leadSections } = await loadContent({
      ctx,
      tracker,
      request,
      words,
      pause: async () => {},
    });
    const isShown = (name) => leadSections.some(({ id }) => id.startsWith(name.replace("*", "")));
    expect(template.report().leadCards.filter((name) => !isShown(name))).toEqual([]);
  },
);
