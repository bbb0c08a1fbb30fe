// Forwards to the new location until its importers have moved.

export {
  accountSetting,
  lastSyncSetting,
  storedDeviceKey,
  storedSeed,
} from "@/services/accountStore";
