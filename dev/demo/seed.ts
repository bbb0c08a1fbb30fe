import type { Region } from "@/constants/units";
import {
  type DemoSize,
  demoDataOf,
  demoEntries,
  demoGoals,
  demoSchedules,
} from "@/dev/demo/generate";
import type { Context } from "@/services/context";
import { addGoal } from "@/services/goals/save";
import { insertEntries } from "@/services/logging/entries";
import { TEMPLATE_KEYS, type TemplateKey } from "@/services/templates/registry";
import { draftFromTemplate } from "@/services/trackers/templates";
import { insertTracker } from "@/services/trackers/trackers";
import { dayOf, momentAt } from "@/utils/time";

export interface DemoSettings {
  language: string;
  region: Region;
  seed?: number;
}

/** Adds one template tracker with made-up entries up to now, and returns its id. */
export function seedTracker(
  ctx: Context,
  templateKey: TemplateKey,
  size: DemoSize,
  { language, region, seed = 1 }: DemoSettings,
): Promise<string> {
  return ctx.db.write(async (tx) => {
    const draft = draftFromTemplate(templateKey, { language, region, newId: tx.newId });
    const options = { templateKey, fields: draft.fields, language, now: tx.now, seed };
    const entries = demoEntries(options, size);
    const began = entries[0]?.occurredAt ?? tx.now;
    const schedules = demoSchedules(options, began, tx.newId);
    const details = demoDataOf(templateKey).details?.(dayOf(momentAt(began)));
    const trackerId = await insertTracker(tx, { ...draft, details }, schedules);
    await insertEntries(tx, trackerId, entries);
    for (const goal of demoGoals(options)) await addGoal(tx, trackerId, goal);
    return trackerId;
  });
}

/** Adds a tracker of each template, with some months of entries and its schedules. */
export async function seedDemo(ctx: Context, settings: DemoSettings): Promise<void> {
  for (const key of TEMPLATE_KEYS)
    await seedTracker(ctx, key, { days: demoDataOf(key).days }, settings);
}
