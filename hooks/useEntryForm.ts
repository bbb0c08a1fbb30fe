import { useCallback, useEffect, useEffectEvent, useRef, useState } from "react";
import { AppState } from "react-native";
import type { TrackerWithFields } from "@/constants/model";
import { useAppContext } from "@/hooks/useAppContext";
import { useFormat } from "@/hooks/useFormat";
import { useAttempt } from "@/hooks/useProblemText";
import { useWholeForm } from "@/hooks/useWholeForm";
import { clearDraft, type EditorStart, fieldsFor, keepDraft } from "@/services/logging/drafts";
import { type FormRules, formOf, formProblems } from "@/services/logging/form";
import { resumedForm } from "@/services/logging/span";

/** The editor's form: its rules, the question before it is dropped, and its copy on disk. */
export function useEntryForm(tracker: TrackerWithFields, start: EditorStart) {
  const { db, now } = useAppContext();
  const attempt = useAttempt();
  const { decimalMark: mark } = useFormat();
  const { opened, isNew } = start;
  // Fields as they were when it opened: a unit that changed under it would misread what is typed.
  const [rules] = useState<FormRules>(() => ({
    fields: fieldsFor(tracker, start),
    opened,
    isNew,
    mark,
  }));
  const [resumed] = useState(() => start.form && resumedForm(rules, start.form));
  const isClosedByUser = useRef(false);
  const onRelease = useCallback(() => {
    isClosedByUser.current = true;
  }, []);
  const state = useWholeForm(
    () => formOf(rules),
    (form) => formProblems(rules, form, now()),
    resumed,
    onRelease,
  );
  const { methods, isDirty } = state;

  function writeDraft() {
    const asOpened = { ...tracker, schedules: [], fields: [...rules.fields] };
    const draft = {
      trackerId: tracker.id,
      tracker: asOpened,
      opened,
      isNew,
      form: methods.getValues(),
    };
    return db.write((tx) => keepDraft(tx, draft));
  }
  const keepIfTyped = useEffectEvent(() => isDirty && attempt(writeDraft()));

  // Keeps the draft if the editor closes without the user asking: Android can destroy its activity,
  // or the user can lose the right to log.
  const onClose = useEffectEvent((isInBackground: boolean) => {
    if (isClosedByUser.current || (!isDirty && !isInBackground)) {
      return db.write((tx) => clearDraft(tx, opened.id));
    }
    return isDirty ? writeDraft() : undefined;
  });

  useEffect(() => {
    let isInBackground = false;
    void keepIfTyped();
    // The system may end the app at any time while it is out of sight.
    const appState = AppState.addEventListener("change", (state) => {
      isInBackground = state === "background";
      if (isInBackground) void keepIfTyped();
    });
    return () => {
      appState.remove();
      // There is no screen left on which to report a failure.
      onClose(isInBackground)?.catch(() => {});
    };
  }, []);

  return { ...state, rules, keepDraft: async () => void (await attempt(writeDraft())) };
}

export type EntryFormState = ReturnType<typeof useEntryForm>;
