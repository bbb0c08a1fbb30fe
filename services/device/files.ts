import { Directory, File, Paths } from "expo-file-system";
import type { FileStore } from "@/services/context";

// Only names are stored anywhere: an iOS app's container moves with each update.
const folder = () => new Directory(Paths.document, "files");

export function deleteIfPresent(item: File | Directory): void {
  if (item.exists) item.delete();
}

export const files: FileStore = {
  async read(name) {
    const file = new File(folder(), name);
    return file.exists ? file.bytes() : null;
  },
  async write(name, bytes) {
    const file = new File(folder(), name);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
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
