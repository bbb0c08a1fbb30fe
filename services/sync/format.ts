// The format and merge rule of records, for code that stores them without a relay, such as backups.

export { type Pulled, readRow } from "@/services/sync/records/envelope";
export { merge, type Stored } from "@/services/sync/records/merge";
export { moveExtraToColumns } from "@/services/sync/records/moveExtraToColumns";
export { contentOf, isContent, isVersion, SHAPES } from "@/services/sync/records/shapes";
