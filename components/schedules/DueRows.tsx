import { DueRow } from "@/components/schedules/DueRow";
import { Notice } from "@/components/ui/Notice";
import type { StoredTracker } from "@/db/trackers";
import { useAuthors } from "@/hooks/useAuthors";
import { useDoseWords } from "@/hooks/useDoseWords";
import { isBehind } from "@/services/medicines/guard";
import type { DueItem } from "@/services/schedules/due";
import { statusOf, useSync } from "@/stores/sync";

interface Props {
  tracker: StoredTracker;
  items: readonly DueItem[];
  now: number;
  compact?: boolean;
}

export function DueRows({ tracker, items, now, compact }: Props) {
  const authorOf = useAuthors([tracker]);
  return (
    <>
      {items.map((item) => (
        <DueRow
          key={item.schedule.id}
          tracker={tracker}
          item={item}
          author={item.last && authorOf({ trackerId: tracker.id, loggedBy: item.last.loggedBy })}
          now={now}
          compact={compact}
        />
      ))}
      {tracker.shared && items.some(({ isDose }) => isDose) && (
        <NotSyncedNotice tracker={tracker} now={now} />
      )}
    </>
  );
}

/** Another member may have logged a dose that this device does not have yet. */
function NotSyncedNotice({ tracker, now }: Pick<Props, "tracker" | "now">) {
  const words = useDoseWords(tracker.fields);
  const status = useSync(statusOf);
  const lastSyncAt = useSync(({ state }) => state.lastSyncAt);
  // Not while it catches up, or the notice would come and go at every launch.
  if (status === "syncing" || !isBehind(status, lastSyncAt, now)) return null;
  return <Notice icon="cloud-off-outline" message={words.behind(lastSyncAt, now)} />;
}
