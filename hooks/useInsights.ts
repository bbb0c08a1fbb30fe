import { useState } from "react";
import type { TrackerWithFields } from "@/constants/model";
import { useFigures } from "@/hooks/useFigures";
import { useHasPainted } from "@/hooks/useHasPainted";
import {
  firstRangeOf,
  type InsightsView,
  loadInsights,
  openingTopicOf,
} from "@/services/insights/sections";
import { MINUTE } from "@/utils/time";

/**
 * The latest figures, and the view that they are for. On opening they are for `only` one tab, and
 * the other tabs' follow once that shows.
 */
export function useInsights(tracker: TrackerWithFields, view: InsightsView) {
  const [hasLoaded, setHasLoaded] = useState(false);
  const only = useHasPainted(hasLoaded) ? undefined : openingTopicOf(tracker);
  // A long range is too much work to do again every minute.
  const isLong = view.range !== firstRangeOf(tracker) && ["year", "all"].includes(view.range);
  const loaded = useFigures(
    tracker,
    async (session) => ({ view, only, insights: await loadInsights(session, tracker, view, only) }),
    [view, only],
    { period: isLong ? 10 * MINUTE : MINUTE },
  );
  if (loaded && !hasLoaded) setHasLoaded(true);
  return loaded;
}
