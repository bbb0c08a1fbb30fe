import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { PhotoViewer } from "@/components/photos/PhotoViewer";
import { Thumbnail } from "@/components/photos/Thumbnail";
import { Button } from "@/components/ui/Button";
import { CameraNotice } from "@/components/ui/CameraNotice";
import { Labelled } from "@/components/ui/Labelled";
import { SPACE, useAppTheme } from "@/components/ui/theme";
import { LIMITS } from "@/constants/limits";
import { type PhotoIntakeOptions, usePhotoIntake } from "@/hooks/usePhotoIntake";
import { useShownPhotos } from "@/hooks/useShownPhotos";
import { THUMBNAIL_SIZE } from "@/services/photos/size";
import { choose, confirm } from "@/stores/dialogs";

interface Props extends PhotoIntakeOptions {
  trackerId: string;
}

/** An entry's photos: thumbnails that open a full view, and the button that adds more. */
export function PhotoField({ trackerId, ...options }: Props) {
  const { value, readOnly } = options;
  const { t } = useTranslation("photos");
  const { colors } = useAppTheme();
  const { add, drop, isBusy, trouble } = usePhotoIntake(options);
  const [openId, setOpenId] = useState<string | null>(null);
  const photos = useShownPhotos(trackerId, value, openId);
  if (readOnly && value.length === 0) return null;

  const max = LIMITS.photosPerEntry;
  const isFull = value.length >= max;
  const isCameraTrouble = trouble === "denied" || trouble === "missing";

  async function askSource() {
    const source = await choose({
      title: t("add"),
      choices: [
        { value: "camera", label: t("camera"), icon: "camera-outline" },
        { value: "library", label: t("library"), icon: "image-multiple-outline" },
      ],
    });
    if (source) await add(source);
  }

  async function remove(id: string) {
    // One dialog at a time, so the view closes for the question.
    setOpenId(null);
    const isSure = await confirm({
      title: t("removeTitle"),
      message: t("removeMessage"),
      confirmLabel: t("removeConfirm"),
      destructive: true,
    });
    if (isSure) drop(id);
    else setOpenId(id);
  }

  return (
    <Labelled
      label={t("title")}
      hint={isFull && !readOnly ? t("trouble.tooMany", { max }) : undefined}
      error={trouble && !isCameraTrouble ? t(`trouble.${trouble}`, { max }) : undefined}
    >
      {(photos.length > 0 || isBusy) && (
        <View style={styles.grid}>
          {photos.map((photo, index) => (
            <Thumbnail
              key={photo.id}
              photo={photo}
              label={t("position", { number: index + 1, total: photos.length })}
              onPress={() => setOpenId(photo.id)}
            />
          ))}
          {isBusy && (
            <ActivityIndicator
              aria-label={t("adding")}
              color={colors.primary}
              style={styles.busy}
            />
          )}
        </View>
      )}
      {isCameraTrouble && <CameraNotice access={trouble} otherwise={t("withoutCamera")} />}
      {!readOnly && !isFull && (
        <Button
          mode="outlined"
          icon="camera-plus-outline"
          label={t("add")}
          disabled={isBusy}
          onPress={askSource}
          style={styles.add}
        />
      )}
      {openId && (
        <PhotoViewer
          photos={photos}
          openId={openId}
          onOpen={setOpenId}
          onRemove={readOnly ? undefined : remove}
        />
      )}
    </Labelled>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm, paddingBottom: SPACE.xs },
  busy: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE },
  add: { alignSelf: "flex-start" },
});
