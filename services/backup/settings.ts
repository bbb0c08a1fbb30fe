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

type Choices = { schedules?: object };

/** What was chosen on this device stays. A value that this version does not know is skipped. */
export async function restoreSettings(
  tx: Transaction,
  backedUp: Record<string, unknown>,
  trackersByBackupId: ReadonlyMap<string, { id: string }>,
) {
  // Settings name trackers by id, and a restored tracker may have another.
  let json = JSON.stringify(backedUp);
  for (const [backupId, { id }] of trackersByBackupId) json = json.replaceAll(backupId, id);
  const values: Record<string, unknown> = JSON.parse(json);

  for (const [key, schema] of Object.entries(SETTINGS_IN_BACKUP)) {
    const read = v.safeParse(schema, values[key]);
    if (!read.success) continue;
    const setting = defineSetting<Choices>(key);
    const restored: Choices = read.output;
    const own = await setting.get(tx);
    // Reminders are chosen schedule by schedule.
    const schedules = restored.schedules && {
      schedules: { ...restored.schedules, ...own?.schedules },
    };
    await setting.set(tx, { ...restored, ...own, ...schedules });
  }
}
