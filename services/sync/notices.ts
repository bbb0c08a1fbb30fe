// Forwards to the new location until its importers have moved.

export { listNotices } from "@/db/sync/notices";
