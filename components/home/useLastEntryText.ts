import { latestEntry } from "@/db/entries";
import type { StoredTracker } from "@/db/trackers";
import { useEntryWording } from "@/hooks/useEntryWording";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { useNow } from "@/hooks/useNow";
import { MINUTE } from "@/utils/time";

/** "Last entry 2 h ago", or if brief only "2 h ago". Undefined while it loads. */
export function useLastEntryText(tracker: StoredTracker, isBrief = false): string | undefined {
  const { format, t } = useEntryWording();
  const now = useNow(MINUTE / 4);
  const last = useLiveQuery((session) => latestEntry(session, tracker), {
    trackerId: tracker.id,
    goesFirst: true,
  });
  if (!last) return last === null ? t("home.noEntries") : undefined;
  const when = format.relative(last.occurredAt, now);
  return isBrief ? when : t("home.lastEntry", { when });
}
