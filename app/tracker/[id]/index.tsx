import { TrackerScope } from "@/components/tracker/TrackerScope";
import { TrackerScreen } from "@/components/tracker/TrackerScreen";

export default function TrackerRoute() {
  return <TrackerScope>{(tracker) => <TrackerScreen tracker={tracker} />}</TrackerScope>;
}
