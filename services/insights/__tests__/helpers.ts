import {
  loadTracker,
  templateTracker,
  testClock,
  testContext,
} from "@/__tests__/helpers/testContext";
import { FIELD_DEFAULTS } from "@/constants/model";
import { englishWording, trackerReport } from "@/services/insights/report";
import { loadInsights } from "@/services/insights/sections";
import { createTracker, updateTracker } from "@/services/trackers/trackers";

export const word = englishWording();

export async function start(template, now = "2025-03-10T12:00:00+01:00", region = undefined) {
  const ctx = await testContext({ clock: testClock(now) });
  return { ctx, tracker: await templateTracker(ctx, template, region) };
}

/** A field whose key lets `log` find it. */
export const newField = (key, type, rest = {}) => ({
  ...FIELD_DEFAULTS,
  id: key,
  key,
  label: key,
  type,
  ...rest,
});

export async function startCustom(fields) {
  const ctx = await testContext();
  const draft = {
    name: "Own",
    icon: "star",
    color: "#336699",
    templateKey: "none",
    dayStartHour: 0,
    fields,
  };
  return { ctx, tracker: await loadTracker(ctx, await createTracker(ctx, draft)) };
}

export async function edit(ctx, tracker, changes) {
  await updateTracker(ctx, tracker.id, { ...tracker, ...changes });
  return loadTracker(ctx, tracker.id);
}

export const editField = (ctx, tracker, key, changes) =>
  edit(ctx, tracker, {
    fields: tracker.fields.map((field) => (field.key === key ? { ...field, ...changes } : field)),
  });

export const byId = (items) => Object.fromEntries(items.map((item) => [item.id, item]));

/** All of history, with the summary and the sections by id. */
export async function report(ctx, tracker, step = "day") {
  const { summary, sections, economy } = await ctx.db.read((session) =>
    trackerReport(session, tracker, step),
  );
  return {
    economy,
    summary: byId(summary),
    sections: byId(sections.map((section) => ({ ...section, figures: byId(section.figures) }))),
  };
}

export const pointsOf = (section) =>
  Object.fromEntries(section.points.map(({ from, values }) => [from, values]));

export const view = (ctx, tracker, range, back = 0) =>
  ctx.db.read((session) => loadInsights(session, tracker, { range, back, weekStart: 1 }));
