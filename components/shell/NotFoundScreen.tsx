import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { FullPage } from "@/components/shell/FullPage";
import { EmptyState } from "@/components/ui/EmptyState";

export function NotFoundScreen() {
  const { t } = useTranslation("shell");
  return (
    <FullPage>
      <EmptyState
        icon="map-marker-question-outline"
        title={t("notFound.title")}
        message={t("notFound.message")}
        action={{ label: t("notFound.home"), onPress: () => router.dismissTo("/") }}
      />
    </FullPage>
  );
}
