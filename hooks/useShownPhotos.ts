import { toBase64 } from "@exodus/bytes/base64.js";
import { useEffect, useState } from "react";
import { findPhotoFiles } from "@/db/photoFiles";
import { useAppContext } from "@/hooks/useAppContext";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { usePhotoFirst } from "@/hooks/usePhotoFirst";
import type { PhotoDraft } from "@/services/logging/entries";
import { readPhoto } from "@/services/photos/photoFiles";

export type ShownPhoto = { id: string } & (
  | { state: "shown"; uri: string }
  | { state: "opening" | "notFetched" | "unreadable" }
);

/**
 * Decrypts photos one after another, into memory only, starting with the one that is open.
 * One still to be fetched shows when it is.
 */
export function useShownPhotos(
  trackerId: string,
  drafts: PhotoDraft[],
  openId: string | null,
): ShownPhoto[] {
  const ctx = useAppContext();
  const awaited = drafts.filter(({ localPath }) => !localPath).map(({ id }) => id);
  const fetched = useLiveQuery(
    (session) => findPhotoFiles(session, trackerId, awaited),
    { trackerId },
    awaited,
  );
  const [uris, setUris] = useState<Record<string, string | null>>({});
  const photos = drafts.map(({ id, localPath }) => ({ id, file: localPath ?? fetched?.get(id) }));
  const queue = [...photos.filter(({ id }) => id === openId), ...photos];
  const next = queue.find(({ file }) => file && uris[file] === undefined)?.file;
  usePhotoFirst(trackerId, queue.find(({ file }) => !file)?.id);

  useEffect(() => {
    if (!next) return;
    void readPhoto(ctx, next)
      .catch(() => null)
      .then((bytes) => {
        const uri = bytes && `data:image/jpeg;base64,${toBase64(bytes)}`;
        setUris((known) => ({ ...known, [next]: uri }));
      });
  }, [ctx, next]);

  return photos.map(({ id, file }) => {
    if (!file) return { id, state: "notFetched" };
    const uri = uris[file];
    return uri
      ? { id, state: "shown", uri }
      : { id, state: uri === null ? "unreadable" : "opening" };
  });
}
