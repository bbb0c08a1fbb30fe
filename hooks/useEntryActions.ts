import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { LIMITS } from "@/constants/limits";
import type { TrackerWithFields } from "@/constants/model";
import { goBack } from "@/hooks/goBack";
import { useAppContext } from "@/hooks/useAppContext";
import type { EntryFormState } from "@/hooks/useEntryForm";
import { useEntryWarnings } from "@/hooks/useEntryWarnings";
import { useAttempt, useProblemText } from "@/hooks/useProblemText";
import { useQuickLog } from "@/hooks/useQuickLog";
import { tick } from "@/services/device/haptics";
import { problemOf } from "@/services/errors";
import { saveEdits } from "@/services/logging/edits";
import { type EntryForm, entryOf } from "@/services/logging/form";
import { deleteEntry, restoreEntry, undoEntry } from "@/services/logging/trash";
import { shownFields } from "@/services/trackers/fields";
import { confirm } from "@/stores/dialogs";
import { showSnackbar } from "@/stores/snackbar";

/** Save, Delete and Log again. A write that fails is named in `failure`, and the draft stays. */
export function useEntryActions(tracker: TrackerWithFields, state: EntryFormState) {
  const { rules, methods, release } = state;
  const { opened, isNew } = rules;
  const ctx = useAppContext();
  const { t } = useTranslation(["logging", "common"]);
  const word = useProblemText();
  const attempt = useAttempt();
  const warningsOf = useEntryWarnings(tracker);
  const quickLog = useQuickLog(tracker);
  const [failure, setFailure] = useState<string>();
  const isBusy = useRef(false);

  /** Runs one action at a time, and leaves the editor once one resolves to true. */
  async function finish(action: () => Promise<boolean>, afterwards?: () => void) {
    if (isBusy.current) return;
    isBusy.current = true;
    const isDone = await action().catch((error: unknown) => {
      setFailure(word(problemOf(error)));
      return false;
    });
    isBusy.current = isDone;
    if (!isDone) return;
    release();
    goBack(`/tracker/${tracker.id}`);
    afterwards?.();
  }

  async function write(form: EntryForm): Promise<boolean> {
    const entry = entryOf(rules, form);
    const warnings = await warningsOf(entry);
    const isWanted =
      warnings.length === 0 ||
      (await confirm({
        title: t("entry.checkTitle"),
        message: warnings.join("\n\n"),
        confirmLabel: t("entry.saveAnyway"),
        cancelLabel: t("common:discard.cancel"),
      }));
    if (isWanted) await saveEdits(ctx, tracker.id, opened, entry);
    return isWanted;
  }

  const undo = (write: typeof undoEntry) => ({
    label: t("common:undo"),
    onPress: () => attempt(write(ctx, tracker.id, opened.id)),
  });

  const save = () =>
    methods.handleSubmit((form) =>
      finish(
        () => write(form),
        () => {
          tick();
          showSnackbar(t("entry.saved"), isNew ? undo(undoEntry) : undefined);
        },
      ),
    )();

  /** Saves this entry first, so that nothing typed is lost. */
  const logAgain = () =>
    methods.handleSubmit(async (form) => {
      const { values } = entryOf(rules, form);
      const live = shownFields(rules.fields, values).map(({ id }) => id);
      const again = Object.fromEntries(Object.entries(values).filter(([id]) => live.includes(id)));
      // The same odometer or the same fill again is a slip, so that repeat goes to the editor.
      const edit = (await warningsOf({ values: again, occurredAt: ctx.now() })).length > 0;
      return finish(
        () => write(form),
        () => quickLog(again, { edit }),
      );
    })();

  const remove = () =>
    finish(
      async () => {
        const isSure = await confirm({
          title: t("entry.deleteTitle"),
          message: t("entry.deleteMessage", { days: LIMITS.trashDays }),
          confirmLabel: t("common:delete"),
          destructive: true,
        });
        if (isSure) await deleteEntry(ctx, tracker.id, opened.id);
        return isSure;
      },
      () => showSnackbar(t("entry.deleted"), undo(restoreEntry)),
    );

  return { save, logAgain, remove, failure };
}
