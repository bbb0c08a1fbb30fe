import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FullImage } from "@/components/photos/FullImage";
import type { ZoomControls } from "@/components/photos/ZoomableImage";
import { Button, IconButton } from "@/components/ui/Button";
import { Overlay } from "@/components/ui/Overlay";
import { Heading, Text } from "@/components/ui/Text";
import { SPACE, useAppTheme } from "@/components/ui/theme";
import { useArrowKeys } from "@/hooks/useArrowKeys";
import type { ShownPhoto } from "@/hooks/useShownPhotos";

interface Props {
  photos: ShownPhoto[];
  openId: string;
  /** Null closes the view. */
  onOpen: (id: string | null) => void;
  onRemove?: (id: string) => void;
}

const ZOOM_STEP = 1.6;
const KEY_STEP = 60;

export function PhotoViewer({ photos, openId, onOpen, onRemove }: Props) {
  const { t } = useTranslation(["photos", "common"]);
  const { colors } = useAppTheme();
  const { top, bottom } = useSafeAreaInsets();
  const index = photos.findIndex(({ id }) => id === openId);
  const photo = photos[index];
  const zoom = useRef<ZoomControls>(null);
  function turn(by: number) {
    const to = photos[index + by];
    if (to) onOpen(to.id);
  }
  useArrowKeys(({ x, y }) => zoom.current?.move({ x: -x * KEY_STEP, y: -y * KEY_STEP }) || turn(x));
  if (!photo) return null;

  const title = t("position", { number: index + 1, total: photos.length });
  const step = (icon: string, label: string, by: number) =>
    photos.length > 1 && (
      <IconButton
        tonal
        icon={icon}
        label={label}
        disabled={!photos[index + by]}
        onPress={() => turn(by)}
      />
    );

  return (
    <Overlay label={title} onDismiss={() => onOpen(null)}>
      <View
        style={[
          styles.fill,
          { backgroundColor: colors.background, paddingTop: top, paddingBottom: bottom },
        ]}
      >
        <View style={styles.header}>
          <IconButton icon="close" label={t("common:close")} onPress={() => onOpen(null)} />
          <Heading variant="title" style={styles.fill}>
            {title}
          </Heading>
          <IconButton
            icon="magnify-minus-outline"
            label={t("zoomOut")}
            onPress={() => zoom.current?.zoom(1 / ZOOM_STEP)}
          />
          <IconButton
            icon="magnify-plus-outline"
            label={t("zoomIn")}
            onPress={() => zoom.current?.zoom(ZOOM_STEP)}
          />
        </View>
        <View style={styles.stage}>
          {photo.state === "shown" ? (
            <FullImage key={photo.id} ref={zoom} uri={photo.uri} label={title} onSwipe={turn} />
          ) : (
            <Text tone="muted" center style={styles.note}>
              {t(`state.${photo.state}`)}
            </Text>
          )}
        </View>
        <View style={styles.footer}>
          {step("chevron-left", t("previous"), -1)}
          <View style={styles.middle}>
            {onRemove && (
              <Button
                mode="text"
                destructive
                icon="delete-outline"
                label={t("remove")}
                onPress={() => onRemove(photo.id)}
              />
            )}
          </View>
          {step("chevron-right", t("next"), 1)}
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { flexDirection: "row", alignItems: "center", gap: SPACE.xs, padding: SPACE.xs },
  stage: { flex: 1, justifyContent: "center" },
  note: { padding: SPACE.xl },
  footer: { flexDirection: "row", alignItems: "center", padding: SPACE.lg },
  middle: { flex: 1, alignItems: "center" },
});
