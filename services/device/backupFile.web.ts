import { getDocumentAsync } from "expo-document-picker";
import { StorageError } from "@/db/storageError";
import type { MadeFile, PickedFile } from "@/services/device/backupFile";
import { MINUTE } from "@/utils/time";

/** A browser keeps blobs outside the page's memory, and on disk once they are large. */
export async function makeFile(name: string, chunks: AsyncIterable<Uint8Array>): Promise<MadeFile> {
  const pieces: Blob[] = [];
  for await (const chunk of chunks) pieces.push(new Blob([chunk as Uint8Array<ArrayBuffer>]));
  const file = new Blob(pieces, { type: "application/octet-stream" });
  // A blob that found no room fails only when it is read.
  await file
    .slice(-1)
    .arrayBuffer()
    .catch(() => {
      throw new StorageError("full", "No space for the backup");
    });
  return {
    size: file.size,
    async handOver() {
      const href = URL.createObjectURL(file);
      Object.assign(document.createElement("a"), { href, download: name }).click();
      setTimeout(() => URL.revokeObjectURL(href), MINUTE);
      return true;
    },
  };
}

export async function pickFile(): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset?.file) return null;
  const { name, file, uri } = asset;
  URL.revokeObjectURL(uri);
  return {
    name,
    size: file.size,
    read: async (offset, length) =>
      new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    release() {},
  };
}
