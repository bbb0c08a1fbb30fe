import type { AppStateStatus } from "react-native";
import { create } from "zustand";
import { defineSetting } from "@/db/settings";
import { i18n } from "@/locales/index";
import type { Context } from "@/services/context";
import { confirmOwner, lockSupport } from "@/services/device/lock";
import { isBehindSystemScreen } from "@/services/device/systemScreen";
import { MINUTE } from "@/utils/time";

/**
 * After this long in a picker or the share sheet, the user may have left the phone, so the app
 * locks.
 */
const LONGEST_SYSTEM_SCREEN = 2 * MINUTE;

const lockSetting = defineSetting<boolean>("appLock");

interface Lock {
  isEnabled: boolean;
  isLocked: boolean;
  /** When a picker or prompt that the app opened came in front of it. */
  hiddenSince: number | null;
}

export const useLock = create<Lock>(() => ({
  isEnabled: false,
  isLocked: false,
  hiddenSince: null,
}));

export async function loadLock(ctx: Context): Promise<void> {
  const isEnabled = (await ctx.db.read(lockSetting.get)) ?? false;
  useLock.setState({ isEnabled, isLocked: isEnabled, hiddenSince: null });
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

export const lockIfEnabled = (): void =>
  useLock.setState(({ isEnabled }) => ({ isLocked: isEnabled, hiddenSince: null }));

/**
 * The `inactive` state does not count as leaving the app, since Face ID and the notification shade
 * cause it.
 */
export function followAppState(state: AppStateStatus, now: number): void {
  const { isEnabled, hiddenSince } = useLock.getState();
  if (!isEnabled) return;
  if (state === "background") {
    useLock.setState(isBehindSystemScreen() ? { hiddenSince: now } : { isLocked: true });
  } else if (state === "active" && hiddenSince !== null) {
    const wasLong = Math.abs(now - hiddenSince) > LONGEST_SYSTEM_SCREEN;
    useLock.setState(({ isLocked }) => ({ isLocked: isLocked || wasLong, hiddenSince: null }));
  }
}
