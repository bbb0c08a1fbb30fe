// Forwards to the new location until its importers have moved.

export {
  findSyncedTracker as findLink,
  updateSyncState as updateLink,
} from "@/db/sync/syncedTrackers";
