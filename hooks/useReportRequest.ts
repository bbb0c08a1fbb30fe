import { useState } from "react";
import type { StoredTracker } from "@/db/trackers";
import { useAppContext } from "@/hooks/useAppContext";
import { useDayParams } from "@/hooks/useDayParams";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { type Range, todayOf } from "@/services/insights/periods";
import { historySpan } from "@/services/insights/sections";
import type { Parts } from "@/services/report/model";
import { checkRequest, reportDays, reportPlanOf } from "@/services/report/scope";
import type { DayRange } from "@/utils/time";

/** The choices on the Report screen. They start from history's date filter, if one is on. */
export function useReportRequest(tracker: StoredTracker) {
  const ctx = useAppContext();
  const filter = useDayParams();
  const [range, setRange] = useState<Range | DayRange>(
    (filter.from ?? filter.to) === undefined ? reportPlanOf(tracker).firstRange : filter,
  );
  const [parts, setParts] = useState<Parts>({
    figures: true,
    receipts: true,
    entries: false,
    notes: false,
    photos: false,
  });

  const watch = { trackerId: tracker.id };
  const history = useLiveQuery((session) => historySpan(session, tracker), watch);
  const today = todayOf(tracker, ctx.now());
  const { shown, covered } = reportDays(range, history ?? { from: today, to: today }, today);
  const request = { ...parts, days: covered };
  const asked = JSON.stringify(request);
  const check = useLiveQuery(
    async (session) => ({ asked, ...(await checkRequest(session, tracker, request)) }),
    watch,
    asked,
  );
  const isAllowed = history !== undefined && check?.asked === asked && check.refusal === null;
  return { range, setRange, shownDays: shown, parts, setParts, request, check, isAllowed };
}
