import { loadTracker, log, templateTracker, valuesOf } from "@/__tests__/helpers/testContext";
import { dueToday, scheduleIdsOf } from "@/services/home/dueToday";
import { listHomeFigures, loadHomeFigures } from "@/services/home/figures";
import { start } from "@/services/insights/__tests__/helpers";
import { asNeeded, daily, every, scheduling } from "@/services/schedules/__tests__/helpers";
import { listDue } from "@/services/schedules/due";
import { saveSchedule } from "@/services/schedules/save";

const medicine = (name) => ({ type: "medication", medicine: name });

test("due today has the earliest tracker first, and nothing as needed or for tomorrow", async () => {
  const me = await scheduling("me", "2025-03-10T07:00+01:00");
  const { ctx } = me;
  await me.add(medicine("Iron"), daily("20:00"), {}, "evening");
  await me.add(medicine("Zinc"), daily("08:00"), {}, "taken");
  await me.add(medicine("Syrup"), asNeeded(4), {}, "asNeeded");
  await me.add(medicine("Drops"), every(8), {}, "unstarted");
  const baby = await templateTracker(ctx, "baby");
  const feed = { id: "feed", label: "Feed", values: {}, rule: every(3) };
  const [fieldId] = Object.keys(valuesOf(baby, { type: "bottle" }));
  await saveSchedule(ctx, baby.id, { ...feed, match: [{ fieldId, anyOf: ["bottle"] }] });
  ctx.clock.set("2025-03-10T08:00+01:00");
  await log(ctx, me.tracker, medicine("Zinc"));
  await log(ctx, me.tracker, medicine("Syrup"));
  await log(ctx, baby, { type: "bottle", amount: 120 });

  ctx.clock.set("2025-03-10T13:00+01:00");
  const trackers = [await me.load(), await loadTracker(ctx, baby.id)];
  const all = trackers.map(async (tracker) => ({
    trackerId: tracker.id,
    items: await ctx.db.read((session) => listDue(session, tracker)),
  }));
  const groups = dueToday(await Promise.all(all), ctx.now());
  expect(groups.map(({ trackerId, items }) => [trackerId, scheduleIdsOf(items)])).toEqual([
    [baby.id, ["feed"]],
    [me.tracker.id, ["evening"]],
  ]);
});

test("any figure on offer can lead the card, and one that is gone leaves the usual", async () => {
  const { ctx, tracker } = await start("baby");
  await log(ctx, tracker, { type: "bottle", amount: 120 });
  await log(ctx, tracker, { type: "diaper", diaper: "wet" });
  const idsOf = async (load, homeFigure) =>
    (await ctx.db.read((session) => load(session, { ...tracker, homeFigure }))).map(({ id }) => id);
  const usual = await idsOf(loadHomeFigures, null);
  const offered = await idsOf(listHomeFigures, null);
  expect(offered.length).toBeGreaterThan(usual.length);
  for (const chosen of offered) {
    const others = usual.filter((id) => id !== chosen);
    expect(await idsOf(loadHomeFigures, chosen)).toEqual([chosen, ...others]);
  }
  expect(await idsOf(loadHomeFigures, "gone")).toEqual(usual);
});
