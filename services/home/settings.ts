// Like Home's order, these belong to the device: archiving must not silence a partner's reminders.
import type { Session } from "@/db/database";
import { defineSetting } from "@/db/settings";
import type { Context } from "@/services/context";

/** By tracker id. */
export const archivedSetting = defineSetting<Record<string, boolean>>("archivedTrackers");
const layoutSetting = defineSetting<{ isCompact: boolean }>("homeLayout");

export const readArchivedIds = async (session: Session): Promise<string[]> =>
  Object.entries((await archivedSetting.get(session)) ?? {})
    .filter(([, isArchived]) => isArchived)
    .map(([id]) => id);

/** An archived tracker leaves Home and rings no reminders. It keeps its entries, and still syncs. */
export const setTrackerArchived = (ctx: Context, trackerId: string, isArchived: boolean) =>
  ctx.db.write(async (tx) =>
    archivedSetting.set(tx, { ...(await archivedSetting.get(tx)), [trackerId]: isArchived }),
  );

export interface HomeSettings {
  archivedIds: string[];
  isCompact: boolean;
}

export const readHomeSettings = async (session: Session): Promise<HomeSettings> => ({
  archivedIds: await readArchivedIds(session),
  isCompact: (await layoutSetting.get(session))?.isCompact ?? false,
});

export const setCompact = (ctx: Context, isCompact: boolean) =>
  ctx.db.write((tx) => layoutSetting.set(tx, { isCompact }));
