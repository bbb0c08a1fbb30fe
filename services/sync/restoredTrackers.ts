// Forwards to the new location until its importers have moved.

export { restoreUnderNewId } from "@/services/sync/recovery/restoredTrackers";
