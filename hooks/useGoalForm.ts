import { useTranslation } from "react-i18next";
import type { KnownGoal } from "@/constants/goals";
import type { TrackerWithFields } from "@/constants/model";
import { useAppContext } from "@/hooks/useAppContext";
import { useFormat } from "@/hooks/useFormat";
import { goalsHref } from "@/hooks/useGoals";
import { useSaveAndLeave } from "@/hooks/useSaveAndLeave";
import { useWholeForm } from "@/hooks/useWholeForm";
import { blankForm, formOf, type GoalForm, readForm } from "@/services/goals/form";
import { inputOf } from "@/services/goals/rules";
import { changeTarget, createGoal, deleteGoal } from "@/services/goals/save";
import { confirm } from "@/stores/dialogs";

/** The goal editor's form, its Save and its Delete. */
export function useGoalForm(tracker: TrackerWithFields, saved: KnownGoal | undefined) {
  const { t } = useTranslation(["goals", "common"]);
  const ctx = useAppContext();
  const { decimalMark, firstWeekday } = useFormat();
  const read = (form: GoalForm) => readForm(tracker.fields, form, decimalMark);
  const { form, methods, errors, change, release } = useWholeForm(
    () => (saved ? formOf(tracker.fields, inputOf(saved), decimalMark) : blankForm(tracker)),
    (typed) => read(typed).problems,
  );
  const saveAndLeave = useSaveAndLeave(tracker.id, goalsHref(tracker.id), release);

  const save = () =>
    methods.handleSubmit(async (typed) => {
      const { input } = read(typed);
      if (!input) return;
      const write = () =>
        saved
          ? changeTarget(ctx, tracker.id, saved.id, input.amount)
          : createGoal(ctx, tracker.id, input, firstWeekday);
      await saveAndLeave(write, t("editor.saved"));
    })();

  async function remove(id: string) {
    const isSure = await confirm({
      title: t("editor.deleteTitle"),
      message: t("editor.deleteMessage"),
      confirmLabel: t("common:delete"),
      destructive: true,
    });
    if (isSure) await saveAndLeave(() => deleteGoal(ctx, tracker.id, id), t("editor.deleted"));
  }

  return {
    form,
    change: (changes: Partial<GoalForm>) => change((before) => ({ ...before, ...changes })),
    amountError: errors.amount?.message,
    draft: read(form).input,
    save,
    remove,
  };
}
