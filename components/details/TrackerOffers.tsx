import { router } from "expo-router";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { OfferCard } from "@/components/details/OfferCard";
import { UpgradeCard } from "@/components/details/UpgradeCard";
import type { TrackerWithFields } from "@/constants/model";
import { useAppContext } from "@/hooks/useAppContext";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { useAttempt } from "@/hooks/useProblemText";
import { deviceRegion } from "@/services/device/region";
import { canManage } from "@/services/trackers/access";
import { detailField, detailsOf } from "@/services/trackers/details";
import { dismissedOffers, dismissOffer, type Offer } from "@/services/trackers/offers";
import { upgradeOf, upgradeTracker } from "@/services/trackers/upgrade";
import { showSnackbar } from "@/stores/snackbar";
import { firstFew } from "@/utils/firstFew";

export const useDismissedOffers = (trackerId: string) =>
  useLiveQuery((session) => dismissedOffers(session, trackerId), {
    sharedAs: `offers/${trackerId}`,
  });

function OwnerOffers({ tracker }: { tracker: TrackerWithFields }) {
  const { t, i18n } = useTranslation("builder");
  const ctx = useAppContext();
  const attempt = useAttempt();
  const { id } = tracker;
  const dismissed = useDismissedOffers(id);
  const mayOfferUpgrade = dismissed?.includes("upgrade") === false;
  const upgrade = useMemo(
    () => mayOfferUpgrade && upgradeOf(tracker, deviceRegion()),
    [mayOfferUpgrade, tracker],
  );
  if (!dismissed) return null;

  const dismiss = (offer: Offer) => ({
    label: t(`${offer}.dismiss`),
    onPress: async () => {
      const isDone = await attempt(dismissOffer(ctx, id, offer).then(() => true));
      if (isDone) showSnackbar(t(`${offer}.later`));
    },
  });

  async function takeUpgrade() {
    const isDone = await attempt(upgradeTracker(ctx, id, deviceRegion()).then(() => true));
    if (isDone) showSnackbar(t("upgrade.done"));
  }

  // One card at a time, so that the history stays in sight.
  if (upgrade) {
    return <UpgradeCard upgrade={upgrade} onPress={takeUpgrade} dismiss={dismiss("upgrade")} />;
  }
  const details = detailsOf(tracker);
  if (details.length === 0 || tracker.details || dismissed.includes("details")) return null;
  return (
    <OfferCard
      icon="card-account-details-outline"
      label={t("details.add")}
      detail={firstFew(details.map((detail) => detailField(tracker, detail, i18n.language).label))}
      onPress={() => router.navigate(`/tracker/${id}/details`)}
      dismiss={dismiss("details")}
    />
  );
}

/** Offers the owner the template's new fields, and after that asks for the tracker's details. */
export function TrackerOffers({ tracker }: { tracker: TrackerWithFields }) {
  return canManage(tracker) ? <OwnerOffers tracker={tracker} /> : null;
}
