import { asStorageError, type StorageFault } from "@/db/storageError";

export type StartupCause =
  | StorageFault
  | "otherTab"
  | "plainHttp"
  | "noStorage"
  | "noCipher"
  | "keyUnreadable"
  | "keyMissing"
  /** The secure store has lost the keys, and the recovery words can bring them back. */
  | "wordsNeeded";

/** Why the stored data cannot be opened. It is left exactly as it was found. */
export class StartupFailure extends Error {
  constructor(readonly reason: StartupCause) {
    super(reason);
    this.name = "StartupFailure";
  }
}

export const startupCauseOf = (error: unknown): StartupCause =>
  error instanceof StartupFailure ? error.reason : asStorageError(error).fault;
