import { InsightsScreen } from "@/components/insights/InsightsScreen";
import { TrackerScope } from "@/components/tracker/TrackerScope";

export default function InsightsRoute() {
  return <TrackerScope>{(tracker) => <InsightsScreen tracker={tracker} />}</TrackerScope>;
}
