// The steps from which services/account and services/sharing build the user's actions.
// No other code may import this file.

export {
  type Connection,
  commit,
  readSyncedTracker,
  readSyncedTrackers,
} from "@/services/sync/engine/connection";
export { fetchDevices } from "@/services/sync/engine/deviceList";
export { flushTracker } from "@/services/sync/engine/jobs";
export { deleteAccount, retireOldAccounts } from "@/services/sync/engine/oldAccounts";
export { endSessionFor, endsSession } from "@/services/sync/engine/sessionEnd";
export { hasUnreceivedData } from "@/services/sync/engine/status";
export { rememberDeparture, sendDeparture, signDeparture } from "@/services/sync/keys/departures";
export { startJoin } from "@/services/sync/keys/joins";
export { forgetKey, newestKey, writingKey } from "@/services/sync/keys/keyring";
export { effectiveChanges } from "@/services/sync/keys/membership";
export { changeKey, syncMembers } from "@/services/sync/keys/rotation";
export { publishOnce, refreshAccess, withSigningLock } from "@/services/sync/keys/statements";
export { bringTracker } from "@/services/sync/recovery/bringTracker";
export { formerLabelsOf } from "@/services/sync/recovery/formerMembers";
export { moveTracker } from "@/services/sync/recovery/moveTracker";
export { removeSharedTracker } from "@/services/sync/recovery/takeOut";
