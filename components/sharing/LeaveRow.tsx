import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { RowGroup } from "@/components/ui/Card";
import { Row } from "@/components/ui/Row";
import type { Tracker } from "@/constants/model";
import { useAppContext } from "@/hooks/useAppContext";
import { useSyncTask } from "@/hooks/useSyncTask";
import { leaveTracker } from "@/services/sharing/leave";
import { confirm } from "@/stores/dialogs";
import { showSnackbar } from "@/stores/snackbar";
import { loadEngine } from "@/stores/sync";

export function LeaveRow({ tracker: { id, name } }: { tracker: Tracker }) {
  const ctx = useAppContext();
  const { t } = useTranslation("sharing");
  const task = useSyncTask();

  async function leave() {
    const isSure = await confirm({
      title: t("leave.title", { name }),
      message: t("leave.message"),
      confirmLabel: t("leave.confirm"),
      destructive: true,
    });
    if (!isSure) return;
    if (!(await leaveTracker(loadEngine(ctx), id, { onlyIfSent: true }))) {
      const leavesAnyway = await confirm({
        title: t("leave.unsentTitle"),
        message: t("leave.unsent"),
        confirmLabel: t("leave.anyway"),
        destructive: true,
      });
      if (!leavesAnyway) return;
      await leaveTracker(loadEngine(ctx), id);
    }
    router.dismissTo("/");
    showSnackbar(t("leave.done", { name }));
  }

  return (
    <RowGroup>
      <Row
        destructive
        icon="exit-to-app"
        label={t("leave.action")}
        detail={task.isBusy ? t("leave.sending") : undefined}
        trailing={null}
        disabled={task.isBusy}
        onPress={() => task.runOrTell(leave)}
      />
    </RowGroup>
  );
}
