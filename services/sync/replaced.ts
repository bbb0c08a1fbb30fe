// Forwards to the new location until its importers have moved.

export { listReplacedVersions, restoreReplacedVersion } from "@/services/versions/conflicts";
