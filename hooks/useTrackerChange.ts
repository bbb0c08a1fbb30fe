import { useTranslation } from "react-i18next";
import { useAppContext } from "@/hooks/useAppContext";
import { useAttempt } from "@/hooks/useProblemText";
import { changeWithUndo } from "@/services/trackers/undoable";
import { showSnackbar } from "@/stores/snackbar";

/** Saves a change to details, goals or schedules, and confirms it with Undo. False if it failed. */
export function useTrackerChange(trackerId: string) {
  const { t } = useTranslation();
  const ctx = useAppContext();
  const attempt = useAttempt();
  return async (change: () => Promise<unknown>, message: string): Promise<boolean> => {
    const undo = await attempt(changeWithUndo(ctx, trackerId, change));
    if (undo) showSnackbar(message, { label: t("undo"), onPress: () => attempt(undo()) });
    return !!undo;
  };
}
