import { useTranslation } from "react-i18next";
import type { TrackerWithFields } from "@/constants/model";
import type { EntryRow } from "@/db/schema/records";
import { openEntryEditor } from "@/hooks/navigation";
import { useAppContext } from "@/hooks/useAppContext";
import { useAttempt } from "@/hooks/useProblemText";
import { useSiblingCopies } from "@/hooks/useSiblingCopies";
import { tagFieldFor, tagsOf, toggleTag } from "@/services/logging/followUps";
import type { SiblingCopy } from "@/services/logging/siblingCopies";
import { deleteEntry } from "@/services/logging/trash";
import { optionLabel } from "@/services/trackers/fields";
import { type SnackbarChip, showSnackbarWithChips, useSnackbar } from "@/stores/snackbar";
import { createQueue } from "@/utils/queue";

/** More chips would cover the screen. The editor offers all the options. */
const MOST_TAGS = 8;

/**
 * Confirms a one-tap save in a snackbar with Undo and Edit. Its chips add feelings to a mood, or
 * copy the entry to a sibling tracker.
 */
export function useLoggedSnackbar(tracker: TrackerWithFields) {
  const ctx = useAppContext();
  const attempt = useAttempt();
  const siblings = useSiblingCopies(tracker);
  const { t } = useTranslation(["logging", "common"]);

  return function confirmLogged(text: string, saved: EntryRow, onUndo: () => void) {
    const tagField = tagFieldFor(tracker.fields, saved.values);
    const others = tagField || saved.skipped ? [] : siblings.copiesFor(saved.values);
    const copies = new Map<SiblingCopy, EntryRow>();
    let { values } = saved;
    // One write at a time, so that Undo also takes back a copy that is still being saved.
    const inTurn = createQueue();
    const remove = (row: EntryRow) =>
      attempt(deleteEntry(ctx, row.trackerId, row.id).then(() => true));

    async function undo() {
      for (const row of [saved, ...copies.values()]) await remove(row);
    }
    const actions = [
      {
        label: t("common:undo"),
        onPress() {
          onUndo();
          void inTurn(undo);
        },
      },
      { label: t("common:edit"), onPress: () => openEntryEditor(tracker.id, saved.id) },
    ];

    const chip = (label: string, selected: boolean, write: () => Promise<void>): SnackbarChip => ({
      label,
      selected,
      async onPress() {
        await inTurn(write);
        if (useSnackbar.getState().message?.actions === actions) show();
      },
    });

    async function toggleCopy(sibling: SiblingCopy) {
      const copy = copies.get(sibling);
      if (copy && (await remove(copy))) copies.delete(sibling);
      const added = !copy && (await siblings.copy(sibling, saved));
      if (added) copies.set(sibling, added);
    }

    function show() {
      const tags = tagField?.options.slice(0, MOST_TAGS).map((option) =>
        chip(optionLabel(tagField, option), tagsOf(values, tagField).includes(option), async () => {
          values = (await attempt(toggleTag(ctx, saved, tagField, option)))?.values ?? values;
        }),
      );
      const also = others.map((sibling) =>
        chip(t("quick.alsoFor", { name: sibling.tracker.name }), copies.has(sibling), () =>
          toggleCopy(sibling),
        ),
      );
      showSnackbarWithChips({ text, actions, chips: tags ?? also });
    }
    show();
  };
}
