// Forwards to the new location until its importers have moved.

export type { SyncStatus } from "@/services/sync/engine/state";
