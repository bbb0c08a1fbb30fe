// Forwards to the new location until its importers have moved.

export { typingError } from "@/services/sync/engine/errors";
