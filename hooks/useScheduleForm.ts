import type { FieldErrors } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { Rule, Schedule } from "@/constants/schedule";
import { findTracker, type StoredTracker } from "@/db/trackers";
import { schedulesHref } from "@/hooks/navigation";
import { useAppContext } from "@/hooks/useAppContext";
import { useFormat } from "@/hooks/useFormat";
import { useReminderOffer } from "@/hooks/useReminders";
import { useSaveAndLeave } from "@/hooks/useSaveAndLeave";
import { useWholeForm } from "@/hooks/useWholeForm";
import { blankForm, formOf, readForm, type ScheduleForm } from "@/services/schedules/form";
import type { Purpose } from "@/services/schedules/purposes";
import { deleteSchedule, saveSchedule } from "@/services/schedules/save";
import { confirm } from "@/stores/dialogs";

/** What each part of the schedule editor is given. */
export interface ScheduleFormState {
  form: ScheduleForm;
  change(changes: Partial<ScheduleForm>): void;
  /** By field id or rule property. Nothing shows until the first try to save. */
  errorAt(path: string): string | undefined;
  /** The props for a text field in which a number is typed. */
  typed(name: TypedName): { value: string; onChangeText(text: string): void; error?: string };
}

type TypedName = {
  [Name in keyof ScheduleForm]: string extends ScheduleForm[Name]
    ? ScheduleForm[Name] extends string
      ? Name
      : never
    : never;
}[keyof ScheduleForm];

export interface ScheduleEditing {
  tracker: StoredTracker;
  purpose: Purpose;
  saved?: Schedule<Rule>;
  /** What remains of the saved schedule's supply. */
  left?: number | null;
}

/** The schedule editor's form, its Save and its Delete. */
export function useScheduleForm({ tracker, purpose, saved, left }: ScheduleEditing) {
  const { t } = useTranslation(["schedules", "common"]);
  const ctx = useAppContext();
  const offerReminder = useReminderOffer();
  const { decimalMark } = useFormat();
  const read = (form: ScheduleForm) => readForm(tracker.fields, form, decimalMark, ctx.now());
  const { form, methods, errors, change, release } = useWholeForm(
    () =>
      saved
        ? formOf(tracker.fields, saved, purpose, decimalMark, left)
        : blankForm(ctx.newId(), purpose.key === "feed" ? t("feedLabel") : "", purpose),
    (typed) => read(typed).problems,
  );
  const saveAndLeave = useSaveAndLeave(tracker.id, schedulesHref(tracker.id), release);

  const save = () =>
    methods.handleSubmit(async (typed) => {
      const { schedule } = read(typed);
      if (!schedule) return;
      const hasSaved = await saveAndLeave(
        () => saveSchedule(ctx, tracker.id, schedule),
        t("editor.saved"),
      );
      if (!hasSaved) return;
      const stored = await ctx.db.read((session) => findTracker(session, tracker.id));
      const kept = stored?.schedules.find(({ id }) => id === schedule.id);
      if (stored && kept) await offerReminder(stored, kept);
    })();

  async function remove() {
    const isSure = await confirm({
      title: t("editor.deleteTitle"),
      message: t("editor.deleteMessage"),
      confirmLabel: t("common:delete"),
      destructive: true,
    });
    if (isSure)
      await saveAndLeave(() => deleteSchedule(ctx, tracker.id, form.id), t("editor.deleted"));
  }

  const state: ScheduleFormState = {
    form,
    change: (changes) => change((before) => ({ ...before, ...changes })),
    errorAt: (path) => (errors as FieldErrors<Record<string, string>>)[path]?.message,
    typed: (name) => ({
      value: form[name],
      onChangeText: (text) => state.change({ [name]: text }),
      error: state.errorAt(name),
    }),
  };
  return { state, save, remove, draft: read(form).schedule };
}
