// Sync's API for the app: the engine, its status and errors, and the user's answers to its questions.
// The folders beside this file are private. docs/sync.md explains how they work together.

export type { Device } from "@/services/sync/engine/deviceList";
export { SyncEngine, type SyncOnce } from "@/services/sync/engine/engine";
export {
  SyncError,
  type SyncProblem,
  type SyncProblemCode,
  syncProblemOf,
  typingError,
} from "@/services/sync/engine/errors";
export {
  type Fraction,
  SYNC_OFF,
  type SyncState,
  type SyncStatus,
} from "@/services/sync/engine/state";
export { holdDeletion } from "@/services/sync/keys/heldDeletions";
export {
  asksAboutOldEntries,
  differsFromOthers,
  unseenMembers,
} from "@/services/sync/keys/membership";
export { sendSetAsideAgain } from "@/services/sync/records/setAside";
export { dismissNotice, keepOffer } from "@/services/sync/recovery/noticeActions";
export { finishOffers } from "@/services/sync/recovery/offerWork";
export { answerOldEntries, listOldEntriesQuestions } from "@/services/sync/recovery/refetch";
export { restoreUnderNewId } from "@/services/sync/recovery/restoredTrackers";
export { listTrackersThatDiffer, matchOthers } from "@/services/sync/recovery/viewers";
