import { useTranslation } from "react-i18next";
import type { Tracker } from "@/constants/model";
import { useAppContext } from "@/hooks/useAppContext";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { useAttempt } from "@/hooks/useProblemText";
import { readArchivedIds, setTrackerArchived } from "@/services/home/settings";
import { confirm } from "@/stores/dialogs";
import { showSnackbar } from "@/stores/snackbar";

export const useArchivedIds = () => useLiveQuery(readArchivedIds, { sharedAs: "archived" });

export const useIsArchived = (trackerId: string): boolean =>
  useArchivedIds()?.includes(trackerId) ?? false;

export function useArchiveActions({ id, name, schedules }: Tracker) {
  const { t } = useTranslation(["goals", "common"]);
  const ctx = useAppContext();
  const attempt = useAttempt();
  const set = (isArchived: boolean) =>
    attempt(setTrackerArchived(ctx, id, isArchived).then(() => true));

  /** Asks first where something could fall due unseen. Resolves to whether it was archived. */
  async function archive(): Promise<boolean> {
    const isSure =
      schedules.length === 0 ||
      (await confirm({
        title: t("archive.confirmTitle", { name }),
        message: t("archive.confirmMessage"),
        confirmLabel: t("archive.action"),
      }));
    if (!isSure || !(await set(true))) return false;
    const undo = { label: t("common:undo"), onPress: () => set(false) };
    showSnackbar(t("archive.done", { name }), undo);
    return true;
  }

  async function showOnHome() {
    if (await set(false)) showSnackbar(t("archive.undone", { name }));
  }

  return { archive, showOnHome };
}
