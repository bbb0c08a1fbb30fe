import { dequal } from "dequal";
import { router } from "expo-router";
import { useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { Tracker, TrackerWithFields } from "@/constants/model";
import { TRACKER_COLORS } from "@/constants/themes";
import { TRACKER_ICONS } from "@/constants/trackerIcons";
import { useAppContext } from "@/hooks/useAppContext";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useFormat } from "@/hooks/useFormat";
import { useProblemResolver } from "@/hooks/useProblemResolver";
import { useAttempt, useProblemText } from "@/hooks/useProblemText";
import { deviceRegion } from "@/services/device/region";
import { draftFromStarter, type StarterDraft } from "@/services/starters/draft";
import type { StarterKey } from "@/services/starters/starters";
import { distinctFrom } from "@/services/trackers/distinct";
import { draftOf, draftProblems, type TrackerDraft } from "@/services/trackers/draft";
import { copyOf, keptGoals, type NewTracker, saveNewTracker } from "@/services/trackers/newTracker";
import { rebaseDraft } from "@/services/trackers/rebase";
import { undoTrackerEdit, updateTracker } from "@/services/trackers/trackers";
import { hideSnackbar, showSnackbar } from "@/stores/snackbar";

const BLANK: TrackerDraft = {
  name: "",
  icon: TRACKER_ICONS.notebook,
  color: TRACKER_COLORS.teal,
  templateKey: "none",
  dayStartHour: 0,
  homeFigure: null,
  fields: [],
};

export interface BuilderStart {
  /** The tracker as it is saved now; none while a new one is being built. */
  stored?: TrackerWithFields;
  /** The tracker that the new one is a copy of. */
  original?: TrackerWithFields;
  /** Every tracker, so that a new one can differ from them. */
  others: Tracker[];
}

function firstOf({ stored, original, others }: BuilderStart): NewTracker {
  if (stored) return { draft: draftOf(stored), goals: [] };
  const { draft, goals } = original ? copyOf(original) : { draft: BLANK, goals: [] };
  return { draft: distinctFrom(others, draft), goals };
}

/** The Builder's draft and its Save. Changes from other devices join it only when it is saved. */
export function useTrackerForm(start: BuilderStart) {
  const { stored, original, others } = start;
  const { t, i18n } = useTranslation(["builder", "common"]);
  const ctx = useAppContext();
  const { firstWeekday } = useFormat();
  const word = useProblemText();
  const attempt = useAttempt();
  const [first] = useState(() => firstOf(start));
  const [opened, setOpened] = useState(first.draft);
  const [starter, setStarter] = useState<StarterDraft | null>(null);
  const { control, handleSubmit, formState, getValues, reset } = useForm<TrackerDraft>({
    defaultValues: opened,
    resolver: useProblemResolver(draftProblems),
  });
  const release = useDiscardGuard(formState.isDirty);

  const fields = useWatch({ control, name: "fields" });
  const goals = keptGoals(starter ?? first, fields);

  function chooseStarter(key: StarterKey | null) {
    const settings = { language: i18n.language, region: deviceRegion(), newId: ctx.newId };
    const next = key && draftFromStarter(key, settings);
    const chosen = next && { ...next, draft: distinctFrom(others, next.draft) };
    // A name or a look that the user chose stays.
    const own = rebaseDraft(starter?.draft ?? opened, getValues(), chosen?.draft ?? opened);
    reset(own, { keepDefaultValues: true });
    setStarter(chosen);
  }
  // Once the user has changed the fields, a starter would overwrite their work.
  const offersStarters =
    !stored && !original && (fields.length === 0 || dequal(fields, starter?.draft.fields));

  /** Resolves once it is saved, with the edit if the tracker is not new. */
  async function write(draft: TrackerDraft) {
    if (!stored) return { id: await saveNewTracker(ctx, { draft, goals }, firstWeekday) };
    const joined = rebaseDraft(opened, draft, draftOf(stored));
    if (draftProblems(joined).length === 0) {
      return { id: stored.id, edit: await updateTracker(ctx, stored.id, draft, opened) };
    }
    // The user's changes conflict with another device's, as when both add a field with one label.
    // Show both, so that the user can fix it.
    setOpened(draftOf(stored));
    reset(joined, { keepDefaultValues: true, keepDirty: true });
    showSnackbar(t("clash"));
    return undefined;
  }

  const save = handleSubmit(
    async (draft) => {
      const saved = await attempt(write(draft));
      if (!saved) return;
      const { id, edit } = saved;
      release();
      hideSnackbar();
      if (stored) router.dismissTo(`/tracker/${id}`);
      else router.replace(`/tracker/${id}`);
      if (!edit || dequal(draft, opened)) return;
      const onPress = () => attempt(undoTrackerEdit(ctx, id, edit));
      showSnackbar(t("saved"), { label: t("common:undo"), onPress });
    },
    // The field at fault may have scrolled out of sight.
    (errors) => {
      const [problem] = draftProblems(getValues());
      if (problem && !errors.name) showSnackbar(word(problem));
    },
  );

  const starters = offersStarters && { value: starter?.key, onChange: chooseStarter };
  return { control, isSaving: formState.isSubmitting, save, starters, goals };
}
