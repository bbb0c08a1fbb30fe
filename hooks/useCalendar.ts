import { useTranslation } from "react-i18next";
import { countEntriesByDay, listDayEntries } from "@/db/calendar";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { listShownTrackers } from "@/stores/trackers";
import { monthOf } from "@/utils/months";
import type { Day } from "@/utils/time";

export function useMonthCounts(day: Day) {
  const month = monthOf(day);
  const { language } = useTranslation().i18n;
  return useLiveQuery(
    async (session) => {
      const trackers = await listShownTrackers(session);
      return { trackers, counts: await countEntriesByDay(session, trackers, month) };
    },
    {},
    [month, language],
  );
}

export function useDayEntries(day: Day, limit: number) {
  const { language } = useTranslation().i18n;
  return useLiveQuery(
    async (session) => listDayEntries(session, await listShownTrackers(session), day, limit),
    {},
    [day, limit, language],
  );
}
