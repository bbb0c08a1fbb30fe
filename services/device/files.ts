import { Directory, File, Paths } from "expo-file-system";
import { StorageError } from "@/db/storageError";
import type { FileStore } from "@/services/context";
import { HOUR } from "@/utils/time";

// Only names are stored anywhere: an iOS app's container moves with each update.
const folder = () => new Directory(Paths.document, "files");

/** Where expo-sqlite keeps a database, with its `-wal` and `-shm`, on both platforms. */
export const databaseFolder = () => new Directory(Paths.document, "SQLite");

export function deleteIfPresent(item: File | Directory): void {
  if (item.exists) item.delete();
}

const LOW_SPACE_BYTES = 1024 * 1024;

/**
 * The system reports a full disk in the user's language or as a plain I/O error, so this checks the
 * free space itself.
 */
export function detectFullDisk(error: unknown, bytesWanted = 0): unknown {
  const isFull = Paths.availableDiskSpace < bytesWanted + LOW_SPACE_BYTES;
  return isFull ? new StorageError("full", String(error)) : error;
}

export const files: FileStore = {
  async read(name) {
    const file = new File(folder(), name);
    return file.exists ? file.bytes() : null;
  },
  async write(name, bytes) {
    const file = new File(folder(), name);
    try {
      file.create({ intermediates: true, overwrite: true });
      file.write(bytes);
      // Android writes what fits, and reports nothing.
      if (file.size !== bytes.length) throw new Error("The file was cut short");
    } catch (error) {
      deleteIfPresent(file);
      throw detectFullDisk(error, bytes.length);
    }
  },
  delete: async (name) => deleteIfPresent(new File(folder(), name)),
  list: async () =>
    folder().exists
      ? folder()
          .list()
          .map((file) => file.name)
      : [],
};

/** Also the cache, where pickers and the share sheet leave plain copies. */
export async function eraseFiles(): Promise<void> {
  deleteIfPresent(folder());
  for (const item of Paths.cache.list()) {
    try {
      item.delete();
    } catch {
      // The system keeps folders of its own here, which an app may not remove.
    }
  }
}

const PLAIN_COPY_FOLDERS = [
  "exports",
  "backups",
  "DocumentPicker",
  "ImagePicker",
  "ImageManipulator",
];

/**
 * Deletes the plain copies that an export or a crash left behind. A recent one may be a photo
 * that Android is still to hand over, or a file that another app is reading.
 */
export async function sweepCache(now: number): Promise<void> {
  for (const name of PLAIN_COPY_FOLDERS) {
    const copies = new Directory(Paths.cache, name);
    for (const copy of copies.exists ? copies.list() : []) {
      if ((copy.info().modificationTime ?? 0) < now - HOUR) copy.delete();
    }
  }
}
