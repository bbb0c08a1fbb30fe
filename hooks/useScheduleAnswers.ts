import { useTranslation } from "react-i18next";
import type { Tracker } from "@/constants/model";
import { useAppContext } from "@/hooks/useAppContext";
import { useAttempt } from "@/hooks/useProblemText";
import { openScheduleEditor } from "@/hooks/useSchedules";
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

  async function revise({ schedule }: DueItem, write: Promise<void>, message: string) {
    if (!(await attempt(write.then(() => true)))) return;
    showSnackbar(message, {
      label: t("common:edit"),
      onPress: () => openScheduleEditor(id, schedule.id),
    });
  }

  return {
    decide: (item: DueItem, isRegular: boolean) =>
      revise(item, decideMedicine(ctx, id, item.schedule.id, isRegular), t("editor.saved")),
    end(item: DueItem) {
      const { last, schedule } = item;
      const endDay = last ? dayOf(last) : dayAt(schedule.since) - 1;
      return revise(item, endCourse(ctx, id, schedule.id, endDay), t("lapsed.ended"));
    },
    goOn: ({ schedule }: DueItem) => attempt(noteAnswers(ctx, [stillOnKey(schedule.id)])),
    dismiss: (key: string) => attempt(noteAnswers(ctx, [key])),
  };
}
