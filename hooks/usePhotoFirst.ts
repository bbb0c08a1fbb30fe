import { useEffect } from "react";
import { useSync } from "@/stores/sync";

/** Fetches a photo that is on screen ahead of those that sync is working through. */
export function usePhotoFirst(trackerId: string, photoId: string | undefined): void {
  const engine = useSync((sync) => sync.running?.engine);
  useEffect(() => {
    // If this fails, sync still fetches the photo later.
    if (photoId) engine?.fetchPhoto(trackerId, photoId).catch(() => {});
  }, [engine, trackerId, photoId]);
}
