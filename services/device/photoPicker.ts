import { Directory, File, Paths } from "expo-file-system";
import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
} from "expo-image-picker";
import { Platform } from "react-native";
import { withSystemScreen } from "@/services/device/systemScreen";

const urisOf = ({ assets }: ImagePickerResult) => assets?.map(({ uri }) => uri) ?? [];

// Each function returns the URIs of unencrypted copies, which the caller deletes after `toJpeg`.
// Quality 1 skips a re-encoding.

export const takePhoto = async (): Promise<string[]> =>
  urisOf(await withSystemScreen(() => launchCameraAsync({ mediaTypes: "images", quality: 1 })));

/** The system's picker needs no permission: the app sees only what the user picks. */
export const choosePhotos = async (selectionLimit: number): Promise<string[]> =>
  urisOf(
    await withSystemScreen(() =>
      launchImageLibraryAsync({
        mediaTypes: "images",
        quality: 1,
        allowsMultipleSelection: selectionLimit > 1,
        selectionLimit,
      }),
    ),
  );

/**
 * What was picked while Android ended the app or its activity. The library keeps a result only if
 * the activity was destroyed in an orderly way. After a kill, the camera's file is all that is left.
 */
export async function pendingPhotos(): Promise<string[]> {
  if (Platform.OS !== "android") return [];
  const result = await getPendingResultAsync();
  const folder = new Directory(Paths.cache, "ImagePicker");
  const files = (folder.exists ? folder.list() : []).filter((item) => item instanceof File);
  // A camera that was cancelled leaves an empty file.
  if (!result || !("assets" in result))
    return files.filter(({ size }) => size > 0).map(({ uri }) => uri);

  // The result is a copy, so the camera's own file would be found a second time.
  const uris = urisOf(result);
  const names = uris.map((uri) => new File(uri).name);
  for (const file of files) if (!names.includes(file.name)) file.delete();
  return uris;
}
