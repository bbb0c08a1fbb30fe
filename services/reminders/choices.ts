import type { Session } from "@/db/database";
import { defineSetting } from "@/db/settings";
import type { Context } from "@/services/context";

/** What this device reminds of. None of it is synced. */
export interface ReminderChoices {
  /** By `scheduleKey`. A schedule that is missing has not been offered yet. */
  schedules: Record<string, boolean>;
  showsNames: boolean;
  showsRunningTimers: boolean;
  remindsOfLongTimers: boolean;
}

const DEFAULT_CHOICES: ReminderChoices = {
  schedules: {},
  showsNames: false,
  showsRunningTimers: true,
  remindsOfLongTimers: false,
};

export const choicesSetting = defineSetting<Partial<ReminderChoices>>("reminders");

export const scheduleKey = (trackerId: string, scheduleId: string) => `${trackerId}/${scheduleId}`;

export const readChoices = async (session: Session): Promise<ReminderChoices> => ({
  ...DEFAULT_CHOICES,
  ...(await choicesSetting.get(session)),
});

/** Schedules that `changes` does not name keep their choice. */
export const changeChoices = (ctx: Context, changes: Partial<ReminderChoices>): Promise<void> =>
  ctx.db.write(async (tx) => {
    const saved = await choicesSetting.get(tx);
    const schedules = { ...saved?.schedules, ...changes.schedules };
    await choicesSetting.set(tx, { ...saved, ...changes, schedules });
  });
