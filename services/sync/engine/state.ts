import type { SyncCounts } from "@/db/sync/counts";
import type { SyncProblem } from "@/services/sync/engine/errors";

export type SyncStatus = "off" | "syncing" | "upToDate" | "offline" | "error";

export interface Fraction {
  done: number;
  total: number;
}

/** Long work under way, in records or photos. Null when there is none. */
export interface Progress {
  download: Fraction | null;
  upload: Fraction | null;
  /** After a revoke: first a tracker's records, then its photos. */
  reencryption: (Fraction & { trackerId: string; of: "records" | "photos" }) | null;
}

export interface SyncState extends SyncCounts, Progress {
  status: SyncStatus;
  lastSyncAt: number | null;
  /** Photos that the device which took them has yet to upload. `photosToFetch` leaves them out. */
  photosAwaited: number;
  /** Why the status is `error`. */
  problem: SyncProblem | null;
}

export const NO_PROGRESS: Progress = { download: null, upload: null, reencryption: null };

export const SYNC_OFF: SyncState = {
  ...NO_PROGRESS,
  status: "off",
  lastSyncAt: null,
  problem: null,
  queued: 0,
  photosToSend: 0,
  photosToFetch: 0,
  photosAwaited: 0,
  unreadable: 0,
  setAside: 0,
};
