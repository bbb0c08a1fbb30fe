import { useState } from "react";
import { TrackerOffers, useDismissedOffers } from "@/components/details/TrackerOffers";
import { GoalStrip } from "@/components/goals/GoalStrip";
import { DoseTimeline } from "@/components/insights/DoseTimeline";
import { MedicineSummary } from "@/components/insights/MedicineSummary";
import { SinceLastLooked } from "@/components/insights/SinceLastLooked";
import { DoseClashes } from "@/components/medicines/DoseClashes";
import { DueList } from "@/components/schedules/DueList";
import { SetsBar } from "@/components/sets/SetsBar";
import { TrackerNotices } from "@/components/sync/SyncNotices";
import { SecondTimer, TimerControl } from "@/components/timer/TimerControl";
import { BriefDue } from "@/components/tracker/BriefDue";
import { TrackerFigures } from "@/components/tracker/TrackerFigures";
import type { StoredTracker } from "@/db/trackers";
import { useDoseTimeline, useSummary } from "@/hooks/useFigures";
import { useDue } from "@/hooks/useSchedules";
import { canLog } from "@/services/trackers/access";

/** Reads ahead for the overview, so that it has its height when history is first laid out below it. */
export function OverviewReads({ tracker }: { tracker: StoredTracker }): null {
  useSummary(tracker);
  useDoseTimeline(tracker);
  useDue(tracker);
  useDismissedOffers(tracker.id);
  return null;
}

/** What stands above a tracker's history. It is kept short, and the rest opens in place. */
export function TrackerOverview({
  tracker,
  isEmpty,
}: {
  tracker: StoredTracker;
  isEmpty: boolean;
}) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      {canLog(tracker) ? <SecondTimer tracker={tracker} /> : <TimerControl tracker={tracker} />}
      <DoseClashes tracker={tracker} />
      <TrackerNotices trackerId={tracker.id} />
      {canLog(tracker) && <SetsBar tracker={tracker} />}
      {!isEmpty && (
        <TrackerFigures tracker={tracker} isOpen={isOpen} onToggle={() => setOpen(!isOpen)} />
      )}
      <SinceLastLooked tracker={tracker} />
      <DoseTimeline tracker={tracker} />
      {isOpen && <MedicineSummary tracker={tracker} />}
      {isOpen || isEmpty ? (
        <DueList tracker={tracker} />
      ) : (
        tracker.schedules.length > 0 && <BriefDue tracker={tracker} onMore={() => setOpen(true)} />
      )}
      <GoalStrip tracker={tracker} />
      <TrackerOffers tracker={tracker} />
    </>
  );
}
