import type { AppStateStatus } from "react-native";
import { create } from "zustand";
import { defineSetting } from "@/db/settings";
import { i18n } from "@/locales/index";
import type { Context } from "@/services/context";
import { isOnErrand } from "@/services/device/errands";
import { confirmOwner, lockSupport } from "@/services/device/lock";
import { MINUTE } from "@/utils/time";

/** Longer than this in a picker or the share sheet, and the user has put the phone down. */
const LONGEST_ERRAND = 2 * MINUTE;

const lockSetting = defineSetting<boolean>("appLock");

interface Lock {
  isEnabled: boolean;
  isLocked: boolean;
  /** When the app went out of sight behind a system screen of its own asking. */
  errandSince: number | null;
}

export const useLock = create<Lock>(() => ({
  isEnabled: false,
  isLocked: false,
  errandSince: null,
}));

export async function loadLock(ctx: Context): Promise<void> {
  const isEnabled = (await ctx.db.read(lockSetting.get)) ?? false;
  useLock.setState({ isEnabled, isLocked: isEnabled, errandSince: null });
}

/** Only the owner can remove a device's passcode, and without one there is nothing to ask for. */
async function isOwner(): Promise<boolean> {
  if ((await lockSupport()) !== "ready") return true;
  return confirmOwner(i18n.t("settings:lock.prompt"), i18n.t("cancel"));
}

export async function unlock(): Promise<void> {
  if (await isOwner()) useLock.setState({ isLocked: false });
}

/** Asks first, so that nobody turns on a lock that they cannot open, or turns off another's. */
export async function setLockEnabled(ctx: Context, isEnabled: boolean): Promise<void> {
  if (!(await isOwner())) return;
  await ctx.db.write((tx) => lockSetting.set(tx, isEnabled));
  useLock.setState({ isEnabled });
}

/** `inactive` is not leaving: Face ID and the notification shade cause it. */
export function followAppState(state: AppStateStatus, now: number): void {
  const { isEnabled, errandSince } = useLock.getState();
  if (!isEnabled) return;
  if (state === "background") {
    useLock.setState(isOnErrand() ? { errandSince: now } : { isLocked: true });
  } else if (state === "active" && errandSince !== null) {
    const wasLong = Math.abs(now - errandSince) > LONGEST_ERRAND;
    useLock.setState(({ isLocked }) => ({ isLocked: isLocked || wasLong, errandSince: null }));
  }
}
