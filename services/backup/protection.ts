// How the data is protected against a lost device, and when to say that it is not.
import { sampleLatestEntries } from "@/db/backup/read";
import type { Session } from "@/db/database";
import { defineSetting } from "@/db/settings";
import { accountSetting, lastSyncSetting } from "@/services/accountStore";
import type { Context } from "@/services/context";
import { DAY } from "@/utils/time";

const ENTRIES_BEFORE_NOTICE = 20;
const NOTICE_INTERVAL = 30 * DAY;

/** The last backup file that the user saved. `userId` tells which words open it. */
export const lastBackupSetting = defineSetting<{ madeAt: number; userId: string }>("lastBackup");
const dismissedAtSetting = defineSetting<number>("backupNoticeDismissedAt");

export async function readProtection(session: Session) {
  const isSignedIn = (await accountSetting.get(session))?.signedOut === null;
  return {
    /** Null unless sync is on and has run. */
    syncedAt: (isSignedIn && (await lastSyncSetting.get(session))) || null,
    lastBackup: (await lastBackupSetting.get(session)) ?? null,
  };
}

/** Null unless Home should show the notice. It reads a few rows, however many there are. */
export async function readBackupNotice(session: Session) {
  if ((await accountSetting.get(session))?.signedOut === null) return null;
  const backedUpAt = (await lastBackupSetting.get(session))?.madeAt ?? null;
  const quietSince = Math.max(backedUpAt ?? 0, (await dismissedAtSetting.get(session)) ?? 0);
  if (session.now - quietSince < NOTICE_INTERVAL) return null;
  const { count, changedAt } = await sampleLatestEntries(session, ENTRIES_BEFORE_NOTICE);
  return count >= ENTRIES_BEFORE_NOTICE && changedAt > (backedUpAt ?? 0) ? { backedUpAt } : null;
}

export const dismissBackupNotice = (ctx: Context): Promise<void> =>
  ctx.db.write((tx) => dismissedAtSetting.set(tx, tx.now));

export const noteBackupSaved = (ctx: Context, madeAt: number, userId: string): Promise<void> =>
  ctx.db.write((tx) => lastBackupSetting.set(tx, { madeAt, userId }));
