import * as v from "valibot";
import { COLOR_THEMES } from "@/constants/themes";
import type { Session, Transaction } from "@/db/database";
import { defineSetting } from "@/db/settings";
import { LANGUAGES } from "@/locales/languages";

/** The settings that a backup carries. The others describe one device or one account. */
export const SETTINGS_IN_BACKUP: Record<string, v.GenericSchema<unknown, object>> = {
  preferences: v.object({
    colorTheme: v.picklist(Object.keys(COLOR_THEMES)),
    appearance: v.picklist(["system", "light", "dark"]),
    language: v.picklist(["system", ...Object.keys(LANGUAGES)]),
  }),
  economyUnits: v.record(v.string(), v.string()),
  reminders: v.partial(
    v.object({
      schedules: v.record(v.string(), v.boolean()),
      showsNames: v.boolean(),
      showsRunningTimers: v.boolean(),
      remindsOfLongTimers: v.boolean(),
    }),
  ),
  archivedTrackers: v.record(v.string(), v.boolean()),
  homeLayout: v.object({ isCompact: v.boolean() }),
  dismissedOffers: v.record(v.string(), v.array(v.string())),
  buttons: v.record(
    v.string(),
    v.object({
      saved: v.array(
        v.record(v.string(), v.union([v.number(), v.string(), v.boolean(), v.array(v.string())])),
      ),
      order: v.array(v.string()),
      places: v.record(v.string(), v.picklist(["pinned", "more", "hidden"])),
    }),
  ),
  restSeconds: v.record(v.string(), v.string()),
  scheduleAnswers: v.record(v.string(), v.number()),
};

export async function readSettings(session: Session): Promise<Record<string, unknown>> {
  const values: Record<string, unknown> = {};
  for (const key in SETTINGS_IN_BACKUP) values[key] = await defineSetting(key).get(session);
  return values;
}

/** What was chosen on this device stays. A value that this version does not know is skipped. */
export async function restoreSettings(tx: Transaction, values: Record<string, unknown>) {
  for (const [key, schema] of Object.entries(SETTINGS_IN_BACKUP)) {
    const read = v.safeParse(schema, values[key]);
    const setting = defineSetting<object>(key);
    if (read.success) await setting.set(tx, { ...read.output, ...(await setting.get(tx)) });
  }
}
