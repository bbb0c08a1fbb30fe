import { useEffect, useEffectEvent, useState } from "react";
import { AppState } from "react-native";
import type { TrackerWithFields } from "@/constants/model";
import { useAppContext } from "@/hooks/useAppContext";
import { useFormat } from "@/hooks/useFormat";
import { useAttempt } from "@/hooks/useProblemText";
import { useWholeForm } from "@/hooks/useWholeForm";
import { type EditorStart, interruptedEditor } from "@/services/logging/edits";
import { type FormRules, formOf, formProblems } from "@/services/logging/form";

/** The editor's form: its rules, the question before it is dropped, and its copy on disk. */
export function useEntryForm(tracker: TrackerWithFields, start: EditorStart) {
  const { db, now } = useAppContext();
  const attempt = useAttempt();
  const { decimalMark } = useFormat();
  const { opened, isNew } = start;
  // Fields as they were when it opened: a unit that changed under it would misread what is typed.
  const [rules] = useState<FormRules>({ fields: tracker.fields, opened, isNew, mark: decimalMark });
  const state = useWholeForm(
    () => formOf(rules),
    (form) => formProblems(rules, form, now()),
    start.form,
  );
  const { methods, isDirty } = state;

  /** The system may end the app while the camera is open, or any time that it is out of sight. */
  const keepDraft = async () => {
    const draft = { trackerId: tracker.id, opened, isNew, form: methods.getValues() };
    await attempt(db.write((tx) => interruptedEditor.set(tx, draft)));
  };
  const onLeaveApp = useEffectEvent(() => isDirty && keepDraft());

  useEffect(() => {
    const appState = AppState.addEventListener("change", (state) => {
      if (state === "background") void onLeaveApp();
    });
    return () => {
      appState.remove();
      // Nothing to tell: a draft that stays behind is only offered once more.
      db.write(interruptedEditor.clear).catch(() => {});
    };
  }, [db]);

  return { ...state, rules, keepDraft };
}

export type EntryFormState = ReturnType<typeof useEntryForm>;
