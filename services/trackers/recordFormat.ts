import type { TrackerRow } from "@/db/schema/records";

/**
 * Whether a new entry or timer is sealed as JSON. A member packs only once the owner has: an owner
 * on version 0.1.0 who replaces their keys would leave behind whatever they cannot read.
 */
export const startsAsJson = ({ role, hasPackedRecords }: TrackerRow): boolean =>
  role !== "owner" && !hasPackedRecords;
