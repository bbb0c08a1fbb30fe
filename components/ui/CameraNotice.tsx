import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui/Notice";
import { type CameraAccess, openPermissionSettings } from "@/services/device/camera";

interface Props {
  access: Exclude<CameraAccess, "granted">;
  /** What the user can do without the camera. */
  otherwise: string;
}

/** Says why the camera did not open, and how to allow it. */
export function CameraNotice({ access, otherwise }: Props) {
  const { t } = useTranslation("photos");
  const remedy = t(openPermissionSettings ? "access.allowOnPhone" : "access.allowInBrowser");
  const isDenied = access === "denied";
  return (
    <Notice
      kind="warning"
      icon="camera-off-outline"
      title={t(`access.${access}`)}
      message={isDenied ? `${remedy} ${otherwise}` : otherwise}
      action={
        isDenied && openPermissionSettings
          ? { label: t("access.openSettings"), onPress: openPermissionSettings }
          : undefined
      }
    />
  );
}
