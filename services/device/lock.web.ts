import type { LockSupport } from "@/services/device/lock";

// A page cannot ask who is holding the device, so it offers no lock.
export const lockSupport = async (): Promise<LockSupport> => "browser";
export const confirmOwner = async (): Promise<boolean> => false;
export async function hideInSwitcher(): Promise<void> {}
