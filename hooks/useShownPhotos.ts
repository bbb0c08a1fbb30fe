import { useEffect, useState } from "react";
import { findPhotoFiles } from "@/db/photoFiles";
import { useAppContext } from "@/hooks/useAppContext";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { usePhotoFirst } from "@/hooks/usePhotoFirst";
import { toJpeg } from "@/services/device/jpeg";
import type { PhotoDraft } from "@/services/logging/entries";
import { readPhoto } from "@/services/photos/photoFiles";
import { jpegUri, readThumbnail } from "@/services/photos/thumbnails";

/** `uri` holds the thumbnail until the photo has been opened and decrypted. */
export type ShownPhoto = { id: string } & (
  | { state: "shown"; uri: string; thumbnailUri: string }
  | { state: "opening" | "notFetched" | "unreadable" }
);

/** Decrypts files one after another, into memory only. One that cannot be read gives null. */
function useDecrypted(wanted: ({ file?: string } | undefined)[], size: "thumbnail" | "full") {
  const ctx = useAppContext();
  const [uris, setUris] = useState<Record<string, string | null>>({});
  const next = wanted.find((photo) => photo?.file && uris[photo.file] === undefined)?.file;
  useEffect(() => {
    if (!next) return;
    void (size === "full" ? readPhoto(ctx, next) : readThumbnail(ctx, next, toJpeg))
      .catch(() => null)
      .then((bytes) => {
        const uri = bytes && jpegUri(bytes);
        setUris((known) => ({ ...known, [next]: uri }));
      });
  }, [ctx, next, size]);
  return uris;
}

/**
 * Every photo's thumbnail, and in full the one that is open and those beside it. One still to be
 * fetched shows when it is.
 */
export function useShownPhotos(
  trackerId: string,
  drafts: PhotoDraft[],
  openId: string | null,
): ShownPhoto[] {
  const awaited = drafts.filter(({ localPath }) => !localPath).map(({ id }) => id);
  const fetched = useLiveQuery(
    async (session) =>
      awaited.length > 0 ? findPhotoFiles(session, trackerId, awaited) : undefined,
    { trackerId },
    awaited,
  );
  const photos = drafts.map(({ id, localPath }) => ({ id, file: localPath ?? fetched?.get(id) }));
  const queue = [...photos.filter(({ id }) => id === openId), ...photos];
  usePhotoFirst(trackerId, queue.find(({ file }) => !file)?.id);
  const open = photos.findIndex(({ id }) => id === openId);
  const near = open < 0 ? [] : [photos[open], photos[open + 1], photos[open - 1]];
  const thumbnails = useDecrypted(queue, "thumbnail");
  const inFull = useDecrypted(near, "full");

  return photos.map(({ id, file }) => {
    if (!file) return { id, state: "notFetched" };
    const [thumbnailUri, uri] = [thumbnails[file], inFull[file]];
    if (thumbnailUri === null || uri === null) return { id, state: "unreadable" };
    if (!thumbnailUri) return { id, state: "opening" };
    return { id, state: "shown", thumbnailUri, uri: uri ?? thumbnailUri };
  });
}
