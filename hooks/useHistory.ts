import { useRef, useState } from "react";
import type { TrackerWithFields } from "@/constants/model";
import { listEntries } from "@/db/entries";
import type { EntryRow } from "@/db/schema/records";
import { useAppContext } from "@/hooks/useAppContext";
import { useEntryWording } from "@/hooks/useEntryWording";
import { useLiveQuery } from "@/hooks/useLiveQuery";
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
      const rows = await listEntries(session, tracker, { ...filter, limit });
      return { key, rows, isWhole: rows.length < limit };
    },
    { trackerId: tracker.id },
    key,
  );
  const [longer, setLonger] = useState<{ of: unknown; rows: EntryRow[]; isWhole: boolean }>();
  const list = longer && longer.of === first ? longer : first;

  async function loadMore() {
    const progress = shown.current;
    if (!list || list.isWhole || progress.isLoading || first?.key !== key) return;
    progress.isLoading = true;
    const page = await db
      .read((session) =>
        listEntries(session, tracker, { ...filter, limit: PAGE, after: list.rows.at(-1) }),
      )
      .finally(() => {
        progress.isLoading = false;
      });
    const rows = [...list.rows, ...page];
    progress.count = rows.length + 1;
    setLonger({ of: first, rows, isWhole: page.length < PAGE });
  }

  return { entries: list?.rows, loadMore };
}
