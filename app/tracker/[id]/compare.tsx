import { CompareScreen } from "@/components/compare/CompareScreen";
import { TrackerScope } from "@/components/tracker/TrackerScope";

export default function CompareRoute() {
  return <TrackerScope>{(tracker) => <CompareScreen tracker={tracker} />}</TrackerScope>;
}
