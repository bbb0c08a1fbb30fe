import { countEntriesByDay, listDayEntries } from "@/db/calendar";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { listShownTrackers } from "@/stores/trackers";
import { monthOf } from "@/utils/months";
import type { Day } from "@/utils/time";

export function useMonthCounts(day: Day) {
  const month = monthOf(day);
  return useLiveQuery(
    async (session) => {
      const trackers = await listShownTrackers(session);
      return { trackers, counts: await countEntriesByDay(session, trackers, month) };
    },
    {},
    month,
  );
}

export const useDayEntries = (day: Day, limit: number) =>
  useLiveQuery(
    async (session) => listDayEntries(session, await listShownTrackers(session), day, limit),
    {},
    [day, limit],
  );
