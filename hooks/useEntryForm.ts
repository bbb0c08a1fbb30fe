import { dequal } from "dequal";
import { useEffect, useEffectEvent, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { AppState } from "react-native";
import type { TrackerWithFields } from "@/constants/model";
import { useAppContext } from "@/hooks/useAppContext";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useFormat } from "@/hooks/useFormat";
import { useProblemResolver } from "@/hooks/useProblemResolver";
import { useAttempt } from "@/hooks/useProblemText";
import { type EditorStart, interruptedEditor } from "@/services/logging/edits";
import { type EntryForm, type FormRules, formOf, formProblems } from "@/services/logging/form";

/** The editor's form: its rules, the question before it is dropped, and its copy on disk. */
export function useEntryForm(tracker: TrackerWithFields, start: EditorStart) {
  const { db, now } = useAppContext();
  const attempt = useAttempt();
  const { decimalMark } = useFormat();
  const { opened, isNew } = start;
  // Fields as they were when it opened: a unit that changed under it would misread what is typed.
  const [rules] = useState<FormRules>({ fields: tracker.fields, opened, isNew, mark: decimalMark });
  const [pristine] = useState(() => formOf(rules));
  const resolver = useProblemResolver<EntryForm>((form) => formProblems(rules, form, now()));
  const methods = useForm<EntryForm>({ defaultValues: start.form ?? pristine, resolver });
  const form = useWatch({ control: methods.control }) as EntryForm;
  const isDirty = !dequal(form, pristine);
  const release = useDiscardGuard(isDirty);
  const { isSubmitted } = methods.formState;

  function change(next: (form: EntryForm) => EntryForm) {
    const before = methods.getValues();
    const after = next(before);
    for (const key of Object.keys(after) as (keyof EntryForm)[]) {
      if (after[key] !== before[key]) methods.setValue(key, after[key]);
    }
    if (isSubmitted) void methods.trigger();
  }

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

  return { rules, form, methods, change, keepDraft, release };
}

export type EntryFormState = ReturnType<typeof useEntryForm>;
