import { type Href, router } from "expo-router";
import { useTranslation } from "react-i18next";
import { LIMITS } from "@/constants/limits";
import type { StoredTracker } from "@/db/trackers";
import { schedulesHref } from "@/hooks/navigation";
import { useAppContext } from "@/hooks/useAppContext";
import { useGoalAndArchiveItems } from "@/hooks/useGoalAndArchiveItems";
import { useAttempt } from "@/hooks/useProblemText";
import { deleteTrackerWithUndo, restoreTracker } from "@/services/logging/trackerTrash";
import { canLog, canManage } from "@/services/trackers/access";
import { detailsOf } from "@/services/trackers/details";
import { confirm } from "@/stores/dialogs";
import { showSnackbar, useSnackbar } from "@/stores/snackbar";
import type { DayRange } from "@/utils/time";

/** The Tracker screen's menu, less what the user's role forbids. `days` is the date filter. */
export function useTrackerMenu(tracker: StoredTracker, days: DayRange | undefined) {
  const ctx = useAppContext();
  const attempt = useAttempt();
  const { t } = useTranslation(["logging", "common", "builder", "report"]);
  const { id, name } = tracker;
  const { goalsItem, archiveItem } = useGoalAndArchiveItems(tracker);

  async function remove() {
    const message = tracker.shared ? "tracker.deleteSharedMessage" : "tracker.deleteMessage";
    const isSure = await confirm({
      title: t("tracker.deleteTitle", { name }),
      message: t(message, { days: LIMITS.trashDays }),
      confirmLabel: t("common:delete"),
      destructive: true,
    });
    if (!isSure) return;
    router.dismissTo("/");
    const endUndo = await attempt(deleteTrackerWithUndo(ctx, id));
    if (!endUndo) return;
    const undo = { label: t("common:undo"), onPress: () => attempt(restoreTracker(ctx, id)) };
    showSnackbar(t("tracker.deleted", { name }), undo);
    const unsubscribe = useSnackbar.subscribe(() => {
      unsubscribe();
      // Undo hides the snackbar just before it restores, and must come first.
      setTimeout(() => attempt(endUndo()));
    });
  }

  const link = (icon: string, label: string, href: Href) => ({
    icon,
    label,
    onPress: () => router.navigate(href),
  });
  const exportHref = { pathname: `/tracker/${id}/export`, params: { ...days } };
  return [
    canManage(tracker) && link("pencil-outline", t("tracker.edit"), `/builder?trackerId=${id}`),
    canLog(tracker) && link("tune", t("buttons.title"), `/tracker/${id}/buttons`),
    detailsOf(tracker).length > 0 &&
      link("card-account-details-outline", t("builder:details.title"), `/tracker/${id}/details`),
    link("chart-box-outline", t("tracker.insights"), `/tracker/${id}/insights`),
    link("calendar-clock-outline", t("tracker.schedules"), schedulesHref(id)),
    goalsItem,
    link("account-multiple-outline", t("tracker.sharing"), `/tracker/${id}/sharing`),
    link("file-pdf-box", t("report:menu"), {
      pathname: `/tracker/${id}/report`,
      params: { ...days },
    }),
    link("tray-arrow-up", t("tracker.export"), exportHref),
    canLog(tracker) && link("tray-arrow-down", t("tracker.import"), `/import?trackerId=${id}`),
    link("content-copy", t("builder:duplicate"), `/builder?copyOf=${id}`),
    archiveItem,
    canManage(tracker) && {
      icon: "delete-outline",
      label: t("tracker.delete"),
      destructive: true,
      onPress: remove,
    },
  ];
}
