// Zooming needs a megabyte of gesture and animation code, which no other screen of the web app does.
import { Image } from "expo-image";
import { lazy, Suspense } from "react";
import { StyleSheet } from "react-native";
import type { ZoomableImageProps } from "@/components/photos/ZoomableImage";

function StillImage({ uri, label }: ZoomableImageProps) {
  return (
    <Image
      source={uri}
      contentFit="contain"
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
    />
  );
}

const ZoomableImage = lazy(() =>
  import("@/components/photos/ZoomableImage").then(
    (loaded) => ({ default: loaded.ZoomableImage }),
    // The network went before the browser had kept all of the app's files.
    () => ({ default: StillImage }),
  ),
);

export function FullImage(props: ZoomableImageProps) {
  return (
    <Suspense fallback={<StillImage {...props} />}>
      <ZoomableImage {...props} />
    </Suspense>
  );
}
