// Backup files are too large for memory, so they are written and read in pieces.
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { ByteSource } from "@/services/backup/encryption";
import { deleteIfPresent, detectFullDisk } from "@/services/device/files";
import { withSystemScreen } from "@/services/device/systemScreen";

export interface MadeFile {
  size: number;
  /** Gives the file to the user. Resolves to false where the system does not say if it was kept. */
  handOver(): Promise<boolean>;
}

export interface PickedFile extends ByteSource {
  name: string;
  /** Deletes the app's copy of it. */
  release(): void;
}

/** Android's chosen app may read the file long after the sheet closes, so `sweepCache` deletes it. */
export async function makeFile(name: string, chunks: AsyncIterable<Uint8Array>): Promise<MadeFile> {
  const folder = new Directory(Paths.cache, "backups");
  const file = new File(folder, name);
  try {
    deleteIfPresent(folder);
    file.create({ intermediates: true });
    const handle = file.open(FileMode.WriteOnly);
    try {
      for await (const chunk of chunks) handle.writeBytes(chunk);
    } finally {
      handle.close();
    }
  } catch (error) {
    const named = detectFullDisk(error);
    deleteIfPresent(folder);
    throw named;
  }
  return {
    size: file.size,
    async handOver() {
      const type = { mimeType: "application/octet-stream", UTI: "public.data" };
      await withSystemScreen(() => shareAsync(file.uri, type));
      return false;
    },
  };
}

/** Null if the user chose nothing. */
export async function pickFile(): Promise<PickedFile | null> {
  const picked = await withSystemScreen(() => getDocumentAsync({ copyToCacheDirectory: true }));
  const asset = picked.assets?.[0];
  if (!asset) return null;
  const copy = new File(asset.uri);
  return {
    name: asset.name,
    size: copy.size,
    async read(offset, length) {
      const handle = copy.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
    release: () => deleteIfPresent(copy),
  };
}
