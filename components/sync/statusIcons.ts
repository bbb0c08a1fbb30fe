import type { SyncStatus } from "@/services/sync";

export const STATUS_ICONS: Record<SyncStatus, string> = {
  off: "sync-off",
  syncing: "sync",
  upToDate: "cloud-check-outline",
  offline: "cloud-off-outline",
  error: "cloud-alert",
};
