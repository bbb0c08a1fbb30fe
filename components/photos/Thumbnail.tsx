import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { RADIUS, useAppTheme } from "@/components/ui/theme";
import type { ShownPhoto } from "@/hooks/useShownPhotos";
import { THUMBNAIL_SIZE } from "@/services/photos/size";

const ICONS = {
  opening: "image-outline",
  notFetched: "cloud-download-outline",
  unreadable: "image-broken-variant",
};

interface Props {
  photo: ShownPhoto;
  label: string;
  onPress: () => void;
}

export function Thumbnail({ photo, label, onPress }: Props) {
  const { t } = useTranslation("photos");
  const { colors } = useAppTheme();
  return (
    <Touchable
      aria-label={photo.state === "shown" ? label : `${label}. ${t(`state.${photo.state}`)}`}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: colors.surfaceVariant }]}
    >
      {photo.state === "shown" ? (
        // Any other cache policy would write the decrypted picture to disk.
        <Image
          source={photo.thumbnailUri}
          cachePolicy="memory"
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={ICONS[photo.state]} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.field,
    overflow: "hidden",
  },
});
