import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { LIMITS } from "@/constants/limits";
import type { TrackerWithFields } from "@/constants/model";
import { goBack } from "@/hooks/goBack";
import { resumeEditor } from "@/hooks/navigation";
import { useAppContext } from "@/hooks/useAppContext";
import { useDoseGuard } from "@/hooks/useDoseGuard";
import type { EntryFormState } from "@/hooks/useEntryForm";
import { useEntryWarnings } from "@/hooks/useEntryWarnings";
import { useAttempt, useProblemText } from "@/hooks/useProblemText";
import { useQuickLog } from "@/hooks/useQuickLog";
import { useSiblingCopies } from "@/hooks/useSiblingCopies";
import { tick } from "@/services/device/haptics";
import { problemOf } from "@/services/errors";
import { pinValues } from "@/services/logging/buttonLayout";
import { type SavedEntry, saveEdits } from "@/services/logging/edits";
import { type EditedEntry, type EntryForm, entryOf, repeatOf } from "@/services/logging/form";
import { withValues } from "@/services/logging/span";
import { deleteEntry, restoreEntry } from "@/services/logging/trash";
import { usualValues } from "@/services/logging/usual";
import { entryProblems } from "@/services/logging/validate";
import { restoreReplacedVersion } from "@/services/versions/conflicts";
import { confirm } from "@/stores/dialogs";
import { showSnackbar } from "@/stores/snackbar";

/** Save, Delete and Log again. A write that fails is named in `failure`, and the draft stays. */
export function useEntryActions(
  tracker: TrackerWithFields,
  state: EntryFormState,
  siblingIds: string[],
) {
  const { rules, methods, change, isDirty, release } = state;
  const { opened, isNew } = rules;
  const ctx = useAppContext();
  const { t } = useTranslation(["logging", "common"]);
  const word = useProblemText();
  const attempt = useAttempt();
  const warnings = useEntryWarnings(tracker);
  const mayLog = useDoseGuard(tracker);
  const quickLog = useQuickLog(tracker);
  const siblings = useSiblingCopies(tracker);
  const [failure, setFailure] = useState<string>();
  const isBusy = useRef(false);

  /** Runs one action at a time, and leaves the editor once one gives a result. */
  async function finish<T>(
    action: () => Promise<T | null | false>,
    afterwards: (result: T) => void,
  ) {
    if (isBusy.current) return;
    isBusy.current = true;
    const result = await action().catch((error: unknown) => {
      setFailure(word(problemOf(error)));
      return null;
    });
    isBusy.current = !!result;
    if (!result) return;
    release();
    goBack(`/tracker/${tracker.id}`);
    afterwards(result);
  }

  /** Asks about anything that looks wrong, and resolves to what was saved, if anything. */
  async function write(entryFrom: (form: EntryForm) => EditedEntry): Promise<SavedEntry | null> {
    const entry = entryFrom(methods.getValues());
    const isEdit = !isNew && entry.id === opened.id;
    const answer = await warnings.ask(entry, isEdit ? opened.values : undefined);
    if (answer === null) return null;
    if (answer === "save") {
      return (await mayLog(entry)) ? saveEdits(ctx, tracker.id, opened, entry) : null;
    }
    change((form) => withValues(rules, form, answer));
    return write(entryFrom);
  }

  const undo = (undoWrite: () => Promise<void>) => ({
    label: t("common:undo"),
    onPress: () => attempt(undoWrite()),
  });

  /**
   * Logs the copies in sibling trackers. Then shows a snackbar with Undo and, for values that are
   * logged often, an offer to save them as a button.
   */
  async function confirmSave(text: string, saved: SavedEntry) {
    tick();
    const { id, earlierVersionId, values } = saved;
    const isAdded = !earlierVersionId && (isNew || id !== opened.id);
    const added = isAdded ? [saved] : [];
    for (const sibling of siblings.copiesFor(values)) {
      if (!siblingIds.includes(sibling.tracker.id)) continue;
      const copy = await siblings.copy(sibling, saved);
      // The failure is already shown in `failure`.
      if (!copy) return;
      added.push(copy);
    }
    const takeBack = undo(async () => {
      if (earlierVersionId) await restoreReplacedVersion(ctx, earlierVersionId);
      for (const row of added) await deleteEntry(ctx, row.trackerId, row.id);
    });
    const usual =
      isAdded && (await attempt(ctx.db.read((session) => usualValues(session, tracker, values))));
    if (!usual)
      return showSnackbar(text, earlierVersionId || added.length > 0 ? takeBack : undefined);
    const onPress = () => attempt(pinValues(ctx, tracker, usual));
    showSnackbar(t("buttons.offer"), takeBack, { label: t("buttons.save"), onPress });
  }

  const save = () =>
    methods.handleSubmit(() =>
      finish(
        () => write((form) => entryOf(rules, form)),
        (saved) => confirmSave(t("entry.saved"), saved),
      ),
    )();

  /** Logs what the form shows as a new entry. The one that was opened stays as it is. */
  const logAgain = () =>
    methods.handleSubmit(async (form) => {
      const [id, now] = [ctx.newId(), ctx.now()];
      const again = repeatOf(rules, form, id, now);
      // The tracker may have more required fields today than when the entry was logged.
      const isComplete = entryProblems(rules.fields, again, now).length === 0;
      const leave = async () => true;
      if (!isDirty && siblingIds.length === 0) {
        // Repeating the same odometer reading or fill is probably a mistake, so that entry opens in
        // the editor.
        const edit = !isComplete || (await warnings.find(again, again.values)).messages.length > 0;
        return finish(leave, () => quickLog(again.values, { edit }));
      }
      if (!isComplete) {
        return finish(leave, () => resumeEditor(tracker.id, { opened: again, isNew: true }));
      }
      return finish(
        () => write((current) => repeatOf(rules, current, id, now)),
        (saved) => confirmSave(t("entry.savedAsNew"), saved),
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
      () =>
        showSnackbar(
          t("entry.deleted"),
          undo(() => restoreEntry(ctx, tracker.id, opened.id)),
        ),
    );

  return { save, logAgain, remove, failure };
}
