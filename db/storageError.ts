export type StorageFault = "full" | "damaged" | "newerVersion" | "failed";

/** A database fault. Its message is SQLite's own, which never quotes a bound value. */
export class StorageError extends Error {
  constructor(
    readonly fault: StorageFault,
    message: string,
  ) {
    super(message);
    this.name = "StorageError";
  }
}

export function asStorageError(error: unknown): StorageError {
  if (error instanceof StorageError) return error;
  const message = String(error);
  if (/disk is full|quota|no space/i.test(message)) return new StorageError("full", message);
  if (/malformed|not a database/i.test(message)) return new StorageError("damaged", message);
  return new StorageError("failed", message);
}
