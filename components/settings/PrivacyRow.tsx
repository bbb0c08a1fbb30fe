import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { Points } from "@/components/account/Points";
import { ExpandingRow } from "@/components/ui/Row";

const POINTS = [
  { name: Platform.OS === "web" ? "browser" : "phone", icon: "database-lock-outline" },
  { name: "sync", icon: "cloud-lock-outline" },
  { name: "noTracking", icon: "eye-off-outline" },
  ...(Platform.OS === "android" ? ([{ name: "scanner", icon: "qrcode-scan" }] as const) : []),
] as const;

export function PrivacyRow() {
  const { t } = useTranslation("settings");
  return (
    <ExpandingRow icon="shield-check-outline" label={t("privacy.title")}>
      <Points points={POINTS.map(({ name, icon }) => ({ icon, text: t(`privacy.${name}`) }))} />
    </ExpandingRow>
  );
}
