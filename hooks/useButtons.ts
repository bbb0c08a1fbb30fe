import { useMemo } from "react";
import type { TrackerWithFields } from "@/constants/model";
import { useEntryWording } from "@/hooks/useEntryWording";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { useQuickLog } from "@/hooks/useQuickLog";
import { buttonLabels } from "@/services/logging/buttonLabels";
import { buttonGroups, readLayout, valuesToLog } from "@/services/logging/buttonLayout";

/** A tracker's buttons in the user's order, and their labels. Undefined while they load. */
export function useButtons(tracker: TrackerWithFields) {
  const { format, t } = useEntryWording();
  const layout = useLiveQuery((session) => readLayout(session, tracker.id), {
    sharedAs: `buttons/${tracker.id}`,
  });
  return useMemo(() => {
    if (!layout) return undefined;
    const groups = buttonGroups(tracker, layout);
    const all = groups.flatMap(({ buttons }) => buttons);
    const labels = buttonLabels({ format, t }, tracker, all);
    return { layout, groups, labelOf: (buttonId: string) => labels.get(buttonId) ?? "" };
  }, [tracker, layout, format, t]);
}

/** The tracker's button, if just one is pinned, or else the only one that the user saved and pinned. */
export function useMainQuickAdd(tracker: TrackerWithFields) {
  const buttons = useButtons(tracker);
  const log = useQuickLog(tracker);
  const pinned = buttons?.groups.filter(({ place }) => place === "pinned") ?? [];
  const isPlain = pinned.every((group) => group.buttons.every(({ choice }) => !choice));
  const saved = pinned.filter(({ isSaved }) => isSaved);
  const [only, another] = (isPlain && saved.length > 0 ? saved : pinned).flatMap(
    (group) => group.buttons,
  );
  if (!buttons || !only || another) return null;
  return {
    label: buttons.labelOf(only.id),
    onPress: () => void log(valuesToLog(tracker.fields, only)),
  };
}
