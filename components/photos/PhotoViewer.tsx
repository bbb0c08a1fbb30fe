import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button, IconButton } from "@/components/ui/Button";
import { Overlay } from "@/components/ui/Overlay";
import { Heading, Text } from "@/components/ui/Text";
import { SPACE, useAppTheme } from "@/components/ui/theme";
import type { ShownPhoto } from "@/hooks/useShownPhotos";

interface Props {
  photos: ShownPhoto[];
  openId: string;
  /** Null closes the view. */
  onOpen: (id: string | null) => void;
  onRemove?: (id: string) => void;
}

export function PhotoViewer({ photos, openId, onOpen, onRemove }: Props) {
  const { t } = useTranslation(["photos", "common"]);
  const { colors } = useAppTheme();
  const { top, bottom } = useSafeAreaInsets();
  const index = photos.findIndex(({ id }) => id === openId);
  const photo = photos[index];
  if (!photo) return null;

  const title = t("position", { number: index + 1, total: photos.length });
  const step = (icon: string, label: string, to?: ShownPhoto) =>
    photos.length > 1 && (
      <IconButton
        tonal
        icon={icon}
        label={label}
        disabled={!to}
        onPress={() => to && onOpen(to.id)}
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
          <Heading variant="title">{title}</Heading>
        </View>
        <View style={styles.stage}>
          {photo.state === "shown" ? (
            <Image
              source={photo.uri}
              cachePolicy="memory"
              contentFit="contain"
              accessibilityLabel={title}
              style={styles.fill}
            />
          ) : (
            <Text tone="muted" center style={styles.note}>
              {t(`state.${photo.state}`)}
            </Text>
          )}
        </View>
        <View style={styles.footer}>
          {step("chevron-left", t("previous"), photos[index - 1])}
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
          {step("chevron-right", t("next"), photos[index + 1])}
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
