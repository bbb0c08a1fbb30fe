import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { RowGroup } from "@/components/ui/Card";
import { Row } from "@/components/ui/Row";

export function CompareLink({ trackerId }: { trackerId: string }) {
  const { t } = useTranslation("compare");
  return (
    <RowGroup>
      <Row
        icon="set-center"
        label={t("title")}
        detail={t("about")}
        onPress={() => router.navigate(`/tracker/${trackerId}/compare`)}
      />
    </RowGroup>
  );
}
