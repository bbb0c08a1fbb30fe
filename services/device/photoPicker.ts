import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
} from "expo-image-picker";
import { onErrand } from "@/services/device/errands";

const urisOf = ({ assets }: ImagePickerResult) => assets?.map(({ uri }) => uri) ?? [];

// Each gives the addresses of plain copies, for `toJpeg` to use up. Quality 1 skips a re-encoding.

export const takePhoto = async (): Promise<string[]> =>
  urisOf(await onErrand(() => launchCameraAsync({ mediaTypes: "images", quality: 1 })));

/** The system's picker needs no permission: the app sees only what the user picks. */
export const choosePhotos = async (selectionLimit: number): Promise<string[]> =>
  urisOf(
    await onErrand(() =>
      launchImageLibraryAsync({
        mediaTypes: "images",
        quality: 1,
        allowsMultipleSelection: selectionLimit > 1,
        selectionLimit,
      }),
    ),
  );

/** Android may end the app while the camera is open, and hands the photo over afterwards. */
export async function pendingPhotos(): Promise<string[]> {
  const result = await getPendingResultAsync();
  return result && "assets" in result ? urisOf(result) : [];
}
