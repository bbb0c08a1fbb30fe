import { useEffect, useEffectEvent, useRef, useState } from "react";
import { LIMITS } from "@/constants/limits";
import { useAppContext } from "@/hooks/useAppContext";
import { requestCamera } from "@/services/device/camera";
import { discardPicked, toJpeg } from "@/services/device/jpeg";
import { choosePhotos, pendingPhotos, takePhoto } from "@/services/device/photoPicker";
import type { PhotoDraft } from "@/services/logging/entries";
import { type IntakeFailure, storePictures } from "@/services/photos/intake";
import { holdFiles } from "@/services/photos/sweep";

export interface PhotoIntakeOptions {
  value: PhotoDraft[];
  onChange: (photos: PhotoDraft[]) => void;
  readOnly?: boolean;
  /** Awaited before a system screen opens, behind which Android may end the app. */
  onBeforeCamera?: () => unknown;
  /** True while picked photos are being stored. Saving then would leave them out. */
  onBusyChange?: (isBusy: boolean) => void;
}

/** Takes photos from the camera or the library into an entry's draft. */
export function usePhotoIntake(options: PhotoIntakeOptions) {
  const ctx = useAppContext();
  const [isBusy, setBusy] = useState(false);
  const [trouble, setTrouble] = useState<IntakeFailure | "denied" | "missing" | null>(null);
  // The user can go on editing while photos are stored.
  const latest = useRef(options);
  useEffect(() => {
    latest.current = options;
  });

  const { value } = options;
  useEffect(() => {
    const names = value.flatMap(({ localPath }) => localPath ?? []);
    return holdFiles(ctx, names);
  }, [ctx, value]);

  const room = () => LIMITS.photosPerEntry - latest.current.value.length;

  async function keep(uris: string[]) {
    if (uris.length === 0) return;
    setBusy(true);
    latest.current.onBusyChange?.(true);
    const kept = await storePictures(ctx, uris, room(), { toJpeg, discard: discardPicked });
    if (kept.photos.length > 0) latest.current.onChange([...latest.current.value, ...kept.photos]);
    setTrouble(kept.trouble);
    setBusy(false);
    latest.current.onBusyChange?.(false);
  }

  async function add(source: "camera" | "library") {
    setTrouble(null);
    const access = source === "camera" ? await requestCamera() : "granted";
    if (access !== "granted") return setTrouble(access);
    try {
      await options.onBeforeCamera?.();
      await keep(await (source === "camera" ? takePhoto() : choosePhotos(room())));
    } catch {
      setTrouble(source === "camera" ? "missing" : "notPicture");
    }
  }

  const drop = (id: string) =>
    latest.current.onChange(latest.current.value.filter((photo) => photo.id !== id));

  const takePending = useEffectEvent(() => {
    if (!options.readOnly) pendingPhotos().then(keep, () => {});
  });
  useEffect(() => takePending(), []);

  return { add, drop, isBusy, trouble };
}
