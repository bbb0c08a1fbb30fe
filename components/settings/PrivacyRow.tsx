import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { ExpandingRow } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";

const POINTS = [
  Platform.OS === "web" ? "browser" : "phone",
  "sync",
  "noTracking",
  ...(Platform.OS === "android" ? (["scanner"] as const) : []),
] as const;

export function PrivacyRow() {
  const { t } = useTranslation("settings");
  return (
    <ExpandingRow icon="shield-check-outline" label={t("privacy.title")}>
      {POINTS.map((point) => (
        <Text key={point} variant="small" tone="muted">
          {t(`privacy.${point}`)}
        </Text>
      ))}
    </ExpandingRow>
  );
}
