// Forwards to the new location until its importers have moved.

export type { Pulled } from "@/services/sync/records/envelope";
export { readRow } from "@/services/sync/records/envelope";
