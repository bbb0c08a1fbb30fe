import type { Entry, TrackerWithFields, Values } from "@/constants/model";
import { useAppContext } from "@/hooks/useAppContext";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { useAttempt } from "@/hooks/useProblemText";
import { useTrackers } from "@/hooks/useTracker";
import { readArchivedIds } from "@/services/home/settings";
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
  // Most trackers have no sibling, and read nothing.
  const archivedIds = useLiveQuery(
    async (session) => (siblings.length > 0 ? readArchivedIds(session) : undefined),
    {},
    siblings.length,
  );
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
