// Forwards to the new location until its importers have moved.

export { contentOf, isContent, isVersion, SHAPES } from "@/services/sync/records/shapes";
