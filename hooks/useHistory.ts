import { useRef, useState } from "react";
import type { TrackerWithFields } from "@/constants/model";
import { useAppContext } from "@/hooks/useAppContext";
import { useEntryWording } from "@/hooks/useEntryWording";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { type HistoryPage, joinPages, loadHistoryPage } from "@/services/logging/historyPage";
import { searchCondition } from "@/services/logging/search";
import type { DayRange } from "@/utils/time";

const PAGE = 40;

export interface HistoryFilter {
  search: string;
  kind?: string;
  days?: DayRange;
}

export const NO_FILTER: HistoryFilter = { search: "" };

/** A tracker's entries, a page at a time. A change reloads as many as were on show. */
export function useHistory(tracker: TrackerWithFields, { search, kind, days }: HistoryFilter) {
  const { db } = useAppContext();
  const wording = useEntryWording();
  const filter = { kind, days, also: searchCondition(wording, tracker.fields, search) };
  const key = JSON.stringify([filter, tracker.dayStartHour]);
  const shown = useRef({ key, count: PAGE, isLoading: false });

  const first = useLiveQuery(
    async (session) => {
      if (shown.current.key !== key) shown.current = { key, count: PAGE, isLoading: false };
      const limit = shown.current.count;
      return { key, ...(await loadHistoryPage(session, tracker, { ...filter, limit })) };
    },
    { trackerId: tracker.id, goesFirst: true },
    [key, tracker.fields],
  );
  const [longer, setLonger] = useState<HistoryPage & { of: unknown }>();
  const list = longer && longer.of === first ? longer : first;

  async function loadMore() {
    const progress = shown.current;
    if (!list || list.isWhole || progress.isLoading || first?.key !== key) return;
    progress.isLoading = true;
    const page = await db
      .read((session) =>
        loadHistoryPage(session, tracker, { ...filter, limit: PAGE, after: list.rows.at(-1) }),
      )
      .finally(() => {
        progress.isLoading = false;
      });
    const joined = joinPages(list, page);
    progress.count = joined.rows.length + 1;
    setLonger({ ...joined, of: first });
  }

  return { page: list, loadMore };
}
