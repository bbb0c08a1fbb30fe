import { useTranslation } from "react-i18next";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import type { StoredTracker } from "@/db/trackers";
import { useFormat } from "@/hooks/useFormat";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { useNow } from "@/hooks/useNow";
import { dayAt } from "@/services/schedules/occurrences";
import { previewOf } from "@/services/schedules/preview";
import type { ScheduleInput } from "@/services/schedules/save";
import { MINUTE, momentAt } from "@/utils/time";

/** The next few occurrences of the schedule that is being edited. */
export function NextTimes({ tracker, draft }: { tracker: StoredTracker; draft: ScheduleInput }) {
  const { t } = useTranslation("schedules");
  const format = useFormat();
  const now = useNow(MINUTE);
  const preview = useLiveQuery(
    (session) => previewOf(session, tracker, draft),
    { trackerId: tracker.id },
    [draft.rule, draft.match, Math.floor(now / MINUTE)],
  );
  if (!preview) return null;
  const { times, hasMore, isFromNow } = preview;
  const today = dayAt(now);
  return (
    <Card title={t(isFromNow ? "editor.nextIfNow" : "editor.next")}>
      {times.map(({ at, wall, day, isAllDay }) => (
        <Text key={`${at} ${wall}`}>
          {isAllDay ? format.dayHeading(day, today) : format.dateTime(momentAt(at), today)}
        </Text>
      ))}
      {!hasMore && (
        <Text variant="small" tone="muted">
          {t(times.length > 0 ? "editor.thenEnds" : "editor.noneLeft")}
        </Text>
      )}
    </Card>
  );
}
