import { useTranslation } from "react-i18next";
import { OfferCard, type OfferCardProps } from "@/components/details/OfferCard";
import type { Upgrade } from "@/services/trackers/upgrade";
import { firstFew } from "@/utils/firstFew";

type Props = Pick<OfferCardProps, "onPress" | "dismiss"> & { upgrade: Upgrade };

export function UpgradeCard({ upgrade, ...actions }: Props) {
  const { t } = useTranslation("builder");
  return (
    <OfferCard
      icon="playlist-plus"
      label={t("upgrade.action")}
      detail={t("upgrade.detail", { added: firstFew(upgrade.added) })}
      {...actions}
    />
  );
}
