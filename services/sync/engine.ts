// Forwards to the new location until its importers have moved.

export { SyncEngine } from "@/services/sync/engine/engine";
