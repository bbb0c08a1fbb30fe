import { SchedulesScreen } from "@/components/schedules/SchedulesScreen";
import { TrackerScope } from "@/components/tracker/TrackerScope";

export default function SchedulesRoute() {
  return <TrackerScope>{(tracker) => <SchedulesScreen tracker={tracker} />}</TrackerScope>;
}
