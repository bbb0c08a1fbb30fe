import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import type { Tracker } from "@/constants/model";
import { useArchiveActions, useIsArchived } from "@/hooks/useArchive";
import { goalsHref } from "@/hooks/useGoals";

/** Two items for a tracker's menu. Every role has both. */
export function useGoalAndArchiveItems(tracker: Tracker) {
  const { t } = useTranslation("goals");
  const isArchived = useIsArchived(tracker.id);
  const { archive, showOnHome } = useArchiveActions(tracker);
  const archiveAndLeave = async () => (await archive()) && router.dismissTo("/");
  return {
    goalsItem: {
      icon: "bullseye-arrow",
      label: t("title"),
      onPress: () => router.navigate(goalsHref(tracker.id)),
    },
    archiveItem: isArchived
      ? { icon: "archive-arrow-up-outline", label: t("archive.undo"), onPress: showOnHome }
      : { icon: "archive-outline", label: t("archive.action"), onPress: archiveAndLeave },
  };
}
