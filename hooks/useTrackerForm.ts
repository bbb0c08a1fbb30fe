import { dequal } from "dequal";
import { router } from "expo-router";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { TrackerWithFields } from "@/constants/model";
import { TRACKER_COLORS } from "@/constants/themes";
import { TRACKER_ICONS } from "@/constants/trackerIcons";
import { useAppContext } from "@/hooks/useAppContext";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useProblemResolver } from "@/hooks/useProblemResolver";
import { useAttempt, useProblemText } from "@/hooks/useProblemText";
import { draftOf, draftProblems, type TrackerDraft } from "@/services/trackers/draft";
import { rebaseDraft } from "@/services/trackers/rebase";
import { createTracker, undoTrackerEdit, updateTracker } from "@/services/trackers/trackers";
import { hideSnackbar, showSnackbar } from "@/stores/snackbar";

const BLANK: TrackerDraft = {
  name: "",
  icon: TRACKER_ICONS.notebook,
  color: TRACKER_COLORS.teal,
  templateKey: "none",
  dayStartHour: 0,
  fields: [],
};

/** The Builder's draft and its Save. Changes from other devices join it only when it is saved. */
export function useTrackerForm(stored?: TrackerWithFields) {
  const { t } = useTranslation(["builder", "common"]);
  const ctx = useAppContext();
  const word = useProblemText();
  const attempt = useAttempt();
  const [opened, setOpened] = useState(() => (stored ? draftOf(stored) : BLANK));
  const { control, handleSubmit, formState, getValues, reset } = useForm<TrackerDraft>({
    defaultValues: opened,
    resolver: useProblemResolver(draftProblems),
  });
  const release = useDiscardGuard(formState.isDirty);

  /** Resolves once it is saved, with the edit if the tracker is not new. */
  async function write(draft: TrackerDraft) {
    if (!stored) return { id: await createTracker(ctx, draft) };
    const joined = rebaseDraft(opened, draft, draftOf(stored));
    if (draftProblems(joined).length === 0) {
      return { id: stored.id, edit: await updateTracker(ctx, stored.id, draft, opened) };
    }
    // The two clash, as two new fields of one label do. The user needs to see both to mend it.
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
      const [first] = draftProblems(getValues());
      if (first && !errors.name) showSnackbar(word(first));
    },
  );

  return { control, isSaving: formState.isSubmitting, save };
}
