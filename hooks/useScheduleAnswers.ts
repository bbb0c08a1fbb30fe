import { useTranslation } from "react-i18next";
import type { Tracker } from "@/constants/model";
import { useAppContext } from "@/hooks/useAppContext";
import { useAttempt } from "@/hooks/useProblemText";
import { openScheduleEditor } from "@/hooks/useSchedules";
import { useTrackerChange } from "@/hooks/useTrackerChange";
import { noteAnswers, stillOnKey } from "@/services/schedules/answers";
import type { DueItem } from "@/services/schedules/due";
import { dayAt } from "@/services/schedules/occurrences";
import { decideMedicine, endCourse } from "@/services/schedules/save";
import { showSnackbar } from "@/stores/snackbar";
import { dayOf } from "@/utils/time";

/** The answers to what a due row or a notice asks. */
export function useScheduleAnswers({ id }: Pick<Tracker, "id">) {
  const { t } = useTranslation(["schedules", "common"]);
  const ctx = useAppContext();
  const attempt = useAttempt();
  const saveChange = useTrackerChange(id);

  async function decide({ schedule }: DueItem, isRegular: boolean) {
    if (!(await attempt(decideMedicine(ctx, id, schedule.id, isRegular).then(() => true)))) return;
    showSnackbar(t("editor.saved"), {
      label: t("common:edit"),
      onPress: () => openScheduleEditor(id, schedule.id),
    });
  }

  return {
    decide,
    end(item: DueItem) {
      const { last, schedule } = item;
      const endDay = last ? dayOf(last) : dayAt(schedule.since) - 1;
      return saveChange(() => endCourse(ctx, id, schedule.id, endDay), t("lapsed.ended"));
    },
    goOn: ({ schedule }: DueItem) => attempt(noteAnswers(ctx, [stillOnKey(schedule.id)])),
    dismiss: (key: string) => attempt(noteAnswers(ctx, [key])),
  };
}
