import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { STATUS_ICONS } from "@/components/sync/statusIcons";
import { Row } from "@/components/ui/Row";
import { statusOf, useSync } from "@/stores/sync";

/** Settings' way into Sync & Account. */
export function SyncRow() {
  const { t } = useTranslation("account");
  const status = useSync(statusOf);
  return (
    <Row
      icon={STATUS_ICONS[status]}
      label={t("title")}
      detail={t(`status.${status}`)}
      onPress={() => router.navigate("/account")}
    />
  );
}
