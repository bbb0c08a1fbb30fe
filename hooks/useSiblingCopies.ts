import type { Entry, TrackerWithFields, Values } from "@/constants/model";
import { useAppContext } from "@/hooks/useAppContext";
import { useArchivedIds } from "@/hooks/useArchive";
import { useAttempt } from "@/hooks/useProblemText";
import { useTrackers } from "@/hooks/useTracker";
import { saveEntry } from "@/services/logging/entries";
import { type SiblingCopy, siblingCopiesFor, siblingsOf } from "@/services/logging/siblingCopies";

/**
 * The sibling trackers that an entry can be copied to. Doses are never copied, so the copies need
 * no dose check.
 */
export function useSiblingCopies(tracker: TrackerWithFields) {
  const ctx = useAppContext();
  const attempt = useAttempt();
  const siblings = siblingsOf(tracker, useTrackers() ?? []);
  const archivedIds = useArchivedIds();
  const all = siblings.filter(({ id }) => !archivedIds?.includes(id));
  return {
    copiesFor: (values: Values) => siblingCopiesFor(tracker, all, values),
    /** With the entry's times and note, and not its photos. */
    copy(sibling: SiblingCopy, { occurredAt, utcOffset, endedAt, pauses, note }: Entry) {
      const draft = { occurredAt, utcOffset, endedAt, pauses, note, values: sibling.values };
      return attempt(saveEntry(ctx, sibling.tracker.id, draft));
    },
  };
}
