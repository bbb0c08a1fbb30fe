// Forwards to the new location until its importers have moved.

export type { Stored } from "@/services/sync/records/merge";
export { merge } from "@/services/sync/records/merge";
