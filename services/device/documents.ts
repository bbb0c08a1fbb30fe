import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { StorageError } from "@/db/storageError";
import { deleteIfPresent } from "@/services/device/files";
import { withSystemScreen } from "@/services/device/systemScreen";
import { MINUTE } from "@/utils/time";

const MOST_BYTES_PER_CHARACTER = 3;
const ANDROID_READING_TIME = 10 * MINUTE;

const exportsFolder = () => new Directory(Paths.cache, "exports");
let pendingDiscard: ReturnType<typeof setTimeout> | undefined;

/** `bytes` is null for a file over the limit, which is not read. */
export interface PickedDocument {
  name: string;
  bytes: Uint8Array | null;
}

export interface OutgoingDocument {
  name: string;
  mimeType: string;
  /** Apple's name for the type. */
  uti: string;
  parts: Iterable<string | Uint8Array> | AsyncIterable<string>;
}

/** Null if the user chose nothing. Any type is offered: providers label CSV in many ways. */
export async function pickDocument(maxBytes: number): Promise<PickedDocument | null> {
  // On iOS the system's picker has made a copy already, which a second one would leave behind.
  const options = { copyToCacheDirectory: Platform.OS === "android" };
  const asset = (await withSystemScreen(() => getDocumentAsync(options))).assets?.[0];
  if (!asset) return null;
  const copy = new File(asset.uri);
  try {
    return { name: asset.name, bytes: copy.size > maxBytes ? null : await copy.bytes() };
  } finally {
    deleteIfPresent(copy);
  }
}

/**
 * Hands a file to the share sheet. On Android the chosen app may read it well after the sheet
 * has closed, so the plain copy is left for `discardShared`, the next export or `sweepCache`.
 */
export async function shareDocument({ name, mimeType, uti, parts }: OutgoingDocument) {
  clearTimeout(pendingDiscard);
  const folder = exportsFolder();
  deleteIfPresent(folder);
  const file = new File(folder, safeFileName(name));
  file.create({ intermediates: true });
  for await (const part of parts) {
    // On iOS, appending to a full disk raises an exception that ends the app.
    if (Paths.availableDiskSpace < part.length * MOST_BYTES_PER_CHARACTER) {
      throw new StorageError("full", "No space for the export");
    }
    file.write(part, { append: true });
  }
  await withSystemScreen(() => shareAsync(file.uri, { mimeType, UTI: uti }));
}

/** Deletes the plain copy that `shareDocument` made, as soon as the chosen app can do without it. */
export function discardShared(): void {
  const discard = () => deleteIfPresent(exportsFolder());
  if (Platform.OS === "android") pendingDiscard = setTimeout(discard, ANDROID_READING_TIME);
  else discard();
}

const safeFileName = (name: string) => name.replace(/[\p{Cc}/\\:*?"<>|%#[\]^]|^\./gu, "_");
