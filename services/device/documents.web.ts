import { getDocumentAsync } from "expo-document-picker";
import type { OutgoingDocument, PickedDocument } from "@/services/device/documents";
import { MINUTE } from "@/utils/time";

export async function pickDocument(maxBytes: number): Promise<PickedDocument | null> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset?.file) return null;
  const { name, file, uri } = asset;
  URL.revokeObjectURL(uri);
  return { name, bytes: file.size > maxBytes ? null : new Uint8Array(await file.arrayBuffer()) };
}

/** A download. The browser makes the name safe for the disk. */
export async function shareDocument({ name, mimeType, parts }: OutgoingDocument) {
  const blobs: Blob[] = [];
  for await (const part of parts) blobs.push(new Blob([part as BlobPart]));
  const href = URL.createObjectURL(new Blob(blobs, { type: mimeType }));
  Object.assign(document.createElement("a"), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE);
}

/** A download leaves no copy with the app. */
export function discardShared(): void {}
